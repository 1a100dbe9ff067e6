import type { Wordings } from '../wording';

export const contentTexts = {
  forecast_range_reversed: { en: 'High must be at least as much as low', hi: 'ऊपरी भाव निचले भाव से कम नहीं हो सकता' },
  forecast_call_locked: {
    en: 'A forecast’s figures lock {minutes} minutes after it is published. Publish a new one instead',
    hi: 'प्रकाशित होने के {minutes} मिनट बाद अनुमान के आँकड़े नहीं बदल सकते। नया अनुमान प्रकाशित करें',
  },
  forecast_ended: {
    en: 'This forecast’s horizon has passed, so it can no longer be changed',
    hi: 'इस अनुमान की अवधि पूरी हो चुकी है, इसलिए अब इसे बदला नहीं जा सकता',
  },
  note_takes_no_call: {
    en: 'Only a forecast has a direction, range and horizon',
    hi: 'रुख़, दायरा और अवधि सिर्फ़ अनुमान में होते हैं',
  },
} satisfies Wordings;
