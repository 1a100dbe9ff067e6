import type { ReactElement } from 'react';
import type { CatalogueList, Entry } from './useMerge';

import { useState } from 'react';
import { skipToken, useQuery } from '@tanstack/react-query';

import { ALL_QUERIES, invalidate } from '../../../api';
import { translate, useT } from '../../../i18n';
import { router } from '../../../state';
import { Button, ScreenFor, toast } from '../../../ui';
import { CommoditySheet } from '../pickers/commodities';
import { MandiSheet } from '../pickers/mandis';
import { CATALOGUE_KEY } from '../queries';
import { useMerge } from './useMerge';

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

export function MergeButton({ list, entry }: { list: CatalogueList; entry: Entry }): ReactElement {
  const t = useT();
  const [isPicking, setPicking] = useState(false);
  const merge = useMerge(list, router.back);
  const KeptSheet = list === 'mandis' ? MandiSheet : CommoditySheet;
  return (
    <>
      <Button
        variant="secondary"
        icon="merge"
        label={t(`catalogue.${list}.merge`)}
        busy={merge.isPending}
        onPress={() => setPicking(true)}
      />
      <KeptSheet
        visible={isPicking}
        title={t('catalogue.merge.pick')}
        onPick={(kept: Entry) => merge.mutate({ duplicate: entry, kept })}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
