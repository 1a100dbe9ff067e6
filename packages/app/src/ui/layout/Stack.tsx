import type { ReactElement } from 'react';
import type { FlexStyle, ViewProps } from 'react-native';
import type { Space } from '../theme';

import { View } from 'react-native';

import { space, useTheme } from '../theme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
  /** Adds the screen's margin on all sides. */
  padded?: boolean;
}

/** Children from top to bottom. */
export function Stack({ gap = 'md', align, justify, grow, padded, style, ...rest }: StackProps): ReactElement {
  const layout = { gap: gap === 'none' ? undefined : space[gap], alignItems: align, justifyContent: justify };
  return <View {...rest} style={[layout, grow && { flex: 1 }, padded && { padding: space.lg }, style]} />;
}

/** Children side by side, centred on one line. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack {...rest} gap={gap} align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}
