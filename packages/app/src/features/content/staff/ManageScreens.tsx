import type { AnalysisKind, AnalysisTeaser, PostTeaser } from '@tarazu/domain/content';
import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '#api';
import type { Column } from '#ui';

import { useState } from 'react';
import { compact } from 'es-toolkit';

import { languageName } from '@tarazu/domain/languages';
import { useCommodityName } from '#features/catalogue';
import { useFormat, useT } from '#i18n';
import { useStaffAnalyses, useStaffNews } from '#queries/content';
import { router } from '#state';
import { Badge, EmptyState, FloatingAction, PagedView, Screen, Table } from '#ui';
import { ForecastStatus } from '../forecasts/ForecastStatus';
import { formatRange } from '../forecasts/formatRange';
import { KindSegments } from '../KindSegments';
import { EDITORS, isEditable } from './editors';

function Status({ writing }: { writing: PostTeaser | AnalysisTeaser }): ReactElement {
  const t = useT();
  if ('dueOn' in writing && (writing.horizonPassed || !writing.published)) return <ForecastStatus forecast={writing} />;
  return writing.published ? (
    <Badge hue="accent" label={t('content.staff.published')} />
  ) : (
    <Badge hue="warning" label={t('content.staff.unpublished')} />
  );
}

interface WritingTableProps<Item> {
  query: PagedQuery<Item>;
  /** Those between the title and the date. */
  columns: Column<Item>[];
  header?: ReactNode;
  newLabel: string;
  onNew: () => void;
  onOpen: (item: Item) => void;
}

function WritingTable<Item extends PostTeaser | AnalysisTeaser>({
  query,
  columns,
  header,
  newLabel,
  onNew,
  onOpen,
}: WritingTableProps<Item>): ReactElement {
  const t = useT();
  const format = useFormat();
  const allColumns: Column<Item>[] = [
    { title: t('content.editor.title'), flex: 3, render: (item) => item.title },
    ...columns,
    { title: t('common.date'), render: (item) => format.dayOf(item.publishedAt) },
    { title: t('content.staff.status'), flex: 2.2, render: (item) => <Status writing={item} /> },
  ];
  return (
    <Screen
      width="wide"
      header={header}
      onRefresh={query.refetch}
      floating={<FloatingAction label={newLabel} onPress={onNew} />}
    >
      <PagedView
        query={query}
        empty={
          <EmptyState
            icon="notebook-pen"
            title={t('content.staff.emptyTitle')}
            message={t('content.staff.emptyMessage', { button: newLabel })}
          />
        }
      >
        {(items) => (
          <Table
            label={t('content.staff.table')}
            columns={allColumns}
            items={items}
            keyOf={(item) => item.id}
            onPressItem={onOpen}
          />
        )}
      </PagedView>
    </Screen>
  );
}

export function ManageNewsScreen(): ReactElement {
  const t = useT();
  return (
    <WritingTable
      query={useStaffNews()}
      columns={[
        { title: t('content.category'), render: (post) => t(`content.categories.${post.category}`) },
        { title: t('content.editor.language'), render: (post) => languageName(post.language) },
      ]}
      newLabel={t('content.staff.newPost')}
      onNew={() => router.open('PostEditor')}
      onOpen={(post) => router.open('PostEditor', { postId: post.id })}
    />
  );
}

export function ManageAnalysesScreen(): ReactElement {
  const t = useT();
  const commodityName = useCommodityName();
  const [kind, setKind] = useState<AnalysisKind>('forecast');
  return (
    <WritingTable
      query={useStaffAnalyses(kind)}
      header={<KindSegments value={kind} onChange={setKind} />}
      columns={compact<Column<AnalysisTeaser> | false>([
        { title: t('content.staff.commodity'), render: (analysis) => commodityName(analysis.commodityId) },
        kind === 'forecast' && {
          title: t('content.staff.range'),
          flex: 1.6,
          render: (analysis) =>
            analysis.kind === 'forecast' && formatRange(analysis.forecastLow, analysis.forecastHigh),
        },
      ])}
      newLabel={t(`content.staff.new.${kind}`)}
      onNew={() => router.open(EDITORS[kind])}
      onOpen={(analysis) =>
        router.open(isEditable(analysis) ? EDITORS[kind] : 'AnalysisDetail', { analysisId: analysis.id })
      }
    />
  );
}
