import type { NamedPeriod, Period } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { NAMED_PERIODS, periodNamed, periodSchema } from '@tarazu/domain/organisations';
import { useFormat, useT } from '../../../i18n';
import { today } from '../../../state';
import { DateField, FilterChip, PickerSheet, Sheet, SubmitButton, useForm } from '../../../ui';

export interface ChosenPeriod extends Period {
  name: NamedPeriod | 'custom';
}

interface PeriodChipProps {
  period: ChosenPeriod;
  onChange: (period: ChosenPeriod) => void;
}

export function choosePeriod(name: NamedPeriod): ChosenPeriod {
  return { name, ...periodNamed(name, today()) };
}

function DatesSheet({ period, onChange, onClose }: PeriodChipProps & { onClose: () => void }): ReactElement {
  const t = useT();
  const form = useForm({
    schema: periodSchema,
    defaultValues: period,
    onSubmit(dates) {
      onChange({ name: 'custom', ...dates });
      onClose();
    },
  });
  return (
    <Sheet
      title={t('organisations.report.periods.custom')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('common.apply')} />}
    >
      <DateField form={form} name="from" label={t('organisations.report.from')} max={today()} />
      <DateField form={form} name="to" label={t('organisations.report.to')} max={today()} />
    </Sheet>
  );
}

export function PeriodChip({ period, onChange }: PeriodChipProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [isPicking, setPicking] = useState(false);
  const [isChoosingDates, setChoosingDates] = useState(false);
  const label = t('organisations.report.period');

  return (
    <>
      <FilterChip
        icon="calendar"
        label={label}
        value={
          period.name === 'custom'
            ? `${format.day(period.from)} – ${format.day(period.to)}`
            : t(`organisations.report.periods.${period.name}`)
        }
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        visible={isPicking}
        title={label}
        options={[...NAMED_PERIODS, 'custom' as const].map((value) => ({
          value,
          label: t(`organisations.report.periods.${value}`),
        }))}
        value={period.name}
        onPick={({ value }) => (value === 'custom' ? setChoosingDates(true) : onChange(choosePeriod(value)))}
        onClose={() => setPicking(false)}
      />
      {isChoosingDates && <DatesSheet period={period} onChange={onChange} onClose={() => setChoosingDates(false)} />}
    </>
  );
}
