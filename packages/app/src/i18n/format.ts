import type { DayRange } from '@tarazu/domain/days';
import type { Day, Language, Rupees } from '@tarazu/domain/format';
import type { Translate } from '@tarazu/domain/languages';
import type { PriceUnit } from '@tarazu/domain/units';

import { compact, isEqual, uniq } from 'es-toolkit';

import { dayInIndia, daysBetween, monthOf, monthRange, timeInIndia } from '@tarazu/domain/days';
import { formatDay, formatDayMonth, formatMonthYear, formatNumber, formatRupees } from '@tarazu/domain/format';
import { today } from '#state';

/** An ISO timestamp from the API, or milliseconds. */
type Instant = string | number | Date;

/** Wording that depends on the language. Times are India's. Plain figures are in `@tarazu/domain/format`. */
export interface Format {
  /** "24 Jul 2026" */
  day(day: Day): string;
  /** "Today", "Yesterday", "24 Jul", or with the year when it is not this one. */
  recentDay(day: Day): string;
  /** The `recentDay` on which it fell. */
  dayOf(instant: Instant): string;
  /** "Jul 2026" */
  month(dayOrMonth: string): string;
  /** "1 Jul 2026 – 24 Jul 2026", or the name of a whole month. Empty for all dates. */
  period(range: DayRange): string;
  /** "4:05 pm" */
  time(instant: Instant): string;
  /** "4:05 pm today" or "24 Jul, 4:05 pm" */
  moment(instant: Instant): string;
  /** "5 min ago", and after a week the date. */
  ago(instant: Instant): string;
  /** "50 qtl" */
  quantity(quantity: number, unit: PriceUnit): string;
  /** "₹5,600/qtl" */
  price(rupees: Rupees, unit: PriceUnit): string;
}

/** Hindi names the part of the day where English says am or pm. */
function partOfDay(hour: number): 'beforeDawn' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4) return 'beforeDawn';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

export function createFormat(t: Translate, language: Language): Format {
  const shortDay = (day: Day): string =>
    (day.slice(0, 4) === today().slice(0, 4) ? formatDayMonth : formatDay)(day, language);

  const format: Format = {
    day: (day) => formatDay(day, language),
    month: (month) => formatMonthYear(month, language),
    recentDay(day) {
      const age = daysBetween(day, today());
      if (age === 0) return t('time.today');
      return age === 1 ? t('time.yesterday') : shortDay(day);
    },
    dayOf: (instant) => format.recentDay(dayInIndia(new Date(instant))),
    period({ from, to }) {
      if (from && isEqual({ from, to }, monthRange(monthOf(from)))) return format.month(from);
      return uniq(compact([from, to]))
        .map(format.day)
        .join(' – ');
    },
    time(instant) {
      const clock = timeInIndia(new Date(instant));
      const hour = Number(clock.slice(0, 2));
      return t(`time.${partOfDay(hour)}`, { time: `${hour % 12 || 12}${clock.slice(2)}` });
    },
    moment(instant) {
      const day = dayInIndia(new Date(instant));
      const time = format.time(instant);
      return day === today() ? t('time.todayAt', { time }) : `${shortDay(day)}, ${time}`;
    },
    ago(instant) {
      const minutes = Math.floor((Date.now() - new Date(instant).getTime()) / 60_000);
      if (minutes < 1) return t('time.justNow');
      if (minutes < 60) return t('time.minutesAgo', { count: minutes });
      if (minutes < 24 * 60) return t('time.hoursAgo', { count: Math.floor(minutes / 60) });
      const day = dayInIndia(new Date(instant));
      const age = daysBetween(day, today());
      return age > 1 && age < 7 ? t('time.daysAgo', { count: age }) : format.recentDay(day);
    },
    quantity: (quantity, unit) => `${formatNumber(quantity)} ${t(`unitsShort.${unit}`)}`,
    price: (rupees, unit) => `${formatRupees(rupees)}/${t(`unitsShort.${unit}`)}`,
  };
  return format;
}

/** "Wheat · Indore", leaving out whatever is missing. */
export function joinFacts(...facts: (string | false | 0 | null | undefined)[]): string {
  return compact(facts).join(' · ');
}
