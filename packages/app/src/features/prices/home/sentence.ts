import type { Rupees } from '@tarazu/domain/money';
import type { NearbyCrop, NearbySeries } from '@tarazu/domain/prices';
import type { Words } from '#i18n';

import { compact } from 'es-toolkit';

import { formatRupees } from '@tarazu/domain/format';
import { absPaise, subtractRupees, toPaise, toRupees, wholeRupees } from '@tarazu/domain/money';
import { changeOverWeek } from '@tarazu/domain/prices';
import { namesOfPrice } from '../naming';

/** How a price stands against last week's and the support price, in one plain sentence. Null with neither. */
export function standingSentence({ msp }: NearbyCrop, series: NearbySeries, { t, language }: Words): string | null {
  function clause(against: 'week' | 'msp', gap: Rupees | null): string | null {
    if (gap === null) return null;
    const size = wholeRupees(toRupees(absPaise(toPaise(gap))));
    const side = gap > 0 ? 'above' : 'below';
    return t(`home.against.${against}.${size === 0 ? 'same' : side}`, { amount: formatRupees(size) });
  }

  const [first, second] = compact([
    clause('week', changeOverWeek(series)),
    clause('msp', msp && subtractRupees(series.modalPrice, msp.price)),
  ]);
  if (!first) return null;
  // "Other at Dewas is…" is no sentence, and the row just below it has the name.
  const { mandi, variety } = namesOfPrice({ ...series, hasPlainTwin: false }, t, language);
  const standing = second ? t('home.against.both', { first, second }) : first;
  return variety ? t('home.varietySentence', { mandi, variety, standing }) : t('home.sentence', { mandi, standing });
}
