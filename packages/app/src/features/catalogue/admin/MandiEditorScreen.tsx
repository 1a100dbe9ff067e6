import type { Mandi } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { mandiInputSchema } from '@tarazu/domain/catalogue';
import { stateField } from '@tarazu/domain/places';
import { api } from '#api';
import { useT } from '#i18n';
import { Screen, SubmitButton, SwitchField, useForm, useLeaveGuard } from '#ui';
import { DistrictField, StateField } from '../pickers/fields';
import { fetchMandi } from '../queries';
import { leaveSaved, WithStored } from './editorParts';
import { MergeButton } from './MergeButton';
import { NameFields } from './NameFields';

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
      if (stored) await api.mandis[':id'].$patch({ param: { id: stored.id }, json: body });
      else await api.mandis.$post({ json: body });
      await leaveSaved();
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
      {stored && <MergeButton list="mandis" entry={stored} />}
    </Screen>
  );
}

export function MandiEditorScreen({ params: { mandiId: id, ...start } }: ScreenProps<'MandiEditor'>): ReactElement {
  return (
    <WithStored id={id} load={fetchMandi}>
      {(stored) => <MandiForm stored={stored} start={start} />}
    </WithStored>
  );
}
