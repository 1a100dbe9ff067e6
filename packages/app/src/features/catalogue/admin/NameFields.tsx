import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import type { Form } from '#ui';

import { useState } from 'react';
import { compact } from 'es-toolkit';

import { useT } from '#i18n';
import { Field, Input, TextField, useField } from '#ui';

export type Names = { name: string; nameHi?: string | null; otherNames?: string[] };

const MIN_LINES = 3;

/** The English, Hindi and other names of a commodity or mandi. */
export function NameFields<Values extends Names, Output>({ form }: { form: Form<Values, Output> }): ReactElement {
  const t = useT();
  const path = (name: keyof Names): Path<Values> => name as Path<Values>;
  const { error, onChange, onBlur, ref } = useField(form, path('otherNames'));
  const [lines, setLines] = useState(() => form.getValues().otherNames?.join('\n') ?? '');
  const label = t('catalogue.form.otherNames');

  const type = (text: string): void => {
    setLines(text);
    onChange(compact(text.split('\n').map((name) => name.trim())));
  };

  return (
    <>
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
    </>
  );
}
