import type { Paise } from '@tarazu/domain/money';
import type { PartyColumn, PlainSide } from '@tarazu/domain/partyLists';
import type { PartyRow } from './rows';
import type { PartyTable } from './table';
import type { Side } from './words';

import { compact, sumBy, uniq } from 'es-toolkit';

import { Refusal } from '@tarazu/domain/messages';
import { absPaise, addPaise, signedPaise, ZERO_PAISE } from '@tarazu/domain/money';
import { glanceAt, readAmount } from './cells';
import { opposite, sideNamed, usualSideOf } from './words';

type MoneyColumn = 'balance' | 'toGet' | 'toGive';

/** For each column, what a positive figure with no Dr or Cr means in this file. */
export interface Signs {
  sides: Record<MoneyColumn, PlainSide>;
  /** The one column in which a minus means the other side. Where each side has its own, neither does. */
  signed: MoneyColumn;
  /** A row whose side rests on `sides[signed]`, if there is any. */
  example: PartyRow | undefined;
  hasGroups: boolean;
  isSure: boolean;
}

interface Guess {
  side: PlainSide;
  isSure: boolean;
}

/** Accounts programs head their names so. Tally signs a debit with a minus, and its old workbooks lose the side. */
const LEDGER_HEADING = /particulars|ledger|account|^$/i;

const markOf = (row: PartyRow, column: MoneyColumn): Side | undefined =>
  glanceAt(row[column]).side ?? (column === 'balance' ? (sideNamed(row.side) ?? sideNamed(row.group)) : undefined);

const groupSideOf = (row: PartyRow): Side | undefined => usualSideOf(row.group || row.side);

const isMostlyNegative = (rows: PartyRow[], column: MoneyColumn): boolean =>
  sumBy(rows, (row) => glanceAt(row[column]).sign) < 0;

/** With no minus anywhere the groups give the sides. With some, the list may be signed instead, either way round. */
function guessByGroups(plain: PartyRow[]): Guess {
  const isNegative = (side: Side): boolean =>
    isMostlyNegative(
      plain.filter((row) => groupSideOf(row) === side),
      'balance',
    );
  if (isNegative('get')) return { side: 'give', isSure: false };
  if (isNegative('give')) return { side: 'get', isSure: false };
  return { side: 'byGroup', isSure: plain.every((row) => groupSideOf(row) && glanceAt(row.balance).sign > 0) };
}

function guessSide(
  { titles, headings }: PartyTable,
  roles: PartyColumn[],
  rows: PartyRow[],
  plain: PartyRow[],
  column: MoneyColumn,
): Guess {
  const isNegative = isMostlyNegative(plain, column);
  const expecting = (side: Side, isSure: boolean): Guess =>
    isNegative ? { side: opposite(side), isSure: false } : { side, isSure };
  if (column !== 'balance') return expecting(column === 'toGet' ? 'get' : 'give', true);
  if (plain.some(groupSideOf)) return guessByGroups(plain);

  // A list that marks only one side leaves the other plain.
  const [mark, otherMark] = uniq(compact(rows.map((row) => markOf(row, column))));
  if (mark) return { side: otherMark ? 'get' : opposite(mark), isSure: !otherMark && mark === 'give' && !isNegative };

  const nameHeading = headings[roles.indexOf('name')] ?? '';
  const isLedger = LEDGER_HEADING.test(nameHeading);
  const usual = usualSideOf([nameHeading, ...titles].join(' '));
  if (usual) return expecting(usual, usual === 'get' && !isLedger);
  return isLedger ? expecting('get', false) : { side: 'get', isSure: true };
}

export function settleSigns(table: PartyTable, roles: PartyColumn[], rows: PartyRow[], answer?: PlainSide): Signs {
  const [only, second] = (['balance', 'toGet', 'toGive'] as const).filter((column) => roles.includes(column));
  const signed = only && !second ? only : 'balance';
  const plain = rows.filter((row) => glanceAt(row[signed]).sign !== 0 && !markOf(row, signed));
  const guess = guessSide(table, roles, rows, plain, signed);
  // Beside a column for the other side, a minus on most figures is only the way that they are written.
  const paired = (column: MoneyColumn, side: Side): Side => (isMostlyNegative(rows, column) ? opposite(side) : side);
  return {
    sides: {
      balance: 'get',
      toGet: paired('toGet', 'get'),
      toGive: paired('toGive', 'give'),
      [signed]: answer ?? guess.side,
    },
    signed,
    example: plain[0],
    hasGroups: plain.some(groupSideOf),
    isSure: plain.length === 0 || !!answer || guess.isSure,
  };
}

const signOf = (side: Side): 1 | -1 => (side === 'get' ? 1 : -1);

function readColumn(row: PartyRow, column: MoneyColumn, { sides, signed }: Signs): Paise {
  if (!row[column]) return ZERO_PAISE;
  const paise = readAmount(row[column]);
  if (paise === 0) return ZERO_PAISE;
  const words = column === 'balance' ? row.side : '';
  const unclear = (): Refusal =>
    new Refusal('invalid', 'party_row_direction', { params: { text: `${row[column]} ${words || row.group}`.trim() } });

  const mark = markOf(row, column);
  if (mark === 'get' && paise < 0) throw unclear();
  if (mark) return signedPaise(signOf(mark), absPaise(paise));

  const meaning = sides[column];
  const side = meaning === 'byGroup' ? groupSideOf(row) : meaning;
  if (!side || (/\p{L}/u.test(words) && !usualSideOf(words))) throw unclear();
  const balance = signedPaise(signOf(side), paise);
  if (column !== signed && balance > 0 !== (column === 'toGet')) throw unclear();
  return balance;
}

/** Positive where the party owes the user. */
export function readBalance(row: PartyRow, signs: Signs): Paise {
  const [balance, toGet, toGive] = [
    readColumn(row, 'balance', signs),
    readColumn(row, 'toGet', signs),
    readColumn(row, 'toGive', signs),
  ];
  return addPaise(balance, addPaise(toGet, toGive));
}
