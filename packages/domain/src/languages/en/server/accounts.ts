export const accounts = {
  refusals: {
    sms_not_set_up: 'This server cannot send SMS yet. Use an e-mail address',
    mail_not_set_up: 'This server cannot send e-mail yet',
    code_not_sent: 'The code could not be sent. Try again in a moment',
    code_wrong: 'That code is wrong. Check it and try again',
    code_expired: 'That code has expired or was already used. Ask for a new one',
    code_locked: 'Too many wrong codes. Wait {{minutes}} minutes, then ask for a new one',
    passkey_refused: 'That passkey was not accepted. Try again, or sign in with a code',
    passkey_not_saved: 'The passkey could not be saved. Try again',
    account_suspended: 'This account is suspended. To appeal, contact {{contact}}',
    last_admin: 'This is the only admin. Make someone else an admin first',
  },
  codeMessage: {
    subject: '{{code}} is your Tarazu code',
    // Operators register this as a DLT template, so changing it stops their SMS.
    text: '{{code}} is your Tarazu code. It works for {{minutes}} minutes. Do not share it with anyone.',
  },
};
