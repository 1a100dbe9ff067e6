import { expect, test } from 'vitest';

import { joinOrganisation } from '#test/people';
import { addUsers, completeDeal, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();

test('the download is indented, and holds the ratings received and the trades handed over', async () => {
  const [head, member, buyer] = await addUsers(server, 3);
  await head.post('/organisation', { name: 'Sample Mills' });
  await joinOrganisation(head, member);
  const [sold, listed] = [await postTrade(member), await postTrade(member)];
  await completeDeal(member, buyer, sold);
  await buyer.post('/ratings', { tradeId: sold.id, stars: 4, comment: 'Good lot' });
  await member.post('/organisation/leave', {});

  const text = await (
    await fetch(`${server.url}/me/data`, { headers: { authorization: `Bearer ${member.token}` } })
  ).text();
  const data = JSON.parse(text);
  expect(text).toBe(JSON.stringify(data, null, 2));
  expect(data.ratingsReceived).toEqual([{ stars: 4, comment: 'Good lot' }]);
  expect(data.market.tradesHandedOver).toMatchObject([{ id: listed.id }]);
});
