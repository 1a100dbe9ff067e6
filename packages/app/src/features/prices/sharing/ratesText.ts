import type { Language } from '@tarazu/domain/format';
import type { RateCardInput } from '@tarazu/domain/pages';
import type { LatestPrice, PricePin } from '@tarazu/domain/prices';
import type { Translate } from '#i18n';
import type { PriceNames } from '../naming';

import { compact, pick, uniq } from 'es-toolkit';

import { formatDay, formatRupeeChange, formatRupees } from '@tarazu/domain/format';
import { MAX_SHARED_RATES } from '@tarazu/domain/pages';
import { namesOf, namesOfPrice, selectionOf } from '../naming';

export type Rate = PriceNames &
  NonNullable<PricePin['latest']> &
  Pick<PricePin, 'unit'> & { selection: RateCardInput['rates'][number] };

export function ratesOfPins(pins: PricePin[], t: Translate, language: Language): Rate[] {
  return pins.flatMap((pin) => {
    const names = namesOf(pin, t, language);
    const mandi = pin.mandi ? names.mandi : `${names.mandi}, ${t('prices.level')}`;
    return pin.latest ? [{ selection: selectionOf(pin), ...names, ...pin.latest, mandi, unit: pin.unit }] : [];
  });
}

export function ratesOfList(prices: LatestPrice[], t: Translate, language: Language): Rate[] {
  return prices.slice(0, MAX_SHARED_RATES).map((price) => ({
    ...price,
    ...namesOfPrice(price, t, language),
    price: price.modalPrice,
    selection: { ...pick(price, ['commodityId', 'mandiId', 'date']), variety: price.variety ?? '' },
  }));
}

/** Headed by the newest date; an older rate carries its own. Chat apps draw text between asterisks in bold. */
export function ratesText(rates: Rate[], url: string, t: Translate, language: Language): string {
  const newest = rates.reduce((day, { date }) => (date > day ? date : day), '');
  const line = ({ mandi, variety, price, unit, change, date }: Rate): string =>
    compact([
      variety ? `${mandi} (${variety}):` : `${mandi}:`,
      formatRupees(price),
      unit !== 'quintal' && t(`perUnit.${unit}`),
      change && `(${formatRupeeChange(change)})`,
      date !== newest && `· ${formatDay(date, language)}`,
    ]).join(' ');
  const blocks = uniq(rates.map(({ commodity }) => commodity)).map((commodity) =>
    [`*${commodity}*`, ...rates.filter((rate) => rate.commodity === commodity).map(line)].join('\n'),
  );
  const heading = `*${t('sharing.rates.heading', { day: formatDay(newest, language) })}*\n${t('prices.unitHint')}`;
  return [heading, ...blocks, t('sharing.rates.credit', { url })].join('\n\n');
}
