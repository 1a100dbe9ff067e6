import type { TableRow } from '@tarazu/domain/delimited';
import type { Worksheet } from '#platform/sheets';
import type { Survey } from './survey';

import { columnName } from '@tarazu/domain/imports';
import { findDayText } from '../cells/days';
import { isNote } from '../cells/marks';
import { roleOfHeading } from './headings';

/** The day of a line that says nothing else, unlike "Printed on 25/07/2026". */
function dayOfSection(cells: string[]): string | undefined {
  const text = isNote(cells) ? (cells.find(Boolean) ?? '') : '';
  const day = findDayText(text);
  const rest = text.replace(day ?? '', '');
  return !/\p{L}/u.test(rest) || roleOfHeading(rest) === 'date' ? day : undefined;
}

/** Maharashtra's board has no date column: each day is a line above its rows. */
export function hasDaySections({ roles, rows }: Survey): boolean {
  return roles.includes('modal') && !roles.includes('date') && rows.some(dayOfSection);
}

/** The sheet with each section's day as a first column. */
export function withDayColumn(sheet: Worksheet, { headerLine }: Survey): Worksheet {
  return {
    ...sheet,
    async *read() {
      let day = '';
      function dated({ line, cells }: TableRow): TableRow {
        day = dayOfSection(cells) ?? day;
        if (isNote(cells)) return { line, cells };
        if (line < headerLine) return { line, cells: ['', ...cells] };
        const isHeader =
          line === headerLine ||
          (!cells.some((cell) => /[\d०-९]/.test(cell)) && cells.map(roleOfHeading).includes('modal'));
        return { line, cells: [isHeader ? columnName('date', 'en') : day, ...cells] };
      }
      for await (const rows of sheet.read()) yield rows.map(dated);
    },
  };
}
