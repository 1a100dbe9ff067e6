import type { EntryType, Goods, Lot, UsualCharges } from '@tarazu/domain/books';

import { isGoodsType, lotSchema, lotTotal, movesMoney } from '@tarazu/domain/books';

const OF_MONEY = ['paymentMode', 'bankId'] as const;
const OF_CREDIT = ['dueDate'] as const;
const OF_GOODS = ['commodityId', 'commodity', 'quantity', 'unit'] as const;

/** The fields that a form must empty when its entry is changed to this type. */
export function fieldsForeignTo(
  type: EntryType,
): ('billIds' | (typeof OF_MONEY | typeof OF_CREDIT | typeof OF_GOODS)[number])[] {
  return ['billIds', ...(movesMoney(type) ? OF_CREDIT : OF_MONEY), ...(isGoodsType(type) ? [] : OF_GOODS)];
}

/** The goods with the usual charges of this side, or nothing where those need figures that the goods lack. */
export function lotFor(type: 'sale' | 'purchase', goods: Goods, usual: UsualCharges | undefined): Lot | undefined {
  const lot = { ...goods, charges: usual?.[type] ?? [] };
  return lotSchema.safeEncode(lot).success && lotTotal(lot) > 0 ? lot : undefined;
}
