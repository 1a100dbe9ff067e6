import type { Day } from '#days';

import { isEqual } from 'es-toolkit';
import { v5 as nameBasedId, NIL, parse as parseId } from 'uuid';
import * as z from 'zod';

import { idField, textField } from '#input';

export const BOOK_ROLES = ['owner', 'munim', 'reader'] as const;
export type BookRole = (typeof BOOK_ROLES)[number];

/** The id of the only record of a kind of setting. */
export const SETTING_ID = NIL;

const ID_NAMESPACE = parseId('5d1c7f0e-8a43-4c5b-9b52-6f0d3a7e21c4');
const QUOTED_ID = /"([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})"/g;

const MARK_LENGTH = 8;
const MARKS_KEPT = 30;
const MARKS_COMPARED = 10;

/** What the engine writes on a record of any kind. */
export const headSchema = z.object({
  kind: textField(40),
  id: idField,
  /** The id of the change that last edited it. With a counter, two offline phones would both write version 2. */
  version: idField,
  /** Counts the records of its kind in the order they reached the server. Papers show `paper` instead. */
  number: z.int().min(0).max(2_000_000_000),
  voided: z.boolean(),
  revised: z.boolean().nullish(),
  paper: textField(40).nullish(),
  /** Of this version. It goes when that user's data is deleted. */
  authorId: idField.nullish(),
  authorRole: z.enum(BOOK_ROLES).nullish(),
  /** A mark for each of its latest writes, which tells after a restore whose copy is behind. */
  trail: z.array(textField(MARK_LENGTH)).max(MARKS_KEPT).optional(),
});
export type Head = z.infer<typeof headSchema>;

export type Stored<Content> = Head & Content;

/** A record is listed under its `date` and found by its `name`, if it has them. */
export type BookRecord = Stored<{ date?: Day | null; name?: string | null }>;

export function paperNumber({ paper, number }: Pick<Head, 'paper' | 'number'>): string {
  return paper ?? String(number);
}

/** The same id on every device, so that two which record one thing offline make one record. */
export function derivedId(...parts: string[]): string {
  return nameBasedId(parts.join('/'), ID_NAMESPACE);
}

export function idsIn(value: object): string[] {
  return [...new Set(Array.from(JSON.stringify(value).matchAll(QUOTED_ID), ([, id = '']) => id))];
}

export function withIdReplaced<Value extends object>(value: Value, from: string, to: string): Value {
  return JSON.parse(JSON.stringify(value), (_, held: unknown) => (held === from ? to : held)) as Value;
}

/** Null, an empty text, an empty list and nothing at all say the same. */
export function saysTheSame(one: unknown, other: unknown): boolean {
  const isBlank = (held: unknown): boolean => held == null || held === '' || isEqual(held, []);
  const stated = (value: unknown): unknown =>
    JSON.parse(JSON.stringify({ value }, (_, held: unknown) => (isBlank(held) ? undefined : held)));
  return isEqual(stated(one), stated(other));
}

const markOf = (changeId: string): string => changeId.slice(-MARK_LENGTH);
const trailOf = ({ trail, version }: Head): string[] => trail ?? [markOf(version)];

export function trailAfter(changeId: string, ...earlier: Head[]): string[] {
  const kept = Math.floor((MARKS_KEPT - 1) / earlier.length);
  return [...new Set([...earlier.flatMap((head) => trailOf(head).slice(-kept)), markOf(changeId)])];
}

export function wasWrittenBy(record: Head, changeId: string): boolean {
  return trailOf(record).includes(markOf(changeId));
}

/** Whether one copy of a record has had every write that another has had. */
export function isAbreastOf(record: Head, other: Head): boolean {
  const isUntouched = other.version === other.id && !other.trail;
  const marks = trailOf(other).slice(-MARKS_COMPARED);
  return isUntouched || marks.every((mark) => trailOf(record).includes(mark));
}

/**
 * Two names with one key are one record: case, spacing and the encoding of Hindi letters do not count.
 * Search folds more, but here a wrong match would move money: "Shop 1/2" is not "Shop 12".
 */
export function partyNameKey(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s\u200b-\u200d]/g, '');
}

// Names are looked up at every key press, and normalising hundreds of them each time would make typing lag.
const nameKeys = new WeakMap<BookRecord, string>();

export function withName<Named extends BookRecord>(records: Named[], name: string): Named[] {
  const key = partyNameKey(name);
  if (!key) return [];
  return records.filter((record) => {
    if (!nameKeys.has(record)) nameKeys.set(record, partyNameKey(record.name ?? ''));
    return nameKeys.get(record) === key;
  });
}

type Placed = Pick<BookRecord, 'date' | 'number'>;

/** The order of a ledger: by date, and within a day as written. */
export function compareByDate(a: Placed, b: Placed): number {
  if (a.date === b.date) return a.number - b.number;
  return (a.date ?? '') < (b.date ?? '') ? -1 : 1;
}
