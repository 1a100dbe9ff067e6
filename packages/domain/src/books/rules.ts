import type { BookRule } from './engine/kind';

import { guardClosedDays } from './closedDayRule';
import { limitParties } from './parties';

/** Rules that judge a change by all that it wrote, whatever the kinds. */
export const BOOK_RULES: BookRule[] = [limitParties, guardClosedDays];
