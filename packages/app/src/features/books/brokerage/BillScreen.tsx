import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { BillInAccount } from './reading';

import { compact } from 'es-toolkit';

import { brokerageBillKind, paperNumber, voiding } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { router } from '#state';
import { Button, IconButton, KeyValueRow, List, Notice, Row, Screen, useAction } from '#ui';
import { useBooks, useBooksQuery, useRecord } from '../hooks';
import { PaperButton } from '../papers/PaperButton';
import { Found } from '../shared/Found';
import { FactRows, LinesHeading } from '../shared/Lines';
import { formatPaise } from '../shared/words';
import { findRecord } from '../store/reading';
import { EarnedLine } from './Lines';
import { billPaper } from './papers';
import { withAccounts } from './reading';
import { brokerageBillView } from './views';

function BillDetail({ bill, account }: BillInAccount): ReactElement {
  const words = useWords();
  const { t } = words;
  const record = useRecord();
  const { overview, role } = useBooks();
  const { id, partyId, lines, voided } = bill;
  const mayChange = role !== 'reader' && !voided;
  const left = account.unpaid[id];
  const makeVoid = useAction({
    ask: () => ({
      title: t('brokerage.bill.voidTitle'),
      message: t('brokerage.bill.voidMessage'),
      confirmLabel: t('brokerage.bill.void'),
      danger: true,
    }),
    run: () => record(voiding(brokerageBillKind, bill)),
  });

  const header = (
    <>
      {voided && <Notice inset kind="warning" icon="ban" message={t('books.entries.isVoid')} />}
      <FactRows facts={brokerageBillView.facts(words, overview, { ...bill, voided: false })} />
      {!voided && (
        <KeyValueRow bold label={t('brokerage.bill.left')} value={left ? formatPaise(left) : t('brokerage.paid')} />
      )}
      <LinesHeading title={t('brokerage.bill.saudas', { count: lines.length })} />
    </>
  );
  return (
    <Screen
      title={t('books.entries.bill', { number: paperNumber(bill) })}
      subtitle={bill.pending ? t('books.status.pending') : undefined}
      scroll={false}
      actions={mayChange && <IconButton icon="trash-2" label={t('brokerage.bill.void')} onPress={makeVoid.mutate} />}
      footer={
        <Row align="stretch">
          <PaperButton
            grow
            compact
            label={t('brokerage.bill.print')}
            describe={(wording) => billPaper(wording, overview.parties, { bill, account })}
          />
          {mayChange && !!left && (
            <Button
              grow
              compact
              label={t('brokerage.receipt.add')}
              onPress={() => router.open('BrokerageReceiptForm', { partyId, billId: id })}
            />
          )}
        </Row>
      }
    >
      <List
        items={lines}
        keyOf={({ entryId }) => entryId}
        header={header}
        renderItem={(line) => {
          const entry = account.entries[line.entryId];
          return entry ? <EarnedLine account={account} entry={entry} billed={line} /> : null;
        }}
      />
    </Screen>
  );
}

export default function BillScreen({ params: { id = '' } }: ScreenProps<'BrokerageBill'>): ReactElement {
  const query = useBooksQuery(['brokerageBill', id], async (pages) => {
    const [found] = await withAccounts(pages, compact([await findRecord(pages, brokerageBillKind, id)]));
    return found ?? null;
  });
  return <Found query={query}>{(found) => <BillDetail {...found} />}</Found>;
}
