export const storage = {
  refusals: {
    disk_full: 'The server’s disk is too full to save this. Try again once an admin has made room',
    upload_stalled: 'Sending stopped part of the way. Check your network and try again',
    upload_file_missing: 'Choose a file to send',
    backups_off: 'Backups are switched off in the server’s settings',
  },
  alerts: {
    backupFault: 'The backup needs your attention',
    low: { title: 'The server’s disk is filling up', body: '{{free}} is left. Make room before uploads stop.' },
    scarce: { title: 'The server’s disk is full', body: 'Only {{free}} is left. Make room now.' },
  },
};
