import type { SharedTexts } from '#languages/locale';

export const trades: SharedTexts['trades'] = {
  refusals: {
    percent_out_of_range: '0 और 100 के बीच होना चाहिए',
    range_reversed: 'यह निचली सीमा से कम है',
    validity_out_of_range: 'आज की या अगले {{days}} दिनों की तारीख़ चुनें',
    term_locked: 'ऑफ़र आने के बाद ख़रीद-बिक्री, जिंस और इकाई नहीं बदल सकते। इसे बंद करके नया सौदा डालें',
    trade_expired: 'इस सौदे की मियाद ख़त्म हो चुकी है',
    trade_closed: 'यह सौदा बंद हो चुका है',
    trade_already_agreed: 'यह सौदा पहले ही पक्का हो चुका है',
    offer_empty: 'भाव, मात्रा या संदेश लिखें',
    offer_exceeds_trade: 'सौदे की मात्रा सिर्फ़ {{limit}} है',
    offer_is_message: 'यह संदेश है, ऑफ़र नहीं',
    offer_is_own: 'आपका ऑफ़र सामने वाले ही मंज़ूर कर सकते हैं',
    offer_replaced: 'इसकी जगह नया ऑफ़र आ गया है। नई शर्तें देख लें',
    offer_lapsed: 'इस ऑफ़र के बाद सौदे की शर्तें बदल गईं, इसलिए ऑफ़र दोबारा देना होगा',
    negotiation_ended: 'यह मोलभाव ख़त्म हो चुका है',
    deal_not_agreed: 'यह सिर्फ़ पक्के सौदे पर किया जा सकता है',
    deal_completed: 'यह सौदा पहले ही पूरा हो चुका है',
    rating_too_early: 'दोनों पक्षों के डिलीवरी दर्ज करने के बाद ही रेटिंग दे सकते हैं',
    already_rated: 'आप इस सौदे की रेटिंग दे चुके हैं',
    stars_invalid: '1 से 5 तक स्टार चुनें',
    document_empty: 'यह फ़ाइल खाली है',
    document_too_large: 'यह फ़ाइल 10 MB से बड़ी है',
    document_type_refused: 'यह फ़ाइल PDF, JPG या PNG नहीं है',
    documents_full: 'एक सौदे में ज़्यादा से ज़्यादा {{limit}} दस्तावेज़ हो सकते हैं',
  },
};
