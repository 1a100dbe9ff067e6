import type { TableRow } from '@tarazu/domain/delimited';
import type { Layout } from '#platform/layout';

import { setImmediate } from 'node:timers/promises';

import { tidyCell } from '@tarazu/domain/delimited';
import { MAX_NAME_LENGTH } from '@tarazu/domain/input';

/** One table of a file, whatever its format. It can be read again and again, some rows at a time. */
export interface Worksheet {
  /** Empty unless it is a workbook's. */
  name: string;
  /** Each of `records` stands by itself, so its blanks never mean "as above". */
  kind: 'text' | 'page' | 'workbook' | 'records';
  /** Some of its numbers may show a Dr or Cr that could not be read. */
  hasLostSides?: boolean;
  read(): AsyncIterable<TableRow[]>;
}

export interface SheetOptions {
  layout: Pick<Layout, 'workbookWorker'>;
  /** For a workbook, once unpacked. */
  maxMegabytes: number;
  /** A lower limit for an Excel 97 workbook. */
  maxXlsMegabytes?: number;
  /** Tells the records of a JSON or XML file from what is wrapped around them. */
  knowsHeading(heading: string): boolean;
  /** Keeps the Dr or Cr that a cell shows only through its number format. The workbook is then read whole. */
  keepsSides?: boolean;
}

/** Stands in a cell that the one above it covers. */
export const DITTO = '〃';
export const ROWS_IN_PIECE = 250;

/** Fit to store, and to come back as the answer that chooses it. */
export function sheetName(written: string): string {
  return tidyCell(written.slice(0, MAX_NAME_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, ' '));
}

export function sheetOf(kind: Worksheet['kind'], rows: TableRow[], name = ''): Worksheet {
  return {
    name: sheetName(name),
    kind,
    async *read() {
      for (let start = 0; start < rows.length; start += ROWS_IN_PIECE) {
        yield await setImmediate(rows.slice(start, start + ROWS_IN_PIECE));
      }
    },
  };
}

export function filledWidth(cells: string[]): number {
  let width = cells.length;
  while (width > 0 && !cells[width - 1]) width--;
  return width;
}
