import type { Day } from '@tarazu/domain/days';

import { useStore } from '@nanostores/react';
import { atom, onMount } from 'nanostores';

import { dayInIndia } from '@tarazu/domain/days';
import { onForegroundChange } from '#platform/foreground';

/** One long timer to midnight would be late after the device had slept. */
const LOOK_EVERY_MS = 15_000;

/** India's date, by the device's clock. */
export function today(): Day {
  return dayInIndia(new Date());
}

const $today = atom(today());

onMount($today, () => {
  const look = (): void => $today.set(today());
  const timer = setInterval(look, LOOK_EVERY_MS);
  const stopWatchingApp = onForegroundChange(look);
  look();
  return () => {
    clearInterval(timer);
    stopWatchingApp();
  };
});

/** `today`, for what has to change when the app is left open overnight. */
export function useToday(): Day {
  return useStore($today);
}
