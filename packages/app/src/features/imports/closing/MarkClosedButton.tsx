import type { Mandi } from '@tarazu/domain/catalogue';
import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { weekdayOf } from '@tarazu/domain/desk';
import { stateField } from '@tarazu/domain/places';
import { useLanguage, useT } from '#i18n';
import { addClosingDay } from '#queries/desk';
import { IconButton, MenuSheet, useAction } from '#ui';
import { HolidaySheet } from './HolidaySheet';

/** For a mandi that is missing only because it was shut. */
export function MarkClosedButton({ mandi, day }: { mandi: Mandi; day: Day }): ReactElement {
  const t = useT();
  const name = localName(mandi, useLanguage());
  const [isChoosing, setChoosing] = useState(false);
  const [isHoliday, setHoliday] = useState(false);
  const closeWeekly = useAction({ ...addClosingDay, success: t('common.saved') });
  const weekday = weekdayOf(day);

  return (
    <>
      <IconButton
        icon="calendar"
        tone="muted"
        label={t('desk.closing.mark', { name })}
        disabled={closeWeekly.isPending}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <MenuSheet
          title={name}
          items={[
            {
              icon: 'repeat',
              label: t('desk.closing.every', { weekday: t(`closed.weekdays.${weekday}`) }),
              onPress: () => closeWeekly.mutate({ mandiId: mandi.id, weekday }),
            },
            { icon: 'calendar', label: t('desk.closing.onHoliday'), onPress: () => setHoliday(true) },
          ]}
          onClose={() => setChoosing(false)}
        />
      )}
      {isHoliday && (
        <HolidaySheet
          day={day}
          place={{ mandiId: mandi.id, state: stateField.safeParse(mandi.state).data }}
          onClose={() => setHoliday(false)}
        />
      )}
    </>
  );
}
