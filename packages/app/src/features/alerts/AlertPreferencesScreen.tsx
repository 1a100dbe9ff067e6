import type { AlertSwitch } from '@tarazu/domain/alerts';
import type { ReactElement } from 'react';

import { Platform } from 'react-native';

import { FALLBACK_AFTER_MINUTES, OPTIONAL_ALERT_TOPICS } from '@tarazu/domain/alerts';
import { isStaff } from '#features';
import { useT } from '#i18n';
import { changePreferences, usePreferences } from '#queries/alerts';
import { useUser } from '#state';
import { QueryView, Screen, SkeletonRows, Stack, SwitchRow, Text, useAction } from '#ui';
import { NotificationsHint } from './NotificationsHint';

interface PreferenceProps {
  name: AlertSwitch;
  isOn: boolean;
  label: string;
  hint: string;
}

function Preference({ name, isOn, ...words }: PreferenceProps): ReactElement {
  const change = useAction(changePreferences);
  return (
    <SwitchRow
      {...words}
      value={change.isPending ? !!change.variables[name] : isOn}
      onChange={(wanted) => change.mutate({ [name]: wanted })}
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
        {(preferences) => (
          <>
            {topics.map((topic) => (
              <Preference
                key={topic}
                name={topic}
                isOn={preferences[topic]}
                label={t(`alerts.topics.${topic}`)}
                hint={t(`alerts.topicHints.${topic}`)}
              />
            ))}
            {preferences.deals && preferences.fallbackBy && (
              <Preference
                name="fallback"
                isOn={preferences.fallback}
                label={t(`alerts.fallback.${preferences.fallbackBy}`)}
                hint={t('alerts.fallback.hint', { minutes: FALLBACK_AFTER_MINUTES })}
              />
            )}
          </>
        )}
      </QueryView>
      <Stack padded gap="sm">
        <Text variant="caption">{t('alerts.accountAlways')}</Text>
        <Text variant="caption">{t(Platform.OS === 'web' ? 'alerts.timingInBrowser' : 'alerts.timingOnPhone')}</Text>
      </Stack>
    </Screen>
  );
}
