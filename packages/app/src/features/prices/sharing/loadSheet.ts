import type { ShareRatesSheet } from './ShareRatesSheet';

import { loadAllTexts } from '#i18n';

/** It and its texts are no part of the price list's download. */
export async function loadSheet(): Promise<{ ShareRatesSheet: typeof ShareRatesSheet }> {
  const [code] = await Promise.all([import('./ShareRatesSheet'), loadAllTexts()]);
  return code;
}
