import type { Entry, Party, Sauda, SavedCharges, Totals } from '@tarazu/domain/books';
import type { Day, Month } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';

import { NO_SAVED_CHARGES } from '@tarazu/domain/books';
import { ZERO_PAISE } from '@tarazu/domain/money';

// The phone keeps its copy as a trader keeps paper books: a journal in the order written, a ledger for each party,
// and an overview in front. Opening Books reads only the overview, however many entries stand behind it.

/** Raise it when a page's shape changes: the copy is then fetched again. The unsent queue does not depend on it. */
export const COPY_VERSION = 2;

/** A record as the phone shows it. It is pending while a change to it has not reached the server. */
export type Shown<Record> = Record & { pending?: boolean };

/** What a party's ledger comes to. */
export interface Account {
  balance: Paise;
  brokerage: { due: Paise; received: Paise };
  latest?: { date: Day; number: number };
  /** The earliest due date that is not settled. */
  dueSince?: Day;
  pending?: boolean;
}

export const NEW_ACCOUNT: Account = { balance: ZERO_PAISE, brokerage: { due: ZERO_PAISE, received: ZERO_PAISE } };

export interface MonthIndex {
  totals: Totals;
  journal: number[];
  register: number[];
}

export interface Overview {
  parties: Record<string, Shown<Party>>;
  accounts: Record<string, Account>;
  months: Record<Month, MonthIndex>;
  charges: SavedCharges;
  lastEntryNumber: number;
  lastSaudaNumber: number;
}

export interface Progress {
  cursor?: string;
  /** When the copy last caught up with the server. Missing until it has once. */
  asOf?: number;
}

export interface Page<Content> {
  name: string;
  blank: Content;
}

export const OVERVIEW: Page<Overview> = {
  name: 'overview',
  blank: { parties: {}, accounts: {}, months: {}, charges: NO_SAVED_CHARGES, lastEntryNumber: 0, lastSaudaNumber: 0 },
};
export const PROGRESS: Page<Progress> = { name: 'progress', blank: {} };
/** The numbers of the entries that were ever linked to each trade. */
export const TRADE_LINKS: Page<Record<string, number[]>> = { name: 'trades', blank: {} };

/** Versions that this device saw give way to later ones. A restored server that holds one of them is behind. */
export const REPLACED_VERSIONS: Page<string[]> = { name: 'replaced', blank: [] };

/** Expenses that name no party share one ledger, under this id. */
export const NO_PARTY = 'none';

export const ledgerPage = (partyId: string): Page<Shown<Entry>[]> => ({ name: `ledger/${partyId}`, blank: [] });
export const journalPage = (index: number): Page<Shown<Entry>[]> => ({ name: `journal/${index}`, blank: [] });
export const registerPage = (index: number): Page<Shown<Sauda>[]> => ({ name: `register/${index}`, blank: [] });

const RECORDS_PER_PAGE = 200;

/** A record's number never changes, so neither does its page in the journal or the register. */
export function pageIndexOf(number: number): number {
  return Math.floor(number / RECORDS_PER_PAGE);
}

export interface Pages {
  read<Content>(page: Page<Content>): Promise<Content>;
}

/** Rewritten pages, laid over others that stay as they are. */
export class Draft implements Pages {
  readonly written: Map<string, unknown>;
  private readonly base: Pages;

  constructor(base: Pages = { read: async ({ blank }) => blank }) {
    this.base = base instanceof Draft ? base.base : base;
    this.written = new Map(base instanceof Draft ? base.written : []);
  }

  async read<Content>(page: Page<Content>): Promise<Content> {
    return (this.written.get(page.name) as Content | undefined) ?? this.base.read(page);
  }

  write<Content>(page: Page<Content>, content: Content): void {
    this.written.set(page.name, content);
  }
}
