import type { PriceImportDetail, Question } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../feature';

import { QUESTIONS } from '@tarazu/domain/imports';
import { isRefused } from '../../api';
import { router } from '../../state';
import { QueryView, Screen } from '../../ui';
import { useImport } from './queries';
import { AnswersForm } from './review/AnswersForm';
import { Review } from './review/Review';

const ALWAYS_CHANGEABLE: Question[] = ['columns', 'priceUnit', 'dateOrder'];

function WithImport({
  id,
  children,
}: {
  id: string;
  children: (record: PriceImportDetail) => ReactElement;
}): ReactElement {
  const query = useImport(id);
  if (query.data && !isRefused(query.error)) return children(query.data);
  return (
    <Screen>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

/** A file's open questions, and once there are none its preview, progress and result. */
export function ImportScreen({ params }: ScreenProps<'Import'>): ReactElement {
  return (
    <WithImport id={params.importId}>
      {(record) =>
        record.report ? (
          <Review record={record} report={record.report} />
        ) : (
          <AnswersForm key={record.reading.questions.join()} record={record} questions={record.reading.questions} />
        )
      }
    </WithImport>
  );
}

/** Corrects how a file was understood. */
export function ImportReadingScreen({ params }: ScreenProps<'ImportReading'>): ReactElement {
  return (
    <WithImport id={params.importId}>
      {(record) => (
        <AnswersForm
          record={record}
          questions={QUESTIONS.filter(
            (question) => ALWAYS_CHANGEABLE.includes(question) || (question !== 'sheet' && record.answers[question]),
          )}
          onAnswered={() => router.backTo('Import', params)}
        />
      )}
    </WithImport>
  );
}
