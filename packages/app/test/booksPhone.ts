import type { BulkStorage } from '#platform/storage';

import { Books } from '../src/features/books/store/books';
import { listParties } from '../src/features/books/store/reading';
import { booksServer } from '../src/features/books/store/server';
import { withLocalLock } from '../src/platform/storage/localLock';

let phones = 0;

/** Storage that writes one key at a time, as MMKV does, so that a test can cut the power between any two writes. */
export class TestStorage implements BulkStorage {
  readonly values = new Map<string, string>();
  beforeWrite = (): void => {};
  private readonly name = `phone ${++phones}`;

  get = async (key: string) => this.values.get(key) ?? null;
  keys = async (prefix: string) => [...this.values.keys()].filter((key) => key.startsWith(prefix));
  set = (key: string, value: string) => this.setMany([[key, value]]);
  withLock: BulkStorage['withLock'] = (name, task) => withLocalLock(this.name + name, task);
  onChangeElsewhere = () => () => {};

  async setMany(entries: [string, string][]) {
    for (const [key, value] of entries) {
      this.beforeWrite();
      this.values.set(key, value);
    }
  }

  async remove(key: string) {
    this.beforeWrite();
    this.values.delete(key);
  }
}

export function openBooks(user: { id: string; url: string }, storage = new TestStorage()) {
  return new Books(user.id, storage, booksServer(user.url, user.id));
}

export const refusals = (books: Books) => books.$state.get().queue.map(({ refusal }) => refusal?.code);

/** In rupees, by name. */
export function balances(books: Books) {
  const { parties, accounts } = books.$state.get().overview;
  return Object.fromEntries(listParties(parties).map(({ id, name }) => [name, accounts[id]!.balance / 100]));
}
