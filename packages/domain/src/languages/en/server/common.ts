export const common = {
  refusals: {
    cursor_invalid: 'This page of the list is not valid. Load the list again',
    request_unreadable: 'The request could not be read',
    request_too_large: 'The request is too large',
    sign_in_needed: 'Sign in to continue',
    app_outdated: 'This app is too old. Update it to go on',
    profile_needed: 'Finish setting up your profile first',
    too_many_requests: 'Too many tries. Try again in {{minutes}} min',
    files_unavailable: 'Documents cannot be stored or opened right now. Try again soon',
    server_fault: 'Something went wrong on our side. Try again',
  },
};
