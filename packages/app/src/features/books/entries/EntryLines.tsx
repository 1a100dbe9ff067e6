import type { Entry } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { Shown } from '../store/pages';

import { memo } from 'react';
import { isEqual } from 'es-toolkit';

import { BALANCE_SIGN } from '@tarazu/domain/books';
import { formatRupeeChange } from '@tarazu/domain/format';
import { absPaise, signedPaise, toRupees } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router } from '#state';
import { BookLine, DueBadge } from '../shared/Lines';
import { entryDetails, formatPaise, standingOf } from '../shared/words';

export function openEntry({ id, partyId, saudaId }: Entry): void {
  if (saudaId) router.open('Sauda', { saudaId });
  else router.open('Entry', { entryId: id, partyId: partyId ?? undefined });
}

// Pages are parsed afresh after each change, so lines are compared by value.

interface LedgerLineProps {
  entry: Shown<Entry>;
  balance: Paise;
  /** Only while the entry is not settled. */
  dueDate: Day | undefined;
}

/** An entry in its party's ledger, signed by what it does to the balance, with the balance after it. */
export const LedgerLine = memo(function LedgerLine({ entry, balance, dueDate }: LedgerLineProps) {
  const words = useWords();
  const { t, format } = words;
  const sign = BALANCE_SIGN[entry.type];
  return (
    <BookLine
      title={t(`books.types.${entry.type}`)}
      aside={format.recentDay(entry.date)}
      detail={entryDetails(words, entry)}
      badge={dueDate && <DueBadge dueDate={dueDate} />}
      amount={sign === 0 ? formatPaise(entry.amount) : formatRupeeChange(toRupees(signedPaise(sign, entry.amount)))}
      amountTone={sign === 0 ? 'muted' : undefined}
      footnote={
        sign === 0
          ? undefined
          : t(`books.balance.${standingOf(balance)}After`, { amount: formatPaise(absPaise(balance)) })
      }
      pending={entry.pending}
      voided={entry.voided}
      onPress={() => openEntry(entry)}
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
      onPress={() => openEntry(entry)}
    />
  );
}, isEqual);
