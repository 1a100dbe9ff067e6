import type { Language } from '@tarazu/domain/format';
import type { PriceSubject } from '@tarazu/domain/prices';
import type { Translate } from '#i18n';

import { localName } from '@tarazu/domain/catalogue';

export function varietyName(variety: string, t: Translate): string {
  return variety || t('commodity.noVariety');
}

/** "Indore · Desi", or "All India". */
export function scopeName(
  { mandi }: PriceSubject,
  variety: string | undefined,
  t: Translate,
  language: Language,
): string {
  const place = mandi ? localName(mandi, language) : t('commodity.allIndia');
  return variety === undefined ? place : `${place} · ${varietyName(variety, t)}`;
}
