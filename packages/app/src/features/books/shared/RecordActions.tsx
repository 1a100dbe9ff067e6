import type { ReactElement } from 'react';
import type { Act } from '../store/changes';

import { useT } from '#i18n';
import { Button, IconButton, useAction } from '#ui';
import { useRecord } from '../hooks';

interface RecordActionsProps {
  book: 'entries' | 'saudas';
  voided: boolean;
  voiding: Act;
  restoring: Act;
  onEdit: () => void;
}

/** Edit and void, or for a void record restore, in the title bar. */
export function RecordActions({ book, voided, voiding, restoring, onEdit }: RecordActionsProps): ReactElement {
  const t = useT();
  const record = useRecord();
  const restore = useAction({ run: () => record(restoring) });
  const makeVoid = useAction({
    ask: () => ({
      title: t(`books.${book}.voidTitle`),
      message: t(`books.${book}.voidMessage`),
      confirmLabel: t(`books.${book}.void`),
      danger: true,
    }),
    run: () => record(voiding),
  });

  if (voided)
    return (
      <Button
        compact
        variant="plain"
        icon="undo-2"
        label={t('books.entries.restore')}
        busy={restore.isPending}
        onPress={restore.mutate}
      />
    );
  return (
    <>
      <IconButton icon="pencil" label={t(`books.${book}.edit`)} onPress={onEdit} />
      <IconButton icon="trash-2" label={t(`books.${book}.void`)} onPress={makeVoid.mutate} />
    </>
  );
}
