import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconName } from '../Icon';
import type { Hue } from '../theme';

import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, radius, space, tint, useTheme } from '../theme';

const MAX_COUNT_SHOWN = 99;

/** A label that cannot be tapped, such as a status. It is grey without a hue. */
export function Badge({ label, hue, icon }: { label: string; hue?: Hue; icon?: IconName }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: tint(colors[hue ?? 'text']) }]}>
        {icon && <Icon name={icon} size={13} tone={hue} />}
        <Text variant="micro" tone="strong" bold>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A number of unread things. Nothing shows at zero. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="micro" bold maxFontSizeMultiplier={1.2} style={styles.countText}>
        {count > MAX_COUNT_SHOWN ? `${MAX_COUNT_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Keeps a badge as wide as its words, in a column as in a row.
  line: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.chip,
  },
  count: { minWidth: 18, alignItems: 'center', paddingHorizontal: 5, borderRadius: 9, backgroundColor: colors.accent },
  countText: { color: colors.onFill },
}));
