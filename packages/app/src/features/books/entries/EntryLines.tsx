import type { Entry } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { Tone } from '#ui';
import type { Shown } from '../store/pages';
import type { ShownLine } from '../store/reading';

import { memo } from 'react';
import { isEqual } from 'es-toolkit';

import { isPaymentType } from '@tarazu/domain/books';
import { absPaise } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { today } from '#state';
import { Badge } from '#ui';
import { BookLine, DueBadge } from '../shared/Lines';
import { entryDetails, formatPaise, standingOf } from '../shared/words';
import { lineInWords, openRecord } from '../views';

// Lines are worked out afresh after each change, so they are compared by value.

/** As on the Gave and Got buttons. */
const PAYMENT_TONES: Record<string, Tone> = { payment_out: 'down', payment_in: 'up' };

interface LedgerLineProps {
  line: ShownLine & { balance: Paise };
  /** Only while the entry is not settled. */
  dueDate: Day | undefined;
}

/** A line of a party's ledger, coloured by what it does to the balance, with the balance after it. */
export const LedgerLine = memo(function LedgerLine({ line, dueDate }: LedgerLineProps) {
  const words = useWords();
  const { t, format } = words;
  const { record, sign, amount, balance } = line;
  const { title, details } = lineInWords(words, line);
  return (
    <BookLine
      title={isPaymentType(line.type) ? t(`books.parties.ways.${line.type}`) : title}
      aside={format.recentDay(line.date)}
      detail={details}
      badge={
        line.date > today() ? (
          <Badge hue="warning" label={t('dues.postDated')} />
        ) : (
          dueDate && <DueBadge dueDate={dueDate} />
        )
      }
      amount={formatPaise(amount)}
      amountTone={sign === 0 ? 'muted' : PAYMENT_TONES[line.type]}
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
