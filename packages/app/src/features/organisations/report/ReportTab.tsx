import type { TurnoverGrouping, TurnoverQuery, TurnoverRow } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';
import type { FilteredTabProps } from '../PanelFilters';

import { useState } from 'react';
import { sumBy } from 'es-toolkit';

import { periodNamed } from '@tarazu/domain/days';
import { formatRupees } from '@tarazu/domain/format';
import { sumPaise, toPaise, toRupees, wholeRupees } from '@tarazu/domain/money';
import { TURNOVER_GROUPINGS } from '@tarazu/domain/organisations';
import { useT } from '#i18n';
import { useTurnover } from '#queries/organisations';
import { today } from '#state';
import { Chip, ChipBar, Divider, EmptyState, InBatches, PeriodChip, QueryView, Row, space, Stack, Text } from '#ui';
import { PanelFilters } from '../PanelFilters';
import { SideTotals } from '../SideTotals';
import { ExportButton } from './ExportButton';
import { TurnoverTable } from './TurnoverTable';

export function ReportTab({ filter, onFilter }: FilteredTabProps): ReactElement {
  const t = useT();
  const [period, setPeriod] = useState(() => periodNamed('last_30_days', today()));
  const [by, setBy] = useState<TurnoverGrouping>('commodity');
  const asked: TurnoverQuery = { ...filter, ...period, by };
  const query = useTurnover(asked);

  /** A commodity opens into the members who dealt in it, and a member into their commodities. */
  const drillInto = ({ commodityId, memberId }: TurnoverRow): void => {
    onFilter(memberId ? { memberId } : { commodityId: commodityId ?? undefined });
    setBy(memberId ? 'commodity' : 'member');
  };

  return (
    <>
      <ChipBar>
        <PeriodChip required range={period} onRangeChange={(range) => setPeriod({ ...period, ...range })} />
        <PanelFilters filter={filter} onFilter={onFilter} />
      </ChipBar>
      <Divider />
      <QueryView
        query={query}
        empty={
          <EmptyState
            icon="chart-column"
            title={t('organisations.report.empty')}
            message={t('organisations.report.emptyHint')}
          />
        }
      >
        {(rows) => (
          <>
            <SideTotals
              describe={(side) => {
                const ofSide = rows.filter((row) => row.side === side);
                return {
                  label: t(`organisations.report.${side}`),
                  value: formatRupees(wholeRupees(toRupees(sumPaise(ofSide.map(({ value }) => toPaise(value)))))),
                  hint: t('organisations.report.count', { count: sumBy(ofSide, ({ deals }) => deals) }),
                };
              }}
            />
            <Row wrap justify="space-between" style={{ paddingLeft: space.lg, paddingBottom: space.xs }}>
              <Row role="radiogroup" aria-label={t('organisations.report.title')}>
                {TURNOVER_GROUPINGS.map((value) => (
                  <Chip
                    key={value}
                    role="radio"
                    label={t(`organisations.report.by.${value}`)}
                    selected={value === by}
                    onPress={() => setBy(value)}
                  />
                ))}
              </Row>
              <ExportButton asked={asked} rows={rows} />
            </Row>
            <InBatches items={rows}>
              {(shown) => <TurnoverTable by={by} rows={shown} onPressRow={drillInto} />}
            </InBatches>
            <Stack padded>
              <Text variant="caption">{t('organisations.report.method')}</Text>
            </Stack>
          </>
        )}
      </QueryView>
    </>
  );
}
