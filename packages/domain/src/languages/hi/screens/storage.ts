import type { ScreenTexts } from '#languages/locale';

export const storage: ScreenTexts['storage'] = {
  title: 'बैकअप और डिस्क',
  hint: 'पिछला सही बैकअप और बची हुई जगह',
  open: 'देखें',
  lastGood: 'पिछला सही बैकअप',
  noneYet: 'अभी कोई नहीं',
  schedule: 'कब बनता है',
  nightly: 'रोज़ रात 2:30 बजे',
  kept: 'कितने रखे जाते हैं',
  newest: 'पिछले {{number}}',
  place: 'कहाँ रखे हैं',
  places: {
    same_disk: 'डेटा वाली डिस्क पर ही',
    other_disk: 'दूसरी डिस्क पर',
    bucket: 'सर्वर पर और बकेट में',
  },
  unsafe: {
    off: {
      title: 'बैकअप बंद है',
      advice: 'अगर आप ख़ुद बैकअप नहीं लेते, तो सर्वर की सेटिंग में BACKUPS_KEPT को 0 से ऊपर रखें।',
    },
    same_disk: {
      title: 'यह डिस्क ख़राब हुई तो बैकअप भी चले जाएँगे',
      advice: 'सर्वर की सेटिंग में BACKUP_DIR को दूसरी डिस्क पर रखें या S3_URL भरें।',
    },
  },
  faultTitle: 'पिछले बैकअप में गड़बड़ हुई',
  backUpNow: 'अभी बैकअप लें',
  started: 'बैकअप शुरू हो गया',
  recent: 'हाल के बैकअप',
  outcomes: {
    running: 'बन रहा है',
    whole: 'सही',
    not_copied: 'कॉपी नहीं हुआ',
    incomplete: 'अधूरा',
    no_room: 'जगह नहीं थी',
    interrupted: 'बीच में रुका',
    failed: 'नहीं बना',
  },
  space: 'डिस्क में जगह',
  disks: { data: 'सर्वर की डिस्क', backups: 'बैकअप की डिस्क' },
  free: '{{total}} में से {{free}} खाली',
  shortages: {
    low: { title: 'डिस्क भर रही है', advice: 'जगह खाली करें या बड़ी डिस्क लगाएँ।' },
    scarce: { title: 'डिस्क लगभग भर गई है', advice: 'इस पर फ़ाइल, इंपोर्ट या बैकअप नहीं सहेजा जा सकता। अभी जगह खाली करें।' },
    full: { title: 'डिस्क भर गई है', advice: 'लोग सब देख सकते हैं, पर कुछ सहेज नहीं सकते। अभी जगह खाली करें।' },
  },
};
