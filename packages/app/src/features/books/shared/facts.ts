import type { EntryFields, Lot, PartyFields, UsualCharges } from '@tarazu/domain/books';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';

import { union } from 'es-toolkit';

import { goodsValue, signedCharge } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { formatNumber, formatRupeeChange, NO_VALUE } from '@tarazu/domain/format';
import { toRupees } from '@tarazu/domain/money';
import { partyOf } from '../store/reading';
import { balanceInWords, chargeInWords, entryGoods, formatPaise, goodsInWords } from './words';

/** A record in words, line by line: for its screen, a shared note, its history and a conflict alike. */
export type Fact = [label: string, value: string];

type Parties = Overview['parties'];

export function stated(facts: [label: string, value: string | false | null | undefined][]): Fact[] {
  return facts.filter((fact): fact is Fact => Boolean(fact[1]));
}

export function lotFacts(words: Words, lot: Lot): Fact[] {
  return [
    [goodsInWords(words, lot), formatPaise(goodsValue(lot))],
    ...lot.charges.map((charge): Fact => [
      chargeInWords(words, charge),
      formatRupeeChange(toRupees(signedCharge(charge, lot))),
    ]),
  ];
}

export function entryFacts(
  words: Words,
  parties: Parties,
  entry: EntryFields & { voided?: boolean },
  paidBy = entry.paymentMode && words.t(`books.modes.${entry.paymentMode}`),
): Fact[] {
  const { t, format } = words;
  return stated([
    [t('books.status.label'), entry.voided && t('books.status.voided')],
    [t('books.parties.title'), partyOf(parties, entry.partyId)?.name ?? entry.partyName],
    [t('books.entries.type'), t(`books.types.${entry.type}`)],
    [t('common.date'), format.day(entry.date)],
    [t('books.entries.billNumber'), entry.billNumber],
    [
      t('books.lot.goods'),
      entry.lot ? entry.commodity && localName(entry.commodity, words.language) : entryGoods(words, entry),
    ],
    ...(entry.lot ? lotFacts(words, entry.lot) : []),
    [t('books.entries.amount'), formatPaise(entry.amount)],
    [t('books.entries.paymentMode'), paidBy],
    [t('books.entries.dueDate'), entry.dueDate && format.day(entry.dueDate)],
    [t('books.entries.note'), entry.note],
    [t('books.entries.trade'), entry.tradeId && t('books.entries.tradeLinked')],
  ]);
}

export function partyFacts(words: Words, party: PartyFields): Fact[] {
  const { t } = words;
  return stated([
    [t('books.parties.name'), party.name],
    [t('books.parties.phone'), party.phone],
    [t('books.parties.village'), party.village],
    [t('books.parties.address'), party.address],
    [t('books.parties.gstin'), party.gstin],
    [t('books.balance.opening'), balanceInWords(words, party.openingBalance)],
  ]);
}

export function chargesFacts({ t }: Words, charges: UsualCharges): Fact[] {
  return (['sale', 'purchase'] as const).flatMap((type) =>
    charges[type].map(({ name, effect, rate, basis }): Fact => [
      `${t(`books.types.${type}`)}: ${name}`,
      `${t(`books.lot.effects.${effect}`)} ${formatNumber(basis === 'percent' ? rate : toRupees(rate))} (${t(`books.bases.${basis}`)})`,
    ]),
  );
}

export function differingFacts(one: Fact[], other: Fact[]): [label: string, one: string, other: string][] {
  const [ones, others] = [new Map(one), new Map(other)];
  return union([...ones.keys()], [...others.keys()])
    .filter((label) => ones.get(label) !== others.get(label))
    .map((label) => [label, ones.get(label) ?? NO_VALUE, others.get(label) ?? NO_VALUE]);
}

export function factsAsText(facts: readonly (readonly string[])[]): string {
  return facts.map(([label, value]) => `${label}: ${value}`).join('\n');
}
