import type { ApiClient, Json } from './client';

import { randomUUID } from 'node:crypto';

import { dayInIndia } from '@tarazu/domain/days';
import { commodityId } from './trades';

const agreedOn = (deal: Json): string => dayInIndia(new Date(deal.agreedAt));

/** Dated on the day of the deal, unless the fields say otherwise. */
export function recordTruck(party: ApiClient, deal: Json, fields: Json): Promise<Json> {
  return party.post(`/trades/${deal.id}/deliveries`, { id: randomUUID(), date: agreedOn(deal), ...fields });
}

/** With no rate, it proposes to cancel what is pending. */
export function proposeSettlement(party: ApiClient, deal: Json, pricePerUnit?: number): Promise<Json> {
  return party.post(`/trades/${deal.id}/settlement`, { id: randomUUID(), date: agreedOn(deal), pricePerUnit });
}

/** Returns the deal. */
export function answerRecord(
  party: ApiClient,
  verb: 'confirm' | 'dispute' | 'withdraw',
  { id, revision }: Json,
  objection?: string,
): Promise<Json> {
  return party.post(`/deal-records/${id}/${verb}`, { revision, objection });
}

export async function deliverTruck(seller: ApiClient, buyer: ApiClient, deal: Json, fields: Json): Promise<Json> {
  return answerRecord(buyer, 'confirm', await recordTruck(seller, deal, fields));
}

/** A purchase of 10 t of maize at ₹21,000, unless the fields say otherwise. `date` is needed. */
export async function enterPhoneDeal(
  user: ApiClient,
  { id = randomUUID(), commodity = 'Maize', ...fields }: Json,
): Promise<Json> {
  const goods = { commodityId: await commodityId(user, commodity), quantity: 10, unit: 'tonne', pricePerUnit: 21_000 };
  return user.put(`/phone-deals/${id}`, { side: 'buy', partyName: 'Sample Supplier', ...goods, ...fields });
}
