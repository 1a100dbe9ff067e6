import type { SharedTexts } from '#languages/locale';

export const papers: SharedTexts['papers'] = {
  refusals: {
    bank_account_malformed: 'खाता नंबर वैसा लिखें जैसा पासबुक में है',
    ifsc_malformed: 'IFSC में 11 अक्षर होते हैं, जैसे SBIN0001234',
    upi_id_malformed: 'UPI आईडी ऐसी होती है: 9876543210@sbi',
  },
};
