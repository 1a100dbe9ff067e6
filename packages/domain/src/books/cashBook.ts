import type { DayRange } from '#days';
import type { Line } from './balances';
import type { AccountKey } from './engine/postings';
import type { BookRecord } from './engine/records';

import { absPaise, ZERO_PAISE } from '#money';
import { isInRange, readAccount } from './engine/postings';
import { compareByDate } from './engine/records';
import { postingsOf } from './engine/rulebook';

export type PostedLine<Source extends BookRecord = BookRecord> = Line<Source> & { account: AccountKey };

const closesDay = ({ type }: Line): number => Number(type === 'day_close');

/** A line for each posting of the range, in the order of a day book. */
export function postedLines<Source extends BookRecord>(
  records: readonly Source[],
  range: DayRange,
): PostedLine<Source>[] {
  return records
    .flatMap((record) =>
      postingsOf(record).map(({ amount, ...posting }, index): PostedLine<Source> => ({
        ...posting,
        key: `${record.id}/${index}`,
        record,
        partyId: posting.account.startsWith('party:') ? readAccount(posting.account).recordId : undefined,
        number: record.number,
        sign: amount > 0 ? 1 : -1,
        amount: absPaise(amount),
        effect: amount,
        dueBeside: ZERO_PAISE,
      })),
    )
    .filter(({ date }) => date && isInRange(date, range))
    .sort((a, b) => (a.date === b.date && closesDay(a) - closesDay(b)) || compareByDate(a, b));
}
