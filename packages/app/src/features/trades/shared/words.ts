import type { Rupees } from '@tarazu/domain/money';
import type { Trade } from '@tarazu/domain/trades';
import type { Translate } from '#i18n';

import { formatNumber } from '@tarazu/domain/format';
import { percentChange } from '@tarazu/domain/money';
import { useCommodityName } from '#features/catalogue';
import { joinFacts } from '#i18n';

/** "Wheat · Sharbati" */
export function useTradeName({ commodityId, variety }: Pick<Trade, 'commodityId' | 'variety'>): string {
  return joinFacts(useCommodityName()(commodityId), variety);
}

/** "3% above mandi". Both prices are for the same unit. */
export function againstMandi(t: Translate, price: Rupees, mandiLevel: Rupees): string {
  const gap = percentChange(mandiLevel, price);
  const percent = Math.round(Math.abs(gap));
  if (percent === 0) return t('trades.mandi.level');
  return t(gap > 0 ? 'trades.mandi.above' : 'trades.mandi.below', { percent: formatNumber(percent) });
}
