import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ButtonProps } from '#ui';
import type { BillInAccount } from './reading';

import { useState } from 'react';

import { brokerageBillKind } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { EmptyState, List, PeriodChip, QueryView, Row } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { PaperButton } from '../papers/PaperButton';
import { ListTools } from '../shared/Lines';
import { OnceFetched } from '../shared/SyncStatus';
import { readByDate } from '../store/reading';
import { BillRow } from './Lines';
import { billPaper } from './papers';
import { withAccounts } from './reading';

export function SendBillsButton({
  bills,
  ...button
}: { bills: BillInAccount[] } & Pick<ButtonProps, 'compact' | 'variant'>): ReactElement | null {
  const t = useT();
  const { parties } = useBooks().overview;
  const standing = bills.filter(({ bill }) => !bill.voided);
  if (standing.length === 0) return null;
  return (
    <PaperButton
      {...button}
      label={t('brokerage.bill.printAll', { count: standing.length })}
      describe={(words) => standing.map((bill) => billPaper(words, parties, bill))}
    />
  );
}

export function Bills(): ReactElement {
  const t = useT();
  const [range, setRange] = useState<DayRange>({});
  const query = useBooksQuery(['brokerageBills', range], async (pages) =>
    withAccounts(pages, await readByDate(pages, brokerageBillKind, range)),
  );
  const bills = query.data ?? [];
  const nothing = (
    <EmptyState icon="scroll-text" title={t('brokerage.bill.emptyTitle')} message={t('brokerage.bill.emptyMessage')} />
  );

  return (
    <List
      items={bills}
      keyOf={({ bill }) => bill.id}
      renderItem={(bill) => <BillRow {...bill} named />}
      header={
        <ListTools>
          <Row grow>
            <PeriodChip range={range} onRangeChange={setRange} />
          </Row>
          <SendBillsButton compact bills={bills} />
        </ListTools>
      }
      empty={<QueryView query={query}>{() => <OnceFetched>{nothing}</OnceFetched>}</QueryView>}
    />
  );
}
