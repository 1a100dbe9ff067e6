import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { addDays } from '@tarazu/domain/days';
import { runCommand } from '#test/command';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { refreshOutlooksJob } from '.';

const TODAY = '2026-06-30';
const server = useServer();

async function onDay(offset) {
  server.setTime(`${addDays(TODAY, offset)}T12:00:00+05:30`);
  await refreshOutlooksJob.run(server.platform, {});
}

/** A series that swings between ₹5,000 and ₹5,200 and ends today on ₹5,000. */
async function series(reports) {
  const [commodity, mandi, user] = await Promise.all([addCommodity(server), addMandi(server), server.addUser()]);
  const row = (offset, rupees) => priceRow(commodity, mandi, addDays(TODAY, offset), rupees, { variety: 'Desi' });
  await loadPrices(
    server,
    range(reports).map((back) => row(-back, 5000 + (back % 3) * 100)),
  );
  return {
    commodity,
    report: (offset, rupees) => loadPrices(server, [row(offset, rupees)]),
    outlooks: async (query = `mandiId=${mandi}`) =>
      (await user.get(`/commodities/${commodity}/outlooks?${query}`)).items,
  };
}

test('a series and the level get an outlook at the 61st report, and a correction refreshes it', async () => {
  const { report, outlooks } = await series(60);
  await onDay(0);
  expect(await outlooks()).toEqual([]);

  await report(-60, 5000);
  await onDay(0);
  const same = { basePrice: 5000, middle: 5000, direction: 'flat', modelled: false, trial: null, record: null };
  expect(await outlooks()).toMatchObject([{ ...same, horizonDays: 7, variety: 'Desi', targetDate: '2026-07-07' }]);
  expect(await outlooks('')).toMatchObject([{ ...same, variety: null }]);

  await report(0, 5050);
  await onDay(0);
  expect(await outlooks()).toMatchObject([{ basePrice: 5050 }]);
});

test('an outlook is scored once its horizon has passed, and the score follows a correction', async () => {
  const { report, outlooks } = await series(120);
  await onDay(0);
  await onDay(8);
  expect((await outlooks())[0].record).toBeNull();

  await report(8, 5100);
  await onDay(9);
  const record = { forecasts: 1, inRange: 1, averageMiss: 100, lastPriceMiss: 100 };
  expect(await outlooks()).toMatchObject([{ record }, { horizonDays: 30, record: null }]);

  await report(8, 9000);
  await onDay(10);
  expect((await outlooks())[0].record).toEqual({ forecasts: 1, inRange: 0, averageMiss: 4000, lastPriceMiss: 4000 });
});

test('old prices loaded late add nothing to the record', async () => {
  const { report, outlooks } = await series(120);
  await onDay(40);
  await report(7, 5000);
  await onDay(41);
  expect(await outlooks()).toMatchObject([{ baseDate: '2026-07-07', record: null }, { record: null }]);
});

test('`tarazu backtest` prints a result for each commodity', async () => {
  const { commodity } = await series(100);
  const { stdout } = await runCommand(
    ['backtest', '--from', '2026-01-01', '--horizon', '7', '--json'],
    server.environment,
  );
  expect(JSON.parse(stdout)).toContainEqual({
    commodity,
    forecasts: 33,
    mae: 133.33,
    naiveMae: 133.33,
    coverage: expect.any(Number),
    years: [{ year: 2026, forecasts: 33, coverage: expect.any(Number) }],
    directions: { right: 0, wrong: 0 },
  });
});
