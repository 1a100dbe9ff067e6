import type { TableRow } from '@tarazu/domain/delimited';

/** One table of a file, whatever its format. It can be read again and again, some rows at a time. */
export interface Worksheet {
  /** Empty unless it is a workbook's. */
  name: string;
  read(): AsyncIterable<TableRow[]>;
}
