import type { Day } from '@tarazu/domain/days';
import type { PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useQuery } from '@tanstack/react-query';

import { api, json } from '#api';
import { useFormat, useT } from '#i18n';
import { Text, useDebounced } from '#ui';
import { PRICES_KEY } from '../queries';

/** The price that the new one follows, or replaces, which is the best check on a slip of the finger. */
export function PreviousPrice({
  date,
  variety,
  ...series
}: Required<PriceSelection> & { date: Day }): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const query = { ...series, variety: useDebounced(variety), to: date, limit: 1 };
  const { data } = useQuery({
    queryKey: [...PRICES_KEY, 'previous', query],
    queryFn: () => json(api.prices.$get({ query })),
  });
  if (!data) return null;

  const [previous] = data.items;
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
