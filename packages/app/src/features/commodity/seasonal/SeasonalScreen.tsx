import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useMemo } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { splitIntoSeasons } from '@tarazu/domain/compare';
import { selectionKey } from '@tarazu/domain/prices';
import { joinFacts, useLanguage, useT } from '#i18n';
import { refreshPrices, usePriceSummary } from '#queries/prices';
import { AsOf, QueryView, Screen } from '#ui';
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

  // Across mandis the level shows a season's shape, where the spot would show which mandis reported.
  const measure = params.mandiId ? 'modal' : 'level';
  const seasons = useMemo(
    () => chart && splitIntoSeasons({ days: chart.days, values: chart[measure] }),
    [chart, measure],
  );

  return (
    <Screen
      subtitle={
        summary &&
        joinFacts(localName(summary.commodity, language), t(`commodity.${measure}`), t(`perUnit.${summary.unit}`))
      }
      header={<SelectionBar selection={params} summary={summary} onChange={setParams} />}
      onRefresh={refreshPrices}
    >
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
