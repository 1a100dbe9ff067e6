import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { addDays } from '@tarazu/domain/days';
import { addUsers, makeOffer, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';
import { sendFallbacksJob } from '.';

const server = useServer({ environment: { SMS_DLT_TEMPLATE_ID_DEAL: '77' } });
let day, owner, bidder, trade;

const setClock = (time) => server.setTime(`${day}T${time}:00+05:30`);
async function sentBy(time, { user }) {
  setClock(time);
  await sendFallbacksJob.run(server.platform, {});
  return server.inbox.messages.filter(({ to }) => to === user.contact);
}

beforeEach(async () => {
  day = addDays(server.today(), 2);
  setClock('08:00');
  [owner, bidder] = await addUsers(server, 2);
  trade = await postTrade(owner);
});
afterEach(() => vi.restoreAllMocks());

test('an offer that no device has had in five minutes is mailed, once an hour for a trade, and so is its acceptance', async () => {
  const { negotiationId } = await makeOffer(bidder, trade, { price: 5500, message: 'Typed words' });
  expect(await sentBy('08:04', owner)).toEqual([]);
  const [mail] = await sentBy('08:06', owner);
  expect(mail.subject).toBe('Mustard: offer of ₹5,500/qtl');
  expect(mail.text).toContain(`/app/negotiations/${negotiationId}`);
  expect(mail.text).not.toMatch(/Typed words|Test Trader/);

  await makeOffer(bidder, trade, { price: 5520 });
  const last = await makeOffer(bidder, trade, { price: 5540 });
  expect(await sentBy('09:00', owner)).toHaveLength(1);
  expect(await sentBy('09:10', owner)).toMatchObject([{ subject: 'Mustard: offer of ₹5,540/qtl' }, mail]);

  await owner.post(`/offers/${last.id}/accept`);
  expect(await sentBy('11:00', owner)).toHaveLength(2);
  expect(await sentBy('11:00', bidder)).toMatchObject([{ subject: 'Mustard: deal agreed' }]);
});

test.each([
  ['a device has received it', (alertIds) => owner.post('/pushes/received', { alertIds })],
  ['it was read', (alertIds) => owner.post('/alerts/read', { alertIds })],
  ['it was withdrawn', (_, { negotiationId }) => bidder.post(`/negotiations/${negotiationId}/withdraw`)],
  ['the user has switched this off', () => owner.patch('/alerts/preferences', { fallback: false })],
])('nothing is sent once %s', async (_, act) => {
  await owner.post('/pushes/collect');
  const offer = await makeOffer(bidder, trade);
  await act(
    (await owner.post('/pushes/collect')).held.map(({ id }) => id),
    offer,
  );
  expect(await sentBy('10:00', owner)).toEqual([]);
});

test('a mail that fails is tried again, and two processes send it once', async () => {
  await makeOffer(bidder, trade);
  vi.spyOn(server.platform.mail, 'send').mockRejectedValueOnce(new Error('Connection refused'));
  expect(await sentBy('08:06', owner)).toEqual([]);
  await Promise.all([sentBy('08:12', owner), sentBy('08:12', owner)]);
  expect(await sentBy('10:00', owner)).toHaveLength(1);
});

test('an SMS waits for the day, and needs its template', async () => {
  const farmer = await server.addUser({ contact: '+919000000101' });
  await makeOffer(bidder, await postTrade(farmer));
  expect(await sentBy('08:30', farmer)).toEqual([]);
  expect(await sentBy('09:01', farmer)).toMatchObject([
    { text: expect.stringMatching(/^तराज़ू: .*Tarazu: .*\/app\/alerts$/) },
  ]);

  server.platform.settings.SMS_DLT_TEMPLATE_ID_DEAL = undefined;
  await makeOffer(bidder, await postTrade(farmer));
  expect(await sentBy('10:00', farmer)).toHaveLength(1);
  expect(await farmer.get('/alerts/preferences')).toMatchObject({ fallbackBy: null });
});
