import type { Due, Entry, Party, Sauda, SaudaSide } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Overview, Page, Pages, Shown } from './pages';

import { uniq } from 'es-toolkit';

import {
  brokerageEntryId,
  compareByDate,
  compareDues,
  isInRange,
  partyNameKey,
  SAUDA_SIDES,
  unsettledDues,
} from '@tarazu/domain/books';
import { monthOf } from '@tarazu/domain/days';
import { journalPage, ledgerPage, NO_PARTY, OVERVIEW, pageIndexOf, registerPage, TRADE_LINKS } from './pages';

type Parties = Overview['parties'];

/** The party that an id stands for today, through any merges. */
export function partyOf(parties: Parties, id: string | null | undefined): Shown<Party> | undefined {
  const party = id ? parties[id] : undefined;
  return party?.mergedIntoId ? partyOf(parties, party.mergedIntoId) : party;
}

export function listParties(parties: Parties): Shown<Party>[] {
  return Object.values(parties).filter(({ mergedIntoId }) => !mergedIntoId);
}

// Names are looked up at every key press, and normalising hundreds of them each time would make typing lag.
const nameKeys = new WeakMap<Party, string>();

export function partiesNamed(parties: Parties, name: string): Shown<Party>[] {
  const key = partyNameKey(name);
  if (!key) return [];
  return listParties(parties).filter((party) => {
    if (!nameKeys.has(party)) nameKeys.set(party, partyNameKey(party.name));
    return nameKeys.get(party) === key;
  });
}

export async function entryInLedger(
  pages: Pages,
  id: string,
  partyId?: string | null,
): Promise<Shown<Entry> | undefined> {
  const { parties } = await pages.read(OVERVIEW);
  const ledger = await pages.read(ledgerPage(partyOf(parties, partyId)?.id ?? partyId ?? NO_PARTY));
  return ledger.find((entry) => entry.id === id);
}

async function searchFromNewest<Found extends { id: string }>(
  pages: Pages,
  list: Page<Found[]>[],
  id: string,
): Promise<Found | undefined> {
  for (const page of list) {
    const found = (await pages.read(page)).find((record) => record.id === id);
    if (found) return found;
  }
  return undefined;
}

async function pageIndexes(pages: Pages, book: 'journal' | 'register'): Promise<number[]> {
  const { months } = await pages.read(OVERVIEW);
  return uniq(Object.values(months).flatMap((month) => month[book])).sort((a, b) => b - a);
}

/** `partyId` says where to look first: the entry may have moved since. */
export async function findEntry(pages: Pages, id: string, partyId?: string | null): Promise<Shown<Entry> | undefined> {
  const found = await entryInLedger(pages, id, partyId);
  return found ?? searchFromNewest(pages, (await pageIndexes(pages, 'journal')).map(journalPage), id);
}

/** The server keeps the number that a phone proposed or gives a higher one, so earlier pages can be skipped. */
export async function findSauda(pages: Pages, id: string, lowestNumber = 0): Promise<Shown<Sauda> | undefined> {
  const indexes = (await pageIndexes(pages, 'register')).filter((index) => index >= pageIndexOf(lowestNumber));
  return searchFromNewest(pages, indexes.map(registerPage), id);
}

async function readByMonth<Dated extends Entry | Sauda>(
  pages: Pages,
  pagesOf: (month: Overview['months'][string]) => Page<Dated[]>[],
  range: DayRange,
  enough: number,
): Promise<Dated[]> {
  const { months } = await pages.read(OVERVIEW);
  const monthsWanted = { from: range.from && monthOf(range.from), to: range.to };
  const found: Dated[][] = [];
  let count = 0;

  for (const [month, index] of Object.entries(months).sort(([a], [b]) => (a < b ? 1 : -1))) {
    if (count >= enough) break;
    if (!isInRange(month, monthsWanted)) continue;
    const held = await Promise.all(pagesOf(index).map((page) => pages.read(page)));
    const records = held.flat().filter(({ date }) => monthOf(date) === month && isInRange(date, range));
    found.push(records.sort((a, b) => compareByDate(b, a)));
    count += records.length;
  }
  return found.flat();
}

/** Newest first, a whole month at a time until there are `enough`. */
export function readEntries(pages: Pages, range: DayRange = {}, enough = Infinity): Promise<Shown<Entry>[]> {
  return readByMonth(pages, ({ journal }) => journal.map(journalPage), range, enough);
}

export function readSaudas(pages: Pages, range: DayRange = {}, enough = Infinity): Promise<Shown<Sauda>[]> {
  return readByMonth(pages, ({ register }) => register.map(registerPage), range, enough);
}

export async function readTradeEntries(pages: Pages, tradeId: string): Promise<Shown<Entry>[]> {
  const numbers = (await pages.read(TRADE_LINKS))[tradeId] ?? [];
  const held = await Promise.all(uniq(numbers.map(pageIndexOf)).map((index) => pages.read(journalPage(index))));
  return held.flat().filter((entry) => entry.tradeId === tradeId && !entry.voided);
}

export function isOverdue(dueDate: Day | undefined, today: Day): boolean {
  return dueDate !== undefined && dueDate < today;
}

/** Longest overdue first. */
export async function readOverdue(pages: Pages, today: Day): Promise<Due<Shown<Entry>>[]> {
  const { accounts } = await pages.read(OVERVIEW);
  const late = Object.entries(accounts).filter(([, { dueSince }]) => isOverdue(dueSince, today));
  const dues = await Promise.all(
    late.map(async ([id, { balance }]) => unsettledDues(balance, await pages.read(ledgerPage(id)))),
  );
  return dues
    .flat()
    .filter(({ dueDate }) => isOverdue(dueDate, today))
    .sort(compareDues);
}

export async function readSaudaEntries(
  pages: Pages,
  sauda: Sauda,
): Promise<{ side: SaudaSide; entry: Shown<Entry> }[]> {
  const booked = [];
  for (const side of SAUDA_SIDES) {
    const entry = await entryInLedger(pages, brokerageEntryId(sauda.id, side), sauda[`${side}Id`]);
    if (entry && !entry.voided) booked.push({ side, entry });
  }
  return booked;
}

export interface BrokerageLine {
  entry: Shown<Entry>;
  sauda?: Sauda;
  /** The other side of the sauda. */
  otherParty?: Party;
}

/** A party's brokerage, oldest first, each entry with the sauda that it came from. */
export async function readBrokerage(pages: Pages, partyId: string, range: DayRange): Promise<BrokerageLine[]> {
  const [{ parties }, ledger] = await Promise.all([pages.read(OVERVIEW), pages.read(ledgerPage(partyId))]);
  const entries = ledger.filter(({ type, voided, date }) => type === 'brokerage' && !voided && isInRange(date, range));
  const indexes = uniq(entries.flatMap(({ saudaNumber }) => (saudaNumber ? pageIndexOf(saudaNumber) : [])));
  const held = await Promise.all(indexes.map((index) => pages.read(registerPage(index))));
  const saudas = new Map(held.flat().map((sauda) => [sauda.id, sauda]));
  return entries.map((entry) => {
    const sauda = saudas.get(entry.saudaId ?? '');
    return {
      entry,
      sauda,
      otherParty: partyOf(parties, sauda?.sellerId === partyId ? sauda.buyerId : sauda?.sellerId),
    };
  });
}
