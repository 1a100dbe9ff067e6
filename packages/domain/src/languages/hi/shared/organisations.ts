import type { SharedTexts } from '#languages/locale';

export const organisations: SharedTexts['organisations'] = {
  refusals: {
    gst_number_malformed: 'जीएसटी नंबर में 15 अक्षर और अंक होते हैं, जैसे 22AAAAA0000A1Z5',
    gst_number_mistyped: 'इस जीएसटी नंबर में कोई गलती है। अपने प्रमाणपत्र से एक-एक अक्षर मिलाएँ',
    report_period_reversed: 'आख़िरी तारीख़ शुरू की तारीख़ से पहले नहीं हो सकती',
  },
};
