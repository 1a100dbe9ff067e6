import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';

import { useEffect } from 'react';
import { createNavigationContainerRef, StackActions } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { map } from 'nanostores';

/** Each feature adds its screens and their params here, from its `screens.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface ScreenParams {}
export type ScreenName = keyof ScreenParams;

export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? [name: Name, params?: ScreenParams[Name]]
    : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

export const TABS = ['Prices', 'Market', 'Books', 'News', 'Profile'] as const;
export type TabName = (typeof TABS)[number];

/** The stack's first route, which holds the tabs. */
export const HOME = 'Home';

/** Only the nesting matters to the navigator. `router` checks names and params against `ScreenParams`. */
export type RootParams = { [HOME]: NavigatorScreenParams<ParamListBase> };

export const navigationRef = createNavigationContainerRef<RootParams>();

export function isTab(name: string): name is TabName {
  return (TABS as readonly string[]).includes(name);
}

type PathReader = (path: string) => { name: string; params?: object } | undefined;

let readPath: PathReader | undefined;
let waitingMove: (() => void) | undefined;

/** An alert can be tapped before the screens exist, so the latest move waits for them. */
function whenReady(move: () => void): void {
  if (readPath && navigationRef.isReady()) move();
  else waitingMove = move;
}

/** The navigator calls this once its screens exist. */
export function connectRouter(reader: PathReader): void {
  const move = waitingMove;
  readPath = reader;
  waitingMove = undefined;
  move?.();
}

function go(action: 'push' | 'replace' | 'popTo', name: string, params?: object): void {
  whenReady(() => {
    const current = navigationRef.getCurrentRoute();
    const isThere = current?.name === name && (isEqual(current.params, params) || (isTab(name) && !params));
    if (isThere) return;
    navigationRef.dispatch(
      isTab(name) ? StackActions.popTo(HOME, { screen: name, params }) : StackActions[action](name, params),
    );
  });
}

/** Moves between screens from anywhere. Going to a tab closes every screen above the tabs. */
export const router = {
  open(...[name, params]: Destination): void {
    go('push', name, params);
  },
  /** Takes a screen's address under /app, such as an alert's `/trades/…`. */
  openPath(path: string): void {
    whenReady(() => {
      const route = readPath?.(path);
      if (route) go('push', route.name, route.params);
    });
  },
  /** Takes the place of the current screen, as a saved record takes the place of its form. */
  replace(...[name, params]: Destination): void {
    go('replace', name, params);
  },
  /** Goes back to that screen if it is open underneath, and else takes the place of the current one. */
  backTo(...[name, params]: Destination): void {
    go('popTo', name, params);
  },
  back(): void {
    if (navigationRef.isReady() && navigationRef.canGoBack()) navigationRef.goBack();
  },
  /** Whether the screen at that address is the one on top. */
  isShowing(path: string): boolean {
    const route = readPath?.(path);
    const current = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    return !!route && current?.name === route.name && isEqual(current.params, route.params);
  },
};

export const $tabBadges = map<Partial<Record<TabName, number>>>({});

/** Shows a count on a tab. Call it from a feature's `whileSignedIn` component. */
export function useTabBadge(tab: TabName, count: number | undefined): void {
  useEffect(() => {
    $tabBadges.setKey(tab, count || undefined);
    return () => $tabBadges.setKey(tab, undefined);
  }, [tab, count]);
}
