'worklet';

import type { DayRange } from '../types';
import type { Scene } from './scene';

import {
  formatDay,
  formatDayMonth,
  formatMonth,
  fromDayNumber,
  inEveryLanguage,
  LOCALES,
  MS_PER_DAY,
} from '@tarazu/domain/format';

export interface DayTick {
  day: number;
  label: string;
}

type Wording = Pick<Scene, 'dayAxis' | 'language'>;

const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 36, 60, 120, 240];
const WIDEST_MONTH_STEP = 600;
/** Day 4 was a Monday, so weekly ticks fall on Mondays. */
const FIRST_MONDAY = 4;

// The room that a label needs, in points. Some languages write their months out in full.
const LABEL_ROOM = inEveryLanguage((language) => {
  const letters = Math.max(...LOCALES[language].months.map((month) => month.length));
  return { day: 36 + 4 * letters, month: 35.5 + 1.5 * letters };
});

function ticksByDay({ from, to }: DayRange, step: number, { language }: Wording): DayTick[] {
  const ticks = [];
  for (let day = Math.ceil((from - FIRST_MONDAY) / step) * step + FIRST_MONDAY; day <= to; day += step) {
    ticks.push({ day, label: formatDayMonth(fromDayNumber(day), language) });
  }
  return ticks;
}

function ticksByMonth({ from, to }: DayRange, step: number, { dayAxis, language }: Wording): DayTick[] {
  const dayBefore = new Date((from - 1) * MS_PER_DAY);
  const firstMonth = dayBefore.getUTCFullYear() * 12 + dayBefore.getUTCMonth() + 1;

  const ticks = [];
  for (let month = Math.ceil(firstMonth / step) * step; ; month += step) {
    const year = Math.floor(month / 12);
    const day = Date.UTC(year, month % 12) / MS_PER_DAY;
    if (!(day <= to)) return ticks;
    const namesYear = month % 12 === 0 && dayAxis === 'calendar';
    ticks.push({ day, label: namesYear ? String(year) : formatMonth(fromDayNumber(day), language) });
  }
}

/** The finest run of days, months or years whose labels fit. A tick keeps its day as the chart pans. */
export function dayTicks(range: DayRange, dayWidth: number, wording: Wording): DayTick[] {
  const dayStep = DAY_STEPS.find((days) => days * dayWidth >= LABEL_ROOM[wording.language].day);
  if (dayStep) return ticksByDay(range, dayStep, wording);
  const monthStep = MONTH_STEPS.find((months) => months * 30 * dayWidth >= LABEL_ROOM[wording.language].month);
  return ticksByMonth(range, monthStep ?? WIDEST_MONTH_STEP, wording);
}

export function formatCrosshairDay(day: number, { dayAxis, language }: Wording): string {
  const date = fromDayNumber(day);
  return dayAxis === 'calendar' ? formatDay(date, language) : formatDayMonth(date, language);
}
