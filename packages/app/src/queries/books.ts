import type { BookRecord, EarlierVersion } from '@tarazu/domain/books';
import type { PagedQuery, Query } from '#api';

import { useQuery } from '@tanstack/react-query';

import { api, useApiPages } from '#api';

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
