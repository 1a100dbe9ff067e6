import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { InputProps } from '../controls/Input';
import type { FieldProps } from './Field';

import { useState } from 'react';

import { formatNumber, formatRupees } from '@tarazu/domain/format';
import { readTypedNumber, rupeesSchema } from '@tarazu/domain/input';
import { joinFacts } from '#i18n';
import { Input } from '../controls/Input';
import { Field, useField } from './Field';

type TypedFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'invalid' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  hint,
  optional,
  grow,
  ...input
}: TypedFieldProps<Values, Output>): ReactElement {
  const { value, error, onChange, ...binding } = useField(form, name);
  return (
    <Field label={input.label} hint={hint} optional={optional} grow={grow} error={error}>
      <Input {...input} {...binding} value={value ?? ''} onChangeText={onChange} invalid={!!error} />
    </Field>
  );
}

/** A number, undefined when blank, or the text itself when it is no number, so that a schema can name the cause. */
export type TypedValue = number | string | undefined;

function valueOf(text: string): TypedValue {
  if (text.trim() === '') return undefined;
  const reading = readTypedNumber(text);
  return 'value' in reading ? reading.value : text;
}

interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange' | 'onChangeText'> {
  value: TypedValue | null;
  onChange: (value: TypedValue) => void;
}

/** A number box that belongs to no form. It keeps "5,600." as typed for as long as that still means its value. */
export function NumberInput({ value, onChange, ...input }: NumberInputProps): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <Input
      inputMode="decimal"
      autoComplete="off"
      maxLength={24}
      {...input}
      value={valueOf(typed) === (value ?? undefined) ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
    />
  );
}

const LAKH = 100_000;

/** A long row of digits hides a zero too many, so it is repeated below in groups. Commas in the box would hinder edits. */
function readBack(value: TypedValue | null, prefix: string | undefined): string | undefined {
  if (typeof value !== 'number' || value < LAKH || value > Number.MAX_SAFE_INTEGER) return undefined;
  return prefix === '₹' ? formatRupees(rupeesSchema.parse(value)) : formatNumber(value);
}

export function NumberField<Values extends FieldValues, Output>({
  form,
  name,
  hint,
  optional,
  grow,
  ...input
}: TypedFieldProps<Values, Output>): ReactElement {
  const { error, ...binding } = useField(form, name);
  return (
    <Field
      label={input.label}
      hint={joinFacts(readBack(binding.value, input.prefix), hint)}
      optional={optional}
      grow={grow}
      error={error}
    >
      <NumberInput {...input} {...binding} invalid={!!error} />
    </Field>
  );
}
