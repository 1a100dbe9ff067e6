import type { ReadableAtom } from 'nanostores';

import NetInfo from '@react-native-community/netinfo';
import { atom, onMount } from 'nanostores';
import { Platform } from 'react-native';

import { serverUrl } from '../settings';

// Left alone, netinfo asks Google, and on Android trusts the system. What matters is whether our own server answers.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityMethod: 'HEAD',
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
  shouldFetchWiFiSSID: false,
});

const $serverAnswers = atom(true);

onMount($serverAnswers, () =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // While a probe is under way the answer is null, and the last known one stands.
    $serverAnswers.set(isConnected !== false && (isInternetReachable ?? $serverAnswers.value ?? true));
  }),
);

/** Whether the server can be reached. True until shown otherwise, so that a start never waits for a probe. */
export const $online: ReadableAtom<boolean> = $serverAnswers;

/** Probes now, not at the next interval. Call it when a request or the socket disagrees with `$online`. */
export function recheckConnection(): void {
  void NetInfo.refresh();
}

/** For work that starts after a long sleep, when `$online` may be out of date. */
export function whenOnline(): Promise<void> {
  return new Promise((resolve) => {
    if ($online.get()) return resolve();
    const stop = $online.listen(() => {
      stop();
      resolve();
    });
    recheckConnection();
  });
}

if (Platform.OS === 'web') {
  // In Chromium netinfo listens only to `navigator.connection`, which can miss the link going down or up.
  window.addEventListener('online', recheckConnection);
  window.addEventListener('offline', recheckConnection);
}
