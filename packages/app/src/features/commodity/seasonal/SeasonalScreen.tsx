import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useMemo } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { splitIntoSeasons, steadyLine } from '@tarazu/domain/compare';
import { selectionKey } from '@tarazu/domain/prices';
import { namesOf } from '#features/prices';
import { joinFacts, useLanguage, useT } from '#i18n';
import { refreshPrices, usePriceSummary } from '#queries/prices';
import { AsOf, FetchTrouble, QueryView, Screen } from '#ui';
import { AwaitingPrices } from '../chart/AwaitingPrices';
import { useChartPrices } from '../chart/useChartPrices';
import { NoPrices } from '../selection/NoPrices';
import { SelectionBar } from '../selection/SelectionBar';
import { Seasons } from './Seasons';

export default function SeasonalScreen({ params, setParams }: ScreenProps<'Seasonal'>): ReactElement {
  const t = useT();
  const language = useLanguage();
  const query = usePriceSummary(params, { keepPrevious: true });
  const summary = query.data;
  const {
    charts: [chart],
    unreachable,
    updatedAt,
    earlier,
  } = useChartPrices([params], true);

  const { mandiId } = params;
  const line = useMemo(() => chart && steadyLine(chart, { mandiId }), [chart, mandiId]);
  const seasons = useMemo(() => line && splitIntoSeasons(line), [line]);
  const leadVariety = summary && namesOf({ ...summary, ...line }, t, language).variety;
  const measure = leadVariety ?? t(mandiId ? 'commodity.modal' : 'commodity.level');

  return (
    <Screen
      subtitle={summary && joinFacts(localName(summary.commodity, language), measure, t(`perUnit.${summary.unit}`))}
      header={<SelectionBar selection={params} summary={summary} onChange={setParams} />}
      onRefresh={refreshPrices}
    >
      <FetchTrouble query={query} onRetry={refreshPrices} />
      <QueryView query={query}>
        {() => {
          if (!seasons) return <AwaitingPrices unreachable={unreachable} />;
          if (seasons.length === 0) return <NoPrices selection={params} onChange={setParams} />;
          return <Seasons key={selectionKey(params)} seasons={seasons} earlier={earlier} />;
        }}
      </QueryView>
      <AsOf time={updatedAt} onRefresh={refreshPrices} />
    </Screen>
  );
}
