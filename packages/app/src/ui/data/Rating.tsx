import type { Trader } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { range } from 'es-toolkit';

import { formatRating, MAX_STARS, shareFulfilled } from '@tarazu/domain/trades';
import { joinFacts, useT } from '#i18n';
import { Icon } from '../Icon';
import { Row } from '../layout/Stack';
import { Text } from '../Text';

const DOUBTFUL_BELOW_PERCENT = 90;

/** "4.0 (12)" beside a star, or "New". Then the share of deals fulfilled, beside a handshake. */
export function Rating({ of: trader }: { of: Trader | Pick<Trader, 'ratingAvg' | 'ratingCount'> }): ReactElement {
  const t = useT();
  const { ratingAvg, ratingCount } = trader;
  const percent = 'dealsFailed' in trader ? shareFulfilled(trader) : null;
  const shareTone = (percent ?? 100) < DOUBTFUL_BELOW_PERCENT ? 'warning' : 'muted';
  const average = formatRating(ratingAvg);
  const isNew = ratingCount === 0;
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={joinFacts(
        isNew ? t('trades.rating.none') : t('trades.rating.spoken', { average, count: ratingCount }),
        percent !== null && t('deals.trackRecord.spoken', { percent }),
      )}
    >
      {!isNew && <Icon name="star" size={12} tone="strong" filled />}
      <Text variant="caption" tone={isNew ? 'accent' : 'strong'} bold>
        {isNew ? t('trades.rating.new') : average}
      </Text>
      {!isNew && <Text variant="caption">({ratingCount})</Text>}
      {percent !== null && (
        <>
          <Icon name="handshake" size={14} tone={shareTone} />
          <Text variant="caption" tone={shareTone}>
            {percent}%
          </Text>
        </>
      )}
    </Row>
  );
}

export function Stars({ count, size = 14 }: { count: number; size?: number }): ReactElement {
  const t = useT();
  return (
    <Row gap="xs" accessible role="img" aria-label={t('trades.rating.stars', { count })}>
      {range(MAX_STARS).map((index) => (
        <Icon key={index} name="star" size={size} tone={index < count ? 'accent' : 'muted'} filled={index < count} />
      ))}
    </Row>
  );
}
