import type { BookRecord, Kind } from '@tarazu/domain/books';
import type { Pages } from './pages';

import { isNil, omitBy, uniq } from 'es-toolkit';

import { chargesKind, entryKind, NO_SAVED_CHARGES, partyKind, saudaKind, SETTING_ID } from '@tarazu/domain/books';
import { fileRecords } from './filing';
import { Draft, PROGRESS } from './pages';

interface FirstRecord {
  id?: string;
  version: string;
  number?: number;
  voided?: boolean;
  saudaId?: string | null;
}

interface FirstOverview {
  parties: Record<string, FirstRecord>;
  months: Record<string, Record<'journal' | 'register', number[]>>;
  charges: FirstRecord;
}

/**
 * 0.1.0 kept records as the API gives them, in rupees. They are made into what the server's migration made of them,
 * so that the books open offline after an update and the cursor still holds.
 */
export async function convertFirstCopy(old: Pages, authorId: string): Promise<Draft> {
  const blank = { parties: {}, months: {}, charges: NO_SAVED_CHARGES };
  const { parties, months, charges } = await old.read<FirstOverview>({ name: 'overview', blank });

  async function readBook(book: 'journal' | 'register'): Promise<FirstRecord[]> {
    const names = uniq(Object.values(months).flatMap((month) => month[book])).map((index) => `${book}/${index}`);
    return (await Promise.all(names.map((name) => old.read<FirstRecord[]>({ name, blank: [] })))).flat();
  }
  const converted = (kind: Kind, records: FirstRecord[]): BookRecord[] =>
    records.map(({ id = SETTING_ID, version, number = 0, voided = false, ...content }) => ({
      ...omitBy(kind.content.parse(content), isNil),
      ...{ kind: kind.name, id, version, number, voided, authorId, authorRole: 'owner' },
      ...(kind.numbered && { paper: String(number) }),
      ...(version !== id && !content.saudaId && { revised: true }),
    }));

  const draft = new Draft();
  await fileRecords(draft, [
    ...converted(partyKind, Object.values(parties)),
    ...converted(chargesKind, charges.version === NO_SAVED_CHARGES.version ? [] : [charges]),
    ...converted(saudaKind, await readBook('register')),
    ...converted(entryKind, await readBook('journal')),
  ]);
  draft.write(PROGRESS, await old.read(PROGRESS));
  return draft;
}
