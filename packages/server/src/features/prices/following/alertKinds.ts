import type { AlertKind } from '@tarazu/domain/alerts';
import type { Paise } from '@tarazu/domain/money';
import type { CrossedPrice, PriceAlertRow } from './standing';

import { compact } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { formatDayMonth, formatRupees } from '@tarazu/domain/format';
import { translator } from '@tarazu/domain/languages';
import { toRupees } from '@tarazu/domain/money';
import { isPlainVariety } from '@tarazu/domain/prices';

type Named = Parameters<typeof localName>[0];

export interface Crossing {
  alert: PriceAlertRow;
  commodity: { name: string; nameHi: string };
  mandi: Named | null;
  latest: CrossedPrice & { varietyHi: string | null };
}

const rupees = (paise: Paise): string => formatRupees(toRupees(paise));

export const priceCrossed: AlertKind<Crossing> = {
  name: 'price_crossed',
  topic: 'prices',
  link({ alert: { commodityId, mandiId }, latest: { variety } }) {
    const query = new URLSearchParams({ ...(mandiId && { mandiId }), ...(variety !== null && { variety }) });
    return `/commodities/${commodityId}${query.size > 0 ? `?${query}` : ''}`;
  },
  text({ alert, commodity, mandi, latest }, language) {
    const t = translator(language);
    const names = [
      mandi && localName(mandi, language),
      localName(commodity, language),
      !isPlainVariety(latest, commodity) &&
        `(${localName({ name: latest.variety ?? '', nameHi: latest.varietyHi }, language)})`,
    ];
    const day = formatDayMonth(latest.date, language);
    return {
      title: t(`prices.crossed.${alert.direction}`, { subject: compact(names).join(' '), price: rupees(latest.price) }),
      body: t(`prices.crossed.${mandi ? 'atMandi' : 'allIndia'}`, { day, threshold: rupees(alert.threshold) }),
    };
  },
};
