import type { ServerTexts } from '#languages/locale';

export const organisations: ServerTexts['organisations'] = {
  refusals: {
    already_in_organisation: 'आप पहले से एक संस्था में हैं। पहले उसे छोड़ें',
    member_already: 'ये पहले से सदस्य हैं',
    organisation_full: 'एक संस्था में सदस्य और न्योते मिलाकर {{limit}} से ज़्यादा नहीं हो सकते',
    invitation_gone: 'इस न्योते का समय निकल गया है या इसे वापस ले लिया गया है। नया न्योता माँगें',
    last_org_admin: 'संस्था में एक एडमिन होना ज़रूरी है। कॉर्पोरेट पैनल में पहले किसी और सदस्य को एडमिन बनाएँ, या संस्था बंद करें',
    member_unavailable: 'इस सदस्य का अकाउंट चालू नहीं है। किसी और को चुनें',
  },
  alerts: {
    org_invitation: { title: 'एक संस्था ने आपको न्योता भेजा है', body: 'स्वीकार या मना करने के लिए न्योता खोलें।' },
    org_member_joined: { title: 'न्योता स्वीकार हुआ', body: 'आपकी संस्था में एक नया सदस्य जुड़ा है।' },
    org_admin_appointed: {
      title: 'अब आप अपनी संस्था के एडमिन हैं',
      body: 'आप उसके सारे सौदे देख सकते हैं और सदस्य जोड़ या हटा सकते हैं।',
    },
    org_membership_ended: { title: 'अब आप संस्था के सदस्य नहीं हैं', body: 'अब से आप जो सौदे डालेंगे, वे आपके अपने होंगे।' },
  },
  invitationMessage: {
    subject: 'तराज़ू पर न्योता',
    mail: 'एक संस्था ने आपको तराज़ू पर अपनी टीम में जुड़ने का न्योता भेजा है। देखने के लिए {{days}} दिन के अंदर इसी ईमेल से साइन इन करें और प्रोफ़ाइल खोलें।',
    // Operators register this as a DLT template, so changing it stops their SMS.
    sms: 'तराज़ू पर आपके लिए न्योता है।',
  },
};
