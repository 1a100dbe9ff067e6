import { useStore } from '@nanostores/react';

import { $online } from '#platform/network';

/** Whether our server can be reached. */
export function useIsOnline(): boolean {
  return useStore($online);
}
