import type { Ageing, Due } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { Account, Pages } from '../store/pages';
import type { ShownLine } from '../store/reading';

import { ageingOf, asOf, compareDues, isInRange, unsettledDues } from '@tarazu/domain/books';
import { addDays } from '@tarazu/domain/days';
import { subtractPaise, sumPaise } from '@tarazu/domain/money';
import { OVERVIEW } from '../store/pages';
import { readLedger } from '../store/reading';

export type PartyDue = Due & { partyId: string };

const DAYS_IN_WEEK = 7;

/** The overview counts every line, so for such a party it cannot speak for today. */
export const hasPostDated = ({ latest }: Account, today: Day): boolean => !!latest && latest.date > today;

async function readLedgers(
  pages: Pages,
  isWanted: (account: Account) => boolean,
): Promise<{ partyId: string; balance: Paise; ledger: ShownLine[] }[]> {
  const wanted = Object.entries((await pages.read(OVERVIEW)).accounts).filter(([, account]) => isWanted(account));
  return Promise.all(
    wanted.map(async ([partyId, { balance }]) => ({ partyId, balance, ledger: await readLedger(pages, partyId) })),
  );
}

async function readDues(pages: Pages, today: Day, days: { from?: Day; to: Day }): Promise<PartyDue[]> {
  const ledgers = await readLedgers(
    pages,
    (account) => hasPostDated(account, today) || (!!account.dueSince && account.dueSince <= days.to),
  );
  return ledgers
    .flatMap(({ partyId, balance, ledger }) =>
      unsettledDues(balance, ledger, today).map((due) => ({ ...due, partyId })),
    )
    .filter(({ dueDate }) => isInRange(dueDate, days))
    .sort(compareDues);
}

/** Longest overdue first. */
export function readOverdue(pages: Pages, today: Day): Promise<PartyDue[]> {
  return readDues(pages, today, { to: addDays(today, -1) });
}

export function readDueThisWeek(pages: Pages, today: Day): Promise<PartyDue[]> {
  return readDues(pages, today, { from: today, to: addDays(today, DAYS_IN_WEEK - 1) });
}

export interface PartyAgeing {
  partyId: string;
  balance: Paise;
  ageing: Ageing;
}

/** Every party with a balance today, the largest first. */
export async function readAgeing(pages: Pages, today: Day): Promise<PartyAgeing[]> {
  const ledgers = await readLedgers(pages, (account) => account.balance !== 0 || hasPostDated(account, today));
  return ledgers
    .map(({ partyId, balance, ledger }) => {
      const ageing = ageingOf(balance, ledger, today);
      return { partyId, ageing, balance: sumPaise(Object.values(ageing)) };
    })
    .filter(({ balance }) => balance !== 0)
    .sort((a, b) => Math.abs(b.balance) - Math.abs(a.balance));
}

export interface PostDated {
  amount: Paise;
  /** As of today. */
  dueSince?: Day;
}

/** By party, for those that have something dated after today. */
export async function readPostDated(pages: Pages, today: Day): Promise<Record<string, PostDated>> {
  const ledgers = await readLedgers(pages, (account) => hasPostDated(account, today));
  return Object.fromEntries(
    ledgers.map(({ partyId, balance, ledger }) => {
      const amount = subtractPaise(balance, asOf(today, balance, ledger).balance);
      return [partyId, { amount, dueSince: unsettledDues(balance, ledger, today)[0]?.dueDate }];
    }),
  );
}
