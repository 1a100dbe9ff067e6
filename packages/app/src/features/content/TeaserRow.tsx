import type { Teaser } from '@tarazu/domain/content';
import type { ReactElement } from 'react';

import { useFormat } from '#i18n';
import { makeStyles, space, Text, Touchable } from '#ui';

interface TeaserRowProps {
  teaser: Teaser;
  /** Its category or commodity. */
  topic?: string;
  onPress: () => void;
}

export function TeaserRow({ teaser, topic, onPress }: TeaserRowProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Text variant="micro">
        {!!topic && (
          <>
            <Text variant="micro" tone="accent" bold>
              {topic}
            </Text>
            {' · '}
          </>
        )}
        {format.ago(teaser.publishedAt)}
      </Text>
      <Text bold numberOfLines={3} style={styles.title}>
        {teaser.title}
      </Text>
      {!!teaser.summary && (
        <Text variant="caption" numberOfLines={2}>
          {teaser.summary}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  title: { fontSize: 16, lineHeight: 24 },
}));
