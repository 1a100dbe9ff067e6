import type { ServerTexts } from '#languages/locale';

export const fileShapes: ServerTexts['fileShapes'] = {
  refusals: {
    file_nested_too_deep: 'फ़ाइल के रिकॉर्ड {{limit}} से ज़्यादा परतों के अंदर हैं',
    file_records_damaged: 'यह {{format}} फ़ाइल ख़राब या अधूरी है। इसे फिर से डाउनलोड या एक्सपोर्ट करें',
    file_records_unknown: 'इस फ़ाइल में पहचाने जा सकने वाले रिकॉर्ड नहीं मिले। इसे “CSV UTF-8” या .xlsx में सहेजें',
    file_workbook_too_heavy: 'इस वर्कबुक में बहुत ज़्यादा खाने हैं। इसे CSV में सहेजें या हिस्सों में बाँटें',
    file_xls_sides_lost: 'पुरानी .xls वर्कबुक में रकम के आगे का Dr और Cr पढ़ा नहीं जा सकता। इसे .xlsx या CSV में सहेजें',
    file_xls_too_large: 'पुरानी .xls वर्कबुक ज़्यादा से ज़्यादा {{limit}} MB की हो सकती है। इसे .xlsx में सहेजें',
    import_ask_mandi: 'फ़ाइल में मंडी का नाम नहीं है। बताएँ कि ये भाव किस मंडी के हैं',
    import_ask_date: 'फ़ाइल में भाव की तारीख़ नहीं है। बताएँ कि ये किस दिन के हैं',
    import_ask_period: 'फ़ाइल में हर महीने की एक ही तारीख़ है। बताएँ कि आँकड़े पूरे महीने के हैं या उसी दिन के',
    import_monthly: 'महीने के आँकड़े इंपोर्ट नहीं हो सकते, क्योंकि वे किसी एक दिन का भाव नहीं हैं। रोज़ के भाव की रिपोर्ट लें',
    row_in_one_cell: 'सिर्फ़ एक खाना भरा है। हर बात उसके अपने कॉलम में लिखें',
  },
  pasted: 'पेस्ट किया मैसेज',
};
