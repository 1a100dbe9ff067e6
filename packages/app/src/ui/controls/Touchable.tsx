import type { ReactElement, Ref } from 'react';
import type { PressableProps, PressableStateCallbackType, StyleProp, View, ViewStyle } from 'react-native';

import { Platform, Pressable } from 'react-native';

import { DISABLED_OPACITY, makeStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** A filled control dims when pressed; any other takes a wash behind it. */
  feedback?: 'wash' | 'dim';
  ref?: Ref<View>;
}

/** The base of everything that can be tapped: a button to screen readers, which shows that it was pressed. */
export function Touchable({
  onPress,
  style,
  role = 'button',
  feedback = 'wash',
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  // In a browser the space bar presses only buttons, though it is the usual key for a radio, a tick box or a tab.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!rest.disabled) onPress?.();
  };
  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
      onPress={() => onPress?.()}
      style={({ pressed, hovered }: PressableStateCallbackType & { hovered?: boolean }) => [
        style,
        hovered && feedback === 'wash' && styles.hovered,
        pressed && styles[feedback],
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hovered: { backgroundColor: colors.hovered },
  wash: { backgroundColor: colors.pressed },
  dim: { opacity: 0.7 },
  disabled: { opacity: DISABLED_OPACITY },
}));
