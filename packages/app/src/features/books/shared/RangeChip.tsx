import type { DayRange } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { isEqual } from 'es-toolkit';

import { financialYearOf, financialYearRange, formatFinancialYear, monthRange } from '@tarazu/domain/books';
import { addMonths, monthOf } from '@tarazu/domain/days';
import { today } from '../../../state';
import { CalendarSheet, FilterChip, MenuSheet } from '../../../ui';
import { rangeInWords, useWords } from './words';

export interface RangeProps {
  range: DayRange;
  onRangeChange: (range: DayRange) => void;
}

export function RangeChip({ range, onRangeChange }: RangeProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const [isChoosing, setChoosing] = useState(false);
  const [isAskingFirstDay, setAskingFirstDay] = useState(false);
  const [firstDay, setFirstDay] = useState<Day>();

  const day = today();
  const presets = [
    { label: t('books.range.today'), days: { from: day, to: day } },
    { label: t('books.range.thisMonth'), days: monthRange(monthOf(day)) },
    { label: t('books.range.lastMonth'), days: monthRange(addMonths(monthOf(day), -1)) },
    ...[financialYearOf(day), financialYearOf(day) - 1].map((year) => ({
      label: t('books.range.year', { year: formatFinancialYear(year) }),
      days: financialYearRange(year),
    })),
  ];
  const chosen = presets.find(({ days }) => isEqual(days, range))?.label ?? rangeInWords(words, range);

  return (
    <>
      <FilterChip
        icon="calendar"
        label={t(chosen ? 'books.range.title' : 'books.range.label')}
        value={chosen}
        onPress={() => setChoosing(true)}
        onClear={() => onRangeChange({})}
      />
      <MenuSheet
        visible={isChoosing}
        title={t('books.range.title')}
        items={[
          ...presets.map(({ label, days }) => ({ label, onPress: () => onRangeChange(days) })),
          { label: t('books.range.custom'), onPress: () => setAskingFirstDay(true) },
        ]}
        onClose={() => setChoosing(false)}
      />
      <CalendarSheet
        visible={isAskingFirstDay}
        title={t('books.range.from')}
        value={range.from}
        onPick={setFirstDay}
        onClose={() => setAskingFirstDay(false)}
      />
      <CalendarSheet
        visible={firstDay !== undefined}
        title={t('books.range.to')}
        value={firstDay}
        min={firstDay}
        onPick={(to) => onRangeChange({ from: firstDay, to })}
        onClose={() => setFirstDay(undefined)}
      />
    </>
  );
}
