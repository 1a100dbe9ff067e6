import type { ImportReport, ListedOutcome, PriceImportDetail } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { OPEN_STATUSES } from '@tarazu/domain/imports';
import { joinFacts, useFormat, useT } from '#i18n';
import { useDraftAnswers } from '#queries/imports';
import { ListRow, Notice, Screen, Text, toast } from '#ui';
import { Referral } from '../names/Referral';
import { counted, describeDays } from '../wording';
import { Decisions } from './Decisions';
import { DiscardButton } from './DiscardButton';
import { OutcomeRows } from './OutcomeRows';
import { OutcomeTabs } from './OutcomeTabs';
import { ReviewFooter } from './ReviewFooter';

interface ReviewProps {
  record: PriceImportDetail;
  report: ImportReport;
}

/** The rows that most need a look open first. */
const OUTCOMES_BY_URGENCY: ListedOutcome[] = ['held', 'typed', 'rejected', 'replaced', 'repeated'];
const GAPS = ['modalOnly', 'lostArrivals'] as const;

function StatusNotice({ record: { status }, report }: ReviewProps): ReactElement | null {
  const t = useT();
  if (status === 'saved')
    return <Notice inset kind="success" message={t('imports.result.saved', counted(report.saved))} />;
  if (status === 'interrupted') return <Notice inset kind="error" message={t('imports.result.interrupted')} />;
  return status === 'undone' || status === 'undoing' ? (
    <Notice inset icon="undo-2" message={t(`imports.result.${status}`)} />
  ) : null;
}

/** What saving a file will do or, afterwards, what it did. */
export function Review({ record, report }: ReviewProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const answers = useDraftAnswers(record, toast.error);
  const draft = OPEN_STATUSES.includes(record.status) ? answers : undefined;
  const [outcome, setOutcome] = useState(() => OUTCOMES_BY_URGENCY.find((each) => report[each] > 0) ?? 'added');
  // The report also counts as unchanged the rows that give way to a typed price.
  const sameAsStored = report.unchanged - (record.answers.replaceTyped ? 0 : report.typed);

  return (
    <Screen
      width="wide"
      title={t(draft ? 'imports.preview' : 'imports.one')}
      subtitle={record.fileName}
      actions={draft && <DiscardButton record={record} />}
      footer={<ReviewFooter record={record} report={report} isStale={answers.isSending} />}
    >
      <StatusNotice record={record} report={report} />
      <ListRow
        title={<Text bold>{joinFacts(t('imports.rowCount', counted(report.rows)), describeDays(report, format))}</Text>}
        subtitle={sameAsStored > 0 && t('imports.unchanged', counted(sameAsStored))}
      />
      {GAPS.map(
        (gap) => !!report[gap] && <Notice key={gap} inset message={t(`imports.gaps.${gap}`, counted(report[gap]))} />,
      )}
      {draft && <Decisions record={record} report={report} draft={draft} />}
      <Referral record={record} />
      <OutcomeTabs report={report} value={outcome} onChange={setOutcome} />
      <OutcomeRows record={record} report={report} outcome={outcome} draft={draft} />
    </Screen>
  );
}
