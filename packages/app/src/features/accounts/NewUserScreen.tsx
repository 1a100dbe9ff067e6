import type { ReactElement } from 'react';

import { newUserSchema } from '@tarazu/domain/accounts';
import { LANGUAGE_OPTIONS, useLanguage, useT } from '#i18n';
import { saveProfile } from '#queries/accounts';
import { signOut } from '#queries/signOut';
import { $language } from '#state';
import { Button, CheckboxField, ChoiceField, Screen, Stack, SubmitButton, useForm } from '#ui';
import { LegalLinks } from './LegalLinks';
import { ProfileFields } from './ProfileFields';

export default function NewUserScreen(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const form = useForm({
    schema: newUserSchema,
    defaultValues: { name: '', language, acceptTerms: false },
    onSubmit: saveProfile,
  });

  return (
    <Screen
      padded
      width="narrow"
      title={t('accounts.newUser.title')}
      actions={<Button variant="plain" compact label={t('accounts.signOut')} onPress={signOut} />}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      <ChoiceField
        form={form}
        name="language"
        label={t('accounts.newUser.language')}
        options={LANGUAGE_OPTIONS}
        onPick={$language.set}
      />
      <ProfileFields form={form} />
      <Stack gap="none">
        <CheckboxField form={form} name="acceptTerms" label={t('accounts.newUser.acceptTerms')} />
        <LegalLinks />
      </Stack>
    </Screen>
  );
}
