import type { ReactElement } from 'react';

import { View } from 'react-native';

import { Icon } from './Icon';
import { THEMES } from './theme';

export function Logo({ size }: { size: number }): ReactElement {
  const { accent, onFill } = THEMES.light.colors;
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size / 4.5,
        backgroundColor: accent,
      }}
    >
      <Icon name="scale" size={size * 0.64} color={onFill} />
    </View>
  );
}
