import type { Day } from '../days';
import type { Paise } from '../money';
import type { Unit } from '../units';
import type { DeliveryTerms, TradeSide, TradeStatus } from './vocabulary';

import { addDays } from '../days';
import { Refusal } from '../messages';
import { paymentTermsIn } from './paymentTerms';
import { isLive } from './vocabulary';

export const MAX_VALIDITY_DAYS = 90;
export const DEFAULT_VALIDITY_DAYS = 7;
export const MAX_LIVE_TRADES = 1000;
export const MAX_WATCHED_TRADES = 500;

/** All that an owner states about a trade. */
export interface TradeTerms {
  side: TradeSide;
  commodityId: string;
  unit: Unit;
  quantity: number;
  pricePerUnit: Paise;
  variety: string | null;
  moisturePct: number | null;
  foreignMatterPct: number | null;
  grade: string | null;
  specsNote: string | null;
  deliveryTerms: DeliveryTerms;
  state: string;
  district: string;
  paymentTerms: string;
  validUntil: Day;
  onBehalfOf: string | null;
}

interface TradeLife {
  status: TradeStatus;
  validUntil: Day;
}

const LOCKED_BY_AN_OFFER = ['side', 'commodityId', 'unit'] as const;

/** What a bidder relied on. An offer names its own price, and bidders never see a broker's client. */
const BASIS_OF_AN_OFFER = [
  ...LOCKED_BY_AN_OFFER,
  'quantity',
  'variety',
  'moisturePct',
  'foreignMatterPct',
  'grade',
  'specsNote',
  'deliveryTerms',
  'state',
  'district',
] as const satisfies (keyof TradeTerms)[];

/** A trade ends at midnight, whether or not the expiry job has reached it yet. */
export function statusOn(today: Day, { status, validUntil }: TradeLife): TradeStatus {
  return isLive(status) && validUntil < today ? 'expired' : status;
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

export function assertUnlocked(trade: TradeTerms & TradeLife, edited: TradeTerms): void {
  const field = LOCKED_BY_AN_OFFER.find((name) => trade[name] !== edited[name]);
  if (field && trade.status !== 'open') throw new Refusal('conflict', 'term_locked', { field });
}

type OfferBasis = Pick<TradeTerms, (typeof BASIS_OF_AN_OFFER)[number]> & { paymentTerms: string | null };

/** Whether standing offers must be made again after this edit. */
export function voidsOffers(before: OfferBasis, after: OfferBasis): boolean {
  return (
    BASIS_OF_AN_OFFER.some((name) => before[name] !== after[name]) ||
    paymentTermsIn(before.paymentTerms ?? '', 'en') !== paymentTermsIn(after.paymentTerms ?? '', 'en')
  );
}
