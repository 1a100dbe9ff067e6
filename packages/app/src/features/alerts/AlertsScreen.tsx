import type { ReactElement } from 'react';

import { MAX_UNREAD_COUNT } from '@tarazu/domain/alerts';
import { useT } from '#i18n';
import { markRead, useAlerts, useUnreadCount } from '#queries/alerts';
import { router, useIsOnline } from '#state';
import { AsOf, Button, EmptyState, IconButton, makeStyles, PagedList, Row, Screen, space, Text, useAction } from '#ui';
import { AlertRow } from './AlertRow';
import { NotificationsHint } from './NotificationsHint';

function UnreadBar(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const count = useUnreadCount();
  const markAll = useAction({ run: () => markRead() });
  if (count === 0) return null;

  return (
    <Row style={styles.bar}>
      <Text variant="label" tone="muted" grow>
        {t('alerts.unreadCount', { number: count < MAX_UNREAD_COUNT ? count : `${MAX_UNREAD_COUNT - 1}+` })}
      </Text>
      <Button
        variant="plain"
        compact
        icon="check-check"
        label={t('alerts.markAllRead')}
        busy={markAll.isPending}
        onPress={() => markAll.mutate()}
      />
    </Row>
  );
}

export default function AlertsScreen(): ReactElement {
  const t = useT();
  const alerts = useAlerts();
  const isOnline = useIsOnline();

  return (
    <Screen
      scroll={false}
      actions={
        <IconButton
          icon="settings"
          label={t('alerts.preferencesTitle')}
          onPress={() => router.open('AlertPreferences')}
        />
      }
    >
      <PagedList
        query={alerts}
        keyOf={(alert) => alert.id}
        renderItem={(alert) => <AlertRow alert={alert} />}
        header={
          <>
            {!isOnline && <AsOf time={alerts.dataUpdatedAt} />}
            <NotificationsHint />
            <UnreadBar />
          </>
        }
        empty={
          <EmptyState
            icon="bell"
            title={t('alerts.emptyTitle')}
            message={t('alerts.emptyMessage')}
            action={{ label: t('alerts.seeMarket'), onPress: () => router.open('Market') }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingLeft: space.lg, paddingRight: space.xs, borderBottomWidth: 1, borderColor: colors.hairline },
}));
