import type { ColumnRole, Doubt, ImportAnswers, Measure, Reason, TableLayout } from '@tarazu/domain/imports';
import type { Unit } from '@tarazu/domain/units';
import type { Survey } from './survey';

import { compact, uniq } from 'es-toolkit';

import { doubledRoles, missingRoles } from '@tarazu/domain/imports';
import { readFigure } from '../cells/figures';
import { findMeasure, findPriceUnitText, measureOf, QUINTAL, readMeasure } from '../cells/measures';
import { fault, FileRefusal } from '../reasons';
import { overlookedRoles, refuseSummaries } from './absentColumns';
import { hasUnknownQualifier } from './headings';

const GROUPED_BLANK_SHARE = 0.3;
const UNWEIGHED_UNIT = /bag|bundle|crate|bori|बोरी/i;
const ARRIVALS_UNIT_IN_TITLE = /arrivals?\s*(?:in\s|\()\s*((?:metric )?\p{L}+)/iu;

function columnsDoubt(survey: Survey, answers: ImportAnswers): Reason | undefined {
  const { headings, roles, hasPriceRows } = survey;
  const named = answers.columns;
  const columns = named ?? roles;
  const [missing, doubled] = [missingRoles(columns), doubledRoles(columns)];
  if (missing.length > 0 && !hasPriceRows) throw new FileRefusal({ code: 'import_columns_missing', columns: missing });

  if (columns.length !== roles.length) {
    return { code: 'import_columns_miscounted', params: { count: roles.length, named: columns.length } };
  }
  if (!named && headings.length === 0) return { code: 'import_no_header' };
  if (!named && headings.length < roles.length) {
    return { code: 'import_header_short', params: { headings: headings.length, cells: roles.length } };
  }
  const unclear = missing.length > 0 || named ? missing : overlookedRoles(survey, answers);
  if (unclear.length > 0) return { code: 'import_columns_unclear', columns: unclear };
  return doubled.length > 0 ? { code: 'import_columns_doubled', columns: doubled } : undefined;
}

/** The measures that the headings, or else the titles, give for the prices. One that we do not know is `undefined`. */
function statedPriceMeasures(headings: string[], titles: string[]): (Measure | undefined)[] {
  const inHeadings = headings.filter((heading) => findMeasure(heading) ?? hasUnknownQualifier(heading));
  if (inHeadings.length > 0) return uniq(inHeadings.map(findMeasure));
  return uniq(compact(titles.map(findPriceUnitText)).map(findMeasure));
}

/** A column of "20 kg" under a heading that we do not know may well say what the prices are for. */
function ignoresUnits({ roles, rows }: Survey): boolean {
  const isOtherUnit = (cell: string): boolean => cell.length > 1 && (readMeasure(cell) ?? QUINTAL) !== QUINTAL;
  return rows.some((cells) => cells.some((cell, column) => roles[column] === 'ignore' && isOtherUnit(cell)));
}

function groupedColumns({ roles, rows }: Survey): number[] {
  const blanksIn = (column: number): number => rows.filter((cells) => !cells[column]).length;
  return [...roles.keys()].filter((column) => blanksIn(column) >= Math.max(2, rows.length * GROUPED_BLANK_SHARE));
}

/** The layout can be used once no doubt is left. `lastPriceUnit` is what staff said of the last file like this one. */
export function settleLayout(
  survey: Survey,
  answers: ImportAnswers,
  lastPriceUnit: Unit = 'quintal',
): { layout: TableLayout; doubts: Doubt[] } {
  if (survey.rows.length === 0) throw new FileRefusal({ code: 'import_no_rows' });
  const columns = answers.columns ?? survey.roles;
  const has = (...roles: ColumnRole[]): boolean => roles.some((role) => columns.includes(role));
  const headingsOf = (...roles: ColumnRole[]): string[] =>
    survey.headings.length === columns.length
      ? compact(roles.map((role) => survey.headings[columns.indexOf(role)]))
      : [];

  const priceMeasures = statedPriceMeasures(headingsOf('min', 'modal', 'max'), survey.titles);
  const arrivalsTexts = [
    ...headingsOf('arrivals'),
    ...survey.titles.map((title) => ARRIVALS_UNIT_IN_TITLE.exec(title)?.[1] ?? ''),
  ];
  const layout: TableLayout = {
    headerLine: survey.headerLine,
    columns,
    priceMeasure: answers.priceUnit ? measureOf(answers.priceUnit) : priceMeasures[0],
    arrivalsMeasure: answers.arrivalsUnit
      ? measureOf(answers.arrivalsUnit)
      : arrivalsTexts.map(findMeasure).find(Boolean),
    groupedColumns: groupedColumns(survey),
  };

  const isUnitAssumed = !answers.columns && !layout.priceMeasure && !has('unit', 'priceUnit');
  const unclear =
    columnsDoubt(survey, answers) ??
    (isUnitAssumed && ignoresUnits(survey) && fault('import_columns_unclear', 'priceUnit'));
  if (unclear) return { layout, doubts: [{ ...unclear, question: 'columns' }] };

  refuseSummaries(survey, columns);
  const doubts: Doubt[] = [];
  const isUnitUnclear =
    priceMeasures.length > 1 ||
    priceMeasures.includes(undefined) ||
    (priceMeasures.length === 0 && lastPriceUnit !== 'quintal');
  if (isUnitUnclear && !answers.priceUnit && !has('unit', 'priceUnit')) {
    doubts.push({ question: 'priceUnit', code: 'import_ask_price_unit' });
  }
  if (has('arrivals') && !layout.arrivalsMeasure && !has('unit', 'arrivalsUnit')) {
    const isInCells = survey.rows
      .map((cells) => readFigure(cells[columns.indexOf('arrivals')] ?? ''))
      .some((figure) => 'value' in figure && figure.measure);
    const isUnweighed = arrivalsTexts.some((text) => UNWEIGHED_UNIT.test(text));
    if (!isInCells && !isUnweighed) doubts.push({ question: 'arrivalsUnit', code: 'import_ask_arrivals_unit' });
  }
  if (!has('commodity') && !answers.commodityId) doubts.push({ question: 'commodityId', code: 'import_ask_commodity' });
  if (!has('mandi') && !answers.mandiId) doubts.push({ question: 'mandiId', code: 'import_ask_mandi' });
  if (has('mandi') && !has('state') && !answers.state) doubts.push({ question: 'state', code: 'import_ask_state' });
  if (!has('date') && !answers.date) doubts.push({ question: 'date', code: 'import_ask_date' });
  return { layout, doubts };
}
