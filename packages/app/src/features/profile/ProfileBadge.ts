import { useLiveEvent } from '#api';
import { useFreshUser } from '#queries/accounts';
import { refreshConsole, useWaitingForAdmin } from '#queries/moderation';
import { refreshMembership, refreshOrganisation, useInvitations } from '#queries/organisations';
import { useTabBadge } from '#state';

/** Counts what waits behind the Profile tab, and follows the changes that others make to this user's standing. */
export default function ProfileBadge(): null {
  useFreshUser();
  useTabBadge('Profile', useInvitations().length + useWaitingForAdmin());
  useLiveEvent('alert.pushed', ({ alert }) => {
    if (alert.topic === 'account') void Promise.all([refreshMembership(), refreshOrganisation()]);
    if (alert.topic === 'staff') refreshConsole();
  });
  return null;
}
