import type { ImportStatus } from '@tarazu/domain/imports';
import type { Reporter } from '#features/prices';
import type { Platform } from '#platform';
import type { Job } from '#platform/jobs';

import { eq } from 'drizzle-orm';
import { asyncNoop } from 'es-toolkit';

import { OPEN_STATUSES } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { recordStaffAction } from '#features/accounts';
import { requireOwnBatch } from '#features/prices';
import { priceImports } from '#schema/imports';
import { limitOfAuthor } from '../authors';
import { examinedColumns, requireOpen } from '../drafts';
import { examineFile } from '../examine';
import { withKeptFile } from '../keptFiles';
import { isReason } from '../reasons';
import { batchOfImport, changeImport, changeOpenImport, getImport } from '../records';
import { inImportTurn, isImportTurnFree } from './turn';
import { requireRoomForPrices, unwriteImport, writeImport } from './writeImport';

type Pending = Pick<typeof priceImports.$inferSelect, 'id' | 'fileName' | 'authorId' | 'answers'>;

function importsThatAre({ db }: Platform, status: ImportStatus): Promise<Pending[]> {
  const { id, fileName, authorId, answers, createdAt } = priceImports;
  return db
    .select({ id, fileName, authorId, answers })
    .from(priceImports)
    .where(eq(priceImports.status, status))
    .orderBy(createdAt);
}

/** Call it in the import turn. */
export async function settleUnfinished(platform: Platform): Promise<void> {
  for (const { id, fileName } of await importsThatAre(platform, 'saving')) {
    await unwriteImport(platform, id, 'interrupted');
    platform.log.warn(
      { importId: id, fileName },
      'an import was interrupted and has been rolled back: none of its prices are saved',
    );
  }
  for (const { id } of await importsThatAre(platform, 'undoing')) await unwriteImport(platform, id, 'undone');
}

/** At start. If the turn is taken, its holder is alive and has already done this. */
export async function recoverImports(platform: Platform): Promise<void> {
  if (await isImportTurnFree(platform)) await inImportTurn(platform, () => settleUnfinished(platform));
}

/** The file is judged afresh, since prices and names may have changed since its preview. */
async function saveQueued(platform: Platform, { id, authorId, answers }: Pending): Promise<void> {
  try {
    const mandiLimit = await limitOfAuthor(platform.db, id);
    const examination = await withKeptFile(platform, id, (path) => examineFile(platform, path, answers, mandiLimit));
    const { outcome } = examination;
    await changeImport(platform.db, id, ['queued'], {
      ...examinedColumns(examination),
      status: isReason(outcome) ? 'draft' : 'queued',
    });
    if (!isReason(outcome)) await writeImport(platform, { id, authorId, examination, review: outcome });
  } catch (err) {
    platform.log.error({ err, importId: id }, 'import failed');
    await changeImport(platform.db, id, ['queued'], { status: 'interrupted' });
  }
}

/** Each request queues it. The schedule picks up what a process left behind when it died while others ran on. */
export const workOffImportsJob: Job<{ requested?: true }> = {
  name: 'work-off-imports',
  schedule: '*/2 * * * *',
  async run(platform, { requested }) {
    if (!requested && !(await isImportTurnFree(platform))) return;
    await inImportTurn(platform, async () => {
      await settleUnfinished(platform);
      for (const queued of await importsThatAre(platform, 'queued')) await saveQueued(platform, queued);
    });
  },
};

export async function requestSave(platform: Platform, id: string, authorId: string): Promise<void> {
  await requireOpen(platform, id);
  // If its file has gone, the job could only fail, without saying why.
  await withKeptFile(platform, id, asyncNoop);
  return platform.transaction(async (tx) => {
    const { report } = await getImport(tx, id, 'en');
    if (!report) throw new Refusal('conflict', 'import_questions_open');
    requireRoomForPrices(platform, report.saved);
    const keepsAuthor = (await limitOfAuthor(tx, id)) !== null;
    await changeOpenImport(tx, id, OPEN_STATUSES, { status: 'queued', authorId: keepsAuthor ? undefined : authorId });
    await platform.jobs.enqueue(tx, workOffImportsJob, { requested: true });
  });
}

export function requestUndo(platform: Platform, id: string, actor: Reporter): Promise<void> {
  return platform.transaction(async (tx) => {
    const { report } = await getImport(tx, id, 'en');
    const batchId = await batchOfImport(tx, id);
    if (batchId) await requireOwnBatch(tx, actor, batchId);
    if (!(await changeImport(tx, id, ['saved'], { status: 'undoing' })))
      throw new Refusal('conflict', 'import_not_saved');
    await recordStaffAction(tx, {
      action: 'import_undone',
      actorId: actor.id,
      at: platform.now(),
      count: report?.saved,
    });
    await platform.jobs.enqueue(tx, workOffImportsJob, { requested: true });
  });
}
