import type { Outlook } from '@tarazu/domain/outlooks';
import type { ReactElement } from 'react';

import { hasHorizonPassed } from '@tarazu/domain/content';
import { useT } from '#i18n';
import { useOutlooks } from '#queries/content';
import { Chip, Field, Row, space } from '#ui';
import { formatRange } from '../forecasts/formatRange';

/** Offers an analyst the all-India outlooks as a first draft of a forecast. */
export function OutlookStarters({
  commodityId,
  onPick,
}: {
  commodityId: string;
  onPick: (outlook: Outlook) => void;
}): ReactElement | null {
  const t = useT();
  const outlooks = useOutlooks({ commodityId }).data?.filter(
    ({ targetDate }) => !hasHorizonPassed(targetDate, new Date()),
  );
  if (!outlooks?.length) return null;
  return (
    <Field label={t('content.outlook.startFrom')}>
      <Row wrap gap="none" role="group" aria-label={t('content.outlook.startFrom')} style={{ columnGap: space.sm }}>
        {outlooks.map((outlook) => (
          <Chip
            key={outlook.horizonDays}
            icon="calculator"
            label={`${t('content.outlook.ahead', { count: outlook.horizonDays })}: ${formatRange(outlook.low, outlook.high)}`}
            onPress={() => onPick(outlook)}
          />
        ))}
      </Row>
    </Field>
  );
}
