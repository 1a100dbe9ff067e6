import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';

import { fileForm, finishImport, priceFile } from '#test/imports';
import { useServer } from '#test/useServer';

const server = useServer();
/** A Friday. */
const DAY = '2025-04-25';
let admin, analyst, farmer, indore, mhow;

beforeAll(async () => {
  server.setTime(`${DAY}T18:00+05:30`);
  [admin, analyst, farmer] = await Promise.all(
    ['admin', 'analyst', 'none'].map((staffRole) => server.addUser({ staffRole })),
  );
  const place = { state: 'Madhya Pradesh', district: 'Indore' };
  indore = (await admin.post('/mandis', { name: 'Indore', ...place })).id;
  mhow = (await admin.post('/mandis', { name: 'Mhow', ...place })).id;
});

const idOf = async (name) => (await admin.get(`/commodities?q=${name}`)).items[0].id;
const pointsOf = async (name) => (await admin.get(`/prices?commodityId=${await idOf(name)}&variety=Local`)).items;
const modalsOf = async (name) => (await pointsOf(name)).map(({ modalPrice }) => modalPrice);
const formOf = (commodity, rows, fields) => fileForm(priceFile(rows.map((row) => ({ commodity, ...row }))), fields);
const bulk = (...file) => analyst.post('/prices/bulk', formOf(...file));
const undo = ({ importId }) => finishImport(analyst, importId, 'undo');
const heldOf = async (name, staff = analyst) =>
  (await staff.get('/held-prices')).items.filter(({ price }) => price.commodity.name === name);
const decide = (rows, decision) =>
  analyst.post('/held-prices/decisions', { ids: rows.map(({ id }) => id), ...decision });
const entryOf = async (name, price, mandiId = indore) => ({
  commodityId: await idOf(name),
  mandiId,
  date: DAY,
  variety: 'Local',
  minPrice: price,
  modalPrice: price,
  maxPrice: price,
});
const YESTERDAY = { date: '2025-04-24', modal: 2280 };

describe('a slipped zero', () => {
  test('is held, and if released and then undone or corrected takes its alert back', async () => {
    await bulk('Wheat', [YESTERDAY]);
    await farmer.post('/price-alerts', {
      commodityId: await idOf('Wheat'),
      mandiId: indore,
      direction: 'above',
      threshold: 2500,
    });
    const alertCount = async () => (await farmer.get('/alerts')).items.length;
    const slip = (fields) => bulk('Wheat', [{ modal: 23_500 }], fields);
    expect(await slip({ dryRun: true })).toMatchObject({
      held: 1,
      heldRows: [{ message: 'Very far from the usual ₹2,280' }],
    });

    const [first, again] = [await slip({ releaseAll: true }), await slip()];
    await undo(first);
    expect(await alertCount(), 'the price still stands').toBe(1);
    await undo(again);
    expect(await alertCount()).toBe(0);

    for (const correct of [
      () => bulk('Wheat', [{ modal: 2350 }]),
      async () => analyst.post('/prices', await entryOf('Wheat', 2350)),
    ]) {
      await slip({ releaseAll: true });
      expect(await alertCount()).toBe(1);
      await correct();
      expect(await alertCount()).toBe(0);
    }
  });

  test('is let through when the whole market has moved with it', async () => {
    await bulk('Tomato', [{ ...YESTERDAY, modal: 500 }]);
    const market = range(10).map((index) => ({ variety: `Kind ${index}`, modal: 2000 }));
    expect(await bulk('Tomato', [...market, { modal: 3000 }])).toMatchObject({ held: 0 });
  });
});

describe('a held row', () => {
  test('is listed once for a file saved twice, and stays until both are undone', async () => {
    await bulk('Maize', [YESTERDAY]);
    const imports = [await bulk('Maize', [{ modal: 23 }]), await bulk('Maize', [{ modal: 23 }])];
    for (const saved of imports) {
      expect(await heldOf('Maize')).toHaveLength(1);
      expect(await analyst.get('/price-desk')).toMatchObject({ heldPrices: 1 });
      await undo(saved);
    }
    expect(await heldOf('Maize')).toEqual([]);
  });

  test('is mended by a file without loss of the grade beside it, and is back when that is undone', async () => {
    await bulk('Bajra', [YESTERDAY]);
    await bulk('Bajra', [{ modal: 2400 }, { grade: 'Non-FAQ', modal: 22 }]);
    const before = await heldOf('Bajra');
    const mended = await bulk('Bajra', [{ grade: 'Non-FAQ', modal: 2200 }]);
    expect([await heldOf('Bajra'), await modalsOf('Bajra')]).toEqual([[], [2300, 2280]]);
    await undo(mended);
    expect(await heldOf('Bajra')).toEqual([before[0]]);
  });

  test.each([
    ['Onion', undefined, 2350],
    ['Garlic', true, 23_500],
  ])('of %s, confirmed with replaceTyped %s after a typed correction, leaves %i', async (name, replaceTyped, modal) => {
    await bulk(name, [YESTERDAY]);
    await bulk(name, [{ modal: 23_500 }]);
    await analyst.post('/prices', await entryOf(name, 2350));
    const held = await heldOf(name);
    expect(held).toMatchObject([{ standing: { modalPrice: 2350, isTyped: true } }]);
    expect(await decide(held, { decision: 'confirm', replaceTyped })).toMatchObject({
      typedStanding: replaceTyped ? 0 : 1,
    });
    expect([await heldOf(name), await modalsOf(name)]).toEqual([[], [modal, 2280]]);
  });
});

test('a typed correction stands against the old file, unless staff choose otherwise', async () => {
  await bulk('Potato', [{}]);
  await analyst.post('/prices', await entryOf('Potato', 2350));
  expect(await bulk('Potato', [{}])).toMatchObject({
    replaced: 0,
    typedRows: [{ message: 'Staff typed ₹2,350 for this day' }],
  });
  expect(await modalsOf('Potato')).toEqual([2350]);
  expect(await bulk('Potato', [{}], { replaceTyped: true })).toMatchObject({ replaced: 1, typed: 1 });
  expect(await modalsOf('Potato')).toEqual([2300]);
});

test('a new grade replaces the old in a day sent again, and in any other file is asked about', async () => {
  await bulk('Barley', [{ variety: 'Malt' }, {}]);
  expect(await bulk('Barley', [{ variety: 'Malt' }, { grade: 'Non-FAQ', modal: 2100 }])).toMatchObject({ replaced: 1 });
  expect(await modalsOf('Barley')).toEqual([2100]);

  const lone = [{ grade: 'Medium', modal: 2000 }];
  expect((await analyst.request('POST', '/prices/bulk', formOf('Barley', lone))).body).toMatchObject({
    field: 'otherGrades',
  });
  expect(await bulk('Barley', lone, { otherGrades: 'add' })).toMatchObject({ added: 1 });
  expect(await modalsOf('Barley')).toEqual([2050]);
});

test('a rejected grade, once mended, goes beside the one that was saved', async () => {
  const { importId } = await bulk('Ragi', [{ modal: 2400 }, { grade: 'Non-FAQ', modal: 2200, max: 999 }]);
  const rejected = String(await analyst.get(`/imports/${importId}/rejected.csv`));
  await analyst.post('/prices/bulk', fileForm(rejected.replace('999', '2200')));
  expect(await modalsOf('Ragi')).toEqual([2300]);
});

describe('with no grade column', () => {
  const send = (commodity, figures) => {
    const lines = figures.map((three) => `Madhya Pradesh,Indore,${commodity},Local,${DAY},${three}`);
    return analyst.post(
      '/prices/bulk',
      fileForm(['State,Market,Commodity,Variety,Date,Min,Max,Modal', ...lines].join('\n')),
    );
  };

  test('different quotes make one point, and only an identical row is a repeat, however many there are', async () => {
    const report = await send('Mustard', ['1500,3000,2800', ...Array(11_000).fill('400,1400,1000')]);
    expect(report).toMatchObject({ saved: 2, repeated: 10_999 });
    const grades = [{ modalPrice: 1000 }, { modalPrice: 2800 }];
    expect(await pointsOf('Mustard')).toMatchObject([{ minPrice: 400, modalPrice: 1900, maxPrice: 3000, grades }]);
  });

  test('a point takes only so many quotes', async () => {
    expect(
      await send(
        'Jowar',
        range(150).map((more) => `2000,3000,${2000 + more}`),
      ),
    ).toMatchObject({ saved: 100, rejected: 50 });
  });
});

describe('the unit that a mandi quotes in', () => {
  test('is said once, for the rows that wait and those to come, until the mandi or staff drop it', async () => {
    await bulk('Papaya', [{ date: '2025-04-19', modal: 2400 }]);
    await bulk('Papaya', [
      { date: '2025-04-20', modal: 25 },
      { date: '2025-04-21', modal: 26 },
    ]);
    const [held] = await heldOf('Papaya');
    const unlikely = await analyst.request('POST', '/held-prices/decisions', {
      ids: [held.id],
      decision: 'unit',
      unit: 'tonne',
    });
    expect(unlikely.body.code).toBe('held_unit_unlikely');
    expect(await decide([held], { decision: 'unit', unit: 'kg' })).toMatchObject({ saved: 2 });

    const later = [
      { date: '2025-04-22', modal: 27 },
      { date: '2025-04-23', modal: 2800 },
    ];
    expect(await bulk('Papaya', later)).toMatchObject({ held: 0, converted: 1 });
    expect(await modalsOf('Papaya')).toEqual([2800, 2700, 2600, 2500, 2400]);
    expect(await bulk('Papaya', [{ mandi: 'Mhow', modal: 27 }], { dryRun: true })).toMatchObject({ held: 1 });

    const [remembered] = (await analyst.get('/quoted-units')).items;
    expect(remembered).toMatchObject({ mandi: { name: 'Indore' }, commodity: { name: 'Papaya' }, unit: 'kg' });
    await analyst.delete(`/quoted-units/${remembered.id}`);
    expect(await bulk('Papaya', [{ modal: 27 }], { dryRun: true })).toMatchObject({ held: 1 });
  });

  test('may be the piece, whose rows are then left out', async () => {
    await bulk('Cabbage', [{ date: '2025-04-20' }]);
    await bulk('Cabbage', [{ ...YESTERDAY, modal: 12 }]);
    expect(await decide(await heldOf('Cabbage'), { decision: 'unit', unit: 'piece' })).toMatchObject({ discarded: 1 });
    expect(await bulk('Cabbage', [{ modal: 14 }])).toMatchObject({
      held: 0,
      rejectedRows: [{ code: 'row_quoted_by_piece' }],
    });
  });
});

describe('an analyst limited to one mandi', () => {
  let agent;
  beforeAll(async () => {
    agent = await server.addUser({ staffRole: 'analyst' });
  });
  const limitTo = (mandiIds) => admin.put(`/users/${agent.id}/mandi-limit`, { mandiIds });
  const statusOf = async (...request) => (await agent.request(...request)).status;

  test('can undo only what lies within it', async () => {
    const earlier = await agent.post('/prices/bulk', formOf('Soybean', [YESTERDAY, { ...YESTERDAY, mandi: 'Mhow' }]));
    await limitTo([mhow]);
    const others = await bulk('Soybean', [{ mandi: 'Mhow', date: '2025-04-23' }]);
    const { entryId } = await analyst.post('/prices', { ...(await entryOf('Soybean', 2350)), date: '2025-04-23' });
    expect(await statusOf('POST', `/imports/${earlier.importId}/undo`)).toBe(403);
    expect(await statusOf('POST', `/imports/${others.importId}/undo`)).toBe(404);
    expect(await statusOf('DELETE', `/price-entries/${entryId}`)).toBe(403);
    expect((await agent.get('/imports')).items).toMatchObject([{ id: earlier.importId }]);
  });

  test('writes its prices and no others, by form, file or draft, whoever saves that', async () => {
    expect(await statusOf('POST', '/prices', await entryOf('Cotton', 7000))).toBe(403);
    const { entryId } = await agent.post('/prices', await entryOf('Cotton', 7000, mhow));
    await agent.delete(`/price-entries/${entryId}`);

    const file = formOf('Cotton', [{}, { mandi: 'Mhow' }]);
    expect(await agent.post('/prices/bulk', file)).toMatchObject({
      saved: 1,
      rejectedRows: [{ code: 'row_mandi_not_yours' }],
    });
    const elsewhere = formOf('Cotton', [{ district: 'Dewas', mandi: 'Dewas' }]);
    expect(await agent.post('/prices/bulk', elsewhere)).toMatchObject({ rejected: 1, createdMandis: 0 });
    const draft = await agent.post('/imports', file);
    expect((await admin.patch(`/imports/${draft.id}`, { releaseAll: true })).report.saved).toBe(1);
    await finishImport(admin, draft.id, 'save');
    expect(await pointsOf('Cotton')).toMatchObject([{ mandiId: mhow }]);
    expect(await statusOf('POST', `/imports/${(await analyst.post('/imports', file)).id}/save`)).toBe(404);
  });

  test('decides only its held prices, units and closing days', async () => {
    await bulk('Soybean', [{ modal: 23 }, { mandi: 'Mhow', modal: 23 }]);
    const all = await heldOf('Soybean');
    expect(await heldOf('Soybean', agent)).toMatchObject([{ price: { mandi: { name: 'Mhow' } } }]);
    expect(await agent.get('/price-desk')).toMatchObject({ heldPrices: 1, unsavedImports: 0 });
    expect(
      await statusOf('POST', '/held-prices/decisions', { decision: 'confirm', ids: all.map(({ id }) => id) }),
    ).toBe(403);

    await decide(all, { decision: 'unit', unit: 'kg' });
    const [ofIndore] = (await analyst.get(`/quoted-units?mandiId=${indore}`)).items;
    expect(await statusOf('DELETE', `/quoted-units/${ofIndore.id}`)).toBe(403);
    for (const place of [{ mandiId: indore }, { state: 'Madhya Pradesh' }, {}]) {
      expect(await statusOf('PUT', '/closures/weekly', { ...place, weekdays: ['monday'] })).toBe(403);
    }
  });

  test('has every mandi again once the limit is lifted', async () => {
    await limitTo(null);
    expect(await statusOf('POST', '/prices', await entryOf('Cotton', 2300))).toBe(200);
  });
});

test('a closed mandi is not missing, and readers are told', async () => {
  await bulk(
    'Turmeric',
    range(18, 25).flatMap((day) => ['Indore', 'Mhow'].map((mandi) => ({ mandi, date: `2025-04-${day}` }))),
  );
  server.setTime('2025-04-26T18:00+05:30');
  const missing = async () => (await analyst.get('/missing-mandis')).items.map(({ mandi }) => mandi.name);
  expect(await missing()).toEqual(['Indore', 'Mhow']);

  await analyst.put('/closures/weekly', { state: 'Madhya Pradesh', weekdays: ['saturday'] });
  await analyst.put('/closures/weekly', { mandiId: mhow, weekdays: [] });
  expect(await missing(), "a mandi's own days outrank its state's").toEqual(['Mhow']);

  const holiday = { name: 'Amavasya', from: '2025-04-26', to: '2025-04-27' };
  const { id } = await analyst.post('/closures/holidays', { ...holiday, mandiId: mhow });
  expect(await analyst.get('/missing-mandis')).toMatchObject({ items: [], closedCount: 2 });
  expect((await farmer.get(`/mandi-calendars?mandiIds=${indore},${mhow}`)).items).toMatchObject([
    { weekdays: ['saturday'], holidays: [] },
    { weekdays: [], holidays: [holiday] },
  ]);
  await analyst.delete(`/closures/${id}`);
  expect(await analyst.get('/price-desk')).toMatchObject({ missingMandis: 1 });
});
