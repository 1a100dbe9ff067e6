import type { Balances, BookReader, BookRecord, Shelf } from '@tarazu/domain/books';
import type { Day, DayRange, Month } from '@tarazu/domain/days';
import type { Pages, Shown } from './pages';

import { uniq, range as upTo } from 'es-toolkit';

import { BookDraft, isInRange, kindNamed, postingsOf } from '@tarazu/domain/books';
import { addDays, monthOf } from '@tarazu/domain/days';
import { subtractPaise, ZERO_PAISE } from '@tarazu/domain/money';
import { calendarPage, journalPage, ledgerPage, OVERVIEW, placeInIndex, residentsById } from './pages';

type Records = Shown<BookRecord>[];

/** The records on these journal pages, and the resident ones. With a `kind`, only those of that kind. */
async function readJournals(pages: Pages, names: string[], kind?: string): Promise<Records> {
  const overview = await pages.read(OVERVIEW);
  const residents = kind ? [residentsById(overview, kind)] : [overview.parties, ...Object.values(overview.residents)];
  const wanted = uniq(names).filter((name) => !kind || name.startsWith(`${kind}/`));
  const paged = await Promise.all(wanted.map((name) => pages.read(journalPage(name))));
  return [...residents.map((byId) => Object.values(byId)), ...paged].flat();
}

export async function readAll(pages: Pages, kind?: string): Promise<Records> {
  return readJournals(pages, (await pages.read(OVERVIEW)).journals, kind);
}

async function readIndexed(pages: Pages, kind: string, id: string): Promise<Records> {
  const { page, key } = placeInIndex(id);
  return readJournals(pages, (await pages.read(page))[key] ?? [], kind);
}

export async function readOfParty(pages: Pages, partyId: string): Promise<Records> {
  const count = (await pages.read(OVERVIEW)).ledgers[partyId] ?? 0;
  return (await Promise.all(upTo(count).map((index) => pages.read(ledgerPage(partyId, index))))).flat();
}

/** Those that have a record, latest first. */
export async function monthsIn(pages: Pages, { from, to }: DayRange): Promise<Month[]> {
  const months = Object.keys((await pages.read(OVERVIEW)).months);
  return months
    .filter((month) => isInRange(month, { from: from && monthOf(from), to }))
    .sort()
    .reverse();
}

/** Reads the pages that hold the range's records, and so gives others too. */
export async function readAround(pages: Pages, range: DayRange, kind?: string): Promise<Records> {
  const calendars = await Promise.all((await monthsIn(pages, range)).map((month) => pages.read(calendarPage(month))));
  const days = calendars.flatMap((calendar) => Object.entries(calendar)).filter(([day]) => isInRange(day, range));
  return readJournals(
    pages,
    days.flatMap(([, names]) => names),
    kind,
  );
}

/** Every balance at the end of a day. It reads what is dated later, so a recent day costs little. */
export async function readBalances(pages: Pages, day?: Day): Promise<Balances> {
  const balances = { ...(await pages.read(OVERVIEW)).balances };
  if (!day) return balances;
  for (const { account, amount, date } of (await readAround(pages, { from: addDays(day, 1) })).flatMap(postingsOf))
    if (date > day) balances[account] = subtractPaise(balances[account] ?? ZERO_PAISE, amount);
  return balances;
}

export function shelfOf(pages: Pages): Shelf {
  return {
    async get(kind, id) {
      if (kindNamed(kind)?.resident) return residentsById(await pages.read(OVERVIEW), kind)[id];
      return (await readIndexed(pages, kind, id)).find((record) => record.id === id);
    },
    all: (kind) => readAll(pages, kind),
    named: (kind) => readAll(pages, kind),
    linked: (kind, id) => readIndexed(pages, kind, id),
    ofParty: (partyId) => readOfParty(pages, partyId),
    dated: (range) => readAround(pages, range),
    balance: async (account, day) => (await readBalances(pages, day))[account] ?? ZERO_PAISE,
    lastNumber: async (kind) => (await pages.read(OVERVIEW)).lastNumbers[kind] ?? 0,
  };
}

/** Reads the pages as the domain's rules and reports read a book. */
export function readerOf(pages: Pages): BookReader {
  return new BookDraft(shelfOf(pages));
}
