import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { addDays } from '@tarazu/domain/days';
import { holidayOn, isClosedOn, reopensOn, weekdayOf } from '@tarazu/domain/desk';
import { formatDayMonth } from '@tarazu/domain/format';
import { useLanguage, useT } from '#i18n';
import { useCalendars } from '#queries/calendars';
import { useToday } from '#state';
import { Notice } from '#ui';

interface ClosedNoticeProps {
  mandiId: string;
  /** Its name, on a screen that shows other mandis too. */
  title?: string;
  /** Its latest priced day. A mandi with a price today is open, whatever its calendar says. */
  pricedOn?: Day | null;
}

/** Says that a mandi is closed today or, since a trolley is loaded the evening before, tomorrow. */
export function ClosedNotice({ mandiId, title, pricedOn }: ClosedNoticeProps): ReactElement | null {
  const t = useT();
  const language = useLanguage();
  const today = useToday();
  const [calendar] = useCalendars([mandiId]);
  const day = calendar && [today, addDays(today, 1)].find((one) => one !== pricedOn && isClosedOn(calendar, one));
  if (!calendar || !day) return null;

  const nameOf = (one: Day): string => t(`closed.weekdays.${weekdayOf(one)}`);
  const when = day === today ? 'closed' : 'closed.tomorrow';
  const holiday = holidayOn(calendar, day);
  const reopening = reopensOn(calendar, day);
  const sentences = [
    holiday
      ? t(`${when}.holiday`, { name: localName(holiday, language) })
      : t(`${when}.weekly`, { weekday: nameOf(day) }),
    t('closed.reopens', { weekday: nameOf(reopening), day: formatDayMonth(reopening, language) }),
  ];
  return <Notice inset icon="calendar" title={title} message={sentences.join(' ')} />;
}
