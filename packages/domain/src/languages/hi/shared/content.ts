import type { SharedTexts } from '#languages';

export const content: SharedTexts['content'] = {
  refusals: {
    forecast_range_reversed: 'ऊपरी भाव निचले भाव से कम नहीं हो सकता',
  },
};
