import type { BrokerageBillFields, BrokerageReceiptFields, UsualRateFields } from '@tarazu/domain/books';
import type { Words } from '#i18n';
import type { Fact } from '../shared/facts';
import type { KindView } from '../shared/views';

import { billSums, brokerageBillKind, brokerageReceiptKind, paperNumber, usualRateKind } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { joinFacts } from '#i18n';
import { paidByInWords } from '../cash/accounts';
import { stated } from '../shared/facts';
import { formatPaise, rateInWords } from '../shared/words';
import { partyOf } from '../store/reading';
import { taxInWords } from './words';

/** Unlike `rateInWords`, it gives a fixed rate's sum. */
export function usualRateInWords(words: Words, rate: UsualRateFields['brokerage']): string {
  return rate.basis === 'fixed' ? formatPaise(rate.rate) : rateInWords(words, rate);
}

export const usualRateView: KindView<UsualRateFields> = {
  kind: usualRateKind,
  title: 'brokerage.rates.title',
  facts(words, { parties }, { voided, partyId, commodity, side, brokerage }) {
    const { t, language } = words;
    return stated([
      [t('books.status.label'), voided && t('books.status.voided')],
      [t('books.parties.title'), partyOf(parties, partyId)?.name ?? t('brokerage.rates.everyParty')],
      [t('books.saudas.commodity'), commodity && localName(commodity, language)],
      [t('brokerage.rates.side'), side && t(`brokerage.rates.sides.${side}`)],
      [t('books.brokerage.title'), usualRateInWords(words, brokerage)],
    ]);
  },
};

export const brokerageBillView: KindView<BrokerageBillFields> = {
  kind: brokerageBillKind,
  title: 'brokerage.bill.title',
  facts(words, { parties }, bill) {
    const { t, format } = words;
    const { brokerage, tax, total } = billSums(bill);
    return stated([
      [t('books.status.label'), bill.voided && t('books.status.voided')],
      [t('books.parties.title'), partyOf(parties, bill.partyId)?.name],
      [t('common.date'), format.day(bill.date)],
      [t('brokerage.bill.weight'), t(`brokerage.bill.weights.${bill.weight}`)],
      [t('books.brokerage.title'), tax > 0 && formatPaise(brokerage)],
      [taxInWords(words, bill), tax > 0 && formatPaise(tax)],
      [t('brokerage.bill.total'), formatPaise(total)],
    ]);
  },
  // The line holds only what the bill adds to its saudas' own lines.
  line: (words, { record: bill }) => ({
    title: joinFacts(
      bill.weight === 'delivered' && words.t('brokerage.bill.weightDifference'),
      !!bill.taxPct && taxInWords(words, bill),
    ),
    details: `${words.t('brokerage.bill.title')} ${paperNumber(bill)}`,
  }),
  screen: ({ id }) => ['BrokerageBill', { id }],
};

function allowances({ t }: Words, { taxDeducted, discount }: BrokerageReceiptFields): Fact[] {
  return stated([
    [t('brokerage.receipt.taxDeducted'), !!taxDeducted && formatPaise(taxDeducted)],
    [t('brokerage.receipt.discount'), !!discount && formatPaise(discount)],
  ]);
}

export const brokerageReceiptView: KindView<BrokerageReceiptFields> = {
  kind: brokerageReceiptKind,
  title: 'brokerage.receipt.title',
  facts(words, overview, receipt) {
    const { t, format } = words;
    return stated([
      [t('books.status.label'), receipt.voided && t('books.status.voided')],
      [t('books.parties.title'), partyOf(overview.parties, receipt.partyId)?.name],
      [t('common.date'), format.day(receipt.date)],
      [t(receipt.isRefund ? 'brokerage.receipt.refund' : 'books.entries.amount'), formatPaise(receipt.amount)],
      ...allowances(words, receipt),
      [t('books.entries.paymentMode'), paidByInWords(words, overview, receipt)],
      [t('books.entries.note'), receipt.note],
    ]);
  },
  line: (words, { record }) => ({
    title: words.t(record.isRefund ? 'brokerage.receipt.refund' : 'books.brokerage.received'),
    details: joinFacts(
      record.paymentMode && words.t(`books.modes.${record.paymentMode}`),
      ...allowances(words, record).map(([label, amount]) => words.t('brokerage.receipt.including', { label, amount })),
      record.note,
    ),
  }),
  screen: ({ id }) => ['BrokerageReceipt', { id }],
  form: (changeId) => ['BrokerageReceiptForm', { changeId }],
};
