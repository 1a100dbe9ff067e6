import type { PriceSummary } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { formatRupees } from '@tarazu/domain/format';
import { joinFacts, useFormat, useT } from '#i18n';
import { PriceChange, Row, space, Stack, Stat, Text } from '#ui';
import { TwoPrices } from '../TwoPrices';

/** A summary that has a price. */
export interface Priced {
  summary: PriceSummary;
  spot: NonNullable<PriceSummary['spot']>;
}

/** Across mandis the spot moves with who happened to report, so there the 7-day level has equal place. */
export function Headline({ summary: { mandi, level, spotVarietyCount = 1 }, spot }: Priced): ReactElement {
  const t = useT();
  const format = useFormat();
  const mandis = (count: number): string => t('commodity.mandiCount', { count });
  const label = t('commodity.spot');
  const hint = joinFacts(
    format.recentDay(spot.date),
    mandi ? spotVarietyCount > 1 && t('commodity.medianOf', { count: spotVarietyCount }) : mandis(spot.mandiCount),
  );

  return (
    <Row wrap align="flex-end" justify="space-between" style={styles.headline}>
      {!mandi && level ? (
        <TwoPrices
          prices={[
            { label, rupees: spot.price, hint },
            { label: t('commodity.level'), rupees: level.price, hint: mandis(level.mandiCount) },
          ]}
        />
      ) : (
        <>
          <Stat size="large" label={label} value={formatRupees(spot.price)} hint={hint} />
          <Stack role="group" aria-label={t('commodity.change')} gap="xs" align="flex-end">
            <PriceChange variant="heading" rupees={spot.change} />
            <Text variant="micro">{t('commodity.sinceLast')}</Text>
          </Stack>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ headline: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
