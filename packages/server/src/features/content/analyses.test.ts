import { beforeEach, expect, test } from 'vitest';

import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { scoreForecastsJob } from '.';

const server = useServer();
let analyst, reader, commodityId: string, mandiId: string;

const march = (day: number) => `2026-03-${String(day).padStart(2, '0')}`;
const setClock = (day: number, time = '10:00') => server.setTime(`${march(day)}T${time}:00+05:30`);
const price = (day: number, rupees: number) => loadPrices(server, [priceRow(commodityId, mandiId, march(day), rupees)]);
const forecastOf = (fields = {}) => ({
  kind: 'forecast',
  commodityId,
  title: 'Firm',
  body: 'Arrivals are thin.',
  forecastDirection: 'up',
  forecastLow: 5100,
  forecastHigh: 5300,
  horizonDays: 7,
  ...fields,
});
const publish = (fields = {}) => analyst.post('/analyses', forecastOf(fields));
const refusalOf = async (id: string, change: object) =>
  (await analyst.request('PATCH', `/analyses/${id}`, change)).body.code;
const latest = async () => (await reader.get(`/commodities/${commodityId}/forecast`)).forecast;
const record = () => reader.get(`/forecasts/record?commodityId=${commodityId}`);

async function scoreOn(day: number, id: string) {
  setClock(day);
  await scoreForecastsJob.run(server.platform, {});
  return (await reader.get(`/analyses/${id}`)).score;
}

beforeEach(async () => {
  setClock(2);
  [analyst, reader, commodityId, mandiId] = await Promise.all([
    server.addUser({ staffRole: 'analyst' }),
    server.addUser(),
    addCommodity(server),
    addMandi(server),
  ]);
  await price(1, 5000);
});

test.each([
  [{ forecastDirection: undefined }, 'forecastDirection', 'value_required'],
  [{ forecastLow: 0 }, 'forecastLow', 'number_not_above'],
  [{ forecastLow: 5400 }, 'forecastHigh', 'forecast_range_reversed'],
  [{ horizonDays: undefined }, 'horizonDays', 'value_required'],
])('a forecast with %o is refused at its field', async (fields, field, code) => {
  expect((await analyst.request('POST', '/analyses', forecastOf(fields))).body).toMatchObject({ field, code });
});

test('a forecast is scored against the 7-day level and not the spot, after its last day', async () => {
  const { id, ...forecast } = await publish();
  expect(forecast).toMatchObject({ dueOn: march(9), startLevel: 5000, unit: 'quintal', language: 'en' });
  const [second, third] = [await addMandi(server), await addMandi(server)];
  await loadPrices(server, [
    priceRow(commodityId, second, march(7), 5150),
    priceRow(commodityId, third, march(8), 5200),
  ]);
  await price(9, 9000);

  expect(await scoreOn(9, id)).toBeNull();
  const score = { endLevel: 5200, inRange: true, actualDirection: 'up' };
  expect(await scoreOn(10, id)).toEqual(score);

  expect(await latest()).toMatchObject({ id, horizonPassed: true });
  expect(await record()).toEqual({
    scored: 1,
    inRange: 1,
    directionsScored: 1,
    directionsRight: 1,
    rangePercent: 1.9,
    awaitingPrices: 0,
  });
});

test('a score follows a day that is loaded late or corrected, at either end', async () => {
  const { id } = await publish();
  await price(7, 4800);
  expect(await scoreOn(13, id)).toMatchObject({ endLevel: 4800, inRange: false });

  await price(9, 5200);
  expect(await scoreOn(14, id)).toEqual({ endLevel: 5200, inRange: true, actualDirection: 'up' });
  await price(1, 5600);
  expect(await scoreOn(14, id)).toMatchObject({ actualDirection: 'down' });
  expect(await record()).toMatchObject({ scored: 1, inRange: 1, directionsRight: 0 });
});

test("scoring waits three days for the last day's prices, and for good if none came after the forecast", async () => {
  const [short, week] = [await publish({ horizonDays: 2 }), await publish()];
  await price(7, 4800);
  expect(await scoreOn(12, week.id)).toBeNull();
  expect(await scoreOn(13, week.id)).toEqual({ endLevel: 4800, inRange: false, actualDirection: 'down' });
  expect(await record()).toMatchObject({ scored: 1, awaitingPrices: 1 });

  await price(3, 5020);
  expect(await scoreOn(20, short.id)).toMatchObject({ endLevel: 5020, actualDirection: 'flat' });
});

test('figures can be corrected for half an hour, words until the horizon, and then nothing', async () => {
  const { id } = await publish();
  expect(await refusalOf(id, { forecastHigh: 5000 })).toBe('forecast_range_reversed');
  expect(await analyst.patch(`/analyses/${id}`, { forecastHigh: 5350.5, horizonDays: 5 })).toMatchObject({
    forecastHigh: 5350.5,
    dueOn: march(7),
  });

  setClock(2, '11:00');
  for (const change of [
    { forecastLow: 4000 },
    { forecastDirection: 'down' },
    { horizonDays: 300 },
    { commodityId: await addCommodity(server) },
  ]) {
    expect(await refusalOf(id, change)).toBe('forecast_call_locked');
  }
  expect((await analyst.request('POST', '/analyses', forecastOf({ id, forecastLow: 4000 }))).status).toBe(409);
  expect(await analyst.patch(`/analyses/${id}`, { title: 'Firmer', forecastLow: 5100 })).toMatchObject({
    title: 'Firmer',
    callLocked: true,
  });

  setClock(8, '00:00');
  for (const change of [{ title: 'As we said' }, { published: false }])
    expect(await refusalOf(id, change)).toBe('forecast_ended');
});

test('a withdrawn forecast loses its words, and its miss still counts', async () => {
  const { id } = await publish();
  setClock(8);
  await analyst.patch(`/analyses/${id}`, { published: false });
  expect(await latest()).toBeNull();

  await price(9, 4500);
  expect(await scoreOn(10, id)).toMatchObject({ inRange: false });
  expect(await record()).toMatchObject({ scored: 1, inRange: 0, directionsRight: 0 });
  const { items } = await reader.get(`/analyses?commodityId=${commodityId}`);
  expect(items).toMatchObject([{ id, published: false, forecastLow: 5100 }]);
  expect(JSON.stringify([items, await reader.get(`/analyses/${id}`)])).not.toMatch(/Firm|thin/);
});

test('a running forecast is the latest, ahead of a newer one that has ended', async () => {
  const month = await publish({ horizonDays: 25 });
  setClock(3);
  const week = await publish();
  expect((await latest()).id).toBe(week.id);
  setClock(11);
  expect((await latest()).id).toBe(month.id);
});

test('notes are listed apart from forecasts, take no figures and vanish when unpublished', async () => {
  await publish();
  const note = await analyst.post('/analyses', { kind: 'fundamental', commodityId, title: 'Stocks', body: 'Low.' });
  const notes = `analyses?kind=fundamental&commodityId=${commodityId}`;
  expect((await reader.get(`/${notes}`)).items).toMatchObject([{ id: note.id, summary: 'Low.' }]);
  expect(await refusalOf(note.id, { horizonDays: 7 })).toBe('note_takes_no_call');

  await analyst.patch(`/analyses/${note.id}`, { published: false });
  expect((await reader.get(`/${notes}`)).items).toEqual([]);
  expect((await reader.request('GET', `/analyses/${note.id}`)).status).toBe(404);
  expect((await analyst.get(`/staff/${notes}`)).items).toHaveLength(1);
});
