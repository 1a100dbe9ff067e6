import type { Server } from 'node:http';
import type { LiveEvent } from '@tarazu/domain/live';

import { WebSocketServer } from 'ws';

import { SOCKET_PROTOCOL } from '@tarazu/domain/live';

export interface SocketStandIn {
  /** The token of each handshake so far. */
  tokens: string[];
  emit(event: LiveEvent): void;
  /** Cuts every connection, as a lost signal would. */
  drop(): void;
}

/** A `/socket` that sends whatever events a test tells it to. */
export function attachSocket(server: Server): SocketStandIn {
  const sockets = new WebSocketServer({ server, path: '/socket', handleProtocols: () => SOCKET_PROTOCOL });
  const tokens: string[] = [];
  sockets.on('connection', (_socket, { headers }) => {
    tokens.push(headers['sec-websocket-protocol']?.split(',')[1]?.trim() ?? '');
  });
  return {
    tokens,
    emit: (event) => sockets.clients.forEach((socket) => socket.send(JSON.stringify(event))),
    drop: () => sockets.clients.forEach((socket) => socket.terminate()),
  };
}
