import type { AnalysisTeaser } from '@tarazu/domain/content';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { StyleSheet, View } from 'react-native';

import { CommodityChip, useCommodityName } from '#features/catalogue';
import { useT } from '#i18n';
import { refreshContent, useAnalyses } from '#queries/content';
import { router } from '#state';
import { ChipBar, EmptyState, PagedList, Screen, space } from '#ui';
import { ForecastCard } from './forecasts/ForecastCard';
import { TrackRecordCard } from './forecasts/TrackRecordCard';
import { KindSegments } from './KindSegments';
import { TeaserRow } from './TeaserRow';

export default function AnalysesScreen({ params, setParams }: ScreenProps<'Analyses'>): ReactElement {
  const t = useT();
  const commodityName = useCommodityName();
  const { commodityId } = params;
  const kind = params.kind === 'fundamental' ? 'fundamental' : 'forecast';
  const analyses = useAnalyses({ kind, commodityId });

  const renderAnalysis = (analysis: AnalysisTeaser): ReactElement => {
    const topic = commodityId ? undefined : commodityName(analysis.commodityId);
    const open = (): void => router.open('AnalysisDetail', { analysisId: analysis.id });
    if (analysis.kind === 'fundamental') return <TeaserRow teaser={analysis} topic={topic} onPress={open} />;
    return (
      <View style={styles.card}>
        <ForecastCard forecast={analysis} topic={topic} onPress={open} />
      </View>
    );
  };

  return (
    <Screen
      scroll={false}
      header={
        <>
          <KindSegments value={kind} onChange={(chosen) => setParams({ kind: chosen })} />
          <ChipBar>
            <CommodityChip value={commodityId} onChange={(chosen) => setParams({ commodityId: chosen })} />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={analyses}
        keyOf={(analysis) => analysis.id}
        renderItem={renderAnalysis}
        onRefresh={refreshContent}
        header={
          kind === 'forecast' &&
          !!analyses.data?.length && (
            <View style={styles.card}>
              <TrackRecordCard commodityId={commodityId} />
            </View>
          )
        }
        empty={
          <EmptyState
            icon="target"
            title={t(`content.analyses.none.${kind}`)}
            message={t('content.analyses.noneMessage')}
            action={
              commodityId
                ? { label: t('content.analyses.allCommodities'), onPress: () => setParams({ commodityId: undefined }) }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: space.lg, paddingTop: space.md } });
