import type { PushSender } from '.';

import { sessionChannel } from '../events';

/** Reaches the devices that are connected now. */
export const socketPushSender: PushSender = {
  async send(tx, pushes) {
    for (const { device, alert } of pushes)
      tx.publish([sessionChannel(device.sessionId)], { type: 'alert.pushed', alert });
  },
};
