import type { IssuedBill, LotContent, LotFields, Remittance, SavedLotCharges } from '@tarazu/domain/books';
import type { Fact } from '../shared/facts';
import type { KindView } from '../shared/views';

import { buyerBillKind, lotChargesKind, lotKind, paperNumber, remittanceKind, workLot } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { joinFacts } from '#i18n';
import { paidByInWords } from '../cash/accounts';
import { stated } from '../shared/facts';
import { formatPaise, goodsInWords, rateInWords } from '../shared/words';
import { partyOf } from '../store/reading';
import { buyerNameOf, chargeSums, farmerSums, partInWords, sumAsFact } from './words';

const lotView: KindView<LotFields, LotContent> = {
  kind: lotKind,
  title: 'lots.lot',
  facts(words, overview, lot) {
    const { t, format, language } = words;
    const { sums, total, afterTotal } = farmerSums(words, overview, lot);
    const ofBuyers = chargeSums(
      words,
      1,
      workLot(lot).buyers.flatMap(({ charges }) => charges),
    );
    return stated([
      [t('books.status.label'), lot.voided && t('books.status.voided')],
      [t('common.date'), format.day(lot.date)],
      [t('lots.farmer'), partyOf(overview.parties, lot.farmerId)?.name ?? lot.farmerName],
      [t('lots.crop'), lot.commodity && localName(lot.commodity, language)],
      ...lot.sales.map((part, index): Fact => [
        t('lots.part', { number: index + 1 }),
        joinFacts(buyerNameOf(overview, part), partInWords(words, part, lot.unit)),
      ]),
      ...[...sums, total, ...afterTotal].map(sumAsFact),
      ...ofBuyers.map((sum) => sumAsFact({ ...sum, label: joinFacts(t('lots.buyer'), sum.label) })),
      [t('books.entries.dueDate'), lot.dueDate && format.day(lot.dueDate)],
      [t('books.entries.note'), lot.note],
    ]);
  },
  line(words, { record: lot, type, partyId }) {
    const { t, language } = words;
    const numbered = t('lots.numbered', { number: paperNumber(lot) });
    if (type === 'interest') return { title: t('interest.title'), details: numbered };
    if (type === 'payment_out') {
      const mode = lot.paymentMode && t(`books.modes.${lot.paymentMode}`);
      return { title: t('books.types.payment_out'), details: joinFacts(numbered, mode) };
    }
    const { farmer, buyers } = workLot(lot);
    const { parts } = buyers.find(({ buyerId }) => buyerId === partyId) ?? farmer;
    const goods = parts.map((part) => goodsInWords(words, part));
    return { title: numbered, details: joinFacts(localName(lot.commodity, language), ...goods) };
  },
  screen: ({ id: lotId }) => ['Lot', { lotId }],
  form: (changeId) => ['LotForm', { changeId }],
};

const lotChargesView: KindView<SavedLotCharges> = {
  kind: lotChargesKind,
  title: 'lots.charges.title',
  facts: (words, _, { commodity, charges }) => [
    [words.t('lots.crop'), commodity ? localName(commodity, words.language) : words.t('common.all')],
    ...charges.map((charge): Fact => [
      joinFacts(charge.name, words.t(`lots.charges.borne.${charge.borneBy}`)),
      joinFacts(
        charge.basis === 'fixed' ? formatPaise(charge.rate) : rateInWords(words, charge),
        words.t(charge.isIncome ? 'lots.charges.mine' : 'lots.charges.others'),
      ),
    ]),
  ],
};

const buyerBillView: KindView<IssuedBill> = {
  kind: buyerBillKind,
  title: 'lots.papers.bill',
  facts: ({ t, format }, overview, bill) => [
    [t('lots.buyer'), buyerNameOf(overview, bill)],
    [t('common.date'), format.day(bill.date)],
    [t('books.entries.amount'), formatPaise(bill.amount)],
  ],
};

const remittanceView: KindView<Remittance> = {
  kind: remittanceKind,
  title: 'lots.remit.title',
  facts: (words, overview, paid) =>
    stated([
      [words.t('books.status.label'), paid.voided && words.t('books.status.voided')],
      [words.t('books.lot.chargeName'), paid.charge],
      [words.t('books.entries.amount'), formatPaise(paid.amount)],
      [words.t('books.entries.paymentMode'), paidByInWords(words, overview, paid)],
      [words.t('common.date'), words.format.day(paid.date)],
      [words.t('books.entries.note'), paid.note],
    ]),
  line: ({ t }, { record }) => ({ title: record.charge, details: joinFacts(t('lots.remit.title'), record.note) }),
  screen: ({ kind, id }) => ['BookRecord', { kind, id }],
  edit: ({ id }) => ['RemittanceForm', { id }],
  form: (changeId) => ['RemittanceForm', { changeId }],
};

export const LOT_VIEWS: KindView[] = [lotView, lotChargesView, buyerBillView, remittanceView];
