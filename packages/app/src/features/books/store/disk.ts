import type { BulkStorage } from '#platform/storage';
import type { QueuedChange, Unsent } from './changes';
import type { Page, Pages } from './pages';

import { attemptAsync, difference, sortBy } from 'es-toolkit';

import { parseJson } from '#state';
import { queuedChangeSchema } from './changes';
import { convertFirstCopy } from './firstCopy';
import { COPY_VERSION, PROGRESS } from './pages';

export interface Writes {
  pages?: Map<string, unknown>;
  enqueue?: QueuedChange[];
  dequeue?: QueuedChange[];
  /** Removes every page that `pages` does not hold. */
  dropCopy?: boolean;
}

interface Batch {
  set: [key: string, value: string][];
  remove: string[];
}

/** One user's books in the device's storage. Read and write only inside `exclusively`. */
export class Disk implements Pages {
  private readonly prefix: string;
  private readonly stampKey: string;
  private readonly batchKey: string;
  private seenStamp: number | undefined;

  constructor(
    private readonly storage: BulkStorage,
    userId: string,
  ) {
    // This never changes, or unsent changes would be left behind. Only the copy's keys hold a version that moves.
    this.prefix = `books:v1:${userId}:`;
    this.stampKey = `${this.prefix}stamp`;
    this.batchKey = `${this.prefix}batch`;
  }

  /** Runs one task for each purpose at a time, across browser tabs too. */
  exclusively<Result>(purpose: 'storage' | 'sync', task: () => Promise<Result>): Promise<Result> {
    return this.storage.withLock(this.prefix + purpose, task);
  }

  onWriteElsewhere(listener: () => void): () => void {
    return this.storage.onChangeElsewhere((keys) => keys.includes(this.stampKey) && listener());
  }

  /** Calls `reload` if anything was written that this tab has not seen, first finishing a batch that was cut short. */
  async catchUp(reload: () => Promise<void>): Promise<void> {
    const stamp = Number(await this.storage.get(this.stampKey));
    if (stamp === this.seenStamp) return;

    const unfinished = await this.parse<Batch>(this.batchKey);
    if (unfinished) await this.finish(unfinished);
    await this.replaceOutdatedCopy();
    await reload();
    this.seenStamp = stamp;
  }

  async read<Content>({ name, blank }: Page<Content>, key = this.pageKey(name)): Promise<Content> {
    return (await this.parse<Content>(key)) ?? blank;
  }

  async readQueue(): Promise<Unsent> {
    const keys = await this.storage.keys(`${this.prefix}queue/`);
    const texts = await Promise.all(keys.map((key) => this.storage.get(key)));
    const queue = texts.flatMap((text) => parseJson(queuedChangeSchema, text) ?? []);
    return { queue: sortBy(queue, ['position']), unreadable: keys.length - queue.length };
  }

  /** All or nothing, although MMKV has no transactions: several writes are first saved as one, to be redone after a crash. */
  async commit({ pages = new Map(), enqueue = [], dequeue = [], dropCopy }: Writes): Promise<void> {
    const set = this.pageTexts(pages);
    for (const item of enqueue) set.push([this.queueKey(item), JSON.stringify(queuedChangeSchema.encode(item))]);
    const remove = dequeue.map((item) => this.queueKey(item));
    if (dropCopy) remove.push(...(await this.storage.keys(this.pageKey(''))));

    const stamp = (this.seenStamp ?? 0) + 1;
    const stamping: Batch['set'][number] = [this.stampKey, String(stamp)];
    this.seenStamp = undefined;
    if (set.length === 1 && remove.length === 0) {
      await this.storage.setMany([stamping, ...set]);
    } else {
      await this.storage.setMany([stamping, [this.batchKey, JSON.stringify({ set, remove })]]);
      await this.finish({ set, remove });
    }
    this.seenStamp = stamp;
  }

  /** Removes copies of other versions, after converting that of 0.1.0. It can be cut short and run again. */
  private async replaceOutdatedCopy(): Promise<void> {
    const anyCopy = `${this.prefix}copy`;
    const firstCopy: Pages = { read: (page) => this.read(page, `${anyCopy}/${page.name}`) };
    const firstProgressKey = `${anyCopy}/${PROGRESS.name}`;
    const hasCopy = async (): Promise<boolean> => !!(await this.read(PROGRESS)).cursor;
    if ((await this.storage.get(firstProgressKey)) && !(await hasCopy())) {
      // It may be damaged, or there may be no room for both. The server has it, and the queue must not wait.
      await attemptAsync(async () => this.storage.setMany(this.pageTexts((await convertFirstCopy(firstCopy)).written)));
      await this.storage.remove(firstProgressKey);
    }
    const current = (await hasCopy()) ? await this.storage.keys(this.pageKey('')) : [];
    const outdated = difference(await this.storage.keys(anyCopy), current);
    await Promise.all(outdated.map((key) => this.storage.remove(key)));
  }

  private async finish({ set, remove }: Batch): Promise<void> {
    await Promise.all(remove.map((key) => this.storage.remove(key)));
    await this.storage.setMany(set);
    await this.storage.remove(this.batchKey);
  }

  private async parse<Value>(key: string): Promise<Value | undefined> {
    const text = await this.storage.get(key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  }

  private pageTexts(pages: Map<string, unknown>): Batch['set'] {
    return Array.from(pages, ([name, content]) => [this.pageKey(name), JSON.stringify(content)]);
  }

  private pageKey(name: string): string {
    return `${this.prefix}copy${COPY_VERSION}/${name}`;
  }

  private queueKey({ position, change }: QueuedChange): string {
    return `${this.prefix}queue/${position}/${change.id}`;
  }
}
