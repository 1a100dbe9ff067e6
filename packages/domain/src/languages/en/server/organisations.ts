export const organisations = {
  refusals: {
    already_in_organisation: 'You are already in an organisation. Leave it first',
    member_already: 'This person is a member already',
    organisation_full: 'An organisation can have at most {{limit}} members and invitations',
    invitation_gone: 'This invitation has expired or was withdrawn. Ask for a new one',
    last_org_admin:
      'An organisation needs an admin. In the Corporate Panel, make another member an admin first, or dissolve the organisation',
    member_unavailable: 'This member’s account is not active. Choose someone else',
  },
  alerts: {
    org_invitation: { title: 'An organisation has invited you', body: 'Open the invitation to accept or decline it.' },
    org_member_joined: { title: 'An invitation was accepted', body: 'Your organisation has a new member.' },
    org_admin_appointed: {
      title: 'You are now an admin of your organisation',
      body: 'You can see all its trades and manage its members.',
    },
    org_membership_ended: {
      title: 'You are no longer in an organisation',
      body: 'Trades that you post from now on are your own.',
    },
  },
  invitationMessage: {
    subject: 'An invitation on Tarazu',
    mail: 'An organisation has invited you to trade with its team on Tarazu. To see which, sign in with this e-mail address within {{days}} days and open Profile.',
    // Operators register this as a DLT template, so changing it stops their SMS.
    sms: 'You have an invitation on Tarazu',
  },
};
