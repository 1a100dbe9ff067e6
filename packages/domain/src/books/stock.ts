import type { Day } from '#days';
import type { Paise } from '#money';
import type { Unit } from '#units';
import type { CommodityNames } from './commodities';
import type { Entry } from './entries';
import type { StockChange } from './stockChanges';

import Big from 'big.js';
import { groupBy, sortBy } from 'es-toolkit';

import { multiplyPaise, roundToPaise, ZERO_PAISE } from '#money';
import { convertQuantity, standardUnit } from '#units';
import { postingsOf } from './engine/rulebook';
import { addsToStock } from './stockChanges';

export type StockRecord = Entry | StockChange;

export interface StockMove<Source extends StockRecord = StockRecord> {
  record: Source;
  commodityId: string;
  commodity: CommodityNames;
  unit: Unit;
  /** Negative for a sale. */
  quantity: number;
  /** A stock change is in no ledger, so one that is void or still to come stays here, where it can be put right. */
  isCounted: boolean;
}

export interface Stock<Source extends StockRecord = StockRecord> extends Omit<StockMove, 'record' | 'isCounted'> {
  /** For each unit. It is null until some has been bought. */
  averageCost: Paise | null;
  value: Paise;
  /** Oldest first, each with the quantity in hand after it. */
  moves: (StockMove<Source> & { inHand: number })[];
}

function movesOf<Source extends StockRecord>(record: Source, today: Day): StockMove<Source>[] {
  const { voided, date, commodityId, commodity, quantity, unit: typedUnit } = record;
  const isCounted = !voided && date <= today;
  if (!isCounted && !('reason' in record)) return [];
  if (!commodityId || !commodity || !quantity || !typedUnit) return [];
  const unit = standardUnit(typedUnit);
  const moved = convertQuantity(quantity, typedUnit, unit);
  return [{ record, commodityId, commodity, unit, quantity: comesIn(record) ? moved : -moved, isCounted }];
}

function comesIn(record: StockRecord): boolean {
  return 'reason' in record ? addsToStock(record.reason) : record.type === 'purchase';
}

function costOf(record: StockRecord): Paise {
  if ('reason' in record) return multiplyPaise(record.pricePerUnit ?? ZERO_PAISE, record.quantity);
  return postingsOf(record).find(({ account }) => account === 'expense:purchases')?.amount ?? ZERO_PAISE;
}

function stockAfter<Source extends StockRecord>(first: StockMove, all: StockMove<Source>[]): Stock<Source> {
  let inHand = Big(0);
  let cost: Big | undefined;
  const moves = all.map((move) => {
    if (!move.isCounted) return { ...move, inHand: inHand.toNumber() };
    // What was sold short was never held, so it has no weight in the average.
    const held = inHand.gt(0) ? inHand : Big(0);
    if (move.quantity > 0)
      cost = held
        .times(cost ?? 0)
        .plus(costOf(move.record))
        .div(held.plus(move.quantity));
    inHand = inHand.plus(move.quantity);
    return { ...move, inHand: inHand.toNumber() };
  });
  const { commodityId, commodity, unit } = first;
  const value = roundToPaise(inHand.gt(0) ? inHand.times(cost ?? 0) : Big(0));
  const averageCost = cost ? roundToPaise(cost) : null;
  return { commodityId, commodity, unit, quantity: inHand.toNumber(), averageCost, value, moves };
}

/** What is in hand of each commodity, at its moving weighted average cost. Within a day, goods come in before any go out. */
export function stockOf<Source extends StockRecord>(records: readonly Source[], today: Day): Stock<Source>[] {
  const unsorted = records.flatMap((record) => movesOf(record, today));
  const moves = sortBy(unsorted, [
    ({ record }) => record.date,
    ({ quantity }) => Number(quantity < 0),
    ({ record }) => record.number,
  ]);
  const groups = Object.values(groupBy(moves, ({ commodityId, unit }) => commodityId + unit));
  return groups.flatMap((group) => (group[0] ? stockAfter(group[0], group) : [])).sort((a, b) => b.value - a.value);
}
