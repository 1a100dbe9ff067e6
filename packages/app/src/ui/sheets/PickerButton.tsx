import type { ReactElement } from 'react';
import type { IconName } from '../Icon';
import type { Tone } from '../theme';
import type { Option } from './PickerSheet';

import { useState } from 'react';

import { IconButton } from '../controls/IconButton';
import { PickerSheet } from './PickerSheet';

interface PickerButtonProps<Value> {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What a screen reader says, if more than the title. */
  label?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** An icon that opens a short list of choices, such as the order of a list. */
export function PickerButton<Value>({ icon, tone, label, onChange, ...sheet }: PickerButtonProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} tone={tone} label={label ?? sheet.title} onPress={() => setOpen(true)} />
      <PickerSheet {...sheet} visible={isOpen} onPick={({ value }) => onChange(value)} onClose={() => setOpen(false)} />
    </>
  );
}
