import type { ChargeLine, Load, LotFigures, LotPart, Weighing } from '@tarazu/domain/books';
import type { Paper, PaperSum } from '@tarazu/domain/papers';
import type { Words } from '#i18n';
import type { Fact } from '../shared/facts';
import type { Overview } from '../store/pages';

import { compact, uniq } from 'es-toolkit';

import { sumOfCharges, workLot } from '@tarazu/domain/books';
import { formatNumber, formatRupeeChange } from '@tarazu/domain/format';
import { absPaise, signedPaise, toRupees } from '@tarazu/domain/money';
import { joinFacts } from '#i18n';
import { paidByInWords } from '../cash/accounts';
import { termsInWords } from '../interest/views';
import { chargeInWords, formatPaise, goodsInWords, weightInWords } from '../shared/words';
import { partyOf } from '../store/reading';

export function buyerNameOf({ parties }: Overview, { buyerId, buyerName }: Partial<LotPart>): string {
  return partyOf(parties, buyerId)?.name ?? buyerName ?? '';
}

export function buyersInWords(overview: Overview, parts: LotPart[]): string {
  return compact(uniq(parts.map((part) => buyerNameOf(overview, part)))).join(', ');
}

export function quantitiesInWords(words: Words, { quantities }: Load): string {
  return quantities.map(({ quantity, unit }) => words.format.quantity(quantity, unit)).join(' + ');
}

/** "40 bags, 20 qtl" */
export function loadInWords(words: Words, load: Load): string {
  const bags = load.bags > 0 && words.t('books.lot.bagCount', { count: load.bags });
  return compact([bags, quantitiesInWords(words, load)]).join(', ');
}

/** "40 bags, 20 qtl × ₹7,000", or as much of it as is known. */
export function partInWords(words: Words, { pricePerUnit, ...part }: LotPart, unit: LotFigures['unit']): string {
  if (pricePerUnit) return goodsInWords(words, { ...part, pricePerUnit, unit });
  const bags = part.bags && words.t('books.lot.bagCount', { count: part.bags });
  return compact([bags, weightInWords(words, part.quantity, unit)]).join(', ');
}

/** "103 × 49.75 kg + 12 kg" */
export function weighingInWords({ t, format }: Words, { bags, kgPerBag, looseKg, grossKg, tareKg }: Weighing): string {
  const kg = (weight: number): string => format.quantity(weight, 'kg');
  if (grossKg) return t('lots.weighing.grossLessTare', { gross: kg(grossKg), tare: kg(tareKg ?? 0) });
  return bags && kgPerBag
    ? compact([`${formatNumber(bags)} × ${kg(kgPerBag)}`, looseKg && kg(looseKg)]).join(' + ')
    : '';
}

/** Charges of one name and rate make one line. */
export function chargeSums(words: Words, sign: 1 | -1, lines: ChargeLine[]): PaperSum[] {
  const labelOf = ({ charge }: ChargeLine): string => chargeInWords(words, charge);
  return uniq(lines.map(labelOf)).map((label) => ({
    label,
    amount: signedPaise(sign, sumOfCharges(lines.filter((line) => labelOf(line) === label))),
    signed: true,
  }));
}

/** The farmer's side from the goods down to what is left to pay, for the slip and the screens alike. */
export function farmerSums(
  words: Words,
  overview: Overview,
  lot: LotFigures,
): Required<Pick<Paper, 'sums' | 'total' | 'afterTotal'>> {
  const { t } = words;
  const { advance, interest, paid } = lot;
  const { farmer, payable, unpaid } = workLot(lot);
  const recovered = compact([
    !!advance && { label: t('lots.settle.advance'), amount: advance },
    !!interest?.amount && {
      label: joinFacts(t('interest.title'), interest.terms.rate > 0 && termsInWords(words, interest.terms)),
      amount: interest.amount,
    },
  ]);
  return {
    sums: [
      { label: t('books.lot.value'), amount: farmer.value },
      ...chargeSums(words, -1, farmer.charges),
      ...recovered.map(({ label, amount }) => ({ label, amount: signedPaise(-1, amount), signed: true })),
    ],
    total: { label: t(payable < 0 ? 'lots.farmerOwes' : 'lots.farmerGets'), amount: absPaise(payable) },
    afterTotal: paid
      ? [
          { label: joinFacts(t('lots.settle.paid'), paidByInWords(words, overview, lot)), amount: paid },
          { label: t(unpaid < 0 ? 'lots.settle.overpaid' : 'lots.settle.unpaid'), amount: absPaise(unpaid) },
        ]
      : [],
  };
}

export function sumAsFact({ label, amount, signed }: PaperSum): Fact {
  return [label, signed ? formatRupeeChange(toRupees(amount)) : formatPaise(amount)];
}
