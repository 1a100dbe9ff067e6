import type { Wordings } from '../wording';

export const catalogueTexts = {
  district_not_in_state: { en: 'Choose a district of this state', hi: 'इसी राज्य का ज़िला चुनें' },
  name_without_letters: { en: 'A name needs a letter or a digit', hi: 'नाम में कोई अक्षर या अंक होना चाहिए' },
  commodity_unknown: { en: 'Choose a commodity from the list', hi: 'सूची में से जिंस चुनें' },
  commodity_inactive: { en: 'This commodity is no longer in use', hi: 'यह जिंस अब चालू नहीं है' },
  commodity_name_taken: {
    en: '“{name}” is already a name of the commodity {owner}',
    hi: '“{name}” पहले से {owner} जिंस का नाम है',
  },
  commodity_unit_locked: {
    en: 'The unit cannot change once prices or trades use this commodity',
    hi: 'इस जिंस के भाव या सौदे दर्ज हो चुके हैं, इसलिए इकाई नहीं बदल सकती',
  },
  mandi_unknown: { en: 'Choose a mandi from the list', hi: 'सूची में से मंडी चुनें' },
  mandi_inactive: { en: 'This mandi is no longer in use', hi: 'यह मंडी अब चालू नहीं है' },
  mandi_name_taken: {
    en: '“{name}” is already a name of the mandi {owner} in this district',
    hi: 'इस ज़िले में “{name}” पहले से {owner} मंडी का नाम है',
  },
  catalogue_changed: {
    en: 'Someone has just added one of these names. Try again',
    hi: 'इनमें से एक नाम अभी-अभी किसी ने जोड़ा है। फिर कोशिश करें',
  },
  merge_into_itself: { en: 'Choose a different one to merge into', hi: 'मिलाने के लिए कोई दूसरा नाम चुनें' },
} satisfies Wordings;
