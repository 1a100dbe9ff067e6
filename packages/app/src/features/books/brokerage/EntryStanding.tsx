import type { Entry } from '@tarazu/domain/books';
import type { ReactElement } from 'react';

import { acting, holdsOwnReceipt, markReceived } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { router } from '#state';
import { Button, ListRow, useAction } from '#ui';
import { useBooks, useBooksQuery, useRecord } from '../hooks';
import { openRecord } from '../views';
import { standingInWords } from './Lines';
import { readPartyBrokerage } from './reading';

/** Whether one brokerage entry is billed or paid, with the way to collect it. */
export function EntryStanding({ entry, label }: { entry: Entry; label: string }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const record = useRecord();
  const { role } = useBooks();
  const { id, receivedOn } = entry;
  const { data: account } = useBooksQuery(['brokerage', entry.partyId], (pages) =>
    readPartyBrokerage(pages, entry.partyId),
  );
  const unmark = useAction({
    ask: () => ({ title: t('brokerage.unmarkTitle'), confirmLabel: t('books.brokerage.notReceived'), danger: true }),
    run: () => record(acting(markReceived, { entryIds: [id], receivedOn: null })),
  });
  if (!account) return <ListRow title={label} />;

  const [partyId, bill] = [account.party.id, account.bills[id]];
  const action = holdsOwnReceipt(entry)
    ? { label: t('brokerage.unmark'), onPress: unmark.mutate }
    : !!account.unpaid[id] && {
        label: t('books.parties.got'),
        onPress: () => router.open('BrokerageReceiptForm', { partyId, billId: id }),
      };
  return (
    <ListRow
      title={label}
      subtitle={
        receivedOn
          ? t('books.brokerage.receivedOn', { date: format.day(receivedOn) })
          : standingInWords(words, account, id)
      }
      action={role !== 'reader' && action && <Button compact variant="secondary" {...action} />}
      onPress={() => (bill ? openRecord(bill) : router.open('BrokerageStatement', { partyId }))}
    />
  );
}
