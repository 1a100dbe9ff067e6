import type { ServerTexts } from '#languages/locale';

export const books: ServerTexts['books'] = {
  refusals: {
    book_unknown: 'यह खाता आपके लिए खुला नहीं है',
    books_id_taken: 'यह आईडी पहले किसी और काम में इस्तेमाल हो चुकी है',
    party_file_not_text: 'यह फ़ाइल पढ़ी नहीं जा सकी। इसे “CSV UTF-8” के रूप में सेव करके फिर कोशिश करें',
    party_file_no_names: 'शीर्षक नहीं मिले। सूची के ऊपर शीर्षक लिखें, जैसे नाम, फ़ोन, बाकी',
    party_file_no_balances: '“बाकी”, “लेना” या “देना” वाला कॉलम नहीं मिला। एक जोड़ें; वह खाली रह सकता है',
    party_file_two_columns: '“{{first}}” और “{{second}}” कॉलम का मतलब एक हो सकता है। एक हटा दें',
    party_row_repeated: 'यह नाम लाइन {{line}} में भी है',
    party_row_too_wide: 'इस पंक्ति में शीर्षकों से ज़्यादा खाने हैं। कॉमा वाली रकम को उद्धरण चिह्नों में लिखें',
    party_row_direction: '“{{text}}” से पता नहीं चलता कि यह रकम लेनी है या देनी',
  },
};
