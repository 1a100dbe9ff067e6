import type { ReactElement } from 'react';

import { useState } from 'react';
import { compact } from 'es-toolkit';

import { CALL_CORRECTION_MINUTES, FLAT_PERCENT } from '@tarazu/domain/content';
import { useT } from '#i18n';
import { useTrackRecord } from '#queries/content';
import { Card, IconButton, ProgressBar, Row, Sheet, space, Stack, Stat, Text } from '#ui';

/** Under this many, a good record may well be luck. */
const ENOUGH_TO_JUDGE = 10;

function Tally({ label, right, total }: { label: string; right: number; total: number }): ReactElement {
  const t = useT();
  return (
    <Stack gap="xs" grow>
      <Stat label={label} value={t('content.record.outOf', { right, total })} />
      <ProgressBar label={label} value={right / total} />
    </Stack>
  );
}

/** How the analysts' forecasts have fared, for one commodity or for all. */
export function TrackRecordCard({ commodityId }: { commodityId: string | undefined }): ReactElement | null {
  const t = useT();
  const record = useTrackRecord(commodityId).data;
  const [isExplaining, setExplaining] = useState(false);
  if (!record) return null;

  const { scored, inRange, directionsScored, directionsRight, rangePercent, awaitingPrices } = record;
  const remarks = compact([
    rangePercent === null ? t('content.record.none') : t('content.record.width', { percent: rangePercent }),
    scored > 0 && scored < ENOUGH_TO_JUDGE && t('content.record.tooFew'),
    awaitingPrices > 0 && t('content.record.awaiting', { count: awaitingPrices }),
  ]);

  return (
    <Card>
      <Row>
        <Text variant="label" bold grow>
          {t('content.record.title')}
        </Text>
        <IconButton
          icon="info"
          tone="muted"
          label={t('content.record.how')}
          onPress={() => setExplaining(true)}
          style={{ margin: -space.md }}
        />
      </Row>
      {scored > 0 && (
        <Row gap="lg" align="flex-end">
          <Tally label={t('content.forecast.inRange')} right={inRange} total={scored} />
          {directionsScored > 0 && (
            <Tally label={t('content.forecast.rightDirection')} right={directionsRight} total={directionsScored} />
          )}
        </Row>
      )}
      <Text variant="caption">{remarks.join(' ')}</Text>
      <Sheet visible={isExplaining} title={t('content.record.how')} onClose={() => setExplaining(false)}>
        <Text>{t('content.record.howLevel')}</Text>
        <Text>{t('content.record.howDirection', { percent: FLAT_PERCENT })}</Text>
        <Text>{t('content.record.howLocked', { minutes: CALL_CORRECTION_MINUTES })}</Text>
        <Text tone="muted">{t('content.record.caution')}</Text>
      </Sheet>
    </Card>
  );
}
