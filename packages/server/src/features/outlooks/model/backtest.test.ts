import { randomLcg, randomNormal } from 'd3-random';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { backtestCommodity } from './backtest';
import { forecastLatest } from './latest';
import { scoreOf } from './score';

const FIRST_DAY = 18_000;

/** Mandis that follow one wandering market, each with its own scatter and its days off. */
function market({ seed, days = 500, scatter = 0, wander = 0.01, drift = 0, stormFrom = Infinity }) {
  const random = randomLcg(seed);
  const noise = randomNormal.source(random)();
  let level = Math.log(500_000);
  const levels = range(days).map((day) => (level += drift + wander * noise() * (day < stormFrom ? 1 : 3)));
  return range(4).map((mandi) => {
    const reported = range(days).filter(() => random() < 0.7);
    const modal = reported.map((day) => Math.round(Math.exp(levels[day] + mandi / 20 + scatter * noise())));
    return {
      days: reported.map((day) => FIRST_DAY + day),
      modal,
      min: modal.map((price) => price - 5000),
      max: modal.map((price) => price + 5000),
    };
  });
}

test.each([
  [7, 452],
  [30, 479],
])('changing later prices changes no earlier %i-day forecast', (horizon, lastKept) => {
  const cut = FIRST_DAY + lastKept;
  const histories = market({ seed: 1, days: 560, scatter: 0.08, wander: 0.003 });
  const rewritten = histories.map(({ days, min, modal, max }, mandi) => {
    const rewrite = (prices) => prices.map((price, report) => (days[report] > cut ? price * (2 + mandi) : price));
    return { days, min: rewrite(min), modal: rewrite(modal), max: rewrite(max) };
  });
  const newcomer = { days: [cut + 1, cut + 2], min: [1, 1], modal: [1, 1], max: [1, 1] };
  const earlier = (all) =>
    backtestCommodity(all, horizon, cut - 50)
      .filter(({ day }) => day <= cut)
      .map(({ nextPrice, outcome, ...forecast }) => forecast);

  const forecasts = earlier(histories);
  expect(forecasts.filter(({ middle, price }) => middle !== price).length).toBeGreaterThan(100);
  expect(earlier([...rewritten, newcomer])).toEqual(forecasts);
});

test('forecasts start at the 61st report, and are judged by the first report 7 to 10 days on', () => {
  const days = [...range(62), 68, 69, 80];
  const modal = days.map((day) => 1000 + day);
  const judged = backtestCommodity([{ days: days.map((day) => FIRST_DAY + day), modal, min: modal, max: modal }], 7, 0);
  expect(judged.map(({ price, outcome }) => [price, outcome])).toEqual([
    [1060, 1068],
    [1061, 1068],
  ]);
});

test('where reports scatter, the model beats the last price and its range holds about 80%', () => {
  const score = scoreOf(backtestCommodity(market({ seed: 2, scatter: 0.06 }), 7, FIRST_DAY + 300));
  expect(score.miss / score.lastPriceMiss).toBeLessThan(0.85);
  expect(score.inRange / score.forecasts).toBeCloseTo(0.8, 1);
});

test('where nothing can be foreseen, the outlook is the last price', () => {
  const outlooks = forecastLatest(market({ seed: 3 }));
  expect(outlooks.map(({ modelled }) => modelled)).toEqual([false, false]);
  for (const forecast of outlooks.flatMap(({ forecasts }) => forecasts)) {
    expect(forecast).toMatchObject({ middle: forecast.price, direction: 'flat' });
    expect(forecast.high).toBeGreaterThan(forecast.low);
  }
});

test.each([
  ['up', 0.002],
  ['down', -0.002],
])('a steady trend is called %s', (direction, drift) => {
  const [, month] = forecastLatest(market({ seed: 4, days: 1800, drift, wander: 0.002, scatter: 0.005 }));
  expect(month.forecasts.map((forecast) => forecast.direction)).toEqual(Array(4).fill(direction));
});

test('a price that never moves is forecast not to, and a short history has no outlook', () => {
  const [{ forecasts }] = forecastLatest(market({ seed: 5, wander: 0 }));
  expect(forecasts[0]).toMatchObject({ low: 500_000, middle: 500_000, high: 500_000 });
  expect(forecastLatest(market({ seed: 5, days: 60 }))).toEqual([]);
});

test('a quote that will only snap back is given no direction', () => {
  const forecasts = backtestCommodity(market({ seed: 2, scatter: 0.08, wander: 0.002 }), 7, FIRST_DAY + 300);
  expect(forecasts.filter(({ middle, price }) => middle > price * 1.05).length).toBeGreaterThan(50);
  expect(forecasts.filter(({ direction }) => direction !== 'flat')).toEqual([]);
});

test('the trial owns up to the misses of a sudden storm, and the range then widens to hold it', () => {
  const [, month] = forecastLatest(market({ seed: 6, days: 800, stormFrom: 680 }));
  expect(month.trial.inRange / month.trial.forecasts).toBeLessThan(0.75);

  const year = scoreOf(backtestCommodity(market({ seed: 6, days: 1800, stormFrom: 1400 }), 30, FIRST_DAY + 1400));
  expect(year.inRange / year.forecasts).toBeGreaterThan(0.7);
});
