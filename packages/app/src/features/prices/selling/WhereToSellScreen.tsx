import type { NearbyCrop } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Words } from '#i18n';
import type { Option } from '#ui';

import { useMemo, useState } from 'react';
import { useStore } from '@nanostores/react';
import { uniqBy } from 'es-toolkit';

import { localName } from '@tarazu/domain/catalogue';
import { byNearestMandi, kindOf, NEAR_KM, outletsOf, seriesWithin } from '@tarazu/domain/prices';
import { CommoditySheet } from '#features/catalogue';
import { useWords } from '#i18n';
import { useHome, useNearbyCrop } from '#queries/priceHome';
import { AsOf, ChipBar, EmptyState, FetchTrouble, FilterChip, PickerButton, PickerSheet, QueryView, Screen } from '#ui';
import { varietyName } from '../naming';
import { Ranking } from './Ranking';
import { $sale, basisOf, changeSale, FREIGHT_BASES } from './sale';
import { SaleInputs } from './SaleInputs';

const REACHES_KM = [50, NEAR_KM, 200, 400];

type Kind = Option & { variety: string };

/** The varieties to choose from. The one asked for is first, or else the main one at the nearest mandi. */
function kindsOf(crop: NearbyCrop, withinKm: number, asked: string | undefined, { t, language }: Words): Kind[] {
  const inReach = byNearestMandi(seriesWithin(crop, withinKm)).flat();
  const named = asked === undefined ? [] : [crop.series.find(({ variety }) => variety === asked) ?? { variety: asked }];
  return uniqBy([...named, ...inReach], (one) => kindOf(one, crop)).map((one) => {
    const value = kindOf(one, crop);
    return { value, variety: one.variety ?? '', label: value ? varietyName(one, t, language) : t('prices.sell.plain') };
  });
}

export default function WhereToSellScreen({ params, setParams }: ScreenProps<'WhereToSell'>): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const sale = useStore($sale);
  const home = useHome().data;
  const commodityId = params.commodityId ?? sale.commodityId ?? home?.crops[0]?.commodity.id;
  const [withinKm, setWithinKm] = useState(NEAR_KM);
  const [picking, setPicking] = useState<'commodity' | 'variety' | 'reach'>();
  const query = useNearbyCrop(commodityId, Math.max(withinKm, NEAR_KM));
  const crop = query.data;
  const unit = crop?.unit ?? 'quintal';

  const { kinds, outlets } = useMemo(() => {
    const all = crop ? kindsOf(crop, withinKm, params.variety, words) : [];
    return { kinds: all, outlets: crop && all[0] ? outletsOf(crop, all[0].value, withinKm) : [] };
  }, [crop, withinKm, params.variety, words]);
  const [kind] = kinds;
  const further = REACHES_KM.find((km) => km > withinKm);
  const reachName = (km: number): string => t('prices.sell.within', { km });
  const sheet = (name: typeof picking): { visible: boolean; onClose: () => void } => ({
    visible: picking === name,
    onClose: () => setPicking(undefined),
  });

  return (
    <Screen
      onRefresh={commodityId ? query.refetch : undefined}
      actions={
        <PickerButton
          icon="sliders-horizontal"
          title={t('prices.sell.basis')}
          options={FREIGHT_BASES.map((value) => ({ value, label: t(`prices.sell.bases.${value}`) }))}
          value={basisOf(sale)}
          onChange={(basis) => changeSale({ basis })}
        />
      }
      header={
        <ChipBar>
          <FilterChip
            label={t('catalogue.commodity')}
            value={crop && localName(crop.commodity, language)}
            onPress={() => setPicking('commodity')}
          />
          {kind && (kinds.length > 1 || !!kind.value) && (
            <FilterChip label={t('prices.variety')} value={kind.label} onPress={() => setPicking('variety')} />
          )}
          <FilterChip label={t('prices.sell.reach')} value={reachName(withinKm)} onPress={() => setPicking('reach')} />
        </ChipBar>
      }
    >
      {commodityId ? (
        <>
          <SaleInputs unit={unit} />
          <FetchTrouble query={query} />
          <QueryView query={query}>
            {() =>
              outlets.length > 0 ? (
                <Ranking outlets={outlets} />
              ) : (
                <EmptyState
                  icon="map-pin"
                  title={t('prices.sell.emptyTitle', { km: withinKm })}
                  message={t('prices.sell.emptyMessage')}
                  action={
                    further
                      ? { label: t('prices.sell.further', { km: further }), onPress: () => setWithinKm(further) }
                      : undefined
                  }
                />
              )
            }
          </QueryView>
          <AsOf time={query.dataUpdatedAt} />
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
        {...sheet('commodity')}
        value={commodityId}
        onPick={({ id }) => {
          setParams({ commodityId: id, variety: undefined });
          changeSale({ commodityId: id });
        }}
      />
      <PickerSheet
        {...sheet('variety')}
        title={t('prices.variety')}
        options={kinds}
        value={kind?.value}
        onPick={({ variety }) => setParams({ variety })}
      />
      <PickerSheet
        {...sheet('reach')}
        title={t('prices.sell.reach')}
        options={REACHES_KM.map((value) => ({ value, label: reachName(value) }))}
        value={withinKm}
        onPick={({ value }) => setWithinKm(value)}
      />
    </Screen>
  );
}
