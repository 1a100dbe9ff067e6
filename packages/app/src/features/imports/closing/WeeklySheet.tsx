import type { Weekday, WeeklyClosing } from '@tarazu/domain/desk';
import type { ReactElement } from 'react';

import { xor } from 'es-toolkit';

import { WEEKDAYS, weeklyClosingSchema } from '@tarazu/domain/desk';
import { perform } from '#api';
import { useT } from '#i18n';
import { setWeeklyClosing } from '#queries/desk';
import { Chip, Field, FormSheet, Row, space, toast, useField, useForm } from '#ui';
import { PlaceChoice, useReach } from './PlaceChoice';

export function WeeklySheet({ start, onClose }: { start?: WeeklyClosing; onClose: () => void }): ReactElement {
  const t = useT();
  const reaching = useReach(start);
  const form = useForm({
    schema: weeklyClosingSchema,
    defaultValues: start ?? { weekdays: ['sunday'] },
    async onSubmit({ weekdays, ...place }) {
      await perform(setWeeklyClosing, { ...reaching.placeOf(place), weekdays });
      toast.success(t('common.saved'));
      onClose();
    },
  });
  const field = useField(form, 'weekdays');
  const chosen: Weekday[] = field.value;

  return (
    <FormSheet form={form} title={t('desk.closing.weekly')} onClose={onClose} submitLabel={t('common.save')}>
      <PlaceChoice form={form} {...reaching} />
      <Field label={t('desk.closing.weekdays')} hint={t('desk.closing.weekdaysHint')} error={field.error}>
        <Row wrap gap="none" style={{ columnGap: space.sm }}>
          {WEEKDAYS.map((day) => (
            <Chip
              key={day}
              label={t(`closed.weekdays.${day}`)}
              selected={chosen.includes(day)}
              onPress={() => field.onChange(xor(chosen, [day]))}
            />
          ))}
        </Row>
      </Field>
    </FormSheet>
  );
}
