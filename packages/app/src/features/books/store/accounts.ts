import type { BookRecord, Party } from '@tarazu/domain/books';
import type { Account, Shown } from './pages';

import { balanceAfter, brokerageTotals, ledgerLines, unsettledDues } from '@tarazu/domain/books';

/** Worked out whenever a party's ledger changes, so that the list of parties reads no ledger. */
export function accountOf(
  { id, openingBalance }: Pick<Party, 'id' | 'openingBalance'>,
  records: Shown<BookRecord>[],
): Account {
  const lines = ledgerLines(id, records);
  const balance = balanceAfter(openingBalance, lines);
  const latest = lines.filter(({ record }) => !record.voided).at(-1);
  return {
    balance,
    brokerage: brokerageTotals(id, records),
    latest: latest && { date: latest.date, number: latest.number },
    dueSince: unsettledDues(balance, lines)[0]?.dueDate,
    pending: records.find(({ pending }) => pending)?.pending,
  };
}
