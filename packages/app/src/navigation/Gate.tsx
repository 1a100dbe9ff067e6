import type { ReactElement } from 'react';

import { useEffect, useState } from 'react';
import { useStore } from '@nanostores/react';
import { noop } from 'es-toolkit';

import { $endedBy, $session, hasProfile } from '#state';
import { signInScreens } from '../features/accounts/screens';
import { loadFirstCrops } from '../features/prices/screens';
import { forgetAddress } from './address';
import { LazyScreen } from './LazyScreen';
import { loadPart } from './useLoaded';

const signedIn = { navigator: () => import('./Navigator') };

/** Fetches what the gate is about to show while the launch screen is still up. If that fails, the gate says so. */
export function loadBehindGate(): Promise<void> {
  return loadPart($session.get() ? signedIn.navigator : signInScreens.signIn, true).catch(noop);
}

/** Sign-in stands outside the navigator, so a link that was followed while signed out still opens afterwards. */
export function Gate(): ReactElement {
  const user = useStore($session)?.user;
  const hasSignedOut = useStore($endedBy) === 'user' && !user;
  useEffect(() => {
    if (hasSignedOut) forgetAddress();
  }, [hasSignedOut]);
  const [newUserId, setNewUserId] = useState<string>();
  if (user && !hasProfile(user) && user.id !== newUserId) setNewUserId(user.id);

  if (!user) return <LazyScreen key="signIn" isOpening load={signInScreens.signIn} props={{}} />;
  if (!hasProfile(user)) return <LazyScreen key="newUser" load={signInScreens.newUser} props={{}} />;
  if (user.id === newUserId)
    return <LazyScreen key="firstCrops" load={loadFirstCrops} props={{ onDone: () => setNewUserId(undefined) }} />;
  return <LazyScreen key="navigator" isOpening load={signedIn.navigator} props={{}} />;
}
