import type { FileReading, ImportAnswers, PriceImportDetail, Question } from '@tarazu/domain/imports';
import type { ReactElement } from 'react';
import type { Form } from '#ui';

import { isEqual, pick } from 'es-toolkit';

import {
  ARRIVALS_UNITS,
  columnName,
  DATE_ORDERS,
  doubledRoles,
  importAnswersSchema,
  missingRoles,
  OTHER_GRADES,
  PRICE_PERIODS,
  SEVERAL_STATES,
} from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { stateName, STATES } from '@tarazu/domain/places';
import { UNITS } from '@tarazu/domain/units';
import { CommodityField, MandiField } from '#features/catalogue';
import { useLanguage, useT } from '#i18n';
import { answerImport } from '#queries/imports';
import {
  ChoiceField,
  DateField,
  Notice,
  PickerField,
  Screen,
  Stack,
  SubmitButton,
  Text,
  useForm,
  useLeaveGuard,
} from '#ui';
import { ColumnFields } from './ColumnFields';
import { DiscardButton } from './DiscardButton';

interface QuestionFieldProps {
  form: Form<ImportAnswers>;
  question: Question;
  reading: FileReading;
}

const CHOICES = { dateOrder: DATE_ORDERS, period: PRICE_PERIODS, otherGrades: OTHER_GRADES };

function QuestionField({ form, question, reading }: QuestionFieldProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  if (question === 'columns') return <ColumnFields form={form} columns={reading.columns} />;

  const field = { form, name: question, label: t(`imports.questions.${question}`) };
  const hint = reading.questions.includes(question) ? undefined : t('imports.reading.automatic');
  switch (question) {
    case 'sheet':
      return <PickerField {...field} options={reading.sheets.map((value) => ({ value, label: value }))} />;
    case 'commodityId':
      return <CommodityField {...field} />;
    case 'mandiId':
      return <MandiField withUnused {...field} />;
    case 'date':
      return <DateField {...field} />;
    case 'state': {
      const states = STATES.map((value) => ({ value, label: stateName(value, language) }));
      return (
        <PickerField
          {...field}
          options={[{ value: SEVERAL_STATES, label: t('imports.questions.severalStates') }, ...states]}
        />
      );
    }
    case 'period':
    case 'otherGrades':
    case 'dateOrder':
      return (
        <ChoiceField
          {...field}
          hint={hint}
          options={CHOICES[question].map((value) => ({
            value,
            label: t(`imports.questions.${value}`),
          }))}
        />
      );
    default: {
      const units = question === 'priceUnit' ? UNITS : ARRIVALS_UNITS;
      return (
        <ChoiceField
          {...field}
          hint={hint}
          layout="segments"
          options={units.map((value) => ({ value, label: t(`units.${value}`) }))}
        />
      );
    }
  }
}

interface AnswersFormProps {
  record: PriceImportDetail;
  questions: Question[];
  onAnswered?: () => void;
}

export function AnswersForm({ record, questions, onAnswered }: AnswersFormProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const { reading, doubt } = record;
  const columnsAsRead = reading.columns.map(({ role }) => role);

  /** Says at once what the server would only ask again. */
  function requireSettled(answers: ImportAnswers): void {
    const field = reading.questions.find((question) => !answers[question]);
    if (field) throw new Refusal('invalid', 'choice_invalid', { field });
    if (!answers.columns) return;
    const faults = [
      ['import_columns_unnamed', missingRoles(answers.columns)],
      ['import_columns_doubled', doubledRoles(answers.columns)],
    ] as const;
    for (const [code, roles] of faults) {
      const columns = roles.map((role) => columnName(role, language)).join(', ');
      if (columns) throw new Refusal('invalid', code, { params: { columns } });
    }
  }

  const form = useForm({
    schema: importAnswersSchema,
    defaultValues: pick({ ...reading.proposed, ...record.answers, columns: columnsAsRead }, questions),
    async onSubmit(answers) {
      requireSettled(answers);
      const isAsRead = !reading.questions.includes('columns') && isEqual(answers.columns, columnsAsRead);
      await answerImport(record.id, isAsRead ? { ...answers, columns: undefined } : answers);
      onAnswered?.();
    },
  });
  useLeaveGuard(form);

  return (
    <Screen
      padded
      title={t(onAnswered ? 'imports.reading.title' : 'imports.questions.title')}
      subtitle={record.fileName}
      actions={!onAnswered && <DiscardButton record={record} />}
      footer={<SubmitButton form={form} label={t('common.continue')} />}
    >
      {!!doubt && <Notice kind="warning" message={questions.length > 1 ? t('imports.questions.intro') : doubt} />}
      {reading.titles.length > 0 && (
        <Stack gap="none">
          <Text variant="label">{t('imports.questions.titles')}</Text>
          <Text variant="caption">{reading.titles.join('\n')}</Text>
        </Stack>
      )}
      {questions.map((question) => (
        <QuestionField key={question} form={form} question={question} reading={reading} />
      ))}
      {reading.questions.some((question) => reading.proposed[question]) && (
        <Notice message={t('imports.questions.proposed')} />
      )}
    </Screen>
  );
}
