import type { Language } from '../format';
import type { Paise } from '../money';
import type { AccountKey } from './engine/postings';

import { sortBy } from 'es-toolkit';
import * as z from 'zod';

import { paiseFrom, rupeesSchema } from '../input';
import { i18next } from '../languages';
import { ACCOUNT_KINDS, readAccount } from './engine/postings';

export type Balances = Partial<Record<AccountKey, Paise>>;

/** Gives the name of the party, or other record, that has this id. */
type NameOf = (recordId: string) => string | null | undefined;

export const trialBalanceRowSchema = z.object({
  account: z.string() as z.ZodType<AccountKey, string>,
  name: z.string(),
  kind: z.enum(ACCOUNT_KINDS),
  /** A debit is positive. */
  balance: paiseFrom(rupeesSchema),
});
export type TrialBalanceRow = z.infer<typeof trialBalanceRowSchema>;

export function accountName(account: AccountKey, language: Language, nameOf: NameOf): string {
  const { kind, label, recordId } = readAccount(account);
  const t = i18next.getFixedT(language);
  if (recordId) {
    const name = nameOf(recordId) ?? '';
    return kind === 'due' ? t('books.ledgerDueFrom', { name }) : name;
  }
  const key = `books.ledgers.${label}`;
  return /^\w+$/.test(label) && i18next.exists(key) ? t(key) : label;
}

/** Every account that is not at zero, by kind and then by name. */
export function trialBalance(balances: Balances, language: Language, nameOf: NameOf): TrialBalanceRow[] {
  const rows = (Object.entries(balances) as [AccountKey, Paise][])
    .filter(([, balance]) => balance !== 0)
    .map(([account, balance]) => {
      return { account, name: accountName(account, language, nameOf), kind: readAccount(account).kind, balance };
    });
  return sortBy(rows, [({ kind }) => ACCOUNT_KINDS.indexOf(kind), ({ name }) => name.toLowerCase(), 'account']);
}
