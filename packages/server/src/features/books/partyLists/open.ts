import type { TableRow } from '@tarazu/domain/delimited';
import type { SheetOptions, Worksheet } from '#platform/sheets';
import type { PartyTable } from './table';

import { refuseTooManyParties } from '@tarazu/domain/books';
import { MAX_PARTY_LIST_MEGABYTES } from '@tarazu/domain/partyLists';
import { openSheets, readOpening, sheetOf } from '#platform/sheets';
import { isAmount } from './cells';
import { isKnownHeading, nameRank } from './headings';
import { findTable } from './table';
import { isTallyXml, readTallyXml } from './tallyXml';

export interface PartySheet extends Pick<Worksheet, 'name' | 'kind' | 'hasLostSides'> {
  table: PartyTable;
}

const MAX_XLS_MEGABYTES = 5;
/** Titles, totals, and the headers of a report's pages. */
const SPARE_LINES = 5000;
/** Longer than any name may be, so that one which is too long is still refused. */
const MAX_CELL_LENGTH = 300;
/** What a spreadsheet, or our own export, puts before a phone number to keep its plus. */
const TEXT_MARK = /^'(?=[=+\-@\d])/;

async function readAll(sheet: Worksheet): Promise<TableRow[]> {
  const all: TableRow[] = [];
  for await (const rows of sheet.read()) {
    for (const { line, cells } of rows) {
      all.push({ line, cells: cells.map((cell) => cell.slice(0, MAX_CELL_LENGTH).replace(TEXT_MARK, '')) });
    }
    refuseTooManyParties(all.length - SPARE_LINES);
  }
  return all;
}

function listsParties({ table: { headings, body } }: PartySheet): boolean {
  if (headings.length < 2) return body.length > 0 && nameRank(headings[0] ?? '') !== undefined;
  const hasNames = headings.some((heading) => nameRank(heading) !== undefined);
  return body.some(({ cells }) => hasNames || cells.some(isAmount));
}

/** The file's tables that may be lists of parties. A sheet's name counts as a title, since it may say "Suppliers". */
export async function openPartySheets(path: string, layout: SheetOptions['layout']): Promise<PartySheet[]> {
  const options = {
    layout,
    maxMegabytes: MAX_PARTY_LIST_MEGABYTES,
    maxXlsMegabytes: MAX_XLS_MEGABYTES,
    knowsHeading: isKnownHeading,
    keepsSides: true,
  };
  const opened = isTallyXml(await readOpening(path))
    ? [sheetOf('records', await readTallyXml(path))]
    : await openSheets(path, options);
  const sheets: PartySheet[] = [];
  for (const sheet of opened) {
    const table = findTable(await readAll(sheet));
    const { name, kind, hasLostSides } = sheet;
    sheets.push({ name, kind, hasLostSides, table: { ...table, titles: [name, ...table.titles] } });
  }
  return sheets.filter(listsParties);
}
