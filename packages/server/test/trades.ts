import type { ApiClient, Json, Reply } from './client';
import type { TestServer, TestUser } from './harness';

import { organisations } from '#schema/organisations';

export async function commodityId(client: ApiClient, name: string): Promise<string> {
  const { items } = await client.get(`/commodities?limit=1&q=${encodeURIComponent(name)}`);
  return items[0].id;
}

/** 50 quintals of mustard for sale at ₹5,600, unless the fields say otherwise. `commodity` is a name. */
export async function postTrade(owner: ApiClient, { commodity = 'Mustard', ...fields }: Json = {}): Promise<Json> {
  const essentials = {
    side: 'sell',
    commodityId: await commodityId(owner, commodity),
    quantity: 50,
    pricePerUnit: 5600,
  };
  return owner.post('/trades', { ...essentials, ...fields });
}

export function makeOffer(bidder: ApiClient, trade: Json, offer: Json = { price: 5500 }): Promise<Json> {
  return bidder.post(`/trades/${trade.id}/offers`, offer);
}

/** Returns the agreed trade as its owner sees it. */
export async function agreeDeal(owner: ApiClient, bidder: ApiClient, trade: Json, offer?: Json): Promise<Json> {
  const { id } = await makeOffer(bidder, trade, offer);
  return owner.post(`/offers/${id}/accept`);
}

export async function completeDeal(owner: ApiClient, bidder: ApiClient, trade: Json, offer?: Json): Promise<Json> {
  await agreeDeal(owner, bidder, trade, offer);
  await bidder.post(`/trades/${trade.id}/delivered`);
  return owner.post(`/trades/${trade.id}/delivered`);
}

export function uploadDocument(
  user: ApiClient,
  trade: Json,
  bytes: Uint8Array = samplePdf(),
  name = 'report.pdf',
  headers?: Record<string, string>,
): Promise<Reply> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(bytes)], { type: 'application/pdf' }), name);
  return user.request('POST', `/trades/${trade.id}/documents`, form, headers);
}

/** One page with a green band and these lines under it, padded to the given size. */
export function samplePdf(lines = ['Sample document'], sizeBytes = 0): Buffer {
  const page = `0 0.5 0 rg 0 700 595 142 re f 0 g BT /F 20 Tf 60 660 Td 32 TL ${lines.map((line) => `(${line})'`).join('')} ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
    `<</Length ${page.length}>>\nstream\n${page}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `\ntrailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from((body + table).padEnd(sizeBytes - trailer.length) + trailer);
}

/** "409 trade_closed", or "200". */
export async function outcomeOf(reply: Promise<Reply>): Promise<string> {
  const { status, body } = await reply;
  return status === 200 ? '200' : `${status} ${body.code}`;
}

/** The kinds of a user's alerts, in alphabetical order. */
export async function alertKinds(user: ApiClient): Promise<string[]> {
  const { items } = await user.get('/alerts');
  return items.map(({ kind }: Json) => kind).sort();
}

export function addUsers(server: TestServer, count: number): Promise<TestUser[]> {
  return Promise.all(Array.from({ length: count }, () => server.addUser()));
}

/** Returns its admin. Members are users added with the same `orgId`. */
export async function addOrganisation(server: TestServer): Promise<TestUser & { orgId: string }> {
  const orgId = crypto.randomUUID();
  const { id: createdBy } = await server.addUser();
  await server.platform.db
    .insert(organisations)
    .values({ id: orgId, name: 'Test Mills', createdBy, createdAt: new Date() });
  return Object.assign(await server.addUser({ orgId, orgRole: 'org_admin' }), { orgId });
}
