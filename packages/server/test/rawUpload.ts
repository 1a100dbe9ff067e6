import type { Socket } from 'node:net';
import type { ApiClient, Json } from './client';

import { connect } from 'node:net';

import { noop } from 'es-toolkit';

export interface RawUpload {
  socket: Socket;
  /** The multipart body, for the caller to send at its own pace. */
  body: Buffer;
  send(bytes: Uint8Array): Promise<void>;
  reply: Promise<{ status: number; body: Json }>;
}

/** Sends only the headers of a file upload. As simple clients do, it asks for the connection to be closed afterwards. */
export function beginUpload({ url, token }: ApiClient, path: string, file: Uint8Array): RawUpload {
  const opening = '--edge\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n';
  const body = Buffer.concat([Buffer.from(opening), file, Buffer.from('\r\n--edge--\r\n')]);
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', noop);
  socket.write(
    `POST ${path} HTTP/1.1\r\nHost: localhost\r\nConnection: close\r\nAuthorization: Bearer ${token}\r\n` +
      `Content-Type: multipart/form-data; boundary=edge\r\nContent-Length: ${body.length}\r\n\r\n`,
  );

  let heard = '';
  return {
    socket,
    body,
    send: (bytes) =>
      new Promise((resolve, reject) => socket.write(bytes, (error) => (error ? reject(error) : resolve()))),
    reply: new Promise((resolve) => {
      socket.setEncoding('utf8').on('data', (text: string) => {
        const [, status, json] = /^HTTP\/1.1 (\d+).*\r\n\r\n(\{.*\})$/s.exec((heard += text)) ?? [];
        if (json) resolve({ status: Number(status), body: JSON.parse(json) });
      });
      socket.on('close', () => resolve({ status: 0, body: heard }));
    }),
  };
}
