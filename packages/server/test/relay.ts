import type { AddressInfo, Socket } from 'node:net';

import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { noop } from 'es-toolkit';

export interface Relay {
  url: string;
  /** Connections open now stay open and carry nothing more, as after a failover. New ones work. */
  silence(): void;
  close(): void;
}

/** Stands between a server and its test database. */
export async function startRelay(databaseUrl: string): Promise<Relay> {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(Number(port), hostname);
    sockets.push(near.on('error', noop), far.on('error', noop));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String((relay.address() as AddressInfo).port);

  return {
    url: url.href,
    silence: () => sockets.forEach((socket) => socket.unpipe().pause()),
    close() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
