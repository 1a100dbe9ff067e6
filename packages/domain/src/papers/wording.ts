import type { Letterhead } from '#books';
import type { Language } from '#format';
import type { Paper, PaperFact, PaperSum, PaperTable } from './paper';

import { compact } from 'es-toolkit';

import { formatDay, formatRupeeChange, formatRupees } from '#format';
import { i18next } from '#languages';
import { toRupees } from '#money';
import { amountInWords } from './amountInWords';

export type Firm = Letterhead & { firmName: string };

/** A paper on its letterhead, with every word and figure settled, so that all its drawings say the same. */
export interface WordedPaper {
  firmName: string;
  address: string[];
  /** Its phone, licence and GSTIN. */
  firmFacts: string[];
  title: string;
  /** "CANCELLED" or "Revised". */
  stamp?: string;
  /** Its number and date. */
  references: string[];
  party?: Paper['party'];
  facts: readonly PaperFact[];
  table?: PaperTable;
  sums: PaperFact[];
  total: PaperFact;
  totalInWords: string;
  afterTotal: PaperFact[];
  notes: string[];
  payment: PaperFact[];
  /** What the UPI code holds. */
  upiLink?: string;
  /** The captions under the places to sign. The firm's is the last. */
  signatures: string[];
  pageLabel(page: number, pages: number): string;
  rowsLeftOut(count: number): string;
}

const MAX_PAYEE_LENGTH = 30;

/** It names no amount, since UPI limits what can be sent at once and parties pay in parts. */
export function upiLink(upiId: string, firmName: string): string {
  // A Hindi letter takes nine characters here, and would make the code too fine for a thermal printer.
  const payee = /^[ -~]+$/.test(firmName) ? firmName : upiId.replace(/@.*/, '');
  return `upi://pay?pa=${upiId}&pn=${encodeURIComponent(payee.slice(0, MAX_PAYEE_LENGTH).trim())}&cu=INR`;
}

function withoutEmptyColumns({ columns, rows, totals }: PaperTable): PaperTable {
  const used = columns.map((_, index) => rows.some(({ cells }) => cells[index]));
  const isUsed = (_: unknown, index: number): boolean => used[index] === true;
  return {
    columns: columns.filter(isUsed),
    rows: rows.map((row) => ({ ...row, cells: row.cells.filter(isUsed) })),
    totals: totals?.filter(isUsed),
  };
}

function sumFact({ label, amount, signed }: PaperSum): PaperFact {
  return [label, (signed ? formatRupeeChange : formatRupees)(toRupees(amount))];
}

export function factLine([label, value]: PaperFact): string {
  return `${label}: ${value}`;
}

export function dotted(parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

/** A row where there is no room for columns: its words, and each figure with its column's title. */
export function foldRow({ columns }: PaperTable, cells: string[]): { words: string; figures: PaperFact[] } {
  return {
    words: dotted(columns.map(({ figure }, index) => !figure && cells[index])),
    figures: columns.flatMap(({ figure, title }, index) => (figure && cells[index] ? [[title, cells[index]]] : [])),
  };
}

export function wordPaper(paper: Paper, firm: Firm, language: Language): WordedPaper {
  const t = i18next.getFixedT(language, null, 'papers');
  const { title, number, party, table, total, facts = [], sums = [], afterTotal = [], notes = [] } = paper;
  const { firmName, address, upiId, footnote } = firm;
  const stated = (...fields: (keyof Letterhead)[]): PaperFact[] =>
    fields.flatMap((field) => (firm[field] ? [[t(`letterhead.fields.${field}`), firm[field]]] : []));
  const stamp = (['voided', 'revised'] as const).find((state) => paper[state]);

  return {
    firmName,
    address: address?.split('\n') ?? [],
    firmFacts: stated('phone', 'licenceNumber', 'gstNumber').map(factLine),
    title,
    stamp: stamp && t(stamp),
    references: compact([number && t('number', { number }), formatDay(paper.date, language)]),
    party,
    facts,
    table: table?.rows.length ? withoutEmptyColumns(table) : undefined,
    sums: sums.map(sumFact),
    total: sumFact(total),
    totalInWords: amountInWords(total.amount, language),
    afterTotal: afterTotal.map(sumFact),
    notes: compact([...notes, footnote]).flatMap((note) => note.split('\n')),
    payment: stated('bankName', 'bankAccount', 'ifsc', 'upiId'),
    upiLink: upiId ? upiLink(upiId, firmName) : undefined,
    signatures: compact([paper.partySigns && t('partySigns'), t('firmSigns', { name: firmName })]),
    pageLabel: (page, pages) => t('page', { page, pages }),
    rowsLeftOut: (count) => t('rowsLeftOut', { count }),
  };
}
