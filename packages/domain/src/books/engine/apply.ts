import type { BookDraft } from './draft';
import type { Author } from './kind';
import type { BookChange, StepOf } from './steps';
import type { Waiting } from './waiting';

import { isMessageCode, orNotFound, Refusal } from '#messages';
import { recountAfterRecovery } from '../closedDayRule';
import { BOOK_RULES } from '../rules';
import { checked } from './kind';
import { wasWrittenBy } from './records';
import { applyRecordStep } from './recordSteps';
import { actNamed, kindNamed } from './rulebook';
import { changesBehind, foldChanges, isBundle } from './steps';
import { waitingId, waitingKind } from './waiting';

async function decide(book: BookDraft, { id, approved }: StepOf<'decide'>): Promise<void> {
  if (book.author.role !== 'owner') throw new Refusal('forbidden', 'books_owner_only');
  const waiting = orNotFound(await book.get(waitingKind, id));
  if (waiting.voided) return;
  await book.put(waitingKind, id, waiting, { voided: true });
  if (!approved) return;

  const { changeId, author } = book;
  await makeChange(book, waiting.change, { id: waiting.authorId ?? null, role: waiting.authorRole ?? 'munim' }, true);
  Object.assign(book, { changeId, author });
}

/** Returns the reason why the change should wait, if a rule of the book gives one. */
async function makeChange(
  book: BookDraft,
  { id: changeId, steps }: BookChange,
  author: Author,
  approved: boolean,
): Promise<string | undefined> {
  Object.assign(book, { changeId, author });
  const judged = [];
  const givenBack = [];
  for (const step of steps) {
    const start = book.writes.length;
    if (step.action === 'decide') {
      await decide(book, step);
    } else if (step.action === 'act') {
      const act = actNamed(step.name);
      if (!act) throw new Refusal('invalid', 'books_change_unknown');
      await act.run(book, checked(act.input, step.input));
    } else {
      await applyRecordStep(book, step);
    }
    const wasJudged = step.action === 'decide' || (step.action === 'recover' && author.role === 'owner');
    if (!wasJudged) judged.push(book.writes.slice(start));
    if (step.action === 'recover') givenBack.push(book.writes.slice(start));
  }

  let reason;
  for (const bookRule of BOOK_RULES) reason = (await bookRule(book, judged.flat(), approved)) ?? reason;
  if (!reason) await recountAfterRecovery(book, givenBack.flat());
  return reason;
}

/** A restored server has forgotten which changes it made, and a device never knew. The records themselves tell. */
async function isMade(book: BookDraft, { id, steps }: BookChange): Promise<boolean> {
  for (const step of steps) {
    const kind = 'kind' in step && step.action !== 'recover' && kindNamed(step.kind);
    const record = kind && (await book.get(kind, step.id));
    if (record && wasWrittenBy(record, id)) return true;
  }
  return Boolean(await book.get(waitingKind, waitingId(id)));
}

async function waitingBehind(book: BookDraft, change: BookChange): Promise<Waiting | undefined> {
  for (const id of changesBehind(change)) {
    const waiting = await book.get(waitingKind, waitingId(id));
    if (waiting && !waiting.voided) return waiting;
  }
  return undefined;
}

async function makeOrSetAside(book: BookDraft, change: BookChange, author: Author): Promise<void> {
  if (author.role === 'reader') throw new Refusal('forbidden', 'books_read_only');
  if (await isMade(book, change)) return;

  const ahead = await waitingBehind(book, change);
  const undo = book.savepoint();
  const reason = ahead?.reason ?? (await makeChange(book, change, author, false));
  if (!reason) return;
  // The device then sends its records one by one, so that only those at issue wait.
  if (isBundle(change) && isMessageCode(reason)) throw new Refusal('conflict', reason);

  undo();
  Object.assign(book, { changeId: change.id, author });
  const folded = ahead && foldChanges(ahead.change, change);
  if (folded) await book.put(waitingKind, ahead.id, ahead, { voided: true });
  if (folded?.steps.length !== 0)
    await book.put(waitingKind, waitingId(change.id), { change: folded ?? change, reason });
}

/**
 * The one way in which a book changes: a device runs it to show its queue, and the server to make it so.
 * Returns the refusals by change. A refused change writes nothing, and takes with it those that build on it.
 */
export async function applyChanges(
  book: BookDraft,
  changes: BookChange[],
  author: Author,
): Promise<Map<string, Refusal>> {
  const refusals = new Map<string, Refusal>();
  for (const change of changes) {
    const undo = book.savepoint();
    try {
      for (const id of changesBehind(change)) if (refusals.has(id)) throw refusals.get(id);
      await makeOrSetAside(book, change, author);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      undo();
      refusals.set(change.id, error);
    }
  }
  return refusals;
}
