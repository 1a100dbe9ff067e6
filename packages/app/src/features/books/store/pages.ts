import type { Balances, BookRecord, BookRole, Movements, Party } from '@tarazu/domain/books';
import type { Day, Month } from '@tarazu/domain/days';
import type { Paise } from '@tarazu/domain/money';

import { partyKind, RULEBOOK } from '@tarazu/domain/books';
import { ZERO_PAISE } from '@tarazu/domain/money';

// The phone keeps its copy as a trader keeps paper books: journals in the order written, a ledger for each party,
// and an overview in front. Opening Books reads only the overview, however many entries stand behind it.

/** Raise it when a page's shape changes: the copy is then fetched again. The unsent queue does not depend on it. */
export const COPY_VERSION = 2;

export const RECORDS_PER_PAGE = 200;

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

type ById<Held> = Record<string, Shown<Held>>;

export interface Overview {
  /** The rules by which the copy was filed. Under others it is filed again, with no need of a network. */
  rulebook: string;
  parties: ById<Party>;
  /** The records of the other resident kinds, by kind. */
  residents: Record<string, ById<BookRecord>>;
  accounts: Record<string, Account>;
  /** With every posting counted, whatever its date. */
  balances: Balances;
  /** Every month that has a record. */
  months: Record<Month, Movements>;
  /** By kind. */
  lastNumbers: Record<string, number>;
  /** The names of all journal pages. */
  journals: string[];
  /** How many pages each party's ledger has. */
  ledgers: Record<string, number>;
}

export function residentsById(overview: Overview, kind: string): ById<BookRecord> {
  return kind === partyKind.name ? overview.parties : (overview.residents[kind] ?? {});
}

export interface Progress {
  cursor?: string;
  /** When the copy last caught up with the server. Missing until it has once. */
  asOf?: number;
  role?: BookRole;
}

export interface Page<Content> {
  name: string;
  blank: Content;
}

export const OVERVIEW: Page<Overview> = {
  name: 'overview',
  blank: {
    rulebook: RULEBOOK,
    parties: {},
    residents: {},
    accounts: {},
    balances: {},
    months: {},
    lastNumbers: {},
    journals: [],
    ledgers: {},
  },
};
export const PROGRESS: Page<Progress> = { name: 'progress', blank: {} };

export type RecordPage = Page<Shown<BookRecord>[]>;

/** A record's number never changes, so neither does its page. Kinds that this release does not know have pages too. */
export const journalName = ({ kind, number }: BookRecord): string => `${kind}/${Math.floor(number / RECORDS_PER_PAGE)}`;
export const journalPage = (name: string): RecordPage => ({ name: `journal/${name}`, blank: [] });
export const ledgerPage = (partyId: string, index: number): RecordPage => ({
  name: `ledger/${partyId}/${index}`,
  blank: [],
});

/** Lists the journal pages on which something has ever stood. A reader checks what it finds there. */
export type IndexPage = Page<Record<string, string[]>>;

export const calendarPage = (month: Month): IndexPage => ({ name: `calendar/${month}`, blank: {} });

/** Ids are spread over 256 pages by their last digits, which are random in every version of UUID. */
export function placeInIndex(id: string): { page: IndexPage; key: string } {
  return { page: { name: `index/${id.slice(-2)}`, blank: {} }, key: `_${id.slice(-8, -2)}` };
}

export interface Pages {
  /** What it gives is shared with other readers, so it is never changed in place. */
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
