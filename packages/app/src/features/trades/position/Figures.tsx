import type { Position } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { Translate } from '#i18n';

import { localName } from '@tarazu/domain/catalogue';
import { formatNumber, formatPercentChange } from '@tarazu/domain/format';
import { percentChange } from '@tarazu/domain/money';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { ProgressBar, Row, Stack, Stat, Text } from '#ui';

export const WEIGHTS = ['wanted', 'agreed', 'delivered', 'pending'] as const;

export function weightName(t: Translate, weight: (typeof WEIGHTS)[number], side: Position['side']): string {
  return t(weight === 'agreed' || weight === 'pending' ? `position.${weight}` : `position.${weight}.${side}`);
}

export function Weights({ position }: { position: Position }): ReactElement {
  const t = useT();
  const { side, deliveredQuantity, wantedQuantity } = position;
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        {WEIGHTS.map((weight) => (
          <Stat
            key={weight}
            size="small"
            align={weight === 'pending' ? 'right' : 'left'}
            label={weightName(t, weight, side)}
            value={formatNumber(position[`${weight}Quantity`])}
          />
        ))}
      </Row>
      <ProgressBar
        label={t(`position.delivered.${side}`)}
        value={wantedQuantity && deliveredQuantity / wantedQuantity}
        hue={side}
      />
    </Stack>
  );
}

/** Buying under the nearby price and selling over it are both good news. */
export function AgainstNearby({
  position: { side, averagePrice, nearby },
}: {
  position: Position;
}): ReactElement | null {
  if (!averagePrice || !nearby) return null;
  const gap = percentChange(nearby.price, averagePrice);
  const tone = gap > 0 === (side === 'sell') ? 'up' : 'down';
  return (
    <Text variant="label" bold tone={gap === 0 ? 'muted' : tone}>
      {formatPercentChange(gap)}
    </Text>
  );
}

/** "Indore · Yesterday" */
export function NearbySource({ position: { nearby } }: { position: Position }): ReactElement {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  return (
    <Text variant="caption" align="right">
      {nearby ? joinFacts(localName(nearby.mandi, language), format.recentDay(nearby.date)) : t('position.noNearby')}
    </Text>
  );
}

export function Prices({ position }: { position: Position }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { side, unit, averagePrice, nearby } = position;
  return (
    <Row align="flex-start">
      {averagePrice !== null && (
        <Stack gap="none">
          <Text variant="caption">{t(`position.average.${side}`)}</Text>
          <Row>
            <Text bold>{format.price(averagePrice, unit)}</Text>
            <AgainstNearby position={position} />
          </Row>
        </Stack>
      )}
      <Stack grow gap="none" align="flex-end">
        <NearbySource position={position} />
        {nearby && <Text>{format.price(nearby.price, unit)}</Text>}
      </Stack>
    </Row>
  );
}
