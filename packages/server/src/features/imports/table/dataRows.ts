import type { TableRow } from '@tarazu/domain/delimited';
import type { ColumnRole, TableLayout } from '@tarazu/domain/imports';
import type { Sheet } from '../formats/sheets';

import { MAX_IMPORT_ROWS, missingRoles } from '@tarazu/domain/imports';
import { nameKey } from '@tarazu/domain/search';
import { isFigure } from '../cells/figures';
import { isDitto, isTotalLabel } from '../cells/marks';
import { tooManyRows } from '../formats/limits';
import { FileRefusal } from '../reasons';
import { roleOfHeading } from './headings';
import { filledWidth, looksLikePriceRow } from './survey';

/** The columns that say whose price a row is. Reports write them once for a group of rows. */
export const KEY_ROLES: ColumnRole[] = ['date', 'state', 'district', 'mandi', 'commodity'];

function isNote(cells: string[]): boolean {
  const text = cells.find(Boolean);
  return cells.every((cell) => !cell || cell === text);
}

/** A sheet's rows with "as above" filled in, and without titles, headers, notes and totals. */
export async function* readDataRows(sheet: Sheet, layout: TableLayout): AsyncGenerator<TableRow[]> {
  const { columns, headerLine, groupedColumns } = layout;
  const keyColumns = [...columns.keys()].filter((column) => KEY_ROLES.some((role) => role === columns[column]));
  const labelColumns = columns[0] === 'ignore' ? [0, ...keyColumns] : keyColumns;
  const modalColumn = columns.indexOf('modal');
  const topLines = new Set<string>();
  let above: string[] = [];
  let count = 0;

  /** Files that were joined end to end repeat their header. */
  function isRepeatedHeader({ line, cells }: TableRow): boolean {
    if (isFigure(cells[modalColumn] ?? '')) return false;
    if (topLines.has(nameKey(cells.join()))) return true;
    if (missingRoles(cells.map(roleOfHeading)).length > 0) return false;
    throw new FileRefusal({ code: 'import_header_changes', params: { line: String(line) } });
  }

  function fillFromAbove(cells: string[]): string[] {
    // Arrivals that span rows are their total, which counts once.
    const dittoFor = (column: number): string => (columns[column] === 'arrivals' ? '' : (above[column] ?? ''));
    const filled = cells.map((cell, column) => (isDitto(cell) ? dittoFor(column) : cell));
    // A lone gap among filled cells is an omission, and must not borrow another mandi's name.
    let isLeading = true;
    for (const column of keyColumns) {
      if (filled[column]) isLeading = false;
      else if (isLeading || groupedColumns.includes(column)) filled[column] = above[column] ?? '';
    }
    return filled;
  }

  function toDataRow(row: TableRow): TableRow | [] {
    const { line, cells } = row;
    if (line <= headerLine && !looksLikePriceRow(cells)) {
      topLines.add(nameKey(cells.join()));
      return [];
    }
    if (labelColumns.some((column) => isTotalLabel(cells[column] ?? ''))) return [];
    // After a section's title or a row whose cells have slipped, what is "above" is no longer known.
    if (isNote(cells)) {
      above = [];
      return [];
    }
    if (isRepeatedHeader(row)) return [];
    if (++count > MAX_IMPORT_ROWS) throw tooManyRows();
    const filled = fillFromAbove(cells);
    above = filledWidth(cells) > columns.length ? [] : filled;
    return { line, cells: filled };
  }

  for await (const rows of sheet.read()) yield rows.flatMap(toDataRow);
}
