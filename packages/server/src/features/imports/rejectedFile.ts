import type { CsvCell } from '@tarazu/domain/csv';
import type { Language } from '@tarazu/domain/format';
import type { ColumnRole, Findings, Measure, Reason } from '@tarazu/domain/imports';
import type { Platform } from '#platform';

import { memoize } from 'es-toolkit';

import { toCsv } from '@tarazu/domain/csv';
import { columnName, SEVERAL_STATES } from '@tarazu/domain/imports';
import { translator } from '@tarazu/domain/languages';
import { orNotFound, Refusal } from '@tarazu/domain/messages';
import { UNITS } from '@tarazu/domain/units';
import { readCatalogue } from '#features/catalogue';
import { readDay } from './cells/days';
import { measureOf } from './cells/measures';
import { withKeptFile } from './keptFiles';
import { openPriceSheets } from './priceSheets';
import { wordReason } from './reasons';
import { getFindings, getImport } from './records';
import { readRejectedRows } from './review/rejections';
import { KEY_ROLES } from './table/dataRows';
import { roleOfHeading } from './table/headings';

/** Left blank, the cell would mean "as above", and above it now stands another row. */
const EMPTY_KEY_CELL = '—';

function measureName(measure: Measure): string {
  return UNITS.find((unit) => measureOf(unit) === measure) ?? `${measure} kg`;
}

function headingOf(role: ColumnRole, written: string, { layout }: Findings, language: Language): string {
  const name = columnName(role, language);
  if (role === 'ignore') return written && roleOfHeading(written) === 'ignore' ? written : name;
  if (role === 'arrivals' && layout.arrivalsMeasure) return `${name} (${measureName(layout.arrivalsMeasure)})`;
  const isPrice = role === 'min' || role === 'modal' || role === 'max';
  return isPrice && layout.priceMeasure ? `${name} (Rs/${measureName(layout.priceMeasure)})` : name;
}

function standAlone(cells: string[], { layout, dateOrder }: Findings): string[] {
  return Array.from(cells, (cell = '', column) => {
    const role = layout.columns[column] ?? 'ignore';
    if (!cell) return KEY_ROLES.includes(role) ? EMPTY_KEY_CELL : cell;
    return role === 'date' ? (readDay(cell)[dateOrder] ?? cell) : cell;
  });
}

/** The rejected rows with their reasons. The file states all that was answered, so once mended it imports as it is. */
export async function rejectedRowsCsv(
  platform: Platform,
  id: string,
  language: Language,
  onlyFor?: Reason['code'],
): Promise<string> {
  const { answers, reading } = await getImport(platform.db, id, language);
  const findings = await getFindings(platform.db, id);
  if (!findings)
    throw new Refusal('missing', reading.questions.length > 0 ? 'import_questions_open' : 'import_file_gone');

  const { commodities } = await readCatalogue(platform);
  const answered = {
    commodity: commodities.find((commodity) => commodity.id === answers.commodityId)?.name,
    state: answers.state === SEVERAL_STATES ? undefined : answers.state,
    ...findings.layout.given,
  };
  const addedRoles = (['commodity', 'state', 'district', 'mandi', 'date'] as const).filter(
    (role) => answered[role] && !findings.layout.columns.includes(role),
  );
  const t = translator(language);
  // Thousands of rows may share one reason.
  const word = memoize((reason: Reason) => wordReason(reason, language), { getCacheKey: JSON.stringify });
  const table: CsvCell[][] = [
    [
      t('imports.csvHeadings.line'),
      t('imports.csvHeadings.reason'),
      ...addedRoles.map((role) => columnName(role, language)),
      ...reading.columns.map(({ role, heading }) => headingOf(role, heading, findings, language)),
    ],
  ];
  const rejections = findings.rejections.filter(({ reason }) => reason.code === (onlyFor ?? reason.code));
  await withKeptFile(platform, id, async (path) => {
    const { sheet } = orNotFound(
      (await openPriceSheets(platform, path)).find((each) => each.sheet.name === findings.sheet),
    );
    for await (const rows of readRejectedRows(sheet, findings.layout, rejections)) {
      for (const { line, cells, reason } of rows) {
        table.push([line, word(reason), ...addedRoles.map((role) => answered[role]), ...standAlone(cells, findings)]);
      }
    }
  });
  return toCsv(table);
}
