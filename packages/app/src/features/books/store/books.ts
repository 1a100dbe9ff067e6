import type { Author, BookChange, BookRole, SyncReply, Waiting } from '@tarazu/domain/books';
import type { BulkStorage } from '#platform/storage';
import type { Holding, Writes } from './disk';
import type { Overview, Pages } from './pages';
import type { BooksServer, QueuedChange, Unsent } from './queue';

import { difference, isEqual, pick, uniqBy } from 'es-toolkit';
import { atom } from 'nanostores';

import {
  applyChanges,
  BookDraft,
  changeSchema,
  idsIn,
  MAX_SYNC_BYTES,
  numberPapers,
  serialsAfter,
  waitingId,
  waitingKind,
  withIdReplaced,
} from '@tarazu/domain/books';
import { parseOrRefuse } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { ZERO_PAISE } from '@tarazu/domain/money';
import { today } from '#state';
import { Disk } from './disk';
import { fileRecords } from './filing';
import { Draft, OVERVIEW, PROGRESS } from './pages';
import { nextBatch, queueAfter, waitingToBeSent } from './queue';
import { findRecord } from './reading';
import { lostChanges, unbundled } from './recovery';
import { readAll, shelfOf } from './shelf';

/** A first download rewrites most ledgers with every reply, so it gathers several replies for each write. */
const REPLIES_PER_WRITE = 10;

const isRestored = (replies: SyncReply[]): boolean => replies.some(({ restarted }) => restarted);
const inOrder = (changes: BookChange[]): QueuedChange[] =>
  changes.map((change, index) => ({ position: index + 1, change }));

export interface BooksState extends Unsent {
  /** Goes up whenever a page has changed. It is 0 until the disk has first been read. */
  edition: number;
  /** With every unsent change already counted. */
  overview: Overview;
  role: BookRole;
  shutOut?: boolean;
  asOf?: number;
}

/** One book on this device: a copy of the server's, and over it the changes still on their way there. */
export class Books {
  readonly $state = atom<BooksState>({ edition: 0, overview: OVERVIEW.blank, role: 'owner', queue: [], unreadable: 0 });

  private readonly disk: Disk;
  private shown: Draft;
  private readonly stopListening: () => void;
  private closed = false;

  constructor(
    readonly holding: Holding,
    storage: BulkStorage,
    private readonly server: BooksServer,
  ) {
    this.disk = new Disk(storage, holding);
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

  /**
   * Resolves once the change is on disk and showing, to its place among those that wait for the owner if it has one.
   * A change that the book's rules refuse is not kept. `replacing` is a refused change that this one corrects.
   */
  record(change: BookChange, replacing?: QueuedChange): Promise<Waiting | undefined> {
    return this.upToDate(async () => {
      const [refusal] = await this.enqueue([change], replacing);
      if (refusal) throw refusal;
      return findRecord(this.shown, waitingKind, waitingId(change.id));
    });
  }

  /** Changes that stand or fall each by itself, for one write and one redrawing. Resolves to the refusals. */
  recordEach(changes: BookChange[]): Promise<Refusal[]> {
    return this.upToDate(() => this.enqueue(changes));
  }

  discard(refused: QueuedChange): Promise<void> {
    return this.upToDate(() => this.rewrite(this.queue.filter(({ change }) => change.id !== refused.change.id)));
  }

  /** Sends the queue in order and fetches what changed. Rejects at the first failure; the next call carries on. */
  sync(): Promise<void> {
    return this.disk.exclusively('sync', async () => {
      while ((await this.exchange()) && !this.closed);
    });
  }

  close(): void {
    this.closed = true;
    this.stopListening();
  }

  /** For signing out. Unsent changes stay, to be sent when this user is back. */
  forgetCopy(): Promise<void> {
    this.close();
    return this.upToDate(() => this.rewrite(this.queue, { copy: new Map() }));
  }

  /** The unsent changes too. */
  erase(): Promise<void> {
    return this.upToDate(() => this.rewrite([], { copy: new Map() }));
  }

  /** Takes over what an account that a restore has lost held on this device, to be sent as this user's. */
  async inherit(lost: Books): Promise<void> {
    const held = await lost.read(() => readAll(lost.disk));
    const { userId, bookId } = this.holding;
    const asOwn = <Value extends object>(value: Value): Value => withIdReplaced(value, lost.holding.userId, userId);
    await this.upToDate(async () => {
      // Another firm's records are for its owner's devices to give back.
      const records = bookId === userId || lost.$state.get().role === 'owner' ? held.map(asOwn) : [];
      const unsent = [...lost.queue, ...this.queue].map(({ change }) => asOwn(change));
      const changes = uniqBy([...lostChanges(records, await readAll(this.disk)), ...unsent], ({ id }) => id);
      await this.rewrite(inOrder(changes), {
        device: lost.disk.device.series ? pick(lost.disk.device, ['series', 'serials']) : undefined,
      });
    });
  }

  private get queue(): QueuedChange[] {
    return this.$state.get().queue;
  }

  private upToDate<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.disk.exclusively('storage', async () => {
      await this.disk.catchUp((unsent) => this.showAfresh(unsent));
      return task();
    });
  }

  private async enqueue(changes: BookChange[], replacing?: QueuedChange): Promise<Refusal[]> {
    const { device } = this.disk;
    const last = this.queue.at(-1)?.position ?? 0;
    const enqueue: QueuedChange[] = [];
    const refusals: Refusal[] = [];
    let [shown, serials] = [this.shown, device.serials];
    for (const given of changes) {
      const { change, serials: used } = numberPapers(given, device.series ?? device.makeshiftSeries, serials, today());
      // A change that no request can carry would hold up the queue for good. A character takes three bytes at most.
      if (JSON.stringify(parseOrRefuse(changeSchema, change)).length > MAX_SYNC_BYTES / 4)
        throw new Refusal('too_large', 'books_change_too_large');
      const draft = new Draft(shown);
      const [refusal] = await this.predict(draft, [change]);
      // A clash with what arrived while the form was open is no fault of the form's. It ends as a choice, like any other.
      if (refusal && refusal.code !== 'books_changed_elsewhere') {
        refusals.push(refusal);
      } else {
        [shown, serials] = [draft, used];
        enqueue.push({ position: last + enqueue.length + 1, change });
      }
    }
    if (enqueue.length === 0) return refusals;

    const dequeue = this.queue.filter((queued) => queued.change.id === replacing?.change.id);
    await this.disk.commit({ enqueue, dequeue, device: isEqual(serials, device.serials) ? undefined : { serials } });
    await this.show(shown, { queue: [...difference(this.queue, dequeue), ...enqueue] });
    return refusals;
  }

  private async authorIn(pages: Pages): Promise<Author> {
    const { userId, bookId } = this.holding;
    if (this.disk.device.shutOut) return { id: userId, role: 'reader' };
    return { id: userId, role: (await pages.read(PROGRESS)).role ?? (bookId === userId ? 'owner' : 'munim') };
  }

  /** Writes what the server is expected to make of the changes, by the server's own rules. */
  private async predict(draft: Draft, changes: BookChange[]): Promise<Refusal[]> {
    const book = new BookDraft(shelfOf(draft));
    const refusals = await applyChanges(book, changes, await this.authorIn(draft));
    await fileRecords(
      draft,
      book.written.map((record) => ({ ...record, pending: true })),
    );
    return [...refusals.values()];
  }

  private async rewrite(queue: QueuedChange[], writes: Writes = {}): Promise<void> {
    await this.disk.commit({
      ...writes,
      dequeue: difference(this.queue, queue),
      enqueue: difference(queue, this.queue),
    });
    await this.showAfresh({ queue });
  }

  private async showAfresh(unsent: Partial<Unsent> & Pick<Unsent, 'queue'>): Promise<void> {
    const shown = new Draft(this.disk);
    shown.write(OVERVIEW, await this.disk.read(OVERVIEW));
    shown.write(PROGRESS, await this.disk.read(PROGRESS));
    await this.predict(shown, waitingToBeSent(unsent.queue));
    await this.show(shown, unsent);
  }

  private async show(shown: Draft, unsent?: Partial<Unsent>): Promise<void> {
    const edition = this.$state.get().edition + (shown === this.shown ? 0 : 1);
    this.shown = shown;
    const [overview, { asOf }, { role }] = await Promise.all([
      shown.read(OVERVIEW),
      shown.read(PROGRESS),
      this.authorIn(shown),
    ]);
    this.$state.set({
      ...this.$state.get(),
      ...unsent,
      edition,
      overview,
      asOf,
      role,
      shutOut: this.disk.device.shutOut,
    });
  }

  /** Sends one batch. Returns whether either side has more. What arrived before a failure is kept. */
  private async exchange(): Promise<boolean> {
    const { cursor } = await this.read((pages) => pages.read(PROGRESS));
    const { shutOut: wasShutOut = false } = this.disk.device;
    const sent = wasShutOut ? [] : nextBatch(this.queue);
    const first = await this.server.sync({ cursor, changes: sent, series: this.disk.device.series ?? null });
    if (!first) return this.shutOut(cursor).then(() => false);

    const replies: [SyncReply, ...SyncReply[]] = [first];
    let last = first;
    try {
      while (!wasShutOut && last.hasMore && (replies.length < REPLIES_PER_WRITE || isRestored(replies))) {
        const next = await this.server.sync({ cursor: last.cursor, changes: [] });
        if (!next) break;
        replies.push((last = next));
      }
    } finally {
      await this.upToDate(() => this.keep(cursor, sent, replies));
    }
    return wasShutOut || last.hasMore || waitingToBeSent(this.queue).length > 0;
  }

  /** Erases the copy, but for the names of the parties in the unsent changes, so that those can be saved as a file. */
  private async shutOut(cursor: string | undefined): Promise<void> {
    if (this.disk.device.shutOut) return;
    // Nobody can remove an owner. If their book is gone, a restore has taken it, and this may be its only copy.
    const isLost =
      !!cursor && this.$state.get().role === 'owner' && (await this.server.standingOfCopy(cursor)) !== 'held';
    await this.upToDate(async () => {
      const changes = [
        ...(isLost ? lostChanges(await readAll(this.disk), []) : []),
        ...this.queue.map(({ change }) => change),
      ];
      const named = Object.values(pick(this.$state.get().overview.parties, idsIn(changes)));
      const draft = new Draft();
      await fileRecords(
        draft,
        named.map((party) => ({
          ...pick(party, ['kind', 'id', 'version', 'number', 'name']),
          voided: true,
          openingBalance: ZERO_PAISE,
        })),
      );
      await this.rewrite(inOrder(changes), {
        copy: named.length > 0 ? draft.written : new Map(),
        device: { shutOut: true },
      });
    });
  }

  private async keep(
    askedAfter: string | undefined,
    sent: BookChange[],
    replies: [SyncReply, ...SyncReply[]],
  ): Promise<void> {
    const held = await this.shown.read(PROGRESS);
    // The user signed out meanwhile, here or in another tab.
    if (this.closed || held.cursor !== askedAfter) return;

    // The user is back in the book. The next exchange starts it afresh.
    if (this.disk.device.shutOut) return this.rewrite(this.queue, { copy: new Map(), device: { shutOut: false } });

    const [{ refusals, series: given }] = replies;
    const { cursor, hasMore, role } = replies.at(-1) ?? replies[0];
    const progress = { cursor, role, asOf: hasMore ? held.asOf : Date.now() };
    const records = replies.reduce<SyncReply['records']>(
      (all, reply) => (reply.restarted ? [] : all).concat(reply.records),
      [],
    );
    const series = this.disk.device.series ?? given;
    const numbering = series && { series, serials: serialsAfter(records, series, this.disk.device.serials) };
    const device =
      numbering && !isEqual(numbering, pick(this.disk.device, ['series', 'serials'])) ? numbering : undefined;
    // Only the whole of a restored book shows what it lacks. Until then the copy stays as it is.
    if (isRestored(replies) && hasMore) return;

    const draft = isRestored(replies) ? new Draft() : new Draft(this.disk);
    await fileRecords(draft, records);
    draft.write(PROGRESS, progress);

    if (isRestored(replies)) {
      // Earlier answers no longer stand: a change may have been refused for a version that is now lost.
      const changes = [...lostChanges(await readAll(this.disk), records), ...this.queue.map(({ change }) => change)];
      return this.rewrite(inOrder(changes), { copy: draft.written, device });
    }
    if (records.length === 0 && sent.length === 0 && role === this.$state.get().role) {
      // Nothing changed, so the screens need not read their pages again.
      await this.disk.commit({ pages: draft.written, device });
      this.shown.write(PROGRESS, progress);
      return this.show(this.shown);
    }
    // A change stays in the queue until the copy holds its result.
    await this.rewrite(hasMore ? this.queue : this.answered(sent, refusals), { pages: draft.written, device });
  }

  private answered(sent: BookChange[], refusals: SyncReply['refusals']): QueuedChange[] {
    const queue = queueAfter(this.queue, sent, refusals);
    if (!queue.some(({ change, refusal }) => refusal && unbundled(change))) return queue;
    return inOrder(queue.flatMap(({ change, refusal }) => (refusal && unbundled(change)) ?? change));
  }
}
