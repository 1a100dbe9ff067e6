import type { PriceEntry } from '@tarazu/domain/prices';
import type { FormOf } from '#ui';

import { useEffect, useRef, useState } from 'react';
import { pick } from 'es-toolkit';

import { priceEntrySchema } from '@tarazu/domain/prices';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { enterPrice } from '#queries/priceEntries';
import { useToday, useUser } from '#state';
import { toast, useForm } from '#ui';
import { namesOfPrice } from '../naming';
import { saveAsking } from './saveAsking';

export type EntryForm = FormOf<typeof priceEntrySchema>;

/** After each save the figures empty and the rest stays, ready for the next price. */
export function useEntryForm(): EntryForm {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const today = useToday();
  const { mandiLimit } = useUser();
  const [saved, setSaved] = useState<PriceEntry>();
  const form = useForm({
    schema: priceEntrySchema,
    defaultValues: { date: today, mandiId: mandiLimit?.length === 1 ? mandiLimit[0] : undefined },
    async onSubmit(entry) {
      const point = await saveAsking(t, (confirmed) => enterPrice({ ...entry, confirmed }));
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
    if (saved) form.reset(pick(saved, ['mandiId', 'date', 'commodityId', 'variety', 'unit']));
  }, [form, saved]);

  // A form left open overnight moves on to the new day, unless the analyst had picked another.
  const lastToday = useRef(today);
  useEffect(() => {
    if (form.getValues('date') === lastToday.current) form.resetField('date', { defaultValue: today });
    lastToday.current = today;
  }, [form, today]);
  return form;
}
