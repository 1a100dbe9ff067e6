import type { StaffOverview } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';
import type { StaffTool } from './staffTools';

import { useFocusEffect } from '@react-navigation/native';

import { DELETION_DAYS } from '@tarazu/domain/moderation';
import { isAdmin, isStaff } from '#features';
import { useFormat, useT } from '#i18n';
import { refreshDeskCounts, useDeskCounts } from '#queries/desk';
import { refreshOverview, useStaffOverview } from '#queries/moderation';
import { router, useUser } from '#state';
import { CountBadge, ListRow, Screen, Section } from '#ui';
import { SetupChecklist } from './SetupChecklist';
import { ADMIN_TOOLS, NATIONAL_PRICE_TOOLS, PRICE_TOOLS, WRITING_TOOLS } from './staffTools';
import { StorageTroubles } from './storage/StorageTroubles';

function Tools({ title, tools }: { title: string; tools: StaffTool[] }): ReactElement {
  const t = useT();
  const counts = useDeskCounts();
  return (
    <Section title={title}>
      {tools.map((tool) => (
        <ListRow
          key={tool.title}
          icon={tool.icon}
          title={t(tool.title)}
          subtitle={t(tool.hint)}
          value={tool.waiting && counts && <CountBadge count={counts[tool.waiting]} />}
          onPress={() => router.open(...tool.to)}
        />
      ))}
    </Section>
  );
}

function Queues({ openReports = 0, pendingDeletions = 0, nextDeletionDueOn }: Partial<StaffOverview>): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Section title={t('moderation.console.groups.queues')}>
      <ListRow
        icon="flag"
        title={t('moderation.console.reports.title')}
        subtitle={t('moderation.console.reports.hint')}
        value={<CountBadge count={openReports} />}
        onPress={() => router.open('Reports')}
      />
      <ListRow
        icon="user-x"
        title={t('moderation.console.deletions.title')}
        subtitle={
          nextDeletionDueOn
            ? t('moderation.console.deletions.nextDue', { day: format.day(nextDeletionDueOn) })
            : t('moderation.console.deletions.hint', { days: DELETION_DAYS })
        }
        value={<CountBadge count={pendingDeletions} />}
        onPress={() => router.open('DeletionRequests')}
      />
    </Section>
  );
}

function refresh(): void {
  refreshOverview();
  refreshDeskCounts();
}

export default function StaffConsoleScreen(): ReactElement {
  const t = useT();
  const user = useUser();
  const overview = useStaffOverview();
  useFocusEffect(refresh);

  return (
    <Screen subtitle={t(`staffRoles.${user.staffRole}`)} onRefresh={refresh}>
      {isAdmin(user) && <StorageTroubles linked />}
      {overview && <SetupChecklist stepsLeft={overview.stepsLeft} />}
      {isAdmin(user) && <Queues {...overview} />}
      <Tools
        title={t('moderation.console.groups.prices')}
        tools={isStaff(user) ? [...PRICE_TOOLS, ...NATIONAL_PRICE_TOOLS] : PRICE_TOOLS}
      />
      {isStaff(user) && <Tools title={t('moderation.console.groups.writing')} tools={WRITING_TOOLS} />}
      {isAdmin(user) && <Tools title={t('moderation.console.groups.administration')} tools={ADMIN_TOOLS} />}
    </Screen>
  );
}
