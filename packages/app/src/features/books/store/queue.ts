import type { BookChange, CopyStanding, Kind, Step, Stored, SyncReply, SyncRequest } from '@tarazu/domain/books';

import * as z from 'zod';

import {
  adding,
  changeRefusalSchema,
  changeSchema,
  editing,
  foldChanges,
  MAX_CHANGES_PER_SYNC,
} from '@tarazu/domain/books';
import { newId } from '#platform/ids';

/** Two seconds of a 400 kbit/s line, so that a much weaker one still ends within a request's time. */
const CHARACTERS_PER_BATCH = 100_000;

/** A release that reshapes a change writes the next format, so that earlier ones leave it alone. */
export const QUEUE_FORMAT = 2;

export const queuedChangeSchema = z.object({
  /** Its place in the queue. */
  position: z.int(),
  change: changeSchema,
  /** With this it needs attention, and is not sent again until the user says so. */
  refusal: changeRefusalSchema.optional(),
});
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

export interface Unsent {
  queue: QueuedChange[];
  /** How many stored changes this release cannot read. They stay on the device for one that can. */
  unreadable: number;
}

/** Both calls reject when the answer is unknown or may yet change, which only means "try again". */
export interface BooksServer {
  /** It gives nothing where the book is not open to this user. */
  sync(request: SyncRequest): Promise<SyncReply | undefined>;
  /** Needs no session. */
  standingOfCopy(cursor: string | undefined): Promise<CopyStanding>;
}

export function waitingToBeSent(queue: QueuedChange[]): BookChange[] {
  return queue.flatMap(({ change, refusal }) => (refusal ? [] : change));
}

export function nextBatch(queue: QueuedChange[]): BookChange[] {
  let size = 0;
  return waitingToBeSent(queue)
    .slice(0, MAX_CHANGES_PER_SYNC)
    .filter((change, index) => (size += JSON.stringify(change).length) <= CHARACTERS_PER_BATCH || index === 0);
}

/**
 * The queue once the server has answered for `sent`. A refused change is folded into the later edits of its record,
 * and the result is tried afresh, so that the user meets one choice and it holds their last word.
 */
export function queueAfter(queue: QueuedChange[], sent: BookChange[], refusals: SyncReply['refusals']): QueuedChange[] {
  const sentIds = new Set(sent.map(({ id }) => id));
  const kept = new Set<QueuedChange>();
  const unmade = new Map<string, QueuedChange>();

  for (const queued of queue) {
    const { change, position } = queued;
    const refusal = refusals[change.id];
    if (sentIds.has(change.id) && !refusal) continue;

    const [step] = change.steps;
    const earlier = step && 'version' in step ? unmade.get(step.version) : undefined;
    const folded = earlier && foldChanges(earlier.change, change);
    if (folded) kept.delete(earlier);
    const item = (folded && { position, change: folded }) ?? (refusal && { ...queued, refusal }) ?? queued;
    kept.add(item);
    if (folded || item.refusal) unmade.set(change.id, item);
  }
  return [...kept];
}

/** What a form starts from: nothing, a record to edit, or a refused change to correct. */
export interface FormStart<Fields, Content> {
  fields: Partial<Fields>;
  record?: Stored<Content>;
  refused?: QueuedChange;
}

/** The step with which a form saves. A correction stays the step that was refused, with its id and its paper number. */
export function saving<Fields extends object, Content extends object>(
  kind: Kind<Fields, Content>,
  { record, refused }: Omit<FormStart<Fields, NoInfer<Content>>, 'fields'>,
  fields: NoInfer<Fields>,
  idIfNew = newId(),
): Step & { id: string } {
  const [step] = refused?.change.steps ?? [];
  if (step && 'fields' in step) return { ...step, fields };
  return record ? editing(kind, record, fields) : adding<Fields>(kind, idIfNew, fields);
}
