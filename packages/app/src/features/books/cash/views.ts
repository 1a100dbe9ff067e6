import type { DayCloseContent, DayCloseFields, MoneyAccountFields, TransferFields } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { Words } from '#i18n';
import type { KindView } from '../shared/views';

import { dayCloseKind, excessOf, moneyAccountKind, transferKind } from '@tarazu/domain/books';
import { absPaise } from '@tarazu/domain/money';
import { joinFacts } from '#i18n';
import { stated } from '../shared/facts';
import { formatPaise } from '../shared/words';
import { moneyAccountName } from './accounts';

/** "₹500 short" */
export function excessInWords({ t }: Words, excess: Paise): string {
  if (excess === 0) return t('cash.close.tallies');
  return t(excess < 0 ? 'cash.close.short' : 'cash.close.over', { amount: formatPaise(absPaise(excess)) });
}

export const moneyAccountView: KindView<MoneyAccountFields> = {
  kind: moneyAccountKind,
  title: 'cash.account.title',
  facts: ({ t }, _, { name, openingBalance }) => [
    [t('books.parties.name'), name],
    [t('books.balance.opening'), formatPaise(openingBalance)],
  ],
  form: (changeId) => ['MoneyAccountForm', { changeId }],
};

export const transferView: KindView<TransferFields> = {
  kind: transferKind,
  title: 'cash.transfer.title',
  facts(words, overview, { voided, date, fromId, toId, amount, note }) {
    const { t, format } = words;
    return stated([
      [t('books.status.label'), voided && t('books.status.voided')],
      [t('books.entries.amount'), formatPaise(amount)],
      [t('cash.transfer.from'), moneyAccountName(words, overview, fromId)],
      [t('cash.transfer.to'), moneyAccountName(words, overview, toId)],
      [t('common.date'), format.day(date)],
      [t('books.entries.note'), note],
    ]);
  },
  line: ({ t }, { record }) => ({ title: t('cash.transfer.title'), details: record.note ?? '' }),
  screen: ({ kind, id }) => ['BookRecord', { kind, id }],
  edit: ({ id }) => ['TransferForm', { id }],
  form: (changeId) => ['TransferForm', { changeId }],
};

export const dayCloseView: KindView<DayCloseFields, DayCloseContent> = {
  kind: dayCloseKind,
  title: 'cash.close.title',
  facts: ({ t, format }, _, { date, counted, note }) =>
    stated([
      [t('common.date'), format.day(date)],
      [t('cash.close.counted'), formatPaise(counted)],
      [t('books.entries.note'), note],
    ]),
  line: (words, { record }) => ({
    title: words.t('cash.close.title'),
    details: joinFacts(excessInWords(words, excessOf(record)), record.note),
  }),
  screen: ({ date }) => ['DayBook', { day: date }],
};
