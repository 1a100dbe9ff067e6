import { expect, test, vi } from 'vitest';

import { SESSION_ENDED_CLOSE_CODE } from '@tarazu/domain/live';
import { signInNeeded } from '../http';
import { SocketHub } from './hub';

test('a socket is closed if its session ended during the handshake', async () => {
  const hub = new SocketHub({}, { authenticate: async (_, token) => (token === 'standing' ? {} : signInNeeded()) });
  const [standing, ended] = ['standing', 'ended'].map((token) => {
    const socket = { on: vi.fn(), close: vi.fn() };
    hub.admit(socket, { id: 'user', sessionId: token }, token);
    return socket;
  });

  await vi.waitFor(() => expect(ended.close).toHaveBeenCalledWith(SESSION_ENDED_CLOSE_CODE));
  expect(standing.close).not.toHaveBeenCalled();
});
