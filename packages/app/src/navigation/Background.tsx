import type { ComponentType, ReactElement } from 'react';
import type { Loader } from '#features';

import { useEffect } from 'react';
import { useStore } from '@nanostores/react';

import { openSocket, queryClient } from '#api';
import { useFreshUser } from '#queries/accounts';
import { $session } from '#state';
import { ErrorBoundary } from '#ui';
import { FEATURES } from './registry';
import { useLoaded } from './useLoaded';

function Worker({ load }: { load: Loader<ComponentType> }): ReactElement {
  const { part: Loaded } = useLoaded(load);
  return <ErrorBoundary fallback={() => null}>{Loaded && <Loaded />}</ErrorBoundary>;
}

/** What runs for as long as a user is signed in, whichever screen is showing. */
export function Background(): ReactElement {
  const token = useStore($session)?.token;
  useEffect(() => (token ? openSocket(token, () => void queryClient.invalidateQueries()) : undefined), [token]);
  useFreshUser();

  return (
    <>{FEATURES.map(({ whileSignedIn }, index) => whileSignedIn && <Worker key={index} load={whileSignedIn} />)}</>
  );
}
