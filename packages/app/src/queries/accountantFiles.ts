import type { DayRange } from '@tarazu/domain/days';

import { compact, pickBy } from 'es-toolkit';

import { XLSX_MIME_TYPE } from '@tarazu/domain/csv';
import { $session } from '#state';

const FILES = {
  tally: { name: 'tally.xml', mimeType: 'application/xml' },
  workbook: { name: 'accounts.xlsx', mimeType: XLSX_MIME_TYPE },
};
export type AccountantFile = keyof typeof FILES;

export function accountantFile(
  file: AccountantFile,
  book: { id: string; name: string },
  { from, to }: DayRange,
): Record<'name' | 'mimeType' | 'path' | 'token', string> {
  const { name, mimeType } = FILES[file];
  const query = new URLSearchParams(pickBy({ bookId: book.id, from, to }, Boolean) as Record<string, string>);
  return {
    name: compact([book.name, from, to, name]).join(' '),
    mimeType,
    path: `/ledger/${name}?${query}`,
    token: $session.get()?.token ?? '',
  };
}
