import type { Paise } from '#money';
import type { Goods } from '../charges';
import type { LotCharge, LotFigures, LotPart } from './schema';

import { partition, uniq } from 'es-toolkit';

import { addPaise, subtractPaise, sumPaise, ZERO_PAISE } from '#money';
import { chargeAmount, goodsValue } from '../charges';

export type SoldPart = LotPart & Goods;

export interface ChargeLine {
  charge: LotCharge;
  amount: Paise;
}

/** The goods that one party sold or bought, and the charges that it bears on them. */
export interface LotShare {
  parts: SoldPart[];
  value: Paise;
  charges: ChargeLine[];
  /** With a buyer's charges added, or the farmer's taken off. */
  total: Paise;
}

export interface LotWorking {
  farmer: LotShare;
  buyers: (LotShare & { buyerId: string })[];
  /** Of both sides. */
  charges: ChargeLine[];
  income: Paise;
  held: Paise;
  /** Where the slip ends: the farmer's total less the advance and its interest. */
  payable: Paise;
  unpaid: Paise;
}

export function sumOfCharges(lines: readonly ChargeLine[]): Paise {
  return sumPaise(lines.map(({ amount }) => amount));
}

export function soldParts({ sales, unit }: LotFigures): SoldPart[] {
  return sales.flatMap(({ pricePerUnit, ...part }) => (pricePerUnit ? { ...part, pricePerUnit, unit } : []));
}

export function awaitsRate({ sales }: LotFigures): boolean {
  return sales.some(({ pricePerUnit }) => !pricePerUnit);
}

export function hasSettlement({ advance, interest, paid }: LotFigures): boolean {
  return Boolean(advance || interest || paid);
}

function shareOf(side: LotCharge['borneBy'], parts: SoldPart[], all: LotCharge[]): LotShare {
  const value = sumPaise(parts.map(goodsValue));
  const charges = all
    .filter(({ borneBy }) => borneBy === side)
    .map((charge) => ({ charge, amount: chargeAmount(charge, ...parts) }))
    .filter(({ amount }) => amount > 0);
  return { parts, value, charges, total: (side === 'buyer' ? addPaise : subtractPaise)(value, sumOfCharges(charges)) };
}

/** A form may name a buyer who has no id yet. */
const buyerOf = ({ buyerId, buyerName }: LotPart): string => buyerId ?? buyerName ?? '';

/** A buyer's charges are worked out on their own parts, and the farmer's on all that is sold. */
export function workLot(lot: LotFigures): LotWorking {
  const sold = soldParts(lot);
  const farmer = shareOf('farmer', sold, lot.charges);
  const buyers = uniq(sold.map(buyerOf)).map((buyerId) => {
    const own = sold.filter((part) => buyerOf(part) === buyerId);
    return { buyerId, ...shareOf('buyer', own, lot.charges) };
  });
  const charges = [...buyers, farmer].flatMap((share) => share.charges);
  const [income, held] = partition(charges, ({ charge }) => charge.isIncome);
  const payable = subtractPaise(farmer.total, addPaise(lot.advance ?? ZERO_PAISE, lot.interest?.amount ?? ZERO_PAISE));
  const unpaid = subtractPaise(payable, lot.paid ?? ZERO_PAISE);
  return { farmer, buyers, charges, income: sumOfCharges(income), held: sumOfCharges(held), payable, unpaid };
}
