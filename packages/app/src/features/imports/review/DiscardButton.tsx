import type { PriceImportDetail } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { router } from '#state';
import { IconButton, useAction } from '#ui';
import { importApi, IMPORTS_KEY } from '../queries';

export function DiscardButton({ record: { id } }: { record: PriceImportDetail }): ReactElement {
  const t = useT();
  const label = t('imports.discard.action');
  const discard = useAction({
    ask: () => ({
      title: t('imports.discard.title'),
      message: t('imports.discard.message'),
      confirmLabel: label,
      danger: true,
    }),
    run: () => importApi.$delete({ param: { id } }),
    invalidates: [IMPORTS_KEY],
    onSuccess: () => router.backTo('Imports'),
  });

  return <IconButton icon="trash-2" label={label} disabled={discard.isPending} onPress={discard.mutate} />;
}
