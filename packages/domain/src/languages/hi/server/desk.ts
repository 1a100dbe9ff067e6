import type { ServerTexts } from '#languages/locale';

export const desk: ServerTexts['desk'] = {
  refusals: {
    price_implausible: '{{price}} आम भाव {{usual}} से बहुत दूर है। अंक और इकाई जाँच लें',
    mandi_not_yours: 'यह आप सिर्फ़ अपनी मंडियों के लिए कर सकते हैं',
    admin_not_limited: 'एडमिन को कुछ मंडियों तक सीमित नहीं किया जा सकता',
    held_unit_unlikely: 'इस इकाई से यह भाव सही नहीं बैठता',
    import_ask_other_grades: 'कुछ पंक्तियों का ग्रेड उस दिन के दर्ज भाव से अलग है। बताएँ कि वे उसकी जगह लें या उसके साथ जुड़ें',
    row_mandi_not_yours: 'यह आपकी मंडी नहीं है',
    row_too_many_quotes: 'एक ही किस्म, मंडी और दिन के बहुत ज़्यादा अलग-अलग भाव',
    row_quoted_by_kg: 'क्विंटल में बदला, क्योंकि यह मंडी इसका भाव किलो में देती है',
    row_quoted_by_tonne: 'क्विंटल में बदला, क्योंकि यह मंडी इसका भाव टन में देती है',
    row_quoted_by_piece: 'छोड़ दिया, क्योंकि यह मंडी इसका भाव नग या गड्डी में देती है',
    row_replaces_stored: '{{stored}} की जगह लेगा',
    row_regrades_stored: 'इस दिन दूसरे ग्रेड का भाव {{stored}} दर्ज है',
    row_typed_stored: 'इस दिन का भाव {{stored}} स्टाफ़ ने ख़ुद लिखा है',
  },
};
