import type { Discovery } from '@tarazu/domain/discovery';
import type { Paise } from '@tarazu/domain/money';
import type { Platform } from '#platform';

import { mapValues, orderBy, sumBy } from 'es-toolkit';

import { addDays, startOfDay } from '@tarazu/domain/days';
import { DISCOVERY_DAYS, priceBands, spreadOf } from '@tarazu/domain/discovery';
import { medianPaise, toRupees, ZERO_PAISE } from '@tarazu/domain/money';
import { spanEndingOn } from '@tarazu/domain/prices';
import { standardUnit } from '@tarazu/domain/units';
import { getCommodity } from '#features/catalogue';
import { todayOn } from '#platform';
import { onlyRow } from '#platform/db';
import { dealPricesQuery, modalPricesQuery } from './queries';

function spreadInRupees(prices: Paise[]): Discovery['mandiSpread'] {
  const spread = spreadOf(prices);
  return spread && mapValues(spread, (price) => toRupees(price));
}

export async function discoverPrice(platform: Platform, commodityId: string): Promise<Discovery> {
  const days = spanEndingOn(todayOn(platform), DISCOVERY_DAYS);
  const instants = { from: startOfDay(days.from), to: startOfDay(addDays(days.to, 1)) };
  const [commodity, byState, deals] = await Promise.all([
    getCommodity(platform.db, commodityId),
    modalPricesQuery(platform).execute({ commodityId, ...days }),
    dealPricesQuery(platform).execute({ commodityId, ...instants }),
  ]);
  const modalPrices = byState.flatMap(({ prices }) => prices);
  const dealPrices = onlyRow(deals).prices;
  const states = byState.map(({ prices, ...state }) => ({
    ...state,
    median: toRupees(medianPaise(prices) ?? ZERO_PAISE),
  }));

  return {
    ...days,
    unit: standardUnit(commodity.unit),
    mandiMedian: toRupees(medianPaise(modalPrices)),
    mandiPriceCount: modalPrices.length,
    mandiCount: sumBy(states, ({ mandiCount }) => mandiCount),
    mandiSpread: spreadInRupees(modalPrices),
    dealMedian: toRupees(medianPaise(dealPrices)),
    dealCount: dealPrices.length,
    dealSpread: spreadInRupees(dealPrices),
    bands: priceBands(modalPrices, dealPrices).map((band) => ({
      ...band,
      from: toRupees(band.from),
      to: toRupees(band.to),
    })),
    states: orderBy(states, ['median', 'state'], ['desc', 'asc']),
  };
}
