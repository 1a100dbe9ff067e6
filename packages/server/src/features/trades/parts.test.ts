import { eq } from 'drizzle-orm';
import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { trades } from '#schema/trades';
import { answerRecord, deliverTruck, proposeSettlement } from '#test/deals';
import { itemsAt } from '#test/people';
import { addUsers, agreeDeal, alertKinds, makeOffer, outcomeOf, postTrade, uploadDocument } from '#test/trades';
import { useServer } from '#test/useServer';
import { acceptOffer } from './negotiations/answers';
import * as offering from './negotiations/offering';
import * as posting from './posting';

const server = useServer({ database: 'postgres' });
const WANTED = { side: 'buy', quantity: 500, unit: 'tonne', inParts: true };
let mill, first, second, third, listing;

beforeEach(async () => {
  server.setTime('2026-03-10T12:00+05:30');
  [mill, first, second, third] = await addUsers(server, 4);
  listing = await postTrade(mill, {
    ...WANTED,
    commodity: 'Maize',
    pricePerUnit: 22_000,
    minQuantity: 50,
    creditDays: 7,
  });
});

const read = (user = mill) => user.get(`/trades/${listing.id}`);
const takePart = (seller, quantity, price = 22_000) => agreeDeal(mill, seller, listing, { price, quantity });
const tryOffer = (quantity) => outcomeOf(third.request('POST', `/trades/${listing.id}/offers`, { quantity }));
const tryEdit = (edit) => outcomeOf(mill.request('PATCH', `/trades/${listing.id}`, edit));
const cancel = async (seller, { id }) => {
  for (const party of [mill, seller]) await party.post(`/trades/${id}/cancellation`);
};

test('of 500 t, 100 t at ₹22,000 and 150 t at ₹22,200 leave 250 t open at an average of ₹22,120', async () => {
  const tooMuch = await makeOffer(third, listing, { quantity: 300 });
  expect(await takePart(first, 100)).toMatchObject({
    status: 'agreed',
    partOfId: listing.id,
    agreedQuantity: 100,
    inParts: false,
    creditDays: 7,
  });
  await takePart(second, 150, 22_200);

  expect(await read()).toMatchObject({
    status: 'negotiating',
    quantity: 500,
    remainingQuantity: 250,
    averagePrice: 22_120,
    parts: [{ quantity: expect.any(Number) }, { quantity: expect.any(Number) }],
    negotiations: [{ status: 'active', latestOffer: { lapsed: true } }],
  });
  expect(await outcomeOf(mill.request('POST', `/offers/${tooMuch.id}/accept`))).toBe('409 offer_exceeds_remainder');
  expect(await alertKinds(third)).toEqual(['offer_too_large']);
  expect(await itemsAt(third, '/my-deals')).toMatchObject([{ turn: 'offer_again' }]);

  const listedFrom = (tonnes) => itemsAt(third, `/trades?ownerId=${mill.id}&unit=tonne&minQuantity=${tonnes}`);
  expect([(await listedFrom(250)).length, (await listedFrom(251)).length]).toEqual([1, 0]);
});

test('a seller sees their own part and no other', async () => {
  const { id } = await takePart(first, 100);
  await takePart(second, 150, 22_200);
  expect(await read(first)).toMatchObject({ parts: [{ id }], averagePrice: 22_000, canOffer: true });
  expect(await read(third)).toMatchObject({ parts: [], averagePrice: null });
});

test('an offer is for the least quantity or more, unless less than that remains', async () => {
  expect(await tryOffer(49)).toMatch('offer_below_least');
  await takePart(first, 470);
  expect([await tryOffer(31), await tryOffer(30)]).toEqual(['409 offer_exceeds_remainder', '200']);
});

test('an edit cannot take away what is agreed', async () => {
  await takePart(first, 100);
  expect(await tryEdit({ quantity: 100 })).toMatch('quantity_already_taken');
  expect(await tryEdit({ inParts: false })).toBe('409 trade_has_parts');
  expect(await mill.patch(`/trades/${listing.id}`, { quantity: 300 })).toMatchObject({ remainingQuantity: 200 });
});

test('an ordinary trade can be turned into one in parts while its offers stand', async () => {
  listing = await postTrade(mill, { quantity: 100 });
  const offer = await makeOffer(first, listing, { quantity: 30 });
  await mill.patch(`/trades/${listing.id}`, { inParts: true });
  await mill.post(`/offers/${offer.id}/accept`);
  expect(await read()).toMatchObject({ status: 'negotiating', remainingQuantity: 70 });
});

test('a filled trade leaves the market, and what is cancelled of a part brings it back', async () => {
  const part = await takePart(first, 500);
  expect(await read()).toMatchObject({ status: 'closed', remainingQuantity: 0 });
  await deliverTruck(first, mill, part, { loadedQuantity: 420 });
  await answerRecord(first, 'confirm', await proposeSettlement(mill, part));
  expect(await read()).toMatchObject({ status: 'negotiating', remainingQuantity: 80 });
  expect(await alertKinds(mill)).toContain('part_returned');
});

test('nothing comes back to a trade that its owner closed, or that has run out', async () => {
  const part = await takePart(first, 100);
  await mill.post(`/trades/${listing.id}/close`);
  await cancel(first, part);
  expect((await read()).status).toBe('closed');

  listing = await postTrade(mill, WANTED);
  const whole = await takePart(first, 500);
  server.setTime('2026-03-18T00:01+05:30');
  await cancel(first, whole);
  expect((await read()).status).toBe('closed');
});

test('a part keeps the papers on which it was agreed', async () => {
  const { fileKey } = (await uploadDocument(mill, listing)).body;
  const part = await takePart(first, 500);
  const open = (user, method = 'GET') => outcomeOf(user.request(method, `/documents/${fileKey}`));
  expect((await first.get(`/trades/${part.id}`)).documents).toMatchObject([{ fileKey }]);
  expect([await open(first), await open(second), await open(mill, 'DELETE')]).toEqual([
    '200',
    '404 not_found',
    '409 document_frozen',
  ]);
});

test(
  '200 rounds of racing accepts never overfill a trade, and refuse only what does not fit',
  { timeout: 300_000 },
  async () => {
    const { platform } = server;
    const sellers = [first, second, third];
    const rounds = fc.sample(fc.tuple(...sellers.map(() => fc.constantFrom(170, 200, 250, 300, 330, 500))), {
      seed: 19,
      numRuns: 200,
    });

    for (const quantities of rounds) {
      const id = await posting.postTrade(platform, mill.id, {
        ...WANTED,
        commodityId: listing.commodityId,
        pricePerUnit: 2_200_000,
      });
      const offers = await Promise.all(
        sellers.map((seller, index) => offering.makeOffer(platform, seller.id, id, { quantity: quantities[index] })),
      );
      const outcomes = await Promise.allSettled(offers.map((offer) => acceptOffer(platform, mill.id, offer.id)));

      const [{ takenQuantity }] = await platform.db.select().from(trades).where(eq(trades.id, id));
      const parts = await platform.db.select().from(trades).where(eq(trades.partOfId, id));
      expect(takenQuantity).toBeLessThanOrEqual(500);
      expect(sumBy(parts, (part) => part.agreedQuantity)).toBe(takenQuantity);
      expect(sum(quantities.filter((_, index) => outcomes[index].status === 'fulfilled'))).toBe(takenQuantity);
      for (const [index, { reason }] of outcomes.entries()) {
        if (reason) expect([reason.kind, quantities[index] + takenQuantity > 500]).toEqual(['conflict', true]);
      }
    }
  },
);
