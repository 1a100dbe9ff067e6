import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import type { Form } from '#ui';

import { useWatch } from 'react-hook-form';

import { ROLE_TYPES } from '@tarazu/domain/accounts';
import { DistrictField, StateField } from '#features/catalogue';
import { useT } from '#i18n';
import { ChoiceField, TextField } from '#ui';

/** Name, work and place, for any form that has those fields. */
export function ProfileFields<Values extends Record<'name' | 'roleType' | 'state' | 'district', string>, Output>({
  form,
}: {
  form: Form<Values, Output>;
}): ReactElement {
  const t = useT();
  const field = (name: keyof Values): Path<Values> => name as Path<Values>;
  const state = useWatch({ control: form.control, name: field('state') });
  return (
    <>
      <TextField
        form={form}
        name={field('name')}
        label={t('accounts.newUser.name')}
        hint={t('accounts.newUser.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField
        form={form}
        name={field('roleType')}
        label={t('accounts.newUser.role')}
        options={ROLE_TYPES.map((value) => ({ value, label: t(`roles.${value}`) }))}
      />
      <StateField form={form} name={field('state')} districtName={field('district')} />
      <DistrictField form={form} name={field('district')} state={state} />
    </>
  );
}
