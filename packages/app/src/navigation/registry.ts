import type { Feature, ScreenEntry } from '#features';
import type { ScreenName } from '#state';
import type { TabName } from '#state/router';

import { isTab, TABS } from '#state/router';
import { alerts } from '../features/alerts/screens';
import { books } from '../features/books/screens';
import { catalogue } from '../features/catalogue/screens';
import { commodity } from '../features/commodity/screens';
import { content } from '../features/content/screens';
import { imports } from '../features/imports/screens';
import { staffConsole } from '../features/moderation/console/screens';
import { moderation } from '../features/moderation/screens';
import { organisations } from '../features/organisations/screens';
import { prices } from '../features/prices/screens';
import { profile } from '../features/profile/screens';
import { trades } from '../features/trades/screens';

const FEATURES_BY_TAB: Record<TabName, Feature[]> = {
  Prices: [prices, commodity],
  Market: [trades, alerts],
  Books: [books],
  News: [content],
  Profile: [profile, moderation, organisations, staffConsole, catalogue, imports],
};

export const FEATURES = Object.values(FEATURES_BY_TAB).flat();

export const SCREENS = Object.assign({}, ...FEATURES.map((feature) => feature.screens)) as Record<
  ScreenName,
  ScreenEntry<ScreenName>
>;

/** These need only the texts that the app starts with. */
export const OPENING_SCREENS: ScreenName[] = ['Prices'];

export const STACK_SCREEN_NAMES = (Object.keys(SCREENS) as ScreenName[]).filter((name) => !isTab(name));

/** The tab from which a screen is usually reached. Every feature's staff tools are in Profile's Staff Console. */
export function tabOf(name: ScreenName): TabName | undefined {
  if (SCREENS[name].path.startsWith('staff/')) return 'Profile';
  return TABS.find((tab) => FEATURES_BY_TAB[tab].some((feature) => name in feature.screens));
}
