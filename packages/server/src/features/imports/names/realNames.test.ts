import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { groupBy, minBy, range, sumBy, uniqBy } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { readDelimited } from '@tarazu/domain/delimited';
import { distanceKm } from '@tarazu/domain/places';
import { soundKey } from '@tarazu/domain/search';
import { MandiFinder, mandiKey, recogniseState } from '#features/catalogue';
import { currentBoard, searchPrices } from '#features/prices';
import { fileForm } from '#test/imports';
import { HAS_MANDI_DATA, MANDI_DATA } from '#test/layout';
import { useServer } from '#test/useServer';
import { readAddress } from './addresses';

describe.skipIf(!HAS_MANDI_DATA)('the national files of three years', { timeout: 300_000 }, () => {
  const server = useServer();
  const read = (file) => readFile(path.join(MANDI_DATA, file));
  const select = async (query) => (await server.platform.engine.pool.query(query)).rows;
  let analyst, board, july;
  const reports = [];

  beforeAll(async () => {
    analyst = await server.addUser({ staffRole: 'analyst' });
    for (const day of ['datagov_2025-04-25_x0020', ...range(17, 25).map((date) => `krashimitra_2026-07-${date}`)]) {
      reports.push(await analyst.post('/prices/bulk', fileForm(await read(`daily/${day}.csv`))));
    }
    const admin = await server.addUser({ staffRole: 'admin' });
    const columns = 'state,district,mandi,commodity,variety,grade,date,min,max,modal';
    await admin.post(
      '/prices/bulk',
      fileForm(await read('daily/datagov_2024-02-07_noheader.csv'), { columns, createMissing: true }),
    );
    board = await currentBoard(server.platform);
    july = [...board.priced.values()].flatMap(({ series }) => series).filter(({ latestDate }) => latestDate > '2026');
  }, 600_000);

  test('load for an analyst on an empty install', () => {
    expect(reports.flatMap(({ unmatchedNames }) => unmatchedNames)).toEqual([]);
  });

  test('leave at most ten mandis that sound alike in a state and never report on one day', async () => {
    const reported = await select(`
      select name, state, district, array_agg(distinct date::text) as days
      from mandis join price_series on mandi_id = mandis.id join price_points on series_id = price_series.id group by mandis.id`);
    const split = Object.values(groupBy(reported, ({ name, state }) => state + soundKey(mandiKey(name)))).filter(
      (alike) =>
        alike.length > 1 && new Set(alike.flatMap(({ days }) => days)).size === sumBy(alike, ({ days }) => days.length),
    );
    expect(split.length).toBeLessThanOrEqual(10);
  });

  test('join no spelling to a mandi in another town', async () => {
    const { catalogue } = board;
    const finder = new MandiFinder(catalogue);
    const [, ...rows] = readDelimited(String(await read('reference/mandi_towns.csv')));
    const astray = rows.filter(({ cells: [state, district, name, , lat, lon] }) => {
      const [mandi] = finder.candidatesFor(readAddress(finder, name, district, recogniseState(state))).mandis;
      const position = catalogue.positionOf(mandi.id);
      return lat && position && distanceKm(position, { lat: Number(lat), lon: Number(lon) }) > 10;
    });
    expect(astray.map(({ cells }) => cells[2])).toEqual([]);
  });

  test('show a Hindi reader no Latin word in July, and a guessed one in under 1% of rows', async () => {
    const points = await select(
      `select series_id, count(*)::int from price_points where date > '2026-01-01' group by 1`,
    );
    const rowsOf = new Map(points.map((row) => [row.series_id, row.count]));
    const rowsIn = (series) => sumBy(series, ({ id }) => rowsOf.get(id));
    const guessed = july.filter(
      ({ commodity, mandi, variety }) =>
        commodity.needsHindiName || mandi.needsHindiName || board.catalogue.varietyInHindi(variety).source === 'sound',
    );
    expect(
      july.filter(({ commodity, mandi, varietyHi }) =>
        /[a-z]/i.test([commodity.nameHi, mandi.nameHi, varietyHi].join()),
      ).length,
    ).toBe(0);
    expect(rowsIn(guessed) / rowsIn(july)).toBeLessThan(0.01);
  });

  test.each([
    ['आलू आगरा', 'exact', { commodityName: 'Potato', mandiName: 'Agra' }],
    ['गेंहू', 'exact', { commodityName: 'Wheat' }],
    ['महू', 'exact', { mandiName: 'Mhow' }],
    ['जावरा', 'exact', { mandiName: 'Jaora' }],
    ['शरबती', 'exact', { varietyHi: 'शरबती' }],
    ['hubli onion', 'exact', { mandiName: 'Hubballi' }],
    ['soyabin devas', 'near', { commodityName: 'Soybean', mandiName: 'Dewas' }],
    ['मन्दसोर लसुन', 'near', { commodityName: 'Garlic', mandiName: 'Mandsaur' }],
  ])('answer %s as %s', async (q, match, first) => {
    expect(await analyst.get(`/prices/latest?limit=1&q=${q}`)).toMatchObject({ match, items: [first] });
  });

  // Last, since it holds the thread for longer than an idle connection lives.
  test.each(['name', 'nameHi'])('find 99 in 100 crop and mandi pairs first by %s, in either order', (field) => {
    const shown = ({ commodity, mandi }) => [commodity[field], mandi[field]];
    const pairs = uniqBy(july.map(shown), String);
    for (const order of [(pair) => pair, (pair) => pair.toReversed()]) {
      const missed = pairs.filter((pair) => {
        const ranks = [...searchPrices(board, order(pair).join(' ')).ranks];
        const best = minBy(ranks, ([, rank]) => rank);
        return !best || ranks.some(([series, rank]) => rank === best[1] && String(shown(series)) !== String(pair));
      });
      expect(missed.length / pairs.length).toBeLessThan(0.01);
    }
  });
});
