import type { TableRow } from '@tarazu/domain/delimited';
import type { ColumnRole } from '@tarazu/domain/imports';
import type { Worksheet } from '#platform/sheets';

import { maxBy, median, range } from 'es-toolkit';

import { MAX_IMPORT_COLUMNS } from '@tarazu/domain/imports';
import { nameKey } from '@tarazu/domain/search';
import { filledWidth, tooManyColumns } from '#platform/sheets';
import { looksLikeDay } from '../cells/days';
import { isFigure } from '../cells/figures';
import { isDitto } from '../cells/marks';
import { readMeasure } from '../cells/measures';
import { countRoles, roleOfHeading } from './headings';

/** What the top of a sheet shows, before anyone has answered for it. */
export interface Survey {
  titles: string[];
  /** Empty where the sheet has no header. */
  headings: string[];
  /** The header's last line, or 0. */
  headerLine: number;
  /** One for each column of the rows, by its heading. All are ignored where the headings do not line up. */
  roles: ColumnRole[];
  rows: string[][];
  hasPriceRows: boolean;
  /** Not prose that its commas have cut up. */
  isTable: boolean;
  /** The same for every file that is laid out this way. */
  signature: string;
}

interface Header {
  firstLine: number;
  lastLine: number;
  headings: string[];
  roles: ColumnRole[];
}

const SURVEYED_ROWS = 200;
const HEADER_WITHIN_ROWS = 40;
const MIN_HEADER_ROLES = 2;
const PRICES_IN_ROW = 3;
/** "Max 2900" is a piece of a message, and "Max_x0020_Price" or "Max (20 kg)" a heading. */
const PRICE_IN_HEADING = /[\d०-९][ ./-]*(rs|रु\S*)?\.?$|(?<![x\d])\d{3,}(?!\d| ?k)/i;

export function looksLikePriceRow(cells: string[]): boolean {
  return cells.filter(isFigure).length >= PRICES_IN_ROW && cells.some(looksLikeDay);
}

/** A header may go on in a second row, with units, or with Min, Modal and Max under one "Price". */
function headerFrom({ line, cells }: TableRow, below: TableRow | undefined): Header {
  const headings = cells.slice(0, filledWidth(cells));
  const single = { firstLine: line, lastLine: line, headings, roles: headings.map(roleOfHeading) };
  const lower = below?.cells.map((cell) => (isDitto(cell) ? '' : cell)) ?? [];
  const lowerRoles = lower.map(roleOfHeading);
  if (!below || lower.some((cell, column) => cell && lowerRoles[column] === 'ignore' && !readMeasure(cell)))
    return single;

  const columns = range(Math.max(headings.length, filledWidth(lower)));
  const roles = columns.map(
    (column) => [lowerRoles[column], single.roles[column]].find((role) => role && role !== 'ignore') ?? 'ignore',
  );
  if (countRoles(roles) === countRoles(lowerRoles)) return single;
  const joined = columns.map((column) => `${headings[column] ?? ''} ${lower[column] ?? ''}`.trim());
  return { firstLine: line, lastLine: below.line, headings: joined, roles };
}

function findHeader(rows: TableRow[]): Header | undefined {
  const candidates = rows
    .slice(0, HEADER_WITHIN_ROWS)
    .flatMap((row, index) => (looksLikePriceRow(row.cells) ? [] : [headerFrom(row, rows[index + 1])]));
  const best = maxBy(candidates, ({ roles }) => countRoles(roles));
  if (best && countRoles(best.roles) >= MIN_HEADER_ROLES) return best;

  // Headings in words that we do not know still stand right above the prices.
  const above = rows[rows.findIndex(({ cells }) => looksLikePriceRow(cells)) - 1];
  const isHeader =
    above &&
    new Set(above.cells).size > PRICES_IN_ROW &&
    !above.cells.some((cell) => isFigure(cell) || looksLikeDay(cell));
  return isHeader ? headerFrom(above, undefined) : undefined;
}

function kindOfCell(cell: string): string {
  if (looksLikeDay(cell)) return 'day';
  return isFigure(cell) ? 'figure' : 'text';
}

function surveyRows(top: TableRow[]): Survey {
  if (top.some(({ cells }) => filledWidth(cells) > MAX_IMPORT_COLUMNS)) throw tooManyColumns();
  const { firstLine, lastLine, headings, roles } = findHeader(top) ?? {
    firstLine: 0,
    lastLine: 0,
    headings: [],
    roles: [],
  };
  const rows = top.filter(({ line }) => line > lastLine).map(({ cells }) => cells);
  const priceRows = rows.filter((cells) => isFigure(cells[roles.indexOf('modal')] ?? '') || looksLikePriceRow(cells));
  // The usual row decides, since a name with an unquoted comma makes its own row wider.
  const width = Math.max(headings.length, Math.floor(median(priceRows.map(filledWidth))) || 0);
  const usualRow = priceRows.find((cells) => filledWidth(cells) === width) ?? [];

  return {
    titles: top.filter(({ line }) => line < firstLine).map(({ cells }) => [...new Set(cells)].join(' ').trim()),
    headings,
    headerLine: lastLine,
    roles: width === headings.length ? roles : Array<ColumnRole>(width).fill('ignore'),
    rows,
    hasPriceRows: priceRows.length > 0,
    isTable:
      countRoles(roles.filter((_, column) => !PRICE_IN_HEADING.test(headings[column] ?? ''))) >= MIN_HEADER_ROLES ||
      top.some(({ cells }) => looksLikePriceRow(cells)),
    signature: [
      width,
      ...(headings.length > 0 ? headings.map(nameKey) : usualRow.slice(0, width).map(kindOfCell)),
    ].join(),
  };
}

export async function surveySheet(sheet: Worksheet): Promise<Survey> {
  const top: TableRow[] = [];
  for await (const rows of sheet.read()) {
    top.push(...rows.slice(0, SURVEYED_ROWS - top.length));
    if (top.length === SURVEYED_ROWS) break;
  }
  return surveyRows(top);
}
