import type { BrokerageReceipt } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Shown } from '../store/pages';

import { brokerageReceiptKind, paperNumber } from '@tarazu/domain/books';
import { joinFacts, useWords } from '#i18n';
import { router } from '#state';
import { Notice, Screen } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { PaperButton } from '../papers/PaperButton';
import { Found } from '../shared/Found';
import { History } from '../shared/History';
import { FactRows } from '../shared/Lines';
import { RecordActions } from '../shared/RecordActions';
import { findRecord } from '../store/reading';
import { receiptPaper } from './papers';
import { brokerageReceiptView } from './views';

function ReceiptDetail({ receipt }: { receipt: Shown<BrokerageReceipt> }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { overview } = useBooks();
  const edit = (): void => router.open('BrokerageReceiptForm', { id: receipt.id });
  return (
    <Screen
      subtitle={joinFacts(paperNumber(receipt), receipt.pending && t('books.status.pending'))}
      actions={<RecordActions texts="books.entries" kind={brokerageReceiptKind} record={receipt} onEdit={edit} />}
      footer={
        <PaperButton
          label={t('brokerage.receipt.title')}
          describe={(wording) => receiptPaper(wording, overview.parties, receipt)}
        />
      }
    >
      {receipt.voided && <Notice inset kind="warning" icon="ban" message={t('books.entries.isVoid')} />}
      <FactRows facts={brokerageReceiptView.facts(words, overview, { ...receipt, voided: false })} />
      <History record={receipt} />
    </Screen>
  );
}

export default function ReceiptScreen({ params: { id = '' } }: ScreenProps<'BrokerageReceipt'>): ReactElement {
  const query = useBooksQuery(
    ['brokerageReceipt', id],
    async (pages) => (await findRecord(pages, brokerageReceiptKind, id)) ?? null,
  );
  return <Found query={query}>{(receipt) => <ReceiptDetail receipt={receipt} />}</Found>;
}
