import type { SharedTexts } from '#languages/locale';

export const imports: SharedTexts['imports'] = {
  refusals: {
    file_line_too_long: 'लाइन {{line}} इतनी लंबी है कि तालिका की पंक्ति नहीं हो सकती',
    import_too_large: 'फ़ाइल 100 MB से बड़ी है। इसे हिस्सों में बाँटकर इंपोर्ट करें',
    import_columns_unnamed: 'इनके लिए कॉलम चुनें: {{columns}}',
    import_columns_doubled: 'ये एक से ज़्यादा कॉलम में हैं: {{columns}}। हर नाम एक ही कॉलम को दें',
  },
  columnNames: {
    date: 'तारीख़',
    state: 'राज्य',
    district: 'ज़िला',
    mandi: 'मंडी',
    commodity: 'फ़सल',
    variety: 'किस्म',
    grade: 'ग्रेड',
    min: 'न्यूनतम भाव',
    modal: 'मॉडल भाव',
    max: 'अधिकतम भाव',
    arrivals: 'आवक',
    unit: 'इकाई',
    priceUnit: 'भाव की इकाई',
    arrivalsUnit: 'आवक की इकाई',
    ignore: 'काम का नहीं',
  },
};
