import type { Kind } from './engine/kind';

import * as z from 'zod';

import { dayField, idField } from '#input';

/** Gives a statement its number. Its lines always come from the ledger; `contentId` is derived from what it said. */
const issuedStatementSchema = z.object({ date: dayField, contentId: idField });
export type IssuedStatement = z.infer<typeof issuedStatementSchema>;

export const issuedStatementKind: Kind<IssuedStatement> = {
  name: 'issuedStatement',
  fields: issuedStatementSchema,
  content: issuedStatementSchema,
  numbered: true,
  links: ({ contentId }) => [contentId],
};
