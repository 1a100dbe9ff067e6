import { expect, test } from 'vitest';

import { itemsAt } from '#test/people';
import { alertKinds, makeOffer, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();

test('a reported admin never learns who reported him, and decides it only while he is the only admin', async () => {
  const [accused, reporter] = [await server.addUser({ staffRole: 'admin' }), await server.addUser()];
  const trade = await postTrade(reporter);
  await makeOffer(accused, trade);
  const rivals = await makeOffer(await server.addUser(), trade);
  const report = () => reporter.post('/reports', { userId: accused.id, tradeId: trade.id, reason: 'fraud' });
  const dismiss = (admin, { id }) =>
    outcomeOf(admin.request('POST', `/reports/${id}/decision`, { status: 'dismissed' }));

  const first = await report();
  expect(await itemsAt(accused, '/reports')).toMatchObject([{ reporter: null, trade: null }]);
  expect(await accused.get(`/reports/${first.id}`)).toMatchObject({ reporter: null, trade: null, negotiations: [] });
  expect(await outcomeOf(accused.request('GET', `/negotiations/${rivals.negotiationId}`))).toBe('404 not_found');
  expect(await dismiss(accused, first)).toBe('200');

  const colleague = await server.addUser({ staffRole: 'admin' });
  const second = await report();
  expect(await itemsAt(accused, '/reports')).toEqual([]);
  expect(await accused.get('/staff/overview')).toMatchObject({ openReports: 0 });
  expect(await dismiss(accused, second)).toBe('404 not_found');
  expect([await alertKinds(accused), await alertKinds(colleague)]).toEqual([['report_received'], ['report_received']]);
  expect(await colleague.get(`/reports/${second.id}`)).toMatchObject({ reporter: { id: reporter.id } });
  expect(await dismiss(colleague, second)).toBe('200');
});
