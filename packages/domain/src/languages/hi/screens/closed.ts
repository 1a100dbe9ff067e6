import type { ScreenTexts } from '#languages/locale';

export const closed: ScreenTexts['closed'] = {
  badge: 'आज बंद',
  weekly: 'हर {{weekday}} की तरह आज मंडी बंद है।',
  holiday: '{{name}} की वजह से आज मंडी बंद है।',
  reopens: '{{weekday}}, {{day}} को खुलेगी।',
  weekdays: {
    sunday: 'रविवार',
    monday: 'सोमवार',
    tuesday: 'मंगलवार',
    wednesday: 'बुधवार',
    thursday: 'गुरुवार',
    friday: 'शुक्रवार',
    saturday: 'शनिवार',
  },
  tomorrow: {
    weekly: 'हर {{weekday}} की तरह कल मंडी बंद रहेगी।',
    holiday: '{{name}} की वजह से कल मंडी बंद रहेगी।',
  },
};
