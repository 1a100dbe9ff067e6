import type { Rupees } from '@tarazu/domain/money';
import type { ReactElement } from 'react';
import type { Theme } from '#ui';

import { StyleSheet, View } from 'react-native';

import { formatRupees, NO_VALUE } from '@tarazu/domain/format';
import { Row, space, Text } from '#ui';

export interface ReadoutFigure {
  label: string;
  rupees: Rupees | undefined;
  /** That of its line, which makes the readout the chart's legend too. */
  color?: string;
}

/** The colour of the first, second, third or fourth of several lines. */
export function lineColor({ colors }: Theme, index: number): string {
  return [colors.accent, colors.buy, colors.warning][index] ?? colors.strong;
}

export function LineKey({ color }: { color: string }): ReactElement {
  return <View style={[styles.key, { backgroundColor: color }]} />;
}

/** One day's figures. It keeps its height, so that the chart under it stays put as the crosshair moves. */
export function Readout({
  day,
  note,
  figures = [],
}: {
  day: string;
  note?: string;
  figures?: ReadoutFigure[];
}): ReactElement {
  return (
    <View testID="readout" style={styles.readout}>
      <Row>
        <Text variant="caption" tone="strong" bold style={styles.whole}>
          {day}
        </Text>
        <Text variant="micro" align="right" numberOfLines={1} grow>
          {note}
        </Text>
      </Row>
      <Row wrap justify="space-between" gap="xs">
        {figures.map(({ label, rupees, color }) => (
          <View key={label}>
            <Row gap="xs">
              {!!color && <LineKey color={color} />}
              <Text variant="micro">{label}</Text>
            </Row>
            <Text variant="caption" tone="strong" bold={!!color}>
              {rupees === undefined ? NO_VALUE : formatRupees(rupees)}
            </Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { maxWidth: 480, paddingHorizontal: space.lg, paddingBottom: space.xs },
  whole: { flexShrink: 0 },
  key: { width: 10, height: 3, borderRadius: 2 },
});
