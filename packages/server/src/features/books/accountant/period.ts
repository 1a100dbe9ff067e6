import type { AccountKey, Balances, Party } from '@tarazu/domain/books';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Language } from '@tarazu/domain/format';
import type { Paise } from '@tarazu/domain/money';
import type { OpenBook } from '../access';
import type { LedgerNamer } from './ledgerNames';
import type { Voucher } from './vouchers';

import { keyBy, sortBy } from 'es-toolkit';

import {
  ACCOUNT_KINDS,
  isInRange,
  isStandingAccount,
  moneyAccountKind,
  partyKind,
  readAccount,
} from '@tarazu/domain/books';
import { addDays, financialYearOf, financialYearRange } from '@tarazu/domain/days';
import { translator } from '@tarazu/domain/languages';
import { addPaise, subtractPaise, ZERO_PAISE } from '@tarazu/domain/money';
import { readBalances, readPostedRecords } from '../postings';
import { readerOf } from '../shelf';
import { readGroups } from './groups';
import { ledgerNamer } from './ledgerNames';
import { vouchersOf } from './vouchers';

const BEFORE_ANY_ENTRY: Day = '1901-04-01';

export interface Ledger {
  name: string;
  /** Tally's. */
  group: string;
  /** A debit is positive. */
  opening: Paise;
  party?: Party;
}

/** A book as its accountant takes it over. */
export interface Period {
  /** By kind, and then by name. */
  ledgers: Ledger[];
  nameOf: LedgerNamer;
  vouchers: AsyncIterable<Voucher[]>;
}

/** Income and expenses start each financial year at zero. What earlier years left of them goes to `surplus`. */
async function readOpenings(book: OpenBook, from: Day, surplus: AccountKey): Promise<Balances> {
  const before = (day: Day): Promise<Balances> => readBalances(book, { to: addDays(day, -1) });
  const openings = await before(from);
  const earlierYears = await before(financialYearRange(financialYearOf(from)).from);
  for (const [account, amount] of Object.entries(earlierYears) as [AccountKey, Paise][]) {
    const { kind } = readAccount(account);
    if (kind !== 'income' && kind !== 'expense') continue;
    openings[account] = subtractPaise(openings[account] ?? ZERO_PAISE, amount);
    openings[surplus] = addPaise(openings[surplus] ?? ZERO_PAISE, amount);
  }
  return openings;
}

async function* readVouchers(book: OpenBook, range: DayRange, known: Set<AccountKey>): AsyncGenerator<Voucher[]> {
  // A voucher with an unknown account was written after the export began, and the next one will have it.
  const belongs = ({ date, lines }: Voucher): boolean =>
    isInRange(date, range) && lines.every(({ account }) => known.has(account));
  for await (const records of readPostedRecords(book, range)) yield records.flatMap(vouchersOf).filter(belongs);
}

export async function readPeriod(book: OpenBook, range: DayRange, language: Language): Promise<Period> {
  const surplus = `capital:${translator(language)('accountant.surplus')}` as const;
  const openings = await readOpenings(book, range.from ?? BEFORE_ANY_ENTRY, surplus);
  const accounts = Object.keys({ ...(await readBalances(book)), ...openings }) as AccountKey[];
  const posted = new Set(accounts.map((account) => readAccount(account).recordId));

  const reader = readerOf(book);
  const parties = (await reader.all(partyKind)).filter(
    ({ id, voided, mergedIntoId }) => posted.has(id) || !(voided || mergedIntoId),
  );
  const banks = (await reader.all(moneyAccountKind)).filter(({ id }) => !isStandingAccount(id));
  const nameOf = ledgerNamer([...parties, ...banks], accounts, language);
  const partyOf = keyBy(parties, ({ id }): string => `party:${id}`);
  const groupOf = await readGroups(book);

  const ledgers = new Map<string, Ledger>();
  const ranked = accounts.map((account) => ({ account, rank: ACCOUNT_KINDS.indexOf(readAccount(account).kind) }));
  for (const { account } of sortBy(ranked, ['rank', (each) => nameOf(each.account).toLowerCase()])) {
    const name = nameOf(account);
    const opening = addPaise(ledgers.get(name)?.opening ?? ZERO_PAISE, openings[account] ?? ZERO_PAISE);
    ledgers.set(name, { name, group: groupOf(account), opening, party: partyOf[account] });
  }
  return { ledgers: [...ledgers.values()], nameOf, vouchers: readVouchers(book, range, new Set(accounts)) };
}
