import type { LinkingOptions } from '@react-navigation/native';
import type { ScreenName } from '#state';
import type { RootParams } from '#state/router';

import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';

import { serverUrl } from '#platform/settings';
import { HOME, TABS } from '#state/router';
import { BASE, takeWaitingLink } from './address';
import { SCREENS, STACK_SCREEN_NAMES, tabOf } from './registry';

// Params end up in the API's paths, so a link may not smuggle a separator or a ".." into one.
const ESCAPE_IN_PATH = /^[^?]*%/;

function pathsOf(names: readonly ScreenName[]): Record<string, string> {
  return Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));
}

export const linking: LinkingOptions<RootParams> = {
  prefixes: [serverUrl, 'tarazu://'],
  getInitialURL: takeWaitingLink,
  config: {
    path: BASE,
    initialRouteName: HOME,
    screens: { [HOME]: { screens: pathsOf(TABS) }, ...pathsOf(STACK_SCREEN_NAMES) },
  },
  getStateFromPath(link, config) {
    const [path = ''] = link.split('#');
    // The usual start names no screen, and is spared a pattern for each.
    if (path === `${BASE}/` || ESCAPE_IN_PATH.test(path)) return undefined;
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
