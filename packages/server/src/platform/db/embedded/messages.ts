/** PostgreSQL wire protocol bytes, for or from one connection. */
export interface Packet {
  connection: number;
  bytes: Uint8Array;
}

export type ToWorker = Packet | 'close';
export type FromWorker = Packet | 'ready';

/** Joins chunks into memory of their own, which can move to the other thread without a copy. */
export function joinChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}
