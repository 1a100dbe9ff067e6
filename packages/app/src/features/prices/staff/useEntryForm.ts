import type { PriceEntry, PricePoint } from '@tarazu/domain/prices';
import type { Translate } from '#i18n';
import type { FormOf } from '#ui';

import { useEffect, useState } from 'react';
import { pick } from 'es-toolkit';

import { priceEntrySchema } from '@tarazu/domain/prices';
import { ApiError } from '#api';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { enterPrice } from '#queries/priceEntries';
import { today } from '#state';
import { confirm, toast, useForm } from '#ui';
import { namesOfPrice } from '../naming';

export type EntryForm = FormOf<typeof priceEntrySchema>;

/** Null if the price looked implausible and the analyst chose to look at it again. */
async function saveEntry(entry: PriceEntry, t: Translate): Promise<PricePoint | null> {
  try {
    return await enterPrice(entry);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'price_implausible') throw error;
    const confirmed = await confirm({
      title: t('prices.entry.implausible'),
      message: error.message,
      confirmLabel: t('prices.entry.saveAnyway'),
      cancelLabel: t('prices.entry.correct'),
    });
    return confirmed ? saveEntry({ ...entry, confirmed }, t) : null;
  }
}

/** After each save the figures empty and the rest stays, ready for the next price. */
export function useEntryForm(): EntryForm {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const [saved, setSaved] = useState<PriceEntry>();
  const form = useForm({
    schema: priceEntrySchema,
    defaultValues: { date: today() },
    async onSubmit(entry) {
      const point = await saveEntry(entry, t);
      if (!point) return;
      const { commodity, mandi } = namesOfPrice(point, t, language);
      toast.success(
        t('prices.entry.saved', {
          name: joinFacts(commodity, mandi),
          price: format.price(point.modalPrice, point.unit),
        }),
      );
      setSaved(entry);
    },
  });

  // Reset inside `onSubmit`, the form would count as submitted, and find fault with the next price as it is typed.
  useEffect(() => {
    if (saved) form.reset(pick(saved, ['mandiId', 'date', 'commodityId', 'variety']));
  }, [form, saved]);
  return form;
}
