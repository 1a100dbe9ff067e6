import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';

import { navigationRef } from '#state/router';

export const BASE = '/app';

const LAUNCH_LINK = Symbol();

/** What a phone's navigator opens when it next appears. Each link is followed once. */
let waitingLink: string | typeof LAUNCH_LINK | null = LAUNCH_LINK;

/** Keeps a link that is tapped while Sign-in shows, when there is no navigator to hear it. */
export function useWaitingLink(): void {
  useEffect(() => {
    const links = Linking.addEventListener('url', ({ url }) => {
      if (!navigationRef.isReady()) waitingLink = url;
    });
    return () => {
      links.remove();
      // Android can launch the app again without ending its JavaScript.
      waitingLink = LAUNCH_LINK;
    };
  }, []);
}

export function takeWaitingLink(): Promise<string | null | undefined> | string | null {
  const link = waitingLink;
  waitingLink = null;
  return link === LAUNCH_LINK ? Linking.getInitialURL() : link;
}

/** After a sign-out, so that a browser's next user starts at the first tab and not where the last one left off. */
export function forgetAddress(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', `${BASE}/`);
}
