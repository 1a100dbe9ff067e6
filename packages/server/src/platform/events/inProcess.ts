import type { EventBus, EventReceiver } from './bus';

export function createInProcessBus(): EventBus {
  const receivers = new Set<EventReceiver>();
  return {
    async sendOnCommit(tx, envelopes) {
      tx.afterCommit(() => receivers.forEach((receiver) => receiver.receive(envelopes)));
    },
    async listen(receiver) {
      receivers.add(receiver);
      return async () => void receivers.delete(receiver);
    },
  };
}
