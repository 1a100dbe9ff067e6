import { invalidate, ME_KEY, useLiveEvent } from '../../api';
import { useTabBadge } from '../../state';
import { INVITATIONS_KEY, ORGANISATION_KEY, useInvitations } from '../organisations';
import { STAFF_KEY, useWaitingForAdmin } from '../staff';

/** Counts what waits behind the Profile tab, and follows the changes that others make to this user's standing. */
export function ProfileBadge(): null {
  useTabBadge('Profile', useInvitations().length + useWaitingForAdmin());
  useLiveEvent('alert.pushed', ({ alert }) => {
    if (alert.topic === 'account') void invalidate(ME_KEY, INVITATIONS_KEY, ORGANISATION_KEY);
    if (alert.topic === 'staff') void invalidate(STAFF_KEY);
  });
  return null;
}
