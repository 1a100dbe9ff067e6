import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { AccountantFile } from '#queries/accountantFiles';

import { useState } from 'react';

import { periodNamed } from '@tarazu/domain/days';
import { useT, useWords } from '#i18n';
import { accountantFile } from '#queries/accountantFiles';
import { shareServerFile } from '#queries/serverFiles';
import { today, useIsOnline } from '#state';
import { Button, Card, Notice, PeriodChip, Row, Screen, Stack, Text, useShareFile } from '#ui';
import { useBooks, useOpenBooks } from '../hooks';
import { useCurrentBook } from '../members/choice';

const STEPS = ['backUp', 'masters', 'vouchers'] as const;

function FileCard({ file, range }: { file: AccountantFile; range: DayRange }): ReactElement {
  const t = useT();
  const book = useCurrentBook();
  const { syncing } = useOpenBooks();
  const download = useShareFile(async () => {
    await syncing.soon();
    return shareServerFile(accountantFile(file, book, range));
  });
  return (
    <Card>
      <Text variant="heading">{t(`accountant.${file}.title`)}</Text>
      <Text tone="muted">{t(`accountant.${file}.about`)}</Text>
      <Button
        variant={file === 'tally' ? 'primary' : 'secondary'}
        icon="download"
        label={t(`accountant.${file}.get`)}
        disabled={!useIsOnline()}
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
    </Card>
  );
}

export default function AccountantScreen(): ReactElement {
  const { t, format } = useWords();
  const unsent = useBooks().queue.length;
  const [range, setRange] = useState<DayRange>(() => periodNamed('this_financial_year', today()));

  return (
    <Screen padded width="narrow" subtitle={useCurrentBook().name}>
      <Row wrap>
        <PeriodChip range={range} onRangeChange={setRange} />
        <Text variant="caption" tone="muted">
          {format.period(range)}
        </Text>
      </Row>
      {!useIsOnline() && <Notice kind="warning" message={t('accountant.offline')} />}
      {unsent > 0 && <Notice kind="warning" message={t('accountant.unsent', { count: unsent })} />}
      <FileCard file="tally" range={range} />
      <FileCard file="workbook" range={range} />
      <Stack gap="sm">
        <Text bold>{t('accountant.how.title')}</Text>
        {STEPS.map((step, index) => (
          <Text key={step} variant="label" tone="muted">
            {index + 1}. {t(`accountant.how.${step}`)}
          </Text>
        ))}
      </Stack>
    </Screen>
  );
}
