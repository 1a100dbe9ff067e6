import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '@tarazu/domain/days';
import { addCommodity, addMandi, loadPrices } from '#test/prices';
import { useServer } from '#test/useServer';
import { levelsOn, movePrices, rebuildStaleDays, undoPriceBatch } from '.';

const server = useServer();

const FIRST_DAY = '2026-01-01';
const DAYS = Array.from({ length: 100 }, (_, index) => addDays(FIRST_DAY, index));
const FIGURES = ['minPrice', 'modalPrice', 'maxPrice'];

// The plain formulas, written without the product's code.

function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  return Math.round((sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2);
}

const distinct = (values) => [...new Set(values)];
const keyOf = ({ mandiId, variety, date }) => `${mandiId} ${variety.trim().toLowerCase()} ${date}`;
const byKey = (a, b) => keyOf(a).localeCompare(keyOf(b));

function merged(parts) {
  const arrivals = parts.map((part) => part.arrivalsTonnes).filter((tonnes) => tonnes !== null);
  return {
    minPrice: Math.min(...parts.map((part) => part.minPrice)),
    modalPrice: median(parts.map((part) => part.modalPrice)),
    maxPrice: Math.max(...parts.map((part) => part.maxPrice)),
    arrivalsTonnes: arrivals.length > 0 ? arrivals.reduce((a, b) => a + b) : null,
  };
}

/** The points left by saving these batches in turn. */
function replay(batches) {
  const quotes = new Map();
  for (const batch of batches) {
    for (const key of distinct(batch.map(keyOf))) {
      const identity = (row) => row.grade || JSON.stringify(merged([row]));
      const said = [...new Map(batch.filter((row) => keyOf(row) === key).map((row) => [identity(row), row])).values()];
      const before = quotes.get(key) ?? [];
      const isMend = said.every((row) => row.grade && before.some((old) => old.grade === row.grade));
      const kept = before.filter((old) => isMend && old.grade && said.every((row) => row.grade !== old.grade));
      const withArrivals = said.map((row) => {
        const replaced = before.filter(
          (old) => !kept.includes(old) && (said.length === 1 || old.identity === identity(row)),
        );
        return {
          ...row,
          identity: identity(row),
          arrivalsTonnes: row.arrivalsTonnes ?? merged(replaced).arrivalsTonnes,
        };
      });
      quotes.set(key, [...kept, ...withArrivals]);
    }
  }
  return [...quotes.values()].map((parts) => ({ ...parts[0], ...merged(parts) }));
}

function mandisOn(points, date) {
  const ofDay = points.filter((point) => point.date === date);
  const ids = distinct(ofDay.map((point) => point.mandiId));
  return ids.map((id) => [id, merged(ofDay.filter((point) => point.mandiId === id))]);
}

function levelOn(points, date) {
  const latest = new Map([-6, -5, -4, -3, -2, -1, 0].flatMap((back) => mandisOn(points, addDays(date, back))));
  return latest.size > 0 ? median([...latest.values()].map((mandi) => mandi.modalPrice)) : null;
}

const paise = (rupees) => (rupees === null ? null : Math.round(rupees * 100));

async function readAll(user, path, cursor = '') {
  const page = await user.get(`${path}&limit=17&cursor=${cursor}`);
  const items = page.items.map((item) => ({
    ...Object.fromEntries([...FIGURES, 'change'].map((field) => [field, paise(item[field])])),
    arrivalsTonnes: item.arrivalsTonnes,
    mandiId: item.mandiId,
    variety: item.variety ?? '',
    date: item.date,
  }));
  return page.nextCursor ? [...items, ...(await readAll(user, path, page.nextCursor))] : items;
}

/** Holds all that is stored or cached about a commodity to its points, and returns them. */
async function expectSummariesRight(user, commodityId) {
  const points = await readAll(user, `/prices?commodityId=${commodityId}`);
  const dates = points.map((point) => point.date);
  expect(dates).toEqual([...dates].sort().reverse());

  const seriesOf = (point) => points.filter((other) => keyOf({ ...other, date: point.date }) === keyOf(point));
  for (const point of points) {
    const previous = seriesOf(point).find((other) => other.date < point.date);
    expect(point.change).toBe(previous ? point.modalPrice - previous.modalPrice : null);
  }
  expect(await readAll(user, `/prices/latest?commodityId=${commodityId}`)).toEqual(
    points.filter((point) => seriesOf(point)[0] === point),
  );

  const priced = distinct(dates).sort();
  const across = (field) => priced.map((date) => median(mandisOn(points, date).map(([, day]) => day[field])) / 100);
  expect(await user.get(`/commodities/${commodityId}/chart`)).toMatchObject({
    min: across('minPrice'),
    modal: across('modalPrice'),
    max: across('maxPrice'),
    arrivals: priced.map((date) => merged(points.filter((point) => point.date === date)).arrivalsTonnes),
    mandiCount: priced.map((date) => mandisOn(points, date).length),
  });
  expect(
    await levelsOn(
      server.platform.db,
      DAYS.map((date) => ({ commodityId, date })),
    ),
  ).toEqual(DAYS.map((date) => levelOn(points, date)));

  const desi = points.filter((point) => /desi/i.test(point.variety));
  const desiDates = distinct(desi.map((point) => point.date)).sort();
  const desiChart = await user.get(`/commodities/${commodityId}/chart?variety=desi`);
  expect(desiChart.level).toEqual(desiDates.map((date) => levelOn(desi, date) / 100));
  return points;
}

function expectSamePoints(actual, expected) {
  const shown = (points) => [...points].sort(byKey).map((point) => [keyOf(point), merged([point])]);
  expect(shown(actual)).toEqual(shown(expected));
}

const draftRow = fc.record({
  commodity: fc.nat(1),
  mandi: fc.nat(3),
  variety: fc.constantFrom('', 'Desi', ' DESI', 'Kabuli'),
  grade: fc.constantFrom('', 'FAQ', 'Non-FAQ'),
  // Mostly a few days, so that rows clash; sometimes far apart, so that there are gaps and long spans.
  day: fc.oneof(fc.integer({ min: 40, max: 42 }), fc.integer({ min: 35, max: 50 }), fc.nat(90)),
  modalPrice: fc.integer({ min: 1000, max: 9999 }),
  spread: fc.nat(900),
  arrivalsTonnes: fc.option(fc.nat(500)),
});
const draftBatch = fc.oneof(
  fc.array(draftRow, { minLength: 1, maxLength: 2 }),
  fc.array(draftRow, { minLength: 30, maxLength: 70 }),
);

async function newMarket() {
  const commodityIds = await Promise.all([0, 1].map(() => addCommodity(server)));
  const mandiIds = await Promise.all([0, 1, 2, 3].map(() => addMandi(server)));
  const toRow = ({ commodity, mandi, day, spread, ...rest }) => ({
    ...rest,
    commodityId: commodityIds[commodity],
    mandiId: mandiIds[mandi],
    date: DAYS[day],
    minPrice: rest.modalPrice - spread,
    maxPrice: rest.modalPrice + 2 * spread,
  });
  return { commodityIds, mandiIds, toRow, user: await server.addUser() };
}

const only = (commodityId, rows) => rows.filter((row) => row.commodityId === commodityId);
const runs = (numRuns) => ({ numRuns, seed: 20_260_724, endOnFailure: true });

test('after any entries, corrections, back-dating and undo, prices are as if the undone had never been', async () => {
  const step = fc.oneof({ arbitrary: draftBatch, weight: 2 }, { arbitrary: fc.nat(), weight: 1 });
  const property = fc.asyncProperty(fc.array(step, { minLength: 7, maxLength: 9 }), async (steps) => {
    const { commodityIds, toRow, user } = await newMarket();
    const standing = [];
    for (const step of steps) {
      if (Array.isArray(step)) standing.push({ rows: step.map(toRow), id: await loadPrices(server, step.map(toRow)) });
      else if (standing.length > 0)
        await undoPriceBatch(server.platform, standing.splice(step % standing.length, 1)[0].id);
      for (const id of commodityIds) {
        expectSamePoints(await expectSummariesRight(user, id), replay(standing.map(({ rows }) => only(id, rows))));
      }
    }
  });
  await fc.assert(property, runs(6));
});

test('summaries are right when days arrive in order, which reads no stored points', async () => {
  const property = fc.asyncProperty(fc.array(draftRow, { minLength: 120, maxLength: 150 }), async (drafts) => {
    const { commodityIds, toRow, user } = await newMarket();
    const rows = [...drafts].sort((a, b) => a.day - b.day).map(toRow);
    while (rows.length > 0) await loadPrices(server, rows.splice(0, 7));
    for (const id of commodityIds) await expectSummariesRight(user, id);
  });
  await fc.assert(property, runs(3));
});

test('summaries are right when imports, entries, undos and reads all run at once', async () => {
  const property = fc.asyncProperty(fc.array(draftBatch, { minLength: 8, maxLength: 8 }), async (drafts) => {
    const { commodityIds, toRow } = await newMarket();
    const analyst = await server.addUser({ staffRole: 'analyst' });
    const batches = drafts.map((batch) => batch.map(toRow));
    await Promise.all(
      batches.flatMap((rows, index) => [
        loadPrices(server, rows).then((id) => index % 3 === 0 && undoPriceBatch(server.platform, id)),
        analyst.post('/prices', { ...rows[0], date: DAYS[41], confirmed: true }),
        analyst.get(`/commodities/${rows[0].commodityId}/chart`),
      ]),
    );
    for (const id of commodityIds) {
      const kept = batches.flatMap((rows, index) => [{ ...rows[0], date: DAYS[41] }, ...(index % 3 === 0 ? [] : rows)]);
      const points = await expectSummariesRight(analyst, id);
      expect(points.map(keyOf).sort()).toEqual(distinct(only(id, kept).map(keyOf)).sort());
    }
  });
  await fc.assert(property, runs(4));
});

test('merging mandis and then commodities keeps every price but the loser of a clash', async () => {
  const property = fc.asyncProperty(fc.array(draftRow, { minLength: 90, maxLength: 120 }), async (drafts) => {
    const { commodityIds, mandiIds, toRow, user } = await newMarket();
    const rows = drafts.map(toRow);
    const batchIds = [await loadPrices(server, rows), await loadPrices(server, rows)];
    let expected = commodityIds.flatMap((id) => replay([only(id, rows)]));

    for (const [field, [into, from]] of [
      ['mandiId', mandiIds],
      ['commodityId', commodityIds],
    ]) {
      await movePrices(server.platform, { field, fromId: from, intoId: into }, async () => {});
      await rebuildStaleDays(server.platform);
      const moved = expected.filter((point) => point[field] === from).map((point) => ({ ...point, [field]: into }));
      const stayed = expected.filter((point) => point[field] !== from);
      expected = [...new Map([...moved, ...stayed].map((point) => [point.commodityId + keyOf(point), point])).values()];
      for (const id of commodityIds) expectSamePoints(await expectSummariesRight(user, id), only(id, expected));
    }

    for (const id of batchIds) await undoPriceBatch(server.platform, id);
    expect(await expectSummariesRight(user, commodityIds[0])).toEqual([]);
  });
  await fc.assert(property, runs(3));
});
