import { rm } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, onTestFinished, test } from 'vitest';

import { openInstall, readSettings } from '@tarazu/server';
import { temporaryFolder } from '#test/harness';
import { SOURCE_LAYOUT } from '#test/layout';
import { createDatabase } from '#test/postgres';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { restoreBackup, writeBackup } from '#workflows/backup';
import { currentBoard } from './board';

const DAY = '2026-07-24';
const SERIES = 'select id from price_series where commodity_id = $1';
const MANDI = 'select mandi_id from price_series where commodity_id = $1';

async function pricedCommodity(server) {
  const id = await addCommodity(server);
  await loadPrices(server, [priceRow(id, await addMandi(server), DAY, 2300)]);
  return id;
}

const modalOn = (board, id) => board.priced.get(id).series[0].modalPrice;
const setModal = (client, id, paise) =>
  client.query('update price_series set modal_price = $2 where commodity_id = $1', [id, paise]);

describe.each(['postgres', 'embedded'])('on %s, the very next reply shows', (database) => {
  const server = useServer({ database });
  const [latest, points, summary] = [
    '/prices/latest?commodityId=ID',
    '/prices?commodityId=ID',
    '/commodities/ID/summary',
  ];

  test.each([
    ['update price_series set modal_price = 231000 where commodity_id = $1', latest, { items: [{ modalPrice: 2310 }] }],
    [
      `update price_points set modal_price = 231000 where series_id in (${SERIES})`,
      points,
      { items: [{ modalPrice: 2310 }] },
    ],
    [`delete from price_points where series_id in (${SERIES})`, points, { items: [] }],
    [
      'update price_series set modal_price = 231000 where commodity_id = $1',
      `${latest}&q=pradesh`,
      { items: [{ modalPrice: 2310 }] },
    ],
    [
      `update price_series set variety = 'Lokwan', variety_key = 'lokwan' where commodity_id = $1`,
      `${latest}&q=lokwan`,
      { items: [{ variety: 'Lokwan' }], match: 'exact' },
    ],
    ['truncate price_points', points, { items: [] }],
    ['update price_days set level = 231000 where commodity_id = $1', summary, { level: { price: 2310 } }],
    [
      'update variety_days set level = 231000 where commodity_id = $1',
      `${summary}?variety=`,
      { level: { price: 2310 } },
    ],
    [
      `insert into support_prices values (default, $1, 'Rabi', '2020-01-01', 231000)`,
      summary,
      { msp: { price: 2310 } },
    ],
    [`update commodities set name_hi = 'गेहूँ' where id = $1`, latest, { items: [{ commodityNameHi: 'गेहूँ' }] }],
    [`update mandis set name = 'Mhow' where id in (${MANDI})`, latest, { items: [{ mandiName: 'Mhow' }] }],
    [
      `insert into mandis (name, state, district) values ('Kota', 'Rajasthan', 'Kota')`,
      '/mandis?q=kota',
      { items: [{ name: 'Kota' }] },
    ],
  ])('%s', async (statement, address, expected) => {
    const [user, id] = [await server.addUser(), await pricedCommodity(server)];
    const read = () => user.get(address.replace('ID', id));
    expect(await read()).not.toMatchObject(expected);
    await server.platform.engine.pool.query(statement, statement.includes('$1') ? [id] : []);
    expect(await read()).toMatchObject(expected);
  });
});

describe('the board', () => {
  const server = useServer();

  test('follows writers of different commodities, who need not wait, in the order of their commits', async () => {
    const { platform } = server;
    const [slow, quick] = [await pricedCommodity(server), await pricedCommodity(server)];
    const meanwhile = await platform.transaction(async (tx) => {
      await setModal(tx.client, slow, 231_000);
      await setModal(platform.engine.pool, quick, 232_000);
      return currentBoard(platform);
    });
    const after = await currentBoard(platform);
    expect([modalOn(meanwhile, slow), modalOn(meanwhile, quick), modalOn(after, slow)]).toEqual([
      230_000, 232_000, 231_000,
    ]);
    expect(after.priced.get(quick)).toBe(meanwhile.priced.get(quick));
  });

  test('is refreshed again for a reader who comes after a write that the refresh under way has missed', async () => {
    const { platform } = server;
    const { pool } = platform.engine;
    const id = await pricedCommodity(server);
    await currentBoard(platform);
    await addMandi(server);
    const boards = await platform.transaction(async (tx) => {
      await tx.client.query('lock former_mandis');
      const early = currentBoard(platform);
      const waiting = `select from pg_locks where relation = 'former_mandis'::regclass and not granted`;
      await expect.poll(async () => (await pool.query(waiting)).rowCount).toBe(1);
      await setModal(pool, id, 231_000);
      return [early, currentBoard(platform)];
    });
    const [early, late] = await Promise.all(boards);
    expect(late.version).toBeGreaterThan(early.version);
  });

  test('still follows writes after a restore', async () => {
    const id = await pricedCommodity(server);
    const DATA_DIR = await temporaryFolder();
    const archive = path.join(DATA_DIR, 'backup.tar.gz');
    await writeBackup(server.platform, archive);
    const settings = readSettings({ DATABASE_URL: await createDatabase(), DATA_DIR });
    const restored = await openInstall({ settings, layout: SOURCE_LAYOUT });
    onTestFinished(() => restored.close().then(() => rm(DATA_DIR, { recursive: true })));
    await restoreBackup(restored, archive);

    expect(modalOn(await currentBoard(restored), id)).toBe(230_000);
    await setModal(restored.engine.pool, id, 231_000);
    expect(modalOn(await currentBoard(restored), id)).toBe(231_000);
  });
});
