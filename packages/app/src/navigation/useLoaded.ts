import type { Loader } from '#features';

import { useEffect, useReducer, useState } from 'react';

import { crashReports } from '#platform/crashes';
import { useIsOnline } from '#state';

const loaded = new Map<() => Promise<unknown>, unknown>();

/**
 * Loads a part of the app on first use. Unlike `React.lazy` it tries again when the connection returns,
 * and it does not hold a skeleton on screen for Suspense's 300 ms.
 */
export function useLoaded<Part>(load: Loader<Part>): { part: Part | undefined; hasFailed: boolean } {
  const isOnline = useIsOnline();
  const [hasFailed, setFailed] = useState(false);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const part = loaded.get(load) as Part | undefined;

  useEffect(() => {
    if (part) return;
    load().then(
      (result) => {
        loaded.set(load, result.default);
        redraw();
      },
      (error: unknown) => {
        if (isOnline) crashReports.report(error);
        setFailed(true);
      },
    );
  }, [load, part, isOnline]);

  return { part, hasFailed };
}
