import type { PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { EmptyState } from '#ui';

interface NoPricesProps {
  selection: PriceSelection;
  onChange: (changes: Partial<PriceSelection>) => void;
}

export function NoPrices({ selection, onChange }: NoPricesProps): ReactElement {
  const t = useT();
  const isNarrowed = selection.mandiId !== undefined || selection.variety !== undefined;
  const widen = {
    label: t('commodity.empty.widen'),
    onPress: () => onChange({ mandiId: undefined, variety: undefined }),
  };
  return (
    <EmptyState
      icon="chart-line"
      title={t('commodity.empty.title')}
      message={t(isNarrowed ? 'commodity.empty.narrowed' : 'commodity.empty.message')}
      action={isNarrowed ? widen : undefined}
    />
  );
}
