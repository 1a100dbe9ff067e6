import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';
import { useStore } from '@nanostores/react';
import { compact, uniq } from 'es-toolkit';

import { stateField } from '@tarazu/domain/places';
import { standardUnit } from '@tarazu/domain/units';
import { CommoditySheet, StateSheet, useCommodity, useCommodityName, usePlaceName } from '#features/catalogue';
import { useT } from '#i18n';
import { useRecentMandis } from '#queries/prices';
import { useUser } from '#state';
import { AsOf, ChipBar, EmptyState, FilterChip, PickerChip, QueryView, Screen } from '#ui';
import { Ranking } from './Ranking';
import { $sale, changeSale } from './sale';
import { SaleInputs } from './SaleInputs';

export default function WhereToSellScreen({ params, setParams }: ScreenProps<'WhereToSell'>): ReactElement {
  const t = useT();
  const user = useUser();
  const commodityName = useCommodityName();
  const placeName = usePlaceName();
  const sale = useStore($sale);
  const commodityId = params.commodityId ?? sale.commodityId;
  const state = sale.state ?? stateField.safeParse(user.state).data;
  const unit = standardUnit(useCommodity(commodityId)?.unit ?? 'quintal');
  const [variety, setVariety] = useState<string>();
  const [picking, setPicking] = useState<'commodity' | 'state'>();

  const mandis = useRecentMandis(commodityId, state, variety);
  const ofAllVarieties = useRecentMandis(commodityId, state).data ?? [];
  const varieties = compact(uniq(ofAllVarieties.flatMap((mandi) => mandi.varieties))).sort();

  const close = (): void => setPicking(undefined);
  const choose = (choice: { commodityId: string } | { state: State }): void => {
    if ('commodityId' in choice) setParams(choice);
    changeSale(choice);
    setVariety(undefined);
  };

  return (
    <Screen
      onRefresh={commodityId ? mandis.refetch : undefined}
      header={
        <ChipBar>
          <FilterChip
            label={t('catalogue.commodity')}
            value={commodityId && commodityName(commodityId)}
            onPress={() => setPicking('commodity')}
          />
          <FilterChip label={t('catalogue.state')} value={placeName(state)} onPress={() => setPicking('state')} />
          {varieties.length > 1 && (
            <PickerChip
              label={t('prices.variety')}
              options={varieties.map((value) => ({ value, label: value }))}
              value={variety}
              onChange={setVariety}
            />
          )}
        </ChipBar>
      }
    >
      {commodityId ? (
        <>
          <SaleInputs unit={unit} />
          <QueryView
            query={mandis}
            empty={
              <EmptyState
                icon="map-pin"
                title={t('prices.sell.emptyTitle')}
                message={t('prices.sell.emptyMessage')}
                action={{ label: t('prices.sell.otherState'), onPress: () => setPicking('state') }}
              />
            }
          >
            {(items) => <Ranking commodityId={commodityId} unit={unit} mandis={items} />}
          </QueryView>
          <AsOf time={mandis.dataUpdatedAt} />
        </>
      ) : (
        <EmptyState
          icon="truck"
          title={t('prices.sell.startTitle')}
          message={t('prices.sell.hint')}
          action={{ label: t('prices.sell.choose'), onPress: () => setPicking('commodity') }}
        />
      )}
      <CommoditySheet
        visible={picking === 'commodity'}
        value={commodityId}
        onPick={({ id }) => choose({ commodityId: id })}
        onClose={close}
      />
      <StateSheet
        visible={picking === 'state'}
        value={state}
        onPick={(picked) => choose({ state: picked })}
        onClose={close}
      />
    </Screen>
  );
}
