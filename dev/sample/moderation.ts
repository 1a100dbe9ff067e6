import type { SampleStep } from './context';

import { daysAfter } from '@tarazu/domain/days';
import { makeOffer, postTrade } from '@tarazu/server/test/trades';

/** Work for the admin: an open report, a decided one, and two deletion requests, one of them nearly due. */
export const sampleModeration: SampleStep = async ({ server, users: { admin, trader } }) => {
  const spammer = await server.addUser({ contact: 'spammer@tarazu.example', name: 'Sample Spammer' });
  const decided = await trader.post('/reports', { userId: spammer.id, reason: 'spam' });
  await trader.put(`/blocks/${spammer.id}`);
  await admin.post(`/reports/${decided.id}/decision`, { status: 'upheld', remedies: ['suspend_user'] });

  const suspect = await server.addUser({ contact: 'reported@tarazu.example', name: 'Sample Reported Seller' });
  server.setTime(daysAfter(new Date(), -1));
  const bait = await postTrade(suspect, { commodity: 'Cumin', quantity: 200, pricePerUnit: 9000 });
  const { negotiationId } = await makeOffer(trader, bait, { message: 'Can I see a sample first?' });
  await makeOffer(suspect, bait, { negotiationId, message: 'No samples. Pay half in advance today.' });
  await trader.post('/reports', {
    userId: suspect.id,
    tradeId: bait.id,
    reason: 'fraud',
    note: 'The price is far under the mandi rate, and they want an advance before showing any goods.',
  });

  for (const [number, daysAgo] of [
    [1, 26],
    [2, 2],
  ] as const) {
    server.setTime(daysAfter(new Date(), -daysAgo));
    const leaver = await server.addUser({ contact: `leaver${number}@tarazu.example`, name: `Sample Leaver ${number}` });
    await leaver.post('/deletion-requests');
  }
};
