import type { LinkingOptions } from '@react-navigation/native';
import type { ScreenName } from '#state';
import type { RootParams } from '#state/router';

import { useEffect } from 'react';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';

import { serverUrl } from '#platform/settings';
import { HOME, navigationRef, TABS } from '#state/router';
import { SCREENS, STACK_SCREEN_NAMES, tabOf } from './registry';

const BASE = '/app';

// Params end up in the API's paths, so a link may not smuggle a separator or a ".." into one.
const ESCAPE_IN_PATH = /^[^?]*%/;

function pathsOf(names: readonly ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));
}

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

export const linking: LinkingOptions<RootParams> = {
  prefixes: [serverUrl, 'tarazu://'],
  getInitialURL() {
    const link = waitingLink;
    waitingLink = null;
    return link === LAUNCH_LINK ? Linking.getInitialURL() : link;
  },
  config: {
    path: BASE,
    initialRouteName: HOME,
    screens: { [HOME]: { screens: pathsOf(TABS) }, ...pathsOf(STACK_SCREEN_NAMES) },
  },
  getStateFromPath(path, config) {
    if (ESCAPE_IN_PATH.test(path)) return undefined;
    const state = getStateFromPath(path.startsWith(BASE) ? path : `${BASE}/${path}`, config);
    const route = state?.routes.at(-1);
    const tab = route && route.name !== HOME && tabOf(route.name as ScreenName);
    // A link opens its screen over that screen's tab, so that there is somewhere to go back to.
    return tab ? { index: 1, routes: [{ name: HOME, state: { routes: [{ name: tab }] } }, route] } : state;
  },
};

export function routeOf(path: string): { name: string; params?: object } | undefined {
  const state = linking.getStateFromPath?.(path, linking.config);
  return state && findFocusedRoute(state);
}

/** After a sign-out, so that a browser's next user starts at the first tab and not where the last one left off. */
export function forgetAddress(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', `${BASE}/`);
}
