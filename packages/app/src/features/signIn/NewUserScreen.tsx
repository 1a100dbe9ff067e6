import type { ReactElement } from 'react';

import { useWatch } from 'react-hook-form';

import { newUserSchema, ROLE_TYPES } from '@tarazu/domain/accounts';
import { districtName, districtsOf } from '@tarazu/domain/districts';
import { LANGUAGES } from '@tarazu/domain/format';
import { stateName, STATES } from '@tarazu/domain/places';
import { saveProfile, signOut } from '../../api';
import { useLanguage, useT } from '../../i18n';
import { $language } from '../../state';
import { Button, CheckboxField, ChoiceField, PickerField, Screen, SubmitButton, TextField, useForm } from '../../ui';

export function NewUserScreen(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const form = useForm({
    schema: newUserSchema,
    defaultValues: { name: '', language, acceptTerms: false },
    onSubmit: saveProfile,
  });
  const state = useWatch({ control: form.control, name: 'state' });

  return (
    <Screen
      padded
      width="narrow"
      title={t('signIn.newUser.title')}
      actions={<Button variant="plain" compact label={t('signIn.signOut')} onPress={signOut} />}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <ChoiceField
        form={form}
        name="language"
        label={t('signIn.newUser.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        onPick={$language.set}
      />
      <TextField
        form={form}
        name="name"
        label={t('signIn.newUser.name')}
        hint={t('signIn.newUser.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <ChoiceField
        form={form}
        name="roleType"
        label={t('signIn.newUser.role')}
        options={ROLE_TYPES.map((value) => ({ value, label: t(`roles.${value}`) }))}
      />
      <PickerField
        form={form}
        name="state"
        label={t('signIn.newUser.state')}
        options={STATES.map((value) => ({ value, label: stateName(value, language) }))}
        onPick={() => form.resetField('district')}
      />
      <PickerField
        form={form}
        name="district"
        label={t('signIn.newUser.district')}
        disabled={!state}
        options={(state ? districtsOf(state) : []).map((value) => ({ value, label: districtName(value, language) }))}
      />
      <CheckboxField form={form} name="acceptTerms" label={t('signIn.newUser.acceptTerms')} />
    </Screen>
  );
}
