import type { BulkStorage } from '#platform/storage';
import type { QueuedChange } from './changes';
import type { Page, Pages } from './pages';

const FORMAT_VERSION = 1;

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
    this.prefix = `books:v${FORMAT_VERSION}:${userId}:`;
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
    await reload();
    this.seenStamp = stamp;
  }

  async read<Content>({ name, blank }: Page<Content>): Promise<Content> {
    return (await this.parse<Content>(this.pageKey(name))) ?? blank;
  }

  async readQueue(): Promise<QueuedChange[]> {
    const keys = await this.storage.keys(`${this.prefix}queue/`);
    const items = await Promise.all(keys.map((key) => this.parse<QueuedChange>(key)));
    return items.flatMap((item) => item ?? []).sort((a, b) => a.position - b.position);
  }

  /** All or nothing, although MMKV has no transactions: several writes are first saved as one, to be redone after a crash. */
  async commit({ pages = new Map(), enqueue = [], dequeue = [], dropCopy }: Writes): Promise<void> {
    const set: Batch['set'] = [];
    for (const [name, content] of pages) set.push([this.pageKey(name), JSON.stringify(content)]);
    for (const item of enqueue) set.push([this.queueKey(item), JSON.stringify(item)]);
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

  private async finish({ set, remove }: Batch): Promise<void> {
    await Promise.all(remove.map((key) => this.storage.remove(key)));
    await this.storage.setMany(set);
    await this.storage.remove(this.batchKey);
  }

  private async parse<Value>(key: string): Promise<Value | undefined> {
    const text = await this.storage.get(key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  }

  private pageKey(name: string): string {
    return `${this.prefix}copy/${name}`;
  }

  private queueKey({ position, change }: QueuedChange): string {
    return `${this.prefix}queue/${position}/${change.id}`;
  }
}
