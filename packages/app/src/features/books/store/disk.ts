import type { BulkStorage } from '#platform/storage';
import type { Page, Pages } from './pages';
import type { QueuedChange, Unsent } from './queue';

import { attempt, attemptAsync, chunk, sortBy, uniq } from 'es-toolkit';
import * as z from 'zod';

import { isKnownChange, makeshiftSeries, RULEBOOK } from '@tarazu/domain/books';
import { parseJson } from '#state';
import { fileRecords } from './filing';
import { convertFirstCopy } from './firstCopy';
import { convertFirstChange } from './firstQueue';
import { COPY_VERSION, Draft, OVERVIEW, PROGRESS } from './pages';
import { QUEUE_FORMAT, queuedChangeSchema } from './queue';
import { readAll } from './shelf';

const PAGES_REMEMBERED = 150;
const PAGES_PER_WRITE = 100;

/** One book as one user of the device holds it. */
export interface Holding {
  userId: string;
  bookId: string;
}

/** What outlasts the copy, so that signing out and in again repeats no paper number. */
const deviceSchema = z.object({
  /** A new copy is written beside the one in use, and takes over when this moves on to it. */
  generation: z.number(),
  series: z.number().optional(),
  makeshiftSeries: z.number(),
  serials: z.record(z.string(), z.number()),
  /** The server has said that the book is not open to this user. */
  shutOut: z.boolean().optional(),
});
type Device = z.infer<typeof deviceSchema>;

export interface Writes {
  pages?: Map<string, unknown>;
  /** Takes the place of every page. */
  copy?: Map<string, unknown>;
  enqueue?: QueuedChange[];
  dequeue?: QueuedChange[];
  device?: Partial<Device>;
}

const batchSchema = z.object({ set: z.array(z.tuple([z.string(), z.string()])), remove: z.array(z.string()) });
type Batch = z.infer<typeof batchSchema>;

/** This never changes, or unsent changes would be left behind. */
const KEY_PREFIX = 'books:v1:';

/** Every book of which the device has a copy or an unsent change. */
export async function listHoldings(storage: BulkStorage): Promise<Holding[]> {
  const folders = (await storage.keys(KEY_PREFIX)).flatMap(
    (key) => /^books:v1:(.+?):(?:copy|queue|batch)/.exec(key)?.[1] ?? [],
  );
  return uniq(folders).map((folder) => {
    const [userId = '', bookId = userId] = folder.split(':');
    return { userId, bookId };
  });
}

function readQueued(text: string | null): QueuedChange | undefined {
  const [, item] = attempt(() => {
    const stored = JSON.parse(text ?? '') as { format?: number };
    if (!stored.format) return convertFirstChange(stored);
    return stored.format === QUEUE_FORMAT ? queuedChangeSchema.parse(stored) : undefined;
  });
  return item && isKnownChange(item.change) ? item : undefined;
}

/** A book in the device's storage. Write only inside `exclusively`. */
export class Disk implements Pages {
  device: Device = { generation: 0, makeshiftSeries: makeshiftSeries(), serials: {} };

  private readonly prefix: string;
  /** Every write raises it, so that other tabs notice. */
  private stamp = 0;
  private isUpToDate = false;
  private isRenewed = false;
  /** The pages last used, oldest first, so that a long ledger is not parsed again for each new entry. */
  private readonly remembered = new Map<string, Promise<unknown>>();

  constructor(
    private readonly storage: BulkStorage,
    private readonly holding: Holding,
  ) {
    const { userId, bookId } = holding;
    this.prefix = `${KEY_PREFIX}${userId}:${bookId === userId ? '' : `${bookId}:`}`;
  }

  /** Runs one task for each purpose at a time, across browser tabs too. */
  exclusively<Result>(purpose: 'storage' | 'sync', task: () => Promise<Result>): Promise<Result> {
    return this.storage.withLock(this.prefix + purpose, task);
  }

  onWriteElsewhere(listener: () => void): () => void {
    return this.storage.onChangeElsewhere((keys) => keys.includes(`${this.prefix}stamp`) && listener());
  }

  /** Calls `reload` if anything was written that this tab has not seen, first finishing a batch that was cut short. */
  async catchUp(reload: (unsent: Unsent) => Promise<void>): Promise<void> {
    const stamp = Number(await this.storage.get(`${this.prefix}stamp`));
    if (this.isUpToDate && stamp === this.stamp) return;
    this.isUpToDate = false;
    this.stamp = stamp;

    const unfinished = parseJson(batchSchema, await this.storage.get(`${this.prefix}batch`));
    if (unfinished) await this.finish(unfinished);
    this.remembered.clear();
    this.device = parseJson(deviceSchema, await this.storage.get(`${this.prefix}device`)) ?? this.device;
    // Only once, or two tabs of different releases would take turns at it for ever.
    if (!this.isRenewed) await this.renewOutdatedCopy();
    this.isRenewed = true;
    this.isUpToDate = false;

    const keys = await this.storage.keys(this.prefix);
    await this.removeOtherCopies(keys);
    const queueKeys = keys.filter((key) => key.startsWith(`${this.prefix}queue/`));
    const texts = await Promise.all(queueKeys.map((key) => this.storage.get(key)));
    const queue = texts.flatMap((text) => readQueued(text) ?? []);
    await reload({ queue: sortBy(queue, ['position']), unreadable: texts.length - queue.length });
    this.isUpToDate = true;
  }

  async read<Content>({ name, blank }: Page<Content>): Promise<Content> {
    const key = this.folder() + name;
    const reading = this.remembered.get(key) ?? this.parse(key);
    this.remember(key, reading);
    reading.catch(() => this.remembered.delete(key));
    return ((await reading) as Content | undefined) ?? blank;
  }

  /** All or nothing, although MMKV has no transactions: several writes are first saved as one, to be redone after a crash. */
  async commit({ pages = new Map(), copy, enqueue = [], dequeue = [], device: changed }: Writes): Promise<void> {
    this.isUpToDate = false;
    const device = { ...this.device, ...changed, ...(copy && { generation: await this.writeNextCopy(copy) }) };

    const set = this.pageTexts([...pages], device.generation);
    if (changed || copy) set.push([`${this.prefix}device`, JSON.stringify(device)]);
    for (const item of enqueue) set.push([this.queueKey(item), JSON.stringify({ format: QUEUE_FORMAT, ...item })]);
    const remove = dequeue.map((item) => this.queueKey(item));

    const stamping: Batch['set'][number] = [`${this.prefix}stamp`, String(++this.stamp)];
    if (set.length === 1 && remove.length === 0) {
      await this.storage.setMany([stamping, ...set]);
    } else {
      await this.storage.setMany([stamping, [`${this.prefix}batch`, JSON.stringify({ set, remove })]]);
      await this.finish({ set, remove });
    }
    this.device = device;
    if (copy) await this.removeOtherCopies(await this.storage.keys(this.prefix));
    for (const [name, content] of pages) this.remember(this.folder() + name, Promise.resolve(content));
    this.isUpToDate = true;
  }

  private async writeNextCopy(pages: Map<string, unknown>): Promise<number> {
    const generation = this.device.generation + 1;
    await this.removeAll(await this.storage.keys(this.folder(generation)));
    for (const some of chunk([...pages], PAGES_PER_WRITE)) await this.storage.setMany(this.pageTexts(some, generation));
    return generation;
  }

  /** Converts the copy of 0.1.0, or files again one that was filed by other rules. */
  private async renewOutdatedCopy(): Promise<void> {
    const first: Pages = {
      read: async <Content>({ name, blank }: Page<Content>) =>
        (await this.parse<Content>(`${this.prefix}copy/${name}`)) ?? blank,
    };
    const isFirst = this.device.generation === 0 && !!(await this.storage.get(`${this.prefix}copy/${PROGRESS.name}`));
    const [fault, front] = await attemptAsync(() => Promise.all([this.read(OVERVIEW), this.read(PROGRESS)]));
    if (fault && !(fault instanceof SyntaxError)) throw fault;
    if (!isFirst && front?.[0].rulebook === RULEBOOK) return;

    const [failure] = await attemptAsync(async () =>
      this.commit({
        copy: (isFirst ? await convertFirstCopy(first, this.holding.userId) : await this.refiled()).written,
      }),
    );
    // It may be damaged, or there may be no room for both. The server has it, and the queue must not wait.
    if (failure) await this.commit({ copy: new Map() });
  }

  private async refiled(): Promise<Draft> {
    const draft = new Draft();
    await fileRecords(draft, await readAll(this));
    draft.write(PROGRESS, await this.read(PROGRESS));
    return draft;
  }

  private removeOtherCopies(keys: string[]): Promise<void> {
    return this.removeAll(keys.filter((key) => key.startsWith(`${this.prefix}copy`) && !key.startsWith(this.folder())));
  }

  private async removeAll(keys: string[]): Promise<void> {
    for (const key of keys) this.remembered.delete(key);
    await Promise.all(keys.map((key) => this.storage.remove(key)));
  }

  private async finish({ set, remove }: Batch): Promise<void> {
    await this.removeAll(remove);
    await this.storage.setMany(set);
    await this.storage.remove(`${this.prefix}batch`);
  }

  private remember(key: string, content: Promise<unknown>): void {
    this.remembered.delete(key);
    this.remembered.set(key, content);
    const [oldest = ''] = this.remembered.keys();
    if (this.remembered.size > PAGES_REMEMBERED) this.remembered.delete(oldest);
  }

  private async parse<Value>(key: string): Promise<Value | undefined> {
    const text = await this.storage.get(key);
    return text === null ? undefined : (JSON.parse(text) as Value);
  }

  private pageTexts(pages: [name: string, content: unknown][], generation: number): Batch['set'] {
    return pages.map(([name, content]) => [this.folder(generation) + name, JSON.stringify(content)]);
  }

  private folder(generation = this.device.generation): string {
    return `${this.prefix}copy${COPY_VERSION}.${generation}/`;
  }

  private queueKey({ position, change }: QueuedChange): string {
    return `${this.prefix}queue/${position}/${change.id}`;
  }
}
