import type { UseMutationResult } from '@tanstack/react-query';
import type { CatalogueList } from '#queries/catalogue';
import type { Named } from '../places';

import { useT } from '#i18n';
import { mergeWithin } from '#queries/catalogue';
import { useAction } from '#ui';
import { useFullName } from '../places';

export type Entry = Named & { id: string };

interface Merge {
  duplicate: Entry;
  kept: Entry;
}

/** Asks first, since a merge cannot be undone. */
export function useMerge(list: CatalogueList, onMerged?: () => void): UseMutationResult<unknown, Error, Merge> {
  const t = useT();
  const fullName = useFullName();
  return useAction({
    ...mergeWithin(list),
    ask: ({ duplicate, kept }: Merge) => ({
      title: t('catalogue.merge.title'),
      message: t(`catalogue.merge.${list}`, { duplicate: fullName(duplicate), kept: fullName(kept) }),
      confirmLabel: t('catalogue.merge.confirm'),
      danger: true,
    }),
    success: t('catalogue.merge.done'),
    onSuccess: onMerged,
  });
}
