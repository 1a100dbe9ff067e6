import type { ReactElement } from 'react';
import type { Option } from './PickerSheet';

import { useState } from 'react';

import { FilterChip } from '../controls/Chip';
import { PickerSheet } from './PickerSheet';

interface PickerChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Stands for a value that is not among the options. */
  otherLabel?: string;
  onChange: (value: Value | undefined) => void;
}

/** A filter on one of a fixed list. */
export function PickerChip<Value extends string>({
  label,
  options,
  value,
  otherLabel = '…',
  onChange,
}: PickerChipProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const shown = value && (options.find((option) => option.value === value)?.label ?? otherLabel);
  return (
    <>
      <FilterChip label={label} value={shown} onPress={() => setOpen(true)} onClear={() => onChange(undefined)} />
      <PickerSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onPick={(option) => onChange(option.value)}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
