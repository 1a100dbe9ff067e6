import type { UseMutationResult } from '@tanstack/react-query';
import type { Named } from '../places';

import { ALL_QUERIES, api, fetchWithin } from '#api';
import { useT } from '#i18n';
import { useAction } from '#ui';
import { useFullName } from '../places';

export type CatalogueList = 'commodities' | 'mandis';
export type Entry = Named & { id: string };

interface Merge {
  duplicate: Entry;
  kept: Entry;
}

/** Years of prices move in one step. */
const MERGE_TIMEOUT_MS = 5 * 60_000;

/** Asks first, since a merge cannot be undone. */
export function useMerge(list: CatalogueList, onMerged?: () => void): UseMutationResult<unknown, Error, Merge> {
  const t = useT();
  const fullName = useFullName();
  return useAction({
    ask: ({ duplicate, kept }: Merge) => ({
      title: t('catalogue.merge.title'),
      message: t(`catalogue.merge.${list}`, { duplicate: fullName(duplicate), kept: fullName(kept) }),
      confirmLabel: t('catalogue.merge.confirm'),
      danger: true,
    }),
    run: ({ duplicate, kept }): Promise<unknown> =>
      api[list][':id'].merge.$post(
        { param: { id: duplicate.id }, json: { intoId: kept.id } },
        { fetch: fetchWithin(MERGE_TIMEOUT_MS) },
      ),
    invalidates: [ALL_QUERIES],
    success: t('catalogue.merge.done'),
    onSuccess: onMerged,
  });
}
