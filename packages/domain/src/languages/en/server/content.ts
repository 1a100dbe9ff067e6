export const content = {
  refusals: {
    forecast_call_locked:
      'A forecast’s figures lock {{minutes}} minutes after it is published. Publish a new one instead',
    edited_meanwhile: 'A colleague has changed this since you opened it. Read their version, then save again',
    forecast_ended: 'This forecast’s horizon has passed, so it can no longer be changed',
    note_takes_no_call: 'Only a forecast has a direction, range and horizon',
  },
};
