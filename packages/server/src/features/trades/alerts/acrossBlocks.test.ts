import { afterEach, beforeEach, expect, test } from 'vitest';

import { daysAfter } from '@tarazu/domain/days';
import { answerRecord, deliverTruck, recordTruck } from '#test/deals';
import { addUsers, agreeDeal, alertKinds, outcomeOf, postTrade, uploadDocument } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
let user, nuisance, deal, path;

beforeEach(async () => {
  [user, nuisance] = await addUsers(server, 2);
  deal = await agreeDeal(user, nuisance, await postTrade(user));
  path = `/trades/${deal.id}`;
  await user.put(`/blocks/${nuisance.id}`);
});
afterEach(() => server.setTime());

test('each kind of step rings once, no file can be added, and the deal can still be finished', async () => {
  for (let round = 0; round < 3; round++) {
    await nuisance.post(`${path}/cancellation`);
    await nuisance.delete(`${path}/cancellation`);
    await answerRecord(nuisance, 'withdraw', await recordTruck(nuisance, deal, { loadedQuantity: 10 }));
  }
  expect(await alertKinds(user)).toEqual([
    'cancellation_asked',
    'cancellation_dropped',
    'offer_received',
    'truck_recorded',
  ]);
  expect(await outcomeOf(uploadDocument(nuisance, deal))).toBe('403 party_unreachable');

  expect(await deliverTruck(user, nuisance, deal, { loadedQuantity: 50 })).toMatchObject({
    status: 'completed',
    canAddDocuments: false,
  });
  expect(await outcomeOf(uploadDocument(nuisance, deal))).toBe('403 party_unreachable');
});

test('a charge of failure rings, and cannot be taken back to be made again', async () => {
  server.setTime(daysAfter(new Date(), 32));
  const { id, revision } = await nuisance.post(`${path}/failure`, { note: 'Nothing came' });
  expect(await alertKinds(user)).toContain('failure_claimed');
  expect(await outcomeOf(nuisance.request('POST', `/deal-records/${id}/withdraw`, { revision }))).toBe(
    '403 party_unreachable',
  );
});
