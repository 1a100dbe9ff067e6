import type { Rupees } from '@tarazu/domain/money';
import type { Trade, TradeSide } from '@tarazu/domain/trades';
import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { formatRupees } from '@tarazu/domain/format';
import { useT } from '#i18n';
import { router } from '#state';
import { makeStyles, Row, space, Text, TOUCH_TARGET, Touchable, useTheme } from '#ui';
import { useTradeName } from './words';

interface TradeRowProps {
  trade: Trade;
  /** The rail's colour, where the reader's side matters more than the poster's. */
  side?: TradeSide;
  price?: Rupees;
  /** Under the name. */
  facts: string;
  /** Under the price. */
  priceNote?: ReactNode;
  /** The last line. */
  children?: ReactNode;
  /** A button of its own at the end of the last line. */
  action?: ReactNode;
  onPress?: () => void;
}

/** The frame that every list of trades shares. */
export function TradeRow({
  trade,
  side = trade.side,
  price = trade.agreedPrice ?? trade.pricePerUnit,
  facts,
  priceNote,
  children,
  action,
  onPress = () => router.open('TradeDetail', { tradeId: trade.id }),
}: TradeRowProps): ReactElement {
  const styles = useStyles();
  const t = useT();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.body}>
        <View style={[styles.rail, { backgroundColor: colors[side] }]} />
        <Row align="flex-start">
          <Text variant="heading" numberOfLines={2} grow>
            {useTradeName(trade)}
          </Text>
          <Text variant="heading">
            {formatRupees(price)}
            <Text variant="caption" style={styles.unit}>
              /{t(`unitsShort.${trade.unit}`)}
            </Text>
          </Text>
        </Row>
        <Row align="flex-start">
          <Text variant="label" numberOfLines={2} grow>
            {facts}
          </Text>
          {priceNote}
        </Row>
        {!!children && <Row style={[styles.lastLine, !!action && styles.beforeAction]}>{children}</Row>}
      </Touchable>
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.hairline },
  body: { paddingHorizontal: space.lg, paddingVertical: 10 },
  rail: { position: 'absolute', left: 0, top: space.md, bottom: space.md, width: 3 },
  unit: { fontWeight: '400' },
  lastLine: { minHeight: 24, marginTop: space.xs },
  beforeAction: { paddingRight: TOUCH_TARGET - space.md },
  action: { position: 'absolute', right: space.xs, bottom: 0 },
}));
