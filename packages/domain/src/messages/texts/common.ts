import type { Wordings } from '../wording';

export const commonTexts = {
  value_required: { en: 'Fill this in', hi: 'यह भरना ज़रूरी है' },
  value_invalid: { en: 'This value is not valid', hi: 'यह जानकारी सही नहीं है' },
  value_too_short: { en: 'This is too short', hi: 'यह बहुत छोटा है' },
  choice_invalid: { en: 'Choose one of the options', hi: 'दिए गए विकल्पों में से चुनें' },
  text_too_long: { en: 'Use at most {limit} characters', hi: 'ज़्यादा से ज़्यादा {limit} अक्षर लिखें' },
  text_unstorable: { en: 'This text has a character that cannot be saved', hi: 'इसमें ऐसा अक्षर है जो सहेजा नहीं जा सकता' },
  list_too_long: { en: 'Give at most {limit}', hi: 'ज़्यादा से ज़्यादा {limit} दें' },
  number_unreadable: { en: 'Enter a number', hi: 'संख्या लिखें' },
  number_comma_misplaced: {
    en: 'A comma is in the wrong place. For decimals use a point, as in 12.5',
    hi: 'कॉमा गलत जगह है। दशमलव के लिए बिंदु लगाएँ, जैसे 12.5',
  },
  number_two_points: { en: 'A number can have only one decimal point', hi: 'संख्या में एक ही दशमलव बिंदु हो सकता है' },
  number_not_whole: { en: 'Enter a whole number', hi: 'बिना दशमलव की संख्या लिखें' },
  number_not_above: { en: 'Must be more than {limit}', hi: '{limit} से ज़्यादा होना चाहिए' },
  number_too_small: { en: 'Must be at least {limit}', hi: 'कम से कम {limit} होना चाहिए' },
  number_too_large: { en: 'Must be at most {limit}', hi: '{limit} से ज़्यादा नहीं हो सकता' },
  too_many_decimals: { en: 'Use at most {places} decimal places', hi: 'दशमलव के बाद ज़्यादा से ज़्यादा {places} अंक लिखें' },
  amount_too_large: { en: 'This amount is too large', hi: 'यह रकम बहुत बड़ी है' },
  day_invalid: { en: 'Choose a real date', hi: 'सही तारीख़ चुनें' },
  unit_mismatch: { en: 'Litres and weights cannot be mixed', hi: 'लीटर और वज़न की इकाइयाँ आपस में नहीं बदली जा सकतीं' },
  cursor_invalid: {
    en: 'This page of the list is not valid. Load the list again',
    hi: 'सूची का यह पन्ना सही नहीं है। सूची फिर से खोलें',
  },
  request_unreadable: { en: 'The request could not be read', hi: 'अनुरोध पढ़ा नहीं जा सका' },
  request_too_large: { en: 'The request is too large', hi: 'अनुरोध बहुत बड़ा है' },
  sign_in_needed: { en: 'Sign in to continue', hi: 'आगे बढ़ने के लिए साइन इन करें' },
  profile_needed: { en: 'Finish setting up your profile first', hi: 'पहले अपनी प्रोफ़ाइल पूरी करें' },
  not_allowed: { en: 'You do not have permission to do this', hi: 'आपको इसकी अनुमति नहीं है' },
  not_found: {
    en: 'This could not be found. It may have been removed',
    hi: 'यह नहीं मिला। हो सकता है इसे हटा दिया गया हो',
  },
  too_many_requests: {
    en: 'Too many tries. Try again in {minutes} min',
    hi: 'बहुत बार कोशिश हो चुकी है। {minutes} मिनट बाद फिर कोशिश करें',
  },
  files_unavailable: {
    en: 'Documents cannot be stored or opened right now. Try again soon',
    hi: 'अभी दस्तावेज़ सहेजे या खोले नहीं जा सकते। थोड़ी देर में फिर कोशिश करें',
  },
  server_fault: { en: 'Something went wrong on our side. Try again', hi: 'हमारी तरफ़ कुछ गड़बड़ हुई। फिर कोशिश करें' },
} satisfies Wordings;
