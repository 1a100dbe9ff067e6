import type { ReactElement } from 'react';

import { useEffect } from 'react';
import { useStore } from '@nanostores/react';

import { $endedBy, $session, hasProfile } from '#state';
import { ConfirmHost } from '#ui';
import { $isPasskeyOffered, signInScreens } from '../features/accounts/screens';
import { LazyScreen } from './LazyScreen';
import { forgetAddress, useWaitingLink } from './linking';
import { Navigator } from './Navigator';

/** Sign-in stands outside the navigator, so a link that was followed while signed out still opens afterwards. */
export function Gate(): ReactElement {
  const user = useStore($session)?.user;
  const isPasskeyOffered = useStore($isPasskeyOffered);
  const hasSignedOut = useStore($endedBy) === 'user' && !user;
  useEffect(() => {
    if (hasSignedOut) forgetAddress();
  }, [hasSignedOut]);
  useWaitingLink();

  if (!user) return <LazyScreen key="signIn" load={signInScreens.signIn} props={{}} />;
  if (!hasProfile(user)) return <LazyScreen key="newUser" load={signInScreens.newUser} props={{}} />;
  if (isPasskeyOffered) return <LazyScreen key="passkeyOffer" load={signInScreens.passkeyOffer} props={{}} />;
  return (
    <>
      <Navigator />
      <ConfirmHost />
    </>
  );
}
