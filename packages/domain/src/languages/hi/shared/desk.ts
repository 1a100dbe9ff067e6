import type { SharedTexts } from '#languages/locale';

export const desk: SharedTexts['desk'] = {
  refusals: {
    closed_all_week: 'कम से कम एक दिन खुला रखें',
    holiday_span_invalid: 'आख़िरी दिन पहले दिन से {{limit}} दिन के अंदर होना चाहिए',
  },
};
