import type { organisationInputSchema } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';
import type { Translate } from '#i18n';
import type { FormOf } from '#ui';

import { useT } from '#i18n';
import { TextField } from '#ui';

export function describeGstNumber(t: Translate, gstNumber: string | null): string {
  return gstNumber ? t('organisations.gstDeclared', { number: gstNumber }) : t('organisations.noGst');
}

export function OrganisationFields({ form }: { form: FormOf<typeof organisationInputSchema> }): ReactElement {
  const t = useT();
  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t('organisations.name')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="gstNumber"
        label={t('organisations.gstNumber')}
        hint={t('organisations.gstHint')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
