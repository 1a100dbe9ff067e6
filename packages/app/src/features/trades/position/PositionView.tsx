import type { Position, PositionScope, TradeSide } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { Column } from '#ui';

import { pick } from 'es-toolkit';

import { formatRupees, NO_VALUE } from '@tarazu/domain/format';
import { UNITS, unitsConvert } from '@tarazu/domain/units';
import { useCommodityName } from '#features/catalogue';
import { useFormat, useT } from '#i18n';
import { usePosition } from '#queries/position';
import { router } from '#state';
import {
  ChipBar,
  Divider,
  EmptyState,
  FetchTrouble,
  ListRow,
  PeriodChip,
  PickerChip,
  QueryView,
  Row,
  Section,
  Stack,
  Table,
  Text,
} from '#ui';
import { AgainstNearby, NearbySource, Prices, weightName, WEIGHTS, Weights } from './Figures';
import { $positionPeriod, $positionUnit, usePositionQuery } from './filter';

function SideTable({
  side,
  positions,
  scope,
}: {
  side: TradeSide;
  positions: Position[];
  scope: PositionScope;
}): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const commodityName = useCommodityName();
  const open = ({ commodityId }: Position): void => router.open('PositionDeals', { commodityId, side, scope });
  if (positions.length === 0) return null;

  const figure = (title: string, render: Column<Position>['render'], flex = 1): Column<Position> => ({
    title,
    render,
    flex,
    align: 'right',
  });
  const columns: Column<Position>[] = [
    {
      title: t('position.commodity'),
      flex: 1.3,
      render: ({ commodityId }) => <Text bold>{commodityName(commodityId)}</Text>,
    },
    ...WEIGHTS.map((weight) =>
      figure(weightName(t, weight, side), (row) => format.quantity(row[`${weight}Quantity`], row.unit)),
    ),
    figure(t(`position.payable.${side}`), ({ payable }) => formatRupees(payable), 1.5),
    figure(
      t(`position.average.${side}`),
      (row) => (
        <Stack gap="none" align="flex-end">
          <Text>{row.averagePrice === null ? NO_VALUE : format.price(row.averagePrice, row.unit)}</Text>
          <AgainstNearby position={row} />
        </Stack>
      ),
      1.4,
    ),
    figure(
      t('position.nearby'),
      (row) => (
        <Stack grow gap="none" align="flex-end">
          {row.nearby && <Text>{format.price(row.nearby.price, row.unit)}</Text>}
          <NearbySource position={row} />
        </Stack>
      ),
      1.6,
    ),
  ];

  return (
    <Section title={t(`position.sides.${side}`)}>
      <Table
        label={t(`position.sides.${side}`)}
        columns={columns}
        items={positions}
        keyOf={({ commodityId }) => commodityId}
        onPressItem={open}
        renderNarrow={(position) => (
          <ListRow
            chevron={false}
            onPress={() => open(position)}
            title={
              <Stack gap="sm">
                <Row>
                  <Text variant="heading" grow>
                    {commodityName(position.commodityId)}
                  </Text>
                  <Text variant="caption">{t(`units.${position.unit}`)}</Text>
                </Row>
                <Weights position={position} />
                <Prices position={position} />
              </Stack>
            }
          />
        )}
      />
    </Section>
  );
}

/** A trader's or an organisation's position, for a screen that scrolls. */
export function PositionView({ scope }: { scope: PositionScope }): ReactElement {
  const t = useT();
  const filter = usePositionQuery(scope);
  const query = usePosition(filter);
  const units = UNITS.filter((unit) => unitsConvert(unit, 'quintal'));
  return (
    <>
      <ChipBar>
        <PeriodChip required range={pick(filter, ['from', 'to'])} onRangeChange={$positionPeriod.set} />
        <PickerChip
          label={t('trades.terms.unit')}
          options={units.map((value) => ({ value, label: t(`units.${value}`) }))}
          value={filter.unit}
          onChange={(unit) => $positionUnit.set(unit ?? null)}
        />
      </ChipBar>
      <Divider />
      <FetchTrouble query={query} />
      <QueryView
        query={query}
        empty={<EmptyState icon="package" title={t('position.empty')} message={t('position.emptyHint')} />}
      >
        {(positions) => (
          <>
            {(['buy', 'sell'] as const).map((side) => (
              <SideTable
                key={side}
                side={side}
                scope={scope}
                positions={positions.filter((row) => row.side === side)}
              />
            ))}
            <Stack padded>
              <Text variant="caption">{t('position.method')}</Text>
            </Stack>
          </>
        )}
      </QueryView>
    </>
  );
}
