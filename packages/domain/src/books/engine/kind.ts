import type * as z from 'zod';
import type { Day, DayRange } from '#days';
import type { MessageCode } from '#messages';
import type { Paise } from '#money';
import type { PriceUnit } from '#units';
import type { AccountKey, Posting } from './postings';
import type { BookRecord, BookRole, Head, Stored } from './records';

import { parseOrRefuse, refusalFromError } from '#input';

type Shaped<Value> = z.ZodType<Value> & { shape: Record<string, z.ZodType> };
type Ids = (string | null | undefined)[];

export interface Author {
  id: string | null;
  role: BookRole;
}

/** An edit as it meets the record that it is to change. `base` is what its author saw. */
export interface Edit<Fields, Content> {
  current: Stored<Content>;
  base: Content;
  fields: Fields;
}

/** All that the phone and the server know of one kind of record. `Fields` is what a user types. */
export interface Kind<Fields extends object = object, Content extends object = Fields> {
  name: string;
  fields: Shaped<Fields>;
  /** What is stored. It must also pass as `fields`, and may only ever gain optional fields. */
  content: Shaped<Content>;
  /** Raise it when `postings`, `parties`, `links` or `resident` come to differ for records that are already stored. */
  edition?: number;
  /** For a kind with few records, such as a setting: a device keeps them all in memory. */
  resident?: boolean;
  /** Each record gets a paper number. */
  numbered?: boolean;
  /** Fields that depend on each other, so that two devices' edits of them are never mixed. */
  together?: string[][];

  /** They sum to zero. A void record's are left out by the engine. */
  postings?(record: Stored<Content>): Posting[];
  /** The record is filed in these parties' ledgers, and follows them through a merge. */
  parties?(record: Stored<Content>): Ids;
  /** Ids by which `linked` finds the record. Each should lead to a few records, not to thousands. */
  links?(record: Stored<Content>): Ids;
  /** The record whose `afterWrite` makes this one. Users then change that record instead. */
  madeBy?(record: Stored<Content>): { kind: string; id: string } | undefined;

  /** Works out what to store, or refuses. Stored values that are no fields stay as they were, unless it gives them. */
  write?(book: Book, fields: Fields, earlier: Stored<Content> | undefined, id: string): Promise<Content>;
  /** Whether an edit only fills in what was left open, so that the record does not count as revised. */
  completes?(earlier: Content, edited: Content): boolean;
  /** Runs after each add, edit and void, to keep other records in step or to refuse. */
  afterWrite?(book: Book, record: Stored<Content>, earlier: Stored<Content> | undefined): Promise<void>;
  /** Refuses what may never be stored, however it came about. */
  check?(record: Stored<Content>): void;
  /** Refuses a record that a device gives back after a restore, where one made since has taken its place. */
  checkRecovered?(book: Book, record: Stored<Content>): Promise<void>;
  /** Restates an edit whose record has since been merged. */
  rebase?(book: Book, edit: Edit<Fields, Content>): Promise<Edit<Fields, Content>>;
}

export type KindOf<Content extends object> = Pick<Kind<object, Content>, 'name' | 'content' | 'links'>;

/** A change that is no add, edit or void of one record. It may be run twice, and must then do nothing more. */
export interface Act<Input extends object = object> {
  name: string;
  input: z.ZodType<Input>;
  run(book: Book, input: Input): Promise<void>;
}

export interface Write {
  record: BookRecord;
  earlier?: BookRecord;
}

/**
 * Sees all that a change wrote. It throws to refuse the change, or returns the reason why it waits for the owner.
 * It runs again, `approved`, when the owner lets the change in.
 */
export type BookRule = (book: Book, writes: Write[], approved: boolean) => Promise<MessageCode | undefined>;

/** What lies outside the book. Only the server can tell. */
export interface Outside {
  commodity(id: string): Promise<{ name: string; nameHi: string; unit: PriceUnit } | undefined>;
  /** `otherAccountId` is set for a deal of the author's or the owner's own. */
  trade(id: string): Promise<{ otherAccountId?: string } | undefined>;
}

/** Reads a book, on a device or on the server. Void records are among what it finds. */
export interface BookReader {
  get<Content extends object>(kind: KindOf<Content>, id: string): Promise<Stored<Content> | undefined>;
  /** For resident kinds. */
  all<Content extends object>(kind: KindOf<Content>): Promise<Stored<Content>[]>;
  /** For resident kinds. */
  named<Content extends object>(kind: KindOf<Content>, name: string): Promise<Stored<Content>[]>;
  linked<Content extends object>(kind: KindOf<Content>, id: string): Promise<Stored<Content>[]>;
  ofParty(partyId: string): Promise<BookRecord[]>;
  /** Records of every kind that are dated in the range or have a posting there. */
  dated(range: DayRange): Promise<BookRecord[]>;
  /** At the end of a day, or else with everything counted. */
  balance(account: AccountKey, day?: Day): Promise<Paise>;
}

/** A book while one change is being made to it. */
export interface Book extends BookReader {
  readonly changeId: string;
  readonly author: Author;
  readonly outside?: Outside;
  /** Writes a new version. It runs neither `write` nor `afterWrite`. */
  put<Content extends object>(
    kind: KindOf<Content>,
    id: string,
    content: NoInfer<Content>,
    head?: Partial<Pick<Head, 'version' | 'voided' | 'number' | 'paper'>>,
  ): Promise<Stored<Content>>;
  /** Changes a record without making a new version, so that no edit of it clashes with this. */
  amend<Held extends BookRecord>(record: Held): Promise<void>;
  /** Takes a record whole, and leaves no mark of this change on it. */
  store(record: BookRecord): Promise<BookRecord>;
}

export function isKind<Content extends object>(kind: KindOf<Content>, record: Head): record is Stored<Content> {
  return record.kind === kind.name;
}

export function ofKind<Content extends object, Held extends Head>(
  kind: KindOf<Content>,
  records: readonly Held[],
): (Held & Content)[] {
  return records.filter((record): record is Held & Content => isKind(kind, record));
}

/** Checks a value that is in paise already against a schema that reads rupees. */
export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const inRupees = schema.safeEncode(value as Value);
  if (!inRupees.success) throw refusalFromError(inRupees.error);
  return parseOrRefuse(schema, inRupees.data);
}
