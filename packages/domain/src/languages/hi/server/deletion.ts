import type { ServerTexts } from '#languages/locale';

export const deletion: ServerTexts['deletion'] = {
  page: {
    title: 'अपना अकाउंट और डेटा मिटाएँ',
    contact: 'मोबाइल नंबर या ईमेल',
    contactHint: 'अकाउंट आपका ही है, यह पक्का करने के लिए हम एक कोड भेजेंगे।',
    sendCode: 'कोड भेजें',
    code: '6 अंकों का कोड',
    codeHint: '{{contact}} पर भेजा गया कोड लिखें।',
    confirm: 'मेरा डेटा मिटाएँ',
    startAgain: 'फिर से शुरू करें',
    noAccount: '{{contact}} का कोई अकाउंट नहीं है, इसलिए मिटाने को कुछ नहीं है।',
    requested:
      'आपकी प्रोफ़ाइल छिपा दी गई है और डेटा {{day}} तक मिटा दिया जाएगा। मिटने से पहले आप साइन इन करके अपना बही-खाता निकाल सकते हैं या अनुरोध वापस ले सकते हैं।',
    openApp: 'इसी ब्राउज़र में तराज़ू खोलें',
  },
};
