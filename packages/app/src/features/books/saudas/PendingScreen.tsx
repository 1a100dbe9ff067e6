import type { PendingSauda } from '@tarazu/domain/books';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { paperNumber, PENDING_STAGES, readPendingSaudas } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { toLatinDigits } from '@tarazu/domain/input';
import { toRupees } from '@tarazu/domain/money';
import { joinFacts, useT, useWords } from '#i18n';
import { router, today } from '#state';
import { Badge, EmptyState, List, NoMatches, QueryView, Screen, SearchBox, useDebounced } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { BookLine, LinesHeading } from '../shared/Lines';
import { OnceFetched, useSyncNow, useSyncStatus } from '../shared/SyncStatus';
import { readerOf } from '../store/shelf';
import { searchedTextOf, sideNames } from './facts';

function PendingLine({ sauda, quantity, stage }: PendingSauda): ReactElement {
  const { t, format, language } = useWords();
  const { parties } = useBooks().overview;
  const { unit, deliverBy } = sauda;
  return (
    <BookLine
      title={t('books.saudas.between', sideNames(parties, sauda))}
      detail={joinFacts(
        `${localName(sauda.commodity, language)} ${format.price(toRupees(sauda.pricePerUnit), unit)}`,
        paperNumber(sauda),
        !deliverBy && format.recentDay(sauda.date),
      )}
      badge={
        deliverBy && (
          <Badge
            hue={stage === 'late' ? 'down' : undefined}
            label={t('brokerage.pending.by', { date: format.day(deliverBy) })}
          />
        )
      }
      amount={format.quantity(quantity, unit)}
      footnote={
        quantity < sauda.quantity
          ? t('brokerage.pending.of', { quantity: format.quantity(sauda.quantity, unit) })
          : undefined
      }
      onPress={() => router.open('Sauda', { saudaId: sauda.id })}
    />
  );
}

export default function PendingScreen(): ReactElement {
  const t = useT();
  const { parties } = useBooks().overview;
  const [typed, setTyped] = useState('');
  const text = useDebounced(toLatinDigits(typed).trim().toLowerCase());
  const day = today();
  const query = useBooksQuery(['pendingSaudas', day], (pages) => readPendingSaudas(readerOf(pages), day));

  const found = (query.data ?? []).filter(({ sauda }) => {
    const searched = text && searchedTextOf(parties, sauda).toLowerCase();
    return text.split(/\s+/).every((term) => searched.includes(term));
  });
  const rows = PENDING_STAGES.flatMap((stage) => {
    const saudas = found.filter((pending) => pending.stage === stage);
    return saudas.length > 0 ? [{ stage, count: saudas.length }, ...saudas] : [];
  });
  const nothing = (
    <EmptyState icon="truck" title={t('brokerage.pending.emptyTitle')} message={t('brokerage.pending.emptyMessage')} />
  );

  return (
    <Screen
      scroll={false}
      subtitle={useSyncStatus()}
      header={<SearchBox inset label={t('common.search')} value={typed} onChange={setTyped} />}
    >
      <List
        items={rows}
        keyOf={(row) => ('sauda' in row ? row.sauda.id : row.stage)}
        renderItem={(row) =>
          'sauda' in row ? (
            <PendingLine {...row} />
          ) : (
            <LinesHeading
              title={t(`brokerage.pending.stages.${row.stage}`)}
              total={t('brokerage.bill.saudas', { count: row.count })}
            />
          )
        }
        empty={<QueryView query={query}>{() => <OnceFetched>{text ? <NoMatches /> : nothing}</OnceFetched>}</QueryView>}
        onRefresh={useSyncNow()}
      />
    </Screen>
  );
}
