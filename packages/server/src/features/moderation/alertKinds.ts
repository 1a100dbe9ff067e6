import type { AlertKind } from '@tarazu/domain/alerts';
import type { Day } from '@tarazu/domain/days';

import { formatDay } from '@tarazu/domain/format';
import { alertText } from '#features/alerts';

export const reportReceivedAlert: AlertKind<{ reportId: string }> = {
  name: 'report_received',
  topic: 'staff',
  link: ({ reportId }) => `/staff/reports/${reportId}`,
  text: (_, language) => alertText('moderation.alerts.report_received', language),
};

export const reportDecidedAlert: AlertKind<{ upheld: boolean }> = {
  name: 'report_decided',
  topic: 'account',
  link: () => '/alerts',
  text: ({ upheld }, language) => alertText(`moderation.alerts.report_${upheld ? 'upheld' : 'dismissed'}`, language),
};

export const deletionRequestedAlert: AlertKind<{ dueOn: Day }> = {
  name: 'deletion_requested',
  topic: 'staff',
  link: () => '/staff/deletions',
  text: ({ dueOn }, language) =>
    alertText('moderation.alerts.deletion_requested', language, { day: formatDay(dueOn, language) }),
};

/** The deadline is a promise to users, so this goes under the topic that cannot be switched off. */
export const deletionDueAlert: AlertKind<{ count: number; dueOn: Day }> = {
  name: 'deletion_due',
  topic: 'account',
  link: () => '/staff/deletions',
  text: ({ count, dueOn }, language) =>
    alertText('moderation.alerts.deletion_due', language, { count, day: formatDay(dueOn, language) }),
};
