import type { AccountKey, AccountKind } from '@tarazu/domain/books';
import type { OpenBook } from '../access';

import { and, eq, like, not, or, sql } from 'drizzle-orm';

import { readAccount } from '@tarazu/domain/books';
import { bookPostings } from '#schema/books';

// Tally's own groups, under the names that every company has for them.

const GROUP_OF_KIND: Record<AccountKind, string> = {
  party: 'Sundry Debtors',
  // "Not stated" is here too, since a receipt needs a cash or bank ledger and nothing is taken for cash by guess.
  money: 'Bank Accounts',
  income: 'Direct Incomes',
  expense: 'Indirect Expenses',
  held: 'Current Liabilities',
  due: 'Sundry Debtors',
  capital: 'Reserves & Surplus',
};

const GROUP_OF_ACCOUNT: Partial<Record<AccountKey, string>> = {
  'money:cash': 'Cash-in-Hand',
  'income:sales': 'Sales Accounts',
  'income:interest': 'Indirect Incomes',
  'expense:purchases': 'Purchase Accounts',
  'held:brokerageTax': 'Duties & Taxes',
  'due:taxDeducted': 'Loans & Advances (Asset)',
  'capital:opening': 'Capital Account',
};

const TYPED_TAX = /^held:.*(\b(tax|[csi]?gst|t[cd]s|cess)\b|टैक्स|जीएसटी|टीडीएस)/i;

/** The parties that have, payments aside, been credited more than debited: a farmer is one even when paid in full. */
async function readSuppliers({ platform: { db }, bookId }: OpenBook): Promise<Set<string>> {
  const { account, amount, id } = bookPostings;
  const isMoney = like(account, 'money:%');
  // One pass, and no join: postings that were made a moment ago have no statistics for the planner to choose one by.
  const sameSum = sql`partition by ${id}, case when ${isMoney} then -${amount} else ${amount} end`;
  const lines = db
    .select({ account, amount, isPayment: sql`bool_or(${isMoney}) over (${sameSum})`.as('is_payment') })
    .from(bookPostings)
    .where(and(eq(bookPostings.bookId, bookId), or(isMoney, like(account, 'party:%'))))
    .as('lines');
  const rows = await db
    .select({ account: lines.account })
    .from(lines)
    .where(not(lines.isPayment))
    .groupBy(lines.account)
    .having(sql`sum(${lines.amount}) < 0`);
  return new Set(rows.map((row) => row.account));
}

export type Grouper = (account: AccountKey) => string;

export async function readGroups(book: OpenBook): Promise<Grouper> {
  const suppliers = await readSuppliers(book);
  return (account) => {
    if (suppliers.has(account)) return 'Sundry Creditors';
    if (TYPED_TAX.test(account)) return 'Duties & Taxes';
    return GROUP_OF_ACCOUNT[account] ?? GROUP_OF_KIND[readAccount(account).kind];
  };
}
