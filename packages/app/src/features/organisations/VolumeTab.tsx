import type { OpenVolume, PanelFilter } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';
import type { Column } from '#ui';

import { sumBy } from 'es-toolkit';

import { NO_VALUE } from '@tarazu/domain/format';
import { useCommodityName } from '#features/catalogue';
import { useFormat, useT } from '#i18n';
import { useIsOrgAdmin, useOpenVolume } from '#queries/organisations';
import { router } from '#state';
import { EmptyState, Notice, QueryView, Table, Text } from '#ui';
import { SIDES, SideTotals } from './SideTotals';

export function VolumeTab({ onShowTrades }: { onShowTrades: (filter: PanelFilter) => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const commodityName = useCommodityName();
  const isAdmin = useIsOrgAdmin();
  const query = useOpenVolume();

  const columns: Column<OpenVolume>[] = [
    {
      title: t('organisations.commodity'),
      flex: 1.3,
      render: ({ commodityId }) => <Text bold>{commodityName(commodityId)}</Text>,
    },
    { title: t('organisations.volume.trades'), flex: 0.6, align: 'right', render: ({ trades }) => trades },
    ...SIDES.map((side): Column<OpenVolume> => ({
      title: t(`sides.${side}`),
      align: 'right',
      render: (row) => (row[side] > 0 ? format.quantity(row[side], row.unit) : NO_VALUE),
    })),
  ];
  const empty = (
    <EmptyState
      icon="package"
      title={t('organisations.volume.empty')}
      message={t('organisations.volume.emptyHint')}
      action={{ label: t('organisations.volume.goToMarket'), onPress: () => router.open('Market') }}
    />
  );

  return (
    <QueryView query={query} empty={empty}>
      {(rows) => (
        <>
          <SideTotals
            describe={(side) => {
              const total = (unit: OpenVolume['unit']): number =>
                sumBy(rows, (row) => (row.unit === unit ? row[side] : 0));
              return {
                label: t(`organisations.volume.${side}`),
                value: format.quantity(total('quintal'), 'quintal'),
                hint: total('litre') > 0 && `+ ${format.quantity(total('litre'), 'litre')}`,
              };
            }}
          />
          <Table
            alwaysTable
            label={t('organisations.volume.title')}
            columns={columns}
            items={rows}
            keyOf={({ commodityId }) => commodityId}
            onPressItem={({ commodityId }) => onShowTrades({ commodityId })}
          />
          {!isAdmin && <Notice inset message={t('organisations.ownOnly')} />}
        </>
      )}
    </QueryView>
  );
}
