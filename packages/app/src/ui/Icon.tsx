import type { Tone } from './theme';

import { memo } from 'react';
import { View } from 'react-native';

import * as ICONS from './icons';
import { useTheme } from './theme';

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** For an icon on a filled surface, where no tone fits. */
  color?: string;
  filled?: boolean;
}

/** Screen readers skip icons: the control around one carries the label. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'muted', color, filled }: IconProps) {
  const { tones } = useTheme();
  const Drawing = ICONS[name];
  const stroke = color ?? tones[tone];
  return (
    <View aria-hidden>
      <Drawing size={size} color={stroke} fill={filled ? stroke : 'none'} strokeWidth={size < 18 ? 2.25 : 1.8} />
    </View>
  );
});
