import type { Feature, ScreenEntry } from '../features/feature';
import type { ScreenName } from '../state';
import type { TabName } from '../state/router';

import { alerts } from '../features/alerts/screens';
import { books } from '../features/books/screens';
import { catalogue } from '../features/catalogue/screens';
import { commodity } from '../features/commodity/screens';
import { imports } from '../features/imports/screens';
import { market } from '../features/market/screens';
import { moderation } from '../features/moderation/screens';
import { news } from '../features/news/screens';
import { organisations } from '../features/organisations/screens';
import { prices } from '../features/prices/screens';
import { profile } from '../features/profile/screens';
import { staff } from '../features/staff/screens';
import { isTab, TABS } from '../state/router';

const FEATURES_BY_TAB: Record<TabName, Feature[]> = {
  Prices: [prices, commodity],
  Market: [market, alerts],
  Books: [books],
  News: [news],
  Profile: [profile, moderation, organisations, staff, catalogue, imports],
};

export const FEATURES = Object.values(FEATURES_BY_TAB).flat();

export const SCREENS = Object.assign({}, ...FEATURES.map((feature) => feature.screens)) as Record<
  ScreenName,
  ScreenEntry<ScreenName>
>;

export const STACK_SCREEN_NAMES = (Object.keys(SCREENS) as ScreenName[]).filter((name) => !isTab(name));

/** The tab from which a screen is usually reached. Every feature's staff tools are in Profile's Staff Console. */
export function tabOf(name: ScreenName): TabName | undefined {
  if (SCREENS[name].path.startsWith('staff/')) return 'Profile';
  return TABS.find((tab) => FEATURES_BY_TAB[tab].some((feature) => name in feature.screens));
}
