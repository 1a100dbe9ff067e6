import type { SharedTexts } from '#languages/locale';

export const lots: SharedTexts['lots'] = {
  refusals: {
    gross_not_above_tare: 'भरा वज़न ख़ाली वज़न से ज़्यादा होना चाहिए',
    quantity_not_as_weighed: 'मात्रा तौल से नहीं मिलती',
    lot_same_party: 'किसान अपना ही माल नहीं ख़रीद सकता',
    lot_rate_needed: 'किसान का हिसाब करने से पहले भाव लिखें',
    lot_recovers_too_much: 'पेशगी और ब्याज इस लॉट की रकम से ज़्यादा हैं',
  },
};
