import type { PriceImportDetail } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';

import { useT } from '../../../i18n';
import { router } from '../../../state';
import { confirm, IconButton, useAction } from '../../../ui';
import { importApi, IMPORTS_KEY } from '../queries';

export function DiscardButton({ record: { id } }: { record: PriceImportDetail }): ReactElement {
  const t = useT();
  const discard = useAction({
    run: () => importApi.$delete({ param: { id } }),
    invalidates: [IMPORTS_KEY],
    onSuccess: () => router.backTo('Imports'),
  });
  const label = t('imports.discard.action');
  const ask = async (): Promise<void> => {
    if (
      await confirm({
        title: t('imports.discard.title'),
        message: t('imports.discard.message'),
        confirmLabel: label,
        danger: true,
      })
    )
      discard.mutate();
  };
  return <IconButton icon="trash-2" label={label} disabled={discard.isPending} onPress={ask} />;
}
