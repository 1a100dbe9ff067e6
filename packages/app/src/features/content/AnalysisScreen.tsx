import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useCommodityName } from '#features/catalogue';
import { useT } from '#i18n';
import { useAnalysis } from '#queries/content';
import { router } from '#state';
import { Button, Divider, Notice, QueryView, Screen } from '#ui';
import { Article, ArticleActions } from './Article';
import { ForecastCard } from './forecasts/ForecastCard';
import { TrackRecordCard } from './forecasts/TrackRecordCard';
import { EDITORS, isEditable } from './staff/editors';

export default function AnalysisScreen({ params: { analysisId } }: ScreenProps<'AnalysisDetail'>): ReactElement {
  const t = useT();
  const commodityName = useCommodityName();
  const query = useAnalysis(analysisId);
  const { data } = query;

  return (
    <Screen
      padded
      title={data && t(`content.kinds.${data.kind}`)}
      onRefresh={query.refetch}
      actions={
        data && (
          <ArticleActions
            writing={data}
            path={`analyses/${analysisId}`}
            onEdit={isEditable(data) ? () => router.open(EDITORS[data.kind], { analysisId }) : undefined}
          />
        )
      }
    >
      <QueryView query={query}>
        {(analysis) => (
          <>
            <Article writing={analysis} topic={commodityName(analysis.commodityId)}>
              {!analysis.published && (
                <Notice
                  kind="warning"
                  icon="eye-off"
                  message={t(
                    analysis.kind === 'forecast' ? 'content.forecast.withdrawnNotice' : 'content.onlyStaffSee',
                  )}
                />
              )}
              {analysis.kind === 'forecast' ? <ForecastCard forecast={analysis} /> : <Divider />}
            </Article>
            {analysis.kind === 'forecast' && <TrackRecordCard commodityId={analysis.commodityId} />}
            <Button
              variant="secondary"
              icon="chart-line"
              label={t('content.seePrices')}
              onPress={() => router.open('CommodityDetail', { commodityId: analysis.commodityId })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
