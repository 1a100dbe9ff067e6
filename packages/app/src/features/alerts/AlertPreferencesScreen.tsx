import type { OptionalAlertTopic } from '@tarazu/domain/alerts';
import type { ReactElement } from 'react';

import { Platform } from 'react-native';

import { OPTIONAL_ALERT_TOPICS } from '@tarazu/domain/alerts';
import { isStaff } from '#features';
import { useT } from '#i18n';
import { changePreferences, usePreferences } from '#queries/alerts';
import { useUser } from '#state';
import { QueryView, Screen, SkeletonRows, Stack, SwitchRow, Text, useAction } from '#ui';
import { NotificationsHint } from './NotificationsHint';

function TopicSwitch({ topic, isOn }: { topic: OptionalAlertTopic; isOn: boolean }): ReactElement {
  const t = useT();
  const change = useAction(changePreferences);
  return (
    <SwitchRow
      label={t(`alerts.topics.${topic}`)}
      hint={t(`alerts.topicHints.${topic}`)}
      value={change.isPending ? !!change.variables[topic] : isOn}
      onChange={(wanted) => change.mutate({ [topic]: wanted })}
    />
  );
}

export default function AlertPreferencesScreen(): ReactElement {
  const t = useT();
  const user = useUser();
  const topics = OPTIONAL_ALERT_TOPICS.filter((topic) => topic !== 'staff' || isStaff(user));

  return (
    <Screen>
      <NotificationsHint />
      <QueryView query={usePreferences()} skeleton={<SkeletonRows count={topics.length} />}>
        {(preferences) => topics.map((topic) => <TopicSwitch key={topic} topic={topic} isOn={preferences[topic]} />)}
      </QueryView>
      <Stack padded gap="sm">
        <Text variant="caption">{t('alerts.accountAlways')}</Text>
        <Text variant="caption">{t(Platform.OS === 'web' ? 'alerts.timingInBrowser' : 'alerts.timingOnPhone')}</Text>
      </Stack>
    </Screen>
  );
}
