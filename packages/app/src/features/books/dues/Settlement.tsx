import type { Entry, Party } from '@tarazu/domain/books';
import type { ReactElement } from 'react';

import { asOf, balanceAfter, entryKind, isGoodsType, isKind, openBills } from '@tarazu/domain/books';
import { absPaise, toRupees } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import { KeyValueRow, ListRow, Section } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { BookLine } from '../shared/Lines';
import { formatPaise } from '../shared/words';
import { readLedger } from '../store/reading';
import { lineInWords, openRecord } from '../views';

/** What is left to pay of a bill, and the payments or bills that an entry is tied to. */
export function Settlement({ entry, party }: { entry: Entry; party: Party }): ReactElement | null {
  const words = useWords();
  const { t, format } = words;
  const { role } = useBooks();
  const { data: ledger } = useBooksQuery(['ledger', party.id], (pages) => readLedger(pages, party.id));
  if (!ledger) return null;

  const isBill = isGoodsType(entry.type);
  const now = asOf(today(), balanceAfter(party.openingBalance, ledger), ledger);
  const open = openBills(now.balance, now.ledger).find(({ line }) => line.record.id === entry.id);
  const unpaid = entry.date > today() ? entry.amount : open && absPaise(open.unpaid);
  const tied = ledger.filter(
    ({ record, effect }) =>
      effect !== 0 &&
      (entry.billIds?.includes(record.id) || (isKind(entryKind, record) && record.billIds?.includes(entry.id))),
  );

  return (
    <>
      {isBill && (
        <KeyValueRow bold label={t('dues.unpaid')} value={unpaid ? formatPaise(unpaid) : t('books.balance.settled')} />
      )}
      {isBill && !!unpaid && role !== 'reader' && (
        <ListRow
          icon="plus"
          tone="accent"
          title={t('dues.pay')}
          onPress={() =>
            router.open('EntryForm', {
              partyId: party.id,
              type: entry.type === 'sale' ? 'payment_in' : 'payment_out',
              amount: String(toRupees(unpaid)),
              billId: entry.id,
            })
          }
        />
      )}
      {tied.length > 0 && (
        <Section title={t(isBill ? 'dues.payments' : 'dues.bills')}>
          {tied.map((line) => {
            const { title, details } = lineInWords(words, line);
            return (
              <BookLine
                key={line.key}
                title={title}
                aside={format.recentDay(line.date)}
                detail={details}
                amount={formatPaise(line.amount)}
                onPress={() => openRecord(line.record)}
              />
            );
          })}
        </Section>
      )}
    </>
  );
}
