export const storage = {
  faults: {
    not_copied: 'It was saved on the server, but could not be copied to the bucket. Check the S3 settings.',
    incomplete:
      'Some documents were not found, so it lacks them. Earlier whole backups are kept. Check DATA_DIR and S3_URL.',
    no_room: 'The disk had no room for it. Make room, then back up again.',
    interrupted: 'The server stopped while making it. Back up again.',
    failed: 'It could not be made. The server’s log has the cause.',
  },
};
