import type { Contract, FulfilmentTerms, Settlement, Truck } from '@tarazu/domain/deliveries';
import type { Paise } from '@tarazu/domain/money';
import type { Translate, Words } from '#i18n';

import { compact } from 'es-toolkit';

import { differenceOn, valueOfTruck } from '@tarazu/domain/deliveries';
import { formatNumber, formatRupeeChange, formatRupees } from '@tarazu/domain/format';
import { absPaise, signedPaise, toRupees } from '@tarazu/domain/money';

export const asMoney = (amount: Paise): string => formatRupees(toRupees(amount));

/** "−₹500" for 500 taken off, and "+₹500" for its opposite. */
export const asTakenOff = (amount: Paise): string => formatRupeeChange(toRupees(signedPaise(-1, amount)));

export const asPercent = (percent: number): string => `${formatNumber(percent)}%`;

export const TESTS = ['moisture', 'foreignMatter'] as const;

type Fact = [label: string, value: string];

/** A contract's bases, or what was found in a truck. */
export function qualityFacts({ t }: Words, stated: Pick<Truck, 'moisturePct' | 'foreignMatterPct'>): Fact[] {
  return TESTS.flatMap((test): Fact[] => {
    const percent = stated[`${test}Pct`];
    return percent == null ? [] : [[t(`deliveries.claims.${test}`), asPercent(percent)]];
  });
}

export function termFacts({ t, format }: Words, terms: FulfilmentTerms): Fact[] {
  const { deliverBy, tolerancePct, finalWeight, creditDays, cashDiscountPct } = terms;
  return compact<Fact | false>([
    !!deliverBy && [t('deliveries.terms.deliverBy'), format.day(deliverBy)],
    finalWeight === 'loaded' && [t('deliveries.terms.finalWeight'), t('deliveries.terms.weights.loaded')],
    !!tolerancePct && [t('deliveries.terms.tolerance'), asPercent(tolerancePct)],
    !!creditDays && [t('deliveries.terms.credit'), t('deliveries.terms.creditDays', { count: creditDays })],
    !!cashDiscountPct && [t('deliveries.claims.cashDiscount'), asPercent(cashDiscountPct)],
  ]);
}

/** The claims and then the typed deductions. */
export function deductionsOf(t: Translate, contract: Contract, truck: Truck): { name: string; amount: Paise }[] {
  const claims = valueOfTruck(contract, truck).claims.map(({ kind, percent, amount }) => ({
    name: t('deliveries.truck.claim', { name: t(`deliveries.claims.${kind}`), percent: formatNumber(percent) }),
    amount,
  }));
  return [...claims, ...(truck.deductions ?? [])];
}

export function whoOwes(t: Translate, difference: Paise): string {
  if (difference === 0) return t('deliveries.settlement.nobodyOwes');
  const amount = asMoney(absPaise(difference));
  return t(difference > 0 ? 'deliveries.settlement.sellerOwes' : 'deliveries.settlement.buyerOwes', { amount });
}

/** "250 qtl settled at ₹6,100" and "The seller owes ₹50,000" */
export function settlementInWords(
  { t, format }: Words,
  contract: Contract,
  settlement: Settlement,
): { what: string; owed: string } {
  const { pricePerUnit } = settlement;
  const quantity = format.quantity(settlement.quantity, contract.unit);
  return {
    what: pricePerUnit
      ? t('deliveries.settlement.settled', { quantity, price: asMoney(pricePerUnit) })
      : t('deliveries.settlement.cancelled', { quantity }),
    owed: whoOwes(t, differenceOn(contract, settlement)),
  };
}
