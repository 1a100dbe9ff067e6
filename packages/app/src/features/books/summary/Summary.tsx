import type { PeriodSummary } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { TabProps } from '../tools/tool';

import { useState } from 'react';
import { View } from 'react-native';

import { accountName, ENTRY_TYPES, summaryOf } from '@tarazu/domain/books';
import {
  financialYearMonths,
  financialYearOf,
  financialYearRange,
  formatFinancialYear,
  monthOf,
  monthRange,
} from '@tarazu/domain/days';
import { formatRupeeChange } from '@tarazu/domain/format';
import { toRupees } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { today } from '#state';
import {
  Button,
  EmptyState,
  Icon,
  IconButton,
  makeStyles,
  Row,
  space,
  Stack,
  Stat,
  Text,
  TOUCH_TARGET,
  Touchable,
} from '#ui';
import { recordNamesIn } from '../cash/accounts';
import { useBooks } from '../hooks';
import { LinesHeading } from '../shared/Lines';
import { OnceFetched } from '../shared/SyncStatus';
import { formatPaise, STANDING_TONES, standingOf } from '../shared/words';
import { MonthBars } from './MonthBars';

interface PeriodProps {
  name: string;
  summary: PeriodSummary;
  isOpen: boolean;
  onToggle: () => void;
  onShowEntries: () => void;
}

function Period({
  name,
  summary: { totals, others, net },
  isOpen,
  onToggle,
  onShowEntries,
}: PeriodProps): ReactElement {
  const styles = useStyles();
  const { t, language } = useWords();
  const nameOf = recordNamesIn(useBooks().overview);
  const figures = [
    ...ENTRY_TYPES.map((type) => [t(`books.types.${type}`), totals[type]] as const),
    ...others.map(([account, amount]) => [accountName(account, language, nameOf), amount] as const),
  ];
  return (
    <View style={styles.period}>
      <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.head}>
        <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} size={18} />
        <Text grow bold={isOpen}>
          {name}
        </Text>
        <Text bold tone={STANDING_TONES[standingOf(net)]}>
          {formatRupeeChange(toRupees(net))}
        </Text>
      </Touchable>
      {isOpen && (
        <>
          <View style={styles.totals}>
            {figures.map(([label, amount], index) => (
              <View key={index} style={styles.total}>
                <Stat size="small" align={index % 2 ? 'right' : 'left'} label={label} value={formatPaise(amount)} />
              </View>
            ))}
          </View>
          <Button compact variant="plain" label={t('books.summary.seeEntries')} onPress={onShowEntries} />
        </>
      )}
    </View>
  );
}

const hasFigures = ({ totals, others }: PeriodSummary): boolean =>
  others.length > 0 || Object.values(totals).some(Boolean);

export function Summary({ range, onRangeChange, onShowEntries }: TabProps): ReactElement {
  const styles = useStyles();
  const { t, format } = useWords();
  const { overview } = useBooks();
  const thisMonth = monthOf(today());
  const year = financialYearOf(range.from ?? thisMonth);
  const setYear = (chosen: number): void => onRangeChange(financialYearRange(chosen));
  const [opened, setOpened] = useState<string | undefined>(thisMonth);

  const years = [thisMonth, ...Object.keys(overview.months)].map(financialYearOf);
  const months = financialYearMonths(year).map((month) => ({
    month,
    summary: summaryOf([overview.months[month]]),
  }));
  const ofYear = summaryOf(months.map(({ month }) => overview.months[month]));
  const periods = [
    { key: 'year', name: t('books.summary.wholeYear'), summary: ofYear, days: financialYearRange(year) },
    ...months
      .filter(({ summary }) => hasFigures(summary))
      .map(({ month, summary }) => ({ key: month, name: format.month(month), summary, days: monthRange(month) }))
      .reverse(),
  ];

  return (
    <>
      <Row style={styles.years}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousYear')}
          disabled={year <= Math.min(...years)}
          onPress={() => setYear(year - 1)}
        />
        <Stack grow gap="none" align="center">
          <Text variant="heading">{formatFinancialYear(year)}</Text>
          <Text variant="micro">{t('books.summary.aprilToMarch')}</Text>
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextYear')}
          disabled={year >= Math.max(...years)}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      {hasFigures(ofYear) ? (
        <>
          <MonthBars months={months} chosen={opened} />
          <LinesHeading title={t('books.summary.month')} total={t('books.summary.net')} />
          {periods.map(({ key, days, ...period }) => (
            <Period
              key={key}
              {...period}
              isOpen={key === opened}
              onToggle={() => setOpened(key === opened ? undefined : key)}
              onShowEntries={() => onShowEntries(days)}
            />
          ))}
          <Stack padded>
            <Text variant="caption">{t('books.summary.netHint')}</Text>
          </Stack>
        </>
      ) : (
        <OnceFetched>
          <EmptyState
            icon="chart-column"
            title={t('books.summary.emptyTitle')}
            message={t('books.summary.emptyMessage')}
          />
        </OnceFetched>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  years: { paddingHorizontal: space.xs, paddingTop: space.xs },
  period: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.lg,
  },
  totals: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, paddingHorizontal: space.lg },
  total: { width: '50%' },
}));
