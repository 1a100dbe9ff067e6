import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { addBookMember } from '#test/books';
import { commodityId } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();

const lotOf = async (user) => ({
  id: randomUUID(),
  date: '2026-05-01',
  farmerName: 'Farmer',
  commodityId: await commodityId(user, 'Chana'),
  unit: 'quintal',
  sales: [{ buyerName: 'Mill', bags: 40, quantity: 40, pricePerUnit: 7000 }],
  charges: [
    { name: 'Commission', basis: 'percent', rate: 2, borneBy: 'buyer', isIncome: true },
    { name: 'Mandi fee', basis: 'percent', rate: 1, borneBy: 'buyer', isIncome: false },
    { name: 'Hammali', basis: 'per_bag', rate: 10, borneBy: 'farmer', isIncome: false },
  ],
});
const trialBalanceOf = async (user) =>
  (await user.get('/ledger/trial-balance')).items.map(({ kind, name, balance }) => [kind, name, balance]);

test('a munim’s lot books every side once, however often it is sent, and a reader’s is refused', async () => {
  const [agent, munim, reader] = await Promise.all([{}, {}, {}].map(server.addUser));
  await addBookMember(agent, munim);
  await addBookMember(agent, reader, 'reader');
  const [path, lot] = [`/lots?bookId=${agent.id}`, await lotOf(agent)];
  expect((await reader.request('POST', path, lot)).status).toBe(403);

  const saved = await munim.post(path, lot);
  expect(saved).toMatchObject({ ...lot, paper: 'A1/26-27', income: 5600, held: 3200, payable: 279_600 });
  expect(await munim.post(path, lot)).toEqual(saved);
  expect((await reader.get(path)).items).toEqual([saved]);
  expect(await trialBalanceOf(agent)).toEqual([
    ['party', 'Farmer', -279_600],
    ['party', 'Mill', 288_400],
    ['income', 'Commission', -5600],
    ['held', 'Hammali', -400],
    ['held', 'Mandi fee', -2800],
  ]);
});

test('a lot is weighed, priced later and voided', async () => {
  const agent = await server.addUser();
  const part = { bags: 103, quantity: 51.2425 };
  const weighed = await agent.post('/lots', { ...(await lotOf(agent)), sales: [part] });
  expect(await trialBalanceOf(agent)).toEqual([]);

  const pricing = { ...weighed, sales: [{ ...part, buyerName: 'Mill', pricePerUnit: 5850 }] };
  const priced = await agent.put(`/lots/${weighed.id}`, pricing);
  expect(priced).toMatchObject({ paper: weighed.paper, value: 299_768.63, buyers: [{ total: 308_761.69 }] });
  expect((await agent.request('PUT', `/lots/${weighed.id}`, pricing)).status).toBe(409);

  await agent.post(`/lots/${weighed.id}/void`, priced);
  expect(await trialBalanceOf(agent)).toEqual([]);
});

test('a refused lot leaves no party behind', async () => {
  const agent = await server.addUser();
  const lot = await lotOf(agent);
  for (const fault of [{ farmerName: 'MILL' }, { unit: 'litre' }, { sales: [] }, { sales: [null] }, { charges: 1 }])
    expect((await agent.request('POST', '/lots', { ...lot, ...fault })).status).toBe(400);
  expect((await agent.get('/ledger/parties')).items).toEqual([]);
});
