import type { Commodity, Mandi } from '@tarazu/domain/catalogue';
import type { Day } from '@tarazu/domain/days';
import type { QuotedUnit } from '@tarazu/domain/desk';
import type { Reason } from '@tarazu/domain/imports';
import type { Paise } from '@tarazu/domain/money';
import type { PriceRow } from '@tarazu/domain/prices';
import type { NameResolver } from '../names/nameResolver';
import type { PackedPrices } from './packedPrices';
import type { Rejections } from './rejections';

import { setImmediate } from 'node:timers/promises';

import { memoize, once } from 'es-toolkit';

import { MIN_ROWS_FOR_DAY_MEDIAN } from '@tarazu/domain/desk';
import { medianPaise } from '@tarazu/domain/money';
import { labelKey } from '@tarazu/domain/prices';
import { isReason } from '../reasons';

export interface FileRow extends PriceRow {
  /** Its place among the packed prices. */
  index: number;
  line: number;
  commodity: Commodity;
  mandi: Mandi;
  /** The median of the file's rows for its commodity and day, where there are enough. */
  dayMedian: Paise | null;
  /** The remembered unit from which its prices were converted. */
  quotedIn: QuotedUnit | undefined;
}

export type Vet = (row: FileRow) => FileRow | Reason;

/**
 * The rows, a few thousand at a time, by commodity and day and then last line first. Only a day too large for one slice
 * is split, and then each point's rows follow one another.
 */
export type FileSlices = () => Iterable<FileRow[]>;

const ROWS_IN_SLICE = 5000;

function itemAt<Item>(items: ArrayLike<Item>, position: number): Item {
  const item = items[position];
  if (item === undefined) throw new RangeError(`Nothing at position ${position}`);
  return item;
}

/** Sorts by numbers, since a key of text for each of a million rows would outweigh the rows. */
function sortByPoint(indexes: number[], rowAt: (index: number) => FileRow | Reason): number[] {
  let ranked = 0;
  const rankOf = memoize((_name: string) => ranked++);
  const keyOf = memoize(labelKey);
  const [mandis, varieties] = [new Int32Array(indexes.length), new Int32Array(indexes.length)];
  indexes.forEach((index, at) => {
    const row = rowAt(index);
    if (isReason(row)) return;
    mandis[at] = rankOf(row.mandiId);
    varieties[at] = rankOf(keyOf(row.variety));
  });
  return [...indexes.keys()]
    .sort((a, b) => itemAt(mandis, a) - itemAt(mandis, b) || itemAt(varieties, a) - itemAt(varieties, b))
    .map((at) => itemAt(indexes, at));
}

function daysOfMandis(packed: PackedPrices, days: (Day | Reason)[]): Set<Day | Reason>[] {
  const sets = packed.mandis.entries.map(() => new Set<Day | Reason>());
  for (let index = 0; index < packed.size; index++) {
    const { mandi, date } = packed.at(index);
    itemAt(sets, mandi).add(itemAt(days, date));
  }
  return sets;
}

/** Gives the packed rows their commodity, mandi and day, and rejects those that turn out to have none. */
export async function resolveRows(
  packed: PackedPrices,
  days: (Day | Reason)[],
  names: NameResolver,
  rejections: Rejections,
  vet: Vet,
): Promise<FileSlices> {
  const commodities = packed.commodities.entries.map(({ first, rows }) => names.commodity(first, rows));
  const reportedOn = once(() => daysOfMandis(packed, days));
  const mandis = names.mandis(packed.mandis.entries, (position) => itemAt(reportedOn(), position));

  function rowAt(index: number): FileRow | Reason {
    const price = packed.at(index);
    const date = itemAt(days, price.date);
    if (isReason(date)) return date;
    const commodity = itemAt(commodities, price.commodity);
    if (isReason(commodity)) return commodity;
    const mandi = itemAt(mandis, price.mandi);
    if (isReason(mandi)) return mandi;
    const { variety, grade } = itemAt(packed.labels.entries, price.labels).first;
    const meant = names.meaningOf(commodity, mandi.target, price.modalPrice);
    return vet({
      index,
      line: price.line,
      commodity: meant,
      commodityId: meant.id,
      mandi: mandi.target,
      mandiId: mandi.target.id,
      origin: mandi.origin,
      variety: variety || commodity.variety || mandi.variety,
      grade,
      date,
      minPrice: price.minPrice,
      modalPrice: price.modalPrice,
      maxPrice: price.maxPrice,
      arrivalsTonnes: price.arrivalsTonnes,
      dayMedian: null,
      quotedIn: undefined,
    });
  }

  const commodityDays = new Map<string, number[]>();
  const keyOf = memoize((name: string) => memoize((date: Day) => `${name}\n${date}`));
  for (let index = 0; index < packed.size; index++) {
    if (index % ROWS_IN_SLICE === 0) await setImmediate();
    const row = rowAt(index);
    if (isReason(row)) {
      rejections.add(packed.at(index).line, row);
      continue;
    }
    const key = keyOf(row.commodity.name)(row.date);
    const indexes = commodityDays.get(key);
    if (indexes) indexes.push(index);
    else commodityDays.set(key, [index]);
  }
  const ordered = [...commodityDays]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, indexes]) => ({
      dayMedian:
        indexes.length < MIN_ROWS_FOR_DAY_MEDIAN
          ? null
          : medianPaise(indexes.map((index) => packed.at(index).modalPrice)),
      indexes: indexes.length > ROWS_IN_SLICE ? sortByPoint(indexes.reverse(), rowAt) : indexes.reverse(),
    }));

  return function* () {
    const slice: FileRow[] = [];
    for (const { indexes, dayMedian } of ordered) {
      if (slice.length > 0 && slice.length + indexes.length > ROWS_IN_SLICE) yield slice.splice(0);
      for (const index of indexes) {
        if (slice.length === ROWS_IN_SLICE) yield slice.splice(0);
        const row = rowAt(index);
        if (!isReason(row)) slice.push(Object.assign(row, { dayMedian }));
      }
    }
    if (slice.length > 0) yield slice;
  };
}
