import type { Mandi } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../feature';

import { useState } from 'react';
import { skipToken, useQuery } from '@tanstack/react-query';

import { mandiInputSchema } from '@tarazu/domain/catalogue';
import { stateField } from '@tarazu/domain/places';
import { ALL_QUERIES, invalidate } from '../../../api';
import { useT } from '../../../i18n';
import { router } from '../../../state';
import { Button, QueryView, Screen, SubmitButton, SwitchField, toast, useForm, useLeaveGuard } from '../../../ui';
import { MandiSheet } from '../pickers/mandis';
import { DistrictField, StateField } from '../pickers/places';
import { CATALOGUE_KEY, catalogueApi, fetchMandi } from '../queries';
import { NameFields } from './NameFields';
import { useMerge } from './useMerge';

function MergeButton({ mandi }: { mandi: Mandi }): ReactElement {
  const t = useT();
  const [isPicking, setPicking] = useState(false);
  const { merge, isMerging } = useMerge('mandis', router.back);
  return (
    <>
      <Button
        variant="secondary"
        icon="merge"
        label={t('catalogue.mandis.merge')}
        busy={isMerging}
        onPress={() => setPicking(true)}
      />
      <MandiSheet
        visible={isPicking}
        title={t('catalogue.merge.pick')}
        onPick={(kept) => merge(mandi, kept)}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

function MandiForm({ stored, start }: { stored?: Mandi; start: Partial<Mandi> }): ReactElement {
  const t = useT();
  const { name = '', nameHi, otherNames = [], state, district, active } = stored ?? start;
  const form = useForm({
    schema: mandiInputSchema,
    defaultValues: {
      name,
      nameHi: nameHi ?? '',
      otherNames,
      state: stateField.safeParse(state).data,
      district: district || undefined,
      active,
    },
    async onSubmit(input) {
      const body = { ...input, nameHi: input.nameHi || null };
      if (stored) await catalogueApi.mandis[':id'].$patch({ param: { id: stored.id }, json: body });
      else await catalogueApi.mandis.$post({ json: body });
      await invalidate(ALL_QUERIES);
      toast.success(t('common.saved'));
      router.back();
    },
  });
  useLeaveGuard(form);

  return (
    <Screen
      padded
      title={t(stored ? 'catalogue.mandis.edit' : 'catalogue.mandis.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <NameFields form={form} />
      <StateField form={form} name="state" districtName="district" />
      <DistrictField form={form} name="district" state={form.watch('state')} />
      {stored && (
        <SwitchField
          form={form}
          name="active"
          label={t('catalogue.form.active')}
          hint={t('catalogue.mandis.activeHint')}
        />
      )}
      {stored && <MergeButton mandi={stored} />}
    </Screen>
  );
}

export function MandiEditorScreen({ params: { mandiId: id, ...start } }: ScreenProps<'MandiEditor'>): ReactElement {
  const query = useQuery({
    queryKey: [...CATALOGUE_KEY, 'edited-mandi', id],
    queryFn: id ? () => fetchMandi(id) : skipToken,
    // The form starts from what is stored now, never from an earlier visit.
    gcTime: 0,
  });
  if (!id || query.data) return <MandiForm stored={query.data} start={start} />;
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
