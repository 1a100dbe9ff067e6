export { INVITATIONS_KEY, ORGANISATION_KEY, useInvitations } from './queries';
