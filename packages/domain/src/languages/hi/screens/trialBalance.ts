import type { ScreenTexts } from '#languages/locale';

export const trialBalance: ScreenTexts['trialBalance'] = {
  title: 'तलपट',
  upTo: 'इस दिन के आख़िर तक',
  account: 'खाता',
  debit: 'नामे',
  credit: 'जमा',
  kinds: {
    party: 'पार्टियाँ',
    money: 'रोकड़ और बैंक',
    income: 'आमदनी',
    expense: 'ख़र्च',
    held: 'दूसरों की अमानत',
    due: 'मिलना बाकी',
    capital: 'पूँजी',
  },
  empty: 'एंट्री जोड़ें, हर खाते की बाकी यहाँ दिखेगी।',
};
