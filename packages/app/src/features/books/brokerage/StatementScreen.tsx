import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { PartyBrokerage } from './reading';

import { useState } from 'react';

import { isInRange } from '@tarazu/domain/books';
import { ZERO_PAISE } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import { Button, IconButton, List, PeriodChip, Row, Screen, useShareFile } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { useStatement } from '../papers/useStatement';
import { Found } from '../shared/Found';
import { ListTools } from '../shared/Lines';
import { shareTable } from '../sharing/shareTable';
import { ledgerTable } from '../sharing/tables';
import { BrokerageTotals, NoBrokerage } from './BrokerageTotals';
import { AccountLine } from './Lines';
import { brokerageLedger, brokerageStatementPaper } from './papers';
import { readPartyBrokerage } from './reading';

function Statement({ account }: { account: PartyBrokerage }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { overview, role } = useBooks();
  const [range, setRange] = useState<DayRange>({});
  const { party, records, totals } = account;
  const partyId = party.id;
  const statement = useStatement(`due:${partyId}`, range, (wording) =>
    brokerageStatementPaper(wording, overview.parties, account, range, today()),
  );
  const exporting = useShareFile(() => {
    const ledger = brokerageLedger(words, overview.parties, account);
    return shareTable(
      'brokerage',
      ledgerTable(words, overview, { ...party, openingBalance: ZERO_PAISE }, ledger, range),
    );
  });

  const footer = (
    <Row align="stretch">
      <Button
        grow
        compact
        variant="secondary"
        icon="scroll-text"
        label={t('brokerage.bill.make')}
        onPress={() => router.open('BrokerageBilling', { partyId })}
      />
      <Button
        grow
        compact
        label={t('brokerage.receipt.add')}
        onPress={() => router.open('BrokerageReceiptForm', { partyId })}
      />
    </Row>
  );
  return (
    <Screen
      title={party.name}
      subtitle={t('books.brokerage.statement')}
      scroll={false}
      actions={<IconButton icon="file-spreadsheet" label={t('books.share.exportCsv')} onPress={exporting.mutate} />}
      footer={role !== 'reader' && footer}
    >
      <List
        items={records.filter(({ date }) => date && isInRange(date, range)).reverse()}
        keyOf={({ id }) => id}
        header={
          <>
            <BrokerageTotals {...totals} />
            <ListTools>
              <Row grow>
                <PeriodChip range={range} onRangeChange={setRange} />
              </Row>
              <Button
                compact
                variant="secondary"
                icon="printer"
                label={t('books.parties.statement')}
                onPress={statement.show}
              />
            </ListTools>
          </>
        }
        empty={<NoBrokerage />}
        renderItem={(record) => <AccountLine account={account} record={record} />}
      />
      {statement.sheet}
    </Screen>
  );
}

export default function StatementScreen({ params: { partyId } }: ScreenProps<'BrokerageStatement'>): ReactElement {
  const query = useBooksQuery(['brokerage', partyId], (pages) => readPartyBrokerage(pages, partyId));
  return <Found query={query}>{(account) => <Statement account={account} />}</Found>;
}
