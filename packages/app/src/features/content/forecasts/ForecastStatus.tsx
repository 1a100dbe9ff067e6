import type { ForecastTeaser } from '@tarazu/domain/content';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { hasEnded } from '#queries/content';
import { Badge, Row } from '#ui';

function Verdict({ isRight, label }: { isRight: boolean; label: string }): ReactElement {
  return <Badge label={label} hue={isRight ? 'up' : 'down'} icon={isRight ? 'check' : 'x'} />;
}

/** What has become of a forecast. Nothing shows while it is simply running. */
export function ForecastStatus({ forecast }: { forecast: ForecastTeaser }): ReactElement | null {
  const t = useT();
  const { score, published } = forecast;
  const isDirectionRight = score?.actualDirection === forecast.forecastDirection;
  if (published && !hasEnded(forecast)) return null;
  return (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      {!published && <Badge hue="warning" label={t('content.forecast.withdrawn')} />}
      {hasEnded(forecast) && !score && <Badge icon="clock" label={t('content.forecast.awaitingPrices')} />}
      {score && (
        <Verdict
          isRight={score.inRange}
          label={t(score.inRange ? 'content.forecast.inRange' : 'content.forecast.outOfRange')}
        />
      )}
      {score?.actualDirection && (
        <Verdict
          isRight={isDirectionRight}
          label={t(isDirectionRight ? 'content.forecast.rightDirection' : 'content.forecast.wrongDirection')}
        />
      )}
    </Row>
  );
}
