import type { Day } from '@tarazu/domain/days';
import type { PriceFigures, PriceRow } from '@tarazu/domain/prices';
import type { SampleContext, SampleStep } from './context';
import type { Crop } from './markets';

import { randomLcg, randomNormal } from 'd3-random';

import { addDays, toDayNumber } from '@tarazu/domain/days';
import { nearestPaise } from '@tarazu/domain/money';
import { finishPriceBatch, openPriceBatch, savePrices } from '@tarazu/server/features/prices';
import { CROPS, MANDIS } from './markets';
import { importRealPrices } from './realPrices';

const DAYS = 730;
const SUNDAY = 0;
const REPORT_CHANCE = 0.88;

const random = randomLcg(0.42);
const noise = randomNormal.source(random)();

/** 1 at harvest, −1 half a year later. */
function seasonOn(date: Day, { harvestMonth }: Crop): number {
  return Math.cos(2 * Math.PI * (toDayNumber(date) / 365.25 - (harvestMonth - 0.5) / 12));
}

/** A random walk that is drawn back to zero. */
function wander(step: number, pull: number): () => number {
  let value = 0;
  return () => (value = value * (1 - pull) + step * noise());
}

function quoteAround(rupees: number, season: number): PriceFigures {
  const toFiveRupees = (price: number) => nearestPaise(Math.round(price / 5) * 500);
  return {
    minPrice: toFiveRupees(rupees * (0.97 - 0.04 * random())),
    modalPrice: toFiveRupees(rupees),
    maxPrice: toFiveRupees(rupees * (1.015 + 0.025 * random())),
    arrivalsTonnes: Math.round(60 * Math.exp(0.9 * season + 0.3 * noise())),
  };
}

function rowsOf(commodityId: string, crop: Crop, mandiIds: Map<string, string>, today: Day): PriceRow[] {
  const trend = wander(crop.swing / 10, 0.015);
  const days = Array.from({ length: DAYS }, (_, index) => {
    const date = addDays(today, index + 1 - DAYS);
    const season = seasonOn(date, crop);
    return { date, season, rupees: crop.usualPrice * Math.exp(trend() - crop.swing * season) };
  });
  const reportsOn = (date: Day): boolean =>
    date === today || (new Date(date).getUTCDay() !== SUNDAY && random() < REPORT_CHANCE);

  return Object.entries(crop.varieties).flatMap(([variety, { premium = 1, mandis }]) =>
    mandis.flatMap((name) => {
      const series = { commodityId, mandiId: mandiIds.get(name) ?? '', variety, grade: '' };
      const basis = premium * (1 + 0.015 * noise());
      const local = wander(0.005, 0.25);
      return days
        .filter(({ date }) => reportsOn(date))
        .map(({ date, season, rupees }) => ({
          ...series,
          date,
          ...quoteAround(rupees * basis * (1 + local()), season),
        }));
    }),
  );
}

async function addMandis({ users }: SampleContext): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  for (const [name, [state, district, nameHi]] of Object.entries(MANDIS)) {
    ids.set(name, (await users.admin.post('/mandis', { name, nameHi, state, district })).id);
  }
  return ids;
}

async function makeUpPrices(context: SampleContext, commodityIds: Map<string, string>): Promise<void> {
  const { server, users, today } = context;
  const mandiIds = await addMandis(context);
  const batchId = await openPriceBatch(server.platform, users.analyst.id);
  for (const [name, crop] of Object.entries(CROPS)) {
    await savePrices(server.platform, batchId, rowsOf(commodityIds.get(name) ?? '', crop, mandiIds, today));
  }
  await finishPriceBatch(server.platform, batchId);
}

export const samplePrices: SampleStep = async (context) => {
  const { users, today, priceFiles } = context;
  const commodityIds = new Map<string, string>();
  for (const [name, crop] of Object.entries(CROPS)) {
    const commodityId: string = (await users.admin.get(`/commodities?q=${name}`)).items[0].id;
    commodityIds.set(name, commodityId);
    if (crop.supportPrice) {
      const season = { season: 'Sample season', effectiveFrom: addDays(today, -90), price: crop.supportPrice };
      await users.analyst.post('/support-prices', { commodityId, ...season });
    }
  }
  await (priceFiles ? importRealPrices(context, priceFiles) : makeUpPrices(context, commodityIds));

  // Real files need not have these two mandis.
  const mandiId = async (name: string): Promise<string | undefined> =>
    (await users.admin.get(`/mandis?q=${name}&district=${name}`)).items[0]?.id;
  const [indore, dewas] = [await mandiId('Indore'), await mandiId('Dewas')];
  await users.farmer.put('/price-home', {
    mandiId: dewas ?? null,
    commodityIds: ['Soybean', 'Wheat', 'Chana'].map((name) => commodityIds.get(name)),
  });
  for (const name of ['Soybean', 'Chana']) {
    await users.trader.post('/price-pins', { commodityId: commodityIds.get(name), mandiId: indore });
  }
  const alert = { commodityId: commodityIds.get('Soybean'), direction: 'above', threshold: 4800 };
  await users.trader.post('/price-alerts', { ...alert, mandiId: indore });
  await users.farmer.post('/price-alerts', { ...alert, mandiId: dewas });
};
