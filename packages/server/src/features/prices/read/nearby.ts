import type { Day } from '@tarazu/domain/days';
import type { NearbyCrop, NearbySeries } from '@tarazu/domain/prices';
import type { Nearness } from '#features/catalogue';
import type { Database } from '#platform/db';
import type { Board, ListedSeries } from './board';
import type { SeriesObservation } from './series';

import { groupBy, pick, sortBy } from 'es-toolkit';

import { toDayNumber } from '@tarazu/domain/days';
import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { spanEndingOn } from '@tarazu/domain/prices';
import { standardUnit } from '@tarazu/domain/units';
import { supportPriceOn } from '../supportPrices';
import { seriesOutwards, toListedPrice } from './listing';
import { readObservations } from './series';

/** So that a crop which nobody nearby trades still has prices to show. */
const MIN_MANDIS = 3;

export interface Reach {
  nearness: Nearness;
  withinKm: number;
  /** Of history, back from the commodity's newest price anywhere. */
  days: number;
  today: Day;
}

function seriesInReach(board: Board, commodityId: string, { nearness, withinKm }: Reach, from: Day): ListedSeries[] {
  const found: ListedSeries[] = [];
  const mandis = new Set<string>();
  for (const series of seriesOutwards(nearness, board, { commodityId })) {
    if (series.latestDate < from) continue;
    const isTooFar = (nearness.distanceOf(series.mandi).distanceKm ?? Infinity) > withinKm;
    if (mandis.add(series.mandiId).size > MIN_MANDIS && isTooFar) break;
    found.push(series);
  }
  return found;
}

function toColumns(observations: SeriesObservation[]): NearbySeries['recent'] {
  const points = sortBy(observations, ['date']);
  return {
    days: points.map(({ date }) => toDayNumber(date)),
    min: points.map(({ minPrice }) => toRupees(minPrice)),
    modal: points.map(({ modalPrice }) => toRupees(modalPrice)),
    max: points.map(({ maxPrice }) => toRupees(maxPrice)),
    arrivals: points.map(({ arrivalsTonnes }) => arrivalsTonnes),
  };
}

/** A commodity's series around a place, each with its recent prices. */
export async function readNearbyCrop(
  db: Database,
  board: Board,
  commodityId: string,
  reach: Reach,
): Promise<NearbyCrop> {
  const commodity = orNotFound(board.catalogue.commoditiesById.get(commodityId));
  const span = spanEndingOn(board.priced.get(commodityId)?.inUse[0]?.latestDate ?? reach.today, reach.days);
  const series = seriesInReach(board, commodityId, reach, span.from);
  const [observations, msp] = await Promise.all([
    readObservations(db, series, span),
    supportPriceOn(db, commodityId, reach.today),
  ]);
  const bySeries = groupBy(
    observations.filter(({ date }) => date >= span.from),
    ({ mandiId, varietyKey }) => mandiId + varietyKey,
  );
  return {
    commodity: pick(commodity, ['id', 'name', 'nameHi', 'otherNames', 'category']),
    unit: standardUnit(commodity.unit),
    msp,
    series: series.map((one) => ({
      ...toListedPrice(one, one.latestDate, one),
      ...reach.nearness.distanceOf(one.mandi),
      recent: toColumns(bySeries[one.mandiId + one.varietyKey] ?? []),
    })),
  };
}
