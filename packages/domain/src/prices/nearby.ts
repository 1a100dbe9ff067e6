// What is read off a commodity's nearby prices, with no need of the server.
import type { Rupees } from '../money';
import type { NearbyCrop, NearbySeries } from './home';
import type { PriceSelection } from './inputs';
import type { HistoryRow, PriceChart, PriceSummary } from './records';
import type { NamedVariety } from './varieties';

import { groupBy, maxBy, orderBy, sortBy } from 'es-toolkit';

import { fromDayNumber } from '../days';
import { subtractRupees, toPaise, ZERO_RUPEES } from '../money';
import { chartColumns, summaryFigures } from './dayFigures';
import { likelyKm } from './nearness';
import { PERIOD_DAYS } from './performance';
import { labelKey } from './quotes';
import { LEVEL_DAYS, spanEndingOn, summariseMandiDays } from './timeline';
import { isPlainVariety } from './varieties';

const MAX_VARIETIES_AT_HOME = 2;

/** Equal for varieties that can be compared across mandis. Empty for the plain kind, whatever a mandi calls it. */
export function kindOf(named: NamedVariety, { commodity }: NearbyCrop): string {
  return isPlainVariety(named, commodity) ? '' : labelKey(named.variety ?? '');
}

/** Those priced in the week that ends on the newest of them. */
export function ofLastWeek(series: readonly NearbySeries[]): NearbySeries[] {
  const newest = series.reduce((day, { date }) => (date > day ? date : day), '');
  return newest ? series.filter(({ date }) => date >= spanEndingOn(newest, LEVEL_DAYS).from) : [];
}

/** Each mandi's series, the most often priced first, for the mandis from the nearest on. */
export function byNearestMandi(series: readonly NearbySeries[]): NearbySeries[][] {
  const ordered = orderBy(series, [likelyKm, ({ recent }) => recent.days.length, 'date'], ['asc', 'desc', 'desc']);
  return Object.values(groupBy(ordered, ({ mandiId }) => mandiId));
}

/** The few rows that stand for a crop: the main varieties at the nearest mandi, then the first of those at the next. */
export function leadingSeries(crop: NearbyCrop, mandiCount: number): NearbySeries[] {
  const own = ofLastWeek(crop.series.filter(({ distanceTo }) => distanceTo === 'own'));
  const [nearest = [], ...others] = byNearestMandi([...new Set([...own, ...ofLastWeek(crop.series)])]).slice(
    0,
    mandiCount,
  );
  const kind = nearest[0] && kindOf(nearest[0], crop);
  return [
    ...nearest.filter(({ date }) => date >= (nearest[0]?.date ?? date)).slice(0, MAX_VARIETIES_AT_HOME),
    ...others.flatMap((series) => series.find((one) => kindOf(one, crop) === kind) ?? series.slice(0, 1)),
  ];
}

/** Against the price of a week before, or the nearest of the week before that. */
export function changeOverWeek({ modalPrice, recent: { days, modal } }: NearbySeries): Rupees | null {
  const last = days.at(-1) ?? 0;
  const earlier = days.filter((day) => last - day >= PERIOD_DAYS.week && last - day <= 2 * PERIOD_DAYS.week).at(-1);
  const price = modal[days.indexOf(earlier ?? NaN)];
  return price ? subtractRupees(modalPrice, price) : null;
}

function historyOf({ variety, varietyHi, change, recent }: NearbySeries): HistoryRow[] {
  return recent.modal.map((modalPrice, at, all) => {
    const previous = all[at - 1];
    const sincePrevious = previous ? subtractRupees(modalPrice, previous) : null;
    return {
      date: fromDayNumber(recent.days[at] ?? 0),
      variety,
      varietyHi,
      minPrice: recent.min[at] ?? ZERO_RUPEES,
      modalPrice,
      maxPrice: recent.max[at] ?? ZERO_RUPEES,
      arrivalsTonnes: recent.arrivals[at] ?? null,
      change: at === all.length - 1 ? change : sincePrevious,
      mandiCount: 1,
      level: null,
      grades: [],
    };
  });
}

export interface NearbyDetail {
  summary: PriceSummary;
  chart: PriceChart;
  history: HistoryRow[];
}

/** What Commodity Detail shows for one of these mandis, as far back as the prices at hand go. */
export function nearbyDetail(
  crop: NearbyCrop,
  { mandiId, variety }: Partial<PriceSelection>,
): NearbyDetail | undefined {
  const atMandi = sortBy(
    crop.series.filter((one) => one.mandiId === mandiId),
    ['variety'],
  ).map((one) => ({
    ...one,
    variety: one.variety ?? '',
    varietyKey: labelKey(one.variety ?? ''),
  }));
  const series = atMandi.filter(({ varietyKey }) => variety === undefined || varietyKey === labelKey(variety));
  const history = orderBy(series.flatMap(historyOf), ['date'], ['desc']);
  const newest = maxBy(series, ({ recent }) => recent.days.at(-1) ?? 0);
  const oldest = history.at(-1);
  if (!newest || !oldest) return undefined;

  const observations = history.map((row) => ({
    ...row,
    mandiId: newest.mandiId,
    varietyKey: labelKey(row.variety ?? ''),
    minPrice: toPaise(row.minPrice),
    modalPrice: toPaise(row.modalPrice),
    maxPrice: toPaise(row.maxPrice),
  }));
  const days = summariseMandiDays(observations, { from: oldest.date, to: newest.date });
  const { mandiName: name, mandiNameHi: nameHi, state, district } = newest;
  const summary = {
    commodity: crop.commodity,
    mandi: { id: newest.mandiId, name, nameHi, state, district },
    unit: crop.unit,
    msp: crop.msp,
    varieties: atMandi.map((one) => one.variety),
    varietiesHi: atMandi.map((one) => one.varietyHi),
    ...summaryFigures(days, history[1]?.date === newest.date ? null : newest.change),
  };
  return { summary, chart: { ...chartColumns(days, series), earlier: null }, history };
}
