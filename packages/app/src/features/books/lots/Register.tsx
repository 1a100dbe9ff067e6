import type { AgentLot, BuyerBill } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { PeriodProps } from '#ui';

import { useState } from 'react';

import { loadOf } from '@tarazu/domain/books';
import { addDays } from '@tarazu/domain/days';
import { joinFacts, useWords } from '#i18n';
import { router, today } from '#state';
import { Chip, ChipBar, DayChip, Divider, EmptyState, IconButton, List, QueryView, Row, space, useIsWide } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { PaperSheet } from '../papers/PaperSheet';
import { BookLine, LinesHeading } from '../shared/Lines';
import { OnceFetched, useSyncNow } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { DayTotals } from './DayTotals';
import { LotLine, LotTable } from './LotLines';
import { slipPaper } from './papers';
import { readAwaitingRate, readLotDay } from './reading';
import { useBills } from './useBills';
import { buyerNameOf, loadInWords } from './words';

/** One day's lots or its buyers' bills, under the day's totals. Lots of other days that have no rate yet follow. */
export function Register({ range, onRangeChange }: PeriodProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const isWide = useIsWide();
  const { overview } = useBooks();
  const billing = useBills();
  const [byBuyer, setByBuyer] = useState(false);
  const [showsSlips, setShowsSlips] = useState(false);

  const day = range.from ?? today();
  const showDay = (from: Day): void => onRangeChange({ from, to: from });
  const query = useBooksQuery(['lotDay', day], (pages) => readLotDay(pages, day));
  const { lots = [], bills = [] } = query.data ?? {};
  const { data: awaiting = [] } = useBooksQuery(['awaitingRate'], readAwaitingRate);
  const earlier = awaiting.filter(({ date }) => date < day);

  const lotRows = (name: string, listed: AgentLot[]): ReactElement[] =>
    isWide && listed.length > 0
      ? [<LotTable key={name} lots={listed} />]
      : listed.map((lot) => <LotLine key={name + lot.id} lot={lot} />);
  const billRow = (bill: BuyerBill): ReactElement => (
    <BookLine
      key={bill.buyerId}
      title={buyerNameOf(overview, bill)}
      detail={joinFacts(
        t('lots.count', { count: bill.shares.length }),
        loadInWords(words, loadOf(bill.shares.flatMap(({ parts }) => parts))),
      )}
      amount={formatPaise(bill.total)}
      footnote={bill.numbers.join(', ')}
      onPress={() => billing.show(bill)}
    />
  );
  const rows = [
    ...(byBuyer ? bills.map(billRow) : lotRows('day', [...lots].reverse())),
    ...(earlier.length > 0 ? [<LinesHeading key="heading" title={t('lots.register.awaiting')} />] : []),
    ...lotRows('earlier', earlier),
  ];

  const header = (
    <>
      <Row wrap justify="space-between" style={{ paddingRight: space.lg }}>
        <Row gap="none">
          <IconButton icon="chevron-left" label={t('cash.day.previous')} onPress={() => showDay(addDays(day, -1))} />
          <DayChip value={day} onPick={showDay} />
          <IconButton
            icon="chevron-right"
            label={t('cash.day.next')}
            disabled={day >= today()}
            onPress={() => showDay(addDays(day, 1))}
          />
        </Row>
        <Chip icon="landmark" label={t('lots.fees.link')} onPress={() => router.open('MandiFee')} />
      </Row>
      <Divider />
      {lots.length > 0 && (
        <>
          <DayTotals lots={lots} />
          <ChipBar>
            <Chip label={t('lots.register.byBuyer')} selected={byBuyer} onPress={() => setByBuyer(!byBuyer)} />
            <Chip icon="printer" label={t('lots.papers.slips')} onPress={() => setShowsSlips(true)} />
            <Chip icon="printer" label={t('lots.papers.bills')} onPress={() => billing.show({ date: day })} />
          </ChipBar>
          <Divider />
        </>
      )}
    </>
  );
  const nothing = (
    <EmptyState icon="scale" title={t('lots.register.emptyTitle')} message={t('lots.register.emptyMessage')} />
  );

  return (
    <>
      <List
        items={rows}
        keyOf={({ key }) => String(key)}
        renderItem={(row) => row}
        header={header}
        empty={<QueryView query={query}>{() => <OnceFetched>{nothing}</OnceFetched>}</QueryView>}
        onRefresh={useSyncNow()}
      />
      {billing.sheet}
      {showsSlips && (
        <PaperSheet
          title={t('lots.papers.slips')}
          describe={(wording) => lots.filter(({ voided }) => !voided).map((lot) => slipPaper(wording, overview, lot))}
          onClose={() => setShowsSlips(false)}
        />
      )}
    </>
  );
}
