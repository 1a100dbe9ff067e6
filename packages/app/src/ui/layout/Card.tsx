import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import type { Hue } from '../theme';

import { View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { makeStyles, radius, space, useTheme } from '../theme';

interface CardProps extends ViewProps {
  /** A stripe down the left edge, such as a trade's side. */
  rail?: Hue;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => void;
}

export function Card({ rail, onPress, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [styles.card, rail && { borderLeftWidth: 3, borderLeftColor: colors[rail] }, style];
  return onPress ? <Touchable {...rest} onPress={onPress} style={cardStyle} /> : <View {...rest} style={cardStyle} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
