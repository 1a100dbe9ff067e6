import type { SampleContext, SampleStep } from './context';

import { directionOfMove } from '@tarazu/domain/content';
import { addDays, MS_PER_DAY } from '@tarazu/domain/days';
import { orNotFound } from '@tarazu/domain/messages';
import { findCommodityByName } from '@tarazu/server/features/catalogue';
import { scoreForecastsJob } from '@tarazu/server/features/content';
import { levelsOn } from '@tarazu/server/features/prices';
import { FORECAST_WORDS, NOTES, POSTS, SAMPLE_MARKS } from './writings';

const FORECAST_CROPS = ['Soybean', 'Wheat', 'Chana', 'Mustard', 'Onion'];
const FORECAST_AGES = [152, 137, 122, 107, 92, 77, 62, 47, 32, 17, 2];
const WITHDRAWN_AGE = 32;
const HORIZON_DAYS = 15;

function marked<Writing extends { language: 'en' | 'hi'; title: string; body: string }>(writing: Writing): Writing {
  const { prefix, footnote } = SAMPLE_MARKS[writing.language];
  return { ...writing, title: `${prefix}: ${writing.title}`, body: `${writing.body}\n\n*${footnote}*` };
}

function daysAgo(days: number): Date {
  return new Date(Date.now() - days * MS_PER_DAY);
}

/** The sample analyst expects the last fortnight's trend to go on, and so has real hits and misses. */
async function addForecast(
  { server, users, today }: SampleContext,
  name: string,
  commodityId: string,
  age: number,
): Promise<void> {
  const days = [age + HORIZON_DAYS, age].map((back) => ({ commodityId, date: addDays(today, -back) }));
  const [earlier, level] = await levelsOn(server.platform.db, days);
  if (!earlier || !level) return;

  const forecastDirection = directionOfMove(earlier, level);
  const toTenRupees = (share: number): number => Math.round(((2 * level - earlier) * share) / 1000) * 10;
  const { title, body } = FORECAST_WORDS[forecastDirection];
  server.setTime(daysAgo(age));
  const { id } = await users.analyst.post('/analyses', {
    ...marked({ language: 'en', title: `${name} ${title}`, body }),
    kind: 'forecast',
    commodityId,
    forecastDirection,
    forecastLow: toTenRupees(0.975),
    forecastHigh: toTenRupees(1.025),
    horizonDays: HORIZON_DAYS,
  });
  if (age === WITHDRAWN_AGE && name === FORECAST_CROPS[0])
    await users.analyst.patch(`/analyses/${id}`, { published: false });
}

export const sampleContent: SampleStep = async (context) => {
  const { server, users } = context;
  const idOf = async (name: string): Promise<string> =>
    orNotFound(await findCommodityByName(server.platform.db, name)).id;

  for (const name of FORECAST_CROPS) {
    const commodityId = await idOf(name);
    for (const age of FORECAST_AGES) await addForecast(context, name, commodityId, age);
  }
  for (const [index, { commodity, ...note }] of NOTES.entries()) {
    server.setTime(daysAgo(1 + index * 3));
    await users.analyst.post('/analyses', { ...marked(note), kind: 'fundamental', commodityId: await idOf(commodity) });
  }
  for (const [index, post] of POSTS.entries()) {
    server.setTime(daysAgo(0.1 + index * 0.6));
    await users.analyst.post('/news', marked(post));
  }
  server.setTime();
  await scoreForecastsJob.run(server.platform, {});
};
