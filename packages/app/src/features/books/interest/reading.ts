import type { BookRecord, InterestTerms, Party } from '@tarazu/domain/books';
import type { Day } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';
import type { Overview, Pages } from '../store/pages';

import { sortBy } from 'es-toolkit';

import {
  asOf,
  compareByDate,
  interestKind,
  interestTermsKind,
  ledgerLines,
  ofKind,
  openBills,
  proposeInterest,
} from '@tarazu/domain/books';
import { hasPostDated } from '../dues/reading';
import { NEW_ACCOUNT, OVERVIEW } from '../store/pages';
import { listParties, settingOf } from '../store/reading';
import { readOfParty } from '../store/shelf';

/** Those on which the party was last charged, or else the book's usual ones. */
export function termsFor(overview: Overview, records: BookRecord[]): InterestTerms | undefined {
  const charged = ofKind(interestKind, records).filter(({ voided }) => !voided);
  return charged.sort(compareByDate).at(-1)?.terms ?? settingOf(overview, interestTermsKind);
}

export interface Advance {
  party: Party;
  balance: Paise;
  since: Day;
  /** Run up and not yet charged. It is missing until there is a rate. */
  interest?: Paise;
}

/** The parties that still owe money which was paid out to them, the longest owing first. */
export async function readAdvances(pages: Pages, today: Day): Promise<Advance[]> {
  const overview = await pages.read(OVERVIEW);
  const advances = await Promise.all(
    listParties(overview.parties).map(async (party): Promise<Advance[]> => {
      const account = overview.accounts[party.id] ?? NEW_ACCOUNT;
      if (account.balance <= 0 && !hasPostDated(account, today)) return [];
      const records = await readOfParty(pages, party.id);
      const { balance, ledger } = asOf(today, account.balance, ledgerLines(party.id, records));
      const oldest = openBills(balance, ledger).find(({ line }) => line.type === 'payment_out');
      if (!oldest) return [];
      const terms = termsFor(overview, records);
      const interest = terms && proposeInterest(party, records, terms, { to: today }).amount;
      return [{ party, balance, since: oldest.line.date, interest }];
    }),
  );
  return sortBy(advances.flat(), ['since']);
}
