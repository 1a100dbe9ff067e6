import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { addDays } from '@tarazu/domain/days';
import { AS_FILE } from '@tarazu/domain/desk';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { inOneStep, levelHistory, openPriceBatch } from '..';

const TODAY = '2026-07-24';

describe.each(['postgres', 'embedded'])('a large batch on the %s database', (database) => {
  const server = useServer({ database });

  test('shows nothing while it is written, nothing if it fails, and all at once if it does not', async () => {
    server.setTime(`${TODAY}T12:00+05:30`);
    const { platform } = server;
    const reader = await server.addUser();
    const [old, fresh, here, there] = await Promise.all(
      [addCommodity, addCommodity, addMandi, addMandi].map((add) => add(server)),
    );
    const days = (commodityId, mandiId, ago, rupees) =>
      ago.map((back) => priceRow(commodityId, mandiId, addDays(TODAY, -back), rupees));
    await loadPrices(server, days(old, here, [30, 3, 2], 2000));
    const slices = [days(old, here, [2, 1], 2500), days(fresh, here, [0], 900), days(old, there, range(40), 2700)];

    let asked = 0;
    const paths = [old, fresh].flatMap((id) => [
      ...['prices', 'prices/latest'].map((list) => `/${list}?commodityId=${id}`),
      ...['summary?', 'chart?', 'chart?variety=', `history?mandiId=${here}`, 'discovery?'].map(
        (part) => `/commodities/${id}/${part}`,
      ),
    ]);
    // A new address each time, so that no reply is a stored one.
    const look = () =>
      Promise.all([levelHistory(platform.db, old), ...paths.map((path) => reader.get(`${path}&asked=${asked++}`))]);
    const before = await look();

    async function save(conclude) {
      const batch = { ...AS_FILE, batchId: await openPriceBatch(platform, null) };
      async function* watched() {
        for (const slice of slices) {
          yield slice;
          // A change to the catalogue makes the process read every series afresh.
          await addMandi(server);
          expect(await look()).toEqual(before);
        }
      }
      return inOneStep(platform, { batch, rowCount: 1_000_000, slices: watched(), conclude });
    }

    await expect(save(() => Promise.reject(new Error('The disk is full')))).rejects.toThrow('The disk is full');
    expect(await look()).toEqual(before);
    await save();
    expect(
      (await reader.get(`/prices?commodityId=${old}&mandiId=${here}`)).items.map(({ modalPrice }) => modalPrice),
    ).toEqual([2500, 2500, 2000, 2000]);
    expect((await reader.get(`/commodities/${old}/summary`)).level).toEqual({ price: 2600, mandiCount: 2 });
    expect((await reader.get(`/commodities/${fresh}/discovery`)).mandiMedian).toBe(900);
  });
});
