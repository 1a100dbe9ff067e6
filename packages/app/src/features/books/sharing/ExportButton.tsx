import type { CsvCell } from '@tarazu/domain/csv';
import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ShareOutcome } from '#platform/share';
import type { MenuItem } from '#ui';
import type { Pages } from '../store/pages';

import { useState } from 'react';

import { useWords } from '#i18n';
import { IconButton, MenuSheet, useShareFile } from '#ui';
import { useBooks, useOpenBooks } from '../hooks';
import { readEntries, readSaudas } from '../store/reading';
import { shareTable } from './shareTable';
import { balancesTable, entriesTable, refusedEntries, saudasTable, summaryTable } from './tables';

export function ExportButton({ range }: { range: DayRange }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { books } = useOpenBooks();
  const { overview, queue } = useBooks();
  const [isOpen, setOpen] = useState(false);

  const exporting = useShareFile((share: () => Promise<ShareOutcome>) => share());
  const days = words.format.period(range) || t('periods.label');
  const item = (
    subject: 'entries' | 'balances' | 'saudas' | 'summary',
    rows: (pages: Pages) => Promise<CsvCell[][]>,
    hint?: string,
  ): MenuItem => ({
    icon: 'file-spreadsheet',
    label: t(`books.share.${subject}Csv`),
    hint,
    onPress: () => exporting.mutate(async () => shareTable(subject, await books.read(rows))),
  });
  const items = [
    item(
      'entries',
      async (pages) =>
        entriesTable(words, overview, [
          ...(await readEntries(pages, range)).reverse(),
          ...refusedEntries(queue, range),
        ]),
      days,
    ),
    item('balances', async () => balancesTable(words, overview)),
    item('summary', async () => summaryTable(words, overview, range), days),
    !!overview.lastNumbers.sauda &&
      item('saudas', async (pages) => saudasTable(words, overview, (await readSaudas(pages, range)).reverse()), days),
  ];

  return (
    <>
      <IconButton icon="share-2" label={t('books.share.exportCsv')} onPress={() => setOpen(true)} />
      <MenuSheet visible={isOpen} title={t('books.share.exportCsv')} items={items} onClose={() => setOpen(false)} />
    </>
  );
}
