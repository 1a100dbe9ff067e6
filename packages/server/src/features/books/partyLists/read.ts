import type { PartyFields } from '@tarazu/domain/books';
import type { PartyListAnswers, PartyListReading } from '@tarazu/domain/partyLists';
import type { SheetOptions } from '#platform/sheets';
import type { PartyRow } from './rows';
import type { Signs } from './sides';

import { compact } from 'es-toolkit';

import { partyFieldsSchema, refuseTooManyParties } from '@tarazu/domain/books';
import { parseOrRefuse } from '@tarazu/domain/input';
import { Refusal } from '@tarazu/domain/messages';
import { toRupees } from '@tarazu/domain/money';
import { PARTY_LIST_QUESTIONS } from '@tarazu/domain/partyLists';
import { firstPhone, glanceAt } from './cells';
import { guessColumns } from './columns';
import { openPartySheets } from './open';
import { readRows } from './rows';
import { readBalance, settleSigns } from './sides';
import { isOtherGroup, isOtherLedger } from './words';

export type PartyLine = { line: number; name: string } & ({ party: PartyFields } | { refusal: Refusal });

const EXAMPLES_IN_COLUMN = 3;

const isParty = ({ name, group }: PartyRow): boolean =>
  !isOtherGroup(group) && !isOtherGroup(name) && !isOtherLedger(name);

function toLine(row: PartyRow, signs: Signs): PartyLine {
  const { line, name } = row;
  try {
    if (row.hasSlipped) throw new Refusal('invalid', 'party_row_too_wide');
    if (!isParty(row)) throw new Refusal('invalid', 'party_row_other_ledger');
    const fields = { name, phone: firstPhone(row.phones), openingBalance: toRupees(readBalance(row, signs)) };
    return { line, name, party: parseOrRefuse(partyFieldsSchema, fields) };
  } catch (error) {
    if (error instanceof Refusal) return { line, name, refusal: error };
    throw error;
  }
}

/**
 * Reads a list of parties as a spreadsheet or an accounts program saves it. A bad line spoils only itself. What the file
 * and the answers leave open is read in the likeliest way, and named in the reading's questions.
 */
export async function readPartyList(
  path: string,
  answers: PartyListAnswers,
  layout: SheetOptions['layout'],
): Promise<{ lines: PartyLine[]; reading: PartyListReading }> {
  const sheets = await openPartySheets(path, layout);
  const named = sheets.find(({ name }) => name === answers.sheet);
  const sheet = named ?? sheets[0];
  if (!sheet) throw new Refusal('invalid', 'party_list_empty');
  const { table } = sheet;
  refuseTooManyParties(table.body.length);

  const count = table.headings.length;
  const { roles, isSure } = answers.columns ? { roles: answers.columns, isSure: true } : guessColumns(table);
  if (roles.length < count) {
    throw new Refusal('invalid', 'import_columns_miscounted', {
      field: 'columns',
      params: { count, named: roles.length },
    });
  }
  const rows = readRows(table, roles, sheet.kind === 'text');
  if (rows.some(({ name }) => name.includes('\ufffd'))) throw new Refusal('invalid', 'party_file_not_text');

  const signs = settleSigns(
    table,
    roles,
    rows.filter((row) => !row.hasSlipped && isParty(row)),
    answers.side,
  );
  const { example, signed, hasGroups } = signs;
  if (sheet.hasLostSides && example && signed === 'balance') throw new Refusal('invalid', 'file_xls_sides_lost');
  const isSettled = { sheet: !!named || sheets.length === 1, columns: isSure, side: signs.isSure };
  return {
    lines: rows.map((row) => toLine(row, signs)),
    reading: {
      questions: PARTY_LIST_QUESTIONS.filter((question) => !isSettled[question]),
      sheets: sheets.map(({ name }) => name),
      sheet: sheet.name,
      columns: table.headings.map((heading, column) => ({
        heading,
        role: roles[column] ?? 'ignore',
        examples: compact(table.body.map(({ cells }) => cells[column])).slice(0, EXAMPLES_IN_COLUMN),
      })),
      plain: example
        ? {
            side: signs.sides[signed],
            name: example.name,
            figure: example[signed],
            isNegative: glanceAt(example[signed]).sign < 0,
            hasGroups,
          }
        : null,
    },
  };
}
