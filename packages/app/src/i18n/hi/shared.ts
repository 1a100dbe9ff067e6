import type { shared as english } from '../en/shared';

export const shared: typeof english = {
  "app": {
    "name": "तराज़ू"
  },
  "tabs": {
    "all": "मुख्य हिस्से",
    "Prices": "भाव",
    "Market": "बाज़ार",
    "Books": "खाता",
    "News": "समाचार",
    "Profile": "प्रोफ़ाइल"
  },
  "common": {
    "add": "जोड़ें",
    "all": "सभी",
    "apply": "लागू करें",
    "back": "वापस",
    "cancel": "रहने दें",
    "choose": "चुनें",
    "clear": "हटाएँ",
    "clearNamed": "{{name}} हटाएँ",
    "close": "बंद करें",
    "continue": "आगे बढ़ें",
    "copied": "कॉपी हो गया। जहाँ भेजना है वहाँ पेस्ट करें",
    "date": "तारीख़",
    "delete": "मिटाएँ",
    "done": "हो गया",
    "edit": "बदलें",
    "filters": "फ़िल्टर",
    "loadMore": "और दिखाएँ",
    "more": "और विकल्प",
    "none": "कोई नहीं",
    "optional": "(ज़रूरी नहीं)",
    "refresh": "ताज़ा करें",
    "remove": "हटाएँ",
    "retry": "फिर कोशिश करें",
    "save": "सहेजें",
    "saved": "सहेज लिया",
    "search": "खोजें",
    "seeAll": "सभी देखें",
    "share": "शेयर करें",
    "deletedUser": "हटाया गया उपयोगकर्ता"
  },
  "states": {
    "loading": "लोड हो रहा है",
    "asOf": "{{time}} तक की जानकारी",
    "noConnection": "कनेक्शन नहीं है",
    "needsConnection": "इसके लिए इंटरनेट चाहिए। नेटवर्क देखकर फिर कोशिश करें।",
    "offlineTitle": "आप ऑफ़लाइन हैं",
    "offlineMessage": "कनेक्शन आते ही यह खुल जाएगा।",
    "errorTitle": "यह खुल नहीं पाया",
    "unexpected": "कुछ गड़बड़ हुई। फिर कोशिश करें।",
    "unavailableTitle": "उपलब्ध नहीं है",
    "notAllowed": "आपके खाते को यह स्क्रीन खोलने की अनुमति नहीं है।",
    "crashTitle": "इस स्क्रीन में गड़बड़ हो गई",
    "crashMessage": "आपकी सहेजी हुई जानकारी सुरक्षित है।",
    "noMatches": "कुछ नहीं मिला",
    "noMatchesHint": "दूसरी वर्तनी या कम अक्षर लिखकर देखें।"
  },
  "unsaved": {
    "title": "बिना सहेजे जाएँ?",
    "message": "आपने यहाँ जो भरा है वह मिट जाएगा।",
    "discard": "छोड़ दें",
    "keepEditing": "भरना जारी रखें"
  },
  "time": {
    "today": "आज",
    "yesterday": "कल",
    "justNow": "अभी-अभी",
    "minutesAgo": "{{count}} मिनट पहले",
    "hoursAgo_one": "{{count}} घंटा पहले",
    "hoursAgo_other": "{{count}} घंटे पहले",
    "daysAgo": "{{count}} दिन पहले",
    "beforeDawn": "रात {{time}}",
    "morning": "सुबह {{time}}",
    "afternoon": "दोपहर {{time}}",
    "evening": "शाम {{time}}",
    "night": "रात {{time}}",
    "todayAt": "आज {{time}}"
  },
  "calendar": {
    "previousMonth": "पिछला महीना",
    "nextMonth": "अगला महीना",
    "previousYear": "पिछला साल",
    "nextYear": "अगला साल",
    "sun": "रवि",
    "mon": "सोम",
    "tue": "मंगल",
    "wed": "बुध",
    "thu": "गुरु",
    "fri": "शुक्र",
    "sat": "शनि"
  },
  "units": {
    "quintal": "क्विंटल",
    "kg": "किलो",
    "tonne": "टन",
    "litre": "लीटर"
  },
  "unitsShort": {
    "quintal": "क्विं.",
    "kg": "किलो",
    "tonne": "टन",
    "litre": "ली."
  },
  "perUnit": {
    "quintal": "प्रति क्विंटल",
    "kg": "प्रति किलो",
    "tonne": "प्रति टन",
    "litre": "प्रति लीटर"
  },
  "roles": {
    "farmer": "किसान",
    "supplier": "सप्लायर या लोडर",
    "trader": "व्यापारी",
    "buyer": "ख़रीदार",
    "commission_agent": "आढ़तिया",
    "broker": "दलाल",
    "feed_company": "पशु आहार कंपनी",
    "dal_mill": "दाल मिल",
    "merchant": "कृषि कारोबारी"
  },
  "staffRoles": {
    "none": "स्टाफ़ नहीं",
    "analyst": "विश्लेषक",
    "admin": "एडमिन"
  },
  "categories": {
    "pulses": "दलहन",
    "spices": "मसाले",
    "grain": "अनाज",
    "vegoil_oilseed": "तेल और तिलहन",
    "oil_meal": "खल",
    "other": "अन्य"
  },
  "sides": {
    "sell": "बिक्री",
    "buy": "ख़रीद"
  },
  "languages": {
    "en": "English",
    "hi": "हिन्दी"
  }
};
