import type { SharedTexts } from '#languages/locale';

export const brokerage: SharedTexts['brokerage'] = {
  refusals: {
    sauda_is_void: 'यह सौदा रद्द है। पहले इसे वापस लाएँ',
    sauda_is_settled: 'इस सौदे का बाकी माल निपट चुका है। मात्रा बदलने से पहले निपटारा हटाएँ',
    sauda_has_trucks: 'गाड़ी दर्ज होने के बाद इकाई नहीं बदल सकती',
    brokerage_billed_twice: 'इसकी कुछ दलाली पहले से बिल {{number}} में है। बाकी का नया बिल बनाएँ',
    brokerage_is_billed: 'यह दलाली बिल {{number}} में चढ़ी है। पहले वह बिल रद्द करें',
    brokerage_bill_outdated: 'इस बिल का एक सौदा बदल चुका है। नया बिल बनाएँ',
  },
};
