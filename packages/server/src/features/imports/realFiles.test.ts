import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { range, sumBy } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { readDelimited } from '@tarazu/domain/delimited';
import { findCommodityByName, recogniseDistrict, recogniseState } from '#features/catalogue';
import { fileForm } from '#test/imports';
import { HAS_MANDI_DATA, MANDI_DATA } from '#test/layout';
import { useServer } from '#test/useServer';

const APRIL = 'daily/datagov_2025-04-25_x0020.csv';
const JULY = range(17, 25).map((day) => `daily/krashimitra_2026-07-${day}.csv`);

describe.skipIf(!HAS_MANDI_DATA)('real files', { timeout: 300_000 }, () => {
  const server = useServer();
  let admin;
  beforeAll(async () => void (admin = await server.addUser({ staffRole: 'admin' })));

  const idOf = async (name) => (await findCommodityByName(server.platform.db, name)).id;

  async function send(file, { commodity, ...fields } = {}) {
    const options = {
      createMissing: true,
      dryRun: true,
      ...(commodity && { commodityId: await idOf(commodity) }),
      ...fields,
    };
    return (await admin.request('POST', '/prices/bulk', fileForm(await readFile(path.join(MANDI_DATA, file)), options)))
      .body;
  }

  async function totals(files) {
    const reports = await Promise.all(files.map((file) => send(file)));
    return Object.fromEntries(
      ['rows', 'rejected', 'held'].map((count) => [count, sumBy(reports, (report) => report[count])]),
    );
  }

  const NO_HEADER = 'state,district,mandi,commodity,variety,grade,date,min,max,modal';
  const ENAM = 'state,mandi,commodity,min,modal,max,arrivals,ignore,unit,date';

  test.each([
    [APRIL, {}, { rows: 18_020, rejected: 19, held: 34 }],
    ['daily/datagov_2024-02-07_noheader.csv', {}, { code: 'import_no_header' }],
    [
      'daily/datagov_2024-02-07_noheader.csv',
      { columns: NO_HEADER },
      { rows: 10_223, rejected: 226, held: 37, lastDate: '2024-02-07' },
    ],
    ['formats/agmarknet2_daily_wheat_gujarat.csv', {}, { rows: 4738, rejected: 0, createdCommodities: 0 }],
    ['formats/agmarknet2_daily_guar_gujarat.csv', {}, { rows: 990, createdCommodities: 0 }],
    ['formats/agmarknet_price_report_potato_html.xls', {}, { rows: 1827, rejected: 18, lastDate: '2020-12-31' }],
    [
      'formats/agmarknet_price_report_potato.xlsx',
      { state: 'Uttar Pradesh' },
      { rows: 1827, rejected: 18, lastDate: '2020-12-31' },
    ],
    [
      'formats/agmarknet_price_report_potato_bom.csv',
      { state: 'Uttar Pradesh' },
      { rows: 14_806, rejected: 2048, zeroBounds: 2046 },
    ],
    ['formats/agmarknet_price_arrival_wheat.csv', {}, { code: 'import_ask_commodity' }],
    ['formats/agmarknet_price_arrival_wheat.csv', { commodity: 'Wheat' }, { rows: 5667, rejected: 3 }],
    ['formats/agmarknet_price_arrival_wheat_html.xls', { commodity: 'Wheat' }, { rows: 5667, rejected: 3 }],
    [
      'formats/agmarknet_datewise_onion_ditto_NR.csv',
      { commodity: 'Onion', state: 'Karnataka' },
      { rows: 432, rejected: 37 },
    ],
    ['formats/enam_trade_data.csv', {}, { code: 'import_header_short' }],
    ['formats/enam_trade_data.csv', { columns: ENAM }, { rows: 11, saved: 11 }],
    [
      'formats/agmarknet2_marketwise_wide.csv',
      {},
      { message: expect.stringMatching(/: Date, Mandi, Min price, Modal price, Max price$/) },
    ],
    [
      'formats/consumer_affairs_potato_perkg.csv',
      {},
      { message: expect.stringMatching(/: Min price, Modal price, Max price$/) },
    ],
  ])('%s with %j', async (file, fields, expected) => {
    expect(await send(file, fields)).toMatchObject(expected);
  });

  test('the onion file of many states lacks nothing but the names that the analyst maps', async () => {
    const { rows, rejectedRows } = await send('formats/nhrdf_onion_daily_2020.csv', {
      commodity: 'Onion',
      state: 'several',
    });
    expect(rows).toBe(15_752);
    expect(rejectedRows.filter(({ code }) => !code.startsWith('row_name_'))).toHaveLength(3);
  });

  test('eight days of July, each by itself', async () => {
    // One is "Betelnuts" at ₹3.50, which is held only because it is known to be arecanut.
    expect(await totals(JULY)).toEqual({ rows: 131_286, rejected: 6, held: 267 });
  });

  test('the histories', async () => {
    const files = (await readdir(path.join(MANDI_DATA, 'history'))).map((name) => `history/${name}`);
    expect(await totals(files)).toEqual({ rows: 160_085, rejected: 327, held: 19 });
  });

  test('every official district of 2022 is in our list, once', async () => {
    const [, ...rows] = readDelimited(
      await readFile(path.join(MANDI_DATA, 'reference/lgd_districts_2022.csv'), 'utf8'),
    );
    const places = rows.map(({ cells: [, state, , district] }) => [
      state,
      recogniseDistrict(recogniseState(state), district),
      district,
    ]);
    expect(places.filter(([, ours]) => !ours)).toEqual([]);
    expect(new Set(places.map(([state, ours]) => state + ours)).size).toBe(rows.length);
  });

  test('July gives the known medians, and joins the series of April', async () => {
    const summaryOf = async (name, query = '') => admin.get(`/commodities/${await idOf(name)}/summary${query}`);
    for (const file of [APRIL, JULY[0]]) await send(file, { dryRun: false });
    for (const [name, spot] of Object.entries({ Wheat: 2468, Mustard: 7252.5, Chana: 5670, Potato: 1206 })) {
      expect.soft((await summaryOf(name)).spot.price).toBe(spot);
    }
    for (const file of JULY.slice(1)) await send(file, { dryRun: false });

    // Hubballi, Sindi (Selu) and Narwal Jammu each report under two names in this week, and count once.
    for (const [name, spot, spotMandis, level, levelMandis] of [
      ['Wheat', 2500.05, 509, 2500, 756],
      ['Mustard', 7350, 161, 7300, 309],
      ['Chana', 5882.5, 222, 5750, 396],
      ['Potato', 1200, 598, 1200, 801],
    ]) {
      expect.soft(await summaryOf(name)).toMatchObject({
        spot: { price: spot, mandiCount: spotMandis, date: '2026-07-24' },
        level: { price: level, mandiCount: levelMandis },
      });
    }

    const [indore] = (await admin.get('/mandis?q=Indore')).items;
    const { items } = await admin.get(`/prices?commodityId=${await idOf('Soybean')}&mandiId=${indore.id}`);
    expect(items[0]).toMatchObject({
      date: '2026-07-24',
      minPrice: 6600,
      modalPrice: 7145,
      maxPrice: 7145,
      change: 905,
    });
    expect((await summaryOf('Soybean', `?mandiId=${indore.id}`)).performance.week).toBe(-2.99);
    const april = items.find(({ date, variety }) => date === '2025-04-25' && variety === items[0].variety);
    expect(april.modalPrice).toBe(4275);
  });
});
