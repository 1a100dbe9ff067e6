import type { ImportStatus, PriceImport } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { Column, Hue } from '#ui';

import { formatNumber, NO_VALUE } from '@tarazu/domain/format';
import { joinFacts, useFormat, useT } from '#i18n';
import { useImports } from '#queries/imports';
import { router } from '#state';
import { Badge, EmptyState, ListRow, PagedView, Screen, Section, Table, Text } from '#ui';
import { UploadCard } from './UploadCard';
import { counted, describeDays } from './wording';

const STATUS_HUES: Record<ImportStatus, Hue | undefined> = {
  draft: 'warning',
  queued: 'buy',
  saving: 'buy',
  saved: 'up',
  interrupted: 'down',
  undoing: 'buy',
  undone: undefined,
};

const open = ({ id }: PriceImport): void => router.open('Import', { importId: id });

function ImportTable({ imports }: { imports: PriceImport[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const name = ({ fileName }: PriceImport): ReactElement => (
    <Text numberOfLines={2}>{fileName || t('imports.one')}</Text>
  );
  const badge = ({ status }: PriceImport): ReactElement => (
    <Badge label={t(`imports.status.${status}`)} hue={STATUS_HUES[status]} />
  );
  const origin = (record: PriceImport): string => joinFacts(format.moment(record.createdAt), record.authorName);
  const countColumn = (count: 'rows' | 'held' | 'rejected'): Column<PriceImport> => ({
    title: t(`imports.counts.${count}`),
    align: 'right',
    render: ({ report }) => (report ? formatNumber(report[count]) : NO_VALUE),
  });

  return (
    <Table
      label={t('imports.past')}
      items={imports}
      keyOf={({ id }) => id}
      onPressItem={open}
      columns={[
        { title: t('imports.file'), flex: 4, render: name },
        {
          title: t('imports.days'),
          flex: 3,
          render: ({ report }) => (report && describeDays(report, format)) || NO_VALUE,
        },
        { title: t('imports.uploaded'), flex: 3, render: (record) => <Text variant="caption">{origin(record)}</Text> },
        countColumn('rows'),
        countColumn('held'),
        countColumn('rejected'),
        { title: t('imports.state'), flex: 1.5, align: 'right', render: badge },
      ]}
      renderNarrow={(record) => (
        <ListRow
          title={name(record)}
          subtitle={joinFacts(record.report && t('imports.rowCount', counted(record.report.rows)), origin(record))}
          value={badge(record)}
          onPress={() => open(record)}
        />
      )}
    />
  );
}

export default function ImportsScreen(): ReactElement {
  const t = useT();
  const query = useImports();
  return (
    <Screen width="wide" onRefresh={query.refetch}>
      <UploadCard />
      <Section title={t('imports.past')}>
        <PagedView
          query={query}
          empty={<EmptyState icon="file-spreadsheet" title={t('imports.emptyTitle')} message={t('imports.empty')} />}
        >
          {(imports) => <ImportTable imports={imports} />}
        </PagedView>
      </Section>
    </Screen>
  );
}
