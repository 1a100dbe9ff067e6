import type { Named } from '../places';

import { ALL_QUERIES, api, fetchWithin } from '../../../api';
import { useT } from '../../../i18n';
import { confirm, useAction } from '../../../ui';
import { useFullName } from '../places';

export type CatalogueList = 'commodities' | 'mandis';
export type Entry = Named & { id: string };

/** Years of prices move in one step. */
const MERGE_TIMEOUT_MS = 5 * 60_000;

/** Asks first, since a merge cannot be undone. */
export function useMerge(
  list: CatalogueList,
  onMerged?: () => void,
): { merge: (duplicate: Entry, kept: Entry) => Promise<void>; isMerging: boolean } {
  const t = useT();
  const fullName = useFullName();
  const { mutate, isPending } = useAction({
    run: ({ id, intoId }: { id: string; intoId: string }): Promise<unknown> =>
      api[list][':id'].merge.$post({ param: { id }, json: { intoId } }, { fetch: fetchWithin(MERGE_TIMEOUT_MS) }),
    invalidates: [ALL_QUERIES],
    success: t('catalogue.merge.done'),
    onSuccess: onMerged,
  });

  async function merge(duplicate: Entry, kept: Entry): Promise<void> {
    const isAgreed = await confirm({
      title: t('catalogue.merge.title'),
      message: t(`catalogue.merge.${list}`, { duplicate: fullName(duplicate), kept: fullName(kept) }),
      confirmLabel: t('catalogue.merge.confirm'),
      danger: true,
    });
    if (isAgreed) mutate({ id: duplicate.id, intoId: kept.id });
  }
  return { merge, isMerging: isPending };
}
