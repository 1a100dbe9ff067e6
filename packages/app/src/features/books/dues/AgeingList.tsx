import type { ReactElement } from 'react';
import type { Column } from '#ui';

import { AGES, balanceTotals } from '@tarazu/domain/books';
import { absPaise, toRupees } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import { Badge, Button, EmptyState, List, QueryView, Row, Table, Text, useShareFile } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { BookLine, ListTools } from '../shared/Lines';
import { OnceFetched } from '../shared/SyncStatus';
import { formatPaise, standingFigure } from '../shared/words';
import { shareTable } from '../sharing/shareTable';
import { partyOf } from '../store/reading';
import { readAgeing } from './reading';

const AGE_HUES = { upTo30: undefined, upTo60: undefined, upTo90: 'warning', older: 'down' } as const;

export function AgeingList(): ReactElement {
  const words = useWords();
  const { t } = words;
  const { parties } = useBooks().overview;
  const day = today();
  const query = useBooksQuery(['ageing', day], (pages) => readAgeing(pages, day));
  const rows = query.data ?? [];

  const exporting = useShareFile(() =>
    shareTable('ageing', [
      [t('books.parties.title'), ...AGES.map((age) => t(`dues.ages.${age}`)), t('books.balance.label')],
      ...rows.map(({ partyId, ageing, balance }) => [
        partyOf(parties, partyId)?.name,
        ...AGES.map((age) => toRupees(ageing[age])),
        toRupees(balance),
      ]),
    ]),
  );
  const columns: Column<(typeof AGES)[number]>[] = [
    { title: t('dues.age'), render: (age) => t(`dues.ages.${age}`) },
    ...(['toGet', 'toGive'] as const).map((way): Column<(typeof AGES)[number]> => ({
      title: t(`books.balance.${way}`),
      align: 'right',
      render: (age) => formatPaise(balanceTotals(rows.map(({ ageing }) => ageing[age]))[way]),
    })),
  ];
  const header = (
    <>
      <Table alwaysTable label={t('dues.views.ageing')} columns={columns} items={AGES} keyOf={String} />
      <ListTools>
        <Text grow variant="caption">
          {t('dues.ageHint')}
        </Text>
        <Button compact variant="plain" label={t('books.share.exportCsv')} onPress={exporting.mutate} />
      </ListTools>
    </>
  );

  return (
    <QueryView
      query={query}
      empty={
        <OnceFetched>
          <EmptyState icon="circle-check" title={t('dues.ageingEmptyTitle')} message={t('dues.ageingEmptyMessage')} />
        </OnceFetched>
      }
    >
      {() => (
        <List
          items={rows}
          keyOf={({ partyId }) => partyId}
          header={header}
          renderItem={({ partyId, balance, ageing }) => (
            <BookLine
              title={partyOf(parties, partyId)?.name}
              {...standingFigure(words, balance)}
              badge={
                <Row grow wrap gap="xs">
                  {AGES.filter((age) => ageing[age] !== 0).map((age) => (
                    <Badge
                      key={age}
                      hue={AGE_HUES[age]}
                      label={`${t(`dues.ages.${age}`)}: ${formatPaise(absPaise(ageing[age]))}`}
                    />
                  ))}
                </Row>
              }
              onPress={() => router.open('Party', { partyId })}
            />
          )}
        />
      )}
    </QueryView>
  );
}
