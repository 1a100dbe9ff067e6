import type { Entry } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Shown } from '../store/pages';

import { entryKind } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { useTrade } from '#queries/trades';
import { router } from '#state';
import { Divider, ListRow, Notice, Row, Screen, Stat } from '#ui';
import { EntryStanding } from '../brokerage/EntryStanding';
import { CancelledDealNotice } from '../deals/CancelledDealNotice';
import { Settlement } from '../dues/Settlement';
import { useBooks, useBooksQuery } from '../hooks';
import { entryPaper } from '../papers/entryPaper';
import { PaperButton } from '../papers/PaperButton';
import { Found } from '../shared/Found';
import { History } from '../shared/History';
import { FactRows, PendingBadge } from '../shared/Lines';
import { RecordActions } from '../shared/RecordActions';
import { formatPaise } from '../shared/words';
import { findRecord, partyOf } from '../store/reading';
import { entryView } from './views';

function IfDealCancelled({ tradeId }: { tradeId: string }): ReactElement | undefined {
  const { data: trade } = useTrade(tradeId);
  return trade && <CancelledDealNotice trade={trade} />;
}

function EntryDetail({ entry }: { entry: Shown<Entry> }): ReactElement {
  const words = useWords();
  const { t } = words;
  const { overview } = useBooks();
  const { parties } = overview;
  const { id, partyId, tradeId, voided } = entry;
  const party = partyOf(parties, partyId);
  const type = t(`books.types.${entry.type}`);
  const inHeading = [
    t('books.status.label'),
    t('books.parties.title'),
    t('books.entries.type'),
    t('books.entries.amount'),
  ];

  return (
    <Screen
      title={type}
      actions={
        <RecordActions
          texts="books.entries"
          kind={entryKind}
          record={entry}
          onEdit={() => router.open('EntryForm', { entryId: id })}
        />
      }
      footer={
        <PaperButton
          label={t(entry.type === 'payment_in' ? 'papers.receipt.payment_in.title' : 'papers.sheet.open')}
          describe={(wording) => entryPaper(wording, overview, entry)}
        />
      }
    >
      {voided && <Notice inset kind="warning" icon="ban" message={t('books.entries.isVoid')} />}
      {!!tradeId && !voided && <IfDealCancelled tradeId={tradeId} />}
      <Row padded align="flex-start">
        <Stat
          grow
          size="large"
          label={party?.name ?? type}
          value={formatPaise(entry.amount)}
          tone={voided ? 'muted' : undefined}
        />
        {entry.pending && <PendingBadge />}
      </Row>
      <Divider />
      <FactRows facts={entryView.facts(words, overview, entry).filter(([label]) => !inHeading.includes(label))} />
      {entry.type === 'brokerage' && !voided && <EntryStanding entry={entry} label={t('books.brokerage.title')} />}
      {!!tradeId && (
        <ListRow
          icon="link"
          title={t('books.entries.openTrade')}
          onPress={() => router.open('TradeDetail', { tradeId })}
        />
      )}
      {party && !voided && <Settlement entry={entry} party={party} />}
      <History record={entry} />
    </Screen>
  );
}

export default function EntryScreen({ params: { entryId } }: ScreenProps<'Entry'>): ReactElement {
  const query = useBooksQuery(
    ['entry', entryId],
    async (pages) => (await findRecord(pages, entryKind, entryId)) ?? null,
  );
  return <Found query={query}>{(entry) => <EntryDetail entry={entry} />}</Found>;
}
