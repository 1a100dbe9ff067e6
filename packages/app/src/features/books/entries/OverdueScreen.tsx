import type { ReactElement } from 'react';

import { groupBy } from 'es-toolkit';

import { daysBetween } from '@tarazu/domain/days';
import { joinFacts, useWords } from '#i18n';
import { router, today } from '#state';
import { EmptyState, List, QueryView, Screen, Stack, Text } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { BalanceTotals, BookLine, DueBadge, LinesHeading } from '../shared/Lines';
import { OnceFetched, useSyncStatus } from '../shared/SyncStatus';
import { standingFigure } from '../shared/words';
import { partyOf, readOverdue } from '../store/reading';
import { lineInWords } from '../views';

function ageOf(days: number): 'week' | 'month' | 'quarter' | 'older' {
  if (days <= 7) return 'week';
  if (days <= 30) return 'month';
  return days <= 90 ? 'quarter' : 'older';
}

export default function OverdueScreen(): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { parties } = useBooks().overview;
  const day = today();
  const query = useBooksQuery(['overdue', day], (pages) => readOverdue(pages, day));

  const dues = query.data ?? [];
  const byAge = groupBy(dues, ({ dueDate }) => t(`books.overdue.ages.${ageOf(daysBetween(dueDate, day))}`));
  const rows = Object.entries(byAge).flatMap(([age, ofAge]) => [age, ...ofAge]);

  return (
    <Screen scroll={false} subtitle={useSyncStatus()}>
      <QueryView
        query={query}
        empty={
          <OnceFetched>
            <EmptyState
              icon="circle-check"
              title={t('books.overdue.emptyTitle')}
              message={t('books.overdue.emptyMessage')}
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
                <Text variant="caption">{t('books.overdue.rule')}</Text>
              </Stack>
            }
            renderItem={(row) => {
              if (typeof row === 'string') return <LinesHeading title={row} />;
              const { line, partyId, dueDate, unpaid } = row;
              const { title, details } = lineInWords(words, line);
              const party = partyOf(parties, partyId);
              return (
                <BookLine
                  title={party?.name}
                  detail={joinFacts(title, format.recentDay(line.date), details)}
                  {...standingFigure(words, unpaid)}
                  badge={<DueBadge dueDate={dueDate} />}
                  onPress={party && (() => router.open('Party', { partyId: party.id }))}
                />
              );
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
