import type { LotFigures } from '@tarazu/domain/books';
import type { ReactElement, ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { workLot } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { Card, KeyValueRow, Row, Stack, Text } from '#ui';
import { useBooks } from '../hooks';
import { FactRows } from '../shared/Lines';
import { formatPaise } from '../shared/words';
import { buyersInWords, chargeSums, farmerSums, sumAsFact } from './words';

function Side({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <Card role="group" aria-label={title} style={styles.side}>
      <Row>
        <Text bold grow>
          {title}
        </Text>
        {action}
      </Row>
      <Stack gap="none">{children}</Stack>
    </Card>
  );
}

export function FarmerSums({ lot }: { lot: LotFigures }): ReactElement {
  const { sums, total, afterTotal } = farmerSums(useWords(), useBooks().overview, lot);
  return (
    <Stack gap="none">
      <FactRows bare facts={sums.map(sumAsFact)} />
      <KeyValueRow bare bold label={total.label} value={formatPaise(total.amount)} />
      <FactRows bare facts={afterTotal.map(sumAsFact)} />
    </Stack>
  );
}

interface LotSumsProps {
  lot: LotFigures;
  farmerName?: string | null;
  buyerAction?: (buyerId: string) => ReactNode;
}

/** What a lot comes to for the farmer, for each buyer and for the agent. It shows nothing until something is sold. */
export function LotSums({ lot, farmerName, buyerAction }: LotSumsProps): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const { overview } = useBooks();
  const { buyers, income, held } = workLot(lot);
  if (buyers.length === 0) return null;
  return (
    <Row wrap align="stretch">
      <Side title={farmerName || t('lots.farmer')}>
        <FarmerSums lot={lot} />
      </Side>
      {buyers.map(({ buyerId, parts, value, charges, total }) => (
        <Side key={buyerId} title={buyersInWords(overview, parts) || t('lots.buyer')} action={buyerAction?.(buyerId)}>
          <FactRows
            bare
            facts={[{ label: t('books.lot.value'), amount: value }, ...chargeSums(words, 1, charges)].map(sumAsFact)}
          />
          <KeyValueRow bare bold label={t('lots.buyerOwes')} value={formatPaise(total)} />
        </Side>
      ))}
      <Side title={t('lots.yours')}>
        <KeyValueRow bare bold tone="up" label={t('lots.income')} value={formatPaise(income)} />
        <KeyValueRow bare label={t('lots.held')} value={formatPaise(held)} />
      </Side>
    </Row>
  );
}

const styles = StyleSheet.create({ side: { flexGrow: 1, flexShrink: 1, flexBasis: 300 } });
