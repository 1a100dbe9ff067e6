import type { ReactElement } from 'react';

import { chunk, groupBy } from 'es-toolkit';

import { acting, PARTIES_PER_UNDO, undoPartyImport } from '@tarazu/domain/books';
import { useT } from '#i18n';
import { Button, ListRow, toast, useAction } from '#ui';
import { useBooks, useRecord } from '../hooks';
import { LinesHeading } from '../shared/Lines';

const NAMES_SHOWN = 2;

export function EarlierImports(): ReactElement | null {
  const t = useT();
  const record = useRecord();
  const imported = Object.values(useBooks().overview.parties).filter((party) => party.importId && !party.voided);
  const undo = useAction({
    ask: () => ({
      title: t('books.import.undoTitle'),
      message: t('books.import.undoMessage'),
      confirmLabel: t('books.import.undoConfirm'),
      danger: true,
    }),
    async run(importId: string) {
      const ids = imported.filter((party) => party.importId === importId).map(({ id }) => id);
      for (const partyIds of chunk(ids, PARTIES_PER_UNDO)) {
        if (!(await record(acting(undoPartyImport, { importId, partyIds })))) return;
      }
      toast.success(t('books.import.undone'));
    },
  });
  if (imported.length === 0) return null;

  return (
    <>
      <LinesHeading title={t('books.import.earlier')} />
      {Object.entries(groupBy(imported, (party) => party.importId ?? '')).map(([importId, parties]) => (
        <ListRow
          key={importId}
          title={t('books.import.count', { count: parties.length })}
          subtitle={
            parties
              .slice(0, NAMES_SHOWN)
              .map(({ name }) => name)
              .join(', ') + (parties.length > NAMES_SHOWN ? '…' : '')
          }
          action={
            <Button compact variant="plain" label={t('books.import.undo')} onPress={() => undo.mutate(importId)} />
          }
        />
      ))}
    </>
  );
}
