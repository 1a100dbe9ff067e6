import type { Translate } from '#i18n';

import { ApiError } from '#api';
import { confirm } from '#ui';

/** Saves a figure, and puts the server's doubt to the analyst if it has one. Null if they chose to look at it again. */
export async function saveAsking<Saved>(
  t: Translate,
  save: (confirmed?: true) => Promise<Saved>,
): Promise<Saved | null> {
  try {
    return await save();
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'price_implausible') throw error;
    const isRight = await confirm({
      title: t('prices.entry.implausible'),
      message: error.message,
      confirmLabel: t('prices.entry.saveAnyway'),
      cancelLabel: t('prices.entry.correct'),
    });
    return isRight ? save(true) : null;
  }
}
