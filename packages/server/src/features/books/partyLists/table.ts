import type { TableRow } from '@tarazu/domain/delimited';

import { compact, range, uniq } from 'es-toolkit';

import { MAX_IMPORT_COLUMNS } from '@tarazu/domain/imports';
import { nameKey } from '@tarazu/domain/search';
import { DITTO, filledWidth, tooManyColumns } from '#platform/sheets';
import { isAmount } from './cells';
import { isKnownHeading, nameRank, readMoneyHeading } from './headings';
import { isPartyGroup, isTotal, sideNamed } from './words';

export interface PartyTable {
  titles: string[];
  /** One for each column, joined from all the header's rows. Empty where a column has none. */
  headings: string[];
  /** Without totals, rules and what a report prints again on each page. */
  body: TableRow[];
}

const HEADER_WITHIN_ROWS = 40;
const MAX_HEADER_ROWS = 6;
const FOOTER =
  /^((report )?(generated|printed|downloaded) (on|by|at|from|using)\b|page \d|contd\b|continued\b|note ?:|source ?:)/i;

const hasAmount = ({ cells }: TableRow): boolean => cells.some(isAmount);
const differentCells = (cells: string[]): string[] => uniq(compact(cells));

/** The row that heads the names, else a row of words right above the first figures. -1 where there is neither. */
function findHeaderRow(rows: TableRow[]): number {
  const top = rows.slice(0, HEADER_WITHIN_ROWS);
  const headsNames = (row: TableRow): boolean =>
    !hasAmount(row) && row.cells.some((cell) => nameRank(cell) !== undefined);
  // A letterhead may say "Name: …" too.
  const full = top.findIndex((row) => headsNames(row) && differentCells(row.cells).filter(isKnownHeading).length > 1);
  const named = full < 0 ? top.findIndex(headsNames) : full;
  if (named >= 0) return named;
  const above = top.findIndex(hasAmount) - 1;
  return differentCells(top[above]?.cells ?? []).length > 1 ? above : -1;
}

/** Tally stacks the firm, the period, "Closing Balance" and "Debit" in rows of their own, around "Particulars". */
function headerSpan(rows: TableRow[], at: number): { start: number; end: number } {
  const { cells = [] } = rows[at] ?? {};
  const nameColumn = cells.findIndex((cell) => nameRank(cell) !== undefined);
  const goesOn = (row: TableRow | undefined): row is TableRow =>
    !!row && nameColumn >= 0 && !hasAmount(row) && ['', DITTO, cells[nameColumn]].includes(row.cells[nameColumn] ?? '');
  let end = at + 1;
  while (end < at + MAX_HEADER_ROWS && goesOn(rows[end])) end++;
  const above = rows[at - 1];
  return { start: goesOn(above) && above.cells.some(readMoneyHeading) ? at - 1 : Math.max(at, 0), end };
}

/** A heading over Debit and Credit stands in the first one's column alone. */
function joinHeadings(header: string[][], width: number): string[] {
  const stacks = range(width).map((column) => {
    const parts = differentCells(header.map((cells) => cells[column] ?? '')).filter((part) => part !== DITTO);
    const firstKnown = parts.findIndex(isKnownHeading);
    return parts.slice(Math.max(firstKnown, 0)).filter((part, index) => index === 0 || !/\d/.test(part));
  });
  const sideOf = (parts: string[]): unknown => readMoneyHeading(parts.at(-1) ?? '')?.side;
  return stacks.map((parts, column) => {
    const left = stacks[column - 1] ?? [];
    const isSecondOfPair = parts.length === 1 && sideOf(parts) && sideOf(left) && sideOf(parts) !== sideOf(left);
    return [...(isSecondOfPair ? left.slice(0, -1) : []), ...parts].join(' ');
  });
}

export function findTable(rows: TableRow[]): PartyTable {
  const { start, end } = headerSpan(rows, findHeaderRow(rows));
  const top = rows.slice(0, end).map(({ cells }) => cells);
  const topLines = new Set(top.map((cells) => nameKey(cells.join())));
  const body = rows.slice(end).filter(({ cells }) => {
    const [key, first = ''] = [nameKey(cells.join()), cells.find(Boolean)];
    return key && (!topLines.has(key) || isPartyGroup(key)) && !isTotal(first) && !FOOTER.test(first);
  });

  // One row that an unquoted comma has widened adds no column. A Dr or Cr with no heading does.
  const widths = body.map(({ cells }) => filledWidth(cells));
  const headed = Math.max(0, ...top.slice(start).map(filledWidth));
  const widest = widths.reduce((most, each) => Math.max(most, each), headed);
  if (widest > MAX_IMPORT_COLUMNS) throw tooManyColumns();
  const beyond = compact(body.map(({ cells }) => cells[headed]));
  const hasUnheadedSide =
    beyond.length > 0 && beyond.every(sideNamed) && !body.some(({ cells }) => sideNamed(cells[headed - 1] ?? ''));
  const width = headed === 0 ? widest : headed + Number(hasUnheadedSide);
  return {
    titles: top.flatMap((cells, row) => cells.filter((cell) => cell && (row < start || !isKnownHeading(cell)))),
    headings: joinHeadings(top.slice(start), width),
    body,
  };
}
