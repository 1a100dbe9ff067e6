import type { BookRecord, EarlierVersion, PartyImport } from '@tarazu/domain/books';
import type { PagedQuery, Query } from '#api';
import type { PickedFile } from '#platform/files';

import { useQuery } from '@tanstack/react-query';

import { MAX_PARTY_FILE_BYTES, partyImportSchema } from '@tarazu/domain/books';
import { Refusal } from '@tarazu/domain/messages';
import { api, upload, useApiPages } from '#api';

/** Reads the device's own books, once for each edition of them. */
export function useEditionQuery<Data>(
  bookId: string,
  edition: number,
  key: unknown[],
  read: () => Promise<Data>,
): Query<Data> {
  return useQuery({
    queryKey: ['books', bookId, edition, ...key],
    queryFn: read,
    placeholderData: (previous, query) => (query?.queryKey[1] === bookId ? previous : undefined),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}

/** Disabled for a record that was never changed. */
export function useEarlierVersions(
  bookId: string,
  { id, version, revised, pending }: BookRecord & { pending?: boolean },
): PagedQuery<EarlierVersion> {
  const key = ['bookHistory', bookId, id, version, !!pending];
  return useApiPages(key, api.ledger.history[':id'].$get, { param: { id }, query: { bookId } }, { enabled: !!revised });
}

export async function importParties(bookId: string, file: PickedFile, dryRun: boolean): Promise<PartyImport> {
  if (file.size > MAX_PARTY_FILE_BYTES) throw new Refusal('too_large', 'party_file_too_large');
  const fields = { dryRun: String(dryRun) };
  return partyImportSchema.parse(await upload({ path: `/ledger/parties/import?bookId=${bookId}`, file, fields }));
}
