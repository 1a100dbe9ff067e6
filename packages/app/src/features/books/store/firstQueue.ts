import type { Step } from '@tarazu/domain/books';
import type { QueuedChange } from './queue';

import * as z from 'zod';

import {
  acting,
  adding,
  chargesKind,
  entryKind,
  markReceived,
  mergeParty,
  NO_SAVED_CHARGES,
  partyKind,
  saudaKind,
  SETTING_ID,
} from '@tarazu/domain/books';
import { idField } from '@tarazu/domain/input';
import { queuedChangeSchema } from './queue';

// 0.1.0 queued a change in rupees, under a name such as `editEntry`.

const KINDS = { Entry: entryKind, Party: partyKind, Sauda: saudaKind, Charges: chargesKind };

const firstChangeSchema = z.looseObject({
  id: idField,
  kind: z.string(),
  base: z.looseObject({ id: idField.default(SETTING_ID), version: idField }).optional(),
  fields: z.looseObject({}).optional(),
  number: z.int().optional(),
});

function stepOf({ id, kind: name, base, fields: given, number, ...more }: z.infer<typeof firstChangeSchema>): Step {
  if (name === 'markReceived') return acting(markReceived, markReceived.input.parse(more));
  if (name === 'mergeParty') return acting(mergeParty, mergeParty.input.parse({ ...more, id: base?.id }));

  const kind = KINDS[z.enum(['Entry', 'Party', 'Sauda', 'Charges']).parse(name.replace(/^(add|edit|void|save)/, ''))];
  // The shape without the rules between fields: a change that breaks one is sent, and refused with a reason.
  const fields = given && z.object(kind.fields.shape).parse({ ...given, ...more });
  if (!base || base.version === NO_SAVED_CHARGES.version)
    return { ...adding<object>(kind, base?.id ?? id, fields ?? {}), number, paper: number?.toString() };

  const from = { kind: kind.name, id: base.id, version: base.version, base: kind.content.parse(base) };
  return fields ? { ...from, action: 'edit', fields } : { ...from, action: 'void' };
}

/** Throws at anything that 0.1.0 could not have written. */
export function convertFirstChange(stored: unknown): QueuedChange {
  const { change, ...item } = queuedChangeSchema.extend({ change: firstChangeSchema }).parse(stored);
  return { ...item, change: { id: change.id, steps: [stepOf(change)] } };
}
