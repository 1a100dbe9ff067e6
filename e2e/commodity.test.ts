import type { Locator, Page } from '@playwright/test';
import type { TestServer } from '@tarazu/server/test/harness';

import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { addDays } from '@tarazu/domain/days';
import { formatDay, formatRupees } from '@tarazu/domain/format';
import { createMandi } from '@tarazu/server/features/catalogue';
import { importFile } from '@tarazu/server/features/imports';
import { HAS_MANDI_DATA, MANDI_DATA } from '@tarazu/server/test/layout';
import { loadPrices, priceRow } from '@tarazu/server/test/prices';
import { agreeDeal, commodityId, postTrade } from '@tarazu/server/test/trades';
import { expect, expectAccessible, test } from './support';
import { chartOn, countRenders, expectLine, fingersOn, LINE_COLORS, pixelsOf } from './support/chart';

const [GREEN, BLUE, ORANGE] = LINE_COLORS as [string, string, string];

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const readout = (page: Page) => page.getByTestId('readout').filter({ visible: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const pick = (page: Page, sheet: string, name: RegExp) =>
  page.getByRole('dialog', { name: sheet }).getByRole('button', { name }).first().click();

async function addMandi({ platform }: TestServer, name: string): Promise<string> {
  return (await createMandi(platform, { name, state: 'Madhya Pradesh', district: name })).id;
}

/** Commodities do not affect each other's figures, so leaving out the other rows only saves time. */
async function importReal({ platform }: TestServer, commodities: RegExp, files: string[]): Promise<void> {
  const copy = test.info().outputPath('prices.csv');
  for (const name of files) {
    const lines = (await readFile(path.join(MANDI_DATA, name), 'utf8')).split('\n');
    await writeFile(copy, lines.filter((line, index) => index === 0 || commodities.test(line)).join('\n'));
    await importFile(platform, { path: copy, name, authorId: null }, { createMissing: true, language: 'en' });
  }
}

test('check 3: 1M shows 30 of 40 days of chana, and a tapped point its date and modal', async ({ server, open }) => {
  const user = await server.addUser();
  const [chana, indore] = [await commodityId(user, 'Chana'), await addMandi(server, 'Indore')];
  const daysAgo = (days: number) => addDays(server.today(), -days);
  const modalOf = (days: number) => 6000 - days * 10;
  await loadPrices(server, [
    ...Array.from({ length: 39 }, (_, index) => priceRow(chana, indore, daysAgo(index + 1), modalOf(index + 1))),
    priceRow(chana, indore, daysAgo(0), 6050, { grade: 'FAQ' }),
    priceRow(chana, indore, daysAgo(0), 5950, { grade: 'Local' }),
  ]);

  const page = await open({ user, path: `commodities/${chana}?mandiId=${indore}` });
  const chart = chartOn(page);
  await choose(page, 'All');
  await expect(chart).toHaveAccessibleName(/with 40 days of prices/);
  await choose(page, '1M');
  await expect(chart).toHaveAccessibleName(
    new RegExp(`with 30 days of prices, from ₹5,710 on ${formatDay(daysAgo(29), 'en')}`),
  );
  await expectLine(chart, GREEN);

  const expectPoint = (days: number) =>
    expect(readout(page)).toContainText(
      new RegExp(`^${formatDay(daysAgo(days), 'en')}.*Modal${formatRupees(modalOf(days))}`),
    );
  const fingers = await fingersOn(chart);
  await fingers.tap(0.3);
  await expectPoint(19);

  await test.step('the crosshair can be dragged, put away, and brought back by holding', async () => {
    await fingers.press(0.3);
    await fingers.slide([0.3], [0.01]);
    await fingers.lift();
    await expectPoint(29);
    await fingers.tap(0.01);
    await expectPoint(0);
    await fingers.press(0.3);
    await expectPoint(19);
    await fingers.slide([0.3], [0.575]);
    await fingers.lift();
    await expectPoint(9);
    await expectAccessible(page);
  });

  await test.step('a flick of five days glides on to the first price, and stops there', async () => {
    await fingers.flick(0.1, 0.24);
    await expect(chart).toHaveAccessibleName(/with 30 days of prices, from ₹5,610/);
  });

  await test.step('the page scrolls over the chart', async () => {
    await fingers.press(0.2);
    await fingers.slide([0.2], [0.2], 250);
    await fingers.lift();
    await expect(figure(page, 'Spot price')).not.toBeInViewport();
  });

  await test.step("the history pages, shows each grade's quote and exports whole", async () => {
    const rows = page.getByRole('table', { name: 'Price history' }).getByRole('row');
    await expect(rows).toContainText([/^Today.*₹6,000\+₹10/, /^FAQ.*₹6,050/, /^Local.*₹5,950/]);
    await expect(rows).toHaveCount(1 + 2 + 10);
    await button(page, 'Show more').click();
    await expect(rows).toHaveCount(1 + 2 + 40);

    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export CSV').click()]);
    const lines = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
    expect(download.suggestedFilename()).toBe('chana-indore-prices.csv');
    expect(lines).toHaveLength(1 + 40);
    expect(lines[0]).toMatch(/^\uFEFF\w/);
  });
});

test('the support price and the forecast are drawn, and all of it opens offline', async ({ server, open }) => {
  const analyst = await server.addUser({ staffRole: 'analyst' });
  const [wheat, indore] = [await commodityId(analyst, 'Wheat'), await addMandi(server, 'Indore')];
  const days = Array.from({ length: 30 }, (_, day) => addDays(server.today(), -day));
  await loadPrices(
    server,
    days.map((day, index) => priceRow(wheat, indore, day, 2300 - index * 5)),
  );

  const page = await open({ user: analyst, serviceWorker: true });
  await page.goto(`commodities/${wheat}`);
  const chart = chartOn(page);
  const countOf = async (color: string) => (await pixelsOf(chart, color)).size;
  await expectLine(chart, GREEN);
  for (const color of [ORANGE, BLUE]) expect(await countOf(color)).toBe(0);

  await analyst.post('/support-prices', {
    commodityId: wheat,
    season: 'Rabi',
    effectiveFrom: days.at(-1),
    price: 2425,
  });
  await analyst.post('/analyses', {
    kind: 'forecast',
    commodityId: wheat,
    language: 'en',
    title: 'Firm',
    body: 'Arrivals are thin.',
    forecastDirection: 'up',
    forecastLow: 2320,
    forecastHigh: 2380,
    horizonDays: 15,
  });
  await button(page, /^As of/).click();
  await expect(page.getByText('Rabi · Market is ₹125 below')).toBeVisible();
  await chart.scrollIntoViewIfNeeded();
  for (const color of [ORANGE, BLUE]) await expect.poll(() => countOf(color)).toBeGreaterThan(20);

  await page.context().setOffline(true);
  await page.reload();
  await expect(figure(page, 'Spot price')).toContainText('₹2,300');
  await expect(
    page
      .getByText(/^As of/)
      .filter({ visible: true })
      .first(),
  ).toBeInViewport();
  await expectLine(chart, GREEN);
});

test('Compare indexes up to four pairs to 100, and names one that has no prices', async ({ server, open }) => {
  const user = await server.addUser();
  const [chana, wheat] = [await commodityId(user, 'Chana'), await commodityId(user, 'Wheat')];
  const [indore, dewas] = [await addMandi(server, 'Indore'), await addMandi(server, 'Dewas')];
  const daysAgo = (days: number) => addDays(server.today(), -days);
  const daily = (id: string, mandi: string, days: number, first: number, step: number, variety = '') =>
    Array.from({ length: days }, (_, day) =>
      priceRow(id, mandi, daysAgo(days - 1 - day), first + day * step, { variety }),
    );
  await loadPrices(server, [
    ...daily(chana, indore, 31, 4500, 50),
    ...daily(wheat, indore, 21, 2000, -10),
    ...daily(chana, dewas, 21, 10_000, 25, 'Kabuli'),
    ...daily(chana, dewas, 21, 5000, 0, 'Desi'),
  ]);

  const page = await open({ user, path: `commodities/${chana}?mandiId=${indore}` });
  await button(page, 'Compare').click();
  async function add(commodity: string, mandi: RegExp): Promise<void> {
    await button(page, 'Add a commodity').click();
    await page.getByRole('dialog').getByRole('searchbox').fill(commodity);
    await pick(page, 'Commodity', new RegExp(`^${commodity}`));
    await pick(page, 'Mandi', mandi);
  }
  await add('Wheat', /^All India/);
  await add('Chana', /^Dewas/);
  await pick(page, 'Variety', /^Kabuli/);
  await add('Mustard', /^All India/);
  await expect(button(page, 'Add a commodity')).toBeHidden();

  const pairs = page.getByTestId('pair');
  const chart = chartOn(page);
  await expect(readout(page)).toContainText(`${formatDay(daysAgo(20), 'en')} = 100`);
  await expect(pairs).toHaveText([
    /Indore120₹6,000/,
    /All India · 7-day level90₹1,800/,
    /Kabuli105₹10,500/,
    /^Mustard.*No prices in this range/,
  ]);
  for (const color of [GREEN, BLUE, ORANGE]) await expectLine(chart, color);

  await chart.hover({ position: { x: 88, y: 100 } });
  await expect(pairs).toHaveText([/100₹5,000/, /100₹2,000/, /100₹10,000/, /No prices/]);
  await expectAccessible(page);

  await choose(page, 'Rupees');
  await button(page, /^Remove Wheat/).click();
  await expect(pairs).toHaveText([/₹6,000\/qtl\+20.00%/, /₹10,500\/qtl\+5.00%/, /No prices/]);
});

test.describe('real prices', () => {
  test.skip(!HAS_MANDI_DATA, 'The real price files are not here.');

  /** Waits until most of the line lies somewhere else. */
  async function expectMoved(chart: Locator, before: Set<number>): Promise<void> {
    const movedPixels = async () => [...(await pixelsOf(chart, GREEN))].filter((pixel) => !before.has(pixel)).length;
    await expect.poll(movedPixels).toBeGreaterThan(before.size / 3);
  }

  test('fifteen years of tur pan and zoom with no React render', async ({ server, open }) => {
    await importReal(server, /Tur/, ['history/karnataka_tur.csv']);
    const user = await server.addUser();
    const page = await open({ user, path: `commodities/${await commodityId(user, 'Tur')}` });
    const renders = await countRenders(page);
    const chart = chartOn(page);
    const firstYear = async () => Number(/ (\d{4}) to/.exec((await chart.getAttribute('aria-label'))!)![1]);
    const daysShown = async () => Number(/with (\d+) days/.exec((await chart.getAttribute('aria-label'))!)![1]);
    await choose(page, '1Y');
    await expectLine(chart, GREEN);
    const fingers = await fingersOn(chart);

    await test.step('panning back fetches the earlier years', async () => {
      const startYear = await firstYear();
      await expect(async () => {
        await fingers.press(0.2);
        await fingers.slide([0.2], [0.95]);
        await fingers.lift();
        await expect.poll(firstYear, { timeout: 1500 }).toBeLessThan(startYear - 1);
      }).toPass();
      await button(page, 'Reset the chart').click();
      await expect.poll(firstYear).toBe(startYear);
    });

    await choose(page, 'All');
    await expect.poll(daysShown).toBeGreaterThan(3500);
    for (const [gesture, from, to] of [
      ['a pinch', [0.3, 0.5], [0.05, 0.75]],
      ['a pan', [0.6], [0.3]],
    ] as [string, number[], number[]][]) {
      await test.step(gesture, async () => {
        const summary = (await chart.getAttribute('aria-label'))!;
        const before = await pixelsOf(chart, GREEN);
        const rendersBefore = await renders();
        await fingers.press(...from);
        await fingers.slide(from, to);
        await expectMoved(chart, before);
        expect(await renders()).toBe(rendersBefore);

        await fingers.lift();
        await expect(chart).not.toHaveAccessibleName(summary);
        expect(await renders()).toBeGreaterThan(rendersBefore);
      });
    }

    await test.step('the wheel zooms once the chart has been clicked', async () => {
      const days = await daysShown();
      await chart.click();
      await page.mouse.wheel(0, -100);
      await expect.poll(daysShown).toBeLessThan(days * 0.9);
    });

    await test.step('earlier years lie under the latest', async () => {
      await button(page, 'Season by season').click();
      await page.getByRole('checkbox', { name: '2015' }).click();
      await expect(page.getByRole('table', { name: 'Month by month' }).getByRole('columnheader')).toHaveCount(5);
      await expect(readout(page)).toContainText(/2015₹\d/);
      for (const color of [BLUE, ORANGE]) await expectLine(chartOn(page), color);
      await expectAccessible(page);
    });
  });

  test('the eight July 2026 days show their known figures, also after a correction', async ({ server, open }) => {
    server.setTime('2026-07-24T18:00:00+05:30');
    await importReal(
      server,
      /Wheat|Mustard|Bengal Gram|Potato|Soyabean/,
      Array.from({ length: 8 }, (_, day) => `daily/krashimitra_2026-07-${17 + day}.csv`),
    );
    const user = await server.addUser({ staffRole: 'analyst' });
    const page = await open({ user, path: 'compare' });
    const spotChanges = page.getByRole('table', { name: 'Performance' }).getByRole('row').nth(1);

    for (const [name, spot, spotMandis, level, levelMandis, week] of [
      ['Wheat', '2,500.05', 509, '2,500', 756, '+1.30%'],
      ['Mustard', '7,350', 161, '7,300', 309, '+1.34%'],
      ['Chana', '5,882.50', 222, '5,750', 396, '+3.75%'],
      ['Potato', '1,200', 598, '1,200', 801, '−0.50%'],
    ] as const) {
      await page.goto(`commodities/${await commodityId(user, name)}`);
      await expect(figure(page, 'Spot price')).toHaveText(new RegExp(`₹${spot}24 Jul.* ${spotMandis} mandis`));
      await expect(figure(page, '7-day level')).toContainText(`₹${level}${levelMandis} mandis`);
      await expect(spotChanges).toHaveText(`Spot price${week}——`);
    }

    const soybean = await commodityId(user, 'Soybean');
    await page.goto(`commodities/${soybean}`);
    await button(page, 'All India').click();
    await page.getByRole('dialog').getByRole('searchbox').fill('indore');
    await pick(page, 'Mandi', /^Indore/);
    await expect(readout(page)).toContainText('Min₹6,600Modal₹7,145Max₹7,145');
    await expect(figure(page, 'Change')).toContainText('+₹905');
    await expect(spotChanges).toHaveText('Spot price−2.99%——');

    await test.step('a back-dated entry and a correction', async () => {
      const mandiId = new URL(page.url()).searchParams.get('mandiId');
      const [{ variety }] = (await user.get(`/prices?commodityId=${soybean}&mandiId=${mandiId}`)).items;
      const enter = (date: string, modalPrice: number) =>
        user.post('/prices', {
          commodityId: soybean,
          mandiId,
          variety,
          date,
          minPrice: 6000,
          modalPrice,
          maxPrice: 8000,
        });
      await enter('2026-06-22', 6400);
      await enter('2026-07-24', 7040);
      await button(page, /^As of/).click();
      await expect(figure(page, 'Change')).toContainText('+₹800');
      await expect(spotChanges).toContainText('—+10.00%since 22 Jun');
    });

    await test.step('Price Discovery sets the deals beside them', async () => {
      const buyer = await server.addUser();
      for (const price of [6900, 7000, 7300]) {
        await agreeDeal(user, buyer, await postTrade(user, { commodity: 'Soybean', pricePerUnit: 7400 }), { price });
      }
      const { mandiMedian, mandiCount } = await user.get(`/commodities/${soybean}/discovery`);
      await button(page, 'Price Discovery').click();
      await expect(figure(page, 'Mandi median')).toHaveText(
        new RegExp(`${formatRupees(mandiMedian)}.* ${mandiCount} mandis`),
      );
      await expect(figure(page, 'Deal median')).toContainText('₹7,0003 deals');
      const bands = page.getByRole('table', { name: 'Spread of prices' }).getByRole('row');
      await expect(bands.filter({ hasText: '₹7,000–' }).getByRole('cell').last()).toHaveText('1');
      await expectAccessible(page);

      await button(page, 'See trades').click();
      await expect(page).toHaveURL(new RegExp(`market\\?commodityId=${soybean}`));
    });
  });
});
