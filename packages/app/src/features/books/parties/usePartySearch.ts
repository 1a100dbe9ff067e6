import type { Party } from '@tarazu/domain/books';
import type { Account, Shown } from '../store/pages';

import { useMemo } from 'react';
import { union } from 'es-toolkit';

import { compareByDate } from '@tarazu/domain/books';
import { readTypedNumber } from '@tarazu/domain/input';
import { absPaise, toRupees } from '@tarazu/domain/money';
import { createSearch } from '@tarazu/domain/search';
import { useBooks } from '../hooks';
import { NEW_ACCOUNT } from '../store/pages';
import { listParties } from '../store/reading';

export interface PartyAccount {
  party: Shown<Party>;
  account: Account;
}

const NEVER = { date: '', number: 0 };

export function compareNames(a: PartyAccount, b: PartyAccount): number {
  return a.party.name.toLowerCase() < b.party.name.toLowerCase() ? -1 : 1;
}

/** Finds parties by name, phone, village or balance, in either script. With no text it gives them all, the latest dealt with first. */
export function usePartySearch(): (text: string) => PartyAccount[] {
  const { parties, accounts } = useBooks().overview;
  return useMemo(() => {
    const all = listParties(parties)
      .map((party) => ({ party, account: accounts[party.id] ?? NEW_ACCOUNT }))
      .sort((a, b) => compareByDate(b.account.latest ?? NEVER, a.account.latest ?? NEVER) || compareNames(a, b));
    const search = createSearch(all, ({ party }) => [party.name, party.phone, party.village]);
    return (text) => {
      const typed = readTypedNumber(text);
      const owing =
        'value' in typed ? all.filter(({ account }) => toRupees(absPaise(account.balance)) === typed.value) : [];
      return owing.length > 0 ? union(owing, search(text)) : search(text);
    };
  }, [parties, accounts]);
}
