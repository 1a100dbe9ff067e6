import type { ImportAnswers, NameChoice } from '@tarazu/domain/imports';
import type { Platform } from '#platform';
import type { Examination } from './examine';

import { randomUUID } from 'node:crypto';

import { and, eq, inArray } from 'drizzle-orm';

import { OPEN_STATUSES } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { priceImports } from '#schema/imports';
import { limitOfAuthor } from './authors';
import { examineFile } from './examine';
import { keepFile, removeKeptFile, withKeptFile } from './keptFiles';
import { rememberChoices } from './names/choices';
import { excerpt, isReason } from './reasons';
import { changeOpenImport, getFindings, getImport } from './records';

export interface SourceFile {
  path: string;
  name: string;
  /** Null for the command line. */
  authorId: string | null;
}

type ExaminedColumns = Pick<typeof priceImports.$inferSelect, 'answers' | 'reading' | 'doubt' | 'report' | 'findings'>;

export function examinedColumns({ answers, reading, outcome }: Examination): ExaminedColumns {
  if (isReason(outcome)) return { answers, reading, doubt: outcome, report: null, findings: null };
  return { answers, reading, doubt: null, report: outcome.report, findings: outcome.findings };
}

export async function createDraft(platform: Platform, file: SourceFile, examination: Examination): Promise<string> {
  const id = randomUUID();
  await keepFile(platform, id, file.path);
  await platform.db.insert(priceImports).values({
    id,
    fileName: excerpt(file.name),
    authorId: file.authorId,
    createdAt: platform.now(),
    ...examinedColumns(examination),
  });
  return id;
}

export async function requireOpen({ db }: Platform, id: string): Promise<{ answers: ImportAnswers }> {
  const { status, answers } = await getImport(db, id, 'en');
  if (!OPEN_STATUSES.includes(status)) throw new Refusal('conflict', 'import_not_open');
  return { answers };
}

/** Reads the file again with these answers on top of the earlier ones. */
export async function answerDraft(platform: Platform, id: string, change: ImportAnswers): Promise<void> {
  const answers = { ...(await requireOpen(platform, id)).answers, ...change };
  const mandiLimit = await limitOfAuthor(platform.db, id);
  const examination = await withKeptFile(platform, id, (path) => examineFile(platform, path, answers, mandiLimit));
  await changeOpenImport(platform.db, id, OPEN_STATUSES, examinedColumns(examination));
}

export async function chooseNames(platform: Platform, id: string, choices: NameChoice[]): Promise<void> {
  await requireOpen(platform, id);
  const findings = await getFindings(platform.db, id);
  await platform.transaction((tx) => rememberChoices(tx, choices, findings?.names ?? []));
  await answerDraft(platform, id, {});
}

export async function discardDraft(platform: Platform, id: string): Promise<void> {
  await requireOpen(platform, id);
  const { rowCount } = await platform.db
    .delete(priceImports)
    .where(and(eq(priceImports.id, id), inArray(priceImports.status, OPEN_STATUSES)));
  if (rowCount === 0) throw new Refusal('conflict', 'import_not_open');
  await removeKeptFile(platform, id);
}
