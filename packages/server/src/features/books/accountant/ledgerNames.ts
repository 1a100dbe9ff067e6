import type { AccountKey, BookRecord } from '@tarazu/domain/books';
import type { Language } from '@tarazu/domain/format';

import { memoize, sortBy } from 'es-toolkit';

import { accountName, readAccount } from '@tarazu/domain/books';
import { i18next } from '@tarazu/domain/languages';

/** Tally keeps ledgers and groups in one list of names, and every company starts with these. */
const TALLYS_OWN =
  `Profit & Loss A/c, Primary, Branch / Divisions, Capital Account, Current Assets, Current Liabilities,
  Direct Expenses, Direct Incomes, Fixed Assets, Indirect Expenses, Indirect Incomes, Investments, Loans (Liability),
  Misc. Expenses (ASSET), Purchase Accounts, Sales Accounts, Suspense A/c, Bank Accounts, Bank OD A/c, Cash-in-Hand,
  Deposits (Asset), Duties & Taxes, Loans & Advances (Asset), Provisions, Reserves & Surplus, Secured Loans,
  Stock-in-Hand, Sundry Creditors, Sundry Debtors, Unsecured Loans`.split(',');

/** Errs toward a clash: a needless suffix is harmless, and two parties in one ledger are not. */
function likeness(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export type LedgerNamer = (account: AccountKey) => string;

/**
 * A ledger is known only by its name, so each needs its own. The earliest of namesakes keeps the plain name and the
 * others add their number, whatever the period. `named` are the book's parties and bank accounts.
 */
export function ledgerNamer(named: BookRecord[], accounts: AccountKey[], language: Language): LedgerNamer {
  const holders = new Map(TALLYS_OWN.map((name) => [likeness(name), 'Tally']));
  function claim(name: string, holder: string, suffix: string | number, reserved: string[] = []): string {
    const key = likeness(name);
    if (reserved.includes(key) || (holders.get(key) ?? holder) !== holder)
      return claim(`${name} (${suffix})`, holder, suffix);
    holders.set(key, holder);
    return name;
  }

  const standing = Object.values(i18next.t('books.ledgers', { lng: language, returnObjects: true })).map(likeness);
  const recordNames = new Map(
    sortBy(named, ['kind', 'number']).map(({ id, name, number }) => [id, claim(name ?? '', id, number, standing)]),
  );

  // A charge that was typed as "Mandi fee" and as "mandi fee" is one ledger.
  const spellings = new Map<string, string>();
  const nameOf = memoize((account: AccountKey) => {
    const { kind, recordId } = readAccount(account);
    const plain = accountName(account, language, (id) => recordNames.get(id));
    if (recordId && kind !== 'due') return plain;
    const holder = `${kind}:${recordId ?? likeness(plain)}`;
    const name = spellings.get(holder) ?? claim(plain, holder, kind);
    spellings.set(holder, name);
    return name;
  });
  [...accounts].sort().forEach((account) => nameOf(account));
  return nameOf;
}
