import type { ServerTexts } from '#languages/locale';

export const content: ServerTexts['content'] = {
  refusals: {
    forecast_call_locked: 'प्रकाशित होने के {{minutes}} मिनट बाद अनुमान के आँकड़े नहीं बदल सकते। नया अनुमान प्रकाशित करें',
    edited_meanwhile: 'आपके खोलने के बाद किसी साथी ने इसे बदल दिया है। उनका लिखा पढ़कर फिर सेव करें',
    forecast_ended: 'इस अनुमान की अवधि पूरी हो चुकी है, इसलिए अब इसे बदला नहीं जा सकता',
    note_takes_no_call: 'रुख़, दायरा और अवधि सिर्फ़ अनुमान में होते हैं',
  },
};
