import type { AlertKind } from '@tarazu/domain/alerts';

import { alertText } from '#features/alerts';

type AlertName = `book_${'invitation' | 'member_joined' | 'membership_ended' | 'handed_over' | 'closing'}`;

/** These name neither the book nor who acted, so no copy of a name outlives its owner. */
export function bookAlert(name: AlertName): AlertKind<null> {
  return {
    name,
    topic: 'account',
    link: () => '/books/all',
    text: (_, language) => alertText(`bookMembers.alerts.${name}`, language),
  };
}
