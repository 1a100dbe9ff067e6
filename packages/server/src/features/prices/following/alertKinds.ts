import type { AlertKind } from '@tarazu/domain/alerts';
import type { Language } from '@tarazu/domain/format';
import type { Paise } from '@tarazu/domain/money';
import type { DatedPrice } from '@tarazu/domain/prices';
import type { PriceAlertRow } from './priceAlerts';

import { localName } from '@tarazu/domain/catalogue';
import { formatDayMonth, formatRupees } from '@tarazu/domain/format';
import { toRupees } from '@tarazu/domain/money';

type Named = Parameters<typeof localName>[0];

export interface Crossing {
  alert: PriceAlertRow;
  commodity: Named;
  mandi: Named | null;
  latest: DatedPrice;
}

const rupees = (paise: Paise): string => formatRupees(toRupees(paise));

function subject({ alert, commodity, mandi }: Crossing, language: Language): string {
  const words = [
    mandi && localName(mandi, language),
    localName(commodity, language),
    alert.variety && `(${alert.variety})`,
  ];
  return words.filter(Boolean).join(' ');
}

export const priceCrossed: AlertKind<Crossing> = {
  name: 'price_crossed',
  topic: 'prices',
  link({ alert: { commodityId, mandiId, variety } }) {
    const query = new URLSearchParams({ ...(mandiId && { mandiId }), ...(variety !== null && { variety }) });
    return `/commodities/${commodityId}${query.size > 0 ? `?${query}` : ''}`;
  },
  text: {
    en: (crossing) => {
      const { alert, mandi, latest } = crossing;
      return {
        title: `${subject(crossing, 'en')} ${alert.direction === 'above' ? 'rose' : 'fell'} to ${rupees(latest.price)}`,
        body: `The ${mandi ? 'modal price' : 'all-India 7-day level'} on ${formatDayMonth(latest.date, 'en')} reached your alert at ${rupees(alert.threshold)}.`,
      };
    },
    hi: (crossing) => {
      const { alert, mandi, latest } = crossing;
      return {
        title: `${subject(crossing, 'hi')} का भाव ${alert.direction === 'above' ? 'बढ़कर' : 'घटकर'} ${rupees(latest.price)} हुआ`,
        body: `${formatDayMonth(latest.date, 'hi')} को ${mandi ? 'मॉडल भाव' : 'पूरे भारत का 7 दिन का स्तर'} आपके ${rupees(alert.threshold)} के अलर्ट तक पहुँचा।`,
      };
    },
  },
};
