import type { MandiLimit } from '@tarazu/domain/accounts';
import type { Language } from '@tarazu/domain/format';
import type { BulkReport, ImportAnswers, ListedOutcome, ListedRow } from '@tarazu/domain/imports';
import type { Platform } from '#platform';
import type { SourceFile } from './drafts';
import type { OnProgress } from './saving/writeImport';

import * as z from 'zod';

import { importAnswersSchema, MAX_LISTED_ROWS } from '@tarazu/domain/imports';
import { recogniseState } from '#features/catalogue';
import { createDraft } from './drafts';
import { examineFile } from './examine';
import { FileRefusal, isReason } from './reasons';
import { toListedRow } from './records';
import { settleUnfinished } from './saving/queue';
import { inImportTurn } from './saving/turn';
import { writeImport } from './saving/writeImport';

interface ImportOptions extends ImportAnswers {
  dryRun?: boolean;
  language: Language;
  mandiLimit?: MandiLimit;
  onProgress?: OnProgress;
}

const flagField = z.union([z.boolean(), z.stringbool()]).optional();
const { shape } = importAnswersSchema;

/** The answers as a form's fields or a command's options spell them. */
export const typedAnswersSchema = importAnswersSchema.omit({ releasedLines: true }).extend({
  columns: z
    .string()
    .transform((list): unknown => list.split(',').map((role) => role.trim()))
    .pipe(shape.columns)
    .optional(),
  state: z
    .string()
    .transform((name): unknown => recogniseState(name) ?? name)
    .pipe(shape.state)
    .optional(),
  modalForZero: flagField,
  createMissing: flagField,
  replaceTyped: flagField,
  releaseAll: flagField,
  dryRun: flagField,
});

/** An import in one step, for programs. A question that the options leave open refuses the file. */
export function importFile(platform: Platform, file: SourceFile, options: ImportOptions): Promise<BulkReport> {
  const { dryRun, language, mandiLimit, onProgress, ...answers } = options;

  async function run(): Promise<BulkReport> {
    const examination = await examineFile(platform, file.path, answers, mandiLimit);
    const review = examination.outcome;
    if (isReason(review)) throw new FileRefusal(review);
    const id = dryRun ? null : await createDraft(platform, file, examination);
    if (id) await writeImport(platform, { id, authorId: file.authorId, examination, review, onProgress });

    const { listed, names } = review.findings;
    const rowsThatAre = (outcome: ListedOutcome): ListedRow[] =>
      listed[outcome].map((row) => toListedRow(row, language));
    return {
      ...review.report,
      importId: id,
      ignoredColumns: examination.reading.columns.flatMap(({ role, heading }) => (role === 'ignore' && heading) || []),
      unmatchedNames: names
        .flatMap(({ decision, written }) => (decision === 'none' ? written : []))
        .slice(0, MAX_LISTED_ROWS),
      rejectedRows: rowsThatAre('rejected'),
      typedRows: rowsThatAre('typed'),
      heldRows: rowsThatAre('held'),
      repeatedRows: rowsThatAre('repeated'),
    };
  }

  return dryRun ? run() : inImportTurn(platform, () => settleUnfinished(platform).then(run));
}
