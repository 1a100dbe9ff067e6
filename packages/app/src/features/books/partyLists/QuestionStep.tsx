import type {
  PartyColumn,
  PartyListAnswers,
  PartyListQuestion,
  PartyListReading,
  PlainSide,
} from '@tarazu/domain/partyLists';
import type { ReactElement } from 'react';
import type { Form } from '#ui';

import { pick } from 'es-toolkit';

import { PARTY_COLUMNS, partyListAnswersSchema } from '@tarazu/domain/partyLists';
import { ColumnRoles } from '#features/imports';
import { useT } from '#i18n';
import { ChoiceField, Notice, Screen, Stack, SubmitButton, Text, useField, useForm } from '#ui';

interface FieldProps {
  form: Form<PartyListAnswers>;
  reading: PartyListReading;
}

function SheetField({ form, reading }: FieldProps): ReactElement {
  const options = reading.sheets.map((value) => ({ value, label: value }));
  return <ChoiceField form={form} name="sheet" layout="chips" label={useT()('books.import.sheet')} options={options} />;
}

function ColumnsField({ form, reading }: FieldProps): ReactElement {
  const t = useT();
  const { value = [], onChange, error } = useField(form, 'columns');
  return (
    <>
      <Text bold>{t('books.import.columns')}</Text>
      {!!error && <Notice kind="error" message={error} />}
      <ColumnRoles<PartyColumn>
        columns={reading.columns}
        roles={value}
        choices={PARTY_COLUMNS}
        nameOf={(role) => t(`books.import.roles.${role}`)}
        onChange={onChange}
      />
    </>
  );
}

/** People know what one party's figure means, so that is asked, and the rule for the file follows from it. */
function SideField({ form, reading: { plain } }: FieldProps): ReactElement | null {
  const t = useT();
  if (!plain) return null;
  const options: { value: PlainSide; label: string }[] = [
    { value: plain.isNegative ? 'give' : 'get', label: t('books.import.sides.get') },
    { value: plain.isNegative ? 'get' : 'give', label: t('books.import.sides.give') },
  ];
  if (plain.hasGroups) options.push({ value: 'byGroup', label: t('books.import.sides.byGroup') });
  return (
    <ChoiceField
      form={form}
      name="side"
      layout={plain.hasGroups ? 'chips' : 'segments'}
      label={t('books.import.side', { name: plain.name, figure: plain.figure })}
      hint={t('books.import.sideHint')}
      options={options}
    />
  );
}

const FIELDS = { sheet: SheetField, columns: ColumnsField, side: SideField };

interface QuestionStepProps {
  question: PartyListQuestion;
  reading: PartyListReading;
  fileName: string;
  /** Under the button that goes on. */
  wayOut: ReactElement;
  onAnswer: (answer: PartyListAnswers) => Promise<void>;
}

/** One thing that a file leaves open, with its likely answer chosen. */
export function QuestionStep({ question, reading, fileName, wayOut, onAnswer }: QuestionStepProps): ReactElement {
  const t = useT();
  const likely = { sheet: reading.sheet, columns: reading.columns.map(({ role }) => role), side: reading.plain?.side };
  const form = useForm({ schema: partyListAnswersSchema, defaultValues: pick(likely, [question]), onSubmit: onAnswer });
  const Field = FIELDS[question];
  const footer = (
    <Stack gap="xs">
      <SubmitButton form={form} label={t('common.continue')} />
      {wayOut}
    </Stack>
  );
  return (
    <Screen padded subtitle={fileName} footer={footer}>
      <Field form={form} reading={reading} />
    </Screen>
  );
}
