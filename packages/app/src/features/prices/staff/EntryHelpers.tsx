import type { Day } from '@tarazu/domain/days';
import type { LatestPrice, PriceSelection } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { skipToken, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { api, json } from '../../../api';
import { useFormat, useT } from '../../../i18n';
import { Chip, ChipBar, space, Text, useDebounced } from '../../../ui';
import { PRICES_KEY } from '../queries';

/** What a mandi has reported before, most recent first. */
export function useMandiSeries(mandiId: string | undefined): LatestPrice[] {
  const { data } = useQuery({
    queryKey: [...PRICES_KEY, 'mandi-series', mandiId],
    queryFn: mandiId ? () => json(api.prices.latest.$get({ query: { mandiId, limit: MAX_PAGE_SIZE } })) : skipToken,
  });
  return data?.items ?? [];
}

interface SeriesChipsProps {
  title: string;
  series: LatestPrice[];
  labelOf: (series: LatestPrice) => string;
  onPick: (series: LatestPrice) => void;
}

export function SeriesChips({ title, series, labelOf, onPick }: SeriesChipsProps): ReactElement | null {
  if (series.length === 0) return null;
  return (
    <View>
      <Text variant="caption">{title}</Text>
      <View style={styles.edgeToEdge}>
        <ChipBar>
          {series.map((one) => (
            <Chip key={one.id} label={labelOf(one)} onPress={() => onPick(one)} />
          ))}
        </ChipBar>
      </View>
    </View>
  );
}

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

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
