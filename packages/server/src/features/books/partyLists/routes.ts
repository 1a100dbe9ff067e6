import type { PartyListQuestion, PartyListReading } from '@tarazu/domain/partyLists';

import * as z from 'zod';

import { bookChoiceSchema } from '@tarazu/domain/books';
import { parseOrRefuse } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { MAX_PARTY_LIST_BYTES, partyListAnswersSchema, partyListReportSchema } from '@tarazu/domain/partyLists';
import {
  allow,
  createRouter,
  jsonReply,
  languageOf,
  MAX_BODY_BYTES,
  route,
  uploadBody,
  withUploadedFile,
} from '#platform/http';
import { openBook } from '../access';
import { importPartyLines } from './importing';
import { readPartyList } from './read';

const fieldsSchema = partyListAnswersSchema.extend({
  columns: z
    .string()
    .transform((list): unknown => list.split(',').map((role) => role.trim()))
    .pipe(partyListAnswersSchema.shape.columns)
    .optional(),
  dryRun: z.stringbool().default(false),
  /** A dry run then takes the likely answers, and names the open questions instead of refusing. */
  propose: z.stringbool().default(false),
});

const allowUpload = allow('signed_in', {
  maxBodyBytes: MAX_PARTY_LIST_BYTES + MAX_BODY_BYTES,
  tooLarge: 'party_file_too_large',
  streamed: true,
});

function asking(field: PartyListQuestion, { sheets, plain }: PartyListReading): Refusal {
  const params = { sheets: sheets.join(', '), name: plain?.name ?? '', figure: plain?.figure ?? '' };
  return new Refusal('invalid', `party_list_ask_${field}`, { field, params });
}

export const partyListRoutes = createRouter().openapi(
  route('post', '/ledger/parties/import', allowUpload, {
    summary: 'Add the parties of a file, with their opening balances',
    request: { query: bookChoiceSchema, body: uploadBody(Object.keys(fieldsSchema.shape)) },
    responses: jsonReply(partyListReportSchema),
  }),
  async (c) => {
    const book = await openBook(c);
    const report = await withUploadedFile(c, async (file, fields) => {
      if (!file) throw new Refusal('invalid', 'import_file_missing', { field: 'file' });
      const { dryRun, propose, ...answers } = parseOrRefuse(fieldsSchema, fields);
      const { lines, reading } = await readPartyList(file.path, answers, c.var.platform.layout);
      const [question] = reading.questions;
      if (question && !(dryRun && propose)) throw asking(question, reading);
      return { ...(await importPartyLines(book, lines, { dryRun, language: languageOf(c) })), reading };
    });
    return c.json(partyListReportSchema.encode(report), 200);
  },
);
