import { randomUUID } from 'node:crypto';

import { sumBy } from 'es-toolkit';
import { readXlsx } from 'hucre/xlsx';
import { beforeEach, expect, test } from 'vitest';

import {
  adding,
  CASH_ID,
  editing,
  entryKind,
  interestKind,
  moneyAccountKind,
  partyKind,
  transferKind,
  voiding,
} from '@tarazu/domain/books';
import { addBookMember } from '#test/books';
import { readTally } from '#test/tally';
import { commodityId } from '#test/trades';
import { useServer } from '#test/useServer';

const server = useServer();
const YEAR = 'from=2026-04-01&to=2027-03-31';
const [mill, farmer, bank, sale] = [randomUUID(), randomUUID(), randomUUID(), randomUUID()];
const MILL = 'M/s "A&B" <Mill>';
let owner, records;

const write = (...steps) => owner.post('/ledger/sync', { changes: [{ id: randomUUID(), steps }] });
const entry = (type, rupees, date, more, id = randomUUID()) =>
  adding(entryKind, id, { type, amount: Math.round(rupees * 100), date, ...more });
const party = (id, name, more) => adding(partyKind, id, { name, openingBalance: 0, ...more });
const tallyOf = async (query = YEAR, user = owner) => readTally(String(await user.get(`/ledger/tally.xml?${query}`)));
async function sheetsOf(user = owner) {
  const { sheets } = await readXlsx(await user.get(`/ledger/accounts.xlsx?${YEAR}&bookId=${owner.id}`), {
    readStyles: true,
  });
  return sheets;
}

beforeEach(async () => {
  owner = await server.addUser();
  ({ records } = await write(
    party(mill, MILL, { openingBalance: 1000_00 }),
    party(farmer, 'रामलाल'),
    adding(moneyAccountKind, bank, { name: 'SBI', openingBalance: 0 }),
    entry('sale', 500, '2026-03-31', { partyId: mill }),
    entry('sale', 2000.5, '2026-04-01', { partyId: mill, billNumber: '007', note: '=1+1\u0007🌾' }, sale),
    entry('purchase', 700, '2026-05-01', { partyId: farmer }),
    entry('payment_in', 3000, '2026-05-02', { partyId: mill, paymentMode: 'cheque', bankId: bank }),
    adding(transferKind, randomUUID(), { date: '2026-05-03', fromId: bank, toId: CASH_ID, amount: 900_00 }),
    entry('payment_out', 700, '2026-05-04', { partyId: farmer, paymentMode: 'cash' }),
    adding(interestKind, randomUUID(), {
      partyId: mill,
      date: '2026-05-05',
      amount: 15_00,
      terms: { rate: 1.5, per: 'month', graceDays: 0 },
    }),
  ));
});

test('a year has its ledgers under Tally’s groups, and last year’s sales only as a result', async () => {
  expect((await tallyOf()).ledgers.map(Object.values)).toEqual([
    [MILL, 'Sundry Debtors', 1500],
    ['रामलाल', 'Sundry Creditors', 0],
    ['Cash', 'Cash-in-Hand', 0],
    ['SBI', 'Bank Accounts', 0],
    ['Interest', 'Indirect Incomes', 0],
    ['Sales', 'Sales Accounts', 0],
    ['Purchases', 'Purchase Accounts', 0],
    ['Opening balances', 'Capital Account', -1000],
    ['Result of earlier years', 'Reserves & Surplus', -500],
  ]);
  const { ledgers } = await tallyOf('from=2026-05-01');
  expect(ledgers.find(({ name }) => name === 'Sales').opening).toBe(-2000.5);
  expect(sumBy(ledgers, ({ opening }) => opening)).toBe(0);
});

test('each of the six types of voucher is written as an accountant would', async () => {
  const { vouchers } = await tallyOf();
  expect(vouchers.map(({ date, type, lines }) => [date, type, ...lines.flat()])).toEqual([
    ['20260401', 'Sales', MILL, 2000.5, 'Sales', -2000.5],
    ['20260501', 'Purchase', 'रामलाल', -700, 'Purchases', 700],
    ['20260502', 'Receipt', MILL, -3000, 'SBI', 3000],
    ['20260503', 'Contra', 'SBI', -900, 'Cash', 900],
    ['20260504', 'Payment', 'रामलाल', 700, 'Cash', -700],
    ['20260505', 'Journal', MILL, 15, 'Interest', -15],
  ]);
  expect(vouchers[0].narration).toBe('=1+1 🌾');
});

test('a lot has each charge in its own ledger, however it is spelt, and its payment apart', async () => {
  const agent = await server.addUser();
  const lot = {
    date: '2026-05-01',
    farmerName: 'Farmer',
    commodityId: await commodityId(agent, 'Soybean'),
    unit: 'quintal',
    sales: [{ buyerName: 'Buyer', bags: 40, quantity: 40, pricePerUnit: 7000 }],
    paid: 279_600,
    paymentMode: 'cash',
  };
  for (const fee of ['Mandi fee', 'mandi-fee']) {
    const charges = [
      { name: 'Commission', basis: 'percent', rate: 2, borneBy: 'buyer', isIncome: true },
      { name: fee, basis: 'percent', rate: 1, borneBy: 'buyer', isIncome: false },
      { name: 'Hammali', basis: 'per_bag', rate: 10, borneBy: 'farmer', isIncome: false },
    ];
    await agent.post('/lots', { ...lot, id: randomUUID(), charges });
  }

  const { ledgers, vouchers } = await tallyOf(YEAR, agent);
  expect(ledgers.map(({ name, group }) => `${name}: ${group}`)).toEqual([
    'Buyer: Sundry Debtors',
    'Farmer: Sundry Creditors',
    'Cash: Cash-in-Hand',
    'Commission: Direct Incomes',
    'Hammali: Current Liabilities',
    'Mandi fee: Current Liabilities',
  ]);
  const ofOneLot = [
    ['Sales', { Buyer: 288_400, Farmer: -279_600, Commission: -5600, 'Mandi fee': -2800, Hammali: -400 }],
    ['Payment', { Farmer: 279_600, Cash: -279_600 }],
  ];
  expect(vouchers.map(({ type, lines }) => [type, Object.fromEntries(lines)])).toEqual([...ofOneLot, ...ofOneLot]);
  expect(new Set(vouchers.map(({ id }) => id)).size).toBe(4);
});

test('the whole book ends at the trial balance', async () => {
  const { items } = await owner.get('/ledger/trial-balance');
  expect((await tallyOf('')).balances).toEqual(Object.fromEntries(items.map(({ name, balance }) => [name, balance])));
});

test('a second export replaces a corrected voucher and cancels a void one', async () => {
  const first = (await tallyOf()).vouchers;
  const [sold, moved] = [records.find(({ id }) => id === sale), records.find(({ kind }) => kind === 'transfer')];
  await write(
    editing(entryKind, sold, { type: 'purchase', amount: 100, date: '2026-04-02', partyId: mill }),
    voiding(transferKind, moved),
  );

  const second = (await tallyOf()).vouchers;
  expect(new Set(first.map(({ id }) => id)).size).toBe(6);
  expect(second.map(({ id }) => id).sort()).toEqual(first.map(({ id }) => id).sort());
  expect(second[0]).toMatchObject({ id: first[0].id, type: 'Purchase', cancelled: false });
  expect(second.at(-1)).toMatchObject({ id: first[3].id, cancelled: true, lines: [] });
});

test('namesakes, and parties named like a ledger or a group, each keep a ledger of their own', async () => {
  const names = ['रामलाल', 'cash', 'Sundry Debtors', 'MS AB Mill', '__proto__'];
  await write(...names.map((name) => party(randomUUID(), name, { openingBalance: 1_00, namesake: true })));
  const { ledgers } = await tallyOf();
  expect(ledgers.filter(({ opening }) => opening === 1).map(({ name }) => name)).toEqual([
    '__proto__',
    'cash (4)',
    'MS AB Mill (6)',
    'Sundry Debtors (5)',
    'रामलाल (3)',
  ]);
});

test('a reader of any language gets the same Tally file, and a stranger none', async () => {
  const [reader, stranger] = [await server.addUser({ language: 'hi' }), await server.addUser()];
  await addBookMember(owner, reader, 'reader');
  expect(await tallyOf(`${YEAR}&bookId=${owner.id}`, reader)).toEqual(await tallyOf());
  expect((await sheetsOf(reader)).map(({ name }) => name)).toEqual(['रोज़नामचा', 'खाता बही', 'तलपट']);
  for (const file of ['tally.xml', 'accounts.xlsx']) {
    expect((await stranger.request('GET', `/ledger/${file}?bookId=${owner.id}`)).status).toBe(404);
    expect((await owner.request('GET', `/ledger/${file}?from=2026-05-02&to=2026-05-01`)).body.field).toBe('to');
  }
});

test('the workbook keeps text as text, days as dates and money as numbers', async () => {
  const [dayBook, ledgers, trialBalance] = await sheetsOf();
  const april = new Date('2026-04-01');
  expect(dayBook.rows).toHaveLength(13);
  expect(dayBook.rows[1]).toEqual([april, 'Sales', expect.any(String), MILL, 2000.5, null, '007', '=1+1 🌾']);
  expect([...dayBook.cells.values()].filter(({ formula }) => formula)).toEqual([]);
  expect(ledgers.rows.filter(([name]) => name === MILL).map((row) => row.slice(4, 9))).toEqual([
    ['Opening balance', null, null, 1500, 'Dr'],
    ['Sales', 2000.5, null, 3500.5, 'Dr'],
    ['SBI', null, 3000, 500.5, 'Dr'],
    ['Interest', 15, null, 515.5, 'Dr'],
    ['Total and closing balance', 2015.5, 3000, 515.5, 'Dr'],
  ]);
  expect(trialBalance.rows[1]).toEqual([MILL, 'Sundry Debtors', 1500, null, 2015.5, 3000, 515.5, null]);
  expect(trialBalance.rows.at(-1)).toEqual(['Total', null, 1500, 1500, 7315.5, 7315.5, 3515.5, 3515.5]);
});
