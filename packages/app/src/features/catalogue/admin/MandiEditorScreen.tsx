import type { Mandi } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { mandiInputSchema } from '@tarazu/domain/catalogue';
import { stateField } from '@tarazu/domain/places';
import { perform } from '#api';
import { saveMandi, useMandiToEdit } from '#queries/catalogue';
import { ScreenFor, useForm } from '#ui';
import { DistrictField, StateField } from '../pickers/fields';
import { EditorScreen, leaveSaved } from './EditorScreen';

function MandiForm({ stored, start }: { stored?: Mandi; start: Partial<Mandi> }): ReactElement {
  const { name = '', nameHi, otherNames = [], state, district, active } = start;
  const form = useForm({
    schema: mandiInputSchema,
    defaultValues: {
      name,
      nameHi: stored?.needsHindiName ? '' : (nameHi ?? ''),
      otherNames,
      state: stateField.safeParse(state).data,
      district: district || undefined,
      active,
    },
    onSubmit: (input) => perform(saveMandi, { ...input, id: stored?.id }).then(leaveSaved),
  });

  return (
    <EditorScreen list="mandis" form={form} stored={stored}>
      <StateField form={form} name="state" districtName="district" />
      <DistrictField form={form} name="district" state={form.watch('state')} />
    </EditorScreen>
  );
}

export default function MandiEditorScreen({
  params: { mandiId: id, ...start },
}: ScreenProps<'MandiEditor'>): ReactElement {
  const query = useMandiToEdit(id);
  if (!id) return <MandiForm start={start} />;
  return <ScreenFor query={query}>{(stored) => <MandiForm stored={stored} start={stored} />}</ScreenFor>;
}
