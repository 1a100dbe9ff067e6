import type { ReactElement, ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import type { CatalogueList } from '#queries/catalogue';
import type { Form } from '#ui';
import type { Entry } from './useMerge';

import { useState } from 'react';
import { compact } from 'es-toolkit';

import { translate, useT } from '#i18n';
import { router } from '#state';
import { Field, Input, Screen, SubmitButton, SwitchField, TextField, toast, useField, useLeaveGuard } from '#ui';
import { MergeButton } from './MergeButton';

type SharedValues = { name: string; nameHi?: string | null; otherNames?: string[]; active?: boolean };

const MIN_LINES = 3;

interface EditorScreenProps<Values extends SharedValues, Output> {
  list: CatalogueList;
  form: Form<Values, Output>;
  /** None for a new entry. */
  stored: Entry | undefined;
  /** The fields after the names. */
  children: ReactNode;
}

/** What the editors of a commodity and of a mandi share. */
export function EditorScreen<Values extends SharedValues, Output>({
  list,
  form,
  stored,
  children,
}: EditorScreenProps<Values, Output>): ReactElement {
  const t = useT();
  useLeaveGuard(form);
  const path = (name: keyof SharedValues): Path<Values> => name as Path<Values>;
  const { error, onChange, onBlur, ref } = useField(form, path('otherNames'));
  const [lines, setLines] = useState(() => form.getValues().otherNames?.join('\n') ?? '');
  const label = t('catalogue.form.otherNames');

  const type = (text: string): void => {
    setLines(text);
    onChange(compact(text.split('\n').map((name) => name.trim())));
  };

  return (
    <Screen
      padded
      title={t(`catalogue.${list}.${stored ? 'edit' : 'add'}`)}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <TextField form={form} name={path('name')} label={t('catalogue.form.name')} autoCapitalize="words" />
      <TextField
        form={form}
        name={path('nameHi')}
        label={t('catalogue.form.nameHi')}
        hint={t('catalogue.form.nameHiHint')}
        optional
      />
      <Field label={label} hint={t('catalogue.form.otherNamesHint')} error={error} optional>
        <Input
          ref={ref}
          label={label}
          multiline
          numberOfLines={Math.max(MIN_LINES, lines.split('\n').length + 1)}
          invalid={!!error}
          value={lines}
          onChangeText={type}
          onBlur={onBlur}
        />
      </Field>
      {children}
      {stored && (
        <SwitchField
          form={form}
          name={path('active')}
          label={t('catalogue.form.active')}
          hint={t(`catalogue.${list}.activeHint`)}
        />
      )}
      {stored && <MergeButton list={list} entry={stored} />}
    </Screen>
  );
}

export function leaveSaved(): void {
  toast.success(translate('common.saved'));
  router.back();
}
