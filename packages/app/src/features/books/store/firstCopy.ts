import type { Pages } from './pages';

import { bookRecordsSchema } from '@tarazu/domain/books';
import { fileRecords } from './filing';
import { Draft, OVERVIEW, PROGRESS, REPLACED_VERSIONS } from './pages';
import { readEntries, readSaudas } from './reading';

/** 0.1.0 kept records as the API gives them, in rupees. Filing them afresh lets the books open offline after an update. */
export async function convertFirstCopy(old: Pages): Promise<Draft> {
  const { parties, charges } = await old.read(OVERVIEW);
  const [entries, saudas] = [await readEntries(old), await readSaudas(old)];
  const draft = new Draft();
  await fileRecords(draft, bookRecordsSchema.parse({ parties: Object.values(parties), entries, saudas, charges }));
  draft.write(REPLACED_VERSIONS, await old.read(REPLACED_VERSIONS));
  // Last, since it marks the copy as whole.
  draft.write(PROGRESS, await old.read(PROGRESS));
  return draft;
}
