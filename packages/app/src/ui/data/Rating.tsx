import type { Trader } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { range } from 'es-toolkit';

import { formatRating, MAX_STARS } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { Icon } from '../Icon';
import { Row } from '../layout/Stack';
import { Text } from '../Text';

/** "4.0 (12)" beside a star, or "New". */
export function Rating({
  of: { ratingAvg, ratingCount },
}: {
  of: Pick<Trader, 'ratingAvg' | 'ratingCount'>;
}): ReactElement {
  const t = useT();
  const average = formatRating(ratingAvg);
  const isNew = ratingCount === 0;
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={isNew ? t('trades.rating.none') : t('trades.rating.spoken', { average, count: ratingCount })}
    >
      {!isNew && <Icon name="star" size={12} tone="strong" filled />}
      <Text variant="caption" tone={isNew ? 'accent' : 'strong'} bold>
        {isNew ? t('trades.rating.new') : average}
      </Text>
      {!isNew && <Text variant="caption">({ratingCount})</Text>}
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
