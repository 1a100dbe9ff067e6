import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Segment } from '../controls/Segmented';
import type { FieldProps } from './Field';

import { Chip } from '../controls/Chip';
import { Segmented } from '../controls/Segmented';
import { Checkbox, SwitchRow } from '../controls/Toggles';
import { Row, Stack } from '../layout/Stack';
import { space } from '../theme';
import { Field, FieldError, useField } from './Field';

const MAX_SEGMENTS = 3;

interface ChoiceFieldProps<Values extends FieldValues, Output, Value> extends FieldProps<Values, Output> {
  options: readonly Segment<Value>[];
  /** By default up to three options are segments, and more are chips that wrap. */
  layout?: 'segments' | 'chips';
  /** Called after the form has the new value. */
  onPick?: (value: Value) => void;
}

/** One of a few options, all in view. A second tap clears an `optional` one. */
export function ChoiceField<Values extends FieldValues, Output, const Value>({
  form,
  name,
  options,
  layout = options.length > MAX_SEGMENTS ? 'chips' : 'segments',
  onPick,
  disabled,
  ...frame
}: ChoiceFieldProps<Values, Output, Value>): ReactElement {
  const field = useField(form, name);
  const chosen = field.value as Value | undefined;
  const choose = (value: Value): void => {
    if (frame.optional && value === chosen) return field.onChange(undefined);
    field.onChange(value);
    onPick?.(value);
  };
  return (
    <Field {...frame} error={field.error}>
      {layout === 'segments' ? (
        <Segmented label={frame.label} options={options} value={chosen} onChange={choose} disabled={disabled} />
      ) : (
        <Row role="radiogroup" aria-label={frame.label} wrap gap="none" style={{ columnGap: space.sm }}>
          {options.map(({ value, label }, index) => (
            <Chip
              key={String(value)}
              ref={index === 0 ? field.ref : undefined}
              role="radio"
              label={label}
              selected={value === chosen}
              disabled={disabled}
              onPress={() => choose(value)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

type ToggleFieldProps<Values extends FieldValues, Output> = Omit<FieldProps<Values, Output>, 'optional' | 'grow'>;

export function SwitchField<Values extends FieldValues, Output>({
  form,
  name,
  ...toggle
}: ToggleFieldProps<Values, Output>): ReactElement {
  const { value, error, onChange, ref } = useField(form, name);
  return (
    <Stack gap="none">
      <SwitchRow {...toggle} bare ref={ref} value={!!value} onChange={onChange} />
      <FieldError error={error} />
    </Stack>
  );
}

export function CheckboxField<Values extends FieldValues, Output>({
  form,
  name,
  ...toggle
}: ToggleFieldProps<Values, Output>): ReactElement {
  const { value, error, onChange, ref } = useField(form, name);
  return (
    <Stack gap="none">
      <Checkbox {...toggle} ref={ref} value={!!value} onChange={onChange} />
      <FieldError error={error} />
    </Stack>
  );
}
