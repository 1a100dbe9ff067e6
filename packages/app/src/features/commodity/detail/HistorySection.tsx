import type { PriceSelection, PriceSubject } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { compact, kebabCase } from 'es-toolkit';

import { CSV_MIME_TYPE } from '@tarazu/domain/csv';
import { useT } from '../../../i18n';
import { shareFile } from '../../../platform/share';
import { Button, LoadMore, QueryView, Section, toast, useAction } from '../../../ui';
import { fetchHistoryCsv, usePriceHistory } from '../queries';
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

  const exporting = useAction({
    async run() {
      const name = kebabCase(
        compact([subject.commodity.name, subject.mandi?.name, selection.variety, 'prices']).join(' '),
      );
      return shareFile({ name: `${name}.csv`, mimeType: CSV_MIME_TYPE, text: await fetchHistoryCsv(selection) });
    },
    onSuccess: (outcome) => outcome === 'downloaded' && toast.success(t('commodity.history.downloaded')),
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
      <QueryView query={history}>{(rows) => <HistoryTable rows={rows} selection={selection} />}</QueryView>
      <LoadMore query={history} />
    </Section>
  );
}
