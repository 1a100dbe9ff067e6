import type { ReactElement } from 'react';
import type { Account } from '../store/pages';

import { useT } from '#i18n';
import { EmptyState } from '#ui';
import { TotalsBar } from '../shared/Lines';

export function BrokerageTotals({ due, received }: Account['brokerage']): ReactElement {
  const t = useT();
  return (
    <TotalsBar
      totals={[
        { label: t('books.brokerage.due'), paise: due, tone: 'up' },
        { label: t('books.brokerage.received'), paise: received, tone: 'strong' },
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
