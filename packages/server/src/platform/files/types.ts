export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

export interface FileStore {
  /** Resolves once the file is durable. A failure leaves nothing, and spoils no earlier file of that key. */
  put(key: string, content: FileContent): Promise<void>;
  get(key: string): Promise<ReadableStream<Uint8Array> | null>;
  remove(key: string): Promise<void>;
  /** For the few keys that start in this way. */
  list(prefix: string): Promise<string[]>;
}
