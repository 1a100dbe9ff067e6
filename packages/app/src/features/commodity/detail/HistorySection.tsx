import type { PriceSelection, PriceSubject } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { compact } from 'es-toolkit';
// Not from the root, which phones load at start-up: Babel turns its pattern for words into 30 kB.
import { kebabCase } from 'es-toolkit/string';

import { CSV_MIME_TYPE } from '@tarazu/domain/csv';
import { useT } from '#i18n';
import { shareFile } from '#platform/share';
import { fetchHistoryCsv, usePriceHistory } from '#queries/prices';
import { Button, PagedView, Section, useShareFile } from '#ui';
import { HistoryTable } from './HistoryTable';

export function HistorySection({
  selection,
  subject,
}: {
  selection: PriceSelection;
  subject: PriceSubject;
}): ReactElement {
  const t = useT();
  const history = usePriceHistory(selection);

  const exporting = useShareFile(async () => {
    const name = kebabCase(
      compact([subject.commodity.name, subject.mandi?.name, selection.variety, 'prices']).join(' '),
    );
    return shareFile({ name: `${name}.csv`, mimeType: CSV_MIME_TYPE, text: await fetchHistoryCsv(selection) });
  });

  return (
    <Section
      title={t('commodity.history.title')}
      action={
        <Button
          compact
          variant="plain"
          icon="download"
          label={t('commodity.history.export')}
          busy={exporting.isPending}
          onPress={exporting.mutate}
        />
      }
    >
      <PagedView query={history}>
        {(rows) => <HistoryTable rows={rows} selection={selection} subject={subject} />}
      </PagedView>
    </Section>
  );
}
