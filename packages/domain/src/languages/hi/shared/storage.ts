import type { SharedTexts } from '#languages/locale';

export const storage: SharedTexts['storage'] = {
  faults: {
    not_copied: 'बैकअप सर्वर पर बन गया, पर बकेट में उसकी कॉपी नहीं पहुँची। S3 की सेटिंग जाँचें।',
    incomplete: 'कुछ दस्तावेज़ नहीं मिले, इसलिए वे इसमें नहीं हैं। पहले के पूरे बैकअप रखे हुए हैं। DATA_DIR और S3_URL जाँचें।',
    no_room: 'डिस्क में इसके लिए जगह नहीं थी। जगह खाली करके दोबारा बैकअप लें।',
    interrupted: 'बैकअप बनते समय सर्वर बंद हो गया। दोबारा बैकअप लें।',
    failed: 'बैकअप नहीं बन सका। वजह सर्वर के लॉग में लिखी है।',
  },
};
