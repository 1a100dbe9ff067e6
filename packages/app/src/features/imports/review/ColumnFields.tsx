import type { ColumnRole, FileReading, ImportAnswers } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { Form } from '#ui';

import { Fragment, useState } from 'react';

import { COLUMN_ROLES, columnName } from '@tarazu/domain/imports';
import { useLanguage, useT } from '#i18n';
import { Divider, PickerSheet, Row, SelectBox, Stack, Text, useField } from '#ui';

interface ColumnFieldsProps {
  form: Form<ImportAnswers>;
  columns: FileReading['columns'];
}

/** Each of the file's columns with its first values, beside what it is taken for. */
export function ColumnFields({ form, columns }: ColumnFieldsProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { value: roles = [], onChange } = useField(form, 'columns');
  const [picking, setPicking] = useState<number>();
  const titleOf = (column: number): string =>
    columns[column]?.heading || t('imports.questions.column', { number: column + 1 });

  /** A role moves from the column that had it. */
  function assign(column: number, role: ColumnRole): void {
    const freed = roles.map((other) => (other === role ? 'ignore' : other));
    onChange(freed.map((other, position) => (position === column ? role : other)));
  }

  return (
    <Stack gap="sm">
      {columns.map(({ examples }, column) => {
        const role = roles[column] ?? 'ignore';
        return (
          <Fragment key={column}>
            {column > 0 && <Divider />}
            <Row gap="md">
              <Stack gap="none" grow>
                <Text variant="label" numberOfLines={2}>
                  {titleOf(column)}
                </Text>
                <Text variant="caption" numberOfLines={2}>
                  {examples.join(' · ')}
                </Text>
              </Stack>
              <Stack grow>
                <SelectBox
                  label={titleOf(column)}
                  value={role === 'ignore' ? null : columnName(role, language)}
                  placeholder={columnName('ignore', language)}
                  onPress={() => setPicking(column)}
                />
              </Stack>
            </Row>
          </Fragment>
        );
      })}
      {picking !== undefined && (
        <PickerSheet
          title={titleOf(picking)}
          value={roles[picking]}
          options={COLUMN_ROLES.map((value) => ({ value, label: columnName(value, language) }))}
          onPick={({ value }) => assign(picking, value)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Stack>
  );
}
