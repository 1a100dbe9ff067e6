import type { ReactElement } from 'react';
import type { Hue } from '../theme';

import { View } from 'react-native';

import { CountBadge } from '../data/Badge';
import { Text } from '../Text';
import { makeStyles, radius, space, tint, TOUCH_TARGET, useTheme } from '../theme';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Its colour while chosen, such as a side's. */
  hue?: Hue;
  count?: number;
}

interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Segment<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
  disabled?: boolean;
  /** Adds the screen's margin, for use in a screen's `header`. */
  inset?: boolean;
}

/** Two to five short choices side by side. */
export function Segmented<const Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  inset,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, inset && styles.inset]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const hue = colors[option.hue ?? 'accent'];
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            feedback={isChosen ? 'dim' : 'wash'}
            style={[
              styles.segment,
              options.length === 2 && styles.half,
              isChosen && { borderColor: hue, backgroundColor: tint(hue) },
            ]}
          >
            <Text variant="label" bold tone={isChosen ? 'strong' : 'muted'} align="center">
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // With large text a choice moves to a second line, and no word is broken.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control, backgroundColor: colors.surface },
  inset: { marginHorizontal: space.lg, marginBottom: space.sm },
  half: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
}));
