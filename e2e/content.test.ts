import type { Locator, Page, Route } from '@playwright/test';

import { range } from 'es-toolkit';

import { addDays, MS_PER_DAY } from '@tarazu/domain/days';
import { formatRupees } from '@tarazu/domain/format';
import { findCommodityByName } from '@tarazu/server/features/catalogue';
import { scoreForecastsJob } from '@tarazu/server/features/content';
import { refreshOutlooksJob } from '@tarazu/server/features/outlooks';
import { addMandi, loadPrices, priceRow } from '@tarazu/server/test/prices';
import { expect, expectAccessible, test } from './support';
import { chartOn, expectLine, LINE_COLORS } from './support/chart';

const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name, exact: true });
const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function unpublish(page: Page) {
  await button(page, 'Unpublish').click();
  await button(page.getByRole('dialog'), 'Unpublish').click();
  await expect(button(page, 'Publish again')).toBeVisible();
}

test('an analyst writes, edits and unpublishes news, which a Hindi reader finds by category', async ({
  open,
  server,
}) => {
  const analyst = await server.addUser({ staffRole: 'analyst' });
  await analyst.post('/news', { category: 'updates', language: 'hi', title: 'चने की आवक बढ़ी', body: 'भाव नरम हैं।' });

  const desk = await open({ user: analyst, path: 'staff/news', size: 'laptop', theme: 'dark' });
  await button(desk, 'New post').click();
  await desk.getByRole('radio', { name: 'Policy' }).click();
  await box(desk, 'Title').fill('Stock limit eased');
  await box(desk, 'Text').fill('## Who gains\n\n<script>alert(1)</script>\n\n[Order](javascript:alert(1))');
  await expect(desk.getByRole('region', { name: 'Preview' }).getByRole('heading')).toHaveText('Who gains');
  await expectAccessible(desk);

  await button(desk, 'Back').click();
  await button(desk, 'Keep editing').click();
  await desk.context().setOffline(true);
  await button(desk, 'Publish').click();
  await expect(desk.getByRole('alert')).toContainText('needs a connection');
  await desk.context().setOffline(false);
  await expect(desk.getByText('No connection')).toHaveCount(0);
  await button(desk, 'Publish').click();
  await expect(desk.getByRole('row', { name: /Stock limit eased/ })).toContainText('Published');

  const phone = await open({ user: await server.addUser(), path: 'news', language: 'hi', size: 'small' });
  await expect(button(phone, /आवक|Stock/)).toHaveText([/चने की आवक बढ़ी/, /Stock limit eased/]);
  await expectAccessible(phone);
  await phone.getByRole('radio', { name: 'नीति' }).click();
  await expect(button(phone, /आवक|Stock/)).toHaveText([/Stock limit eased/]);
  await button(phone, /Stock/).click();
  await expect(phone.getByRole('heading', { name: 'Who gains' })).toBeVisible();
  await expect(phone.getByRole('main')).toContainText('<script>alert(1)</script>[Order](javascript:alert(1))');
  await expect(phone.getByRole('link')).toHaveCount(0);

  await desk.getByRole('row', { name: /Stock limit eased/ }).click();
  await box(desk, 'Title').fill('Stock limit lifted');
  await button(desk, 'Save').click();
  await desk.getByRole('row', { name: /Stock limit lifted/ }).click();
  await unpublish(desk);

  await phone.reload();
  await expect(phone.getByText('उपलब्ध नहीं है')).toBeVisible();
});

test("a forecast's miss shows in the track record, though its analyst withdrew it", async ({ open, server }) => {
  const { id: commodityId } = (await findCommodityByName(server.platform.db, 'Chana'))!;
  const mandiId = await addMandi(server);
  const firstDay = server.today();
  await loadPrices(server, [priceRow(commodityId, mandiId, firstDay, 6000)]);

  const desk = await open({ user: await server.addUser({ staffRole: 'analyst' }), path: 'staff/analyses' });
  await button(desk, 'New forecast').click();
  await button(desk, 'Commodity').click();
  await desk.getByRole('searchbox').fill('chana');
  await button(desk.getByRole('dialog'), /^Chana/)
    .first()
    .click();
  await expect(desk.getByText('₹6,000/qtl')).toBeVisible();
  await desk.getByRole('radio', { name: 'Up' }).click();
  await box(desk, 'Low').fill('6,300');
  await box(desk, 'High').fill('6,100');
  await box(desk, 'Title').fill('Chana should firm');
  await box(desk, 'Text').fill('Mills are short.');
  await button(desk, 'Publish').click();
  await expect(desk.getByRole('alert')).toHaveText('High must be at least as much as low');
  await expectAccessible(desk);
  await box(desk, 'High').fill('6,500');
  await button(desk, 'Publish').click();
  await expect(button(desk, /Chana should firm/)).toBeVisible();

  const phone = await open({ user: await server.addUser(), path: `commodities/${commodityId}`, theme: 'dark' });
  await button(phone, /₹6,300 – ₹6,500/).click();
  await expect(phone.getByRole('main')).toContainText('Mills are short.');

  server.setTime(new Date(Date.now() + 6 * MS_PER_DAY));
  await button(desk, /Chana should firm/).click();
  await expect(desk.getByText('The figures are locked')).toBeVisible();
  await unpublish(desk);

  server.setTime(new Date(Date.now() + 12 * MS_PER_DAY));
  await loadPrices(server, [priceRow(commodityId, mandiId, addDays(firstDay, 7), 5700)]);
  await scoreForecastsJob.run(server.platform, {});
  await phone.goto('analyses');
  await expect(button(phone, /₹6,300 – ₹6,500/)).toHaveText(
    /Horizon passed.*Ended at ₹5,700.*Withdrawn.*Outside range.*Wrong direction$/,
  );
  await expect(phone.getByRole('group', { name: 'Within range' })).toContainText('0 of 1');
  await expectAccessible(phone);
});

test("the computed outlook says how it has fared, and starts an analyst's forecast, which then leads", async ({
  open,
  server,
}) => {
  const { id: commodityId } = (await findCommodityByName(server.platform.db, 'Wheat'))!;
  const [mandiId, newMandiId] = [await addMandi(server), await addMandi(server)];
  await loadPrices(server, [
    ...range(300).map((back) => priceRow(commodityId, mandiId, addDays(server.today(), -back), 2500 + (back % 4) * 40)),
    priceRow(commodityId, newMandiId, server.today(), 2500),
  ]);
  await refreshOutlooksJob.run(server.platform, {});
  const analyst = await server.addUser({ staffRole: 'analyst' });
  const [, month] = (await analyst.get(`/commodities/${commodityId}/outlooks`)).items;
  const monthRange = `${formatRupees(Math.floor(month.low))} – ${formatRupees(Math.ceil(month.high))}`;

  const page = await open({ user: analyst, path: `commodities/${commodityId}?mandiId=${newMandiId}` });
  await expect(page.getByText('It needs more than 60 days of prices')).toBeVisible();

  const lateOutlook = new Promise<Route>((hold) => void page.route('**/commodities/*/outlooks*', hold, { times: 1 }));
  await page.goto(`commodities/${commodityId}`);
  const chart = chartOn(page);
  await expectLine(chart, LINE_COLORS[0]);
  const readout = page.getByTestId('readout');
  const atRest = await readout.textContent();
  await chart.hover({ position: { x: 88, y: 100 } });
  await expect(readout).not.toHaveText(atRest);
  const pointedAt = await readout.textContent();
  await (await lateOutlook).continue();
  await expect(page.getByText('Tried on past prices')).toBeVisible();
  await expect(readout).toHaveText(pointedAt);

  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByRole('group', { name: 'Range, 8 times in 10' })).toContainText(monthRange);
  await expect(page.getByText('Tried on past prices')).toBeVisible();
  await expect(page.getByText(`(${month.trial.inRange} of ${month.trial.forecasts})`)).toBeVisible();

  await button(page, 'New forecast').click();
  await button(page, `30 days: ${monthRange}`).click();
  await box(page, 'Title').fill('Wheat should hold');
  await box(page, 'Text').fill('Stocks are ample.');
  await button(page, 'Publish').click();
  await expect(button(page, /30-day call.*Wheat should hold/)).toContainText(monthRange);
  await expect(page.getByRole('heading', { name: /forecast|outlook/ })).toHaveText([
    'Analysts’ forecast',
    'Computed outlook',
  ]);
});

test('Publish again takes the mended text, and a colleague’s edit is shown before it is replaced', async ({
  open,
  server,
}) => {
  const [analyst, colleague] = [
    await server.addUser({ staffRole: 'analyst' }),
    await server.addUser({ staffRole: 'analyst' }),
  ];
  const { id } = await analyst.post('/news', { category: 'policy', language: 'en', title: 'Duty', body: 'Duty is 5%' });
  await analyst.patch(`/news/${id}`, { published: false });
  const page = await open({ user: analyst, path: `news/${id}` });
  await button(page, 'Edit').click();
  await box(page, 'Text').fill('Duty is 50%');
  await colleague.patch(`/news/${id}`, { body: 'Duty is 15%' });

  await button(page, 'Publish again').click();
  await expect(page.getByText('A colleague saved this version')).toBeVisible();
  expect(await analyst.get(`/news/${id}`)).toMatchObject({ body: 'Duty is 15%', published: false });
  await button(page, 'Publish again').click();
  await button(page.getByRole('dialog'), 'Replace').click();
  await expect.poll(() => analyst.get(`/news/${id}`)).toMatchObject({ body: 'Duty is 50%', published: true });
});
