import type { Question } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { QUESTIONS } from '@tarazu/domain/imports';
import { useImport } from '#queries/imports';
import { router } from '#state';
import { ScreenFor } from '#ui';
import { AnswersForm } from './review/AnswersForm';
import { Review } from './review/Review';

const ALWAYS_CHANGEABLE: Question[] = ['columns', 'priceUnit', 'dateOrder'];

/** A file's open questions, and once there are none its preview, progress and result. */
export default function ImportScreen({ params }: ScreenProps<'Import'>): ReactElement {
  return (
    <ScreenFor query={useImport(params.importId)}>
      {(record) =>
        record.report ? (
          <Review record={record} report={record.report} />
        ) : (
          <AnswersForm key={record.reading.questions.join()} record={record} questions={record.reading.questions} />
        )
      }
    </ScreenFor>
  );
}

/** Corrects how a file was understood. */
export function ImportReadingScreen({ params }: ScreenProps<'ImportReading'>): ReactElement {
  return (
    <ScreenFor query={useImport(params.importId)}>
      {(record) => (
        <AnswersForm
          record={record}
          questions={QUESTIONS.filter(
            (question) => ALWAYS_CHANGEABLE.includes(question) || (question !== 'sheet' && record.answers[question]),
          )}
          onAnswered={() => router.backTo('Import', params)}
        />
      )}
    </ScreenFor>
  );
}
