import type { ReactElement } from 'react';
import type { Account } from '../store/pages';

import { useT, useWords } from '#i18n';
import { EmptyState } from '#ui';
import { TotalsBar } from '../shared/Lines';
import { brokerageDueSum } from './words';

export function BrokerageTotals({ due, received }: Account['brokerage']): ReactElement {
  const words = useWords();
  const { label, amount } = brokerageDueSum(words, due);
  return (
    <TotalsBar
      totals={[
        { label, paise: amount, tone: due < 0 ? 'down' : 'up' },
        { label: words.t('books.brokerage.received'), paise: received, tone: 'strong' },
      ]}
    />
  );
}

export function NoBrokerage(): ReactElement {
  const t = useT();
  return (
    <EmptyState icon="percent" title={t('books.brokerage.emptyTitle')} message={t('books.brokerage.emptyMessage')} />
  );
}
