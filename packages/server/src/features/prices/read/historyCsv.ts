import type { CsvCell } from '@tarazu/domain/csv';
import type { Language } from '@tarazu/domain/format';
import type { ServerTexts } from '@tarazu/domain/languages';
import type { HistoryRow, PriceSelection } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { Board } from './board';

import { localName } from '@tarazu/domain/catalogue';
import { toCsv } from '@tarazu/domain/csv';
import { translator } from '@tarazu/domain/languages';
import { listHistory } from './history';
import { subjectOf } from './subject';

const ROWS_PER_QUERY = 2000;

type Column = keyof ServerTexts['prices']['csvHeadings'];

const FIGURE_COLUMNS: Column[] = ['variety', 'date', 'minPrice', 'modalPrice', 'maxPrice', 'arrivalsTonnes'];
const MANDI_COLUMNS: Column[] = ['commodity', 'mandi', ...FIGURE_COLUMNS, 'change', 'grades'];
const ALL_INDIA_COLUMNS: Column[] = ['commodity', ...FIGURE_COLUMNS, 'mandiCount', 'level'];

/** The whole history table, newest first. */
export async function writeHistoryCsv(
  db: Database,
  board: Board,
  selection: PriceSelection,
  language: Language,
): Promise<string> {
  const { commodity, mandi, unit } = subjectOf(board, selection);
  const columns = mandi ? MANDI_COLUMNS : ALL_INDIA_COLUMNS;
  const names = { commodity: localName(commodity, language), mandi: mandi && localName(mandi, language) };
  const lineOf = (row: HistoryRow): CsvCell[] => {
    const grades = row.grades.map(({ grade, modalPrice }) => `${grade} ${modalPrice}`).join('; ');
    const cells = { ...row, ...names, grades };
    return columns.map((column) => cells[column]);
  };

  const t = translator(language);
  const lines: CsvCell[][] = [
    columns.map((column) => t(`prices.csvHeadings.${column}`, { unit: t(`prices.csvUnits.${unit}`) })),
  ];
  let cursor: string | undefined;
  do {
    const page = await listHistory(db, board, { ...selection, limit: ROWS_PER_QUERY, cursor });
    lines.push(...page.items.map(lineOf));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return toCsv(lines);
}
