import type { Rupees } from '@tarazu/domain/money';
import type { LevelSource } from '@tarazu/domain/prices';
import type { Trade } from '@tarazu/domain/trades';
import type { Words } from '#i18n';

import { localName } from '@tarazu/domain/catalogue';
import { formatNumber } from '@tarazu/domain/format';
import { percentChange } from '@tarazu/domain/money';
import { useCommodityName } from '#features/catalogue';
import { joinFacts } from '#i18n';

/** "Wheat · Sharbati" */
export function useTradeName({ commodityId, variety }: Pick<Trade, 'commodityId' | 'variety'>): string {
  return joinFacts(useCommodityName()(commodityId), variety);
}

/** "3% above Dewas". Both prices are for the same unit. */
export function againstMandi({ t, language }: Words, price: Rupees, mandiLevel: Rupees, source: LevelSource): string {
  const mandi = localName(source.mandi, language);
  const gap = percentChange(mandiLevel, price);
  const percent = Math.round(Math.abs(gap));
  if (percent === 0) return t('trades.mandi.level', { mandi });
  return t(gap > 0 ? 'trades.mandi.above' : 'trades.mandi.below', { mandi, percent: formatNumber(percent) });
}

/** "Dewas mandi · Lokwan · Yesterday" */
export function levelName({ t, format, language }: Words, { mandi, variety, varietyHi, date }: LevelSource): string {
  return joinFacts(
    t('trades.mandi.price', { mandi: localName(mandi, language) }),
    variety && localName({ name: variety, nameHi: varietyHi }, language),
    format.recentDay(date),
  );
}
