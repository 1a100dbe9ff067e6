import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import type { WebSocket } from 'ws';
import type { Platform } from '..';
import type { Metrics } from '../metrics';
import type { SocketRules } from './hub';

import { STATUS_CODES } from 'node:http';

import { WebSocketServer } from 'ws';

import { SOCKET_PROTOCOL } from '@tarazu/domain/live';
import { Refusal } from '@tarazu/domain/messages';
import { bearerToken } from '../http';
import { isOutdated } from '../http/appVersion';
import { SocketHub } from './hub';

const MAX_MESSAGE_BYTES = 1024;
const PING_EVERY_MS = 30_000;
const SERVICE_RESTART = 1012;

function refuse(stream: Duplex, status: number): void {
  stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () => stream.destroy());
}

/** Serves `/socket`. Returns the function that closes every socket. */
export async function serveSockets(
  http: Server,
  platform: Platform,
  rules: SocketRules,
  metrics: Metrics,
): Promise<() => Promise<void>> {
  const hub = new SocketHub(platform, rules);
  const server = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_MESSAGE_BYTES,
    handleProtocols: () => SOCKET_PROTOCOL,
  });
  const silent = new WeakSet<WebSocket>();

  async function upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): Promise<void> {
    if (request.url !== '/socket') return refuse(stream, 404);
    // A browser cannot set headers on a socket, so the app's token and version travel as further subprotocols.
    const [, offeredToken, appVersion] = request.headers['sec-websocket-protocol']?.split(/[ ,]+/) ?? [];
    if (isOutdated(platform, appVersion)) return refuse(stream, 426);
    const token = bearerToken(request.headers.authorization) ?? offeredToken;
    const user = token && (await rules.authenticate(platform, token));
    if (!user || user instanceof Refusal) return refuse(stream, 401);

    server.handleUpgrade(request, stream, head, (socket) => {
      metrics.openSockets.inc();
      socket.on('close', () => metrics.openSockets.dec());
      socket.on('pong', () => silent.delete(socket));
      socket.on('error', (err) => platform.log.debug({ err }, 'socket fault'));
      hub.admit(socket, user, token);
    });
  }

  http.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    upgrade(request, stream, head).catch(() => refuse(stream, 503));
  });

  const heartbeat = setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, PING_EVERY_MS);

  const stopListening = await platform.events.listen({
    receive: (envelopes) => envelopes.forEach((envelope) => hub.deliver(envelope)),
    missed: () => server.clients.forEach((socket) => socket.close(SERVICE_RESTART)),
  });

  const closing = new AbortController();
  const announcing = rules.announce(
    platform,
    (event) => server.clients.forEach((socket) => socket.send(JSON.stringify(event))),
    closing.signal,
  );

  return async () => {
    closing.abort();
    clearInterval(heartbeat);
    server.close();
    server.clients.forEach((socket) => socket.terminate());
    await Promise.all([announcing, stopListening()]);
  };
}
