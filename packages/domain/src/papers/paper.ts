import type { Day } from '#days';
import type { Paise } from '#money';

export const PAGE_SIZES = ['a4', 'roll80', 'roll58'] as const;
export type PageSize = (typeof PAGE_SIZES)[number];

export type PaperFact = readonly [label: string, value: string];

export interface PaperSum {
  label: string;
  amount: Paise;
  /** For a charge or a deduction: it shows with its + or −. */
  signed?: boolean;
}

export interface PaperRow {
  /** One for each column. */
  cells: string[];
  /** Small print under the row. */
  note?: string;
}

export interface PaperTable {
  /** The last is the row's result. A column that is empty in every row is left out. */
  columns: {
    title: string;
    figure?: boolean;
    /** A balance carried from row to row, which a narrow paper must not show as the row's own amount. */
    running?: boolean;
  }[];
  rows: PaperRow[];
  totals?: string[];
}

/** What a slip, bill, receipt or statement says, from top to bottom, in one language and for no particular page. */
export interface Paper {
  title: string;
  number?: string | null;
  date: Day;
  voided?: boolean;
  revised?: boolean | null;
  /** Whom it is for. The label is their part in it, such as "Farmer". */
  party?: { label: string; name: string; details?: string | null };
  facts?: readonly PaperFact[];
  table?: PaperTable;
  /** The working that leads to the total. */
  sums?: PaperSum[];
  /** It is repeated in words. Let the label say who pays, in place of a minus. */
  total: PaperSum;
  /** Such as what was paid on the spot and what remains. */
  afterTotal?: PaperSum[];
  notes?: string[];
  /** Leaves room for the party's signature or thumb beside the firm's. */
  partySigns?: boolean;
}
