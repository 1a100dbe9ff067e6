import type { Loader } from '#features';

import { useEffect, useReducer, useState } from 'react';

import { loadAllTexts } from '#i18n';
import { crashReports } from '#platform/crashes';
import { overLink } from '#platform/traffic';
import { useIsOnline } from '#state';

const loaded = new Map<Loader<unknown>, unknown>();

/** Any but an opening part comes with the rest of the texts. */
export async function loadPart(load: Loader<unknown>, isOpening = false): Promise<void> {
  const [part] = await Promise.all([load(), isOpening || loadAllTexts()]);
  loaded.set(load, part.default);
}

/**
 * Loads a part of the app on first use. Unlike `React.lazy` it tries again when the connection returns,
 * and it does not hold a skeleton on screen for Suspense's 300 ms.
 */
export function useLoaded<Part>(
  load: Loader<Part>,
  isOpening?: boolean,
): { part: Part | undefined; hasFailed: boolean } {
  const isOnline = useIsOnline();
  const [hasFailed, setFailed] = useState(false);
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const part = loaded.get(load) as Part | undefined;

  useEffect(() => {
    if (part) return;
    overLink(loadPart(load, isOpening)).then(redraw, (error: unknown) => {
      if (isOnline) crashReports.report(error);
      setFailed(true);
    });
  }, [load, isOpening, part, isOnline]);

  return { part, hasFailed };
}
