import type { Kind } from './kind';
import type { Stored } from './records';

import * as z from 'zod';

import { textField } from '#input';
import { derivedId } from './records';
import { changeSchema } from './steps';

const waitingSchema = z.object({ change: changeSchema, reason: textField(60) });
export type Waiting = Stored<z.infer<typeof waitingSchema>>;

/** A change that a rule of the book has set aside for the owner. It is void once they have decided. */
export const waitingKind: Kind<z.infer<typeof waitingSchema>> = {
  name: 'waiting',
  fields: waitingSchema,
  content: waitingSchema,
  resident: true,
};

export function waitingId(changeId: string): string {
  return derivedId(changeId, waitingKind.name);
}
