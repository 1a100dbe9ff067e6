import type { Language } from '@tarazu/domain/format';
import type {
  LatestPrice,
  NamedVariety,
  PricePin,
  PriceSelection,
  PriceSubject,
  PriceSummary,
} from '@tarazu/domain/prices';
import type { Translate } from '#i18n';

import { localName } from '@tarazu/domain/catalogue';
import { labelKey, selectionKey, varietyToShow } from '@tarazu/domain/prices';

/** A pin or an alert. */
type Followed = Omit<PricePin, 'trend'>;

export interface PriceNames {
  commodity: string;
  /** Null where it would say nothing, as the portals' "Other" and "Soyabeen" do. */
  variety: string | null;
  mandi: string;
}

export function varietyName({ variety, varietyHi = null }: NamedVariety, t: Translate, language: Language): string {
  return variety ? localName({ name: variety, nameHi: varietyHi }, language) : t('prices.noVariety');
}

export function varietiesIn({
  varieties,
  varietiesHi,
}: Pick<PriceSummary, 'varieties' | 'varietiesHi'>): (NamedVariety & { variety: string })[] {
  return varieties.map((variety, index) => ({ variety, varietyHi: varietiesHi?.[index] }));
}

/** A selection's variety, with the Hindi name that its summary gives it. */
export function varietyIn(summary: PriceSummary | undefined, variety: string | undefined): NamedVariety {
  const isIt = (one: { variety: string }): boolean =>
    variety !== undefined && labelKey(one.variety) === labelKey(variety);
  return (summary && varietiesIn(summary).find(isIt)) ?? { variety };
}

export function namesOf(
  { commodity, mandi, ...named }: Omit<PriceSubject, 'unit'> & NamedVariety,
  t: Translate,
  language: Language,
): PriceNames {
  const shown = varietyToShow(named, commodity);
  return {
    commodity: localName(commodity, language),
    variety: shown && varietyName(shown, t, language),
    mandi: mandi ? localName(mandi, language) : t('prices.allIndia'),
  };
}

export function namesOfPrice(price: LatestPrice, t: Translate, language: Language): PriceNames {
  const commodity = { id: price.commodityId, name: price.commodityName, nameHi: price.commodityNameHi };
  const mandi = { ...price, id: price.mandiId, name: price.mandiName, nameHi: price.mandiNameHi };
  const { variety, varietyHi, hasPlainTwin } = price;
  return namesOf({ commodity, mandi, variety, varietyHi, hasPlainTwin }, t, language);
}

export function selectionOf({ commodity, mandi, variety }: Followed): PriceSelection {
  return { commodityId: commodity.id, ...(mandi && { mandiId: mandi.id }), ...(variety !== null && { variety }) };
}

export function follows(followed: Followed, selection: PriceSelection): boolean {
  return selectionKey(selectionOf(followed)) === selectionKey(selection);
}
