import type { Day } from '@tarazu/domain/days';
import type { DeletionRequest, DeletionStatus } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';
import type { Column } from '#ui';

import { useState } from 'react';

import { formatContact } from '@tarazu/domain/accounts';
import { daysBetween } from '@tarazu/domain/days';
import { DELETION_REMINDER_DAYS, DELETION_STATUSES } from '@tarazu/domain/moderation';
import { useFormat, useT } from '#i18n';
import { useDeletionRequests } from '#queries/moderation';
import { today } from '#state';
import { Badge, EmptyState, ListRow, PagedView, Screen, Segmented, Table, Text } from '#ui';
import { CompleteDeletionSheet } from './CompleteDeletionSheet';

function Countdown({ dueOn }: { dueOn: Day }): ReactElement {
  const t = useT();
  const count = daysBetween(today(), dueOn);
  if (count < 0) return <Badge hue="down" label={t('moderation.console.deletions.overdue', { count: -count })} />;
  if (count === 0) return <Badge hue="down" label={t('moderation.console.deletions.dueToday')} />;
  return (
    <Badge
      hue={count <= DELETION_REMINDER_DAYS ? 'warning' : undefined}
      label={t('moderation.console.deletions.daysLeft', { count })}
    />
  );
}

function useColumns(status: DeletionStatus): Column<DeletionRequest>[] {
  const t = useT();
  const format = useFormat();
  const requested: Column<DeletionRequest> = {
    title: t('moderation.console.deletions.requested'),
    render: ({ requestedAt }) => format.moment(requestedAt),
  };
  if (status === 'done') {
    return [
      { title: t('moderation.console.users.name'), render: () => t('common.deletedUser') },
      requested,
      {
        title: t('moderation.console.deletions.completed'),
        render: ({ completedAt }) => completedAt && format.moment(completedAt),
      },
    ];
  }
  return [
    { title: t('moderation.console.users.name'), render: ({ name }) => name ?? t('moderation.console.users.unnamed') },
    { title: t('moderation.console.users.contact'), render: ({ contact }) => contact && formatContact(contact) },
    requested,
    { title: t('moderation.console.deletions.due'), render: ({ dueOn }) => format.day(dueOn) },
    { title: t('moderation.console.reports.status'), render: ({ dueOn }) => <Countdown dueOn={dueOn} /> },
    {
      title: t('moderation.console.log.action'),
      align: 'right',
      render: () => (
        <Text bold tone="accent">
          {t('moderation.console.deletions.review')}
        </Text>
      ),
    },
  ];
}

export default function DeletionRequestsScreen(): ReactElement {
  const t = useT();
  const [status, setStatus] = useState<DeletionStatus>('pending');
  const [completing, setCompleting] = useState<DeletionRequest>();
  const columns = useColumns(status);
  const query = useDeletionRequests(status);

  const renderPending = (request: DeletionRequest): ReactElement => (
    <ListRow
      title={request.name ?? t('moderation.console.users.unnamed')}
      subtitle={formatContact(request.contact ?? '')}
      value={<Countdown dueOn={request.dueOn} />}
      onPress={() => setCompleting(request)}
    />
  );

  return (
    <Screen
      width="wide"
      header={
        <Segmented
          inset
          label={t('moderation.console.reports.status')}
          options={DELETION_STATUSES.map((value) => ({
            value,
            label: t(`moderation.console.deletions.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      onRefresh={query.refetch}
    >
      <PagedView
        query={query}
        empty={
          <EmptyState
            icon="user-x"
            title={t('moderation.console.deletions.none')}
            message={t('moderation.console.deletions.noneHint')}
          />
        }
      >
        {(requests) => (
          <Table
            label={t('moderation.console.deletions.title')}
            columns={columns}
            items={requests}
            keyOf={({ id }) => id}
            renderNarrow={status === 'pending' ? renderPending : undefined}
            onPressItem={status === 'pending' ? setCompleting : undefined}
          />
        )}
      </PagedView>
      {completing && <CompleteDeletionSheet request={completing} onClose={() => setCompleting(undefined)} />}
    </Screen>
  );
}
