import type { Day } from '#days';
import type { Act, Kind } from './kind';
import type { Posting } from './postings';
import type { BookRecord } from './records';
import type { BookChange } from './steps';

import { compact, uniq } from 'es-toolkit';

import { ACTS, KINDS } from '../kinds';

/** Whatever was worked out from the records under another rulebook is worked out again. */
export const RULEBOOK = KINDS.map(({ name, edition = 1 }) => `${name}.${edition}`).join();

export function kindNamed(name: string): Kind | undefined {
  return KINDS.find((kind) => kind.name === name);
}

export function actNamed(name: string): Act | undefined {
  return ACTS.find((act) => act.name === name);
}

export function isKnownChange({ steps }: BookChange): boolean {
  return steps.every((step) =>
    step.action === 'act' ? actNamed(step.name) : !('kind' in step) || kindNamed(step.kind),
  );
}

// A record is never changed in place, and a ledger is added up again at each new entry.
const workedOut = new WeakMap<BookRecord, Posting[]>();

/** What a record posts or, if it is void, would post. */
export function postingsIfCounted(record: BookRecord): Posting[] {
  let postings = workedOut.get(record);
  if (!postings) {
    postings = (kindNamed(record.kind)?.postings?.(record) ?? []).filter(({ amount }) => amount !== 0);
    workedOut.set(record, postings);
  }
  return postings;
}

export function postingsOf(record: BookRecord): Posting[] {
  return record.voided ? [] : postingsIfCounted(record);
}

export function partiesOf(record: BookRecord): string[] {
  return uniq(compact(kindNamed(record.kind)?.parties?.(record) ?? []));
}

export function linksOf(record: BookRecord): string[] {
  return compact(kindNamed(record.kind)?.links?.(record) ?? []);
}

export function daysOf(record: BookRecord): Day[] {
  return uniq(compact([record.date, ...postingsOf(record).map(({ date }) => date)]));
}
