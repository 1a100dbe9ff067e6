import type { Wordings } from '../wording';

export const booksTexts = {
  party_needed: { en: 'Choose a party', hi: 'पार्टी चुनें' },
  party_unknown: { en: 'This party is not in your books', hi: 'यह पार्टी आपके खाते में नहीं है' },
  party_name_taken: { en: 'You already have a party with this name', hi: 'इस नाम की पार्टी आपके खाते में पहले से है' },
  party_name_shared: {
    en: 'More than one party has this name. Choose which',
    hi: 'इस नाम की एक से ज़्यादा पार्टियाँ हैं। सही पार्टी चुनें',
  },
  party_phone_invalid: { en: 'Enter one phone number, in digits', hi: 'अंकों में एक फ़ोन नंबर लिखें' },
  party_merge_itself: { en: 'Choose another party to merge with', hi: 'मिलाने के लिए कोई दूसरी पार्टी चुनें' },
  parties_too_many: {
    en: 'The books can hold at most {limit} parties',
    hi: 'खाते में ज़्यादा से ज़्यादा {limit} पार्टियाँ हो सकती हैं',
  },
  due_before_entry: {
    en: 'The due date cannot be before the entry’s date',
    hi: 'भुगतान की तारीख़ एंट्री की तारीख़ से पहले नहीं हो सकती',
  },
  amount_not_lot_total: { en: 'The amount differs from the lot’s total', hi: 'रकम लॉट के कुल जोड़ से अलग है' },
  lot_total_not_positive: {
    en: 'The deductions are as much as the goods are worth',
    hi: 'कटौती माल की कीमत के बराबर या उससे ज़्यादा है',
  },
  bags_needed: { en: 'Enter the number of bags to charge by the bag', hi: 'बोरी के हिसाब के लिए बोरियों की संख्या लिखें' },
  litres_not_per_quintal: {
    en: 'Litres cannot be charged by the quintal',
    hi: 'लीटर वाले माल पर क्विंटल का हिसाब नहीं लग सकता',
  },
  linked_trade_unknown: { en: 'The linked trade could not be found', hi: 'जोड़ा गया सौदा नहीं मिला' },
  entry_from_sauda: {
    en: 'This entry comes from a sauda. Change the sauda instead',
    hi: 'यह एंट्री सौदे से बनी है। इसके लिए सौदा बदलें',
  },
  receipt_not_brokerage: {
    en: 'Only brokerage that is in your books can be marked received',
    hi: 'सिर्फ़ खाते में दर्ज दलाली को ही “मिल गई” कर सकते हैं',
  },
  sauda_same_party: {
    en: 'The buyer and the seller must be different parties',
    hi: 'ख़रीदार और विक्रेता अलग-अलग पार्टी होने चाहिए',
  },
  sauda_commodity_unknown: {
    en: 'This commodity is no longer listed. Choose another',
    hi: 'यह जिंस अब सूची में नहीं है। दूसरी चुनें',
  },
  books_changed_elsewhere: {
    en: 'This was changed on another device first',
    hi: 'इसे पहले किसी दूसरे डिवाइस पर बदला जा चुका है',
  },
  books_not_stored: {
    en: 'This could not be saved on your device. Free some space and try again',
    hi: 'यह आपके डिवाइस में सहेजा नहीं जा सका। थोड़ी जगह खाली करके फिर कोशिश करें',
  },
  books_id_taken: {
    en: 'This id was already used for something else',
    hi: 'यह आईडी पहले किसी और काम में इस्तेमाल हो चुकी है',
  },
  party_file_too_large: {
    en: 'A list of parties can be at most 1 MB',
    hi: 'पार्टियों की फ़ाइल ज़्यादा से ज़्यादा 1 MB की हो सकती है',
  },
  party_file_not_text: {
    en: 'This file could not be read. Save it as “CSV UTF-8” and try again',
    hi: 'यह फ़ाइल पढ़ी नहीं जा सकी। इसे “CSV UTF-8” के रूप में सेव करके फिर कोशिश करें',
  },
  party_file_no_names: {
    en: 'No headings were found. Put a line such as Name, Phone, Balance above the list',
    hi: 'शीर्षक नहीं मिले। सूची के ऊपर शीर्षक लिखें, जैसे नाम, फ़ोन, बाकी',
  },
  party_file_no_balances: {
    en: 'No column is headed “Balance”, “You will get” or “You will give”. Add one; it may be empty',
    hi: '“बाकी”, “लेना” या “देना” वाला कॉलम नहीं मिला। एक जोड़ें; वह खाली रह सकता है',
  },
  party_file_two_columns: {
    en: 'The columns “{first}” and “{second}” could mean the same thing. Remove one',
    hi: '“{first}” और “{second}” कॉलम का मतलब एक हो सकता है। एक हटा दें',
  },
  party_row_repeated: { en: 'This name is also on line {line}', hi: 'यह नाम लाइन {line} में भी है' },
  party_row_too_wide: {
    en: 'This line has more cells than there are headings. Put a figure with commas inside quotes',
    hi: 'इस पंक्ति में शीर्षकों से ज़्यादा खाने हैं। कॉमा वाली रकम को उद्धरण चिह्नों में लिखें',
  },
  party_row_direction: {
    en: 'Cannot tell from “{text}” whether you will get or give this',
    hi: '“{text}” से पता नहीं चलता कि यह रकम लेनी है या देनी',
  },
} satisfies Wordings;
