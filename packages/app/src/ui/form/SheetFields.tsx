import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option, PickerSheetProps } from '../sheets/PickerSheet';
import type { FieldProps } from './Field';

import { useState } from 'react';

import { useFormat, useT } from '#i18n';
import { Button } from '../controls/Button';
import { SelectBox } from '../controls/Input';
import { CalendarSheet } from '../sheets/CalendarSheet';
import { PickerSheet } from '../sheets/PickerSheet';
import { Field, useField } from './Field';

export interface PickerFieldProps<Values extends FieldValues, Output, Item extends Option<unknown>>
  extends FieldProps<Values, Output>, Pick<PickerSheetProps<Item>, 'options' | 'searchLabel'> {
  placeholder?: string;
  /** The words for a value that the form began with, where the options are not a fixed list. */
  valueLabel?: string;
  /** Called after the form has the new value, with undefined when an optional field was cleared. */
  onPick?: (option: Item | undefined) => void;
}

export function PickerField<Values extends FieldValues, Output, Item extends Option<unknown>>({
  form,
  name,
  options,
  searchLabel,
  placeholder,
  valueLabel,
  onPick,
  disabled,
  ...frame
}: PickerFieldProps<Values, Output, Item>): ReactElement {
  const t = useT();
  const { value, error, onChange, ref } = useField(form, name);
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState<Item>();

  const known: readonly (Item | undefined)[] = Array.isArray(options) ? options : [picked];
  const shown = value == null ? undefined : (valueLabel ?? known.find((option) => option?.value === value)?.label);
  const pick = (option?: Item): void => {
    setPicked(option);
    onChange(option?.value);
    onPick?.(option);
  };

  return (
    <Field {...frame} error={error}>
      <SelectBox
        ref={ref}
        label={frame.label}
        value={shown}
        placeholder={placeholder}
        invalid={!!error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={frame.label}
        options={options}
        searchLabel={searchLabel}
        value={value}
        none={frame.optional ? { label: placeholder ?? t('common.none'), onPick: pick } : undefined}
        onPick={pick}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}

interface DateFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  min?: Day;
  max?: Day;
  /** Shows "Today" or "24 Jul", for a field too narrow for the year. */
  short?: boolean;
}

export function DateField<Values extends FieldValues, Output>({
  form,
  name,
  min,
  max,
  short,
  disabled,
  ...frame
}: DateFieldProps<Values, Output>): ReactElement {
  const t = useT();
  const format = useFormat();
  const { value, error, onChange, ref } = useField(form, name);
  const [isOpen, setOpen] = useState(false);
  const clear = (): void => {
    onChange(undefined);
    setOpen(false);
  };

  return (
    <Field {...frame} error={error}>
      <SelectBox
        ref={ref}
        icon="calendar"
        label={frame.label}
        value={value ? format[short ? 'recentDay' : 'day'](value) : undefined}
        invalid={!!error}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <CalendarSheet
        visible={isOpen}
        title={frame.label}
        value={value}
        min={min}
        max={max}
        footer={!!frame.optional && !!value && <Button variant="secondary" label={t('common.clear')} onPress={clear} />}
        onPick={onChange}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}
