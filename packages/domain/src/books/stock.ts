import type { Paise } from '#money';
import type { Unit } from '#units';
import type { CommodityNames } from './commodities';
import type { Entry } from './entries';

import Big from 'big.js';
import { groupBy, sortBy } from 'es-toolkit';

import { roundToPaise, ZERO_PAISE } from '#money';
import { convertQuantity, standardUnit } from '#units';
import { postingsOf } from './engine/rulebook';

export interface StockMove<Source extends Entry = Entry> {
  entry: Source;
  commodityId: string;
  commodity: CommodityNames;
  unit: Unit;
  /** Negative for a sale. */
  quantity: number;
}

export interface Stock<Source extends Entry = Entry> extends Omit<StockMove, 'entry'> {
  /** For each unit. It is null until some has been bought. */
  averageCost: Paise | null;
  value: Paise;
  /** Oldest first, each with the quantity in hand after it. */
  moves: (StockMove<Source> & { inHand: number })[];
}

function movesOf<Source extends Entry>(entry: Source): StockMove<Source>[] {
  const { voided, type, commodityId, commodity, quantity, unit: typedUnit } = entry;
  if (voided || !commodityId || !commodity || !quantity || !typedUnit) return [];
  const unit = standardUnit(typedUnit);
  const moved = convertQuantity(quantity, typedUnit, unit);
  return [{ entry, commodityId, commodity, unit, quantity: type === 'sale' ? -moved : moved }];
}

function costOf(purchase: Entry): Paise {
  return postingsOf(purchase).find(({ account }) => account === 'expense:purchases')?.amount ?? ZERO_PAISE;
}

function stockAfter<Source extends Entry>(first: StockMove, all: StockMove<Source>[]): Stock<Source> {
  let inHand = Big(0);
  let cost: Big | undefined;
  const moves = all.map((move) => {
    // What was sold short was never held, so it has no weight in the average.
    const held = inHand.gt(0) ? inHand : Big(0);
    if (move.quantity > 0)
      cost = held
        .times(cost ?? 0)
        .plus(costOf(move.entry))
        .div(held.plus(move.quantity));
    inHand = inHand.plus(move.quantity);
    return { ...move, inHand: inHand.toNumber() };
  });
  const { commodityId, commodity, unit } = first;
  const value = roundToPaise(inHand.gt(0) ? inHand.times(cost ?? 0) : Big(0));
  const averageCost = cost ? roundToPaise(cost) : null;
  return { commodityId, commodity, unit, quantity: inHand.toNumber(), averageCost, value, moves };
}

/** Bought less sold for each commodity, at its moving weighted average cost. A day's purchases come before its sales. */
export function stockOf<Source extends Entry>(entries: readonly Source[]): Stock<Source>[] {
  const moves = sortBy(entries.flatMap(movesOf), [
    ({ entry }) => entry.date,
    ({ quantity }) => Number(quantity < 0),
    ({ entry }) => entry.number,
  ]);
  const groups = Object.values(groupBy(moves, ({ commodityId, unit }) => commodityId + unit));
  return groups.flatMap((group) => (group[0] ? stockAfter(group[0], group) : [])).sort((a, b) => b.value - a.value);
}
