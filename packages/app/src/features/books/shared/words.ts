import type { ChargeRate, Entry, EntryFields, Goods } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { Unit } from '@tarazu/domain/units';
import type { Words } from '#i18n';
import type { Tone } from '#ui';

import { compact } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { quantityField } from '@tarazu/domain/input';
import { absPaise, toRupees } from '@tarazu/domain/money';
import { convertQuantity } from '@tarazu/domain/units';
import { joinFacts } from '#i18n';

export function formatPaise(paise: Paise): string {
  return formatRupees(toRupees(paise));
}

export const STANDING_TONES = { toGet: 'up', toGive: 'down', settled: 'muted' } as const;

export function standingOf(balance: Paise): keyof typeof STANDING_TONES {
  if (balance === 0) return 'settled';
  return balance > 0 ? 'toGet' : 'toGive';
}

/** "You will get ₹35,000" */
export function balanceInWords({ t }: Words, balance: Paise): string {
  return t(`books.balance.${standingOf(balance)}Amount`, { amount: formatPaise(absPaise(balance)) });
}

/** A balance as the figure of a `BookLine`: never with a minus, but with its colour and its words. */
export function standingFigure({ t }: Words, balance: Paise): { amount: string; amountTone: Tone; footnote: string } {
  const standing = standingOf(balance);
  return {
    amount: formatPaise(absPaise(balance)),
    amountTone: STANDING_TONES[standing],
    footnote: t(`books.balance.${standing}`),
  };
}

/** "₹5/qtl" or "0.25%" */
export function rateInWords({ t }: Words, { basis, rate }: ChargeRate): string {
  return t(`books.rates.${basis}`, { rate: basis === 'percent' ? formatNumber(rate) : formatPaise(rate) });
}

/** "Commission (2%)" */
export function chargeInWords(words: Words, charge: ChargeRate & { name: string }): string {
  return charge.basis === 'fixed' ? charge.name : `${charge.name} (${rateInWords(words, charge)})`;
}

/** Where three decimals of its unit would hide part of a weight, it is told in kg. */
function toldUnit(quantity: number, unit: Unit): Unit {
  return unit === 'litre' || quantityField.safeParse(quantity).success ? unit : 'kg';
}

export function weightInWords({ format }: Words, quantity: number, unit: Unit): string {
  const told = toldUnit(quantity, unit);
  return format.quantity(convertQuantity(quantity, unit, told), told);
}

/** "500 bags, 250 qtl × ₹5,800" */
export function goodsInWords(words: Words, { bags, quantity, unit, pricePerUnit }: Goods): string {
  const { t, format } = words;
  const rate =
    toldUnit(quantity, unit) === unit ? formatPaise(pricePerUnit) : format.price(toRupees(pricePerUnit), unit);
  const priced = `${weightInWords(words, quantity, unit)} × ${rate}`;
  return compact([bags && t('books.lot.bagCount', { count: bags }), priced]).join(', ');
}

/** "Chana 40 qtl", or with a lot its working. */
export function entryGoods(words: Words, { commodity, quantity, unit, lot }: Partial<EntryFields>): string {
  const amount = lot ? goodsInWords(words, lot) : quantity && unit && words.format.quantity(quantity, unit);
  return compact([commodity && localName(commodity, words.language), amount]).join(' ');
}

/** What tells an entry from the others of its type. */
export function entryDetails(words: Words, entry: Entry): string {
  const { saudaNumber, saudaPaper, billNumber, paymentMode, note } = entry;
  const { t } = words;
  return joinFacts(
    saudaNumber && t('books.saudas.numbered', { number: saudaPaper ?? saudaNumber }),
    billNumber && t('books.entries.bill', { number: billNumber }),
    paymentMode && t(`books.modes.${paymentMode}`),
    note,
    entryGoods(words, entry),
  );
}

/** "Sale of ₹2,75,000 on 24 Jul 2026." */
export function bookedInWords({ t, format }: Words, { type, amount, date }: Entry): string {
  return t('books.deal.duplicate', {
    type: t(`books.types.${type}`),
    amount: formatPaise(amount),
    date: format.day(date),
  });
}
