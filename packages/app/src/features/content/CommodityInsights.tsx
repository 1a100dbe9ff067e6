import type { AnalysisKind } from '@tarazu/domain/content';
import type { ReactElement } from 'react';

import { isStaff } from '#features';
import { useT } from '#i18n';
import { useAnalyses, useLatestForecast, useTrackRecord } from '#queries/content';
import { router, useUser } from '#state';
import { Button, IconButton, QueryView, Row, Section, Skeleton, SkeletonRows, space } from '#ui';
import { ForecastCard } from './forecasts/ForecastCard';
import { TrackRecordCard } from './forecasts/TrackRecordCard';
import { EDITORS } from './staff/editors';
import { TeaserRow } from './TeaserRow';

const NOTES_SHOWN = 3;

const open = (analysisId: string): void => router.open('AnalysisDetail', { analysisId });

interface SectionActionsProps {
  kind: AnalysisKind;
  commodityId: string;
  hasMore: boolean;
}

function SectionActions({ kind, commodityId, hasMore }: SectionActionsProps): ReactElement {
  const t = useT();
  const user = useUser();
  return (
    <Row gap="none" style={{ marginRight: -space.sm }}>
      {hasMore && (
        <Button
          variant="plain"
          compact
          label={t('common.seeAll')}
          onPress={() => router.open('Analyses', { commodityId, kind })}
        />
      )}
      {isStaff(user) && (
        <IconButton
          icon="plus"
          tone="accent"
          label={t(`content.staff.new.${kind}`)}
          onPress={() => router.open(EDITORS[kind], { commodityId })}
        />
      )}
    </Row>
  );
}

/** For Commodity Detail: the analysts' latest forecast, and how their earlier ones fared. */
export function ForecastSection({ commodityId }: { commodityId: string }): ReactElement | null {
  const canWrite = isStaff(useUser());
  const t = useT();
  const latest = useLatestForecast(commodityId);
  const record = useTrackRecord(commodityId);
  // The record shows even when every forecast has been withdrawn.
  const hasAny = !!latest.data || !!record.data?.scored;
  if (!hasAny && !canWrite) return null;
  return (
    <Section
      padded
      title={t('content.forecast.sectionTitle')}
      hint={latest.data === null ? t('content.forecast.none') : undefined}
      action={<SectionActions kind="forecast" commodityId={commodityId} hasMore={hasAny} />}
    >
      <QueryView query={latest} skeleton={<Skeleton height={140} />}>
        {(forecast) => forecast && <ForecastCard forecast={forecast} onPress={() => open(forecast.id)} />}
      </QueryView>
      {hasAny && <TrackRecordCard commodityId={commodityId} />}
    </Section>
  );
}

/** For Commodity Detail: the newest notes on its fundamentals. */
export function AnalysisNotesSection({ commodityId }: { commodityId: string }): ReactElement | null {
  const canWrite = isStaff(useUser());
  const t = useT();
  const notes = useAnalyses({ kind: 'fundamental', commodityId, limit: NOTES_SHOWN });
  if (!notes.data?.length && !canWrite) return null;
  return (
    <Section
      title={t('content.kindLists.fundamental')}
      hint={notes.data?.length === 0 ? t('content.analyses.none.fundamental') : undefined}
      action={<SectionActions kind="fundamental" commodityId={commodityId} hasMore={notes.hasNextPage} />}
    >
      <QueryView query={notes} skeleton={<SkeletonRows count={1} />}>
        {(teasers) => teasers.map((note) => <TeaserRow key={note.id} teaser={note} onPress={() => open(note.id)} />)}
      </QueryView>
    </Section>
  );
}
