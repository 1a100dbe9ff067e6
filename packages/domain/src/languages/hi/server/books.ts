import type { ServerTexts } from '#languages/locale';

export const books: ServerTexts['books'] = {
  refusals: {
    book_unknown: 'यह खाता आपके लिए खुला नहीं है',
    books_id_taken: 'यह आईडी पहले किसी और काम में इस्तेमाल हो चुकी है',
    party_file_not_text: 'यह फ़ाइल पढ़ी नहीं जा सकी। इसे “CSV UTF-8” के रूप में सेव करके फिर कोशिश करें',
    party_list_empty: 'इस फ़ाइल में पार्टियों की सूची नहीं मिली। एक कॉलम नाम का और एक बाकी का चाहिए',
    party_list_ask_sheet: 'कई शीट में पार्टियाँ हैं: {{sheets}}। बताएँ कि कौन-सी पढ़ें',
    party_list_ask_columns: 'साफ़ नहीं है कि नाम और बाकी किस कॉलम में हैं। कॉलम बताएँ',
    party_list_ask_side: 'फ़ाइल से पता नहीं चलता कि {{name}} के “{{figure}}” लेने हैं या देने। बताएँ कि ये रकमें किस तरफ़ की हैं',
    party_row_other_ledger: 'यह पार्टी नहीं, बल्कि रोकड़, बैंक या ख़र्च जैसा खाता है',
    party_row_repeated: 'यह नाम लाइन {{line}} में भी है',
    party_row_too_wide: 'इस पंक्ति में शीर्षकों से ज़्यादा खाने हैं। कॉमा वाली रकम को उद्धरण चिह्नों में लिखें',
    party_row_direction: '“{{text}}” से पता नहीं चलता कि यह रकम लेनी है या देनी',
  },
};
