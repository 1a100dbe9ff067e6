import type { PriceSummary } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { View } from 'react-native';

import { localName } from '@tarazu/domain/catalogue';
import { usePlaceName } from '#features/catalogue';
import { AnalysisNotesSection, ForecastSection, OutlookSection } from '#features/content';
import { ClosedNotice, PriceActions } from '#features/prices';
import { joinFacts, useLanguage, useT } from '#i18n';
import { refreshContent } from '#queries/content';
import { refreshPrices, usePriceCharts, usePriceSummary } from '#queries/prices';
import { router, useIsOnline } from '#state';
import { AsOf, Button, FetchTrouble, ListRow, makeStyles, QueryView, Row, Screen, space, useIsWide } from '#ui';
import { writePairs } from '../compare/writePairs';
import { SeeTradesButton } from '../SeeTradesButton';
import { NoPrices } from '../selection/NoPrices';
import { SelectionBar } from '../selection/SelectionBar';
import { Headline } from './Headline';
import { HistorySection } from './HistorySection';
import { PerformanceSection } from './PerformanceSection';
import { PriceChartSection } from './PriceChartSection';

type DetailProps = ScreenProps<'CommodityDetail'>;

const refresh = (): Promise<unknown> => Promise.all([refreshPrices(), refreshContent()]);

function DetailBody({
  params,
  setParams,
  summary,
  isOutdated,
}: DetailProps & { summary: PriceSummary; isOutdated: boolean }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const isWide = useIsWide();
  const { commodityId } = params;
  const language = useLanguage();
  const { spot, mandi } = summary;
  const history = spot && <HistorySection selection={params} subject={summary} />;

  return (
    <View style={isWide && styles.columns}>
      <View style={isWide && styles.main}>
        {spot ? (
          <>
            <View style={isOutdated && styles.outdated}>
              <Headline summary={summary} spot={spot} />
            </View>
            {summary.mandi && <ClosedNotice mandiId={summary.mandi.id} pricedOn={spot.date} />}
            <PriceChartSection selection={params} />
          </>
        ) : (
          <NoPrices selection={params} onChange={setParams} />
        )}
        {isWide && history}
      </View>
      <View style={isWide && styles.aside}>
        <View style={styles.actions}>
          <PriceActions {...params} />
        </View>
        <View style={isOutdated && styles.outdated}>
          {spot && <PerformanceSection summary={summary} spot={spot} />}
        </View>
        {mandi && (
          <ListRow
            icon="store"
            title={t('home.allAt', { mandi: localName(mandi, language) })}
            onPress={() => router.open('Mandi', { mandiId: mandi.id })}
          />
        )}
        <ListRow
          icon="scale"
          title={t('commodity.discovery.title')}
          subtitle={t('commodity.discovery.hint')}
          onPress={() => router.open('PriceDiscovery', { commodityId })}
        />
        {spot && (
          <ListRow
            icon="calendar"
            title={t('commodity.seasonal.title')}
            subtitle={t('commodity.seasonal.hint')}
            onPress={() => router.open('Seasonal', params)}
          />
        )}
        <ForecastSection commodityId={commodityId} />
        {spot && <OutlookSection selection={params} />}
        <AnalysisNotesSection commodityId={commodityId} />
        {!isWide && history}
      </View>
    </View>
  );
}

export default function CommodityDetailScreen({ params, setParams }: DetailProps): ReactElement {
  const t = useT();
  const styles = useStyles();
  const language = useLanguage();
  const placeName = usePlaceName();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const query = usePriceSummary(params, { keepPrevious: true });
  // Asked for beside the summary, so that the chart does not wait out a second round trip.
  usePriceCharts([params], 'recent');
  const summary = query.data;
  const place = summary?.mandi && placeName(summary.mandi.state, summary.mandi.district);

  const buttons = (
    <Row style={isWide && styles.titleButtons}>
      <Button
        grow
        variant="secondary"
        icon="git-compare-arrows"
        label={t('prices.compare')}
        onPress={() => router.open('Compare', { pairs: writePairs([params]) })}
      />
      <SeeTradesButton grow commodityId={params.commodityId} />
    </Row>
  );

  return (
    <Screen
      width="wide"
      title={summary && localName(summary.commodity, language)}
      subtitle={summary && joinFacts(`₹ ${t(`perUnit.${summary.unit}`)}`, place)}
      header={<SelectionBar selection={params} summary={summary} onChange={setParams} />}
      actions={isWide && buttons}
      footer={!isWide && buttons}
      onRefresh={refresh}
    >
      <FetchTrouble query={query} onRetry={refresh} />
      <QueryView query={query}>
        {(data) => (
          <View aria-busy={query.isPlaceholderData}>
            {(!isOnline || query.isError) && <AsOf time={query.dataUpdatedAt} />}
            <DetailBody params={params} setParams={setParams} summary={data} isOutdated={query.isPlaceholderData} />
            <AsOf time={query.dataUpdatedAt} onRefresh={refresh} refreshing={query.isFetching} />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  columns: { flexDirection: 'row' },
  actions: { paddingHorizontal: space.lg, paddingTop: space.md },
  main: { flex: 1 },
  aside: { width: '34%', borderLeftWidth: 1, borderColor: colors.hairline },
  titleButtons: { width: 340, marginTop: space.sm, marginRight: space.md },
  outdated: { opacity: 0.5 },
}));
