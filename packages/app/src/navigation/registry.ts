import type { Feature, ScreenEntry } from '../features/feature';
import type { ScreenName } from '../state';

import { alerts } from '../features/alerts/screens';
import { books } from '../features/books/screens';
import { catalogue } from '../features/catalogue/screens';
import { commodity } from '../features/commodity/screens';
import { imports } from '../features/imports/screens';
import { market } from '../features/market/screens';
import { news } from '../features/news/screens';
import { organisations } from '../features/organisations/screens';
import { prices } from '../features/prices/screens';
import { profile } from '../features/profile/screens';
import { staff } from '../features/staff/screens';
import { isTab } from '../state/router';

export const FEATURES: Feature[] = [
  prices,
  commodity,
  catalogue,
  imports,
  market,
  alerts,
  books,
  news,
  profile,
  organisations,
  staff,
];

export const SCREENS = Object.assign({}, ...FEATURES.map((feature) => feature.screens)) as Record<
  ScreenName,
  ScreenEntry<ScreenName>
>;

export const STACK_SCREEN_NAMES = (Object.keys(SCREENS) as ScreenName[]).filter((name) => !isTab(name));
