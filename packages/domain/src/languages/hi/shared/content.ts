import type { SharedTexts } from '#languages/locale';

export const content: SharedTexts['content'] = {
  refusals: {
    forecast_range_reversed: 'ऊपरी भाव निचले भाव से कम नहीं हो सकता',
  },
};
