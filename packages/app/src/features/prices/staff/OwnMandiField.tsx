import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '#ui';

import { localName } from '@tarazu/domain/catalogue';
import { MandiField } from '#features/catalogue';
import { useLanguage, useT } from '#i18n';
import { useMandis } from '#queries/catalogue';
import { useUser } from '#state';
import { PickerField } from '#ui';

/** Offers the mandis whose prices this member of staff may write. */
export function OwnMandiField<Values extends FieldValues, Output>(
  field: Omit<FieldProps<Values, Output>, 'label'>,
): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { mandiLimit } = useUser();
  const options = useMandis(mandiLimit ?? []).map((mandi) => ({ value: mandi.id, label: localName(mandi, language) }));
  return mandiLimit ? (
    <PickerField {...field} label={t('catalogue.mandi')} options={options} />
  ) : (
    <MandiField withUnused {...field} />
  );
}
