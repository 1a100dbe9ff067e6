import type { BookChange, BookRecord, Step } from '@tarazu/domain/books';
import type { Pages } from './pages';
import type { QueuedChange } from './queue';

import { pickBy } from 'es-toolkit';

import {
  applyChanges,
  BookDraft,
  checked,
  editing,
  findParty,
  kindNamed,
  partyFieldsSchema,
  partyKind,
} from '@tarazu/domain/books';
import { newId } from '#platform/ids';
import { OVERVIEW } from './pages';
import { partiesNamed } from './reading';
import { readerOf, shelfOf } from './shelf';

export interface Conflict {
  /** Each record as the other device left it, and as it would stand if this one had its way. */
  records: { theirs: BookRecord; mine: BookRecord }[];
  /** The change again, winning where the two differ. What only the other device changed stays. */
  override: Step[];
}

async function overriding(pages: Pages, step: Step, code: string | undefined): Promise<[Step, rival?: BookRecord]> {
  if (!('kind' in step)) return [step];
  if (code === 'party_name_taken' && step.action === 'add' && step.kind === partyKind.name) {
    const fields = checked(partyFieldsSchema, step.fields);
    const [rival] = partiesNamed((await pages.read(OVERVIEW)).parties, fields.name);
    return rival ? [editing(partyKind, rival, { ...rival, ...pickBy(fields, Boolean) }), rival] : [step];
  }
  const [book, kind] = [readerOf(pages), kindNamed(step.kind)];
  if (code !== 'books_changed_elsewhere' || !kind) return [step];
  const rival = await (kind === partyKind ? findParty(book, step.id) : book.get(kind, step.id));
  return rival ? [{ ...step, overrides: rival.version }, rival] : [step];
}

/** Set where a change was refused because another device got there first. */
export async function findConflict(pages: Pages, { change, refusal }: QueuedChange): Promise<Conflict | undefined> {
  const found = await Promise.all(change.steps.map((step) => overriding(pages, step, refusal?.code)));
  const override: BookChange = { id: newId(), steps: found.map(([step]) => step) };
  const trial = new BookDraft(shelfOf(pages));
  await applyChanges(trial, [override], { id: null, role: 'owner' });

  const records = found.flatMap(([step, theirs]) => {
    if (!theirs) return [];
    const outcome = trial.written.find(({ kind, id }) => kind === theirs.kind && id === theirs.id);
    return {
      theirs,
      mine: outcome ?? { ...theirs, ...('fields' in step && step.fields), voided: step.action === 'void' },
    };
  });
  return records.length > 0 ? { records, override: override.steps } : undefined;
}
