import type { ServerTexts } from '#languages/locale';

export const catalogue: ServerTexts['catalogue'] = {
  refusals: {
    commodity_unknown: 'सूची में से फ़सल चुनें',
    commodity_inactive: 'यह फ़सल अब चालू नहीं है',
    commodity_name_taken: '“{{name}}” पहले से {{owner}} फ़सल का नाम है',
    commodity_unit_locked: 'इस फ़सल के भाव या सौदे दर्ज हो चुके हैं, इसलिए इकाई नहीं बदल सकती',
    mandi_unknown: 'सूची में से मंडी चुनें',
    mandi_inactive: 'यह मंडी अब चालू नहीं है',
    mandi_name_taken: 'इस ज़िले में “{{name}}” पहले से {{owner}} मंडी का नाम है',
    catalogue_changed: 'इनमें से एक नाम अभी-अभी किसी ने जोड़ा है। फिर कोशिश करें',
    no_unknown_names: 'इस फ़ाइल का कोई अनजान नाम रुका नहीं है',
    merge_into_itself: 'मिलाने के लिए कोई दूसरा नाम चुनें',
  },
};
