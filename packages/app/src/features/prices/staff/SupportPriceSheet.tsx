import type { SupportPrice, SupportPriceInput } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { supportPriceInputSchema } from '@tarazu/domain/prices';
import { standardUnit } from '@tarazu/domain/units';
import { perform } from '#api';
import { CommodityField, useCommodity } from '#features/catalogue';
import { useT } from '#i18n';
import { saveSupportPrice } from '#queries/supportPrices';
import { DateField, FormSheet, NumberField, TextField, toast, useForm } from '#ui';
import { saveAsking } from './saveAsking';

interface SupportPriceSheetProps {
  /** With an id it is being corrected, and its commodity and start, which name it, are fixed. */
  draft: Partial<SupportPrice>;
  onSaved: (saved: SupportPriceInput) => void;
  onClose: () => void;
}

export function SupportPriceSheet({ draft, onSaved, onClose }: SupportPriceSheetProps): ReactElement {
  const t = useT();
  const form = useForm({
    schema: supportPriceInputSchema,
    defaultValues: draft,
    async onSubmit(input) {
      const sent = supportPriceInputSchema.encode(input);
      if (!(await saveAsking(t, (confirmed) => perform(saveSupportPrice, { ...sent, confirmed })))) return;
      toast.success(t('common.saved'));
      onSaved(input);
      onClose();
    },
  });
  const unit = standardUnit(useCommodity(form.watch('commodityId'))?.unit ?? 'quintal');

  return (
    <FormSheet form={form} title={t('prices.msp.one')} onClose={onClose} submitLabel={t('common.save')}>
      <CommodityField form={form} name="commodityId" disabled={!!draft.id} />

      <TextField form={form} name="season" label={t('prices.msp.season')} placeholder={t('prices.msp.seasonExample')} />
      <DateField form={form} name="effectiveFrom" label={t('prices.msp.effectiveFrom')} disabled={!!draft.id} />

      <NumberField
        form={form}
        name="price"
        label={t('prices.msp.price')}
        hint={t('prices.msp.lasts')}
        prefix="₹"
        suffix={t(`perUnit.${unit}`)}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
