import type { MoneyAccount, PaidBy } from '@tarazu/domain/books';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';

import { accountName, isStandingAccount, moneyAccountKey, moneyAccountKind } from '@tarazu/domain/books';
import { joinFacts } from '#i18n';
import { residentsById } from '../store/pages';
import { residentsOf } from '../store/reading';

/** The bank accounts that the user has added. */
export function banksOf(overview: Overview): MoneyAccount[] {
  return residentsOf(overview, moneyAccountKind).filter(({ id, voided }) => !voided && !isStandingAccount(id));
}

export function moneyAccountName({ language }: Words, overview: Overview, id: string): string {
  return accountName(moneyAccountKey(id), language, () => residentsById(overview, moneyAccountKind.name)[id]?.name);
}

/** "Cheque · SBI current" */
export function paidByInWords(words: Words, overview: Overview, { paymentMode, bankId }: PaidBy): string {
  return joinFacts(
    paymentMode && words.t(`books.modes.${paymentMode}`),
    paymentMode !== 'cash' && bankId && moneyAccountName(words, overview, bankId),
  );
}
