import type { Wordings } from '../wording';

export const organisationsTexts = {
  gst_number_malformed: {
    en: 'A GST number has 15 characters and looks like 22AAAAA0000A1Z5',
    hi: 'जीएसटी नंबर में 15 अक्षर और अंक होते हैं, जैसे 22AAAAA0000A1Z5',
  },
  gst_number_mistyped: {
    en: 'This GST number has a mistake. Check each character against your certificate',
    hi: 'इस जीएसटी नंबर में कोई गलती है। अपने प्रमाणपत्र से एक-एक अक्षर मिलाएँ',
  },
  already_in_organisation: {
    en: 'You are already in an organisation. Leave it first',
    hi: 'आप पहले से एक संस्था में हैं। पहले उसे छोड़ें',
  },
  organisation_full: {
    en: 'An organisation can have at most {limit} members and invitations',
    hi: 'एक संस्था में सदस्य और न्योते मिलाकर {limit} से ज़्यादा नहीं हो सकते',
  },
  invitation_gone: {
    en: 'This invitation has expired or was withdrawn. Ask for a new one',
    hi: 'इस न्योते का समय निकल गया है या इसे वापस ले लिया गया है। नया न्योता माँगें',
  },
  last_org_admin: {
    en: 'An organisation needs an admin. In the Corporate Panel, make another member an admin first, or dissolve the organisation',
    hi: 'संस्था में एक एडमिन होना ज़रूरी है। कॉर्पोरेट पैनल में पहले किसी और सदस्य को एडमिन बनाएँ, या संस्था बंद करें',
  },
  member_unavailable: {
    en: 'This member’s account is not active. Choose someone else',
    hi: 'इस सदस्य का अकाउंट चालू नहीं है। किसी और को चुनें',
  },
  report_period_reversed: { en: 'The end cannot be before the start', hi: 'आख़िरी तारीख़ शुरू की तारीख़ से पहले नहीं हो सकती' },
} satisfies Wordings;
