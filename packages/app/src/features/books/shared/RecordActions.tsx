import type { BookRecord, Kind } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { TextKey } from '#i18n';

import { restoring, voiding } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { Button, IconButton, useAction } from '#ui';
import { useBooks, useRecord } from '../hooks';

type GroupWith<Name extends string, Key = TextKey> = Key extends `${infer Group}.${Name}` ? Group : never;

interface RecordActionsProps {
  /** The group of texts that words these actions for the kind. */
  texts: GroupWith<'edit'> & GroupWith<'void'> & GroupWith<'voidTitle'> & GroupWith<'voidMessage'>;
  kind: Kind;
  record: BookRecord;
  onEdit: () => void;
}

/** Edit and void, or for a void record restore, in the title bar. */
export function RecordActions({ texts, kind, record: shown, onEdit }: RecordActionsProps): ReactElement | null {
  const t = useT();
  const record = useRecord();
  const { role } = useBooks();
  const restore = useAction({ run: () => record(restoring(kind, shown)) });
  const makeVoid = useAction({
    ask: () => ({
      title: t(`${texts}.voidTitle`),
      message: t(`${texts}.voidMessage`),
      confirmLabel: t(`${texts}.void`),
      danger: true,
    }),
    run: () => record(voiding(kind, shown)),
  });

  if (role === 'reader') return null;
  if (shown.voided)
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
      <IconButton icon="pencil" label={t(`${texts}.edit`)} onPress={onEdit} />
      <IconButton icon="trash-2" label={t(`${texts}.void`)} onPress={makeVoid.mutate} />
    </>
  );
}
