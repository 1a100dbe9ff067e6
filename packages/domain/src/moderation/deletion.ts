import type { Day } from '../days';

import { addDays, dayInIndia } from '../days';

export const DELETION_STATUSES = ['pending', 'done'] as const;
export type DeletionStatus = (typeof DELETION_STATUSES)[number];

export const DELETION_DAYS = 30;
/** Admins are reminded every day once a request has this many days left, or fewer. */
export const DELETION_REMINDER_DAYS = 7;

export function deletionDueDay(requestedAt: Date): Day {
  return addDays(dayInIndia(requestedAt), DELETION_DAYS);
}

/** What a person is told before they ask, in the app and on the web page alike. */
export const DELETION_EFFECTS = [
  { stage: 'atOnce', effects: ['hidden', 'closed', 'stillPossible'] },
  { stage: 'erased', effects: ['identity', 'records', 'writings', 'undelivered'] },
  { stage: 'kept', effects: ['figures', 'othersWritings'] },
] as const;
