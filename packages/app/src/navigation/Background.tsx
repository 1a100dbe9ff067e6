import type { ComponentType, ReactElement } from 'react';
import type { Loader } from '#features';

import { useEffect, useState } from 'react';
import { useStore } from '@nanostores/react';
import { compact, delay, noop } from 'es-toolkit';

import { holdEvents, openSocket, queryClient } from '#api';
import { loadAllTexts } from '#i18n';
import { isOnDevice } from '#platform/launch';
import { whenOnline } from '#platform/network';
import { whenLinkIsSpare } from '#platform/traffic';
import { $session } from '#state';
import { ErrorBoundary } from '#ui';
import { FEATURES } from './registry';
import { loadPart, useLoaded } from './useLoaded';

const WORKERS = compact(FEATURES.map(({ whileSignedIn }) => whileSignedIn));
/** A request that hangs must not keep the books from syncing. */
const PATIENCE_MS = 10_000;

/** One at a time, between the user's own requests. */
async function loadWorkers(): Promise<void> {
  const patience = new AbortController();
  const outOfPatience = delay(PATIENCE_MS, patience).catch(noop);
  for (const load of [loadAllTexts, ...WORKERS.map((worker) => () => loadPart(worker))]) {
    await Promise.race([whenLinkIsSpare(), outOfPatience]);
    // A browser would remember the failed download until the page is loaded again.
    if (!isOnDevice()) await whenOnline();
    // Each `Worker` tries again.
    await load().catch(noop);
  }
  patience.abort();
}

function Worker({ load }: { load: Loader<ComponentType> }): ReactElement {
  const { part: Loaded } = useLoaded(load);
  return <ErrorBoundary fallback={() => null}>{Loaded && <Loaded />}</ErrorBoundary>;
}

/** What runs for as long as a user is signed in, whichever screen is showing. */
export function Background(): ReactElement {
  const token = useStore($session)?.token;
  useEffect(() => (token ? openSocket(token, () => void queryClient.invalidateQueries()) : undefined), [token]);

  const [hasWorkers, setHasWorkers] = useState(false);
  useEffect(() => void loadWorkers().then(() => setHasWorkers(true)), []);
  useEffect(() => holdEvents(!hasWorkers), [hasWorkers]);

  return <>{hasWorkers && WORKERS.map((load, index) => <Worker key={index} load={load} />)}</>;
}
