import { timeInIndia } from '@tarazu/domain/days';

const DAYTIME = { from: '09:00', to: '19:00' };

/** Whether a message that nobody is waiting for may make a phone ring. */
export function isDaytime(instant: Date): boolean {
  const time = timeInIndia(instant);
  return time >= DAYTIME.from && time < DAYTIME.to;
}

export function minutesAfter(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * 60_000);
}
