import type { TradeSide } from '@tarazu/domain/trades';
import type { ComponentProps, ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { Card, Row, Stat } from '#ui';

export const SIDES: TradeSide[] = ['buy', 'sell'];

/** One figure for buying and one for selling, which are never netted. */
export function SideTotals({ describe }: { describe: (side: TradeSide) => ComponentProps<typeof Stat> }): ReactElement {
  return (
    <Row padded wrap align="stretch">
      {SIDES.map((side) => (
        <Card key={side} rail={side} style={styles.card}>
          <Stat {...describe(side)} />
        </Card>
      ))}
    </Row>
  );
}

// Side by side while they fit; sums in crores get a line each.
const styles = StyleSheet.create({ card: { flexGrow: 1, minWidth: '45%' } });
