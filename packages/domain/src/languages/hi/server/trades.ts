import type { ServerTexts } from '#languages/locale';

export const trades: ServerTexts['trades'] = {
  refusals: {
    brokers_only: 'किसी और की ओर से सौदा सिर्फ़ दलाल कर सकते हैं',
    terms_changed: 'सौदे की शर्तें अभी बदली हैं। उन्हें पढ़कर ऑफ़र दोबारा भेजें',
    live_trades_full: 'आपके {{limit}} सौदे पहले से चालू हैं। पहले कुछ बंद करें',
    watchlist_full: 'ज़्यादा से ज़्यादा {{limit}} चालू सौदों पर नज़र रख सकते हैं। पहले कुछ हटाएँ',
    trading_stopped: 'आपने अपना डेटा मिटाने का अनुरोध किया है, इसलिए अब सिर्फ़ पक्के हो चुके सौदे पूरे कर सकते हैं',
    party_unreachable: 'आप इनके साथ सौदा नहीं कर सकते',
    idempotency_key_reused: 'यह Idempotency-Key किसी दूसरे सौदे में इस्तेमाल हो चुकी है',
    offer_on_own_trade: 'अपने ही सौदे पर ऑफ़र नहीं दे सकते',
    negotiation_full: 'एक मोलभाव में ज़्यादा से ज़्यादा {{limit}} ऑफ़र और संदेश हो सकते हैं',
    negotiations_full: 'इस सौदे पर पहले से {{limit}} लोग मोलभाव कर रहे हैं। बाद में कोशिश करें',
    document_damaged: 'यह फ़ोटो ख़राब है या {{limit}} मेगापिक्सल से बड़ी है। इसे दोबारा खींचें या सहेजें',
    upload_allowance_spent: '{{days}} दिनों में {{megabytes}} MB तक अपलोड कर सकते हैं। कुछ दस्तावेज़ हटाएँ या बाद में कोशिश करें',
    trade_has_parts: 'इस सौदे का एक हिस्सा पक्का हो चुका है, इसलिए यह हिस्सों में ही रहेगा',
    deal_has_trucks: 'इस सौदे में गाड़ियाँ दर्ज हैं। उन्हें मंज़ूर करके और बाकी का निपटारा करके इसे पूरा करें',
    deal_records_full: 'एक सौदे में, वापस लिए गए मिलाकर, ज़्यादा से ज़्यादा {{limit}} गाड़ियाँ और प्रस्ताव हो सकते हैं',
    record_id_taken: 'यह id किसी और चीज़ में इस्तेमाल हो चुकी है',
    record_is_own: 'इसका जवाब सामने वाले ही दे सकते हैं',
    trucks_undecided: 'कुछ गाड़ियाँ अभी मंज़ूर नहीं हुई हैं। पहले उन्हें निपटाएँ',
    failure_too_early: 'डिलीवरी की आख़िरी तारीख़ अभी नहीं निकली है',
    failure_disputed: 'सामने वाले ने इस पर आपत्ति की है। सौदा ख़त्म होने या एडमिन के फ़ैसले तक यह बनी रहेगी',
    document_frozen: 'यह दस्तावेज़ पक्के सौदे का हिस्सा है, इसलिए हटाया नहीं जा सकता',
  },
  unitsInAlerts: { quintal: 'क्विंटल', kg: 'किलो', tonne: 'टन', litre: 'लीटर' },
  alerts: {
    offer_received: {
      title: '{{commodity}}: {{price}} का ऑफ़र',
      body: '{{sender}} ने {{quantity}} के लिए {{price}} का ऑफ़र दिया है',
    },
    message_received: { title: '{{commodity}}: {{sender}} का संदेश', body: '{{message}}' },
    offer_lapsed: { title: '{{commodity}}: शर्तें बदलीं', body: 'नई शर्तें पढ़कर अपना ऑफ़र दोबारा दें' },
    trade_repriced: {
      title: '{{commodity}}: माँगा हुआ भाव बदला',
      body: 'अब {{price}}, पहले {{oldPrice}}। आपके मोलभाव का आख़िरी ऑफ़र अब भी लागू है',
    },
    trade_redated: {
      title: '{{commodity}}: मियाद अब {{lastDay}} तक',
      body: 'आपके मोलभाव का आख़िरी ऑफ़र तब तक लागू रहेगा',
    },
    negotiation_rejected: { title: '{{commodity}}: ऑफ़र नामंज़ूर', body: 'सामने वाले ने यह मोलभाव ख़त्म कर दिया है' },
    negotiation_withdrawn: { title: '{{commodity}}: ऑफ़र वापस लिया गया', body: 'यह मोलभाव ख़त्म हो गया है' },
    trade_gone: {
      title: '{{commodity}}: सौदा अब उपलब्ध नहीं',
      body: 'सौदा बाज़ार से हट गया है, इसलिए आपका मोलभाव ख़त्म हो गया',
    },
    trade_expiring: {
      title: '{{commodity}}: आपका सौदा {{lastDay}} तक ही है',
      body: 'इसे बाज़ार में बनाए रखने के लिए तारीख़ बढ़ाएँ',
    },
    trade_expired: { title: '{{commodity}}: आपके सौदे की मियाद ख़त्म', body: '{{quantity}} दोबारा डालने के लिए इसे खोलें' },
    trade_closed: { title: '{{commodity}}: आपका सौदा बंद किया गया', body: 'एडमिन ने इसे बाज़ार से हटा दिया है' },
    deal_agreed: { title: '{{commodity}}: सौदा पक्का', body: '{{quantity}} के लिए आपका {{price}} का ऑफ़र मंज़ूर हुआ' },
    document_added: { title: '{{commodity}}: नया दस्तावेज़', body: 'सामने वाले ने {{quantity}} के सौदे में एक दस्तावेज़ जोड़ा है' },
    delivery_marked: {
      title: '{{commodity}}: डिलीवरी दर्ज हुई',
      body: 'सौदा पूरा करने के लिए {{quantity}} की डिलीवरी दर्ज करें',
    },
    deal_completed: { title: '{{commodity}}: सौदा पूरा हुआ', body: '{{quantity}}, भाव {{price}}। सामने वाले को रेटिंग दें' },
    cancellation_asked: {
      title: '{{commodity}}: रद्द करने का अनुरोध',
      body: 'सामने वाले {{price}} पर {{quantity}} का सौदा रद्द करना चाहते हैं',
    },
    cancellation_dropped: {
      title: '{{commodity}}: सौदा कायम है',
      body: '{{price}} पर {{quantity}} का सौदा रद्द नहीं होगा',
    },
    deal_cancelled: { title: '{{commodity}}: सौदा रद्द', body: '{{price}} पर {{quantity}} का सौदा बंद हो गया है' },
    deal_handed_over: {
      title: '{{commodity}}: अब आपके ज़िम्मे',
      body: 'यह सौदा सँभालने वाले सदस्य अब संस्था में नहीं हैं, इसलिए इसे आप सँभालेंगे',
    },
    party_replaced: { title: '{{commodity}}: नया संपर्क', body: 'यह सौदा अब उसी फ़र्म के दूसरे सदस्य सँभालेंगे' },
    trade_transformed: {
      title: '{{commodity}}: सौदा बदल गया',
      body: 'जिस सौदे के बारे में आपने पूछा था, उसकी फ़सल या ख़रीद-बिक्री बदल गई है',
    },
    trade_filled: {
      title: '{{commodity}}: पूरा माल पक्का',
      body: 'आपके सौदे का पूरा {{quantity}} पक्का हो गया, इसलिए वह बाज़ार से हट गया है',
    },
    part_returned: {
      title: '{{commodity}}: एक हिस्सा फिर बाज़ार में',
      body: 'एक सौदा टूट गया, इसलिए अब आपका {{quantity}} बाज़ार में है',
    },
    offer_too_large: {
      title: '{{commodity}}: सिर्फ़ {{quantity}} बाकी',
      body: 'यह आपके ऑफ़र की मात्रा से कम है। ऑफ़र दोबारा दें',
    },
    truck_recorded: { title: '{{commodity}}: {{quantity}} की गाड़ी', body: 'देखकर मंज़ूर करें, सुधारें या आपत्ति करें' },
    truck_corrected: { title: '{{commodity}}: गाड़ी के आँकड़े बदले', body: '{{quantity}} की गाड़ी देखकर मंज़ूर करें या आपत्ति करें' },
    truck_confirmed: { title: '{{commodity}}: गाड़ी मंज़ूर', body: '{{quantity}} की गाड़ी अब खाते में लिख सकते हैं' },
    truck_disputed: {
      title: '{{commodity}}: गाड़ी पर आपत्ति',
      body: 'सामने वाले को {{quantity}} की गाड़ी पर आपत्ति है। वजह देखें',
    },
    settlement_proposed: {
      title: '{{commodity}}: बाकी का निपटारा करें?',
      body: 'सामने वाले बाकी {{quantity}} का निपटारा चाहते हैं',
    },
    settlement_disputed: { title: '{{commodity}}: निपटारा नामंज़ूर', body: '{{quantity}} अब भी बाकी है। वजह देखें' },
    failure_claimed: {
      title: '{{commodity}}: 7 दिन में जवाब दें',
      body: 'सामने वाले का कहना है कि आपने {{quantity}} का सौदा नहीं निभाया। जवाब न देने पर यह आपके ख़िलाफ़ गिना जाएगा',
    },
    failure_disputed: {
      title: '{{commodity}}: शिकायत पर आपत्ति',
      body: 'सामने वाले नहीं मानते कि उन्होंने सौदा तोड़ा। आप एडमिन से फ़ैसला माँग सकते हैं',
    },
    deal_failed: {
      title: '{{commodity}}: सौदा टूट गया',
      body: '{{price}} पर {{quantity}} में से जो माल नहीं पहुँचा, उसका सौदा बंद हो गया',
    },
    search_matched: {
      title: '{{commodity}} {{side}}: {{price}}',
      body: '{{district}} में {{quantity}} का सौदा आपकी सहेजी खोज से मिलता है',
    },
    watch_transformed: {
      title: '{{commodity}}: सौदा बदल गया',
      body: 'जिस सौदे पर आपकी नज़र है, उसकी फ़सल या ख़रीद-बिक्री बदल गई है। भाव {{price}}',
    },
    watch_relisted: {
      title: '{{commodity}}: फिर बाज़ार में',
      body: 'जिस सौदे पर आपकी नज़र है, उसके एक हिस्से पर फिर ऑफ़र दे सकते हैं',
    },
    watch_vanished: { title: '{{commodity}}: सौदा अब उपलब्ध नहीं', body: 'जिस सौदे पर आपकी नज़र थी, वह बाज़ार से हट गया है' },
    watch_price_changed: { title: '{{commodity}}: भाव बदला', body: 'अब {{price}}, पहले {{oldPrice}}' },
    watch_negotiating: {
      title: '{{commodity}}: पहला ऑफ़र आया',
      body: 'जिस {{quantity}} पर आपकी नज़र है, उस पर मोलभाव शुरू हो गया है',
    },
    watch_agreed: { title: '{{commodity}}: सौदा पक्का', body: 'जिस सौदे पर आपकी नज़र थी, वह {{price}} पर पक्का हुआ' },
    watch_completed: { title: '{{commodity}}: सौदा पूरा हुआ', body: 'जिस सौदे पर आपकी नज़र थी, उसकी डिलीवरी हो गई' },
    watch_closed: { title: '{{commodity}}: सौदा बंद', body: 'जिस सौदे पर आपकी नज़र थी, वह बंद हो गया' },
    watch_expired: { title: '{{commodity}}: मियाद ख़त्म', body: 'जिस सौदे पर आपकी नज़र थी, उसकी मियाद ख़त्म हो गई' },
    watch_expiring: {
      title: '{{commodity}}: {{lastDay}} तक ही',
      body: '{{price}} पर {{quantity}} के लिए ऑफ़र देने का आख़िरी मौका',
    },
  },
};

export const fallback: ServerTexts['fallback'] = {
  mailOpening: 'तराज़ू पर आपके लिए यह ख़बर है:',
  mailClosing: 'यह आपके फ़ोन या ब्राउज़र तक नहीं पहुँची थी, इसलिए ई-मेल से भेजी है। ऐसे ई-मेल बंद करने के लिए:',
  sms: 'तराज़ू: नया ऑफ़र आया है या सौदा पक्का हुआ है।',
};

export const savedSearches: ServerTexts['savedSearches'] = {
  refusals: {
    saved_searches_full: 'ज़्यादा से ज़्यादा {{limit}} खोजें सहेज सकते हैं। पहले वॉचलिस्ट में जाकर कुछ हटाएँ',
    search_has_no_words: 'खोजने के लिए फ़सल, किस्म या जगह लिखें',
  },
  sidesInAlerts: { sell: 'बिकाऊ', buy: 'की माँग' },
};
