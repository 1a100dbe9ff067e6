import type { Period, PriceSummary } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';
import type { Column } from '#ui';
import type { Priced } from './Headline';

import { StyleSheet } from 'react-native';

import { formatDayMonth, formatRupees } from '@tarazu/domain/format';
import { extentOf, subtractRupees } from '@tarazu/domain/money';
import { useLanguage, useT } from '#i18n';
import { ListRow, PriceChange, Section, space, Stack, Table, Text } from '#ui';
import { YearRange } from './YearRange';

const PERIODS: Period[] = ['week', 'month', 'year'];

interface Measure {
  name: string;
  changes: PriceSummary['performance'];
  nearest?: PriceSummary['nearestPerformance'];
}

/** A dash when the very day has no price, and under it the change since the nearest earlier one. */
function PeriodChange({ measure, period }: { measure: Measure; period: Period }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const nearest = measure.nearest?.[period];
  return (
    <Stack grow gap="none" align="flex-end">
      <PriceChange variant="caption" percent={measure.changes[period]} />
      {nearest && (
        <>
          <PriceChange variant="micro" percent={nearest.percent} />
          <Text variant="micro" align="right">
            {t('commodity.performance.since', { day: formatDayMonth(nearest.date, language) })}
          </Text>
        </>
      )}
    </Stack>
  );
}

function SupportPriceRow({ summary: { msp, level }, spot }: Priced): ReactElement | null {
  const t = useT();
  if (!msp) return null;
  // One mandi's level is its latest price.
  const { price } = level ?? spot;
  const { low, high } = extentOf([price, msp.price]);
  const side = price > msp.price ? 'aboveMsp' : 'belowMsp';
  const amount = formatRupees(subtractRupees(high, low));
  const standing = t(`commodity.performance.${low === high ? 'atMsp' : side}`, { amount });
  return (
    <ListRow
      title={t('commodity.performance.msp')}
      subtitle={`${msp.season} · ${standing}`}
      value={<Text bold>{formatRupees(msp.price)}</Text>}
    />
  );
}

export function PerformanceSection({ summary, spot }: Priced): ReactElement {
  const t = useT();
  const title = t('commodity.performance.title');

  const measures: Measure[] = [
    { name: t('commodity.spot'), changes: summary.performance, nearest: summary.nearestPerformance },
  ];
  if (!summary.mandi) measures.push({ name: t('commodity.level'), changes: summary.levelPerformance });

  const columns: Column<Measure>[] = [
    { title: t('commodity.change'), render: ({ name }) => name, flex: 0.7 },
    ...PERIODS.map((period): Column<Measure> => ({
      title: t(`commodity.performance.${period}`),
      align: 'right',
      render: (measure) => <PeriodChange measure={measure} period={period} />,
    })),
  ];

  return (
    <Section title={title}>
      <Table alwaysTable label={title} columns={columns} items={measures} keyOf={({ name }) => name} />
      {!summary.mandi && (
        <Text variant="micro" style={styles.why}>
          {t('commodity.performance.why')}
        </Text>
      )}
      {summary.yearRange && (
        <YearRange {...summary.yearRange} price={spot.price} from={summary.firstDate} to={spot.date} />
      )}
      <SupportPriceRow summary={summary} spot={spot} />
    </Section>
  );
}

const styles = StyleSheet.create({ why: { paddingHorizontal: space.lg, paddingTop: space.sm } });
