import type { AlertKind } from '@tarazu/domain/alerts';

import { alertText } from '#features/alerts';

// These name neither the organisation nor who acted, so no copy of a name outlives its owner.

export const invitedAlert: AlertKind<null> = {
  name: 'org_invitation',
  topic: 'account',
  link: () => '/profile/organisation',
  text: (_, language) => alertText('organisations.alerts.org_invitation', language),
};

export const memberJoinedAlert: AlertKind<null> = {
  name: 'org_member_joined',
  topic: 'account',
  link: () => '/corporate?tab=members',
  text: (_, language) => alertText('organisations.alerts.org_member_joined', language),
};

export const madeOrgAdminAlert: AlertKind<null> = {
  name: 'org_admin_appointed',
  topic: 'account',
  link: () => '/corporate',
  text: (_, language) => alertText('organisations.alerts.org_admin_appointed', language),
};

export const membershipEndedAlert: AlertKind<null> = {
  name: 'org_membership_ended',
  topic: 'account',
  link: () => '/profile',
  text: (_, language) => alertText('organisations.alerts.org_membership_ended', language),
};
