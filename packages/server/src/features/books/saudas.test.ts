import { randomUUID } from 'node:crypto';

import { beforeEach, expect, test } from 'vitest';

import { commodityId } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
const date = '2026-05-01';
let me;
beforeEach(async () => void (me = await server.addUser()));

const add = (path, fields) => me.post(path, { id: randomUUID(), date, ...fields });
const addSauda = async (fields) =>
  add('/saudas', {
    ...{ sellerName: 'Farm', buyerName: 'Mill', commodityId: await commodityId(me, 'Chana'), unit: 'quintal' },
    ...{ quantity: 750, pricePerUnit: 5900, moisturePct: 10, sellerBrokerage: { basis: 'per_quintal', rate: 10 } },
    ...fields,
  });
const refusal = async (method, path, fields, user = me) => {
  const { status, body } = await user.request(method, path, { id: randomUUID(), date, ...fields });
  return `${status} ${body.code}`;
};
const trialBalance = async () =>
  (await me.get('/ledger/trial-balance')).items.map(({ kind, name, balance }) => `${kind}: ${name} ${balance}`);
const DAMP_TRUCK = { vehicle: 'MP09 1234', loadedQuantity: 250, receivedQuantity: 248.5, moisturePct: 11.5 };

test('a sauda’s running account counts each truck once, its claim and the settlement', async () => {
  const path = `/saudas/${(await addSauda()).id}`;
  const truck = { ...DAMP_TRUCK, id: randomUUID() };
  await add(`${path}/deliveries`, truck);
  expect((await add(`${path}/deliveries`, truck)).fulfilment).toMatchObject({
    pendingQuantity: 500,
    goodsValue: 14_66_150,
    deductions: 21_992.25,
    payable: 14_44_157.75,
  });
  await add(`${path}/deliveries`, { loadedQuantity: 250 });
  const settlement = await add(`${path}/settlement`, { pricePerUnit: 6100 });
  expect(await me.get(path)).toMatchObject({
    deliveries: { length: 2 },
    settlements: [{ quantity: 250 }],
    fulfilment: { pendingQuantity: 0, difference: 50_000, payable: 28_69_157.75 },
  });
  expect(await refusal('POST', `${path}/settlement`)).toBe('409 nothing_pending');
  expect(await refusal('PUT', path, { ...(await me.get(path)), quantity: 800 })).toBe('409 sauda_is_settled');

  await me.post(`/saudas/settlements/${settlement.id}/void`, settlement);
  expect((await add(`${path}/settlement`)).fulfilment).toMatchObject({ pendingQuantity: 0, difference: 0 });
});

test('a truck can be corrected, and must fit a standing sauda of one’s own', async () => {
  const sauda = await addSauda({ finalWeight: 'loaded' });
  const path = `/saudas/${sauda.id}/deliveries`;
  const truck = await add(path, DAMP_TRUCK);
  const corrected = await me.put(`/saudas/deliveries/${truck.id}`, { ...truck, moisturePct: 9 });
  expect(corrected.fulfilment.payable).toBe(14_75_000);

  expect(await refusal('POST', path, { loadedQuantity: 2500 })).toBe('400 truck_exceeds_contract');
  expect(await refusal('POST', path, DAMP_TRUCK, await server.addUser())).toBe('404 not_found');
  expect(await refusal('PUT', `/saudas/${sauda.id}`, { ...sauda, unit: 'tonne' })).toBe('409 sauda_has_trucks');
  await me.post(`/saudas/${sauda.id}/void`, sauda);
  expect(await refusal('POST', path, DAMP_TRUCK)).toBe('409 sauda_is_void');
});

test('racing and repeated runs bill once, and a receipt with tax deducted clears the bill', async () => {
  await addSauda({ quantity: 12_000 });
  const runs = [1, 2, 3].map(() => ({ id: randomUUID(), date, weight: 'agreed', taxPct: 18 }));
  await Promise.all(runs.map((run) => me.request('POST', '/ledger/brokerage/bills', run)));
  const repeats = await Promise.all(runs.map((run) => me.post('/ledger/brokerage/bills', run)));
  const bills = repeats.flatMap(({ items }) => items);
  expect(bills).toMatchObject([{ partyName: 'Farm', paper: 'A1/26-27', total: 1_41_600, unpaid: 1_41_600 }]);
  expect((await me.get('/ledger/parties')).items[0]).toMatchObject({ balance: 0, brokerageDue: 1_41_600 });

  await add('/ledger/brokerage/receipts', { partyId: bills[0].partyId, amount: 1_39_200, taxDeducted: 2400 });
  expect((await me.get('/ledger/brokerage/bills')).items).toMatchObject([{ unpaid: 0 }]);
  expect(await trialBalance()).toEqual([
    'money: Not stated 139200',
    'income: Brokerage -120000',
    'held: Tax on brokerage -21600',
    'due: Tax deducted by parties 2400',
  ]);
});

test('brokerage marked received is a receipt that outlives its sauda', async () => {
  const sauda = await addSauda();
  await me.post('/ledger/receipts', { entryIds: [(await me.get('/ledger')).items[0].id], receivedOn: date });
  await me.post(`/saudas/${sauda.id}/void`, sauda);
  expect((await me.get('/ledger/brokerage/receipts')).items).toMatchObject([{ amount: 7500, date }]);
  expect(await trialBalance()).toEqual(['money: Not stated 7500', 'due: Brokerage due from Farm -7500']);
});

test('a usual rate is set, replaced and removed', async () => {
  const [path, scope] = ['/ledger/brokerage/rates', { commodityId: await commodityId(me, 'Chana') }];
  await me.put(path, { ...scope, brokerage: { basis: 'per_quintal', rate: 5 } });
  const rate = await me.put(path, { ...scope, brokerage: { basis: 'per_bag', rate: 2.5 } });
  expect((await me.get(path)).items).toMatchObject([{ commodity: { name: 'Chana' }, brokerage: { rate: 2.5 } }]);
  await me.post(`${path}/${rate.id}/void`, rate);
  expect((await me.get(path)).items).toEqual([]);
});
