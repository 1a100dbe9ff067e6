import type { Sauda, SaudaFields, SaudaSide } from '@tarazu/domain/books';
import type { Words } from '#i18n';
import type { Fact } from '../shared/facts';
import type { Overview } from '../store/pages';

import { brokerageAmount, SAUDA_SIDES } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { formatNumber } from '@tarazu/domain/format';
import { toRupees } from '@tarazu/domain/money';
import { qualityFacts, termFacts } from '#features/deliveries';
import { stated } from '../shared/facts';
import { formatPaise, rateInWords } from '../shared/words';
import { partyOf } from '../store/reading';

export function brokerageInWords(words: Words, sauda: SaudaFields, side: SaudaSide): string | undefined {
  const rate = sauda[`${side}Brokerage`];
  return rate?.rate ? `${formatPaise(brokerageAmount(sauda, side))} (${rateInWords(words, rate)})` : undefined;
}

export function sideFacts(
  { t }: Words,
  parties: Overview['parties'],
  sauda: SaudaFields,
  sides: readonly SaudaSide[] = SAUDA_SIDES,
): Fact[] {
  return stated(
    sides.map((side) => [
      t(`books.saudas.${side}`),
      partyOf(parties, sauda[`${side}Id`])?.name ?? sauda[`${side}Name`],
    ]),
  );
}

/** The goods and the terms. */
export function agreedFacts(words: Words, sauda: SaudaFields): Fact[] {
  const { t, format, language } = words;
  return stated([
    [t('books.saudas.commodity'), sauda.commodity && localName(sauda.commodity, language)],
    [t('books.lot.quantity'), format.quantity(sauda.quantity, sauda.unit)],
    [t('books.lot.bags'), !!sauda.bags && formatNumber(sauda.bags)],
    [t('books.lot.rate'), format.price(toRupees(sauda.pricePerUnit), sauda.unit)],
    ...qualityFacts(words, sauda),
    ...termFacts(words, sauda),
    [t('books.saudas.terms'), sauda.terms],
  ]);
}

export function sideNames(parties: Overview['parties'], { sellerId, buyerId }: Sauda): Record<SaudaSide, string> {
  return { seller: partyOf(parties, sellerId)?.name ?? '', buyer: partyOf(parties, buyerId)?.name ?? '' };
}

export function searchedTextOf(parties: Overview['parties'], sauda: Sauda): string {
  const { paper, commodity, terms } = sauda;
  return [paper, ...Object.values(sideNames(parties, sauda)), commodity.name, commodity.nameHi, terms].join(' ');
}
