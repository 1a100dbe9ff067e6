import type { ImportReport } from '@tarazu/domain/imports';
import type { Format } from '#i18n';

import { compact, uniq } from 'es-toolkit';

import { formatNumber } from '@tarazu/domain/format';

/** For a text with plural forms whose `{{figure}}` is grouped the Indian way. */
export function counted(count: number): { count: number; figure: string } {
  return { count, figure: formatNumber(count) };
}

export function describeDays({ firstDate, lastDate }: ImportReport, format: Format): string {
  return uniq(compact([firstDate, lastDate]))
    .map(format.day)
    .join(' – ');
}
