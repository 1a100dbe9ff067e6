import type { SharedTexts } from '#languages/locale';

export const deliveries: SharedTexts['deliveries'] = {
  refusals: {
    delivery_in_future: 'आगे की तारीख़ नहीं डाल सकते',
    trucks_full: 'एक सौदे में ज़्यादा से ज़्यादा {{limit}} गाड़ियाँ हो सकती हैं',
    truck_exceeds_contract: 'सिर्फ़ {{limit}} भरना बाकी है। वज़न और इकाई देख लें',
    truck_gained_weight: 'यह भरे गए माल से बहुत ज़्यादा है। वज़न और इकाई देख लें',
    truck_deductions_exceed_value: 'कटौती माल की रकम से ज़्यादा हो रही है',
    nothing_pending: 'इस सौदे में कुछ बाकी नहीं है',
  },
};
