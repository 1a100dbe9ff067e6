import type { AlertKind } from '@tarazu/domain/alerts';
import type { Platform } from '#platform';
import type { Database, Transaction } from '#platform/db';

import { writeFile } from 'node:fs/promises';

import { Refusal } from '@tarazu/domain/messages';
import { listAdminIds } from '#features/accounts';
import { alertText, raiseAlerts } from '#features/alerts';
import { withScratchFile } from '#platform/disk';
import { createDraft } from '../drafts';
import { examineFile } from '../examine';
import { excerpt } from '../reasons';
import { getFindings, getImport } from '../records';
import { rejectedRowsCsv } from '../rejectedFile';

const NAMES_IN_ALERT = 3;

const unknownNamesAlert: AlertKind<{ importId: string; names: string[] }> = {
  name: 'unknown_names',
  topic: 'staff',
  link: ({ importId }) => `/staff/imports/${importId}`,
  text: ({ names }, language) =>
    alertText('imports.alerts.unknown_names', language, {
      count: names.length,
      names: excerpt(names.slice(0, NAMES_IN_ALERT).join(', ')),
    }),
};

async function requireUnknownNames(db: Database, importId: string): Promise<string[]> {
  const { names = [] } = (await getFindings(db, importId)) ?? {};
  const unknown = names.flatMap(({ decision, written }) => (decision === 'none' ? written : []));
  if (unknown.length === 0) throw new Refusal('conflict', 'no_unknown_names');
  return unknown;
}

export async function referToAdmins(
  platform: Platform,
  tx: Transaction,
  importId: string,
  actorId: string,
): Promise<void> {
  const params = { importId, names: await requireUnknownNames(tx, importId) };
  await raiseAlerts(platform, tx, unknownNamesAlert, [{ to: await listAdminIds(tx), params, actorId }]);
}

/** A new draft of only the rows that an import lost to unknown names, which it will add. Returns its id. */
export async function draftUnknownRows(platform: Platform, importId: string, authorId: string): Promise<string> {
  const { fileName, answers } = await getImport(platform.db, importId, 'en');
  await requireUnknownNames(platform.db, importId);
  const rows = await rejectedRowsCsv(platform, importId, 'en', 'row_name_unknown');
  return withScratchFile(platform.settings, async (path) => {
    await writeFile(path, rows);
    const examination = await examineFile(platform, path, { createMissing: true, modalForZero: answers.modalForZero });
    return createDraft(platform, { path, name: fileName, authorId }, examination);
  });
}
