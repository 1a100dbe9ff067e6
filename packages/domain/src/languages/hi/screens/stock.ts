import type { ScreenTexts } from '#languages/locale';

export const stock: ScreenTexts['stock'] = {
  title: 'स्टॉक',
  hint: 'हर ख़रीद-बिक्री में फ़सल और मात्रा, और बचा हुआ माल',
  value: 'लागत से कीमत',
  averageCost: 'औसत लागत',
  costs: 'लागत {{price}}',
  left: '{{quantity}} बचा',
  oversold: 'ख़रीद से ज़्यादा बिका',
  rule: 'ख़रीद में से बिक्री घटाकर, उन एंट्री से जिनमें फ़सल लिखी है।',
  emptyTitle: 'अभी कोई स्टॉक नहीं',
  emptyMessage: 'ख़रीद में फ़सल और मात्रा लिखें। बिकने तक वह माल यहाँ दिखेगा।',
};
