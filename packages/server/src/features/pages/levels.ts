// A page that spans mandis leads with the 7-day level, since one day's median moves with whoever happened to report.
import type { Commodity } from '@tarazu/domain/catalogue';
import type { Day } from '@tarazu/domain/days';
import type { Rupees } from '@tarazu/domain/money';
import type { ListedSeries, PricedCommodity } from '#features/prices';
import type { Visit } from './page';
import type { LinkedRate } from './parts/lists';

import { localName } from '@tarazu/domain/catalogue';
import { orNotFound } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { LEVEL_DAYS, spanEndingOn } from '@tarazu/domain/prices';
import { currentLevels, currentPriceOf } from '#features/prices';
import { cropPath } from './paths';
import { facts, mandiCount, shortDay, unusualUnit } from './wording';

interface DatedLevel {
  price: Rupees;
  date: Day;
  mandiCount: number;
}

type CropRate = LinkedRate & { crop: Commodity };

export function levelOf(series: ListedSeries[]): DatedLevel {
  const { date, price } = orNotFound(currentPriceOf(series));
  const { from } = spanEndingOn(date, LEVEL_DAYS);
  const mandis = new Set(series.filter(({ latestDate }) => latestDate >= from).map(({ mandiId }) => mandiId));
  return { date, price: toRupees(price), mandiCount: mandis.size };
}

export function cropRate(visit: Visit, crop: Commodity, level: DatedLevel, state?: string): CropRate {
  return {
    path: cropPath(visit, crop, state),
    crop,
    label: localName(crop, visit.language),
    note: facts(mandiCount(visit, level.mandiCount), shortDay(visit, level.date), unusualUnit(visit, crop)),
    price: level.price,
  };
}

export async function nationalRates(visit: Visit, crops: PricedCommodity[]): Promise<CropRate[]> {
  const levels = await currentLevels(
    visit.platform.db,
    crops.map(({ commodity }) => commodity.id),
  );
  return crops.flatMap(({ commodity }) => {
    const level = levels.get(commodity.id);
    return level ? cropRate(visit, commodity, { ...level, price: toRupees(level.price) }) : [];
  });
}
