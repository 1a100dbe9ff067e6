import type { Rupees } from '@tarazu/domain/money';
import type { ReactElement } from 'react';

import { useWindowDimensions } from 'react-native';

import { formatRupees, NO_VALUE } from '@tarazu/domain/format';
import { Row, space, Stat } from '#ui';

interface NamedPrice {
  label: string;
  rupees: Rupees | null;
  hint: string;
}

const LARGE_CHARACTER_WIDTH = 15.5;

/** Two prices of equal standing, side by side. If either is too long for large type, both are set smaller. */
export function TwoPrices({ prices }: { prices: [NamedPrice, NamedPrice] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const stats = prices.map(({ rupees, ...words }) => ({
    ...words,
    value: rupees === null ? NO_VALUE : formatRupees(rupees),
  }));
  const room = width / 2 - space.lg - space.sm;
  const fitsLarge = stats.every(({ value }) => value.length * LARGE_CHARACTER_WIDTH * fontScale <= room);

  return (
    <Row grow align="flex-start">
      {stats.map((stat) => (
        <Stat key={stat.label} {...stat} grow size={fitsLarge ? 'large' : 'regular'} />
      ))}
    </Row>
  );
}
