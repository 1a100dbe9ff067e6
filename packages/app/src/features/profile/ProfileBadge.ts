import { invalidate, ME_KEY, useLiveEvent } from '#api';
import { STAFF_KEY, useWaitingForAdmin } from '#features/moderation';
import { INVITATIONS_KEY, ORGANISATION_KEY, useInvitations } from '#features/organisations';
import { useTabBadge } from '#state';

/** Counts what waits behind the Profile tab, and follows the changes that others make to this user's standing. */
export function ProfileBadge(): null {
  useTabBadge('Profile', useInvitations().length + useWaitingForAdmin());
  useLiveEvent('alert.pushed', ({ alert }) => {
    if (alert.topic === 'account') void invalidate(ME_KEY, INVITATIONS_KEY, ORGANISATION_KEY);
    if (alert.topic === 'staff') void invalidate(STAFF_KEY);
  });
  return null;
}
