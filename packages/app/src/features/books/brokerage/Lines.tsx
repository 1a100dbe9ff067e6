import type { BillLine, BookRecord, BrokerageReceipt, Entry } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { Words } from '#i18n';
import type { Shown } from '../store/pages';
import type { BillInAccount, PartyBrokerage } from './reading';

import {
  billSums,
  brokerageBillKind,
  brokerageReceiptKind,
  entryKind,
  isKind,
  ledgerLines,
  paperNumber,
} from '@tarazu/domain/books';
import { joinFacts, useWords } from '#i18n';
import { useBooks } from '../hooks';
import { BookLine } from '../shared/Lines';
import { formatPaise } from '../shared/words';
import { lineInWords, openRecord } from '../views';
import { earnedOn } from './words';

/** Whether an entry or a bill is paid, or for a billed entry which bill it is on. */
export function standingInWords({ t }: Words, { bills, unpaid }: PartyBrokerage, id: string): string {
  const [bill, left] = [bills[id], unpaid[id]];
  if (bill) return t('books.entries.bill', { number: paperNumber(bill) });
  return left ? t('brokerage.unpaid', { amount: formatPaise(left) }) : t('brokerage.paid');
}

/** With `billed`, it gives the figures of that line of a bill. */
export function EarnedLine({
  account,
  entry,
  billed,
}: {
  account: PartyBrokerage;
  entry: Shown<Entry>;
  billed?: BillLine;
}): ReactElement {
  const words = useWords();
  const { format } = words;
  const { goods, details } = earnedOn(words, useBooks().overview.parties, account, entry);
  const sauda = account.saudas[entry.saudaId ?? ''];
  return (
    <BookLine
      title={sauda ? `${goods} ${format.quantity(billed?.quantity ?? sauda.quantity, sauda.unit)}` : goods}
      aside={format.recentDay(entry.date)}
      detail={details}
      amount={formatPaise((billed ?? entry).amount)}
      footnote={billed ? undefined : standingInWords(words, account, entry.id)}
      pending={entry.pending}
      voided={entry.voided}
      onPress={() => openRecord(entry)}
    />
  );
}

export function BillRow({ account, bill, named }: BillInAccount & { named?: boolean }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const number = t('books.entries.bill', { number: paperNumber(bill) });
  return (
    <BookLine
      title={named ? account.party.name : number}
      aside={format.recentDay(bill.date)}
      detail={joinFacts(named && number, t('brokerage.bill.saudas', { count: bill.lines.length }))}
      amount={formatPaise(billSums(bill).total)}
      footnote={standingInWords(words, account, bill.id)}
      pending={bill.pending}
      voided={bill.voided}
      onPress={() => openRecord(bill)}
    />
  );
}

function ReceiptLine({ receipt }: { receipt: Shown<BrokerageReceipt> }): ReactElement | null {
  const words = useWords();
  const [line] = ledgerLines(receipt.partyId, [receipt]);
  if (!line) return null;
  const { title, details } = lineInWords(words, line);
  return (
    <BookLine
      title={title}
      aside={words.format.recentDay(receipt.date)}
      detail={details}
      amount={formatPaise(line.amount)}
      amountTone={receipt.isRefund ? 'down' : 'up'}
      pending={receipt.pending}
      voided={receipt.voided}
      onPress={() => openRecord(receipt)}
    />
  );
}

export function AccountLine({
  account,
  record,
}: {
  account: PartyBrokerage;
  record: Shown<BookRecord>;
}): ReactElement | null {
  if (isKind(entryKind, record)) return <EarnedLine account={account} entry={record} />;
  if (isKind(brokerageBillKind, record)) return <BillRow account={account} bill={record} />;
  return isKind(brokerageReceiptKind, record) ? <ReceiptLine receipt={record} /> : null;
}
