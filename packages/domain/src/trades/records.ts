import * as z from 'zod';

import { ROLE_TYPES } from '../accounts';
import { FINAL_WEIGHTS, fulfilmentSchema } from '../deliveries';
import { rupeesSchema } from '../input';
import { levelSourceSchema } from '../prices';
import { UNITS } from '../units';
import { dealSettlementSchema, dealTruckSchema, failureSchema } from './dealRecords';
import { DELIVERY_TERMS, NEGOTIATION_STATUSES, PARTIES, TRADE_SIDES, TRADE_STATUSES, TURNS } from './vocabulary';

const instant = z.iso.datetime();
const party = z.enum(PARTIES);

/** What any signed-in user may know of another. */
export const traderSchema = z.object({
  id: z.string(),
  name: z.string(),
  roleType: z.enum(ROLE_TYPES).nullable(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  dealsFulfilled: z.number(),
  dealsFailed: z.number().describe('Deals in which this trader was found to have failed.'),
  hasProfile: z.boolean().describe('False once the account is hidden, suspended or deleted.'),
});
export type Trader = z.infer<typeof traderSchema>;

export const tradeSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  owner: traderSchema,
  orgId: z.string().nullable(),
  onBehalfOf: z.string().nullable(),
  byBroker: z.boolean(),
  side: z.enum(TRADE_SIDES),
  commodityId: z.string(),
  variety: z.string().nullable(),
  moisturePct: z.number().nullable(),
  foreignMatterPct: z.number().nullable(),
  grade: z.string().nullable(),
  specsNote: z.string().nullable(),
  quantity: z.number(),
  unit: z.enum(UNITS),
  pricePerUnit: rupeesSchema,
  standardPrice: rupeesSchema.describe('The asking price for a quintal, or for a litre.'),
  mandiLevel: rupeesSchema
    .nullable()
    .describe("The same variety's price this week at the nearest mandi, for a quintal or a litre."),
  levelSource: levelSourceSchema.nullable(),
  previousPrice: rupeesSchema.nullable(),
  priceChangedAt: instant.nullable(),
  deliveryTerms: z.enum(DELIVERY_TERMS),
  state: z.string(),
  district: z.string(),
  paymentTerms: z.string(),
  deliverBy: z.iso.date().nullable(),
  tolerancePct: z.number().nullable(),
  finalWeight: z.enum(FINAL_WEIGHTS),
  creditDays: z.number().nullable(),
  cashDiscountPct: z.number().nullable(),
  inParts: z.boolean(),
  minQuantity: z.number().nullable(),
  remainingQuantity: z.number().nullable().describe('What is still listed of a trade in parts.'),
  partOfId: z.string().nullable().describe('The trade in parts from which this deal was split off.'),
  validUntil: z.iso.date(),
  status: z.enum(TRADE_STATUSES),
  termsVersion: z.number(),
  statusChangedAt: instant.nullable(),
  agreedPrice: rupeesSchema.nullable(),
  agreedQuantity: z.number().nullable(),
  agreedAt: instant.nullable(),
  cancelledAt: instant.nullable(),
  failedParty: party.nullable().describe('For the two sides only.'),
  counterpartyId: z.string().nullable(),
  documentCount: z.number(),
  watched: z.boolean(),
  createdAt: instant,
  updatedAt: instant,
});
export type Trade = z.infer<typeof tradeSchema>;

export const tradeDocumentSchema = z.object({
  id: z.string(),
  tradeId: z.string(),
  truckId: z.string().nullable().describe('The truck whose slip this is.'),
  fileKey: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  uploadedAt: instant,
  removable: z.boolean(),
});
export type TradeDocument = z.infer<typeof tradeDocumentSchema>;

export const offerSchema = z.object({
  id: z.string(),
  negotiationId: z.string(),
  position: z.number(),
  fromUserId: z.string(),
  fromParty: party,
  price: rupeesSchema.nullable(),
  quantity: z.number().nullable(),
  message: z.string(),
  lapsed: z
    .boolean()
    .describe("The trade's terms have changed since, or too little of it remains, so it cannot be accepted."),
  createdAt: instant,
});
export type Offer = z.infer<typeof offerSchema>;

const pricedOfferSchema = offerSchema.extend({ price: rupeesSchema, quantity: z.number() });
export type PricedOffer = z.infer<typeof pricedOfferSchema>;

export const negotiationSchema = z.object({
  id: z.string(),
  tradeId: z.string(),
  counterpartyId: z.string(),
  counterparty: traderSchema,
  onBehalfOf: z.string().nullable(),
  status: z.enum(NEGOTIATION_STATUSES),
  endedBy: party.nullable(),
  latestOffer: pricedOfferSchema.nullable(),
  myParty: party.nullable().describe("Null for someone who only looks on, such as an organisation's admin."),
  unread: z.number(),
  updatedAt: instant,
});
export type Negotiation = z.infer<typeof negotiationSchema>;

export const threadSchema = negotiationSchema.extend({
  trade: tradeSchema,
  canWrite: z.boolean(),
  offers: z.array(offerSchema).describe('Offers and messages, oldest first.'),
});
export type Thread = z.infer<typeof threadSchema>;

const dealSchema = z.object({
  negotiationId: z.string(),
  counterparty: traderSchema,
  contact: z.string().nullable().describe("The other party's phone or e-mail, for the two parties only."),
  deliveredBy: z.array(party),
  cancelRequestedBy: party.nullable(),
  myStars: z.number().nullable(),
  lastDeliveryDay: z.iso.date(),
  trucks: z.array(dealTruckSchema),
  settlement: dealSettlementSchema.nullable(),
  failures: z.array(failureSchema).describe('At most one by each party.'),
});
export type Deal = z.input<typeof dealSchema>;

const partSchema = tradeSchema
  .pick({ id: true, status: true, cancelledAt: true, failedParty: true, quantity: true })
  .extend({
    counterparty: traderSchema,
    agreedPrice: rupeesSchema,
  });
export type Part = z.infer<typeof partSchema>;

export const tradeDetailSchema = tradeSchema.extend({
  myParty: party.nullable().describe('A bidder becomes the counterparty when the trade is agreed.'),
  canOffer: z.boolean(),
  canAddDocuments: z.boolean(),
  documents: z.array(tradeDocumentSchema),
  negotiations: z.array(negotiationSchema).describe('Those that the reader may see, best standing offer first.'),
  deal: dealSchema.nullable(),
  fulfilment: fulfilmentSchema.nullable().describe("The deal's running account, of what both sides have confirmed."),
  parts: z.array(partSchema).describe('The deals split off a trade in parts, in which the reader has a side.'),
  averagePrice: rupeesSchema.nullable().describe('Of what stands of those parts, weighted by quantity.'),
});
export type TradeDetail = z.input<typeof tradeDetailSchema>;

export const watchItemSchema = z.object({
  id: z.string(),
  userId: z.string(),
  tradeId: z.string(),
  lastSeenPrice: rupeesSchema,
  createdAt: instant,
  trade: tradeSchema,
});
export type WatchItem = z.infer<typeof watchItemSchema>;

export const myDealSchema = z.object({
  trade: tradeSchema,
  myParty: party,
  turn: z.enum(TURNS).nullable(),
  unread: z.number(),
  activeNegotiations: z.number(),
  negotiation: negotiationSchema.nullable().describe('The accepted one, else the one that most needs the reader.'),
});
export type MyDeal = z.infer<typeof myDealSchema>;

export const attentionSchema = z.object({
  count: z.number().describe("Trades that wait for the reader's move or have something unread."),
});
export type Attention = z.infer<typeof attentionSchema>;

export const ratingSchema = z.object({
  id: z.string(),
  tradeId: z.string(),
  fromUserId: z.string().nullable(),
  toUserId: z.string(),
  stars: z.number(),
  comment: z.string().nullable(),
});
export type Rating = z.infer<typeof ratingSchema>;

export const publicProfileSchema = traderSchema.omit({ hasProfile: true }).extend({
  state: z.string().nullable(),
  district: z.string().nullable(),
  memberSince: z.string().describe('A month, as YYYY-MM.'),
  completedDeals: z.number(),
  starCounts: z.array(z.number()).describe('How many ratings gave one star, two stars, and so on.'),
  // A day or an id would let a reader match a comment to its trade.
  comments: z.array(z.object({ stars: z.number(), comment: z.string(), month: z.string() })),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;
