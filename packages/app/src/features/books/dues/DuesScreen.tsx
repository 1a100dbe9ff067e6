import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { PartyDue } from './reading';

import { groupBy } from 'es-toolkit';
import { View } from 'react-native';

import { daysBetween } from '@tarazu/domain/days';
import { joinFacts, useT, useWords } from '#i18n';
import { router, today } from '#state';
import { EmptyState, List, QueryView, Screen, Segmented, space, Stack, Text } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { BalanceTotals, BookLine, DueBadge, LinesHeading } from '../shared/Lines';
import { OnceFetched, useSyncStatus } from '../shared/SyncStatus';
import { standingFigure } from '../shared/words';
import { partyOf } from '../store/reading';
import { lineInWords } from '../views';
import { AgeingList } from './AgeingList';
import { readDueThisWeek, readOverdue } from './reading';

const VIEWS = ['overdue', 'week', 'ageing'] as const;

function latenessOf(days: number): 'week' | 'month' | 'quarter' | 'older' {
  if (days <= 7) return 'week';
  if (days <= 30) return 'month';
  return days <= 90 ? 'quarter' : 'older';
}

function DueList({ view }: { view: 'overdue' | 'week' }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { parties } = useBooks().overview;
  const day = today();
  const isLate = view === 'overdue';
  const query = useBooksQuery(['dues', view, day], (pages) => (isLate ? readOverdue : readDueThisWeek)(pages, day));

  const dues = query.data ?? [];
  const headingOf = ({ dueDate }: PartyDue): string =>
    isLate ? t(`books.overdue.ages.${latenessOf(daysBetween(dueDate, day))}`) : format.recentDay(dueDate);
  const rows = Object.entries(groupBy(dues, headingOf)).flatMap(([heading, run]) => [heading, ...run]);

  return (
    <QueryView
      query={query}
      empty={
        <OnceFetched>
          <EmptyState
            icon="circle-check"
            title={t(isLate ? 'books.overdue.emptyTitle' : 'dues.weekEmptyTitle')}
            message={t(isLate ? 'books.overdue.emptyMessage' : 'dues.weekEmptyMessage')}
          />
        </OnceFetched>
      }
    >
      {() => (
        <List
          items={rows}
          keyOf={(row) => (typeof row === 'string' ? row : row.partyId + row.line.key)}
          header={<BalanceTotals balances={dues.map(({ unpaid }) => unpaid)} />}
          footer={
            <Stack padded>
              <Text variant="caption">{t('dues.rule')}</Text>
            </Stack>
          }
          renderItem={(row) => {
            if (typeof row === 'string') return <LinesHeading title={row} />;
            const { line, partyId, dueDate, unpaid } = row;
            const { title, details } = lineInWords(words, line);
            return (
              <BookLine
                title={partyOf(parties, partyId)?.name}
                detail={joinFacts(title, format.recentDay(line.date), details)}
                {...standingFigure(words, unpaid)}
                badge={isLate && <DueBadge dueDate={dueDate} />}
                onPress={() => router.open('Party', { partyId })}
              />
            );
          }}
        />
      )}
    </QueryView>
  );
}

export default function DuesScreen({ params, setParams }: ScreenProps<'Dues'>): ReactElement {
  const t = useT();
  const view = VIEWS.find((name) => name === params.view) ?? 'overdue';
  return (
    <Screen
      scroll={false}
      subtitle={useSyncStatus()}
      header={
        <View style={{ paddingTop: space.xs }}>
          <Segmented
            inset
            label={t('books.views.label')}
            options={VIEWS.map((value) => ({ value, label: t(`dues.views.${value}`) }))}
            value={view}
            onChange={(chosen) => setParams({ view: chosen })}
          />
        </View>
      }
    >
      {view === 'ageing' ? <AgeingList /> : <DueList key={view} view={view} />}
    </Screen>
  );
}
