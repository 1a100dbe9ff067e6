import type { LatestPrice } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { skipToken, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { MAX_PAGE_SIZE } from '@tarazu/domain/input';
import { api, json } from '#api';
import { Chip, ChipBar, space, Text } from '#ui';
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

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
