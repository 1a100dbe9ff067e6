import type { Language } from '@tarazu/domain/format';
import type { LatestPrice, PricePin, PriceSelection, PriceSubject } from '@tarazu/domain/prices';
import type { Translate } from '#i18n';

import { localName } from '@tarazu/domain/catalogue';
import { selectionKey } from '@tarazu/domain/prices';
import { nameKey, soundKey } from '@tarazu/domain/search';

/** A pin or an alert. */
type Followed = Omit<PricePin, 'trend'>;

export interface PriceNames {
  commodity: string;
  /** Null where it would only repeat the commodity, as the portals' "Soyabeen" does. */
  variety: string | null;
  mandi: string;
}

export function namesOf(
  { commodity, mandi, variety }: Omit<PriceSubject, 'unit'> & { variety?: string | null },
  t: Translate,
  language: Language,
): PriceNames {
  return {
    commodity: localName(commodity, language),
    variety: variety && soundKey(nameKey(variety)) !== soundKey(nameKey(commodity.name)) ? variety : null,
    mandi: mandi ? localName(mandi, language) : t('prices.allIndia'),
  };
}

export function namesOfPrice(price: LatestPrice, t: Translate, language: Language): PriceNames {
  const commodity = { id: price.commodityId, name: price.commodityName, nameHi: price.commodityNameHi };
  const mandi = { ...price, id: price.mandiId, name: price.mandiName, nameHi: price.mandiNameHi };
  return namesOf({ commodity, mandi, variety: price.variety }, t, language);
}

export function selectionOf({ commodity, mandi, variety }: Followed): PriceSelection {
  return { commodityId: commodity.id, ...(mandi && { mandiId: mandi.id }), ...(variety !== null && { variety }) };
}

export function follows(followed: Followed, selection: PriceSelection): boolean {
  return selectionKey(selectionOf(followed)) === selectionKey(selection);
}
