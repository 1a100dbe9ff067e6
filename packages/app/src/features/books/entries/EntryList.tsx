import type { Entry } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { PeriodProps } from '#ui';

import { useMemo } from 'react';

import { ENTRY_TYPES, totalOf } from '@tarazu/domain/books';
import { toRupees } from '@tarazu/domain/money';
import { joinFacts, useT } from '#i18n';
import { EmptyState } from '#ui';
import { useBooks } from '../hooks';
import { DayBook } from '../shared/DayBook';
import { formatPaise } from '../shared/words';
import { partyOf, readEntries } from '../store/reading';
import { JournalLine } from './EntryLines';

export function EntryList(props: PeriodProps): ReactElement {
  const t = useT();
  const { parties } = useBooks().overview;

  const searchedText = useMemo(() => {
    const typeNames = new Map(ENTRY_TYPES.map((type) => [type, t(`books.types.${type}`)]));
    return ({ partyId, type, amount, billNumber, note, commodity }: Entry) =>
      [
        partyOf(parties, partyId)?.name,
        typeNames.get(type),
        toRupees(amount).toFixed(2),
        billNumber,
        note,
        commodity?.name,
        commodity?.nameHi,
      ].join(' ');
  }, [parties, t]);

  // What came in and went out is what a trader checks against the cash box at night.
  const dayTotal = (entries: Entry[]): string =>
    joinFacts(
      ...(['payment_in', 'payment_out'] as const).map((wanted) => {
        const total = totalOf(wanted, entries);
        return total > 0 && t(`books.entries.dayTotals.${wanted}`, { amount: formatPaise(total) });
      }),
    );

  return (
    <DayBook
      {...props}
      name="entries"
      read={readEntries}
      searchedText={searchedText}
      dayTotal={dayTotal}
      renderLine={(entry) => <JournalLine entry={entry} partyName={partyOf(parties, entry.partyId)?.name} />}
      empty={
        <EmptyState
          icon="notebook-pen"
          title={t(props.range.from ? 'books.entries.emptyTitle' : 'books.parties.noEntries')}
          message={t('books.entries.emptyMessage')}
        />
      }
    />
  );
}
