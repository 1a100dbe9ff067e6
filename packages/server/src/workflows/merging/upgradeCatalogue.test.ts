import { eq, inArray } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { findCommodityByName } from '#features/catalogue';
import { commodities } from '#schema/catalogue';
import { dataVersions } from '#schema/platform';
import { addCommodity, addMandi, loadPrices, priceRow } from '#test/prices';
import { useServer } from '#test/useServer';
import { upgradeCatalogue } from './upgradeCatalogue';

const server = useServer();

test('what 0.1.0 split or misfiled is joined, named and filed rightly, and a join can still be taken back', async () => {
  const { db } = server.platform;
  const admin = await server.addUser({ staffRole: 'admin' });
  const idOf = async (name) => (await findCommodityByName(db, name)).id;
  const seriesOf = async (name) => (await admin.get(`/prices/latest?commodityId=${await idOf(name)}`)).items;

  await db.delete(dataVersions).where(eq(dataVersions.name, 'shipped-names'));
  await db.delete(commodities).where(inArray(commodities.name, ['Egg', 'Rajgira Leaves']));
  await db.update(commodities).set({ otherNames: [] }).where(eq(commodities.name, 'Kalonji'));
  for (const name of ['Egg', 'Nigella']) await addCommodity(server, { name, nameHi: name, needsHindiName: true });
  const rows = [];
  for (const [commodity, name, district, day, rupees] of [
    ['Cotton', 'Katol', 'Nagpur', 1, 7000],
    ['Cotton', 'Agriculture Produce Market Committee Katol', 'Nagpur', 2, 7100],
    ['Onion', 'Yeola', 'Ahilyanagar', 1, 1000],
    ['Onion', 'Shirur', 'Ahilyanagar', 1, 1100],
    ['Onion', 'Shirur', 'Pune', 2, 1200],
    ['Jowar', 'Shivpur', 'Akola', 1, 3000],
    ['Jowar', 'Shivpur', 'Washim', 1, 3100],
    ['Kalonji', 'Chandvad', 'Nashik', 1, 16_000],
    ['Nigella', 'Agriculture Produce Market Comitee Chandwad', 'Nashik', 2, 16_500],
    ['Egg', 'Vashi New Mumbai', 'Mumbai', 1, 650],
    ['Rajgir', 'Solapur', 'Solapur', 1, 300],
  ]) {
    const mandiId = await addMandi(server, { name, district, state: 'Maharashtra', needsHindiName: true });
    rows.push(priceRow(await idOf(commodity), mandiId, `2026-07-0${day}`, rupees));
  }
  await loadPrices(server, rows);

  await upgradeCatalogue(server.platform);

  expect(await seriesOf('Cotton')).toMatchObject([{ mandiName: 'Katol', mandiNameHi: 'काटोल', change: 100 }]);
  expect(await seriesOf('Kalonji')).toMatchObject([{ mandiName: 'Chandwad', change: 500 }]);
  expect(await seriesOf('Jowar')).toHaveLength(2);
  expect(await seriesOf('Crate of 100 Eggs')).toMatchObject([{ unit: 'piece' }]);
  expect(await findCommodityByName(db, 'Egg')).toMatchObject({ unit: 'piece', nameHi: 'अंडा' });
  expect(await seriesOf('Rajgira Leaves')).toHaveLength(1);
  expect(await seriesOf('Onion')).toMatchObject([{ mandiName: 'Shirur', change: 100 }, { mandiName: 'Yeola' }]);

  const [join] = (await admin.get('/mandi-joins')).items;
  await admin.post(`/mandi-joins/${join.id}/separate`);
  expect((await seriesOf('Onion')).map(({ change }) => change)).toEqual([null, null, null]);
});
