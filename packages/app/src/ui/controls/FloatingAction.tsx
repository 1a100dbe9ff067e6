import type { ReactElement } from 'react';
import type { ButtonProps } from './Button';

import { StyleSheet } from 'react-native';

import { radius } from '../theme';
import { Button } from './Button';

/** Room at the end of a list, so that its last row can scroll clear of the button. */
export const FLOATING_CLEARANCE = 88;

/** A list's main action. Give it to `Screen` as `floating`. */
export function FloatingAction({
  icon = 'plus',
  ...rest
}: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'testID'>): ReactElement {
  return <Button {...rest} icon={icon} style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: { minHeight: 52, borderRadius: radius.sheet, boxShadow: '0 4px 14px rgba(0, 0, 0, 0.28)' },
});
