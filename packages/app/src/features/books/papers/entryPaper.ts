import type { Entry } from '@tarazu/domain/books';
import type { Paper } from '@tarazu/domain/papers';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';

import { compact } from 'es-toolkit';

import { goodsValue, paperNumber, signedCharge } from '@tarazu/domain/books';
import { paidByInWords } from '../cash/accounts';
import { stated } from '../shared/facts';
import { chargeInWords, entryGoods } from '../shared/words';
import { partyOf } from '../store/reading';
import { paperParty } from './paperParty';

/** A receipt for money got, a voucher for money given, and a plain bill for any other entry. */
export function entryPaper(words: Words, overview: Overview, entry: Entry): Paper {
  const { t, format } = words;
  const { type, amount, date, voided, revised, billNumber, dueDate, lot, note } = entry;
  const payment = type === 'payment_in' || type === 'payment_out' ? (`papers.receipt.${type}` as const) : undefined;
  return {
    title: t(payment ? `${payment}.title` : `books.types.${type}`),
    number: paperNumber(entry),
    date,
    voided,
    revised,
    party: paperParty(
      t(payment ? `${payment}.party` : 'books.parties.title'),
      partyOf(overview.parties, entry.partyId),
    ),
    facts: stated([
      [t('books.entries.billNumber'), billNumber],
      [t('books.lot.goods'), !lot && entryGoods(words, entry)],
      [t('books.entries.paymentMode'), paidByInWords(words, overview, entry)],
      [t('books.entries.dueDate'), dueDate && format.day(dueDate)],
    ]),
    sums: lot
      ? [
          { label: entryGoods(words, entry), amount: goodsValue(lot) },
          ...lot.charges.map((charge) => {
            return { label: chargeInWords(words, charge), amount: signedCharge(charge, lot), signed: true };
          }),
        ]
      : [],
    total: { label: t(payment ? `${payment}.total` : 'books.entries.amount'), amount },
    notes: compact([note]),
    partySigns: type === 'payment_out',
  };
}
