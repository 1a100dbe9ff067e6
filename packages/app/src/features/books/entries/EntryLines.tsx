import type { Entry } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { Shown } from '../store/pages';
import type { ShownLine } from '../store/reading';

import { memo } from 'react';
import { isEqual } from 'es-toolkit';

import { formatRupeeChange } from '@tarazu/domain/format';
import { absPaise, signedPaise, toRupees } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { BookLine, DueBadge } from '../shared/Lines';
import { entryDetails, formatPaise, standingOf } from '../shared/words';
import { lineInWords, openRecord } from '../views';

// Lines are worked out afresh after each change, so they are compared by value.

interface LedgerLineProps {
  line: ShownLine & { balance: Paise };
  /** Only while the entry is not settled. */
  dueDate: Day | undefined;
}

/** A line of a party's ledger, signed by what it does to the balance, with the balance after it. */
export const LedgerLine = memo(function LedgerLine({ line, dueDate }: LedgerLineProps) {
  const words = useWords();
  const { t, format } = words;
  const { record, sign, amount, balance } = line;
  const { title, details } = lineInWords(words, line);
  return (
    <BookLine
      title={title}
      aside={format.recentDay(line.date)}
      detail={details}
      badge={dueDate && <DueBadge dueDate={dueDate} />}
      amount={sign === 0 ? formatPaise(amount) : formatRupeeChange(toRupees(signedPaise(sign, amount)))}
      amountTone={sign === 0 ? 'muted' : undefined}
      footnote={
        sign === 0
          ? undefined
          : t(`books.balance.${standingOf(balance)}After`, { amount: formatPaise(absPaise(balance)) })
      }
      pending={record.pending}
      voided={record.voided}
      onPress={() => openRecord(record)}
    />
  );
}, isEqual);

const INCOMING: Entry['type'][] = ['sale', 'payment_in', 'brokerage'];

/** An entry among those of all parties. */
export const JournalLine = memo(function JournalLine({
  entry,
  partyName,
}: {
  entry: Shown<Entry>;
  partyName?: string;
}) {
  const words = useWords();
  const type = words.t(`books.types.${entry.type}`);
  return (
    <BookLine
      title={partyName ?? type}
      detail={entryDetails(words, entry)}
      amount={formatPaise(entry.amount)}
      amountTone={INCOMING.includes(entry.type) ? 'up' : 'down'}
      footnote={type}
      pending={entry.pending}
      voided={entry.voided}
      onPress={() => openRecord(entry)}
    />
  );
}, isEqual);
