import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../ui';

import { useT } from '../../../i18n';
import { useUser } from '../../../state';
import { TextField } from '../../../ui';

/** "On behalf of", which only brokers see. */
export function ClientField<Values extends FieldValues, Output>(
  field: Pick<FieldProps<Values, Output>, 'form' | 'name'>,
): ReactElement | null {
  const t = useT();
  if (useUser().roleType !== 'broker') return null;
  return <TextField {...field} label={t('market.terms.onBehalfOf')} hint={t('market.form.onBehalfOfHint')} optional />;
}
