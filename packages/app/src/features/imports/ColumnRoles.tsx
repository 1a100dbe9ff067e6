import type { ReactElement } from 'react';

import { Fragment, useState } from 'react';

import { useT } from '#i18n';
import { Divider, PickerSheet, Row, SelectBox, Stack, Text } from '#ui';

interface ColumnRolesProps<Role> {
  columns: { heading: string; examples: string[] }[];
  roles: (Role | 'ignore')[];
  choices: readonly (Role | 'ignore')[];
  nameOf: (role: Role | 'ignore') => string;
  onChange: (roles: (Role | 'ignore')[]) => void;
}

/** Each of a file's columns with its first values, beside what it is taken for. */
export function ColumnRoles<Role extends string>({
  columns,
  roles,
  choices,
  nameOf,
  onChange,
}: ColumnRolesProps<Role>): ReactElement {
  const t = useT();
  const [picking, setPicking] = useState<number>();
  const titleOf = (column: number): string =>
    columns[column]?.heading || t('imports.questions.column', { number: column + 1 });

  /** A role moves from the column that had it. */
  function assign(column: number, role: Role | 'ignore'): void {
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
                  value={role === 'ignore' ? null : nameOf(role)}
                  placeholder={nameOf('ignore')}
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
          options={choices.map((value) => ({ value, label: nameOf(value) }))}
          onPick={({ value }) => assign(picking, value)}
          onClose={() => setPicking(undefined)}
        />
      )}
    </Stack>
  );
}
