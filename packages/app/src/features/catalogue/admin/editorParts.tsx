import type { ReactElement } from 'react';

import { skipToken, useQuery } from '@tanstack/react-query';

import { ALL_QUERIES, invalidate } from '#api';
import { translate } from '#i18n';
import { router } from '#state';
import { ScreenFor, toast } from '#ui';
import { CATALOGUE_KEY } from '../queries';

interface WithStoredProps<Stored> {
  /** None for a new entry. */
  id: string | undefined;
  load: (id: string) => Promise<Stored>;
  children: (stored: Stored | undefined) => ReactElement;
}

/** A form starts from what is stored now, never from an earlier visit. */
export function WithStored<Stored>({ id, load, children }: WithStoredProps<Stored>): ReactElement {
  const query = useQuery({
    queryKey: [...CATALOGUE_KEY, 'edited', id],
    queryFn: id ? () => load(id) : skipToken,
    gcTime: 0,
  });
  return id ? <ScreenFor query={query}>{children}</ScreenFor> : children(undefined);
}

/** Any screen may show a name that has just changed. */
export async function leaveSaved(): Promise<void> {
  await invalidate(ALL_QUERIES);
  toast.success(translate('common.saved'));
  router.back();
}
