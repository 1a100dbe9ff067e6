import type { Act, Kind } from './kind';
import type { Stored } from './records';

import { mapValues, pickBy } from 'es-toolkit';
import * as z from 'zod';

import { idField } from '#input';
import { headSchema, SETTING_ID } from './records';

const values = z.record(z.string(), z.unknown()) as z.ZodType<object, object>;
const aboutRecord = headSchema.pick({ kind: true, id: true }).extend({
  /** A version that the author has seen clash with this step. Where they differ, the step wins. */
  overrides: idField.optional(),
});
/** With no `base` to merge from, any version but the latest is refused. */
const fromVersion = aboutRecord.extend({ version: idField, base: values.optional() });

const stepSchema = z.discriminatedUnion('action', [
  aboutRecord.extend({
    action: z.literal('add'),
    fields: values,
    paper: headSchema.shape.paper,
    /** A plain number in place of `paper`. It is kept if no record of the kind has reached it. */
    number: z.int().positive().max(1_000_000_000).optional(),
  }),
  fromVersion.extend({ action: z.literal('edit'), fields: values }),
  fromVersion.extend({ action: z.literal('void') }),
  aboutRecord.extend({ action: z.literal('recover'), record: values }),
  z.object({ action: z.literal('act'), name: headSchema.shape.kind, input: values }),
  z.object({ action: z.literal('decide'), id: idField, approved: z.boolean() }),
]);
export type Step = z.infer<typeof stepSchema>;
export type StepOf<Action extends Step['action']> = Extract<Step, { action: Action }>;

/** What a user did. Its steps are made together or not at all, and once however often it is sent. Money is in paise. */
export const changeSchema = z.object({ id: idField, steps: z.array(stepSchema) });
export type BookChange = z.infer<typeof changeSchema>;

/** Leaves out what a later release added, so that an edit made here is not taken for having cleared it. */
function knownPart({ content }: Kind, record: object): object {
  const held: Record<string, unknown> = { ...record };
  const stated = pickBy(content.shape, (_, field) => held[field] != null) as typeof content.shape;
  return mapValues(stated, (schema, field) => {
    const encoded = schema.safeEncode(held[field]);
    return encoded.success ? schema.decode(encoded.data) : held[field];
  });
}

export function adding<Fields extends object>(
  kind: Pick<Kind<Fields>, 'name' | 'fields'>,
  id: string,
  fields: NoInfer<Fields>,
): StepOf<'add'> {
  return { action: 'add', kind: kind.name, id, fields };
}

export function voiding<Content extends object>(
  kind: Kind<object, Content>,
  base: Stored<NoInfer<Content>>,
): StepOf<'void'> {
  return { action: 'void', kind: kind.name, id: base.id, version: base.version, base: knownPart(kind, base) };
}

/** `base` is the record as the user saw it. An edit also brings a void record back. */
export function editing<Fields extends object, Content extends object>(
  kind: Kind<Fields, Content>,
  base: Stored<NoInfer<Content>>,
  fields: NoInfer<Fields>,
): StepOf<'edit'> {
  return { ...voiding<Content>(kind, base), action: 'edit', fields };
}

export function restoring<Content extends object>(
  kind: Kind<object, Content>,
  base: Stored<NoInfer<Content>>,
): StepOf<'edit'> {
  return editing(kind, base, knownPart(kind, base));
}

/** For a kind of which a book has one record at most. */
export function setting<Fields extends object, Content extends object>(
  kind: Kind<Fields, Content>,
  held: Stored<NoInfer<Content>> | undefined,
  fields: NoInfer<Fields>,
): Step {
  return held ? editing(kind, held, fields) : adding<Fields>(kind, SETTING_ID, fields);
}

/** Several records that a device gives back after a restore. They go together only to save requests. */
export function isBundle({ steps }: BookChange): boolean {
  return steps.length > 1 && steps.every(({ action }) => action === 'recover');
}

/** The ids of the changes whose result this one edits or voids. */
export function changesBehind({ steps }: BookChange): string[] {
  return steps.flatMap((step) => ('version' in step ? step.version : []));
}

/** One change in place of one that was not made and the next edit of its record, if that is all that they hold. */
export function foldChanges(first: BookChange, next: BookChange): BookChange | undefined {
  const [[earlier, ...others], [later, ...more]] = [first.steps, next.steps];
  if (!earlier || !later || others.length + more.length > 0) return undefined;
  if (!('version' in later && 'kind' in earlier) || later.version !== first.id || later.id !== earlier.id)
    return undefined;

  switch (earlier.action) {
    case 'add':
      return { id: next.id, steps: later.action === 'edit' ? [{ ...earlier, fields: later.fields }] : [] };
    case 'recover':
      return undefined;
    default: {
      const { version, base, overrides } = earlier;
      return { id: next.id, steps: [{ ...later, version, base, overrides }] };
    }
  }
}

export function acting<Input extends object>({ name }: Act<Input>, input: NoInfer<Input>): StepOf<'act'> {
  return { action: 'act', name, input };
}
