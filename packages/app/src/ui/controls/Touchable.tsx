import type { ReactElement, Ref } from 'react';
import type { PressableProps, PressableStateCallbackType, StyleProp, View, ViewStyle } from 'react-native';

import { Pressable } from 'react-native';

import { DISABLED_OPACITY, makeStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** A filled control dims when pressed; any other takes a wash behind it. */
  feedback?: 'wash' | 'dim';
  ref?: Ref<View>;
}

/** The base of everything that can be tapped: a button to screen readers, which shows that it was pressed. */
export function Touchable({ onPress, style, feedback = 'wash', ...rest }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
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
