import type { Texts } from '../en';

import { alerts } from './alerts';
import { books } from './books';
import { catalogue } from './catalogue';
import { commodity } from './commodity';
import { imports } from './imports';
import { market } from './market';
import { moderation } from './moderation';
import { news } from './news';
import { organisations } from './organisations';
import { prices } from './prices';
import { profile } from './profile';
import { shared } from './shared';
import { signIn } from './signIn';
import { staff } from './staff';

export const texts: Texts = {
  ...shared,
  alerts,
  books,
  catalogue,
  commodity,
  imports,
  market,
  moderation,
  news,
  organisations,
  prices,
  profile,
  signIn,
  staff,
};
