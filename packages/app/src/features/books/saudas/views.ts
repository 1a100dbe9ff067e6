import type { SaudaFields, SaudaSettlementFields, SaudaTruckFields } from '@tarazu/domain/books';
import type { Fact } from '../shared/facts';
import type { KindView } from '../shared/views';

import { SAUDA_SIDES, saudaKind, settlementKind, truckKind } from '@tarazu/domain/books';
import { formatNumber } from '@tarazu/domain/format';
import { qualityFacts } from '#features/deliveries';
import { stated } from '../shared/facts';
import { formatPaise } from '../shared/words';
import { agreedFacts, brokerageInWords, sideFacts } from './facts';

export const saudaView: KindView<SaudaFields> = {
  kind: saudaKind,
  title: 'books.saudas.title',
  facts(words, { parties }, sauda) {
    const { t, format } = words;
    return stated([
      [t('books.status.label'), sauda.voided && t('books.status.voided')],
      [t('common.date'), format.day(sauda.date)],
      ...sideFacts(words, parties, sauda),
      ...agreedFacts(words, sauda),
      ...SAUDA_SIDES.map((side): Fact => [
        t(`books.saudas.${side}Brokerage`),
        brokerageInWords(words, sauda, side) ?? '',
      ]),
    ]);
  },
  screen: ({ id: saudaId }) => ['Sauda', { saudaId }],
  form: (changeId) => ['SaudaForm', { changeId }],
};

export const truckView: KindView<SaudaTruckFields> = {
  kind: truckKind,
  title: 'deliveries.truck.one',
  facts(words, _, truck) {
    const { t, format } = words;
    const { bags, receivedQuantity, deductions = [] } = truck;
    return stated([
      [t('books.status.label'), truck.voided && t('books.status.voided')],
      [t('deliveries.truck.vehicle'), truck.vehicle],
      [t('common.date'), format.day(truck.date)],
      [t('deliveries.truck.bags'), !!bags && formatNumber(bags)],
      [t('deliveries.truck.loaded'), formatNumber(truck.loadedQuantity)],
      [t('deliveries.truck.received'), !!receivedQuantity && formatNumber(receivedQuantity)],
      ...qualityFacts(words, truck),
      ...deductions.map(({ name, amount }): Fact => [name, formatPaise(amount)]),
    ]);
  },
  screen: ({ id }) => ['SaudaTruck', { id }],
  form: (changeId) => ['SaudaTruckForm', { changeId }],
};

export const settlementView: KindView<SaudaSettlementFields> = {
  kind: settlementKind,
  title: 'brokerage.settlement.title',
  facts: ({ t, format }, _, { voided, date, pricePerUnit }) =>
    stated([
      [t('books.status.label'), voided && t('books.status.voided')],
      [t('common.date'), format.day(date)],
      [t('deliveries.settlement.how'), !pricePerUnit && t('deliveries.settlement.cancel')],
      [t('deliveries.settlement.rate'), !!pricePerUnit && formatPaise(pricePerUnit)],
    ]),
  screen: ({ saudaId }) => ['Sauda', { saudaId }],
};
