import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { InputProps } from '../controls/Input';
import type { FieldProps } from './Field';

import { useState } from 'react';

import { readTypedNumber } from '@tarazu/domain/input';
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
    <Field label={input.label} hint={hint} optional={optional} grow={grow} error={error}>
      <NumberInput {...input} {...binding} invalid={!!error} />
    </Field>
  );
}
