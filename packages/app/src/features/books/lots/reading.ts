import type { AccountKey, AgentLot, BuyerBill, FeeSource, SavedLotCharges, Stored } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { Overview, Pages, Shown } from '../store/pages';

import { sortBy } from 'es-toolkit';

import {
  AWAITING_RATE,
  buyerBillKind,
  buyerBills,
  entryKind,
  feeSourcesOf,
  lotChargesKind,
  lotKind,
  readAccount,
} from '@tarazu/domain/books';
import { addDays } from '@tarazu/domain/days';
import { signedPaise } from '@tarazu/domain/money';
import { readByDate, readLinked, residentsOf } from '../store/reading';

interface LotDay {
  /** In the order written. */
  lots: Shown<AgentLot>[];
  bills: BuyerBill[];
}

export async function readLotDay(pages: Pages, day: Day): Promise<LotDay> {
  const range = { from: day, to: day };
  const lots = (await readByDate(pages, lotKind, range)).reverse();
  return { lots, bills: buyerBills(lots, (await readByDate(pages, buyerBillKind, range)).reverse()) };
}

/** Newest first: those of the day and the day before, or after a break those of the last month that had any. */
export async function readRecentLots(pages: Pages, to: Day): Promise<Shown<AgentLot>[]> {
  const latest = await readByDate(pages, lotKind, { from: addDays(to, -1), to });
  return (latest.length > 0 ? latest : await readByDate(pages, lotKind, { to }, 1)).filter(({ voided }) => !voided);
}

/** Oldest first. */
export async function readFeeSources(pages: Pages, range: DayRange): Promise<FeeSource[]> {
  const [lots, entries] = [await readByDate(pages, lotKind, range), await readByDate(pages, entryKind, range)];
  return sortBy([...lots.reverse(), ...entries.reverse().flatMap(feeSourcesOf)], ['date']);
}

export function readAwaitingRate(pages: Pages): Promise<Shown<AgentLot>[]> {
  return readLinked(pages, lotKind, AWAITING_RATE);
}

/** Those of one crop, or with no crop those of all the others. */
export function savedChargesOf(overview: Overview, commodityId?: string): Stored<SavedLotCharges> | undefined {
  return residentsOf(overview, lotChargesKind).find(
    (saved) => !saved.voided && (saved.commodityId ?? undefined) === commodityId,
  );
}

export function chargesFor(overview: Overview, commodityId?: string): SavedLotCharges['charges'] | undefined {
  return (savedChargesOf(overview, commodityId) ?? savedChargesOf(overview))?.charges;
}

/** What is yet to be handed on, by the name of its charge. */
export function stillHeld({ balances }: Overview): Map<string, Paise> {
  const accounts = Object.entries(balances) as [AccountKey, Paise][];
  return new Map(
    accounts.flatMap(([account, balance]) => {
      const { kind, label } = readAccount(account);
      return kind === 'held' && balance !== 0 ? [[label, signedPaise(-1, balance)]] : [];
    }),
  );
}
