import type { ReactElement, ReactNode } from 'react';
import type { ScreenProps } from '#features';
import type { BookDay, ShownPosting } from './reading';

import { groupBy } from 'es-toolkit';

import {
  accountName,
  CASH,
  CASH_ID,
  excessOf,
  moneyAccountKey,
  moneyAccountKind,
  postingsOf,
  readAccount,
  UNSTATED_ID,
} from '@tarazu/domain/books';
import { addDays } from '@tarazu/domain/days';
import { dayField } from '@tarazu/domain/input';
import { useWords } from '#i18n';
import { router, today } from '#state';
import { DayChip, EmptyState, IconButton, KeyValueRow, List, Notice, QueryView, Row, Screen } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { LinesHeading } from '../shared/Lines';
import { OnceFetched, SyncNotices, useSyncNow, useSyncStatus } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { residentsOf } from '../store/reading';
import { recordNamesIn } from './accounts';
import { CloseDayButton, ReopenDayButton } from './DayClosing';
import { PostingLine } from './PostingLine';
import { readDay } from './reading';
import { excessInWords } from './views';

const isMoney = ({ account }: Pick<ShownPosting, 'account'>): boolean => readAccount(account).kind === 'money';

function CashSum({ day, lines, cash, close, lastClosed }: BookDay): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { overview, role } = useBooks();
  const hasOpening = residentsOf(overview, moneyAccountKind).some(({ id }) => id === CASH_ID);
  const unstated = lines.filter(({ account }) => account === moneyAccountKey(UNSTATED_ID)).length;
  return (
    <>
      {!hasOpening && !lastClosed && role !== 'reader' && (
        <Notice
          inset
          message={t('cash.day.noOpening')}
          action={{ label: t('cash.day.setOpening'), onPress: () => router.open('MoneyAccountForm', { id: CASH_ID }) }}
        />
      )}
      <KeyValueRow label={t('cash.day.opening')} value={formatPaise(cash.opening)} />
      <KeyValueRow label={t('cash.day.received')} value={formatPaise(cash.received)} tone="up" />
      <KeyValueRow label={t('cash.day.paid')} value={formatPaise(cash.paid)} tone="down" />
      <KeyValueRow label={t('cash.day.expected')} value={formatPaise(cash.expected)} bold testID="expected" />
      {close && (
        <Notice
          inset
          icon="lock"
          kind={excessOf(close) === 0 ? 'success' : 'warning'}
          title={t('cash.close.done', { amount: formatPaise(close.counted) })}
          message={excessInWords(words, excessOf(close))}
        />
      )}
      {!close && !!lastClosed && lastClosed > day && (
        <Notice inset icon="lock" message={t('cash.close.lockedBy', { day: format.day(lastClosed) })} />
      )}
      {!close && unstated > 0 && <Notice inset kind="warning" message={t('cash.day.unstated', { count: unstated })} />}
    </>
  );
}

function DayLines(bookDay: BookDay): ReactElement {
  const { t, language } = useWords();
  const { overview } = useBooks();
  const { lines } = bookDay;
  const { [CASH]: cash = [], ...banks } = groupBy(lines.filter(isMoney), ({ account }): string => account);
  const onCredit = lines.filter(
    ({ account, record }) => !!readAccount(account).recordId && !postingsOf(record).some(isMoney),
  );
  const headingOf = (first: ShownPosting): string =>
    isMoney(first) ? accountName(first.account, language, recordNamesIn(overview)) : t('cash.day.onCredit');
  const rows = [cash, ...Object.values(banks), onCredit].flatMap((run) => (run[0] ? [headingOf(run[0]), ...run] : []));

  return (
    <List
      items={rows}
      keyOf={(row, index) => (typeof row === 'string' ? String(index) : row.key)}
      header={<CashSum {...bookDay} />}
      renderItem={(row) => {
        if (typeof row === 'string') return <LinesHeading title={row} />;
        if (!isMoney(row)) return <PostingLine line={row} partyId={readAccount(row.account).recordId} tone="strong" />;
        return <PostingLine line={row} footnote={t(row.sign > 0 ? 'cash.day.received' : 'cash.day.paid')} />;
      }}
      empty={
        <OnceFetched>
          <EmptyState title={t('cash.day.emptyTitle')} message={t('cash.day.emptyMessage')} />
        </OnceFetched>
      }
      onRefresh={useSyncNow()}
    />
  );
}

export default function DayBookScreen({ params, setParams }: ScreenProps<'DayBook'>): ReactElement {
  const { t } = useWords();
  const { role } = useBooks();
  const day = dayField.safeParse(params.day).data ?? today();
  const query = useBooksQuery(['day', day], (pages) => readDay(pages, day));
  const show = (chosen: string): void => setParams({ day: chosen });

  function mainAction(bookDay: BookDay): ReactNode {
    const { close, lastClosed = '' } = bookDay;
    if (role === 'reader' || lastClosed > day || day > today()) return null;
    return close ? role === 'owner' && <ReopenDayButton close={close} /> : <CloseDayButton {...bookDay} />;
  }

  return (
    <Screen
      scroll={false}
      subtitle={useSyncStatus()}
      header={
        <Row justify="space-between">
          <IconButton icon="chevron-left" label={t('cash.day.previous')} onPress={() => show(addDays(day, -1))} />
          <DayChip value={day} onPick={show} />
          <IconButton
            icon="chevron-right"
            label={t('cash.day.next')}
            disabled={day >= today()}
            onPress={() => show(addDays(day, 1))}
          />
        </Row>
      }
      footer={query.data && mainAction(query.data)}
    >
      <SyncNotices />
      <QueryView query={query}>{(bookDay) => <DayLines {...bookDay} />}</QueryView>
    </Screen>
  );
}
