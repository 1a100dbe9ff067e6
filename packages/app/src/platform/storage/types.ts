/** For small values that the first render needs: preferences, filters and drafts. */
export interface KeyValueStorage {
  get(key: string): string | null;
  /** Throws when the device has no room. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(prefix: string): Promise<string[]>;
}

/** For tens of megabytes: the books and the query cache. A write resolves once it would outlive a crash of the app. */
export interface BulkStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  /** Writes in the order given. */
  setMany(entries: [key: string, value: string][]): Promise<void>;
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Runs one task of that name at a time, across browser tabs too. Not re-entrant. */
  withLock<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** Hears which keys another browser tab changed. Returns the way to stop listening. */
  onChangeElsewhere(listener: (keys: string[]) => void): () => void;
}
