import type { SharedTexts } from '#languages/locale';

export const moderation: SharedTexts['moderation'] = {
  refusals: {
    report_note_needed: 'बताएँ कि क्या हुआ',
  },
};
