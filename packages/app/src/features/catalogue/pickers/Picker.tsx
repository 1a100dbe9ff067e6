import type { ReactElement } from 'react';
import type { Option, OptionSource } from '#ui';

import { useState } from 'react';

import { FilterChip, PickerSheet } from '#ui';

export interface RecordOption<Picked> extends Option {
  record: Picked;
}

/** What one kind of picker offers, whether it is drawn as a sheet, a filter chip or a form's field. */
export interface Choices<Picked> {
  label: string;
  /** Such as "All states". */
  allLabel: string;
  searchLabel: string;
  options: OptionSource<RecordOption<Picked>>;
  /** The words for the current value, once they are known. */
  valueLabel: string | undefined;
  remember?: (record: Picked) => void;
}

export interface SheetProps<Picked> {
  visible?: boolean;
  title?: string;
  value?: string | null;
  onPick: (record: Picked) => void;
  /** Adds a first row that clears the choice. */
  onClear?: () => void;
  clearLabel?: string;
  onClose: () => void;
}

export function ChoicesSheet<Picked>({
  choices,
  title = choices.label,
  onPick,
  onClear,
  clearLabel = choices.allLabel,
  ...sheet
}: SheetProps<Picked> & { choices: Choices<Picked> }): ReactElement {
  return (
    <PickerSheet
      {...sheet}
      title={title}
      options={choices.options}
      searchLabel={choices.searchLabel}
      none={onClear && { label: clearLabel, onPick: onClear }}
      onPick={({ record }) => {
        choices.remember?.(record);
        onPick(record);
      }}
    />
  );
}

export interface ChipProps<Value> {
  label?: string;
  value: string | null | undefined;
  onChange: (value: Value | undefined) => void;
  clearLabel?: string;
}

export function ChoicesChip<Picked>({
  choices,
  label = choices.label,
  value,
  onChange,
  clearLabel,
}: ChipProps<Picked> & { choices: Choices<Picked> }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const clear = (): void => onChange(undefined);
  return (
    <>
      <FilterChip
        label={label}
        value={value && (choices.valueLabel ?? '…')}
        onPress={() => setOpen(true)}
        onClear={clear}
      />
      <ChoicesSheet
        choices={choices}
        visible={isOpen}
        value={value}
        onPick={onChange}
        onClear={clear}
        clearLabel={clearLabel}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
