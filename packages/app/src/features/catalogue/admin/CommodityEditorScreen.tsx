import type { Commodity } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../feature';

import { useState } from 'react';
import { skipToken, useQuery } from '@tanstack/react-query';

import { COMMODITY_CATEGORIES, commodityInputSchema } from '@tarazu/domain/catalogue';
import { UNITS } from '@tarazu/domain/units';
import { ALL_QUERIES, invalidate, json } from '../../../api';
import { useT } from '../../../i18n';
import { router } from '../../../state';
import {
  Button,
  ChoiceField,
  QueryView,
  Screen,
  SubmitButton,
  SwitchField,
  toast,
  useForm,
  useLeaveGuard,
} from '../../../ui';
import { CommoditySheet } from '../pickers/commodities';
import { CATALOGUE_KEY, catalogueApi } from '../queries';
import { NameFields } from './NameFields';
import { useMerge } from './useMerge';

function MergeButton({ commodity }: { commodity: Commodity }): ReactElement {
  const t = useT();
  const [isPicking, setPicking] = useState(false);
  const { merge, isMerging } = useMerge('commodities', router.back);
  return (
    <>
      <Button
        variant="secondary"
        icon="merge"
        label={t('catalogue.commodities.merge')}
        busy={isMerging}
        onPress={() => setPicking(true)}
      />
      <CommoditySheet
        visible={isPicking}
        title={t('catalogue.merge.pick')}
        onPick={(kept) => merge(commodity, kept)}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

function CommodityForm({
  stored,
  name = '',
}: {
  stored?: Commodity & { unitLocked: boolean };
  name?: string;
}): ReactElement {
  const t = useT();
  const form = useForm({
    schema: commodityInputSchema,
    defaultValues: stored
      ? { ...stored, nameHi: stored.needsHindiName ? '' : stored.nameHi }
      : { name, nameHi: '', otherNames: [], category: 'other', unit: 'quintal' },
    async onSubmit(input) {
      const body = { ...input, nameHi: input.nameHi || null };
      if (stored) await catalogueApi.commodities[':id'].$patch({ param: { id: stored.id }, json: body });
      else await catalogueApi.commodities.$post({ json: body });
      await invalidate(ALL_QUERIES);
      toast.success(t('common.saved'));
      router.back();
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
      {stored && <MergeButton commodity={stored} />}
    </Screen>
  );
}

export function CommodityEditorScreen({
  params: { commodityId: id, name },
}: ScreenProps<'CommodityEditor'>): ReactElement {
  const query = useQuery({
    queryKey: [...CATALOGUE_KEY, 'edited-commodity', id],
    queryFn: id ? () => json(catalogueApi.commodities[':id'].$get({ param: { id } })) : skipToken,
    // The form starts from what is stored now, never from an earlier visit.
    gcTime: 0,
  });
  if (!id || query.data) return <CommodityForm stored={query.data} name={name} />;
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
