import type { Day } from '../days';
import type { Paise } from '../money';
import type { Unit } from '../units';
import type { TradeInput } from './inputs';
import type { Trade } from './records';
import type { NegotiationStatus, TradeStatus } from './vocabulary';

import Big from 'big.js';

import { addDays } from '../days';
import { Refusal } from '../messages';
import { convertQuantity } from '../units';
import { TRADE_FIELDS } from './inputs';
import { paymentTermsIn } from './paymentTerms';
import { isLive } from './vocabulary';

export const MAX_VALIDITY_DAYS = 90;
export const DEFAULT_VALIDITY_DAYS = 7;
export const MAX_LIVE_TRADES = 1000;
export const MAX_WATCHED_TRADES = 500;

/** All that an owner states about a trade. */
export type TradeTerms = Omit<Pick<Trade, keyof TradeInput>, 'pricePerUnit'> & { pricePerUnit: Paise };

type TradeLife = Pick<Trade, 'status' | 'validUntil'>;

/** What an edit of each term does once there are offers. */
const WITH_OFFERS: Record<keyof TradeTerms, 'is_refused' | 'voids_them' | 'keeps_them'> = {
  side: 'is_refused',
  commodityId: 'is_refused',
  unit: 'is_refused',
  quantity: 'voids_them',
  variety: 'voids_them',
  moisturePct: 'voids_them',
  foreignMatterPct: 'voids_them',
  grade: 'voids_them',
  specsNote: 'voids_them',
  deliveryTerms: 'voids_them',
  state: 'voids_them',
  district: 'voids_them',
  paymentTerms: 'voids_them',
  deliverBy: 'voids_them',
  tolerancePct: 'voids_them',
  finalWeight: 'voids_them',
  creditDays: 'voids_them',
  cashDiscountPct: 'voids_them',
  // An offer names its own price, and bidders never see a broker's client.
  pricePerUnit: 'keeps_them',
  onBehalfOf: 'keeps_them',
  validUntil: 'keeps_them',
  inParts: 'keeps_them',
  minQuantity: 'keeps_them',
};

/** A trade ends at midnight, whether or not the expiry job has reached it yet. */
export function statusOn(today: Day, { status, validUntil }: TradeLife): TradeStatus {
  return isLive(status) && validUntil < today ? 'expired' : status;
}

export function isLiveOn(today: Day, trade: TradeLife): boolean {
  return isLive(statusOn(today, trade));
}

/** A thread ends with its trade. */
export function threadStatusOn(today: Day, trade: TradeLife, status: NegotiationStatus): NegotiationStatus {
  return status === 'active' && !isLiveOn(today, trade) ? 'rejected' : status;
}

export function assertLive(trade: TradeLife, today: Day): void {
  const status = statusOn(today, trade);
  if (status === 'expired') throw new Refusal('conflict', 'trade_expired');
  if (status === 'closed') throw new Refusal('conflict', 'trade_closed');
  if (!isLive(status)) throw new Refusal('conflict', 'trade_already_agreed');
}

export function assertAgreed({ status }: { status: TradeStatus }): void {
  if (status !== 'agreed') throw new Refusal('conflict', status === 'completed' ? 'deal_completed' : 'deal_not_agreed');
}

export function assertValidity(validUntil: Day, today: Day): void {
  if (validUntil < today || validUntil > addDays(today, MAX_VALIDITY_DAYS)) {
    throw new Refusal('invalid', 'validity_out_of_range', { field: 'validUntil', params: { days: MAX_VALIDITY_DAYS } });
  }
}

export function assertDeliveryDay(deliverBy: Day | null | undefined, today: Day): void {
  if (deliverBy && deliverBy < today) throw new Refusal('invalid', 'delivery_day_passed', { field: 'deliverBy' });
}

/** The same goods in another unit, to the three decimals that a quantity has. */
export function restateQuantity(quantity: number, from: Unit, to: Unit): number {
  return Big(convertQuantity(quantity, from, to))
    .round(3, Big.roundHalfUp)
    .toNumber();
}

export function assertUnlocked(trade: TradeTerms & TradeLife, edited: TradeTerms): void {
  const field = TRADE_FIELDS.find((name) => WITH_OFFERS[name] === 'is_refused' && trade[name] !== edited[name]);
  if (field && trade.status !== 'open') throw new Refusal('conflict', 'term_locked', { field });
}

type StatedTerms = Record<keyof TradeTerms, unknown> & { paymentTerms: string | null };

/** Whether standing offers must be made again after this edit. */
export function voidsOffers(before: StatedTerms, after: StatedTerms): boolean {
  const meaning = (terms: StatedTerms, name: keyof TradeTerms): unknown =>
    name === 'paymentTerms' ? paymentTermsIn(terms.paymentTerms ?? '', 'en') : terms[name];
  return TRADE_FIELDS.some(
    (name) => WITH_OFFERS[name] !== 'keeps_them' && meaning(before, name) !== meaning(after, name),
  );
}
