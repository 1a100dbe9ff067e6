import type { BookRecord, Entry, KindOf, Line, Party, Sauda, SaudaSide, Stored } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Overview, Pages, Shown } from './pages';

import { sortBy } from 'es-toolkit';

import {
  brokerageEntryId,
  compareByDate,
  entryKind,
  isInRange,
  isListedParty,
  ledgerLines,
  ofKind,
  SAUDA_SIDES,
  saudaKind,
  withName,
} from '@tarazu/domain/books';
import { monthOf, monthRange } from '@tarazu/domain/days';
import { residentsById } from './pages';
import { monthsIn, readAround, readerOf, readOfParty } from './shelf';

type Parties = Overview['parties'];
export type ShownLine = Line<Shown<BookRecord>>;

/** The party that an id stands for today, through any merges. */
export function partyOf(parties: Parties, id: string | null | undefined): Shown<Party> | undefined {
  const party = id ? parties[id] : undefined;
  return party?.mergedIntoId ? partyOf(parties, party.mergedIntoId) : party;
}

export function listParties(parties: Parties): Shown<Party>[] {
  return Object.values(parties).filter(isListedParty);
}

export function partiesNamed(parties: Parties, name: string): Shown<Party>[] {
  return withName(listParties(parties), name);
}

/** The party that a name field stands for so far: the one picked, or else the only one of that name. */
export function typedParty(parties: Parties, pickedId?: string | null, name?: string | null): Shown<Party> | undefined {
  const [match, namesake] = partiesNamed(parties, name ?? '');
  return partyOf(parties, pickedId) ?? (namesake ? undefined : match);
}

/** The records of a resident kind in the order added, void ones included. */
export function residentsOf<Content extends object>(
  overview: Overview,
  kind: KindOf<Content>,
): Shown<Stored<Content>>[] {
  return ofKind(kind, sortBy(Object.values(residentsById(overview, kind.name)), ['number']));
}

export function settingOf<Content extends object>(
  overview: Overview,
  kind: KindOf<Content>,
): Stored<Content> | undefined {
  return residentsOf(overview, kind)[0];
}

export function findRecord<Content extends object>(
  pages: Pages,
  kind: KindOf<Content>,
  id: string,
): Promise<Shown<Stored<Content>> | undefined> {
  return readerOf(pages).get(kind, id);
}

export function readLinked<Content extends object>(
  pages: Pages,
  kind: KindOf<Content>,
  id: string,
): Promise<Shown<Stored<Content>>[]> {
  return readerOf(pages).linked(kind, id);
}

/** Newest first, a whole month at a time until there are `enough`. */
export async function readByDate<Content extends { date: Day }>(
  pages: Pages,
  kind: KindOf<Content>,
  range: DayRange = {},
  enough = Infinity,
): Promise<Shown<Stored<Content>>[]> {
  const found: Shown<Stored<Content>>[][] = [];
  let count = 0;
  for (const month of await monthsIn(pages, range)) {
    if (count >= enough) break;
    const days = monthRange(month);
    for (const end of ['from', 'to'] as const) if (range[end] && monthOf(range[end]) === month) days[end] = range[end];
    const records = ofKind(kind, await readAround(pages, days, kind.name)).filter(({ date }) => isInRange(date, days));
    found.push(records.sort((a, b) => compareByDate(b, a)));
    count += records.length;
  }
  return found.flat();
}

export function readEntries(pages: Pages, range?: DayRange, enough?: number): Promise<Shown<Entry>[]> {
  return readByDate(pages, entryKind, range, enough);
}

export function readSaudas(pages: Pages, range?: DayRange, enough?: number): Promise<Shown<Sauda>[]> {
  return readByDate(pages, saudaKind, range, enough);
}

/** Oldest first, from records of every kind. */
export async function readLedger(pages: Pages, partyId: string): Promise<ShownLine[]> {
  return ledgerLines(partyId, await readOfParty(pages, partyId));
}

export async function readTradeEntries(pages: Pages, tradeId: string): Promise<Shown<Entry>[]> {
  return (await readLinked(pages, entryKind, tradeId)).filter(({ voided }) => !voided);
}

export function isOverdue(dueDate: Day | undefined, today: Day): boolean {
  return dueDate !== undefined && dueDate < today;
}

export async function readSaudaEntries(
  pages: Pages,
  sauda: Sauda,
): Promise<{ side: SaudaSide; entry: Shown<Entry> }[]> {
  const booked = [];
  for (const side of SAUDA_SIDES) {
    const entry = await findRecord(pages, entryKind, brokerageEntryId(sauda.id, side));
    if (entry && !entry.voided) booked.push({ side, entry });
  }
  return booked;
}
