import type { Statement } from '@tarazu/domain/books';
import type { CsvCell } from '@tarazu/domain/csv';
import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Words } from '#i18n';
import type { Overview } from '../store/pages';

import { useState } from 'react';
import { groupBy } from 'es-toolkit';

import { CASH_ID, moneyAccountKey, partiesOf, UNSTATED_ID } from '@tarazu/domain/books';
import { periodNamed } from '@tarazu/domain/days';
import { toRupees } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import {
  EmptyState,
  IconButton,
  KeyValueRow,
  List,
  Notice,
  PeriodChip,
  QueryView,
  Screen,
  Stat,
  useShareFile,
} from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { LinesHeading, ListTools } from '../shared/Lines';
import { OnceFetched, useSyncStatus } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { shareTable } from '../sharing/shareTable';
import { partyOf } from '../store/reading';
import { lineInWords } from '../views';
import { moneyAccountName } from './accounts';
import { PostingLine } from './PostingLine';
import { readCashBook } from './reading';

function cashBookTable(words: Words, { parties }: Overview, { broughtForward, lines }: Statement): CsvCell[][] {
  const { t } = words;
  return [
    [
      t('common.date'),
      t('books.parties.title'),
      t('books.entries.type'),
      t('books.entries.note'),
      t('cash.day.received'),
      t('cash.day.paid'),
      t('books.balance.label'),
    ],
    [null, null, t('books.balance.broughtForward'), null, null, null, toRupees(broughtForward)],
    ...lines.map((line) => {
      const { title, details } = lineInWords(words, line);
      const sides = [1, -1].map((sign) => (line.sign === sign ? toRupees(line.amount) : null));
      const party = partyOf(parties, partiesOf(line.record)[0]);
      return [line.date, party?.name, title, details, ...sides, toRupees(line.balance)];
    }),
  ];
}

/** The cash book, or a bank account's. */
export default function AccountScreen({ params: { id = CASH_ID } }: ScreenProps<'MoneyAccount'>): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { overview, role } = useBooks();
  const isUnstated = id === UNSTATED_ID;
  const [range, setRange] = useState<DayRange>(isUnstated ? {} : periodNamed('last_30_days', today()));
  const query = useBooksQuery(['cashBook', id, range], (pages) => readCashBook(pages, moneyAccountKey(id), range));
  const exporting = useShareFile((book: Statement) => shareTable('cash-book', cashBookTable(words, overview, book)));

  const actions = (
    <>
      <IconButton
        icon="share-2"
        label={t('books.share.exportCsv')}
        onPress={() => query.data && exporting.mutate(query.data)}
      />
      {role !== 'reader' && !isUnstated && (
        <IconButton
          icon="pencil"
          label={t('cash.account.edit')}
          onPress={() => router.open('MoneyAccountForm', { id })}
        />
      )}
    </>
  );

  return (
    <Screen title={moneyAccountName(words, overview, id)} subtitle={useSyncStatus()} actions={actions} scroll={false}>
      <ListTools>
        <Stat grow label={t('books.balance.label')} value={query.data && formatPaise(query.data.closing)} />
        <PeriodChip range={range} onRangeChange={setRange} />
      </ListTools>
      <QueryView query={query}>
        {({ broughtForward, lines }) => (
          <List
            items={Object.entries(groupBy([...lines].reverse(), ({ date }) => date)).flat(2)}
            keyOf={(row) => (typeof row === 'string' ? row : row.key)}
            header={isUnstated && <Notice inset message={t('cash.unstatedMessage')} />}
            renderItem={(row) =>
              typeof row === 'string' ? (
                <LinesHeading title={format.recentDay(row)} />
              ) : (
                <PostingLine line={row} footnote={t('cash.account.after', { amount: formatPaise(row.balance) })} />
              )
            }
            empty={
              <OnceFetched>
                <EmptyState icon="wallet" title={t('books.entries.emptyTitle')} message={t('cash.account.empty')} />
              </OnceFetched>
            }
            footer={<KeyValueRow label={t('books.balance.broughtForward')} value={formatPaise(broughtForward)} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
