import type { AlertKind } from '@tarazu/domain/alerts';

// These name neither the organisation nor who acted, so no copy of a name outlives its owner.

export const invitedAlert: AlertKind<null> = {
  name: 'org_invitation',
  topic: 'account',
  link: () => '/profile/organisation',
  text: {
    en: () => ({ title: 'An organisation has invited you', body: 'Open the invitation to accept or decline it.' }),
    hi: () => ({ title: 'एक संस्था ने आपको न्योता भेजा है', body: 'स्वीकार या मना करने के लिए न्योता खोलें।' }),
  },
};

export const memberJoinedAlert: AlertKind<null> = {
  name: 'org_member_joined',
  topic: 'account',
  link: () => '/corporate?tab=members',
  text: {
    en: () => ({ title: 'An invitation was accepted', body: 'Your organisation has a new member.' }),
    hi: () => ({ title: 'न्योता स्वीकार हुआ', body: 'आपकी संस्था में एक नया सदस्य जुड़ा है।' }),
  },
};

export const madeOrgAdminAlert: AlertKind<null> = {
  name: 'org_admin_appointed',
  topic: 'account',
  link: () => '/corporate',
  text: {
    en: () => ({
      title: 'You are now an admin of your organisation',
      body: 'You can see all its trades and manage its members.',
    }),
    hi: () => ({ title: 'अब आप अपनी संस्था के एडमिन हैं', body: 'आप उसके सारे सौदे देख सकते हैं और सदस्य जोड़ या हटा सकते हैं।' }),
  },
};

export const membershipEndedAlert: AlertKind<null> = {
  name: 'org_membership_ended',
  topic: 'account',
  link: () => '/profile',
  text: {
    en: () => ({
      title: 'You are no longer in an organisation',
      body: 'Trades that you post from now on are your own.',
    }),
    hi: () => ({ title: 'अब आप संस्था के सदस्य नहीं हैं', body: 'अब से आप जो सौदे डालेंगे, वे आपके अपने होंगे।' }),
  },
};
