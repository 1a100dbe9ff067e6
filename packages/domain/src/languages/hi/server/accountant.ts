import type { ServerTexts } from '#languages/locale';

export const accountant: ServerTexts['accountant'] = {
  refusals: {
    workbook_too_long: 'एक फ़ाइल में {{limit}} लाइनें आ सकती हैं। छोटी अवधि चुनें',
  },
  sheets: { dayBook: 'रोज़नामचा', ledgers: 'खाता बही', trialBalance: 'तलपट' },
  types: { Sales: 'बिक्री', Purchase: 'ख़रीद', Receipt: 'रसीद', Payment: 'भुगतान', Contra: 'कॉन्ट्रा', Journal: 'जर्नल' },
  columns: {
    date: 'तारीख़',
    type: 'वाउचर',
    number: 'नं.',
    billNumber: 'बिल नं.',
    ledger: 'खाता',
    group: 'ग्रुप',
    particulars: 'विवरण',
    narration: 'टिप्पणी',
    debit: 'नामे',
    credit: 'जमा',
    balance: 'बाकी',
    side: 'नामे/जमा',
    openingDebit: 'शुरुआती नामे',
    openingCredit: 'शुरुआती जमा',
    closingDebit: 'आख़िरी नामे',
    closingCredit: 'आख़िरी जमा',
  },
  debitSide: 'नामे',
  creditSide: 'जमा',
  opening: 'शुरुआती बाकी',
  closing: 'जोड़ और आख़िरी बाकी',
  total: 'जोड़',
  surplus: 'पिछले सालों का नफ़ा-नुकसान',
};
