import type { SharedTexts } from '#languages/locale';

export const app: SharedTexts['app'] = { name: 'तराज़ू' };

export const common: SharedTexts['common'] = {
  refusals: {
    value_required: 'यह भरना ज़रूरी है',
    value_invalid: 'यह जानकारी सही नहीं है',
    value_too_short: 'यह बहुत छोटा है',
    choice_invalid: 'दिए गए विकल्पों में से चुनें',
    text_too_long: 'ज़्यादा से ज़्यादा {{limit}} अक्षर लिखें',
    text_unstorable: 'इसमें ऐसा अक्षर है जो सहेजा नहीं जा सकता',
    list_too_long: 'ज़्यादा से ज़्यादा {{limit}} दें',
    number_unreadable: 'संख्या लिखें',
    number_comma_misplaced: 'कॉमा गलत जगह है। दशमलव के लिए बिंदु लगाएँ, जैसे 12.5',
    number_two_points: 'संख्या में एक ही दशमलव बिंदु हो सकता है',
    number_not_whole: 'बिना दशमलव की संख्या लिखें',
    number_not_above: '{{limit}} से ज़्यादा होना चाहिए',
    number_too_small: 'कम से कम {{limit}} होना चाहिए',
    number_too_large: '{{limit}} से ज़्यादा नहीं हो सकता',
    too_many_decimals: 'दशमलव के बाद ज़्यादा से ज़्यादा {{places}} अंक लिखें',
    amount_too_large: 'यह रकम बहुत बड़ी है',
    day_invalid: 'सही तारीख़ चुनें',
    unit_mismatch: 'वज़न, लीटर और नग की इकाइयाँ आपस में नहीं बदली जा सकतीं',
    not_allowed: 'आपको इसकी अनुमति नहीं है',
    not_found: 'यह नहीं मिला। हो सकता है इसे हटा दिया गया हो',
  },
  deletedUser: 'हटाया गया उपयोगकर्ता',
};

export const unitsShort: SharedTexts['unitsShort'] = {
  quintal: 'क्विं.',
  kg: 'किलो',
  tonne: 'टन',
  litre: 'ली.',
  piece: 'नग',
};

export const perUnit: SharedTexts['perUnit'] = {
  quintal: 'प्रति क्विंटल',
  kg: 'प्रति किलो',
  tonne: 'प्रति टन',
  litre: 'प्रति लीटर',
  piece: 'प्रति नग',
};

export const categories: SharedTexts['categories'] = {
  pulses: 'दलहन',
  spices: 'मसाले',
  grain: 'अनाज',
  vegoil_oilseed: 'तेल और तिलहन',
  oil_meal: 'खल',
  other: 'अन्य',
};
