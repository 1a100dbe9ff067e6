import type { ColumnRole, FileReading, ImportAnswers } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { Form } from '#ui';

import { COLUMN_ROLES, columnName } from '@tarazu/domain/imports';
import { useLanguage } from '#i18n';
import { useField } from '#ui';
import { ColumnRoles } from '../ColumnRoles';

interface ColumnFieldsProps {
  form: Form<ImportAnswers>;
  columns: FileReading['columns'];
}

export function ColumnFields({ form, columns }: ColumnFieldsProps): ReactElement {
  const language = useLanguage();
  const { value = [], onChange } = useField(form, 'columns');
  return (
    <ColumnRoles<ColumnRole>
      columns={columns}
      roles={value}
      choices={COLUMN_ROLES}
      nameOf={(role) => columnName(role, language)}
      onChange={onChange}
    />
  );
}
