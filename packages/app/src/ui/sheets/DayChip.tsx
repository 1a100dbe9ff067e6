import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { useWords } from '#i18n';
import { today } from '#state';
import { FilterChip } from '../controls/Chip';
import { CalendarSheet } from './CalendarSheet';

interface DayChipProps {
  value: Day | undefined;
  onPick: (day: Day) => void;
  onClear?: () => void;
}

/** A filter on one day, up to today. */
export function DayChip({ value, onPick, onClear }: DayChipProps): ReactElement {
  const { t, format } = useWords();
  const [isOpen, setOpen] = useState(false);
  const label = t('common.date');
  return (
    <>
      <FilterChip
        label={label}
        value={value && format.recentDay(value)}
        onPress={() => setOpen(true)}
        onClear={onClear}
      />
      <CalendarSheet
        visible={isOpen}
        title={label}
        value={value}
        max={today()}
        onPick={onPick}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
