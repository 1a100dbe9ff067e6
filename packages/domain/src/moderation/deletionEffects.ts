import type { Wording } from '../messages';

import { DELETION_DAYS } from './deletion';

/** What a person is told before they ask, in the app and on the web page alike. */
export const DELETION_EFFECTS: Record<'atOnce' | 'erased' | 'kept', { heading: Wording; points: Wording[] }> = {
  atOnce: {
    heading: { en: 'At once', hi: 'तुरंत' },
    points: [
      { en: 'Your profile and trades are hidden from the market.', hi: 'आपकी प्रोफ़ाइल और सौदे बाज़ार में दिखने बंद हो जाएँगे।' },
      { en: 'Your open trades close and your offers are withdrawn.', hi: 'आपके खुले सौदे बंद होंगे और आपके ऑफ़र वापस हो जाएँगे।' },
      {
        en: 'You can still export your books and finish agreed deals.',
        hi: 'आप बही-खाता निकाल सकेंगे और पक्के सौदे पूरे कर सकेंगे।',
      },
    ],
  },
  erased: {
    heading: {
      en: `What goes, at any time within ${DELETION_DAYS} days`,
      hi: `${DELETION_DAYS} दिन के अंदर कभी भी यह मिट जाएगा`,
    },
    points: [
      { en: 'Your name, mobile number or e-mail, and passkeys.', hi: 'आपका नाम, मोबाइल नंबर या ईमेल, और पासकी।' },
      { en: 'Your books, documents, watchlist and alerts.', hi: 'आपका बही-खाता, दस्तावेज़, वॉचलिस्ट और सूचनाएँ।' },
      { en: 'Every message, note and comment that you wrote.', hi: 'आपके लिखे सभी संदेश, नोट और टिप्पणियाँ।' },
      {
        en: 'Agreed deals not delivered by then are cancelled.',
        hi: 'जिन पक्के सौदों की तब तक डिलीवरी नहीं हुई, वे रद्द हो जाएँगे।',
      },
    ],
  },
  kept: {
    heading: { en: 'What stays', hi: 'यह बना रहेगा' },
    points: [
      {
        en: 'The figures of past trades and the stars you gave, without your name.',
        hi: 'पुराने सौदों के आँकड़े और आपके दिए स्टार, आपके नाम के बिना।',
      },
      {
        en: 'What other people wrote themselves, as in their own books.',
        hi: 'जो दूसरों ने ख़ुद लिखा है, जैसे अपने बही-खाते में।',
      },
    ],
  },
};
