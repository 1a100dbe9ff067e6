import type { ScreenTexts } from '#languages/locale';

export const tabs: ScreenTexts['tabs'] = {
  all: 'मुख्य हिस्से',
  Prices: 'भाव',
  Market: 'बाज़ार',
  Books: 'खाता',
  News: 'समाचार',
  Profile: 'प्रोफ़ाइल',
};

export const common: ScreenTexts['common'] = {
  add: 'जोड़ें',
  all: 'सभी',
  apply: 'लागू करें',
  back: 'वापस',
  cancel: 'रहने दें',
  choose: 'चुनें',
  clear: 'हटाएँ',
  clearNamed: '{{name}} हटाएँ',
  close: 'बंद करें',
  continue: 'आगे बढ़ें',
  downloaded: 'फ़ाइल आपके डाउनलोड में है',
  copied: 'कॉपी हो गया। जहाँ भेजना है वहाँ पेस्ट करें',
  date: 'तारीख़',
  done: 'हो गया',
  edit: 'बदलें',
  loadMore: 'और दिखाएँ',
  more: 'और विकल्प',
  none: 'कोई नहीं',
  optional: '(ज़रूरी नहीं)',
  refresh: 'ताज़ा करें',
  remove: 'हटाएँ',
  retry: 'फिर कोशिश करें',
  save: 'सहेजें',
  saved: 'सहेज लिया',
  search: 'खोजें',
  seeAll: 'सभी देखें',
  share: 'शेयर करें',
};

export const states: ScreenTexts['states'] = {
  loading: 'लोड हो रहा है',
  slow: 'जवाब आने में देर हो रही है। कोशिश जारी है।',
  notRefreshed: 'नई जानकारी नहीं आ सकी। जो दिख रहा है, वह पुराना हो सकता है।',
  asOf: '{{time}} तक की जानकारी',
  noConnection: 'कनेक्शन नहीं है',
  needsConnection: 'इसके लिए इंटरनेट चाहिए। नेटवर्क देखकर फिर कोशिश करें।',
  offlineTitle: 'आप ऑफ़लाइन हैं',
  offlineMessage: 'कनेक्शन आते ही यह खुल जाएगा।',
  errorTitle: 'यह खुल नहीं पाया',
  unexpected: 'कुछ गड़बड़ हुई। फिर कोशिश करें।',
  unavailableTitle: 'उपलब्ध नहीं है',
  notAllowed: 'आपको यह स्क्रीन खोलने की अनुमति नहीं है।',
  crashTitle: 'इस स्क्रीन में गड़बड़ हो गई',
  crashMessage: 'आपकी सहेजी हुई जानकारी सुरक्षित है।',
  outdatedTitle: 'यह ऐप पुराना हो गया है',
  outdatedMessage: 'नई जानकारी पाने और भेजने के लिए इसे अपडेट करें। आपके ड्राफ़्ट और बिना भेजी एंट्री सुरक्षित हैं।',
  update: 'ऐप अपडेट करें',
  noMatches: 'कुछ नहीं मिला',
  noMatchesHint: 'दूसरी स्पेलिंग या कम अक्षर लिखकर देखें।',
};

export const unsaved: ScreenTexts['unsaved'] = {
  title: 'बिना सहेजे जाएँ?',
  message: 'आपने यहाँ जो भरा है वह मिट जाएगा।',
  discard: 'छोड़ दें',
  keepEditing: 'भरना जारी रखें',
};

export const time: ScreenTexts['time'] = {
  today: 'आज',
  yesterday: 'कल',
  justNow: 'अभी-अभी',
  minutesAgo: '{{count}} मिनट पहले',
  hoursAgo_one: '{{count}} घंटा पहले',
  hoursAgo_other: '{{count}} घंटे पहले',
  daysAgo: '{{count}} दिन पहले',
  beforeDawn: 'रात {{time}}',
  morning: 'सुबह {{time}}',
  afternoon: 'दोपहर {{time}}',
  evening: 'शाम {{time}}',
  night: 'रात {{time}}',
  todayAt: 'आज {{time}}',
};

export const periods: ScreenTexts['periods'] = {
  label: 'सभी तारीख़ें',
  title: 'तारीख़ें',
  today: 'आज',
  last_30_days: 'पिछले 30 दिन',
  this_month: 'यह महीना',
  last_month: 'पिछला महीना',
  this_financial_year: 'यह वित्त वर्ष',
  last_financial_year: 'पिछला वित्त वर्ष',
  custom: 'तारीख़ें चुनें',
  from: 'किस दिन से',
  to: 'किस दिन तक',
};

export const calendar: ScreenTexts['calendar'] = {
  previousMonth: 'पिछला महीना',
  nextMonth: 'अगला महीना',
  previousYear: 'पिछला साल',
  nextYear: 'अगला साल',
  sun: 'रवि',
  mon: 'सोम',
  tue: 'मंगल',
  wed: 'बुध',
  thu: 'गुरु',
  fri: 'शुक्र',
  sat: 'शनि',
};

export const units: ScreenTexts['units'] = {
  quintal: 'क्विंटल',
  kg: 'किलो',
  tonne: 'टन',
  litre: 'लीटर',
  piece: 'नग',
};

export const roles: ScreenTexts['roles'] = {
  farmer: 'किसान',
  supplier: 'सप्लायर या लोडर',
  trader: 'व्यापारी',
  buyer: 'ख़रीदार',
  commission_agent: 'आढ़तिया',
  broker: 'दलाल',
  feed_company: 'पशु आहार कंपनी',
  dal_mill: 'दाल मिल',
  merchant: 'कृषि कारोबारी',
};

export const staffRoles: ScreenTexts['staffRoles'] = {
  none: 'स्टाफ़ नहीं',
  analyst: 'विश्लेषक',
  admin: 'एडमिन',
};

export const sides: ScreenTexts['sides'] = {
  sell: 'बिक्री',
  buy: 'ख़रीद',
};
