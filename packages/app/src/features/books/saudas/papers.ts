import type { Sauda, SaudaDeliveries, SaudaSide } from '@tarazu/domain/books';
import type { Paper, PaperRow } from '@tarazu/domain/papers';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';

import { compact, pick } from 'es-toolkit';

import { brokerageAmount, goodsValue, paperNumber } from '@tarazu/domain/books';
import { fulfilmentOf, valueOfTruck } from '@tarazu/domain/deliveries';
import { absPaise, signedPaise } from '@tarazu/domain/money';
import { deductionsOf, settlementInWords } from '#features/deliveries';
import { joinFacts } from '#i18n';
import { paperParty } from '../papers/paperParty';
import { formatPaise, rateInWords } from '../shared/words';
import { partyOf } from '../store/reading';
import { agreedFacts, sideFacts } from './facts';

type Parties = Overview['parties'];

/** Each side's note tells only its own brokerage. */
export function saudaNote(words: Words, parties: Parties, sauda: Sauda, side: SaudaSide): Paper {
  const { t } = words;
  const rate = sauda[`${side}Brokerage`];
  return {
    title: t('brokerage.note.title'),
    number: paperNumber(sauda),
    ...pick(sauda, ['date', 'voided', 'revised']),
    party: paperParty(t(`books.saudas.${side}`), partyOf(parties, sauda[`${side}Id`])),
    facts: [
      ...sideFacts(words, parties, sauda, [side === 'seller' ? 'buyer' : 'seller']),
      ...agreedFacts(words, sauda),
    ],
    total: { label: t('books.lot.value'), amount: goodsValue(sauda) },
    afterTotal: rate?.rate
      ? [
          {
            label: t('brokerage.note.brokerage', { rate: rateInWords(words, rate) }),
            amount: brokerageAmount(sauda, side),
          },
        ]
      : [],
    partySigns: true,
  };
}

/** For either side, so it tells no brokerage. */
export function deliveryAccountPaper(
  words: Words,
  parties: Parties,
  sauda: Sauda,
  { trucks, settlements }: SaudaDeliveries,
): Paper {
  const { t, format } = words;
  const {
    goodsValue: goods,
    deductions,
    difference,
    payable,
    pendingQuantity,
  } = fulfilmentOf(sauda, trucks, settlements);
  const weight = (quantity: number): string => format.quantity(quantity, sauda.unit);
  const rows = trucks.map((truck): PaperRow => ({
    cells: [
      format.day(truck.date),
      truck.vehicle ?? t('deliveries.truck.one'),
      weight(truck.loadedQuantity),
      truck.receivedQuantity ? weight(truck.receivedQuantity) : '',
      formatPaise(valueOfTruck(sauda, truck).goodsValue),
    ],
    note: joinFacts(...deductionsOf(t, sauda, truck).map(({ name, amount }) => `${name}: ${formatPaise(amount)}`)),
  }));

  return {
    title: t('brokerage.note.account'),
    number: paperNumber(sauda),
    ...pick(sauda, ['date', 'voided']),
    facts: [
      ...sideFacts(words, parties, sauda),
      ...agreedFacts(words, sauda),
      [t('deliveries.account.pending'), weight(pendingQuantity)],
    ],
    table: {
      columns: [
        { title: t('common.date') },
        { title: t('deliveries.truck.one') },
        { title: t('deliveries.truck.loaded'), figure: true },
        { title: t('deliveries.truck.received'), figure: true },
        { title: t('books.entries.amount'), figure: true },
      ],
      rows,
    },
    sums: compact([
      { label: t('deliveries.account.goods'), amount: goods },
      deductions !== 0 && {
        label: t('deliveries.account.deductions'),
        amount: signedPaise(-1, deductions),
        signed: true,
      },
      difference !== 0 && {
        label: t('deliveries.account.difference'),
        amount: signedPaise(-1, difference),
        signed: true,
      },
    ]),
    total: { label: t(`deliveries.account.${payable < 0 ? 'sellerPays' : 'buyerPays'}`), amount: absPaise(payable) },
    notes: settlements.map((settlement) => joinFacts(...Object.values(settlementInWords(words, sauda, settlement)))),
  };
}
