import type { Day } from '#days';
import type { Paise } from '#money';
import type { Unit } from '#units';
import type { Goods } from '../charges';
import type { Stored } from '../engine/records';
import type { Entry } from '../entries';
import type { IssuedBill } from './kinds';
import type { AgentLot, LotCharge, LotFigures } from './schema';
import type { LotShare } from './working';

import Big from 'big.js';
import { sortBy, sumBy, uniq, uniqBy } from 'es-toolkit';

import { sumPaise } from '#money';
import { convertQuantity, standardUnit } from '#units';
import { heldCharges } from '../charges';
import { paperNumber } from '../engine/records';
import { isGoodsType } from '../entries';
import { sumOfCharges, workLot } from './working';

export interface Load {
  bags: number;
  /** Weights add up in quintals, and litres apart from them. */
  quantities: { quantity: number; unit: Unit }[];
}

export function loadOf(parts: readonly Omit<Goods, 'pricePerUnit'>[]): Load {
  const sums = new Map<Unit, Big>();
  for (const { quantity, unit } of parts) {
    const standard = standardUnit(unit);
    sums.set(standard, Big(convertQuantity(quantity, unit, standard)).plus(sums.get(standard) ?? 0));
  }
  return {
    bags: sumBy(parts, ({ bags }) => bags ?? 0),
    quantities: [...sums].map(([unit, sum]) => ({ unit, quantity: sum.toNumber() })),
  };
}

/** What a fee is collected on: an agent's lot, or the lot behind a sale or a purchase. */
export type FeeSource = LotFigures & Pick<Entry, 'date' | 'voided' | 'commodityId' | 'commodity'>;

export function feeSourcesOf({ type, lot, date, voided, commodityId, commodity }: Entry): FeeSource[] {
  if (!lot || !isGoodsType(type)) return [];
  const borneBy = type === 'sale' ? 'buyer' : 'farmer';
  const charges = heldCharges(type, lot).map((charge): LotCharge => ({ ...charge, borneBy, isIncome: false }));
  return charges.length > 0 ? [{ date, voided, commodityId, commodity, unit: lot.unit, sales: [lot], charges }] : [];
}

const counted = <Source extends FeeSource>(lots: readonly Source[]): Source[] => lots.filter(({ voided }) => !voided);

export interface RegisterTotals extends Load {
  count: number;
  value: Paise;
  income: Paise;
  held: Paise;
}

/** Goods that await a rate count in the bags and the weight. */
export function registerTotals(all: readonly AgentLot[]): RegisterTotals {
  const lots = counted(all);
  const workings = lots.map(workLot);
  return {
    ...loadOf(lots.flatMap(({ sales, unit }) => sales.map((part) => ({ ...part, unit })))),
    count: lots.length,
    value: sumPaise(workings.map(({ farmer }) => farmer.value)),
    income: sumPaise(workings.map(({ income }) => income)),
    held: sumPaise(workings.map(({ held }) => held)),
  };
}

export interface BuyerBill {
  buyerId: string;
  date: Day;
  shares: (LotShare & { lot: AgentLot })[];
  total: Paise;
  /** None until it is first shown. Two devices that each showed it offline have each given it one, and both stand. */
  numbers: string[];
  revised: boolean;
}

/** One bill for each buyer, from one day's lots and the bills issued for that day. */
export function buyerBills(lots: readonly AgentLot[], issued: readonly Stored<IssuedBill>[]): BuyerBill[] {
  const all = counted(lots).flatMap((lot) => workLot(lot).buyers.map((share) => ({ ...share, lot })));
  return uniqBy(all, ({ buyerId }) => buyerId).map(({ buyerId, lot: { date } }) => {
    const shares = all.filter((share) => share.buyerId === buyerId);
    const total = sumPaise(shares.map((share) => share.total));
    const issues = issued.filter((issue) => issue.buyerId === buyerId);
    const revised = issues.some(({ amount }) => amount !== total);
    return { buyerId, date, shares, total, numbers: issues.map(paperNumber), revised };
  });
}

/** Those on the value come first, since the mandi's fee is one of them. */
export function heldChargeNames(lots: readonly FeeSource[]): string[] {
  const held = counted(lots).flatMap(({ charges }) => charges.filter(({ isIncome, rate }) => !isIncome && rate > 0));
  return uniq(sortBy(held, [({ basis }) => basis !== 'percent']).map(({ name }) => name));
}

export interface FeeTotals extends Load {
  /** Of the goods that bore the fee. */
  value: Paise;
  fee: Paise;
}

/** What was collected for others under one name. */
export function feeTotals(lots: readonly FeeSource[], name: string): FeeTotals {
  const bearing = counted(lots).flatMap((lot) => {
    const { farmer, charges } = workLot(lot);
    const fee = sumOfCharges(charges.filter(({ charge }) => !charge.isIncome && charge.name === name));
    return fee > 0 ? { ...farmer, fee } : [];
  });
  return {
    ...loadOf(bearing.flatMap(({ parts }) => parts)),
    value: sumPaise(bearing.map(({ value }) => value)),
    fee: sumPaise(bearing.map(({ fee }) => fee)),
  };
}
