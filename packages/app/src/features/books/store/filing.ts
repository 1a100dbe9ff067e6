import type { BookRecord } from '@tarazu/domain/books';
import type { Draft, IndexPage, Overview, Shown } from './pages';

import {
  chunk,
  cloneDeep,
  compact,
  differenceBy,
  groupBy,
  keyBy,
  mapValues,
  partition,
  range,
  union,
  without,
} from 'es-toolkit';

import {
  daysOf,
  kindNamed,
  linksOf,
  movementAccount,
  ofKind,
  partiesOf,
  partyKind,
  postingsOf,
  RULEBOOK,
} from '@tarazu/domain/books';
import { monthOf } from '@tarazu/domain/days';
import { addPaise, signedPaise, ZERO_PAISE } from '@tarazu/domain/money';
import { accountOf } from './accounts';
import {
  calendarPage,
  journalName,
  journalPage,
  ledgerPage,
  OVERVIEW,
  placeInIndex,
  RECORDS_PER_PAGE,
  residentsById,
} from './pages';

type Records = Shown<BookRecord>[];

const keyOf = ({ kind, id }: BookRecord): string => kind + id;

/** Returns the earlier versions that the records replaced. */
async function fileInJournals(draft: Draft, records: Records): Promise<Records> {
  const replaced = await Promise.all(
    Object.entries(groupBy(records, journalName)).map(async ([name, group]) => {
      const ids = new Set(group.map(({ id }) => id));
      const [earlier, others] = partition(await draft.read(journalPage(name)), ({ id }) => ids.has(id));
      draft.write(journalPage(name), [...others, ...group]);
      return earlier;
    }),
  );
  return replaced.flat();
}

const indexedIds = (record: BookRecord): string[] => [record.id, ...linksOf(record)];

/** A link that records take up and drop again would otherwise lead to more journals with each use. */
async function unindexDroppedLinks(draft: Draft, replaced: Records): Promise<void> {
  const linking = replaced.filter((record) => linksOf(record).length > 0);
  for (const [journal, group] of Object.entries(groupBy(linking, journalName))) {
    const kept = (await draft.read(journalPage(journal))).flatMap(indexedIds).map(placeInIndex);
    const dropped = differenceBy(group.flatMap(linksOf).map(placeInIndex), kept, ({ key }) => key);
    for (const { page, key } of dropped) {
      const held = await draft.read(page);
      draft.write(page, { ...held, [key]: without(held[key] ?? [], journal) });
    }
  }
}

async function index(draft: Draft, records: Records): Promise<void> {
  const mentions = records.flatMap((record) =>
    [
      ...indexedIds(record).map(placeInIndex),
      ...daysOf(record).map((day) => ({ page: calendarPage(monthOf(day)), key: day })),
    ].map((place) => ({ ...place, journal: journalName(record) })),
  );
  await Promise.all(
    Object.entries(groupBy(mentions, ({ page }) => page.name)).map(async ([name, group]) => {
      const page: IndexPage = { name, blank: {} };
      const held = await draft.read(page);
      const unlisted = group.filter(({ key, journal }) => !held[key]?.includes(journal));
      if (unlisted.length === 0) return;
      const listed = { ...held };
      for (const { key, journal } of unlisted) listed[key] = union(listed[key] ?? [], [journal]);
      draft.write(page, listed);
    }),
  );
}

function post(held: Overview, replaced: Records, records: Records): Pick<Overview, 'balances' | 'months'> {
  const balances = { ...held.balances };
  const changed: Overview['months'] = {};
  const movementsOn = (day: string): Overview['months'][string] =>
    (changed[monthOf(day)] ??= cloneDeep(held.months[monthOf(day)] ?? {}));

  for (const [sign, counted] of [
    [-1, replaced],
    [1, records],
  ] as const) {
    for (const { account, amount, date, type } of counted.flatMap(postingsOf)) {
      balances[account] = addPaise(balances[account] ?? ZERO_PAISE, signedPaise(sign, amount));
      if (!date) continue;
      const [moved, key] = [(movementsOn(date)[type] ??= {}), movementAccount(account)];
      moved[key] = addPaise(moved[key] ?? ZERO_PAISE, signedPaise(sign, amount));
    }
  }
  records.flatMap(daysOf).forEach(movementsOn);
  return { balances, months: { ...held.months, ...changed } };
}

/** Returns each changed ledger, page by page. New records go on its last page, so the others are not written again. */
async function fileInLedgers(
  draft: Draft,
  held: Overview,
  replaced: Records,
  records: Records,
): Promise<Record<string, Records[]>> {
  const outdated = new Set(replaced.map(keyOf));
  const filed = records.flatMap((record) => partiesOf(record).map((partyId) => ({ partyId, record })));
  const byParty = groupBy(filed, ({ partyId }) => partyId);
  const ownIds = ofKind(partyKind, records).map(({ id }) => id);

  const ledgers = union([...Object.keys(byParty), ...ownIds], replaced.flatMap(partiesOf)).map(async (partyId) => {
    const before = await Promise.all(
      range(held.ledgers[partyId] ?? 0).map((at) => draft.read(ledgerPage(partyId, at))),
    );
    const isOutdated = (record: BookRecord): boolean => outdated.size > 0 && outdated.has(keyOf(record));
    const pages = before.map((page) => (page.some(isOutdated) ? page.filter((record) => !isOutdated(record)) : page));
    const added = byParty[partyId]?.map(({ record }) => record);
    if (added) pages.push(...chunk([...(pages.pop() ?? []), ...added], RECORDS_PER_PAGE));

    for (const [at, page] of pages.entries()) if (page !== before[at]) draft.write(ledgerPage(partyId, at), page);
    return [partyId, pages] as const;
  });
  return Object.fromEntries(await Promise.all(ledgers));
}

function withResidents(held: Overview, records: Records): Pick<Overview, 'parties' | 'residents'> {
  const { [partyKind.name]: parties = held.parties, ...others } = mapValues(
    groupBy(records, ({ kind }) => kind),
    (group, kind) => ({ ...residentsById(held, kind), ...keyBy(group, ({ id }) => id) }),
  );
  return { parties: parties as Overview['parties'], residents: { ...held.residents, ...others } };
}

/** Puts new and changed records on every page that shows them. The server's records and predicted ones both come here. */
export async function fileRecords(draft: Draft, given: Records): Promise<void> {
  const records = [...new Map(given.map((record) => [keyOf(record), record])).values()];
  if (records.length === 0) return;

  const [resident, paged] = partition(records, ({ kind }) => !!kindNamed(kind)?.resident);
  const [held, replacedPaged] = await Promise.all([
    draft.read(OVERVIEW),
    fileInJournals(draft, paged),
    index(draft, paged),
  ]);
  await unindexDroppedLinks(draft, replacedPaged);
  const replaced = [...compact(resident.map(({ kind, id }) => residentsById(held, kind)[id])), ...replacedPaged];
  const ledgers = await fileInLedgers(draft, held, replaced, records);

  const { parties, residents } = withResidents(held, resident);
  const accounts = mapValues(ledgers, (pages, id) =>
    accountOf(parties[id] ?? { id, openingBalance: ZERO_PAISE }, pages.flat()),
  );
  const lastNumbers = { ...held.lastNumbers };
  for (const { kind, number } of records) lastNumbers[kind] = Math.max(lastNumbers[kind] ?? 0, number);
  draft.write(OVERVIEW, {
    // A tab of another release may have filed the rest.
    rulebook: held.rulebook === RULEBOOK ? RULEBOOK : 'mixed',
    ...post(held, replaced, records),
    parties,
    residents,
    lastNumbers,
    accounts: { ...held.accounts, ...accounts },
    ledgers: { ...held.ledgers, ...mapValues(ledgers, (pages) => pages.length) },
    journals: union(held.journals, paged.map(journalName)),
  });
}
