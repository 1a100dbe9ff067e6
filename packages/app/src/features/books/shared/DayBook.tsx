import type { Day, DayRange } from '@tarazu/domain/days';
import type { ReactElement, ReactNode } from 'react';
import type { PeriodProps } from '#ui';
import type { Pages } from '../store/pages';

import { useMemo, useState } from 'react';
import { groupBy } from 'es-toolkit';

import { toLatinDigits } from '@tarazu/domain/input';
import { useWords } from '#i18n';
import { List, NoMatches, PeriodChip, QueryView, SearchBox, Stack, useDebounced } from '#ui';
import { useBooksQuery } from '../hooks';
import { LinesHeading, ListTools } from './Lines';
import { OnceFetched, useSyncNow } from './SyncStatus';

const RECORDS_PER_STEP = 100;
const MIN_SEARCH_WIDTH = 140;

interface DayBookProps<Dated> extends PeriodProps {
  name: string;
  read: (pages: Pages, range: DayRange, enough: number) => Promise<Dated[]>;
  /** The words that a record is found by. It must keep its identity between renders. */
  searchedText: (record: Dated) => string;
  dayTotal: (records: Dated[]) => string;
  renderLine: (record: Dated) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
}

/** Entries or saudas under the heading of their day, newest first. Earlier months are read as the list is scrolled. */
export function DayBook<Dated extends { id: string; date: Day }>({
  name,
  read,
  searchedText,
  dayTotal,
  renderLine,
  header,
  empty,
  range,
  onRangeChange,
}: DayBookProps<Dated>): ReactElement {
  const { t, format } = useWords();
  const [typed, setTyped] = useState('');
  const [wanted, setWanted] = useState(RECORDS_PER_STEP);
  const text = useDebounced(toLatinDigits(typed).trim().toLowerCase());
  const query = useBooksQuery([name, range, text ? 'all' : wanted], (pages) =>
    read(pages, range, text ? Infinity : wanted),
  );
  const held = query.data?.length ?? 0;

  const rows = useMemo(() => {
    const terms = text.replace(/[₹,]/g, '').split(/\s+/);
    const found = (query.data ?? []).filter((record) => {
      const searched = text && searchedText(record).toLowerCase();
      return terms.every((term) => searched.includes(term));
    });
    return Object.entries(groupBy(found, ({ date }) => date)).flatMap(([day, records]) => [
      { key: day, day, records },
      ...records.map((record) => ({ key: record.id, record })),
    ]);
  }, [query.data, text, searchedText]);

  const nothing = text ? <NoMatches /> : empty;
  return (
    <List
      items={rows}
      keyOf={({ key }) => key}
      renderItem={(row) =>
        'record' in row ? (
          renderLine(row.record)
        ) : (
          <LinesHeading title={format.recentDay(row.day)} total={dayTotal(row.records)} />
        )
      }
      header={
        <>
          {header}
          <ListTools>
            <Stack grow style={{ minWidth: MIN_SEARCH_WIDTH }}>
              <SearchBox label={t('common.search')} value={typed} onChange={setTyped} />
            </Stack>
            <PeriodChip range={range} onRangeChange={onRangeChange} />
          </ListTools>
        </>
      }
      empty={<QueryView query={query}>{() => <OnceFetched>{nothing}</OnceFetched>}</QueryView>}
      onRefresh={useSyncNow()}
      onEndReached={() => !text && held >= wanted && setWanted(held + RECORDS_PER_STEP)}
    />
  );
}
