import type { AccountDetail } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { formatContact } from '@tarazu/domain/accounts';
import { usePlaceName } from '#features/catalogue';
import { useFormat, useT } from '#i18n';
import { useAccount } from '#queries/moderation';
import { router } from '#state';
import { Divider, KeyValueRow, ListRow, QueryView, Rating, Screen, Section, Stack, Text } from '#ui';
import { AccountControls } from './AccountControls';
import { MandiLimit } from './MandiLimit';
import { StandingBadges } from './StandingBadges';

function AccountFacts({ account }: { account: AccountDetail }): ReactElement {
  const t = useT();
  const format = useFormat();
  const placeName = usePlaceName();
  const { id, roleType, state, district, reports, openReports } = account;

  return (
    <Section title={t('moderation.console.account.record')}>
      <KeyValueRow label={t('moderation.console.users.work')} value={roleType && t(`roles.${roleType}`)} />
      <KeyValueRow label={t('moderation.console.users.place')} value={state && placeName(state, district)} />
      <KeyValueRow label={t('organisations.title')} value={account.organisationName} />
      <KeyValueRow label={t('moderation.console.users.joined')} value={format.moment(account.createdAt)} />
      <KeyValueRow label={t('moderation.console.account.rating')} value={<Rating of={account} />} />
      {(['liveTrades', 'undeliveredDeals', 'completedDeals'] as const).map((figure) => (
        <KeyValueRow key={figure} label={t(`moderation.console.account.${figure}`)} value={account[figure]} />
      ))}
      {reports > 0 && (
        <ListRow
          icon="flag"
          title={t('moderation.console.account.reports')}
          value={t('moderation.console.account.reportCount', { total: reports, open: openReports })}
          onPress={() => router.open('Reports', { userId: id })}
        />
      )}
      {account.staffRole !== 'none' && (
        <ListRow
          icon="scroll-text"
          title={t('moderation.console.account.actions')}
          onPress={() => router.open('StaffLog', { actorId: id })}
        />
      )}
    </Section>
  );
}

export default function AccountScreen({ params: { userId } }: ScreenProps<'Account'>): ReactElement {
  const t = useT();
  const query = useAccount(userId);
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>
        {(account) => (
          <>
            <Stack padded gap="xs">
              <Text variant="title">{account.name ?? t('moderation.console.users.unnamed')}</Text>
              <Text tone="muted" selectable>
                {formatContact(account.contact ?? '')}
              </Text>
              <StandingBadges account={account} />
            </Stack>
            <Divider />
            <AccountControls account={account} />
            <Divider />
            {account.staffRole !== 'admin' && <MandiLimit account={account} />}
            <AccountFacts account={account} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
