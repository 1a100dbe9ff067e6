import type { Report, ReportStatus } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Column } from '#ui';

import { useState } from 'react';

import { useCommodityName } from '#features/catalogue';
import { joinFacts, useFormat, useT } from '#i18n';
import { useReports } from '#queries/moderation';
import { router } from '#state';
import { EmptyState, ListRow, PagedView, Screen, Segmented, Table, Text } from '#ui';
import { ReportStatusBadge } from './ReportStatusBadge';

function openReport({ id }: Report): void {
  router.open('Report', { reportId: id });
}

function ReportTable({ reports }: { reports: Report[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const commodityName = useCommodityName();
  const reason = (report: Report): ReactElement => <Text bold>{t(`moderation.reasons.${report.reason}`)}</Text>;
  const about = ({ reportedUser }: Report): string => reportedUser.name ?? t('common.deletedUser');
  const goods = ({ trade }: Report): string | null => trade && commodityName(trade.commodityId);
  const age = ({ createdAt }: Report): string => format.ago(createdAt);
  const status = (report: Report): ReactElement => <ReportStatusBadge status={report.status} />;

  const columns: Column<Report>[] = [
    { title: t('moderation.console.reports.reason'), flex: 2, render: reason },
    { title: t('moderation.console.reports.about'), flex: 2, render: about },
    { title: t('moderation.console.reports.trade'), render: goods },
    {
      title: t('moderation.console.reports.reporter'),
      flex: 2,
      render: ({ reporter }) =>
        reporter ? (reporter.name ?? t('common.deletedUser')) : t('moderation.console.reports.withheld'),
    },
    { title: t('moderation.console.reports.received'), render: age },
    { title: t('moderation.console.reports.status'), align: 'right', render: status },
  ];
  const renderNarrow = (report: Report): ReactElement => (
    <ListRow
      title={reason(report)}
      subtitle={joinFacts(about(report), goods(report), age(report))}
      value={status(report)}
      onPress={() => openReport(report)}
    />
  );
  return (
    <Table
      label={t('moderation.console.reports.title')}
      columns={columns}
      items={reports}
      keyOf={({ id }) => id}
      renderNarrow={renderNarrow}
      onPressItem={openReport}
    />
  );
}

/** With `userId`, the reports about one user. */
export default function ReportsScreen({ params: { userId } }: ScreenProps<'Reports'>): ReactElement {
  const t = useT();
  const [status, setStatus] = useState<ReportStatus | undefined>(userId ? undefined : 'open');
  const query = useReports({ status, userId });

  return (
    <Screen
      width="wide"
      header={
        <Segmented<ReportStatus | undefined>
          inset
          label={t('moderation.console.reports.status')}
          options={[
            { value: 'open', label: t('moderation.console.reports.statuses.open') },
            { value: undefined, label: t('common.all') },
          ]}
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
            icon="flag"
            title={t('moderation.console.reports.none')}
            message={t('moderation.console.reports.noneHint')}
          />
        }
      >
        {(reports) => <ReportTable reports={reports} />}
      </PagedView>
    </Screen>
  );
}
