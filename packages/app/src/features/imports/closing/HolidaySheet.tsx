import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { Place } from './PlaceChoice';

import { useEffect } from 'react';

import { holidayInputSchema } from '@tarazu/domain/desk';
import { perform } from '#api';
import { useT } from '#i18n';
import { addHoliday } from '#queries/desk';
import { DateField, FormSheet, Row, TextField, toast, useForm } from '#ui';
import { PlaceChoice, useReach } from './PlaceChoice';

export function HolidaySheet({ place, day, onClose }: { place?: Place; day: Day; onClose: () => void }): ReactElement {
  const t = useT();
  const reaching = useReach(place);
  const form = useForm({
    schema: holidayInputSchema,
    defaultValues: { ...place, from: day, to: day },
    async onSubmit({ mandiId, state, ...holiday }) {
      await perform(addHoliday, { ...reaching.placeOf({ mandiId, state }), ...holiday });
      toast.success(t('common.saved'));
      onClose();
    },
  });
  const [from, to] = form.watch(['from', 'to']);
  useEffect(() => {
    if (to < from) form.setValue('to', from);
  }, [form, from, to]);

  return (
    <FormSheet form={form} title={t('desk.closing.holiday')} onClose={onClose} submitLabel={t('common.save')}>
      <PlaceChoice form={form} {...reaching} />
      <TextField form={form} name="name" label={t('desk.closing.name')} placeholder={t('desk.closing.nameExample')} />
      <TextField optional form={form} name="nameHi" label={t('desk.closing.nameHi')} />
      <Row align="flex-start">
        <DateField grow short form={form} name="from" label={t('desk.closing.from')} />
        <DateField grow short form={form} name="to" label={t('desk.closing.to')} min={from} />
      </Row>
    </FormSheet>
  );
}
