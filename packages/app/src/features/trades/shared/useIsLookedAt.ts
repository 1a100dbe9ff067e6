import { useSyncExternalStore } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { isInForeground, onForegroundChange } from '#platform/foreground';
import { useIsOnline } from '#state';

/** Whether the server can be told that the user has seen this screen. */
export function useIsLookedAt(): boolean {
  const isOnTop = useIsFocused();
  const isOnline = useIsOnline();
  return useSyncExternalStore(onForegroundChange, isInForeground) && isOnTop && isOnline;
}
