import type { Wordings } from '../wording';

export const pricesTexts = {
  modal_out_of_range: {
    en: 'Modal must be between min and max',
    hi: 'मॉडल भाव न्यूनतम और अधिकतम के बीच होना चाहिए',
  },
  price_in_future: { en: 'A price cannot be dated in the future', hi: 'आने वाली तारीख़ का भाव दर्ज नहीं हो सकता' },
  price_implausible: {
    en: '{price} is very far from the 7-day level of {level}. Check the figure and its unit',
    hi: '{price} का भाव 7 दिन के स्तर {level} से बहुत दूर है। अंक और इकाई जाँच लें',
  },
  too_many_pins: {
    en: 'You can pin up to {limit} prices. Remove one first',
    hi: 'ज़्यादा से ज़्यादा {limit} भाव पिन हो सकते हैं। पहले कोई एक हटाएँ',
  },
  too_many_price_alerts: {
    en: 'You can have up to {limit} price alerts. Remove one first',
    hi: 'ज़्यादा से ज़्यादा {limit} भाव अलर्ट रख सकते हैं। पहले कोई एक हटाएँ',
  },
} satisfies Wordings;
