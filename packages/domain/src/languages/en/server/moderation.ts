export const moderation = {
  refusals: {
    report_about_self: 'You cannot report yourself',
    report_already_open: 'You have already reported this, and our staff will look at it',
    report_already_decided: 'This report has already been dealt with',
    report_remedy_stale:
      'The trade or the account has changed, so this can no longer be done. Look at the report again',
    block_self: 'You cannot block yourself',
    too_many_blocks: 'You can block at most {{limit}} people. Unblock someone in Profile first',
    suspend_self: 'You cannot suspend your own account. Ask another admin',
    deletion_pending: 'This account is waiting to be deleted, so this cannot be done',
  },
  alerts: {
    report_received: { title: 'New report', body: 'A user has reported a trade or a person.' },
    report_upheld: { title: 'We looked at your report', body: 'We have acted on it. Thank you.' },
    report_dismissed: {
      title: 'We looked at your report',
      body: 'We found that no rule was broken. You can still block the person.',
    },
    deletion_requested: { title: 'New deletion request', body: 'Complete it by {{day}}.' },
    deletion_due: { title: 'Deletion requests falling due: {{count}}', body: 'The earliest deadline is {{day}}.' },
  },
};
