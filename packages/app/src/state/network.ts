import { useStore } from '@nanostores/react';
import { atom } from 'nanostores';

import { $online } from '#platform/network';

/** The server has said that it no longer serves this version of the app. */
export const $isOutdated = atom(false);

/** Whether our server can be reached. */
export function useIsOnline(): boolean {
  return useStore($online);
}
