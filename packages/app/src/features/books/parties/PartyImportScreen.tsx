import type { PartyListAnswers, PartyListQuestion, PartyListReport } from '@tarazu/domain/partyLists';
import type { ReactElement } from 'react';
import type { PartyList } from '#queries/partyLists';

import { useState } from 'react';
import { pick, takeWhile } from 'es-toolkit';

import { PARTY_LIST_QUESTIONS } from '@tarazu/domain/partyLists';
import { joinFacts, useT, useWords } from '#i18n';
import { pickDataFile } from '#platform/files';
import { importParties, previewParties } from '#queries/partyLists';
import { router } from '#state';
import { Button, Chip, List, ListRow, Row, Screen, Stack, Table, Text, toast, useAction } from '#ui';
import { useOpenBooks } from '../hooks';
import { EarlierImports } from '../partyLists/EarlierImports';
import { QuestionStep } from '../partyLists/QuestionStep';
import { BalanceTotals, BookLine, LinesHeading } from '../shared/Lines';
import { standingFigure } from '../shared/words';

function Instructions(): ReactElement {
  const t = useT();
  const headings = [t('books.parties.name'), t('books.balance.toGet'), t('books.balance.toGive')];
  return (
    <>
      <Stack padded>
        <Text>{t('books.import.intro')}</Text>
      </Stack>
      <Table
        alwaysTable
        label={t('books.import.title')}
        columns={headings.map((title, index) => ({
          title,
          render: (row: string[]) => row[index],
          align: index > 0 ? 'right' : 'left',
        }))}
        items={[
          [t('books.import.exampleName'), '1,25,000', ' '],
          [t('books.import.exampleOtherName'), ' ', '8,400'],
        ]}
        keyOf={(_, index) => String(index)}
      />
      <Stack padded>
        <Text tone="muted">{t('books.import.otherForms')}</Text>
      </Stack>
      <EarlierImports />
    </>
  );
}

interface PreviewProps {
  report: PartyListReport;
  onChange: (question: PartyListQuestion) => void;
}

function Preview({ report: { added, skipped, reading }, onChange }: PreviewProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const rows = [
    ...(skipped.length > 0 ? [t('books.import.skipped', { count: skipped.length }), ...skipped] : []),
    t('books.import.toAdd', { count: added.length }),
    ...added,
  ];
  const applies = { sheet: reading.sheets.length > 1, columns: true, side: !!reading.plain };
  const header = (
    <>
      <BalanceTotals balances={added.map(({ openingBalance }) => openingBalance)} />
      <Stack padded gap="sm">
        <Text tone="muted">{t('books.import.checkTotals')}</Text>
        <Row wrap>
          {PARTY_LIST_QUESTIONS.filter((question) => applies[question]).map((question) => (
            <Chip key={question} label={t(`books.import.change.${question}`)} onPress={() => onChange(question)} />
          ))}
        </Row>
      </Stack>
    </>
  );
  return (
    <List
      items={rows}
      keyOf={(_, index) => String(index)}
      header={header}
      renderItem={(row) => {
        if (typeof row === 'string') return <LinesHeading title={row} />;
        if ('line' in row) {
          return (
            <ListRow
              icon="triangle-alert"
              title={joinFacts(t('books.import.line', { line: row.line }), row.name)}
              subtitle={row.message}
            />
          );
        }
        return (
          <BookLine title={row.name} detail={row.phone ?? undefined} {...standingFigure(words, row.openingBalance)} />
        );
      }}
    />
  );
}

export default function PartyImportScreen(): ReactElement {
  const t = useT();
  const { books, syncing } = useOpenBooks();
  const [checked, setChecked] = useState<{ list: PartyList; report: PartyListReport; question?: PartyListQuestion }>();

  async function check(list: PartyList): Promise<void> {
    const report = await previewParties(list);
    setChecked({ list, report, question: report.reading.questions[0] });
  }

  const choose = useAction({
    async run() {
      const file = await pickDataFile();
      if (file) await check({ bookId: books.holding.bookId, file, answers: {} });
    },
  });
  const save = useAction({
    async run(list: PartyList) {
      const { added } = await importParties(list);
      await syncing.soon();
      toast.success(t('books.import.done', { count: added.length }));
      router.open('Books', { view: 'parties' });
    },
  });

  const chooseButton = (
    <Button
      icon="upload"
      variant={checked ? 'plain' : 'primary'}
      label={t(checked ? 'books.import.chooseAnother' : 'books.import.choose')}
      busy={choose.isPending}
      onPress={choose.mutate}
    />
  );
  if (!checked) {
    return (
      <Screen footer={chooseButton}>
        <Instructions />
      </Screen>
    );
  }

  const { list, report, question } = checked;
  if (question) {
    // Later answers were given for the old sheet or columns.
    const earlier = pick(
      list.answers,
      takeWhile(PARTY_LIST_QUESTIONS, (each) => each !== question),
    );
    const answer = (given: PartyListAnswers): Promise<void> => check({ ...list, answers: { ...earlier, ...given } });
    return (
      <QuestionStep
        key={JSON.stringify([question, report.reading])}
        question={question}
        reading={report.reading}
        fileName={list.file.name}
        wayOut={chooseButton}
        onAnswer={answer}
      />
    );
  }

  const footer = (
    <Stack gap="xs">
      {report.added.length > 0 && (
        <Button
          label={t('books.import.confirm', { count: report.added.length })}
          busy={save.isPending}
          onPress={() => save.mutate(list)}
        />
      )}
      {chooseButton}
    </Stack>
  );
  return (
    <Screen subtitle={list.file.name} scroll={false} footer={footer}>
      <Preview report={report} onChange={(asked) => setChecked({ list, report, question: asked })} />
    </Screen>
  );
}
