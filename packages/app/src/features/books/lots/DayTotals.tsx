import type { AgentLot } from '@tarazu/domain/books';
import type { ReactElement } from 'react';

import { registerTotals } from '@tarazu/domain/books';
import { joinFacts, useWords } from '#i18n';
import { makeStyles, Row, space, Stack, Stat, Text, useIsWide } from '#ui';
import { formatPaise } from '../shared/words';
import { loadInWords } from './words';

export function DayTotals({ lots }: { lots: AgentLot[] }): ReactElement {
  const words = useWords();
  const { t } = words;
  const size = useIsWide() ? 'regular' : 'small';
  const totals = registerTotals(lots);
  return (
    <Stack gap="xs" style={useStyles().totals} testID="day-totals">
      <Text variant="label">{joinFacts(t('lots.count', { count: totals.count }), loadInWords(words, totals))}</Text>
      <Row wrap align="flex-start" justify="space-between">
        <Stat size={size} label={t('books.lot.value')} value={formatPaise(totals.value)} />
        <Stat size={size} label={t('lots.income')} value={formatPaise(totals.income)} tone="up" />
        <Stat size={size} label={t('lots.held')} value={formatPaise(totals.held)} align="right" />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ totals: { paddingHorizontal: space.lg, paddingVertical: space.sm } }));
