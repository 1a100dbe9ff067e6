import type { BookDraft } from './draft';
import type { Edit, Kind } from './kind';
import type { BookRecord, Head } from './records';
import type { StepOf } from './steps';

import { omit } from 'es-toolkit';

import { parseOrRefuse } from '#input';
import { orNotFound, Refusal } from '#messages';
import { checked } from './kind';
import { haveSameFields, mergeFields } from './merging';
import { headSchema, isAbreastOf, saysTheSame, trailAfter } from './records';
import { kindNamed } from './rulebook';
import { waitingKind } from './waiting';

const clash = (): Refusal => new Refusal('conflict', 'books_changed_elsewhere');

async function contentFrom(book: BookDraft, kind: Kind, id: string, given: object, earlier?: Head): Promise<object> {
  const fields = checked(kind.fields, given);
  return kind.write ? kind.write(book, fields, earlier, id) : fields;
}

async function save(book: BookDraft, kind: Kind, id: string, content: object, head?: Partial<Head>): Promise<void> {
  const earlier = await book.get(kind, id);
  const record = await book.put(kind, id, content, head);
  await kind.afterWrite?.(book, record, earlier);
}

async function merge(book: BookDraft, kind: Kind, edit: Edit<object, object>, wins: boolean): Promise<void> {
  const { current, base, fields } = edit;
  const mine = await contentFrom(book, kind, current.id, fields, current);
  if (haveSameFields(kind, base, current)) return save(book, kind, current.id, mine);

  const { merged, clashes } = mergeFields(kind, { base, mine, theirs: current });
  // Edits of different fields can still break a rule between them.
  const fits = kind.fields.safeEncode(merged).success;
  if ((clashes || !fits) && !wins) throw clash();
  await save(book, kind, current.id, fits ? await contentFrom(book, kind, current.id, merged, current) : mine);
}

/** Two devices can add under one derived id. The later one's fields are then merged like an edit of a blank. */
async function add(book: BookDraft, kind: Kind, step: StepOf<'add'>, current?: Head): Promise<void> {
  const { id, fields, paper, number, overrides } = step;
  if (current && !current.voided)
    return merge(book, kind, { current, base: {}, fields }, overrides === current.version);
  await save(book, kind, id, await contentFrom(book, kind, id, fields, current), { paper, number });
}

async function edit(book: BookDraft, kind: Kind, step: StepOf<'edit'>, held: Head): Promise<void> {
  if (!step.base && held.version !== step.version) throw clash();
  const given = { current: held, base: step.base ?? held, fields: checked(kind.fields, step.fields) };
  const rebased = (await kind.rebase?.(book, given)) ?? given;
  const wins = [step.version, step.overrides].includes(rebased.current.version);
  if (rebased.current.voided && !wins) throw clash();
  await merge(book, kind, rebased, wins);
}

async function makeVoid(book: BookDraft, kind: Kind, step: StepOf<'void'>, current: Head): Promise<void> {
  const { version, overrides, base } = step;
  if (base && current.voided) return;
  if (![version, overrides].includes(current.version) && !(base && haveSameFields(kind, base, current))) throw clash();
  await save(book, kind, current.id, current, { voided: true });
}

const substanceOf = (record: BookRecord): object => omit(record, headSchema.keyof().exclude(['voided']).options);

/** Takes back from a device a record that a restore has lost, or has set back. */
async function recover(book: BookDraft, kind: Kind, step: StepOf<'recover'>, current?: Head): Promise<void> {
  const head = { ...parseOrRefuse(headSchema, step.record), kind: step.kind, id: step.id };
  // Only the owner's word is taken for who wrote it.
  const author = book.author.role !== 'owner' && { authorId: book.author.id, authorRole: book.author.role };
  const record = { ...checked(kind.content, step.record), ...head, ...author };
  if (current && isAbreastOf(current, record)) return;

  const source = kind.madeBy?.(record);
  if (!current || isAbreastOf(record, current)) {
    await book.store(record);
  } else if (step.overrides === current.version || saysTheSame(substanceOf(record), substanceOf(current))) {
    const trail = trailAfter(book.changeId, current, record);
    const stored = await book.store({ ...record, trail, version: book.changeId });
    await kind.afterWrite?.(book, stored, current);
  } else if (!source) {
    throw clash();
  }
  await kind.checkRecovered?.(book, orNotFound(await book.get(kind, step.id)));

  const sourceKind = source && kindNamed(source.kind);
  if (!sourceKind) return;
  const maker = orNotFound(await book.get(sourceKind, source.id));
  await sourceKind.afterWrite?.(book, maker, maker);
}

export async function applyRecordStep(
  book: BookDraft,
  step: StepOf<'add' | 'edit' | 'void' | 'recover'>,
): Promise<void> {
  const kind = kindNamed(step.kind);
  if (!kind) throw new Refusal('invalid', 'books_change_unknown');
  const current = await book.get(kind, step.id);
  if (step.action === 'recover') return recover(book, kind, step, current);

  if (kind === waitingKind) throw new Refusal('invalid', 'books_change_unknown');
  if (current && kind.madeBy?.(current)) throw new Refusal('conflict', 'entry_from_sauda');
  if (step.action === 'add') return add(book, kind, step, current);
  if (step.action === 'edit') return edit(book, kind, step, orNotFound(current));
  return makeVoid(book, kind, step, orNotFound(current));
}
