import type { BookRule } from './engine/kind';

import { guardBilledBrokerage } from './brokerage/bills';
import { keepWhatWasReceived } from './brokerage/marks';
import { guardClosedDays } from './closedDayRule';
import { limitParties } from './parties';
import { guardDeliveredSaudas } from './saudaDeliveries';

/** Rules that judge a change by all that it wrote, whatever the kinds. */
export const BOOK_RULES: BookRule[] = [
  limitParties,
  guardDeliveredSaudas,
  guardBilledBrokerage,
  keepWhatWasReceived,
  guardClosedDays,
];
