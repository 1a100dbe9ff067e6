import { randomUUID } from 'node:crypto';

import { omit, pick, range } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { separatePrices } from '#features/imports';
import { rekeySeries } from '#features/prices';
import { fileForm, finishImport } from '#test/imports';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';

const server = useServer();
let admin, steadyMandis;
beforeAll(async () => {
  admin = await server.addUser({ staffRole: 'admin' });
  steadyMandis = await Promise.all(range(4).map(() => addMandi(server)));
});

const HEADER = 'State,District,Market,Commodity,Date,Min,Max,Modal,Arrivals (Tonnes),Grade';

const quote = {
  commodity: fc.nat(1),
  mandi: fc.nat(2),
  date: fc.constantFrom('2025-04-24', '2025-04-25'),
  modal: fc.constantFrom(2000, 2150, 2400),
  arrivals: fc.option(fc.nat(9), { freq: 2 }),
};
/** A slip is held whatever else is stored, and no other row ever is: steady days and mandis outweigh confirmed slips. */
const fileRow = fc.record({
  ...quote,
  grade: fc.constantFrom('FAQ', 'Non-FAQ', ''),
  isSlip: fc.nat(4).map((one) => one === 4),
});
const act = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      rows: fc.array(fileRow, { minLength: 6, maxLength: 12 }),
      hasGrades: fc.boolean(),
      answers: fc.record({ otherGrades: fc.constantFrom('add', 'replace'), replaceTyped: fc.boolean() }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ typed: fc.record(quote) }) },
  { weight: 2, arbitrary: fc.record({ confirms: fc.record({ parity: fc.nat(1), replaceTyped: fc.boolean() }) }) },
  { weight: 1, arbitrary: fc.record({ list: fc.constantFrom('mandis', 'mandis', 'commodities'), from: fc.nat(5) }) },
);
/** `undoneAfter` is how many later acts happen before its undo. */
const story = fc.array(fc.record({ act, undoneAfter: fc.option(fc.nat(8), { freq: 2 }) }), {
  minLength: 10,
  maxLength: 12,
});

/** `chosen` has the slips that each confirming act took, so that a second world takes the same. */
async function newWorld(chosen) {
  const names = {
    commodities: await Promise.all(range(2).map(() => addCommodity(server))),
    mandis: await Promise.all(range(3).map(() => addMandi(server))),
  };
  const everywhere = [...names.mandis, ...steadyMandis];
  await loadPrices(
    server,
    names.commodities.flatMap((id) =>
      everywhere.flatMap((mandiId) => range(21, 24).map((day) => priceRow(id, mandiId, `2025-04-${day}`, 2200))),
    ),
  );
  /** What each has been merged into. */
  const ids = structuredClone(names);

  /** Gives the act's undo, if it has one. */
  async function perform({ rows, hasGrades, answers, typed, list, from, confirms }, at) {
    if (confirms) {
      const { items } = await admin.get('/held-prices?limit=200');
      const waiting = new Map(items.map(({ id, price }) => [price.modalPrice, id]));
      chosen[at] ??= [...waiting.keys()].filter((slip) => slip % 2 === confirms.parity);
      const ids = chosen[at].flatMap((slip) => waiting.get(slip) ?? []);
      const { replaceTyped } = confirms;
      if (ids.length > 0) await admin.post('/held-prices/decisions', { decision: 'confirm', ids, replaceTyped });
      return undefined;
    }
    if (list) {
      const [fromId, intoId] = [from, from + 1].map((place) => ids[list][place % ids[list].length]);
      if (fromId !== intoId) await admin.post(`/${list}/${fromId}/merge`, { intoId });
      ids[list] = ids[list].map((id) => (id === fromId ? intoId : id));
      return undefined;
    }
    if (typed) {
      const { commodity, mandi, date, modal, arrivals } = typed;
      const figures = { minPrice: modal - 50, modalPrice: modal, maxPrice: modal + 50, arrivalsTonnes: arrivals };
      await admin.post('/prices', {
        commodityId: names.commodities[commodity],
        mandiId: names.mandis[mandi],
        date,
        ...figures,
      });
      const {
        rows: [{ id }],
      } = await server.platform.engine.pool.query('select max(id) as id from price_batches');
      return () => admin.delete(`/price-entries/${id}`);
    }
    const lines = rows.map(({ commodity, mandi, date, modal, arrivals, grade, isSlip }, line) => {
      const figures = Array(3).fill(isSlip ? 200_000 + at * 100 + line : modal);
      return [
        'Madhya Pradesh',
        'Indore',
        names.mandis[mandi],
        names.commodities[commodity],
        date,
        ...figures,
        arrivals,
        grade,
      ].join();
    });
    const file = [HEADER, ...lines].map((line) => (hasGrades ? line : line.replace(/,[^,]*$/, ''))).join('\n');
    const { importId, rejected } = await admin.post('/prices/bulk', fileForm(file, answers));
    expect(rejected).toBe(0);
    return () => finishImport(admin, importId, 'undo');
  }

  /** All that anyone can see, with each id replaced by its place. */
  async function look() {
    const byPlace = (value) =>
      [...names.commodities, ...names.mandis].reduce(
        (text, id, place) => text.replaceAll(id, place),
        JSON.stringify(value),
      );
    const seen = [];
    for (const id of new Set(ids.commodities)) {
      for (const list of ['prices', 'prices/latest']) {
        seen.push(
          ...(await admin.get(`/${list}?commodityId=${id}`)).items.map((point) => ({
            ...omit(point, ['id']),
            entryId: !!point.entryId,
          })),
        );
      }
      seen.push(await admin.get(`/commodities/${id}/chart`));
    }
    const { items: held } = await admin.get('/held-prices?limit=200');
    seen.push(...held.map((row) => pick(row, ['price', 'standing'])));
    if (held.length > 0)
      await admin.post('/held-prices/decisions', { decision: 'discard', ids: held.map(({ id }) => id) });
    return seen.map(byPlace).sort();
  }
  return { perform, look };
}

test('any order of imports, corrections, confirms, merges and undos equals the same acts without the undone ones', async () => {
  let confirmed = 0;
  const property = fc.asyncProperty(story, async (steps) => {
    const isUndone = ({ act, undoneAfter }) => !act.list && !act.confirms && undoneAfter !== null;
    const chosen = [];
    const lived = await newWorld(chosen);
    const undos = [];
    for (const [at, step] of steps.entries()) {
      const undo = await lived.perform(step.act, at);
      if (isUndone(step)) undos.push({ undo, due: Math.min(at + step.undoneAfter, steps.length - 1) });
      for (const { undo: now } of undos.filter(({ due }) => due === at)) await now();
    }
    confirmed += chosen.flat().length;
    const afterUndos = await lived.look();

    const plain = await newWorld(chosen);
    for (const [at, step] of steps.entries()) if (!isUndone(step)) await plain.perform(step.act, at);
    expect(afterUndos).toEqual(await plain.look());
  });
  await fc.assert(property, { numRuns: 12, seed: 20_250_425, endOnFailure: true });
  expect(confirmed).toBeGreaterThan(10);
}, 240_000);

const pointsOf = async (commodityId) => (await admin.get(`/prices?commodityId=${commodityId}`)).items;

test('prices that came by a join go to their own mandi when it is taken back, and uncover those they replaced', async () => {
  const [commodityId, fromId, intoId] = await Promise.all([
    addCommodity(server),
    addMandi(server, { name: 'A' }),
    addMandi(server, { name: 'B' }),
  ]);
  const origin = randomUUID();
  await loadPrices(server, [priceRow(commodityId, fromId, '2025-04-24', 2000)]);
  await loadPrices(
    server,
    ['2025-04-24', '2025-04-25'].map((date) => priceRow(commodityId, fromId, date, 3000, { origin })),
  );
  await separatePrices(server.platform, { origin, fromId, intoId });
  expect(await pointsOf(commodityId)).toMatchObject([
    { mandiId: intoId, modalPrice: 3000 },
    { mandiId: fromId, modalPrice: 2000 },
    { mandiId: intoId, modalPrice: 3000 },
  ]);
  expect((await admin.get(`/commodities/${commodityId}/summary`)).level).toEqual({ price: 2500, mandiCount: 2 });
});

test('series that an earlier release keyed apart are joined at start', async () => {
  const [commodityId, mandiId] = await Promise.all([addCommodity(server), addMandi(server)]);
  await loadPrices(server, [priceRow(commodityId, mandiId, '2025-04-24', 2000, { variety: 'Lok 1' })]);
  await server.platform.engine.pool.query(`update price_series set variety_key = variety where commodity_id = $1`, [
    commodityId,
  ]);
  await loadPrices(server, [priceRow(commodityId, mandiId, '2025-04-25', 2100, { variety: 'LOK1' })]);
  await rekeySeries(server.platform);
  expect(await pointsOf(commodityId)).toMatchObject([{ variety: 'Lok 1', change: 100 }, { change: null }]);
  expect((await admin.get(`/commodities/${commodityId}/chart?variety=lok1`)).modal).toEqual([2000, 2100]);
});
