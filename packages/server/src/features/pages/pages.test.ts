import { range } from 'es-toolkit';
import { DomUtils, parseDocument } from 'htmlparser2';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';

import { addDays, daysAfter } from '@tarazu/domain/days';
import { tradeLinks } from '#schema/pages';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { commodityId, outcomeOf, postTrade } from '#test/trades';
import { useServer } from '#test/useServer';

const SITE = 'https://tarazu.example';
const server = useServer({ environment: { PUBLIC_URL: SITE } });
const STATE = '/mandi/madhya-pradesh';
const PRICE = `${STATE}/dewas/soybean`;
const MARKUP = `"'></title></svg><script>x</script>&amp;`;
let admin, soybean, dewas;

async function read(path) {
  const reply = await fetch(server.url + path.replace(SITE, ''), { redirect: 'manual' });
  const bytes = Buffer.from(await reply.arrayBuffer());
  const document = parseDocument(bytes.toString());
  const all = (tag) => DomUtils.getElementsByTagName(tag, document);
  return {
    status: reply.status,
    headers: reply.headers,
    bytes,
    all,
    text: DomUtils.textContent(all('main')),
    links: all('a').flatMap(({ attribs }) => attribs.href ?? []),
    og: (name) => all('meta').find(({ attribs }) => attribs.property === `og:${name}`)?.attribs.content,
  };
}

const statusesOf = (...paths) => Promise.all(paths.map(async (path) => (await read(path)).status));
const locations = async (path) => (await read(path)).all('loc').map((loc) => DomUtils.textContent(loc));

beforeAll(async () => {
  server.setTime(`${server.today()}T06:30:00Z`);
  admin = await server.addUser({ staffRole: 'admin' });
  soybean = await commodityId(admin, 'Soybean');
  dewas = await addMandi(server, { name: 'Dewas', nameHi: 'देवास', district: 'Dewas' });
  const indore = await addMandi(server, { name: 'Indore' });
  const today = server.today();
  await loadPrices(server, [
    ...range(1, 100).map((age) => priceRow(soybean, dewas, addDays(today, -age), 7100 - (((age - 1) * 137) % 900))),
    priceRow(soybean, dewas, today, 7161),
    priceRow(soybean, dewas, today, 9000, { variety: 'Black' }),
    priceRow(soybean, indore, today, 7050),
  ]);
  await admin.post('/support-prices', {
    commodityId: soybean,
    season: 'Kharif',
    effectiveFrom: '2025-10-01',
    price: 5328,
  });
});

test('a price page is whole in 14 kB, and previews as its price with a picture under 100 kB', async () => {
  const page = await read(`/hi${PRICE}`);
  expect(Number(page.headers.get('content-length'))).toSatisfy((size) => size > 0 && size <= 14_000);
  for (const figure of ['₹7,161', '+₹61', '₹5,328', '₹9,000', '₹7,050']) expect(page.text).toContain(figure);
  expect(page.links).toContain(`/app/commodities/${soybean}?mandiId=${dewas}&variety=#hi`);
  expect([page.og('title'), page.og('url')]).toEqual(['देवास सोयाबीन ₹7,161 ▲61', `${SITE}/hi${PRICE}`]);
  expect(page.all('link').map(({ attribs }) => attribs)).toEqual(
    expect.arrayContaining([
      { rel: 'canonical', href: `${SITE}/hi${PRICE}` },
      { rel: 'alternate', hreflang: 'en', href: `${SITE}/en${PRICE}` },
    ]),
  );

  const { bytes } = await read(page.og('image'));
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 1200, height: 630 });
  expect(bytes.length).toBeLessThan(100_000);

  await loadPrices(server, [priceRow(soybean, dewas, server.today(), 7000)]);
  const corrected = await read(`/hi${PRICE}`);
  expect(corrected.og('title')).toBe('देवास सोयाबीन ₹7,000 ▼100');
  expect(corrected.og('image')).not.toBe(page.og('image'));
});

test('every page in the sitemap opens with its picture, and names and posts stay text', async () => {
  const named = { name: MARKUP, nameHi: MARKUP };
  const row = priceRow(await addCommodity(server, named), await addMandi(server, named), server.today(), 500, {
    variety: `A${MARKUP}`,
  });
  await loadPrices(server, [row]);
  await admin.post('/news', {
    category: 'updates',
    language: 'en',
    title: MARKUP,
    body: `${MARKUP} [a](javascript:x)`,
  });

  const urls = (await locations('/sitemap.xml')).filter((url) => url.includes('/en/'));
  expect(urls).toHaveLength(15);
  for (const url of urls) {
    const page = await read(url);
    expect([page.status, page.og('url'), page.all('script')]).toEqual([200, url, []]);
    expect(page.links.filter((link) => !link.startsWith('/'))).toEqual([]);
    if (!url.includes('script')) continue;
    expect(page.text).toContain(MARKUP);
    expect(page.og('title')).toContain(MARKUP);
    expect(await statusesOf(page.og('image'))).toEqual([200]);
  }
  const search = await read(`/en/search?q=${encodeURIComponent(MARKUP)}`);
  expect([search.all('input')[0].attribs.value, search.all('script')]).toEqual([MARKUP, []]);
  expect((await read('/hi/search?q=देवास soyabean')).links).toContain(`/hi${PRICE}`);
  expect(await statusesOf('/en/trade/%00', '/en/news/%00', '/en/crop/%E0', '/sitemap-0.xml')).toEqual([
    404, 404, 404, 404,
  ]);
});

test('an address outlives a rename and any number of merges', async () => {
  const crop = await addCommodity(server, { name: 'Kokum' });
  const [first, second] = [await addMandi(server, { name: 'Old Yard' }), await addMandi(server, { name: 'New Yard' })];
  await loadPrices(server, [priceRow(crop, first, server.today(), 900)]);
  await admin.patch(`/commodities/${crop}`, { name: 'Kokum Rind' });
  await admin.post(`/mandis/${first}/merge`, { intoId: second });
  await admin.post(`/mandis/${second}/merge`, { intoId: dewas });
  const { status, headers } = await read(`/en${STATE}/old-yard-indore/kokum`);
  expect([status, headers.get('location')]).toEqual([301, `/en${STATE}/dewas/kokum-rind`]);
});

test('names that differ only in punctuation keep both their addresses when merged', async () => {
  const twins = [await addMandi(server, { name: 'Twin (Yard)' }), await addMandi(server, { name: 'Twin-Yard' })];
  const crop = await addCommodity(server);
  await loadPrices(
    server,
    twins.map((twin) => priceRow(crop, twin, server.today(), 900)),
  );
  const urls = (await locations('/sitemap.xml')).filter((url) => /\/en\/.*\/twin-yard[^/]*$/.test(url));
  for (const twin of twins) await admin.post(`/mandis/${twin}/merge`, { intoId: dewas });
  expect(await statusesOf(...urls)).toEqual([301, 301]);
});

test('an address typed with capitals or a last slash leads to its page', async () => {
  for (const typed of [`${PRICE}/`, PRICE.replace('dewas', 'Dewas')])
    expect((await read(`/hi${typed}`)).headers.get('location')).toBe(`/hi${PRICE}`);
  expect((await read('/en/search/?q=Dewas')).headers.get('location')).toBe('/en/search?q=Dewas');
});

test('a post that is unpublished leaves every page at once', async () => {
  const { id } = await admin.post('/news', { category: 'updates', language: 'en', title: 'Rain', body: 'Much.' });
  const mentions = () =>
    Promise.all(
      ['/en/', '/en/news', `/en/news/rain-${id}`, '/sitemap.xml'].map(async (path) =>
        (await read(path)).bytes.includes(id),
      ),
    );
  expect(await mentions()).not.toContain(false);
  await admin.patch(`/news/${id}`, { published: false });
  expect(await mentions()).not.toContain(true);

  await admin.patch(`/news/${id}`, { published: true });
  for (const title of ['Sun', 'Wind', 'Hail'])
    await admin.post('/news', { category: 'updates', language: 'en', title, body: 'Much.' });
  expect(await mentions()).toEqual([false, true, true, true]);
  await admin.patch(`/news/${id}`, { published: false });
  expect(await mentions()).not.toContain(true);
});

test('the list of crops leads each group with the most widely priced, and previews as rates', async () => {
  await loadPrices(server, [priceRow(await commodityId(admin, 'Linseed'), dewas, server.today(), 6000)]);
  const { links, og, all } = await read('/en/crops');
  expect(links.filter((link) => /soybean|linseed/.test(link))).toEqual(['/en/crop/soybean', '/en/crop/linseed']);
  expect(og('description')).toMatch(/^Soybean ₹/);
  for (const { attribs } of all('section')) expect(links).toContain(`/en/crops#${attribs.id}`);
});

test("a rate card shows the stored price of the day asked for, and nothing of the caller's own", async () => {
  const plain = { commodityId: soybean, mandiId: dewas, variety: '', date: server.today() };
  const ask = (rate) => admin.request('POST', '/rate-cards', { language: 'en', rates: [{ ...plain, ...rate }] });
  const draw = async (rate) => (await ask(rate)).body.picture;
  const honest = await draw({ price: 7161, change: 61 });
  expect(honest).toMatch(/^iVBOR/);
  expect((await draw({ price: 99_999, change: 5000 })) === honest).toBe(true);
  expect(await draw({ date: addDays(server.today(), -1) })).toSatisfy((picture) => picture && picture !== honest);
  for (const unknown of [{ variety: 'Call 9000000000' }, { date: '2020-01-01' }])
    expect(await outcomeOf(ask(unknown))).toBe('404 not_found');
});

test('the fullest rate card is under 100 kB, and comes with the link to its page', async () => {
  const { items } = await admin.get('/commodities?limit=30');
  const rates = items.map(({ id, nameHi }) => ({
    commodityId: id,
    mandiId: dewas,
    variety: nameHi.repeat(20).slice(0, 60),
  }));
  const rowsOn = (day, step) =>
    rates.map(({ commodityId, variety }, at) => priceRow(commodityId, dewas, day, 12345 + at * step, { variety }));
  await loadPrices(server, [...rowsOn(addDays(server.today(), -1), 774), ...rowsOn(server.today(), 871)]);
  const { picture, url } = await admin.post('/rate-cards', { language: 'hi', rates });
  expect(url).toBe(`${SITE}/hi${STATE}/dewas`);
  expect(Buffer.from(picture, 'base64').length).toBeLessThan(100_000);
});

test('closed, nothing is public, and links lead to the app', async () => {
  const trade = await postTrade(admin);
  const { url } = await admin.put(`/trades/${trade.id}/link`);
  const paths = ['/en/', `/hi${PRICE}`, `/hi${PRICE}/card.png`, '/en/search?q=dewas', '/sitemap.xml', url];
  expect(new Set(await statusesOf(...paths))).toEqual(new Set([200]));
  expect(String((await read('/robots.txt')).bytes)).toContain(`Sitemap: ${SITE}/sitemap.xml`);

  await admin.put('/staff/public-pages', { isOpen: false });
  expect(new Set(await statusesOf(...paths))).toEqual(new Set([404]));
  expect(String((await read('/robots.txt')).bytes)).toBe('User-agent: *\nDisallow: /\n');
  expect(await outcomeOf(admin.request('PUT', `/trades/${trade.id}/link`))).toBe('409 trade_not_shareable');
  const rates = [{ commodityId: soybean }];
  expect((await admin.post('/rate-cards', { language: 'en', rates })).url).toBe(`${SITE}/app/commodities/${soybean}`);
  await admin.put('/staff/public-pages', { isOpen: true });
  expect((await admin.get('/staff/log?limit=2')).items.map(({ action }) => action)).toEqual([
    'pages_opened',
    'pages_closed',
  ]);
});

test('a large sitemap is an index of parts that hold every address once', async () => {
  const before = (await locations('/sitemap.xml')).length;
  const [crops, mandis] = await Promise.all(
    [addCommodity, addMandi].map((add) => Promise.all(range(70).map(() => add(server)))),
  );
  await loadPrices(
    server,
    crops.flatMap((crop) => mandis.map((mandi) => priceRow(crop, mandi, server.today(), 900))),
  );
  const parts = await Promise.all((await locations('/sitemap.xml')).map(locations));
  expect(parts[0]).toHaveLength(10_000);
  expect(new Set(parts.flat()).size).toBe(before + 2 * (70 * 70 + 3 * 70));
});

test("a trade's link is its poster's to make and take back, and ends with the trade or the account", async () => {
  const poster = await server.addUser();
  const trade = await postTrade(poster, { validUntil: server.today() });
  const path = `/trades/${trade.id}/link`;
  expect(await poster.get(path)).toEqual({ url: null, canShare: true });
  const { url } = await poster.put(path);
  for (const method of ['GET', 'PUT', 'DELETE'])
    expect(await outcomeOf(admin.request(method, path))).toBe('404 not_found');
  expect((await poster.put(path)).url).toBe(url);
  const page = await read(url);
  expect(page.og('title')).toBe('For sale: Mustard ₹5,600 per quintal');
  expect(String(page.bytes)).toContain('noindex');
  expect(await statusesOf(page.og('image'))).toEqual([200]);

  await poster.delete(path);
  const again = await poster.put(path);
  expect(await statusesOf(url, page.og('image'), again.url)).toEqual([404, 404, 200]);
  server.setTime(daysAfter(server.platform.now(), 1));
  expect(await statusesOf(again.url)).toEqual([404]);

  await admin.post(`/deletion-requests/${(await poster.post('/deletion-requests')).id}/complete`);
  expect((await server.platform.db.select().from(tradeLinks)).map(({ tradeId }) => tradeId)).not.toContain(trade.id);
});
