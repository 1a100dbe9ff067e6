import type { ReactElement } from 'react';
import type { IconName } from '../Icon';
import type { TouchableProps } from './Touchable';

import { ActivityIndicator } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { makeStyles, radius, space, tint, TOUCH_TARGET, useTheme } from '../theme';
import { Touchable } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  /** A screen has one `primary` button. `plain` is bare text in the accent colour. */
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  icon?: IconName;
  /** Smaller type and margins, for a button inside a row or a section's title. */
  compact?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  /** Shares the width of a `Row`. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  grow,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color = { primary: colors.onFill, secondary: tones.strong, plain: tones.accent, danger: tones.down }[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      feedback={variant === 'plain' ? 'wash' : 'dim'}
      style={[styles.button, compact && styles.compact, styles[variant], grow && styles.grow, style]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {icon && !busy && <Icon name={icon} size={18} color={color} />}
      <Text variant={compact ? 'label' : 'body'} bold align="center" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  compact: { gap: 6, minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised },
  plain: { paddingHorizontal: space.sm },
  danger: { backgroundColor: tint(colors.down) },
}));
