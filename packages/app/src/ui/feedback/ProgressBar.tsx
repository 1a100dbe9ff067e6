import type { ReactElement } from 'react';
import type { Hue } from '../theme';

import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { makeStyles, useTheme } from '../theme';

interface ProgressBarProps {
  /** What a screen reader says. */
  label: string;
  /** From 0 to 1. */
  value: number;
  hue?: Hue;
}

export function ProgressBar({ label, value, hue = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors[hue] }} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.raised },
}));
