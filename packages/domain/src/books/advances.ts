import type { Day } from '#days';
import type { BookRecord } from './engine/records';
import type { InterestTerms, InterestWorking } from './interest';
import type { Party } from './parties';

import { ofKind } from './engine/kind';
import { postingsOf } from './engine/rulebook';
import { interestKind, interestOn } from './interest';
import { lotKind } from './lots/kinds';

/**
 * The interest that a party has run up since it was last charged or waived. `records` are all of the party's.
 * An opening balance has no date, so it counts from `from`, or else from the party's first entry.
 */
export function proposeInterest(
  { id, openingBalance }: Pick<Party, 'id' | 'openingBalance'>,
  records: readonly BookRecord[],
  terms: InterestTerms,
  { from, to }: { from?: Day | null; to: Day },
): InterestWorking {
  const postings = records.flatMap(postingsOf).filter(({ account, date }) => date && account === `party:${id}`);
  const charged = [
    ...postings.filter(({ type }) => type === 'interest'),
    ...ofKind(interestKind, records).filter(({ voided }) => !voided),
    ...ofKind(lotKind, records).filter(({ voided, farmerId, interest }) => !voided && farmerId === id && interest),
  ];
  const [firstDay = to] = [from ?? to, ...[...postings, ...charged].map(({ date }) => date)].sort();
  const since = [from ?? '', ...charged.map(({ date }) => date)].sort().at(-1);
  const opening = { date: firstDay, amount: openingBalance, type: 'opening' };
  return interestOn([opening, ...postings], terms, { from: since, to });
}
