import type { CsvCell } from '@tarazu/domain/csv';
import type { Language } from '@tarazu/domain/format';
import type { Wording } from '@tarazu/domain/messages';
import type { HistoryRow, PriceSelection } from '@tarazu/domain/prices';
import type { Database } from '#platform/db';
import type { Board } from './board';

import { localName } from '@tarazu/domain/catalogue';
import { toCsv } from '@tarazu/domain/csv';
import { fillWording } from '@tarazu/domain/messages';
import { listHistory } from './history';
import { subjectOf } from './subject';

const ROWS_PER_QUERY = 2000;

const UNIT_NAMES = { quintal: { en: 'Rs./Quintal', hi: 'रु./क्विंटल' }, litre: { en: 'Rs./Litre', hi: 'रु./लीटर' } };

type Column = Wording & { cell(row: HistoryRow): CsvCell };

const FIGURE_COLUMNS: Column[] = [
  { en: 'Variety', hi: 'किस्म', cell: (row) => row.variety },
  { en: 'Date', hi: 'तारीख़', cell: (row) => row.date },
  { en: 'Min Price ({unit})', hi: 'न्यूनतम भाव ({unit})', cell: (row) => row.minPrice },
  { en: 'Modal Price ({unit})', hi: 'मॉडल भाव ({unit})', cell: (row) => row.modalPrice },
  { en: 'Max Price ({unit})', hi: 'अधिकतम भाव ({unit})', cell: (row) => row.maxPrice },
  { en: 'Arrivals (Tonnes)', hi: 'आवक (टन)', cell: (row) => row.arrivalsTonnes },
];

const MANDI_COLUMNS: Column[] = [
  { en: 'Change', hi: 'बदलाव', cell: (row) => row.change },
  {
    en: 'Quotes',
    hi: 'हर ग्रेड का भाव',
    cell: (row) => row.grades.map(({ grade, modalPrice }) => `${grade} ${modalPrice}`).join('; '),
  },
];

const ALL_INDIA_COLUMNS: Column[] = [
  { en: 'Mandis Reporting', hi: 'मंडियों की संख्या', cell: (row) => row.mandiCount },
  { en: '7-day Level ({unit})', hi: '7 दिन का स्तर ({unit})', cell: (row) => row.level },
];

/** The whole history table, newest first. */
export async function writeHistoryCsv(
  db: Database,
  board: Board,
  selection: PriceSelection,
  language: Language,
): Promise<string> {
  const { commodity, mandi, unit } = subjectOf(board, selection);
  const columns: Column[] = [
    { en: 'Commodity', hi: 'जिंस', cell: () => localName(commodity, language) },
    ...(mandi ? [{ en: 'Market', hi: 'मंडी', cell: () => localName(mandi, language) }] : []),
    ...FIGURE_COLUMNS,
    ...(mandi ? MANDI_COLUMNS : ALL_INDIA_COLUMNS),
  ];

  const lines: CsvCell[][] = [
    columns.map((column) => fillWording(column, language, { unit: UNIT_NAMES[unit][language] })),
  ];
  let cursor: string | undefined;
  do {
    const page = await listHistory(db, board, { ...selection, limit: ROWS_PER_QUERY, cursor });
    lines.push(...page.items.map((row) => columns.map((column) => column.cell(row))));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return toCsv(lines);
}
