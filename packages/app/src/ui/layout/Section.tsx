import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { Text } from '../Text';
import { makeStyles, space, TOUCH_TARGET } from '../theme';

interface SectionProps {
  title: string;
  hint?: string;
  /** A small button or a badge at the end of the title. */
  action?: ReactNode;
  /** Gives loose content a margin and gaps. Rows bring their own and run from edge to edge. */
  padded?: boolean;
  children?: ReactNode;
}

/** A titled part of a screen that is not itself `padded`. */
export function Section({ title, hint, action, padded, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action}
      </View>
      {!!hint && (
        <Text variant="caption" style={styles.hint}>
          {hint}
        </Text>
      )}
      <View style={padded && styles.padded}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  section: { paddingTop: space.md },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
  },
  hint: { marginTop: -space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  padded: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
