import type { Day } from '@tarazu/domain/days';
import type { PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useFormat, useT } from '#i18n';
import { usePreviousPrice } from '#queries/priceEntries';
import { Text, useDebounced } from '#ui';

/** The price that the new one follows, or replaces, which is the best check on a slip of the finger. */
export function PreviousPrice({
  date,
  variety,
  ...series
}: Required<PriceSelection> & { date: Day }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const previous = usePreviousPrice({ ...series, variety: useDebounced(variety) }, date);
  if (previous === undefined) return null;
  if (!previous) return <Text variant="caption">{t('prices.entry.first')}</Text>;
  const price = format.price(previous.modalPrice, previous.unit);
  return previous.date === date ? (
    <Text variant="caption" tone="warning">
      {t('prices.entry.replaces', { price })}
    </Text>
  ) : (
    <Text variant="caption">{t('prices.entry.previous', { price, day: format.recentDay(previous.date) })}</Text>
  );
}
