import type { MoneyAccount, PaidBy } from '@tarazu/domain/books';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';

import { compact } from 'es-toolkit';

import {
  accountName,
  BANK_ID,
  CASH_ID,
  isStandingAccount,
  moneyAccountKey,
  moneyAccountKind,
  UNSTATED_ID,
} from '@tarazu/domain/books';
import { joinFacts } from '#i18n';
import { residentsById } from '../store/pages';
import { residentsOf } from '../store/reading';

/** The bank accounts that the user has added. */
export function banksOf(overview: Overview): MoneyAccount[] {
  return residentsOf(overview, moneyAccountKind).filter(({ id, voided }) => !voided && !isStandingAccount(id));
}

export function moneyAccountName({ language }: Words, overview: Overview, id: string): string {
  return accountName(moneyAccountKey(id), language, recordNamesIn(overview));
}

/** "Cheque · SBI current" */
export function paidByInWords(words: Words, overview: Overview, { paymentMode, bankId }: PaidBy): string {
  return joinFacts(
    paymentMode && words.t(`books.modes.${paymentMode}`),
    paymentMode !== 'cash' && bankId && moneyAccountName(words, overview, bankId),
  );
}

/** Cash first. The unnamed bank gives way to named ones, and it and "Not stated" then show only while they hold money. */
export function moneyAccountIds(overview: Overview): string[] {
  const banks = banksOf(overview).map(({ id }) => id);
  const holdsMoney = (id: string): boolean => !!overview.balances[moneyAccountKey(id)];
  return compact([
    CASH_ID,
    ...banks,
    (banks.length === 0 || holdsMoney(BANK_ID)) && BANK_ID,
    holdsMoney(UNSTATED_ID) && UNSTATED_ID,
  ]);
}

/** Names the party or the bank account behind a ledger. */
export function recordNamesIn(overview: Overview): (id: string) => string | null | undefined {
  return (id) => (overview.parties[id] ?? residentsById(overview, moneyAccountKind.name)[id])?.name;
}
