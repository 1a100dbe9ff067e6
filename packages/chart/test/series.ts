import { toDayNumber } from '@tarazu/domain/format';

export const LAST_DAY = toDayNumber('2026-07-24');

const DARK = { background: '#16171a', grid: '#202124', text: '#adb1b8', strongText: '#f4f4f5' };
export const LIGHT = { background: '#ffffff', grid: '#18181b14', text: '#71717a', strongText: '#18181b' };
export const SETTING = { width: 360, height: 240, pixelRatio: 2, theme: DARK, language: 'en' } as const;

export function lastDays(count: number) {
  return { from: LAST_DAY - count + 1, to: LAST_DAY };
}

/** Daily values that wander around `level`, the same on every run. */
export function wander(count: number, level: number, phase = 0) {
  const days = Array.from({ length: count }, (_, index) => LAST_DAY - count + 1 + index);
  const swing = (day: number) => Math.sin(day / 290) * 0.2 + Math.sin(day / 17) * 0.04 + Math.sin(day * 1.7) * 0.008;
  return { days, values: days.map((day) => Math.round(level * (1 + swing(day + phase)))) };
}
