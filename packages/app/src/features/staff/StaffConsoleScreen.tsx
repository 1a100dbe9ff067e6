import type { StaffOverview } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';
import type { StaffTool } from './staffTools';

import { useFocusEffect } from '@react-navigation/native';

import { DELETION_DAYS } from '@tarazu/domain/moderation';
import { invalidate } from '../../api';
import { useFormat, useT } from '../../i18n';
import { router, useUser } from '../../state';
import { CountBadge, ListRow, Screen, Section } from '../../ui';
import { isAdmin } from '../feature';
import { OVERVIEW_KEY, useStaffOverview } from './queries';
import { SetupChecklist } from './SetupChecklist';
import { ADMIN_TOOLS, PRICE_TOOLS, WRITING_TOOLS } from './staffTools';

function refreshOverview(): void {
  void invalidate(OVERVIEW_KEY);
}

function Tools({ title, tools }: { title: string; tools: StaffTool[] }): ReactElement {
  const t = useT();
  return (
    <Section title={title}>
      {tools.map((tool) => (
        <ListRow
          key={tool.title}
          icon={tool.icon}
          title={t(tool.title)}
          subtitle={t(tool.hint)}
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
    <Section title={t('staff.groups.queues')}>
      <ListRow
        icon="flag"
        title={t('staff.reports.title')}
        subtitle={t('staff.reports.hint')}
        value={<CountBadge count={openReports} />}
        onPress={() => router.open('Reports')}
      />
      <ListRow
        icon="user-x"
        title={t('staff.deletions.title')}
        subtitle={
          nextDeletionDueOn
            ? t('staff.deletions.nextDue', { day: format.day(nextDeletionDueOn) })
            : t('staff.deletions.hint', { days: DELETION_DAYS })
        }
        value={<CountBadge count={pendingDeletions} />}
        onPress={() => router.open('DeletionRequests')}
      />
    </Section>
  );
}

export function StaffConsoleScreen(): ReactElement {
  const t = useT();
  const user = useUser();
  const overview = useStaffOverview();
  useFocusEffect(refreshOverview);

  return (
    <Screen subtitle={t(`staffRoles.${user.staffRole}`)} onRefresh={refreshOverview}>
      {overview && <SetupChecklist stepsLeft={overview.stepsLeft} />}
      {isAdmin(user) && <Queues {...overview} />}
      <Tools title={t('staff.groups.prices')} tools={PRICE_TOOLS} />
      <Tools title={t('staff.groups.writing')} tools={WRITING_TOOLS} />
      {isAdmin(user) && <Tools title={t('staff.groups.administration')} tools={ADMIN_TOOLS} />}
    </Screen>
  );
}
