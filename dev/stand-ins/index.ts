import type { AddressInfo } from 'node:net';
import type { KnownSessions } from './signIn';
import type { SocketStandIn } from './socket';

import { once } from 'node:events';
import { createServer, request as send } from 'node:http';

import { verifyPasskey } from './signIn';
import { attachSocket } from './socket';

export interface StandIns {
  url: string;
  socket: SocketStandIn;
  close(): void;
}

/** Serves the sign-in and socket stand-ins on loopback, and passes every other request on to a real server. */
export async function startStandIns(serverUrl: string, sessions: KnownSessions): Promise<StandIns> {
  const server = createServer((request, response) => {
    const { method, url, headers } = request;
    if (method === 'POST' && url === '/auth/passkey/verify') return void verifyPasskey(sessions, request, response);
    const passedOn = send(serverUrl + url, { method, headers, agent: false }, (reply) => {
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
    });
    request.pipe(passedOn).on('error', () => response.destroy());
  });
  const socket = attachSocket(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    socket,
    close() {
      socket.drop();
      server.close().closeAllConnections();
    },
  };
}
