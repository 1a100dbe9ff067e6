import type { ReactElement } from 'react';

import { useFocusEffect } from '@react-navigation/native';

import { isReporter } from '#features';
import { PasskeyOffer } from '#features/accounts';
import { AlertsButton } from '#features/alerts';
import { useT } from '#i18n';
import { useWaitingForAdmin } from '#queries/moderation';
import { refreshMembership, useInvitations } from '#queries/organisations';
import { router, useUser } from '#state';
import { CountBadge, Divider, ListRow, Notice, Rating, Screen } from '#ui';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DeletionPendingNotice } from './DeletionPendingNotice';
import { Identity } from './Identity';
import { SettingsSection } from './SettingsSection';

/** Other people change a user's rating, roles and invitations, and a tab stays mounted. */
function refreshOnFocus(): void {
  void refreshMembership();
}

export default function ProfileScreen(): ReactElement {
  const t = useT();
  const user = useUser();
  const invitation = useInvitations()[0];
  const waitingCount = useWaitingForAdmin();
  useFocusEffect(refreshOnFocus);

  return (
    <Screen actions={<AlertsButton />} onRefresh={refreshMembership}>
      {!!user.hiddenAt && <DeletionPendingNotice requestedAt={user.hiddenAt} />}
      {invitation && (
        <Notice
          inset
          kind="success"
          icon="building-2"
          message={t('profile.invited', { name: invitation.name })}
          action={{ label: t('profile.seeInvitation'), onPress: () => router.open('JoinOrganisation') }}
        />
      )}
      <Identity />
      <Divider />
      {!user.hiddenAt && (
        <ListRow
          icon="user"
          title={t('profile.publicProfile')}
          value={<Rating of={user} />}
          onPress={() => router.open('PublicProfile', { userId: user.id })}
        />
      )}
      {isReporter(user) && (
        <ListRow
          icon="shield-check"
          title={t('moderation.console.title')}
          subtitle={t('profile.staffHint')}
          value={<CountBadge count={waitingCount} />}
          onPress={() => router.open('StaffConsole')}
        />
      )}
      {!!user.orgId && (
        <ListRow
          icon="building-2"
          title={t('organisations.panel')}
          subtitle={t('profile.panelHint')}
          onPress={() => router.open('CorporatePanel')}
        />
      )}
      {!user.orgId && !user.hiddenAt && (
        <ListRow
          icon="users"
          title={t('organisations.create')}
          subtitle={t('profile.organisationHint')}
          onPress={() => router.open('JoinOrganisation')}
        />
      )}
      <PasskeyOffer />
      <SettingsSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
