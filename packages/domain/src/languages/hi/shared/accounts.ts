import type { SharedTexts } from '#languages/locale';

export const accounts: SharedTexts['accounts'] = {
  refusals: {
    contact_invalid: '10 अंकों का मोबाइल नंबर या ईमेल पता लिखें',
    terms_needed: 'आगे बढ़ने के लिए शर्तें स्वीकार करें',
  },
};
