import type { Wordings } from '../wording';

export const accountsTexts = {
  contact_invalid: {
    en: 'Enter a 10-digit mobile number or an e-mail address',
    hi: '10 अंकों का मोबाइल नंबर या ईमेल पता लिखें',
  },
  sms_not_set_up: {
    en: 'This server cannot send SMS yet. Use an e-mail address',
    hi: 'यह सर्वर अभी एसएमएस नहीं भेज सकता। ईमेल पता इस्तेमाल करें',
  },
  mail_not_set_up: { en: 'This server cannot send e-mail yet', hi: 'यह सर्वर अभी ईमेल नहीं भेज सकता' },
  code_not_sent: {
    en: 'The code could not be sent. Try again in a moment',
    hi: 'कोड नहीं भेजा जा सका। थोड़ी देर में फिर कोशिश करें',
  },
  code_wrong: { en: 'That code is wrong. Check it and try again', hi: 'यह कोड गलत है। जाँचकर फिर लिखें' },
  code_expired: {
    en: 'That code has expired or was already used. Ask for a new one',
    hi: 'इस कोड का समय निकल गया है या यह इस्तेमाल हो चुका है। नया कोड मँगाएँ',
  },
  code_locked: {
    en: 'Too many wrong codes. Wait {minutes} minutes, then ask for a new one',
    hi: 'कई बार गलत कोड डाला गया। {minutes} मिनट रुककर नया कोड मँगाएँ',
  },
  passkey_refused: {
    en: 'That passkey was not accepted. Try again, or sign in with a code',
    hi: 'यह पासकी स्वीकार नहीं हुई। फिर कोशिश करें या कोड से साइन इन करें',
  },
  passkey_not_saved: { en: 'The passkey could not be saved. Try again', hi: 'पासकी सहेजी नहीं जा सकी। फिर कोशिश करें' },
  account_suspended: {
    en: 'This account is suspended. To appeal, contact {contact}',
    hi: 'यह अकाउंट निलंबित है। अपील के लिए संपर्क करें: {contact}',
  },
  terms_needed: { en: 'Accept the terms to continue', hi: 'आगे बढ़ने के लिए शर्तें स्वीकार करें' },
  last_admin: {
    en: 'This is the only admin. Make someone else an admin first',
    hi: 'यही अकेले एडमिन हैं। पहले किसी और को एडमिन बनाएँ',
  },
} satisfies Wordings;
