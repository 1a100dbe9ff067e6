import type { SharedTexts } from '#languages/locale';

export const books: SharedTexts['books'] = {
  refusals: {
    party_needed: 'पार्टी चुनें',
    party_name_shared: 'इस नाम की एक से ज़्यादा पार्टियाँ हैं। सही पार्टी चुनें',
    party_phone_invalid: 'अंकों में एक फ़ोन नंबर लिखें',
    parties_too_many: 'खाते में ज़्यादा से ज़्यादा {{limit}} पार्टियाँ हो सकती हैं',
    due_before_entry: 'भुगतान की तारीख़ एंट्री की तारीख़ से पहले नहीं हो सकती',
    amount_not_lot_total: 'रकम लॉट के कुल जोड़ से अलग है',
    lot_total_not_positive: 'कटौती माल की कीमत के बराबर या उससे ज़्यादा है',
    bags_needed: 'बोरी के हिसाब के लिए बोरियों की संख्या लिखें',
    litres_not_per_quintal: 'लीटर वाले माल पर क्विंटल का हिसाब नहीं लग सकता',
    sauda_same_party: 'ख़रीदार और विक्रेता अलग-अलग पार्टी होने चाहिए',
    sauda_commodity_unknown: 'यह जिंस अब सूची में नहीं है। दूसरी चुनें',
    books_not_stored: 'यह आपके डिवाइस में सहेजा नहीं जा सका। थोड़ी जगह खाली करके फिर कोशिश करें',
    party_file_too_large: 'पार्टियों की फ़ाइल ज़्यादा से ज़्यादा 1 MB की हो सकती है',
  },
};
