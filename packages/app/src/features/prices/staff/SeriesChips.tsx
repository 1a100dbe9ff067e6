import type { LatestPrice } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { Chip, ChipBar, space, Text } from '#ui';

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
