import type { Commodity } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { COMMODITY_CATEGORIES, commodityInputSchema } from '@tarazu/domain/catalogue';
import { UNITS } from '@tarazu/domain/units';
import { api, json } from '#api';
import { useT } from '#i18n';
import { ChoiceField, Screen, SubmitButton, SwitchField, useForm, useLeaveGuard } from '#ui';
import { leaveSaved, WithStored } from './editorParts';
import { MergeButton } from './MergeButton';
import { NameFields } from './NameFields';

type StoredCommodity = Commodity & { unitLocked: boolean };

function fetchCommodity(id: string): Promise<StoredCommodity> {
  return json(api.commodities[':id'].$get({ param: { id } }));
}

function CommodityForm({ stored, name = '' }: { stored?: StoredCommodity; name?: string }): ReactElement {
  const t = useT();
  const form = useForm({
    schema: commodityInputSchema,
    defaultValues: stored
      ? { ...stored, nameHi: stored.needsHindiName ? '' : stored.nameHi }
      : { name, nameHi: '', otherNames: [], category: 'other', unit: 'quintal' },
    async onSubmit(input) {
      const body = { ...input, nameHi: input.nameHi || null };
      if (stored) await api.commodities[':id'].$patch({ param: { id: stored.id }, json: body });
      else await api.commodities.$post({ json: body });
      await leaveSaved();
    },
  });
  useLeaveGuard(form);

  return (
    <Screen
      padded
      title={t(stored ? 'catalogue.commodities.edit' : 'catalogue.commodities.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <NameFields form={form} />
      <ChoiceField
        form={form}
        name="category"
        label={t('catalogue.form.category')}
        options={COMMODITY_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
      />
      <ChoiceField
        form={form}
        name="unit"
        layout="segments"
        label={t('catalogue.form.unit')}
        hint={t(stored?.unitLocked ? 'catalogue.form.unitLocked' : 'catalogue.form.unitHint')}
        disabled={stored?.unitLocked}
        options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
      />
      {stored && (
        <SwitchField
          form={form}
          name="active"
          label={t('catalogue.form.active')}
          hint={t('catalogue.commodities.activeHint')}
        />
      )}
      {stored && <MergeButton list="commodities" entry={stored} />}
    </Screen>
  );
}

export function CommodityEditorScreen({
  params: { commodityId: id, name },
}: ScreenProps<'CommodityEditor'>): ReactElement {
  return (
    <WithStored id={id} load={fetchCommodity}>
      {(stored) => <CommodityForm stored={stored} name={name} />}
    </WithStored>
  );
}
