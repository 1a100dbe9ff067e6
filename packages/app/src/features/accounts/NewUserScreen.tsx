import type { ReactElement } from 'react';

import { newUserSchema } from '@tarazu/domain/accounts';
import { LANGUAGES } from '@tarazu/domain/format';
import { signOut } from '#api';
import { useLanguage, useT } from '#i18n';
import { saveProfile } from '#queries/accounts';
import { $language } from '#state';
import { Button, CheckboxField, ChoiceField, Screen, Stack, SubmitButton, useForm } from '#ui';
import { LegalLinks } from './LegalLinks';
import { ProfileFields } from './ProfileFields';

export function NewUserScreen(): ReactElement {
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
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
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
