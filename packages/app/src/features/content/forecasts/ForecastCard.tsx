import type { ForecastTeaser } from '@tarazu/domain/content';
import type { ReactElement } from 'react';

import { useFormat, useT } from '#i18n';
import { hasEnded } from '#queries/content';
import { Card, Divider, Icon, Row, Stack, Text } from '#ui';
import { DirectionLabel } from './DirectionLabel';
import { ForecastStatus } from './ForecastStatus';
import { formatRange } from './formatRange';
import { RangeLine } from './RangeLine';

interface ForecastCardProps {
  forecast: ForecastTeaser;
  /** Its commodity, where the screen does not already say. */
  topic?: string;
  /** Adds the forecast's title as a way into its reasoning. */
  onPress?: () => void;
}

export function ForecastCard({ forecast, topic, onPress }: ForecastCardProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { forecastDirection, forecastLow, forecastHigh } = forecast;
  const due = { unit: t(`perUnit.${forecast.unit}`), day: format.day(forecast.dueOn) };

  return (
    <Card onPress={onPress}>
      <Stack gap="none">
        <Row wrap>
          {!!topic && <Text bold>{topic}</Text>}
          <DirectionLabel direction={forecastDirection} />
          <Text variant="micro">
            {format.dayOf(forecast.publishedAt)} · {t('content.forecast.horizon', { count: forecast.horizonDays })}
          </Text>
        </Row>
        <Text variant="title">{formatRange(forecastLow, forecastHigh)}</Text>
        <Text variant="caption">{t(hasEnded(forecast) ? 'content.forecast.wasDue' : 'content.forecast.due', due)}</Text>
      </Stack>
      <RangeLine low={forecastLow} high={forecastHigh} start={forecast.startLevel} end={forecast.score?.endLevel} />
      <ForecastStatus forecast={forecast} />
      {onPress && !!forecast.title && (
        <>
          <Divider />
          <Row>
            <Text variant="label" numberOfLines={2} grow>
              {forecast.title}
            </Text>
            <Icon name="chevron-right" size={18} />
          </Row>
        </>
      )}
    </Card>
  );
}
