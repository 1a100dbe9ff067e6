import type { AlertKind } from '@tarazu/domain/alerts';
import type { Paise } from '@tarazu/domain/money';
import type { DatedPrice } from '@tarazu/domain/prices';
import type { PriceAlertRow } from './priceAlerts';

import { compact } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatDayMonth, formatRupees } from '@tarazu/domain/format';
import { translator } from '@tarazu/domain/languages';
import { toRupees } from '@tarazu/domain/money';

type Named = Parameters<typeof localName>[0];

export interface Crossing {
  alert: PriceAlertRow;
  commodity: Named;
  mandi: Named | null;
  latest: DatedPrice;
}

const rupees = (paise: Paise): string => formatRupees(toRupees(paise));

export const priceCrossed: AlertKind<Crossing> = {
  name: 'price_crossed',
  topic: 'prices',
  link({ alert: { commodityId, mandiId, variety } }) {
    const query = new URLSearchParams({ ...(mandiId && { mandiId }), ...(variety !== null && { variety }) });
    return `/commodities/${commodityId}${query.size > 0 ? `?${query}` : ''}`;
  },
  text({ alert, commodity, mandi, latest }, language) {
    const t = translator(language);
    const names = [
      mandi && localName(mandi, language),
      localName(commodity, language),
      alert.variety && `(${alert.variety})`,
    ];
    const day = formatDayMonth(latest.date, language);
    return {
      title: t(`prices.crossed.${alert.direction}`, { subject: compact(names).join(' '), price: rupees(latest.price) }),
      body: t(`prices.crossed.${mandi ? 'atMandi' : 'allIndia'}`, { day, threshold: rupees(alert.threshold) }),
    };
  },
};
