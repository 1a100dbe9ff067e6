import type { Texts } from '../en';

import { accounts } from './accounts';
import { alerts } from './alerts';
import { books } from './books';
import { catalogue } from './catalogue';
import { commodity } from './commodity';
import { content } from './content';
import { imports } from './imports';
import { moderation } from './moderation';
import { organisations } from './organisations';
import { prices } from './prices';
import { profile } from './profile';
import { shared } from './shared';
import { trades } from './trades';

export const texts: Texts = {
  ...shared,
  alerts,
  books,
  catalogue,
  commodity,
  imports,
  trades,
  moderation,
  content,
  organisations,
  prices,
  profile,
  accounts,
};
