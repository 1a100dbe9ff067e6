import type { ScreenTexts } from '#languages/locale';

export const grid: ScreenTexts['grid'] = {
  title: 'फटाफट एंट्री',
  keys: 'Enter: अगला ख़ाना, फिर सहेजें · Up और Down: चुनें · Esc: लाइन साफ़ · तारीख़: 5, 5/1 या +7',
  correcting: 'आप सहेजी हुई एंट्री सुधार रहे हैं। Esc से वह जैसी थी वैसी रहेगी।',
  bill: 'बिल नं.',
  due: 'कब तक',
  newParty: 'नई पार्टी',
  saved_one: '{{count}} एंट्री सहेजी। सुधारने के लिए उसे चुनें।',
  saved_other: '{{count}} एंट्री सहेजीं। सुधारने के लिए किसी को चुनें।',
  narrowTitle: 'इसके लिए बड़ी स्क्रीन चाहिए',
  narrowMessage: 'लैपटॉप पर आप बिना माउस के एक के बाद एक एंट्री लिख सकते हैं।',
};
