import type { ScreenTexts } from '#languages/locale';

export const tools: ScreenTexts['tools'] = {
  title: 'सुविधाएँ चुनें',
  nothingLost: 'सुविधा बंद करने से वह सिर्फ़ छिपती है। खाते में कुछ नहीं बदलता।',
  bankAccount: 'बैंक खाता',
  hints: {
    entries: 'बिक्री, ख़रीद और ख़र्च, तारीख़ के हिसाब से',
    saudas: 'दलाल की सौदा बही और उसकी दलाली',
    summary: 'हर महीने का जोड़ और तलपट',
  },
};
