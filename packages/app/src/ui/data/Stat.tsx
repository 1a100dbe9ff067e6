import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../theme';

import { Stack } from '../layout/Stack';
import { Text } from '../Text';
import { TextOrNode } from './TextOrNode';

const VALUE_VARIANTS = { small: 'body', regular: 'title', large: 'display' } as const;
const ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface StatProps {
  label: string;
  value: ReactNode;
  /** A line under the figure, such as its date. */
  hint?: ReactNode;
  tone?: Tone;
  size?: keyof typeof VALUE_VARIANTS;
  align?: keyof typeof ALIGNMENTS;
  /** Shares the width of a `Row`. */
  grow?: boolean;
  testID?: string;
}

/** A figure under its name. */
export function Stat({ label, value, hint, tone, size = 'regular', align = 'left', ...rest }: StatProps): ReactElement {
  return (
    <Stack {...rest} role="group" aria-label={label} gap="none" align={ALIGNMENTS[align]}>
      <Text variant="caption" align={align}>
        {label}
      </Text>
      <TextOrNode variant={VALUE_VARIANTS[size]} bold tone={tone} align={align}>
        {value}
      </TextOrNode>
      <TextOrNode variant="micro" align={align}>
        {hint}
      </TextOrNode>
    </Stack>
  );
}
