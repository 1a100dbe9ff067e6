import type { ScreenTexts } from '#languages/locale';

export const stock: ScreenTexts['stock'] = {
  title: 'स्टॉक',
  hint: 'हर ख़रीद-बिक्री में फ़सल और मात्रा, और बचा हुआ माल',
  value: 'लागत से कीमत',
  averageCost: 'औसत लागत',
  costs: 'लागत {{price}}',
  left: '{{quantity}} बचा',
  oversold: 'आए से ज़्यादा निकला',
  rule: 'उन एंट्री से जिनमें फ़सल लिखी है, और स्टॉक की घट-बढ़ से।',
  emptyTitle: 'अभी कोई स्टॉक नहीं',
  emptyMessage: 'ख़रीद में फ़सल और मात्रा लिखें। बिकने तक वह माल यहाँ दिखेगा।',
  change: {
    title: 'स्टॉक की घट-बढ़',
    add: 'पुराना स्टॉक, मिलिंग या छीजन',
    reason: 'क्या हुआ',
    reasons: { opening: 'पुराना स्टॉक', made: 'माल बना', used: 'मिलिंग या खपत', lost: 'छीजन या नुक़सान' },
    cost: 'लागत',
  },
};
