import type { Day, DayRange } from '../days';
import type { Paise } from '../money';
import type { BookRecord } from './engine/records';
import type { EntryType } from './entries';

import { partition } from 'es-toolkit';

import { absPaise, addPaise, subtractPaise, sumPaise, ZERO_PAISE } from '../money';
import { isInRange } from './engine/postings';
import { compareByDate } from './engine/records';
import { postingsIfCounted, postingsOf } from './engine/rulebook';

/** One line of a party's ledger. */
export interface Line<Source extends BookRecord = BookRecord> {
  /** Unique within the ledger. A record may make several lines. */
  key: string;
  record: Source;
  /** A line of a cash book has none. */
  partyId?: string;
  date: Day;
  number: number;
  type: string;
  /** What it would do to the balance if it were not void: 0 for brokerage and expenses. */
  sign: 1 | 0 | -1;
  /** Never negative. */
  amount: Paise;
  /** What it does to the balance, which is positive when the party owes the user. */
  effect: Paise;
  /** What the record leaves due beside the balance. */
  dueBeside: Paise;
  dueDate?: Day | null;
}

const sumOf = (postings: readonly { amount: Paise }[]): Paise => sumPaise(postings.map(({ amount }) => amount));

function linesOf<Source extends BookRecord>(partyId: string, record: Source): Line<Source>[] {
  const { id, number, voided } = record;
  const postings = postingsIfCounted(record);
  const moving = postings.filter(({ account }) => account === `party:${partyId}`);
  const beside = postings.filter(({ account }) => account === `due:${partyId}`);
  const moves = moving.length > 0;
  return (moves ? moving : [...beside, ...postings].slice(0, 1)).map(({ amount, date, type, dueDate }, index) => ({
    key: `${id}/${index}`,
    record,
    partyId,
    date,
    number,
    type,
    sign: moves ? (Math.sign(amount) as 1 | -1) : 0,
    amount: absPaise(amount),
    effect: moves && !voided ? amount : ZERO_PAISE,
    dueBeside: moves || voided ? ZERO_PAISE : sumOf(beside),
    dueDate,
  }));
}

// A ledger is put together again at each new entry, from records that never change in place.
const knownLines = new WeakMap<BookRecord, Record<string, Line[]>>();

/** A party's ledger in order: a line for each posting to it, and for each record that only posts beside it. */
export function ledgerLines<Source extends BookRecord>(partyId: string, records: readonly Source[]): Line<Source>[] {
  const lines = records.flatMap((record) => {
    const byParty = knownLines.get(record) ?? {};
    knownLines.set(record, byParty);
    return (byParty[partyId] ??= linesOf(partyId, record)) as Line<Source>[];
  });
  return lines.sort((a, b) => compareByDate(a, b) || a.record.kind.localeCompare(b.record.kind));
}

export function balanceAfter(opening: Paise, lines: readonly Line[]): Paise {
  return lines.map(({ effect }) => effect).reduce(addPaise, opening);
}

export function balanceTotals(balances: readonly Paise[]): { toGet: Paise; toGive: Paise } {
  const [toGet, toGive] = partition(balances, (balance) => balance > 0);
  return { toGet: sumPaise(toGet), toGive: absPaise(sumPaise(toGive)) };
}

export function totalOf(wanted: EntryType, records: readonly BookRecord[]): Paise {
  return sumOf(records.flatMap(postingsOf).filter(({ type, amount }) => type === wanted && amount > 0));
}

/** Takes the party's own records. Only money counts as received, and not a discount or tax deducted. */
export function brokerageTotals(partyId: string, records: readonly BookRecord[]): { due: Paise; received: Paise } {
  const postings = records.flatMap(postingsOf).filter(({ type }) => type.startsWith('brokerage'));
  return {
    due: sumOf(postings.filter(({ account }) => account === `due:${partyId}`)),
    received: sumOf(postings.filter(({ account }) => account.startsWith('money:'))),
  };
}

export interface Statement<Source extends BookRecord = BookRecord> {
  broughtForward: Paise;
  lines: (Line<Source> & { balance: Paise })[];
  closing: Paise;
}

/** The lines of a range with the balance after each. Takes a party's whole ledger. */
export function statementOf<Source extends BookRecord>(
  opening: Paise,
  ledger: readonly Line<Source>[],
  range: DayRange = {},
): Statement<Source> {
  const { from = '' } = range;
  const broughtForward = balanceAfter(
    opening,
    ledger.filter(({ date }) => date < from),
  );
  let balance = broughtForward;
  const lines = ledger
    .filter(({ date }) => isInRange(date, range))
    .map((line) => ({ ...line, balance: (balance = addPaise(balance, line.effect)) }));
  return { broughtForward, lines, closing: balance };
}

/** A ledger and its balance without what is dated after `today`, such as a post-dated cheque. */
export function asOf<Source extends BookRecord>(
  today: Day,
  balance: Paise,
  ledger: readonly Line<Source>[],
): { balance: Paise; ledger: Line<Source>[]; postDated: Line<Source>[] } {
  const [counted, postDated] = partition(ledger, ({ date }) => date <= today);
  return { balance: subtractPaise(balance, balanceAfter(ZERO_PAISE, postDated)), ledger: counted, postDated };
}
