import type { Wordings } from '../messages';

/** What staff can do. The log stores the key and ids, so it reads in either language and holds no personal text. */
export const STAFF_ACTION_WORDINGS = {
  price_entered: { en: 'Entered a price', hi: 'भाव दर्ज किया' },
  price_removed: { en: 'Removed a price', hi: 'भाव हटाया' },
  held_price_confirmed: { en: 'Confirmed a held price', hi: 'रोका गया भाव मंज़ूर किया' },
  held_price_discarded: { en: 'Discarded a held price', hi: 'रोका गया भाव हटाया' },
  msp_set: { en: 'Set an MSP', hi: 'समर्थन मूल्य दर्ज किया' },
  msp_removed: { en: 'Removed an MSP', hi: 'समर्थन मूल्य हटाया' },
  prices_imported: { en: 'Imported prices', hi: 'भाव इंपोर्ट किए' },
  import_undone: { en: 'Undid an import', hi: 'इंपोर्ट वापस लिया' },
  commodity_added: { en: 'Added a commodity', hi: 'जिंस जोड़ी' },
  commodity_edited: { en: 'Edited a commodity', hi: 'जिंस में बदलाव किया' },
  commodities_merged: { en: 'Merged commodities', hi: 'दो जिंसों को एक किया' },
  mandi_added: { en: 'Added a mandi', hi: 'मंडी जोड़ी' },
  mandi_edited: { en: 'Edited a mandi', hi: 'मंडी में बदलाव किया' },
  mandis_merged: { en: 'Merged mandis', hi: 'दो मंडियों को एक किया' },
  news_published: { en: 'Published a news post', hi: 'समाचार प्रकाशित किया' },
  news_edited: { en: 'Edited a news post', hi: 'समाचार में बदलाव किया' },
  news_removed: { en: 'Removed a news post', hi: 'समाचार हटाया' },
  analysis_published: { en: 'Published an analysis', hi: 'विश्लेषण प्रकाशित किया' },
  analysis_edited: { en: 'Edited an analysis', hi: 'विश्लेषण में बदलाव किया' },
  analysis_removed: { en: 'Removed an analysis', hi: 'विश्लेषण हटाया' },
  admin_appointed: { en: 'Appointed an admin', hi: 'एडमिन बनाया' },
  analyst_appointed: { en: 'Appointed an analyst', hi: 'विश्लेषक बनाया' },
  staff_role_removed: { en: 'Removed a staff role', hi: 'स्टाफ़ की भूमिका हटाई' },
  user_suspended: { en: 'Suspended a user', hi: 'अकाउंट निलंबित किया' },
  user_reinstated: { en: 'Lifted a suspension', hi: 'निलंबन हटाया' },
  negotiation_viewed: { en: 'Read a reported trade’s offers', hi: 'शिकायत वाले सौदे का मोलभाव देखा' },
  document_viewed: { en: 'Opened a reported trade’s document', hi: 'शिकायत वाले सौदे का दस्तावेज़ खोला' },
  report_upheld: { en: 'Upheld a report', hi: 'शिकायत सही मानी' },
  report_dismissed: { en: 'Dismissed a report', hi: 'शिकायत ख़ारिज की' },
  trade_closed: { en: 'Closed a reported trade', hi: 'शिकायत वाला सौदा बंद किया' },
  deal_struck: { en: 'Struck a deal from Price Discovery', hi: 'सौदे को “भाव की परख” से हटाया' },
  deletion_completed: { en: 'Completed a deletion', hi: 'डेटा मिटाने का अनुरोध पूरा किया' },
} satisfies Wordings;

export type StaffAction = keyof typeof STAFF_ACTION_WORDINGS;
export const STAFF_ACTIONS = Object.keys(STAFF_ACTION_WORDINGS) as [StaffAction, ...StaffAction[]];
