import type { TurnoverGrouping, TurnoverRow } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';
import type { Column, Tone } from '#ui';

import { formatPercentChange, formatRupees, NO_VALUE } from '@tarazu/domain/format';
import { wholeRupees } from '@tarazu/domain/money';
import { useFormat, useT } from '#i18n';
import { Badge, Row, Stack, Table, Text } from '#ui';
import { useSubjectName } from './useSubjectName';

/** Buying under the market and selling over it are both good news. */
function toneOf({ side, percentFromLevel }: TurnoverRow): Tone {
  if (!percentFromLevel) return 'muted';
  return percentFromLevel > 0 === (side === 'sell') ? 'up' : 'down';
}

function AgainstLevel({ row }: { row: TurnoverRow }): ReactElement {
  const t = useT();
  const { percentFromLevel, comparedDeals: compared, deals } = row;
  return (
    <Stack gap="none">
      <Text variant="label" bold tone={toneOf(row)}>
        {percentFromLevel === null ? NO_VALUE : formatPercentChange(percentFromLevel)}
      </Text>
      {compared > 0 && compared < deals && (
        <Text variant="micro">{t('organisations.report.partlyCompared', { compared, deals })}</Text>
      )}
    </Stack>
  );
}

interface TurnoverTableProps {
  by: TurnoverGrouping;
  rows: TurnoverRow[];
  onPressRow: (row: TurnoverRow) => void;
}

export function TurnoverTable({ by, rows, onPressRow }: TurnoverTableProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const subjectName = useSubjectName();

  const figure = (title: string, render: Column<TurnoverRow>['render']): Column<TurnoverRow> => ({
    title,
    render,
    align: 'right',
  });
  const prices = (['averagePrice', 'mandiLevel'] as const).map((field) =>
    figure(t(`organisations.report.${field}`), ({ [field]: price }) =>
      price === null ? NO_VALUE : formatRupees(price),
    ),
  );
  const columns: Column<TurnoverRow>[] = [
    {
      title: t(`organisations.${by}`),
      flex: 2,
      render: (row) => (
        <Row>
          <Badge hue={row.side} label={t(`organisations.report.${row.side}`)} />
          <Text bold>{subjectName(row)}</Text>
        </Row>
      ),
    },
    figure(t('organisations.report.agreed'), (row) => format.quantity(row.agreedQuantity, row.unit)),
    figure(t('organisations.report.delivered'), (row) => format.quantity(row.deliveredQuantity, row.unit)),
    figure(t('organisations.report.value'), (row) => formatRupees(wholeRupees(row.value))),
    // An average across commodities would mean nothing.
    ...(rows.some(({ averagePrice }) => averagePrice !== null) ? prices : []),
    figure(t('organisations.report.againstLevel'), (row) => <AgainstLevel row={row} />),
  ];

  return (
    <Table
      label={t('organisations.report.title')}
      columns={columns}
      items={rows}
      keyOf={({ commodityId, memberId, side, unit }) => [commodityId, memberId, side, unit].join()}
      onPressItem={onPressRow}
    />
  );
}
