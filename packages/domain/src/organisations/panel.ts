import * as z from 'zod';

import { idField, pageQuerySchema, rupeesSchema } from '../input';
import { TRADE_SIDES, TRADE_STATUSES } from '../trades';
import { UNITS } from '../units';
import { periodSchema } from './periods';

// Throughout, `side` is the organisation's own: an offer on another's sell trade is a buy.

const standardUnitField = z.enum(['quintal', 'litre']);

export const openVolumeSchema = z.object({
  commodityId: z.string(),
  unit: standardUnitField,
  buy: z.number(),
  sell: z.number(),
  trades: z.number(),
});
export type OpenVolume = z.infer<typeof openVolumeSchema>;

/** A member either posted the trade or made an offer on someone else's. */
export const DEAL_ORIGINS = ['posted', 'offered'] as const;
export type DealOrigin = (typeof DEAL_ORIGINS)[number];

const panelFilterSchema = z.object({ memberId: idField.optional(), commodityId: idField.optional() });
export type PanelFilter = z.infer<typeof panelFilterSchema>;

export const memberDealsQuerySchema = pageQuerySchema.extend({
  ...panelFilterSchema.shape,
  origin: z.enum(DEAL_ORIGINS).default('posted'),
});
export type MemberDealsQuery = z.infer<typeof memberDealsQuerySchema>;

export const memberDealSchema = z.object({
  tradeId: z.string(),
  negotiationId: z.string().nullable(),
  memberName: z.string().nullable().describe('Null for a deleted user'),
  side: z.enum(TRADE_SIDES),
  commodityId: z.string(),
  quantity: z.number(),
  unit: z.enum(UNITS),
  pricePerUnit: rupeesSchema.describe('The agreed price, else the latest offered or asked'),
  status: z.enum([...TRADE_STATUSES, 'rejected', 'withdrawn']),
  createdAt: z.iso.datetime(),
});
export type MemberDeal = z.infer<typeof memberDealSchema>;

export const TURNOVER_GROUPINGS = ['commodity', 'member'] as const;
export type TurnoverGrouping = (typeof TURNOVER_GROUPINGS)[number];

export const turnoverQuerySchema = periodSchema.safeExtend({
  ...panelFilterSchema.shape,
  by: z.enum(TURNOVER_GROUPINGS).default('commodity'),
});
export type TurnoverQuery = z.infer<typeof turnoverQuerySchema>;

export const turnoverRowSchema = z.object({
  commodityId: z.string().nullable().describe('Null where a member’s row spans commodities'),
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  side: z.enum(TRADE_SIDES),
  unit: standardUnitField,
  deals: z.number(),
  agreedQuantity: z.number().describe('Includes what was delivered'),
  deliveredQuantity: z.number(),
  value: rupeesSchema,
  averagePrice: rupeesSchema.nullable().describe('Weighted by quantity; null across commodities'),
  comparedDeals: z.number().describe('The deals whose day has a mandi level. The next two figures cover only these'),
  mandiLevel: rupeesSchema.nullable().describe('The 7-day level on each deal’s day, weighted by quantity'),
  percentFromLevel: z.number().nullable(),
});
export type TurnoverRow = z.infer<typeof turnoverRowSchema>;
