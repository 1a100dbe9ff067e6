import { randomUUID } from 'node:crypto';

import { pick } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import { answerRecord, deliverTruck, proposeSettlement, recordTruck } from '#test/deals';
import { itemsAt } from '#test/people';
import {
  addUsers,
  agreeDeal,
  alertKinds,
  completeDeal,
  outcomeOf,
  postTrade,
  samplePdf,
  uploadDocument,
} from '#test/trades';
import { useServer } from '#test/useServer';
import { upholdUnansweredFailuresJob } from './failures';

const server = useServer();
const date = '2026-03-10';
let seller, buyer, stranger, deal;

beforeEach(async () => {
  server.setTime(`${date}T12:00+05:30`);
  [seller, buyer, stranger] = await addUsers(server, 3);
  const terms = { quantity: 750, pricePerUnit: 5900, moisturePct: 10, deliverBy: '2026-03-15', tolerancePct: 2 };
  deal = await agreeDeal(seller, buyer, await postTrade(seller, terms), { price: 5900 });
});

const read = (user = buyer) => user.get(`/trades/${deal.id}`);
const turnOf = async (user) => (await itemsAt(user, '/my-deals'))[0].turn;
const attempt = (user, path, body) => outcomeOf(user.request('POST', path, body));
const tryAnswer = (user, verb, { id, revision }) =>
  attempt(user, `/deal-records/${id}/${verb}`, { revision, objection: 'No' });
const trackRecordOf = async ({ id }) =>
  Object.values(pick(await stranger.get(`/users/${id}`), ['dealsFulfilled', 'dealsFailed']));

describe('trucks', () => {
  test('one side loads, the other weighs, and it counts once both agree on the same figures', async () => {
    const loaded = await recordTruck(seller, deal, { vehicle: 'MP09 HG 1234', bags: 500, loadedQuantity: 250 });
    expect([await turnOf(seller), await turnOf(buyer)]).toEqual([null, 'answer_truck']);
    expect(await tryAnswer(seller, 'confirm', loaded)).toBe('409 record_is_own');

    const weighed = await buyer.put(`/deliveries/${loaded.id}`, {
      ...loaded,
      receivedQuantity: 247,
      moisturePct: 11.5,
    });
    expect(await tryAnswer(seller, 'confirm', loaded)).toBe('409 record_corrected');
    await answerRecord(seller, 'dispute', weighed, 'The slip says 248.5');
    expect(await turnOf(buyer)).toBe('answer_dispute');
    expect(await read()).toMatchObject({
      fulfilment: { pendingQuantity: 750, payable: 0 },
      deal: { trucks: [{ status: 'disputed', objection: 'The slip says 248.5' }] },
    });

    const corrected = await buyer.put(`/deliveries/${loaded.id}`, { ...weighed, receivedQuantity: 248.5 });
    expect(await answerRecord(seller, 'confirm', corrected)).toMatchObject({
      status: 'agreed',
      fulfilment: { pendingQuantity: 500, goodsValue: 1_466_150, deductions: 21_992.25, payable: 1_444_157.75 },
    });
    expect(await outcomeOf(buyer.request('PUT', `/deliveries/${loaded.id}`, corrected))).toBe('409 record_confirmed');
    expect(await alertKinds(buyer)).toEqual(['deal_agreed', 'truck_confirmed', 'truck_disputed', 'truck_recorded']);
  });

  test('a lost reply doubles nothing, and keeps what was changed before the next try', async () => {
    const truck = { id: randomUUID(), loadedQuantity: 250 };
    await Promise.all([recordTruck(seller, deal, truck), recordTruck(seller, deal, truck)]);
    const last = await recordTruck(seller, deal, { ...truck, bags: 500 });
    await expect(recordTruck(seller, deal, { ...truck, bags: 510 })).rejects.toThrow('record_corrected');
    await answerRecord(buyer, 'confirm', last);
    await recordTruck(seller, deal, { ...truck, bags: 500 });
    expect(await answerRecord(buyer, 'confirm', last)).toMatchObject({
      deal: { trucks: [{ bags: 500 }] },
      fulfilment: { loadedQuantity: 250 },
    });
  });

  test('the truck that brings the deal within its tolerance completes it, once no other is undecided', async () => {
    const mistaken = await recordTruck(seller, deal, { loadedQuantity: 5 });
    expect(await deliverTruck(seller, buyer, deal, { loadedQuantity: 740 })).toMatchObject({ status: 'agreed' });
    expect(await answerRecord(seller, 'withdraw', mistaken)).toMatchObject({ status: 'completed' });
    expect([await trackRecordOf(seller), await turnOf(buyer)]).toEqual([[1, 0], 'rate']);
  });

  test('marks and a plain cancellation end only a deal with no trucks', async () => {
    await buyer.post(`/trades/${deal.id}/delivered`);
    const truck = await recordTruck(seller, deal, { loadedQuantity: 250 });
    for (const act of ['delivered', 'cancellation'])
      expect(await attempt(seller, `/trades/${deal.id}/${act}`)).toBe('409 deal_has_trucks');

    await answerRecord(seller, 'withdraw', truck);
    await proposeSettlement(buyer, deal);
    expect(await seller.post(`/trades/${deal.id}/delivered`)).toMatchObject({
      status: 'agreed',
      deal: { settlement: null },
    });
    expect(await buyer.post(`/trades/${deal.id}/delivered`)).toMatchObject({
      status: 'completed',
      fulfilment: { deliveredQuantity: 750, pendingQuantity: 0, payable: 4_425_000 },
    });
  });

  test('an outsider, a future date and a weight in kilos are refused', async () => {
    const send = (user, fields) =>
      attempt(user, `/trades/${deal.id}/deliveries`, { id: randomUUID(), date, loadedQuantity: 250, ...fields });
    expect(await send(stranger)).toBe('403 not_allowed');
    expect(await send(seller, { date: '2026-03-11' })).toMatch('delivery_in_future');
    expect(await send(seller, { loadedQuantity: 25_000 })).toMatch('truck_exceeds_contract');
    expect(await tryAnswer(stranger, 'confirm', await recordTruck(seller, deal, { loadedQuantity: 1 }))).toBe(
      '403 not_allowed',
    );
  });

  test("a truck's slips have a limit of their own", async () => {
    const truck = await recordTruck(seller, deal, { loadedQuantity: 250 });
    const attach = (truckId) => {
      const form = new FormData();
      form.append('file', new Blob([samplePdf()]), 'slip.pdf');
      return attempt(buyer, `/trades/${deal.id}/documents?truckId=${truckId}`, form);
    };
    for (let count = 0; count < 6; count++) expect(await attach(truck.id)).toBe('200');
    expect([await attach(truck.id), await attach(randomUUID())]).toEqual(['409 slips_full', '404 not_found']);
    expect((await uploadDocument(buyer, deal)).body).toMatchObject({ truckId: null });
  });
});

describe('the remainder', () => {
  test('settled at ₹6,100 leaves the seller owing ₹50,000 on 250 q', async () => {
    const early = await proposeSettlement(buyer, deal, 6100);
    const truck = await recordTruck(seller, deal, { loadedQuantity: 500 });
    expect(await tryAnswer(seller, 'confirm', early)).toBe('409 record_corrected');
    const { settlement } = (await read()).deal;
    expect(await tryAnswer(seller, 'confirm', settlement)).toBe('409 trucks_undecided');

    await answerRecord(buyer, 'confirm', truck);
    expect(await answerRecord(seller, 'confirm', settlement)).toMatchObject({
      status: 'completed',
      fulfilment: { settledQuantity: 250, pendingQuantity: 0, difference: 50_000, payable: 2_900_000 },
    });
  });

  test('a counter-proposal replaces the first, and cancelling all of it cancels the deal', async () => {
    const first = await proposeSettlement(buyer, deal, 6100);
    const counter = await proposeSettlement(seller, deal);
    expect(await tryAnswer(seller, 'confirm', first)).toBe('409 record_withdrawn');
    expect(await answerRecord(buyer, 'confirm', counter)).toMatchObject({
      status: 'closed',
      cancelledAt: expect.any(String),
      fulfilment: { pendingQuantity: 0, payable: 0 },
    });
    expect(await trackRecordOf(seller)).toEqual([0, 0]);
  });
});

describe('a failure', () => {
  const note = 'No truck has come';
  const claimOn = (day) => {
    server.setTime(`${day}T00:05+05:30`);
    return buyer.post(`/trades/${deal.id}/failure`, { note });
  };
  async function statusAfterJobAt(time) {
    server.setTime(`${time}+05:30`);
    await upholdUnansweredFailuresJob.run(server.platform, {});
    return (await read()).status;
  }

  test('can be claimed after the delivery date, or 30 days where there is none', async () => {
    const undated = await agreeDeal(seller, buyer, await postTrade(seller));
    expect(undated.deal.lastDeliveryDay).toBe('2026-04-09');
    server.setTime('2026-03-15T23:55+05:30');
    expect(await attempt(buyer, `/trades/${deal.id}/failure`, { note })).toBe('409 failure_too_early');
  });

  test("unanswered for 7 days closes the deal and counts in the trader's public share", async () => {
    await completeDeal(seller, stranger, await postTrade(seller));
    await claimOn('2026-03-16');
    expect(await turnOf(seller)).toBe('answer_failure');
    expect(await statusAfterJobAt('2026-03-23T00:04')).toBe('agreed');
    expect(await statusAfterJobAt('2026-03-23T00:06')).toBe('closed');

    expect(await read()).toMatchObject({ failedParty: 'owner', fulfilment: { pendingQuantity: 0 } });
    expect(await read(stranger)).toMatchObject({ failedParty: null, owner: { dealsFulfilled: 1, dealsFailed: 1 } });
    expect(await trackRecordOf(buyer)).toEqual([0, 0]);
    expect(await alertKinds(seller)).toContain('deal_failed');
  });

  test('that is admitted closes only what is undelivered', async () => {
    await deliverTruck(seller, buyer, deal, { loadedQuantity: 250 });
    expect(await answerRecord(seller, 'confirm', await claimOn('2026-03-16'))).toMatchObject({
      status: 'completed',
      fulfilment: { deliveredQuantity: 250, settledQuantity: 500, pendingQuantity: 0, payable: 1_475_000 },
    });
    expect([await trackRecordOf(seller), await trackRecordOf(buyer)].flat()).toEqual([0, 1, 1, 0]);
  });

  test('is answered by sending a truck', async () => {
    await claimOn('2026-03-16');
    await recordTruck(seller, deal, { loadedQuantity: 250 });
    expect(await statusAfterJobAt('2026-03-24T12:00')).toBe('agreed');
  });

  test('that is disputed waits for an admin, who can uphold it on a report', async () => {
    const admin = await server.addUser({ staffRole: 'admin' });
    const failure = await claimOn('2026-03-16');
    await answerRecord(seller, 'dispute', failure, 'The road was shut');
    expect(await tryAnswer(buyer, 'withdraw', failure)).toBe('409 failure_disputed');
    expect(await statusAfterJobAt('2026-03-24T12:00')).toBe('agreed');

    const report = (by, about) => by.post('/reports', { userId: about.id, tradeId: deal.id, reason: 'not_delivered' });
    const [{ id }, inReturn] = [await report(buyer, seller), await report(seller, buyer)];
    expect((await admin.get(`/reports/${inReturn.id}`)).possibleRemedies).not.toContain('uphold_failure');
    await admin.post(`/reports/${id}/decision`, { status: 'upheld', remedies: ['uphold_failure'] });
    expect(await read()).toMatchObject({ status: 'closed', failedParty: 'owner' });
  });
});
