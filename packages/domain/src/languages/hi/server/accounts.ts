import type { ServerTexts } from '#languages/locale';

export const accounts: ServerTexts['accounts'] = {
  refusals: {
    sms_not_set_up: 'यह सर्वर अभी एसएमएस नहीं भेज सकता। ईमेल पता इस्तेमाल करें',
    mail_not_set_up: 'यह सर्वर अभी ईमेल नहीं भेज सकता',
    code_not_sent: 'कोड नहीं भेजा जा सका। थोड़ी देर में फिर कोशिश करें',
    code_wrong: 'यह कोड गलत है। जाँचकर फिर लिखें',
    code_expired: 'इस कोड का समय निकल गया है या यह इस्तेमाल हो चुका है। नया कोड मँगाएँ',
    code_locked: 'कई बार गलत कोड डाला गया। {{minutes}} मिनट रुककर नया कोड मँगाएँ',
    passkey_refused: 'यह पासकी स्वीकार नहीं हुई। फिर कोशिश करें या कोड से साइन इन करें',
    passkey_not_saved: 'पासकी सहेजी नहीं जा सकी। फिर कोशिश करें',
    account_suspended: 'यह अकाउंट निलंबित है। अपील के लिए संपर्क करें: {{contact}}',
    last_admin: 'यही अकेले एडमिन हैं। पहले किसी और को एडमिन बनाएँ',
  },
  codeMessage: {
    subject: '{{code}} आपका तराज़ू कोड है',
    // Operators register this as a DLT template, so changing it stops their SMS.
    text: '{{code}} आपका तराज़ू कोड है। {{minutes}} मिनट तक मान्य। किसी को न बताएँ।',
  },
};
