import type { Rupees } from '@tarazu/domain/money';
import type { ReactElement } from 'react';
import type { TextProps } from '../Text';

import { StyleSheet, View } from 'react-native';

import { formatPercentChange, formatRupeeChange, NO_VALUE } from '@tarazu/domain/format';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface PriceChangeProps {
  rupees?: Rupees | null;
  percent?: number | null;
  variant?: TextProps['variant'];
}

/** A rise or fall, told by sign, arrow and colour alike: "+₹50", "+2.17%" or both. With neither it is a dash. */
export function PriceChange({ rupees, percent, variant = 'label' }: PriceChangeProps): ReactElement {
  const amount = rupees ?? percent;
  const inRupees = rupees == null ? undefined : formatRupeeChange(rupees);
  const inPercent = percent == null ? undefined : formatPercentChange(percent);
  const text = inRupees && inPercent ? `${inRupees} (${inPercent})` : (inRupees ?? inPercent ?? NO_VALUE);
  if (!amount)
    return (
      <Text variant={variant} tone="muted">
        {text}
      </Text>
    );

  const direction = amount > 0 ? 'up' : 'down';
  return (
    <View style={styles.change}>
      <Icon name={`arrow-${direction}`} size={14} tone={direction} />
      <Text variant={variant} tone={direction}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ change: { flexDirection: 'row', alignItems: 'center', gap: 2 } });
