import type { ReactElement } from 'react';
import type { IconName } from '../Icon';
import type { Tone } from '../theme';
import type { TouchableProps } from './Touchable';

import { StyleSheet } from 'react-native';

import { CountBadge } from '../data/Badge';
import { Icon } from '../Icon';
import { radius, TOUCH_TARGET } from '../theme';
import { Touchable } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  filled?: boolean;
  /** A number on the icon's corner, hidden at zero. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  tone = 'strong',
  filled,
  count = 0,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...rest} aria-label={count > 0 ? `${label}, ${count}` : label} style={[styles.button, style]}>
      <Icon name={icon} size={22} tone={tone} filled={filled} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  count: { position: 'absolute', top: 2, right: 3 },
});
