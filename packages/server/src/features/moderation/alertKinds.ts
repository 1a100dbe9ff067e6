import type { AlertKind } from '@tarazu/domain/alerts';
import type { Day } from '@tarazu/domain/days';

import { formatDay } from '@tarazu/domain/format';

export const reportReceivedAlert: AlertKind<{ reportId: string }> = {
  name: 'report_received',
  topic: 'staff',
  link: ({ reportId }) => `/staff/reports/${reportId}`,
  text: {
    en: () => ({ title: 'New report', body: 'A user has reported a trade or a person.' }),
    hi: () => ({ title: 'नई शिकायत', body: 'किसी सौदे या व्यक्ति की शिकायत आई है।' }),
  },
};

export const reportDecidedAlert: AlertKind<{ upheld: boolean }> = {
  name: 'report_decided',
  topic: 'account',
  link: () => '/alerts',
  text: {
    en: ({ upheld }) => ({
      title: 'We looked at your report',
      body: upheld
        ? 'We have acted on it. Thank you.'
        : 'We found that no rule was broken. You can still block the person.',
    }),
    hi: ({ upheld }) => ({
      title: 'हमने आपकी शिकायत देखी',
      body: upheld ? 'हमने उस पर कार्रवाई की है। धन्यवाद।' : 'हमें कोई नियम टूटा नहीं मिला। आप चाहें तो उन्हें ब्लॉक कर सकते हैं।',
    }),
  },
};

export const deletionRequestedAlert: AlertKind<{ dueOn: Day }> = {
  name: 'deletion_requested',
  topic: 'staff',
  link: () => '/staff/deletions',
  text: {
    en: ({ dueOn }) => ({ title: 'New deletion request', body: `Complete it by ${formatDay(dueOn, 'en')}.` }),
    hi: ({ dueOn }) => ({ title: 'डेटा मिटाने का नया अनुरोध', body: `इसे ${formatDay(dueOn, 'hi')} तक पूरा करें।` }),
  },
};

/** The deadline is a promise to users, so this goes under the topic that cannot be switched off. */
export const deletionDueAlert: AlertKind<{ count: number; dueOn: Day }> = {
  name: 'deletion_due',
  topic: 'account',
  link: () => '/staff/deletions',
  text: {
    en: ({ count, dueOn }) => ({
      title: `Deletion requests falling due: ${count}`,
      body: `The earliest deadline is ${formatDay(dueOn, 'en')}.`,
    }),
    hi: ({ count, dueOn }) => ({
      title: `डेटा मिटाने के ${count} अनुरोध जल्द पूरे करें`,
      body: `सबसे पहली आख़िरी तारीख़ ${formatDay(dueOn, 'hi')} है।`,
    }),
  },
};
