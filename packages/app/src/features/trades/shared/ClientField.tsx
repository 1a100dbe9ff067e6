import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '#ui';

import { useT } from '#i18n';
import { useUser } from '#state';
import { TextField } from '#ui';

/** "On behalf of", for brokers. Anyone else sees it only to clear a name on a trade that was passed to them. */
export function ClientField<Values extends FieldValues, Output>(
  field: Pick<FieldProps<Values, Output>, 'form' | 'name'>,
): ReactElement | null {
  const t = useT();
  if (useUser().roleType !== 'broker' && field.form.getValues(field.name) == null) return null;
  return <TextField {...field} label={t('trades.terms.onBehalfOf')} hint={t('trades.form.onBehalfOfHint')} optional />;
}
