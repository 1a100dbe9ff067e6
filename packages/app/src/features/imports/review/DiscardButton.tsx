import type { PriceImportDetail } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { discardImport } from '#queries/imports';
import { router } from '#state';
import { IconButton, useAction } from '#ui';

export function DiscardButton({ record: { id } }: { record: PriceImportDetail }): ReactElement {
  const t = useT();
  const label = t('imports.discard.action');
  const discard = useAction({
    ...discardImport,
    ask: () => ({
      title: t('imports.discard.title'),
      message: t('imports.discard.message'),
      confirmLabel: label,
      danger: true,
    }),
    onSuccess: () => router.backTo('Imports'),
  });

  return <IconButton icon="trash-2" label={label} disabled={discard.isPending} onPress={() => discard.mutate(id)} />;
}
