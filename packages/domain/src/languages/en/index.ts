import type { Locale } from '../locale';

export const en: Locale = {
  englishName: 'English',
  months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  texts: {
    shared: () => import('./shared'),
    screens: () => import('./screens'),
    server: () => import('#serverTexts/en'),
  },
};
