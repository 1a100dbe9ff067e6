import type { Locale } from '../locale';

export const en: Locale = {
  englishName: 'English',
  months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  paymentTerms: { delivery: 'On delivery', advance: 'In advance', week: 'Within 7 days', fortnight: 'Within 15 days' },
  texts: {
    shared: () => import('./shared'),
    opening: () => import('./screens/opening'),
    screens: () => import('./screens'),
    server: () => import('#serverTexts/en'),
  },
};
