import type { Entry, Party, Sauda, SavedCharges } from '@tarazu/domain/books';
import type { Account, Draft, MonthIndex, Overview, Page, Shown } from './pages';

import { cloneDeep, groupBy, keyBy, union } from 'es-toolkit';

import { balanceAfter, brokerageTotals, compareByDate, NO_TOTALS, unsettledDues } from '@tarazu/domain/books';
import { monthOf } from '@tarazu/domain/days';
import { addPaise, signedPaise, ZERO_PAISE } from '@tarazu/domain/money';
import {
  journalPage,
  ledgerPage,
  NO_PARTY,
  OVERVIEW,
  pageIndexOf,
  registerPage,
  REPLACED_VERSIONS,
  TRADE_LINKS,
} from './pages';

const REPLACED_VERSIONS_KEPT = 5000;

interface Records {
  parties?: Shown<Party>[];
  entries?: Shown<Entry>[];
  saudas?: Shown<Sauda>[];
  charges?: SavedCharges;
}

/** Returns the earlier versions that the records replaced. */
async function fileByNumber<Numbered extends { id: string; number: number }>(
  draft: Draft,
  records: Numbered[],
  pageAt: (index: number) => Page<Numbered[]>,
): Promise<Numbered[]> {
  const ids = new Set(records.map(({ id }) => id));
  const groups = Object.entries(groupBy(records, ({ number }) => pageIndexOf(number)));
  const replaced = await Promise.all(
    groups.map(async ([index, group]) => {
      const page = pageAt(Number(index));
      const held = await draft.read(page);
      draft.write(page, [...held.filter(({ id }) => !ids.has(id)), ...group]);
      return held.filter(({ id }) => ids.has(id));
    }),
  );
  return replaced.flat();
}

function indexMonths(
  held: Overview['months'],
  replaced: Entry[],
  entries: Entry[],
  saudas: Sauda[],
): Overview['months'] {
  const changed: Overview['months'] = {};
  const indexOf = ({ date }: Entry | Sauda): MonthIndex =>
    (changed[monthOf(date)] ??= cloneDeep(held[monthOf(date)] ?? { totals: NO_TOTALS, journal: [], register: [] }));
  const count = (entry: Entry, sign: 1 | -1): void => {
    const { totals } = indexOf(entry);
    if (!entry.voided) totals[entry.type] = addPaise(totals[entry.type], signedPaise(sign, entry.amount));
  };
  const list = (indexes: number[], { number }: Entry | Sauda): void => {
    if (!indexes.includes(pageIndexOf(number))) indexes.push(pageIndexOf(number));
  };

  for (const entry of replaced) count(entry, -1);
  for (const entry of entries) {
    count(entry, 1);
    list(indexOf(entry).journal, entry);
  }
  for (const sauda of saudas) list(indexOf(sauda).register, sauda);
  return { ...held, ...changed };
}

function accountOf(party: Party | undefined, ledger: Shown<Entry>[]): Account {
  const balance = balanceAfter(party?.openingBalance ?? ZERO_PAISE, ledger);
  const latest = ledger.filter(({ voided }) => !voided).at(-1);
  return {
    balance,
    brokerage: brokerageTotals(ledger),
    latest: latest && { date: latest.date, number: latest.number },
    dueSince: unsettledDues(balance, ledger)[0]?.dueDate,
    pending: ledger.find(({ pending }) => pending)?.pending,
  };
}

async function linkTrades(draft: Draft, entries: Entry[]): Promise<void> {
  if (!entries.some(({ tradeId }) => tradeId)) return;
  const links = { ...(await draft.read(TRADE_LINKS)) };
  for (const { tradeId, number } of entries) if (tradeId) links[tradeId] = union(links[tradeId] ?? [], [number]);
  draft.write(TRADE_LINKS, links);
}

async function noteReplaced(draft: Draft, records: { id?: string; version: string }[]): Promise<void> {
  // A first version is the record's id, and needs no note.
  const versions = records.filter(({ id, version }) => version !== id).map(({ version }) => version);
  if (versions.length === 0) return;
  draft.write(REPLACED_VERSIONS, union(await draft.read(REPLACED_VERSIONS), versions).slice(-REPLACED_VERSIONS_KEPT));
}

const highestNumber = (records: { number: number }[], floor: number): number =>
  records.reduce((highest, { number }) => Math.max(highest, number), floor);

/** Puts new and changed records on every page that shows them. The server's records and predicted ones both come here. */
export async function fileRecords(
  draft: Draft,
  { parties = [], entries = [], saudas = [], charges }: Records,
): Promise<void> {
  const [held, replaced, replacedSaudas] = await Promise.all([
    draft.read(OVERVIEW),
    fileByNumber(draft, entries, journalPage),
    fileByNumber(draft, saudas, registerPage),
    linkTrades(draft, entries),
  ]);
  await noteReplaced(draft, [
    ...replaced,
    ...replacedSaudas,
    ...parties.flatMap(({ id }) => held.parties[id] ?? []),
    ...(charges ? [held.charges] : []),
  ]);
  const overview: Overview = {
    parties: parties.length > 0 ? { ...held.parties, ...keyBy(parties, ({ id }) => id) } : held.parties,
    accounts: { ...held.accounts },
    months: indexMonths(held.months, replaced, entries, saudas),
    charges: charges ?? held.charges,
    lastEntryNumber: highestNumber(entries, held.lastEntryNumber),
    lastSaudaNumber: highestNumber(saudas, held.lastSaudaNumber),
  };

  const entryIds = new Set(entries.map(({ id }) => id));
  const entriesByParty = groupBy(entries, ({ partyId }) => partyId ?? NO_PARTY);
  const touched = union(
    parties.map(({ id }) => id),
    [...replaced, ...entries].map(({ partyId }) => partyId ?? NO_PARTY),
  );
  await Promise.all(
    touched.map(async (partyId) => {
      const page = ledgerPage(partyId);
      const before = await draft.read(page);
      const ledger = [...before.filter(({ id }) => !entryIds.has(id)), ...(entriesByParty[partyId] ?? [])].sort(
        compareByDate,
      );
      if (before.length + ledger.length > 0) draft.write(page, ledger);
      overview.accounts[partyId] = accountOf(overview.parties[partyId], ledger);
    }),
  );
  draft.write(OVERVIEW, overview);
}
