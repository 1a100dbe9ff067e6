import type { Locale } from '../locale';

import { states } from './names/states';

export const hi: Locale = {
  englishName: 'Hindi',
  months: ['जनवरी', 'फ़रवरी', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुलाई', 'अगस्त', 'सितंबर', 'अक्टूबर', 'नवंबर', 'दिसंबर'],
  paymentTerms: { delivery: 'डिलीवरी पर', advance: 'एडवांस', week: '7 दिन में', fortnight: '15 दिन में' },
  texts: {
    shared: () => import('./shared'),
    opening: () => import('./screens/opening'),
    screens: () => import('./screens'),
    server: () => import('#serverTexts/hi'),
  },
  names: { languages: { English: 'अंग्रेज़ी', Hindi: 'हिन्दी' }, states },
  longLists: { districts: () => import('./names/districts'), commodities: () => import('./names/commodities') },
  nameField: 'nameHi',
};
