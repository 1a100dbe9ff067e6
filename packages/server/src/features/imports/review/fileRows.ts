import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { Day } from '@tarazu/domain/days';
import type { Reason } from '@tarazu/domain/imports';
import type { PriceRow } from '@tarazu/domain/prices';
import type { NameResolver } from '../names/nameResolver';
import type { PackedPrices } from './packedPrices';
import type { Rejections } from './rejections';

import { setImmediate } from 'node:timers/promises';

import { isReason } from '../reasons';

export interface FileRow extends PriceRow {
  /** Its place among the packed prices. */
  index: number;
  line: number;
  commodity: Commodity;
  mandi: Mandi;
}

/** The rows, a few thousand at a time, by commodity and day and then in the file's order. No such day is split. */
export type FileSlices = () => Iterable<FileRow[]>;

const ROWS_IN_SLICE = 5000;

function itemAt<Item>(items: ArrayLike<Item>, position: number): Item {
  const item = items[position];
  if (item === undefined) throw new RangeError(`Nothing at position ${position}`);
  return item;
}

/** Gives the packed rows their commodity, mandi and day, and rejects those that turn out to have none. */
export async function resolveRows(
  packed: PackedPrices,
  days: (Day | Reason)[],
  names: NameResolver,
  rejections: Rejections,
): Promise<FileSlices> {
  const commodities = packed.commodities.entries.map(({ first, rows }) => names.commodity(first, rows));
  const mandis = packed.mandis.entries.map(({ first, rows }) => names.mandi(first, rows));

  function rowAt(index: number): FileRow | Reason {
    const price = packed.at(index);
    const date = itemAt(days, price.date);
    if (isReason(date)) return date;
    const commodity = itemAt(commodities, price.commodity);
    if (isReason(commodity)) return commodity;
    const mandi = itemAt(mandis, price.mandi);
    if (isReason(mandi)) return mandi;
    const { variety, grade } = itemAt(packed.labels.entries, price.labels).first;
    return {
      index,
      line: price.line,
      commodity: commodity.target,
      commodityId: commodity.target.id,
      mandi: mandi.target,
      mandiId: mandi.target.id,
      variety: variety || commodity.variety || mandi.variety,
      grade,
      date,
      minPrice: price.minPrice,
      modalPrice: price.modalPrice,
      maxPrice: price.maxPrice,
      arrivalsTonnes: price.arrivalsTonnes,
    };
  }

  const commodityDays = new Map<string, number[]>();
  for (let index = 0; index < packed.size; index++) {
    if (index % ROWS_IN_SLICE === 0) await setImmediate();
    const row = rowAt(index);
    if (isReason(row)) {
      rejections.add(packed.at(index).line, row);
      continue;
    }
    const key = `${row.commodity.name}\n${row.date}`;
    const indexes = commodityDays.get(key);
    if (indexes) indexes.push(index);
    else commodityDays.set(key, [index]);
  }
  const ordered = [...commodityDays].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, indexes]) => indexes);

  return function* () {
    let slice: FileRow[] = [];
    for (const indexes of ordered) {
      if (slice.length > 0 && slice.length + indexes.length > ROWS_IN_SLICE) {
        yield slice;
        slice = [];
      }
      for (const row of indexes.map(rowAt)) if (!isReason(row)) slice.push(row);
    }
    if (slice.length > 0) yield slice;
  };
}
