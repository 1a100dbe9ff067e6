import { createRouter } from '#platform/http';
import { invitationRoutes } from './invitationRoutes';
import { organisationRoutes } from './organisationRoutes';
import { panelRoutes } from './panelRoutes';

export { deliverInvitationJob, INVITATION_CHANNELS, pruneInvitationsJob, sendInvitation } from './invitationDelivery';
export { spendInvitation } from './invitations';
export { endMembership, leaveDealsToOrganisation, refuseIfLastOrgAdmin, setOrgRole } from './members';
export { eraseMembershipOf, exportMembershipOf } from './personalData';
export { orgIdOf } from './roster';

export const organisationsRoutes = createRouter()
  .route('/', organisationRoutes)
  .route('/', invitationRoutes)
  .route('/', panelRoutes);
