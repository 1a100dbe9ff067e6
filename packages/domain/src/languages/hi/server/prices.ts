import type { ServerTexts } from '#languages/locale';

export const prices: ServerTexts['prices'] = {
  refusals: {
    price_in_future: 'आने वाली तारीख़ का भाव दर्ज नहीं हो सकता',
    too_many_pins: 'ज़्यादा से ज़्यादा {{limit}} भाव पिन हो सकते हैं। पहले कोई एक हटाएँ',
    too_many_price_alerts: 'ज़्यादा से ज़्यादा {{limit}} भाव अलर्ट रख सकते हैं। पहले कोई एक हटाएँ',
  },
  crossed: {
    above: '{{subject}} का भाव बढ़कर {{price}} हुआ',
    below: '{{subject}} का भाव घटकर {{price}} हुआ',
    atMandi: '{{day}} को मॉडल भाव आपके {{threshold}} के अलर्ट तक पहुँचा।',
    allIndia: '{{day}} को पूरे भारत का 7 दिन का स्तर आपके {{threshold}} के अलर्ट तक पहुँचा।',
  },
  csvHeadings: {
    commodity: 'फ़सल',
    mandi: 'मंडी',
    variety: 'किस्म',
    date: 'तारीख़',
    minPrice: 'न्यूनतम भाव ({{unit}})',
    modalPrice: 'मॉडल भाव ({{unit}})',
    maxPrice: 'अधिकतम भाव ({{unit}})',
    arrivalsTonnes: 'आवक (टन)',
    change: 'बदलाव',
    grades: 'हर ग्रेड का भाव',
    mandiCount: 'मंडियों की संख्या',
    level: '7 दिन का स्तर ({{unit}})',
  },
  csvUnits: { quintal: 'रु./क्विंटल', litre: 'रु./लीटर', piece: 'रु./नग' },
};
