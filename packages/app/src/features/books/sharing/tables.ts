import type { Entry, EntryFields, Party, Sauda } from '@tarazu/domain/books';
import type { CsvCell } from '@tarazu/domain/csv';
import type { DayRange } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { TextKey, Words } from '#i18n';
import type { Overview, Shown } from '../store/pages';
import type { QueuedChange } from '../store/queue';
import type { ShownLine } from '../store/reading';

import { compact, uniq } from 'es-toolkit';

import {
  accountName,
  brokerageAmount,
  ENTRY_TYPES,
  entryKind,
  goodsValue,
  isInRange,
  isKind,
  paperNumber,
  statementOf,
  summaryOf,
} from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { verbatim } from '@tarazu/domain/csv';
import { monthOf } from '@tarazu/domain/days';
import { signedPaise, toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { paidByInWords, recordNamesIn } from '../cash/accounts';
import { entryGoods } from '../shared/words';
import { listParties, partyOf } from '../store/reading';
import { lineInWords } from '../views';

type Columns<Row> = [heading: TextKey, cell: (row: Row) => CsvCell][];
type Marks = { pending?: boolean; voided?: boolean; refused?: boolean };
/** A line that another kind of record has made in a ledger has a `title` in place of a type. */
type EntryRow = Partial<EntryFields & Entry> & Pick<Entry, 'date' | 'amount'> & Marks & { title?: string };

function table<Row>({ t }: Words, rows: Row[], columns: Columns<Row>): CsvCell[][] {
  return [columns.map(([heading]) => t(heading)), ...rows.map((row) => columns.map(([, cell]) => cell(row)))];
}

function statusOf({ t }: Words, { pending, voided, refused }: Marks): string {
  return compact([
    voided && t('books.status.voided'),
    pending && t('books.status.pending'),
    refused && t('attention.title'),
  ]).join(', ');
}

/** A void or refused amount has a column of its own, so that adding up the amounts gives the books' figure. */
export function entriesTable(words: Words, overview: Overview, entries: EntryRow[]): CsvCell[][] {
  const { parties } = overview;
  const { t } = words;
  return table(words, entries, [
    ['common.date', ({ date }) => date],
    ['books.parties.title', ({ partyId, partyName }) => partyOf(parties, partyId)?.name ?? partyName],
    ['books.entries.type', ({ type, title }) => (type ? t(`books.types.${type}`) : title)],
    ['books.entries.amount', ({ amount, voided, refused }) => (voided || refused ? null : toRupees(amount))],
    ['books.status.label', (entry) => statusOf(words, entry)],
    ['books.entries.note', ({ note }) => note],
    ['books.entries.billNumber', ({ billNumber }) => verbatim(billNumber)],
    ['books.entries.paymentMode', (entry) => paidByInWords(words, overview, entry)],
    ['books.entries.dueDate', ({ dueDate }) => dueDate],
    ['books.lot.goods', (entry) => entryGoods(words, entry)],
    ['books.saudas.number', ({ saudaNumber, saudaPaper }) => verbatim(saudaPaper) ?? saudaNumber],
    ['books.entries.receivedOn', ({ receivedOn }) => receivedOn],
    ['books.share.notCounted', ({ amount, voided, refused }) => (voided || refused ? toRupees(amount) : null)],
  ]);
}

export function refusedEntries(queue: QueuedChange[], range: DayRange): EntryRow[] {
  return queue
    .flatMap(({ change, refusal }) => (refusal ? change.steps : []))
    .flatMap((step) => (step.action === 'add' && step.kind === entryKind.name ? (step.fields as EntryFields) : []))
    .flatMap((fields) => (isInRange(fields.date, range) ? { ...fields, refused: true } : []));
}

export function ledgerTable(
  words: Words,
  overview: Overview,
  party: Party,
  ledger: ShownLine[],
  range: DayRange,
): CsvCell[][] {
  const { broughtForward, lines } = statementOf(party.openingBalance, ledger, range);
  const [headings = [], ...rows] = entriesTable(
    words,
    overview,
    lines.map((line): EntryRow => {
      const { record, date, amount } = line;
      if (isKind(entryKind, record)) return record;
      const { title, details: note } = lineInWords(words, line);
      return { title, note, date, amount, partyId: party.id, voided: record.voided, pending: record.pending };
    }),
  );
  const opening = [range.from, party.name, words.t('books.balance.broughtForward')];
  return [
    [...headings, words.t('books.balance.label')],
    [...headings.map((_, index) => opening[index]), toRupees(broughtForward)],
    ...lines.map(({ balance }, index) => [...(rows[index] ?? []), toRupees(balance)]),
  ];
}

/** In the form that the import of parties reads. */
export function balancesTable(words: Words, { parties, accounts }: Overview): CsvCell[][] {
  const balanceOf = ({ id }: Party, sign: 1 | -1): CsvCell => {
    const owed = signedPaise(sign, accounts[id]?.balance ?? ZERO_PAISE);
    return owed > 0 ? toRupees(owed) : null;
  };
  return table(words, listParties(parties), [
    ['books.parties.name', ({ name }) => name],
    ['books.parties.phone', ({ phone }) => phone],
    ['books.balance.toGet', (party) => balanceOf(party, 1)],
    ['books.balance.toGive', (party) => balanceOf(party, -1)],
  ]);
}

export function saudasTable(words: Words, { parties }: Overview, saudas: Shown<Sauda>[]): CsvCell[][] {
  const unlessVoid = (figure: (sauda: Sauda) => Paise) => (sauda: Sauda) =>
    toRupees(sauda.voided ? null : figure(sauda));
  return table(words, saudas, [
    ['books.saudas.number', (sauda) => verbatim(paperNumber(sauda))],
    ['common.date', ({ date }) => date],
    ['books.saudas.seller', ({ sellerId }) => partyOf(parties, sellerId)?.name],
    ['books.saudas.buyer', ({ buyerId }) => partyOf(parties, buyerId)?.name],
    ['books.saudas.commodity', ({ commodity }) => localName(commodity, words.language)],
    ['books.lot.quantity', ({ quantity }) => quantity],
    ['books.lot.unit', ({ unit }) => words.t(`units.${unit}`)],
    ['books.lot.bags', ({ bags }) => bags],
    ['books.lot.rate', ({ pricePerUnit }) => toRupees(pricePerUnit)],
    ['books.lot.value', unlessVoid(goodsValue)],
    ['books.saudas.sellerBrokerage', unlessVoid((sauda) => brokerageAmount(sauda, 'seller'))],
    ['books.saudas.buyerBrokerage', unlessVoid((sauda) => brokerageAmount(sauda, 'buyer'))],
    ['books.saudas.terms', ({ terms }) => terms],
    ['books.status.label', (sauda) => statusOf(words, sauda)],
  ]);
}

export function summaryTable({ t, language }: Words, overview: Overview, range: DayRange): CsvCell[][] {
  const months = Object.keys(overview.months)
    .filter((month) => isInRange(month, { from: range.from && monthOf(range.from), to: range.to }))
    .sort();
  const summaries = months.map((month) => ({ month, ...summaryOf([overview.months[month]]) }));
  const accounts = uniq(summaries.flatMap(({ others }) => others.map(([account]) => account)));
  return [
    [
      t('books.summary.month'),
      ...ENTRY_TYPES.map((type) => t(`books.types.${type}`)),
      ...accounts.map((account) => accountName(account, language, recordNamesIn(overview))),
      t('books.summary.net'),
    ],
    ...summaries.map(({ month, totals, others, net }) => [
      month,
      ...ENTRY_TYPES.map((type) => toRupees(totals[type])),
      ...accounts.map((account) => toRupees(new Map(others).get(account) ?? ZERO_PAISE)),
      toRupees(net),
    ]),
  ];
}
