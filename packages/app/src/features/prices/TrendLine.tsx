import type { PricePin } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { PERIOD_DAYS } from '@tarazu/domain/prices';
import { useTheme } from '#ui';

const WIDTH = 52;
const HEIGHT = 20;
const DOT_RADIUS = 2.5;

/** Up to a month of prices. It is grey, so that it never contradicts the colour of the day's change beside it. */
export function TrendLine({ days, prices }: PricePin['trend']): ReactElement {
  const { colors, tones } = useTheme();
  const high = Math.max(...prices);
  const range = high - Math.min(...prices);
  const lastDay = days.at(-1) ?? 0;
  const length = Math.max(lastDay - (days[0] ?? 0), PERIOD_DAYS.week);
  const inside = (share: number, length: number): number => DOT_RADIUS + share * (length - 2 * DOT_RADIUS);
  const points = prices.map((price, index) => ({
    cx: inside(1 - (lastDay - (days[index] ?? lastDay)) / length, WIDTH),
    cy: inside(range === 0 ? 0.5 : (high - price) / range, HEIGHT),
  }));

  return (
    <View aria-hidden testID="trend-line">
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
          fill="none"
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {points.length > 0 && <Circle {...points.at(-1)} r={DOT_RADIUS} fill={tones.strong} />}
      </Svg>
    </View>
  );
}
