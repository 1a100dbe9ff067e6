import type { ScreenTexts } from '#languages/locale';

export const dues: ScreenTexts['dues'] = {
  title: 'बकाया',
  views: { overdue: 'अटके हुए', week: 'इस हफ़्ते', ageing: 'कितना पुराना' },
  rule: 'भुगतान से पहले वे बिल चुकते हैं जिनसे वह जुड़ा है, फिर पार्टी का सबसे पुराना बिल।',
  weekEmptyTitle: 'इस हफ़्ते किसी भुगतान की तारीख़ नहीं',
  weekEmptyMessage: 'जिन बिलों का भुगतान आज या अगले छह दिन में होना है, वे यहाँ दिखेंगे।',
  age: 'कितना पुराना',
  ages: { upTo30: '0–30 दिन', upTo60: '31–60 दिन', upTo90: '61–90 दिन', older: '90 दिन से ऊपर' },
  ageHint: 'बिल की तारीख़ से गिना गया',
  ageingEmptyTitle: 'सबका हिसाब बराबर है',
  ageingEmptyMessage: 'लेना-देना कितना पुराना है, यह यहाँ दिखेगा।',
  bills: 'किन बिलों का भुगतान',
  billCount_one: '{{count}} बिल',
  billCount_other: '{{count}} बिल',
  oldestFirst: 'सबसे पुराना पहले',
  unpaid: 'भुगतान बाकी',
  pay: 'इस बिल का भुगतान लिखें',
  payments: 'इस बिल के भुगतान',
  postDated: 'आगे की तारीख़',
  postDatedAmount: '{{amount}} आगे की तारीख़ का',
  today: 'आज तक: {{balance}}',
};
