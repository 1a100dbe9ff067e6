import type { DayRange } from '@tarazu/domain/days';
import type { ServerFile } from '#platform/share';

import { compact, pickBy } from 'es-toolkit';

import { XLSX_MIME_TYPE } from '@tarazu/domain/csv';

const FILES = {
  tally: { name: 'tally.xml', mimeType: 'application/xml' },
  workbook: { name: 'accounts.xlsx', mimeType: XLSX_MIME_TYPE },
};
export type AccountantFile = keyof typeof FILES;

export function accountantFile(
  file: AccountantFile,
  book: { id: string; name: string },
  { from, to }: DayRange,
): ServerFile {
  const { name, mimeType } = FILES[file];
  const query = new URLSearchParams(pickBy({ bookId: book.id, from, to }, Boolean) as Record<string, string>);
  return {
    name: compact([book.name, from, to, name]).join(' '),
    mimeType,
    path: `/ledger/${name}?${query}`,
  };
}
