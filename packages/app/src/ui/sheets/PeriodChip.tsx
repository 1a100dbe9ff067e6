import type { Day, DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { isEqual } from 'es-toolkit';

import { NAMED_PERIODS, periodNamed } from '@tarazu/domain/days';
import { useFormat, useT } from '#i18n';
import { today } from '#state';
import { FilterChip } from '../controls/Chip';
import { CalendarSheet } from './CalendarSheet';
import { MenuSheet } from './MenuSheet';

export interface PeriodProps {
  range: DayRange;
  onRangeChange: (range: DayRange) => void;
}

/** A filter on a named period or any two days. Unless `required`, it can be cleared to all dates. */
export function PeriodChip({ range, onRangeChange, required }: PeriodProps & { required?: boolean }): ReactElement {
  const t = useT();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const [isAskingFirstDay, setAskingFirstDay] = useState(false);
  const [firstDay, setFirstDay] = useState<Day>();

  const presets = NAMED_PERIODS.map((name) => ({ label: t(`periods.${name}`), days: periodNamed(name, today()) }));
  const chosen = presets.find(({ days }) => isEqual(days, range))?.label ?? format.period(range);

  return (
    <>
      <FilterChip
        icon="calendar"
        label={t(chosen ? 'periods.title' : 'periods.label')}
        value={chosen}
        onPress={() => setChoosing(true)}
        onClear={required ? undefined : () => onRangeChange({})}
      />
      <MenuSheet
        visible={isChoosing}
        title={t('periods.title')}
        items={[
          ...presets.map(({ label, days }) => ({ label, onPress: () => onRangeChange(days) })),
          { label: t('periods.custom'), onPress: () => setAskingFirstDay(true) },
        ]}
        onClose={() => setChoosing(false)}
      />
      <CalendarSheet
        visible={isAskingFirstDay}
        title={t('periods.from')}
        value={range.from}
        onPick={setFirstDay}
        onClose={() => setAskingFirstDay(false)}
      />
      <CalendarSheet
        visible={firstDay !== undefined}
        title={t('periods.to')}
        value={firstDay}
        min={firstDay}
        onPick={(to) => onRangeChange({ from: firstDay, to })}
        onClose={() => setFirstDay(undefined)}
      />
    </>
  );
}
