import type { BookRecord, BrokerageBill, Entry, Party, Sauda } from '@tarazu/domain/books';
import type { Paise } from '@tarazu/domain/money';
import type { Account, Pages, Shown } from '../store/pages';

import { keyBy, sortBy } from 'es-toolkit';

import {
  billsByEntry,
  brokerageBillKind,
  brokerageReceiptKind,
  compareByDate,
  entryKind,
  ofKind,
  saudaKind,
  unpaidBrokerage,
} from '@tarazu/domain/books';
import { NEW_ACCOUNT, OVERVIEW } from '../store/pages';
import { partyOf } from '../store/reading';
import { readOfParty } from '../store/shelf';

/** All that the books hold of one party's brokerage. */
export interface PartyBrokerage {
  party: Party;
  totals: Account['brokerage'];
  /** Its entries, bills and receipts, oldest first. */
  records: Shown<BookRecord>[];
  entries: Record<string, Entry>;
  saudas: Record<string, Sauda>;
  /** By the id of an entry on it. */
  bills: Record<string, BrokerageBill>;
  /** By the id of a bill, or of an entry that is on none. */
  unpaid: Record<string, Paise>;
}

export async function readPartyBrokerage(pages: Pages, partyId?: string | null): Promise<PartyBrokerage | null> {
  const { parties, accounts } = await pages.read(OVERVIEW);
  const party = partyOf(parties, partyId);
  if (!party) return null;
  const all = await readOfParty(pages, party.id);
  const entries = ofKind(entryKind, all).filter(({ type }) => type === 'brokerage');
  const bills = ofKind(brokerageBillKind, all);
  const records = [entries, bills, ofKind(brokerageReceiptKind, all)].flatMap((some: Shown<BookRecord>[]) =>
    some.sort(compareByDate),
  );
  return {
    party,
    totals: (accounts[party.id] ?? NEW_ACCOUNT).brokerage,
    records: sortBy(records, ['date']),
    entries: keyBy(entries, ({ id }) => id),
    saudas: keyBy(ofKind(saudaKind, all), ({ id }) => id),
    bills: Object.fromEntries(billsByEntry(bills)),
    unpaid: unpaidBrokerage(all),
  };
}

export interface BillInAccount {
  bill: Shown<BrokerageBill>;
  account: PartyBrokerage;
}

export async function withAccounts(pages: Pages, bills: Shown<BrokerageBill>[]): Promise<BillInAccount[]> {
  const accounts: Record<string, PartyBrokerage | null> = {};
  const found: BillInAccount[] = [];
  for (const bill of bills) {
    const account = (accounts[bill.partyId] ??= await readPartyBrokerage(pages, bill.partyId));
    if (account) found.push({ bill, account });
  }
  return found;
}
