import type { Alert, AlertTopic } from '@tarazu/domain/alerts';
import type { ReactElement } from 'react';
import type { IconName } from '#ui';

import { View } from 'react-native';

import { useFormat, useT } from '#i18n';
import { openAlert } from '#queries/alerts';
import { Icon, makeStyles, radius, space, Stack, Text, tint, Touchable } from '#ui';

const TOPIC_ICONS: Record<AlertTopic, IconName> = {
  deals: 'handshake',
  watchlist: 'star',
  prices: 'chart-line',
  staff: 'shield',
  account: 'user',
};

export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { title, body, topic, read, createdAt } = alert;
  const age = useFormat().ago(createdAt);
  const spoken = [!read && t('alerts.unread'), title, body, age].filter(Boolean).join(', ');

  return (
    <Touchable aria-label={spoken} onPress={() => openAlert(alert)} style={styles.row}>
      <View style={[styles.emblem, !read && styles.unreadEmblem]}>
        <Icon name={TOPIC_ICONS[topic]} size={18} tone={read ? 'muted' : 'accent'} />
      </View>
      <Stack grow gap="none">
        <Text bold={!read}>{title}</Text>
        {!!body && (
          <Text tone={read ? 'muted' : 'strong'} numberOfLines={3}>
            {body}
          </Text>
        )}
        <Text variant="caption">{age}</Text>
      </Stack>
      <View style={[styles.dot, !read && styles.unreadDot]} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  emblem: { marginTop: 2, padding: space.sm, borderRadius: radius.control, backgroundColor: colors.surface },
  unreadEmblem: { backgroundColor: tint(colors.accent) },
  dot: { width: 8, height: 8, marginTop: 8, borderRadius: 4 },
  unreadDot: { backgroundColor: colors.accent },
}));
