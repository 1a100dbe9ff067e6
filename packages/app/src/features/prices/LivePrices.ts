import { useEffect } from 'react';
import { throttle } from 'es-toolkit';

import { useLiveEvent } from '#api';
import { isInForeground } from '#platform/foreground';
import { outdatePrices, refreshPrices } from '#queries/prices';
import { $session } from '#state';
import { rationed } from './rationed';

/** While staff type price after price, an app that is left open would otherwise use data for each. */
const PROMPT_REFRESHES = 5;
const REFRESH_EVERY_MS = 6 * 60_000;
const ALERT_GAP_MS = 1000;

const takeIn = (): Promise<void> => (isInForeground() ? refreshPrices() : outdatePrices());
const takeInChange = rationed(takeIn, PROMPT_REFRESHES, REFRESH_EVERY_MS);
const takeInAlert = throttle(takeIn, ALERT_GAP_MS);

/** Keeps every open price up to date, and in agreement with any alert about it. */
export default function LivePrices(): null {
  useLiveEvent('prices.changed', takeInChange);
  useLiveEvent('alert.pushed', ({ alert }) => alert.topic === 'prices' && takeInAlert());
  useEffect(
    () =>
      $session.listen((now, before) => {
        if (now && now.user.district !== before?.user.district) void refreshPrices();
      }),
    [],
  );
  return null;
}
