import type { Step } from '@tarazu/domain/books';
import type { TestServer } from '@tarazu/server/test/harness';
import type { BulkStorage } from '#platform/storage';
import type { QueuedChange } from '../src/features/books/store/queue';

import { randomUUID } from 'node:crypto';

import { bookMembers } from '@tarazu/server/schema/bookMembers';
import * as tables from '@tarazu/server/schema/books';
import { Books } from '../src/features/books/store/books';
import { findConflict } from '../src/features/books/store/conflicts';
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

export function openBooks(user: { id: string; url: string }, storage = new TestStorage(), bookId = user.id) {
  const holding = { userId: user.id, bookId };
  return new Books(holding, storage, booksServer(user.url, holding));
}

export const record = (books: Books, steps: Step | Step[], replacing?: QueuedChange) =>
  books.record({ id: randomUUID(), steps: [steps].flat() }, replacing);

export async function keepMine(books: Books, refused: QueuedChange) {
  await record(books, (await books.read((pages) => findConflict(pages, refused)))!.override, refused);
}

/** Returns a function that puts the server's books back as they are now. */
export async function backUp({ platform: { db } }: TestServer) {
  const { books, refersTo, ...others } = tables;
  const saved = await Promise.all(
    [books, ...Object.values(others), bookMembers].map(
      async (table) => [table, (await db.select().from(table)) as never[]] as const,
    ),
  );
  return async () => {
    await db.delete(books);
    for (const [table, rows] of saved) if (rows.length > 0) await db.insert(table).values(rows);
  };
}

export const refusals = (books: Books) => books.$state.get().queue.map(({ refusal }) => refusal?.code);

/** In rupees, by name. */
export function balances(books: Books) {
  const { parties, accounts } = books.$state.get().overview;
  return Object.fromEntries(listParties(parties).map(({ id, name }) => [name, accounts[id]!.balance / 100]));
}
