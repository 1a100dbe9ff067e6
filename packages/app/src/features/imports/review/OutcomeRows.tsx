import type { ImportReport, ListedOutcome, ListedRow, PriceImportDetail } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { DraftAnswers } from '#queries/imports';

import { xor } from 'es-toolkit';

import { MAX_LISTED_ROWS } from '@tarazu/domain/imports';
import { useT } from '#i18n';
import { rejectedRowsFile, useImportRows } from '#queries/imports';
import { shareServerFile } from '#queries/serverFiles';
import { router } from '#state';
import { Checkbox, EmptyState, ListRow, Notice, PagedView, SwitchRow, Table, Text, useShareFile } from '#ui';
import { PriceLines } from '../PriceLines';
import { counted } from '../wording';

interface OutcomeRowsProps {
  record: PriceImportDetail;
  report: ImportReport;
  outcome: ListedOutcome;
  /** Given while the import can still be changed. */
  draft?: DraftAnswers;
}

const keyOf = ({ line }: { line: number }): string => String(line);

function RejectedRows({ record, rows }: { record: PriceImportDetail; rows: ListedRow[] }): ReactElement {
  const t = useT();
  const download = useShareFile(() => shareServerFile(rejectedRowsFile(record)));
  const cells = ({ text }: ListedRow): ReactElement => <Text variant="caption">{text}</Text>;
  return (
    <>
      <ListRow
        icon="download"
        tone="accent"
        title={t('imports.rejected.download')}
        subtitle={t('imports.rejected.downloadHint')}
        chevron={false}
        disabled={download.isPending}
        onPress={() => download.mutate()}
      />
      <Table
        label={t('imports.counts.rejected')}
        items={rows}
        keyOf={keyOf}
        columns={[
          { title: t('imports.line'), flex: 0.7, render: ({ line }) => <Text variant="caption">{line}</Text> },
          { title: t('imports.reason'), flex: 4, render: ({ message }) => message },
          { title: t('imports.rejected.row'), flex: 6, render: cells },
        ]}
        renderNarrow={(row) => (
          <ListRow title={`${t('imports.lineNumber', { line: row.line })}: ${row.message}`} subtitle={cells(row)} />
        )}
      />
    </>
  );
}

function HeldHeader({ record, draft }: Pick<OutcomeRowsProps, 'record' | 'draft'>): ReactElement | null {
  const t = useT();
  if (draft) {
    return (
      <SwitchRow
        label={t('imports.held.releaseAll')}
        hint={t('imports.held.releaseHint')}
        value={!!draft.answers.releaseAll}
        onChange={(releaseAll) => draft.answer({ releaseAll })}
      />
    );
  }
  if (record.status !== 'saved') return null;
  return (
    <ListRow
      icon="check-check"
      tone="accent"
      title={t('imports.held.decide')}
      onPress={() => router.open('HeldPrices')}
    />
  );
}

export function OutcomeRows({ record, report, outcome, draft }: OutcomeRowsProps): ReactElement {
  const t = useT();
  const query = useImportRows(record.id, outcome);
  if (!record.hasFile) return <Notice inset message={t('imports.rowsGone')} />;

  const { releaseAll = false, releasedLines = [] } = draft?.answers ?? {};
  const release = draft && {
    title: t('imports.held.release'),
    flex: 1.8,
    render: ({ line }: { line: number }) => (
      <Checkbox
        label={t('imports.held.isRight')}
        value={releaseAll || releasedLines.includes(line)}
        disabled={releaseAll}
        onChange={() => draft.answer({ releasedLines: xor(releasedLines, [line]) })}
      />
    ),
  };

  const isHeld = outcome === 'held';
  const prices = (rows: ListedRow[]): ReactElement => (
    <>
      {isHeld && <HeldHeader record={record} draft={draft} />}
      <PriceLines
        label={t(`imports.counts.${outcome}`)}
        lines={rows.flatMap(({ price, ...row }) => (price ? { ...row, price } : []))}
        keyOf={keyOf}
        tone={isHeld ? 'warning' : undefined}
        action={isHeld ? release : undefined}
      />
    </>
  );

  return (
    <>
      <PagedView query={query} empty={<EmptyState icon="list" title={t(`imports.none.${outcome}`)} />}>
        {(rows) => (outcome === 'rejected' ? <RejectedRows record={record} rows={rows} /> : prices(rows))}
      </PagedView>
      {query.data?.length === MAX_LISTED_ROWS && report[outcome] > MAX_LISTED_ROWS && (
        <Notice inset message={t('imports.unlisted', counted(report[outcome] - MAX_LISTED_ROWS))} />
      )}
    </>
  );
}
