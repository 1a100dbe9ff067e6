import type { ReactElement } from 'react';
import type { CatalogueList } from '#queries/catalogue';
import type { Entry } from './useMerge';

import { useState } from 'react';

import { useT } from '#i18n';
import { router } from '#state';
import { Button } from '#ui';
import { CommoditySheet } from '../pickers/commodities';
import { MandiSheet } from '../pickers/mandis';
import { useMerge } from './useMerge';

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
