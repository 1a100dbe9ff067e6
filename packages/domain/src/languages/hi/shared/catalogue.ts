import type { SharedTexts } from '#languages/locale';

export const catalogue: SharedTexts['catalogue'] = {
  refusals: {
    name_not_in_hindi: 'नाम हिन्दी अक्षरों में लिखें',
    district_not_in_state: 'इसी राज्य का ज़िला चुनें',
    name_without_letters: 'नाम में कोई अक्षर या अंक होना चाहिए',
  },
};
