export const moderation = {
  refusals: {
    report_note_needed: 'Say what happened',
  },
};
