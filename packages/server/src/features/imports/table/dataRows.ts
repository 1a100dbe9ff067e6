import type { TableRow } from '@tarazu/domain/delimited';
import type { ColumnRole, TableLayout } from '@tarazu/domain/imports';
import type { Worksheet } from '#platform/sheets';

import { MAX_IMPORT_ROWS, missingRoles } from '@tarazu/domain/imports';
import { nameKey } from '@tarazu/domain/search';
import { filledWidth, tooManyRows } from '#platform/sheets';
import { isFigure } from '../cells/figures';
import { isAverageLabel, isDitto, isNote, isTotalLabel } from '../cells/marks';
import { excerpt, FileRefusal } from '../reasons';
import { roleOfHeading } from './headings';
import { looksLikePriceRow } from './survey';

/** The columns that say whose price a row is. Reports write them once for a group of rows. */
export const KEY_ROLES: ColumnRole[] = ['date', 'state', 'district', 'mandi', 'commodity'];

const PLACES_AROUND: Partial<Record<ColumnRole, ColumnRole[]>> = { district: ['state'], mandi: ['state', 'district'] };

export type OnNote = (line: number, text: string) => void;

/** A row that was typed or pasted into one cell is a fault to report, and no note to pass over. */
function isRowInOneCell(cells: string[]): boolean {
  return looksLikePriceRow(excerpt(cells.find(Boolean) ?? '').split(/[ ,;|]+/));
}

/** A sheet's rows with "as above" filled in, and without titles, headers, notes and totals. */
export async function* readDataRows(
  sheet: Worksheet,
  layout: TableLayout,
  onNote?: OnNote,
): AsyncGenerator<TableRow[]> {
  const { columns, headerLine, groupedColumns } = layout;
  const columnsOf = (roles: ColumnRole[] = []): number[] =>
    columns.flatMap((role, column) => (roles.includes(role) ? column : []));
  const keyColumns = columnsOf(KEY_ROLES);
  const kindColumns = columnsOf(['variety', 'grade']);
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
    const firstWritten = keyColumns.find((column) => filled[column]) ?? Infinity;
    for (const column of keyColumns) {
      if (filled[column]) continue;
      const around = columnsOf(PLACES_AROUND[columns[column] ?? 'ignore']);
      // A lone gap among filled cells is an omission, and must not borrow another mandi's name. So is one that begins a
      // row which writes out what it shares with the row above.
      const isOmission =
        column > firstWritten || (firstWritten < Infinity && filled[firstWritten] === above[firstWritten]);
      if (isOmission && !groupedColumns.includes(column)) continue;
      if (around.every((place) => !filled[place] || filled[place] === above[place]))
        filled[column] = above[column] ?? '';
    }
    // Elsewhere a blank variety is "no variety". Among the blanks that begin a row, it is one more level of the groups.
    for (const column of kindColumns) {
      const isAmongBlanks = firstWritten < Infinity && column < firstWritten && keyColumns.some((key) => key < column);
      if (isAmongBlanks) filled[column] ||= above[column] ?? '';
    }
    return filled;
  }

  /** "Average" is also a variety's name. */
  function isTotal(cells: string[]): boolean {
    const says = (isLabel: (cell: string) => boolean, where: number[]): boolean =>
      where.some((column) => isLabel(cells[column] ?? ''));
    return says(isTotalLabel, labelColumns) || says(isAverageLabel, labelColumns) || says(isTotalLabel, kindColumns);
  }

  function toDataRow(row: TableRow): TableRow | [] {
    const { line, cells } = row;
    if (isNote(cells)) onNote?.(line, excerpt(cells.find(Boolean) ?? ''));
    if (line <= headerLine && !looksLikePriceRow(cells)) {
      topLines.add(nameKey(cells.join()));
      return [];
    }
    if (isTotal(cells)) return [];
    // After a section's title or a row whose cells have slipped, what is "above" is no longer known.
    if (isNote(cells) && sheet.kind !== 'records') {
      above = [];
      if (!isRowInOneCell(cells)) return [];
    }
    if (isRepeatedHeader(row)) return [];
    if (++count > MAX_IMPORT_ROWS) throw tooManyRows();
    const filled = sheet.kind === 'records' ? cells : fillFromAbove(cells);
    above = isNote(cells) || filledWidth(cells) > columns.length ? [] : filled;
    return { line, cells: filled };
  }

  for await (const rows of sheet.read()) yield rows.flatMap(toDataRow);
}
