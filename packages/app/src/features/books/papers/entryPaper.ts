import type { Entry } from '@tarazu/domain/books';
import type { Paper } from '@tarazu/domain/papers';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';

import { compact } from 'es-toolkit';

import { goodsValue, paperNumber, signedCharge } from '@tarazu/domain/books';
import { chargeInWords, goodsInWords } from '../shared/words';
import { partyOf } from '../store/reading';
import { paperParty } from './paperParty';

/** A receipt for money got, a voucher for money given, and a plain bill for any other entry. */
export function entryPaper(words: Words, parties: Overview['parties'], entry: Entry): Paper {
  const { t, format } = words;
  const { type, amount, date, voided, revised, billNumber, paymentMode, dueDate, lot, note } = entry;
  const payment = type === 'payment_in' || type === 'payment_out' ? (`papers.receipt.${type}` as const) : undefined;
  return {
    title: t(payment ? `${payment}.title` : `books.types.${type}`),
    number: paperNumber(entry),
    date,
    voided,
    revised,
    party: paperParty(t(payment ? `${payment}.party` : 'books.parties.title'), partyOf(parties, entry.partyId)),
    facts: compact([
      billNumber && [t('books.entries.billNumber'), billNumber],
      paymentMode && [t('books.entries.paymentMode'), t(`books.modes.${paymentMode}`)],
      dueDate && [t('books.entries.dueDate'), format.day(dueDate)],
    ]),
    sums: lot
      ? [
          { label: goodsInWords(words, lot), amount: goodsValue(lot) },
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
