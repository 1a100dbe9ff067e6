export const deletion = {
  page: {
    title: 'Delete your account and data',
    contact: 'Mobile number or e-mail',
    contactHint: 'We will send a code, to be sure that the account is yours.',
    sendCode: 'Send code',
    code: '6-digit code',
    codeHint: 'Enter the code that we sent to {{contact}}.',
    confirm: 'Delete my data',
    startAgain: 'Start again',
    noAccount: 'There is no account for {{contact}}, so there is nothing to delete.',
    requested:
      'Your profile is now hidden, and your data will be deleted by {{day}}. Until it is, you can sign in to export your books or withdraw this request.',
    openApp: 'Open Tarazu in this browser',
  },
};
