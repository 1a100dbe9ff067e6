import type { Day, DayRange } from '#days';
import type { Paise } from '#money';
import type { Author, Book, Kind, KindOf, Outside, Write } from './kind';
import type { AccountKey } from './postings';
import type { BookRecord, Head, Stored } from './records';

import { memoize, omit, omitBy, pick, sortBy } from 'es-toolkit';

import { Refusal } from '#messages';
import { subtractPaise, sumPaise, ZERO_PAISE } from '#money';
import { placeParty } from '../parties';
import { isInRange } from './postings';
import { trailAfter, withIdReplaced, withName } from './records';
import { daysOf, kindNamed, linksOf, partiesOf, postingsOf } from './rulebook';

/** Where a book's records are kept. A list may hold more than was asked for. */
export interface Shelf {
  get(kind: string, id: string): Promise<BookRecord | undefined>;
  all(kind: string): Promise<BookRecord[]>;
  named(kind: string, name: string): Promise<BookRecord[]>;
  linked(kind: string, id: string): Promise<BookRecord[]>;
  ofParty(partyId: string): Promise<BookRecord[]>;
  dated(range: DayRange): Promise<BookRecord[]>;
  balance(account: AccountKey, day?: Day): Promise<Paise>;
  lastNumber(kind: string): Promise<number>;
}

const keyOf = ({ kind, id }: Pick<Head, 'kind' | 'id'>): string => `${kind}/${id}`;

const optionalFields = memoize(({ shape }: Kind['content']) =>
  Object.keys(shape).filter((field) => shape[field]?.safeParse(undefined).success),
);

/** Changes laid over a shelf, which they leave as it is. With none, it only reads. */
export class BookDraft implements Book {
  changeId = '';
  author: Author = { id: null, role: 'reader' };
  /** In the order made. A record may be written more than once. */
  readonly writes: Write[] = [];

  private readonly latest = new Map<string, BookRecord>();
  private lastNumbers: Record<string, number> = {};

  constructor(
    private readonly shelf: Shelf,
    readonly outside?: Outside,
  ) {}

  /** Each written record as it now stands. */
  get written(): BookRecord[] {
    return [...new Map(this.writes.map(({ record }) => [keyOf(record), record])).values()];
  }

  /** Returns the way to take back everything that is written after this. */
  savepoint(): () => void {
    const [count, lastNumbers] = [this.writes.length, { ...this.lastNumbers }];
    return () => {
      this.lastNumbers = { ...lastNumbers };
      for (const { record, earlier } of this.writes.splice(count).reverse()) {
        if (earlier) this.latest.set(keyOf(record), earlier);
        else this.latest.delete(keyOf(record));
      }
    };
  }

  async get<Content extends object>({ name }: KindOf<Content>, id: string): Promise<Stored<Content> | undefined> {
    return (await this.held({ kind: name, id })) as Stored<Content> | undefined;
  }

  async all<Content extends object>(kind: KindOf<Content>): Promise<Stored<Content>[]> {
    return this.ofKind(kind, await this.shelf.all(kind.name));
  }

  async named<Content extends object>(kind: KindOf<Content>, name: string): Promise<Stored<Content>[]> {
    return withName(this.ofKind(kind, await this.shelf.named(kind.name, name)), name);
  }

  async linked<Content extends object>(kind: KindOf<Content>, id: string): Promise<Stored<Content>[]> {
    return this.ofKind(kind, await this.shelf.linked(kind.name, id)).filter((record) => linksOf(record).includes(id));
  }

  async ofParty(partyId: string): Promise<BookRecord[]> {
    return this.overlaid(await this.shelf.ofParty(partyId), (record) => partiesOf(record).includes(partyId));
  }

  async dated(range: DayRange): Promise<BookRecord[]> {
    return this.overlaid(await this.shelf.dated(range), (record) =>
      daysOf(record).some((day) => isInRange(day, range)),
    );
  }

  async balance(account: AccountKey, to?: Day): Promise<Paise> {
    const posted = (record: BookRecord): Paise =>
      sumPaise(
        postingsOf(record)
          .filter((posting) => posting.account === account && isInRange(posting.date, { to }))
          .map(({ amount }) => amount),
      );
    const moves = this.writes.map(({ record, earlier }) =>
      subtractPaise(posted(record), earlier ? posted(earlier) : ZERO_PAISE),
    );
    return sumPaise([await this.shelf.balance(account, to), ...moves]);
  }

  async put<Content extends object>(
    kind: KindOf<Content>,
    id: string,
    content: Content,
    { version = this.changeId, voided = false, number = 0, paper }: Partial<Head> = {},
  ): Promise<Stored<Content>> {
    const earlier = await this.held({ kind: kind.name, id });
    const values = {
      ...omit<Record<string, unknown>, string>(earlier ?? {}, Object.keys(kindNamed(kind.name)?.fields.shape ?? {})),
      ...pick(content as Record<string, unknown>, Object.keys(kind.content.shape)),
    };
    const optional = optionalFields(kind.content);
    const shownAs = earlier?.paper ?? paper;
    const revised = earlier && earlier.version !== version && !kindNamed(kind.name)?.completes?.(earlier, values);
    const record = {
      // Blank fields would be two fifths of what a phone fetches and stores.
      ...omitBy(values, (value, field) => (value == null || value === '') && optional.includes(String(field))),
      ...{ kind: kind.name, id, version, number, voided, authorId: this.author.id, authorRole: this.author.role },
      ...(shownAs && { paper: shownAs }),
      ...(revised && { revised }),
      ...(earlier && { trail: trailAfter(this.changeId, earlier) }),
    };
    return (await this.store(record)) as Stored<Content>;
  }

  async amend(record: BookRecord): Promise<void> {
    await this.store({ ...record, trail: trailAfter(this.changeId, record) });
  }

  /** A new record keeps its number only if that is past the last. */
  async store(given: BookRecord): Promise<BookRecord> {
    let record = given;
    for (const partyId of partiesOf(given)) {
      const { id } = await placeParty(this, 'partyId', partyId);
      if (id !== partyId) record = withIdReplaced(record, partyId, id);
    }
    const earlier = await this.held(record);
    record = { ...record, number: earlier?.number ?? (await this.nextNumber(record)) };

    const kind = kindNamed(record.kind);
    if (kind?.numbered) record.paper ??= String(record.number);
    kind?.check?.(record);
    if (sumPaise(postingsOf(record).map(({ amount }) => amount)) !== 0)
      throw new Refusal('invalid', 'books_unbalanced');
    this.latest.set(keyOf(record), record);
    this.writes.push({ record, earlier });
    return record;
  }

  private async nextNumber({ kind, number }: Head): Promise<number> {
    const last = this.lastNumbers[kind] ?? (await this.shelf.lastNumber(kind));
    return (this.lastNumbers[kind] = Math.max(last + 1, number));
  }

  private async held(wanted: Pick<Head, 'kind' | 'id'>): Promise<BookRecord | undefined> {
    return this.latest.get(keyOf(wanted)) ?? this.shelf.get(wanted.kind, wanted.id);
  }

  private overlaid(stored: BookRecord[], isWanted: (record: BookRecord) => boolean): BookRecord[] {
    const untouched = stored.filter((record) => !this.latest.has(keyOf(record)));
    return sortBy([...untouched, ...this.latest.values()].filter(isWanted), ['number', 'id']);
  }

  private ofKind<Content extends object>({ name }: KindOf<Content>, stored: BookRecord[]): Stored<Content>[] {
    return this.overlaid(stored, ({ kind }) => kind === name) as Stored<Content>[];
  }
}
