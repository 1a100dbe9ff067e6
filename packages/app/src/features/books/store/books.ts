import type { BookChanges } from '@tarazu/domain/books';
import type { BulkStorage } from '#platform/storage';
import type { BookChange, BooksServer, QueuedChange, Unsent } from './changes';
import type { Writes } from './disk';
import type { Overview, Pages } from './pages';

import { atom } from 'nanostores';

import { Disk } from './disk';
import { fileRecords } from './filing';
import { Draft, OVERVIEW, PROGRESS } from './pages';
import { predict } from './predict';
import { lostChanges } from './recovery';

/** A long queue is confirmed in batches, so that a weak connection still shows progress. */
const CHANGES_PER_BATCH = 25;
/** A first download rewrites most ledgers with every reply, so it gathers several replies for each write. */
const REPLIES_PER_WRITE = 10;

const isRestored = (replies: BookChanges[]): boolean => replies.some(({ restarted }) => restarted);

export interface BooksState extends Unsent {
  /** Goes up whenever a page has changed. It is 0 until the disk has first been read. */
  edition: number;
  /** With every waiting change already counted. */
  overview: Overview;
  asOf?: number;
}

/** One user's books on this device: a copy of the server's, and over it the changes still on their way there. */
export class Books {
  readonly $state = atom<BooksState>({ edition: 0, overview: OVERVIEW.blank, queue: [], unreadable: 0 });

  private readonly disk: Disk;
  private shown: Draft;
  /** Ids that the server has taken. They stay in the queue until the copy holds their result. */
  private readonly accepted = new Set<string>();
  private readonly stopListening: () => void;
  private closed = false;

  constructor(
    userId: string,
    storage: BulkStorage,
    private readonly server: BooksServer,
  ) {
    this.disk = new Disk(storage, userId);
    this.shown = new Draft(this.disk);
    this.stopListening = this.disk.onWriteElsewhere(() => void this.load());
  }

  load(): Promise<void> {
    return this.upToDate(async () => {});
  }

  read<Result>(query: (pages: Pages) => Promise<Result>): Promise<Result> {
    return this.upToDate(() => query(this.shown));
  }

  /** Waits for no lock, so it may catch a write half done. It is for screens, which read again at the next edition. */
  glance<Result>(query: (pages: Pages) => Promise<Result>): Promise<Result> {
    return this.$state.get().edition === 0 ? this.read(query) : query(this.shown);
  }

  /** Resolves once the change is on disk and showing. `replacing` is a refused change that this one corrects. */
  record(change: BookChange, replacing?: QueuedChange): Promise<void> {
    return this.upToDate(async () => {
      const item = { position: (this.queue.at(-1)?.position ?? 0) + 1, change };
      const shown = new Draft(this.shown);
      await predict(shown, change);
      await this.disk.commit({ enqueue: [item], dequeue: replacing && [replacing] });
      const others = this.queue.filter((queued) => queued.change.id !== replacing?.change.id);
      await this.show(shown, { queue: [...others, item] });
    });
  }

  discard(refused: QueuedChange): Promise<void> {
    return this.upToDate(() => this.rewrite({ dequeue: [refused] }));
  }

  /** Sends the queue in order and fetches what changed. Rejects at the first failure; the next call carries on. */
  sync(): Promise<void> {
    const waiting = (): Promise<QueuedChange[]> =>
      this.upToDate(async () => this.queue.filter(({ refusal }) => !refusal));

    return this.disk.exclusively('sync', async () => {
      let unsent = await waiting();
      do {
        for (const item of unsent.slice(0, CHANGES_PER_BATCH)) await this.send(item);
        while (await this.fetchMore());
        unsent = await waiting();
      } while (unsent.length > 0 && !this.closed);
    });
  }

  close(): void {
    this.closed = true;
    this.stopListening();
  }

  /** For signing out. Unsent changes stay, to be sent when this user is back. */
  forgetCopy(): Promise<void> {
    this.close();
    return this.upToDate(() => this.disk.commit({ dropCopy: true }));
  }

  private get queue(): QueuedChange[] {
    return this.$state.get().queue;
  }

  private upToDate<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.disk.exclusively('storage', async () => {
      await this.disk.catchUp(() => this.showAfresh());
      return task();
    });
  }

  private async rewrite(writes: Writes): Promise<void> {
    await this.disk.commit(writes);
    await this.showAfresh();
  }

  private async showAfresh(): Promise<void> {
    const unsent = await this.disk.readQueue();
    const shown = new Draft(this.disk);
    const [overview, progress] = await Promise.all([this.disk.read(OVERVIEW), this.disk.read(PROGRESS)]);
    shown.write(OVERVIEW, overview);
    shown.write(PROGRESS, progress);
    for (const { change, refusal } of unsent.queue) if (!refusal) await predict(shown, change);
    await this.show(shown, unsent);
  }

  private async show(shown: Draft, unsent?: Partial<Unsent>): Promise<void> {
    const edition = this.$state.get().edition + (shown === this.shown ? 0 : 1);
    this.shown = shown;
    const [overview, { asOf }] = [await shown.read(OVERVIEW), await shown.read(PROGRESS)];
    this.$state.set({ ...this.$state.get(), ...unsent, edition, overview, asOf });
  }

  private async send(item: QueuedChange): Promise<void> {
    if (this.accepted.has(item.change.id)) return;
    const refusal = await this.server.send(item.change);
    if (refusal) await this.upToDate(() => this.rewrite({ enqueue: [{ ...item, refusal }] }));
    else this.accepted.add(item.change.id);
  }

  /** Returns whether the server has more. What arrived before a failure is kept. */
  private async fetchMore(): Promise<boolean> {
    const { cursor } = await this.read((pages) => pages.read(PROGRESS));
    let last = await this.server.changesAfter(cursor);
    const replies = [last];
    try {
      while (last.hasMore && (replies.length < REPLIES_PER_WRITE || isRestored(replies))) {
        last = await this.server.changesAfter(last.cursor);
        replies.push(last);
      }
    } finally {
      await this.upToDate(() => this.keep(cursor, replies, last));
    }
    return last.hasMore && !this.closed;
  }

  private async keep(askedAfter: string | undefined, replies: BookChanges[], last: BookChanges): Promise<void> {
    const held = await this.shown.read(PROGRESS);
    // The user signed out meanwhile, here or in another tab.
    if (this.closed || held.cursor !== askedAfter) return;

    // Only the whole of the restored books shows what they lack. Until then the copy stays as it is.
    if (isRestored(replies)) return last.hasMore ? undefined : this.adoptRestored(replies, last.cursor);

    const draft = new Draft(this.disk);
    for (const reply of replies) if (reply.cursor !== askedAfter) await fileRecords(draft, reply);
    const progress = { cursor: last.cursor, asOf: last.hasMore ? held.asOf : Date.now() };
    draft.write(PROGRESS, progress);
    const dequeue = last.hasMore ? [] : this.queue.filter(({ change }) => this.accepted.has(change.id));

    if (last.cursor === askedAfter && dequeue.length === 0) {
      // Nothing changed, so the screens need not read their pages again.
      await this.disk.commit({ pages: draft.written });
      this.shown.write(PROGRESS, progress);
      return this.show(this.shown);
    }
    await this.rewrite({ pages: draft.written, dequeue });
    for (const { change } of dequeue) this.accepted.delete(change.id);
  }

  /** Takes the server's books as the new copy and, in the same write, queues whatever they have lost. */
  private async adoptRestored(replies: BookChanges[], cursor: string): Promise<void> {
    const before = new Draft(this.disk);
    let draft = before;
    for (const reply of replies) {
      if (reply.restarted) draft = new Draft();
      await fileRecords(draft, reply);
    }
    draft.write(PROGRESS, { cursor, asOf: Date.now() });

    // Earlier answers no longer stand: a change may have been taken and then lost, or refused for a lost record.
    const changes = [...(await lostChanges(before, draft)), ...this.queue.map(({ change }) => change)];
    this.accepted.clear();
    await this.rewrite({
      pages: draft.written,
      dropCopy: true,
      dequeue: this.queue,
      enqueue: changes.map((change, index) => ({ position: index + 1, change })),
    });
  }
}
