import type { ServerTexts } from '#languages/locale';

export const bookMembers: ServerTexts['bookMembers'] = {
  refusals: {
    book_member_already: 'ये पहले से इस खाते में हैं',
    book_full: 'खाते में ज़्यादा से ज़्यादा {{limit}} लोग जुड़ सकते हैं',
  },
  alerts: {
    book_invitation: { title: 'एक फ़र्म ने आपको अपने बही-खाते में बुलाया है', body: 'न्योता खोलकर हाँ या ना करें।' },
    book_member_joined: { title: 'न्योता मंज़ूर हुआ', body: 'आपके बही-खाते में एक नया सदस्य जुड़ा है।' },
    book_membership_ended: {
      title: 'आपको एक फ़र्म के बही-खाते से हटाया गया है',
      body: 'आपका अपना बही-खाता जैसा था, वैसा ही है।',
    },
    book_handed_over: { title: 'एक फ़र्म का बही-खाता आपको सौंपा गया है', body: 'अब आप उसके मालिक हैं।' },
    book_closing: {
      title: 'जिस बही-खाते में आप काम करते हैं, वह मिटने वाला है',
      body: 'मालिक ने अपना डेटा मिटाने को कहा है। उनसे खाता सौंपने को कहें, या ज़रूरी हिसाब निकाल लें।',
    },
  },
  invitationMail:
    'तराज़ू पर एक फ़र्म ने आपको अपने बही-खाते में बुलाया है। देखने के लिए {{days}} दिन के अंदर इसी ई-मेल से साइन इन करें और खाता खोलें।',
};
