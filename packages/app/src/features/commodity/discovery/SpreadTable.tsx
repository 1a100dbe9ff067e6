import type { Discovery } from '@tarazu/domain/discovery';
import type { ReactElement } from 'react';
import type { Column } from '#ui';

import { formatRupees, NO_VALUE } from '@tarazu/domain/format';
import { useT } from '#i18n';
import { Table } from '#ui';

const FIGURES = ['high', 'middleHalf', 'low'] as const;
type Figure = (typeof FIGURES)[number];

function columnOf(title: string, spread: Discovery['mandiSpread']): Column<Figure> {
  return {
    title,
    align: 'right',
    flex: 1.6,
    render(figure) {
      if (!spread) return NO_VALUE;
      if (figure !== 'middleHalf') return formatRupees(spread[figure]);
      return `${formatRupees(spread.lowerQuartile)} – ${formatRupees(spread.upperQuartile)}`;
    },
  };
}

export function SpreadTable({ discovery }: { discovery: Discovery }): ReactElement {
  const t = useT();
  const columns: Column<Figure>[] = [
    { title: t('commodity.discovery.band'), render: (figure) => t(`commodity.discovery.${figure}`) },
    columnOf(t('commodity.mandis'), discovery.mandiSpread),
    columnOf(t('commodity.discovery.deals'), discovery.dealSpread),
  ];
  return <Table alwaysTable label={t('commodity.discovery.title')} columns={columns} items={FIGURES} keyOf={String} />;
}
