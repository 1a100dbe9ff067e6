import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { makeStyles, space, Text, TOUCH_TARGET } from '#ui';

interface ListHeadProps {
  title: string;
  hint?: string;
  action?: ReactNode;
}

/** Tighter than a `Section`, since on this tab every line of heading is a line of prices lost. */
export function ListHead({ title, hint, action }: ListHeadProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.head}>
      <View style={styles.titles}>
        <Text bold role="heading" aria-level={2}>
          {title}
        </Text>
        {!!hint && <Text variant="micro">{hint}</Text>}
      </View>
      {action}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.surface,
  },
  titles: { flex: 1, paddingVertical: space.xs },
}));
