import type { ReactNode } from 'react';
import type { TextProps } from '../Text';

import { Text } from '../Text';

/** Lets a slot take either plain words, which it styles, or a finished element. */
export function TextOrNode({ children, ...rest }: TextProps): ReactNode {
  return typeof children === 'string' || typeof children === 'number' ? <Text {...rest}>{children}</Text> : children;
}
