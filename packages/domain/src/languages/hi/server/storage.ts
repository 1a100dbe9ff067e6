import type { ServerTexts } from '#languages/locale';

export const storage: ServerTexts['storage'] = {
  refusals: {
    disk_full: 'सर्वर की डिस्क भर गई है, इसलिए यह सहेजा नहीं जा सका। एडमिन के जगह खाली करने के बाद फिर कोशिश करें',
    upload_stalled: 'भेजना बीच में रुक गया। नेटवर्क देखकर फिर कोशिश करें',
    upload_file_missing: 'भेजने के लिए फ़ाइल चुनें',
    backups_off: 'सर्वर की सेटिंग में बैकअप बंद है',
  },
  alerts: {
    backupFault: 'बैकअप में गड़बड़ हुई है',
    low: { title: 'सर्वर की डिस्क भर रही है', body: '{{free}} जगह बची है। अपलोड रुकने से पहले जगह खाली करें।' },
    scarce: { title: 'सर्वर की डिस्क भर गई है', body: 'सिर्फ़ {{free}} जगह बची है। अभी जगह खाली करें।' },
  },
};
