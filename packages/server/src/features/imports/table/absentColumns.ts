import type { ColumnRole, ImportAnswers } from '@tarazu/domain/imports';
import type { Survey } from './survey';

import { compact, uniq } from 'es-toolkit';

import { readDay } from '../cells/days';
import { isFigure, readFigure } from '../cells/figures';
import { FileRefusal } from '../reasons';

const PERIOD_HEADING = /^(month|year|week|माह|महीना|महिना|वर्ष|सप्ताह)(?![\p{L}\p{M}])/iu;
/** Columns of words that are plainly not the mandis' names. */
const ASIDE_HEADING = /group|category|remark|note|reason|code|समूह|श्रेणी|टिप्पणी|वजह|कारण/i;
/** A min or max is seldom further from its modal than this factor. */
const USUAL_SPREAD = 3;

function valueOf(cell = ''): number {
  const figure = readFigure(cell);
  return 'value' in figure ? figure.value : NaN;
}

function pricedRows({ rows }: Survey, columns: ColumnRole[]): string[][] {
  return rows.filter((cells) => isFigure(cells[columns.indexOf('modal')] ?? ''));
}

/** Roles that no heading names, but that an unused column may well have. Reading on without it would save wrong prices. */
export function overlookedRoles(survey: Survey, answers: ImportAnswers): ColumnRole[] {
  const { roles, headings } = survey;
  const absent = (['date', 'mandi', 'min', 'max'] as const).filter((role) => !roles.includes(role));
  if (absent.length === 0) return [];

  const rows = pricedRows(survey, roles);
  const mostly = (test: (cells: string[]) => boolean): boolean => rows.filter(test).length > rows.length / 2;
  const holdsBounds = (column: number): boolean =>
    mostly((cells) => {
      const ratio = valueOf(cells[column]) / valueOf(cells[roles.indexOf('modal')]);
      return ratio >= 1 / USUAL_SPREAD && ratio <= USUAL_SPREAD;
    });
  const mayHold = {
    date: (column: number) =>
      !answers.date && mostly((cells) => Object.values(readDay(cells[column] ?? '')).some(Boolean)),
    mandi: (column: number) =>
      !answers.mandiId &&
      !ASIDE_HEADING.test(headings[column] ?? '') &&
      mostly((cells) => /^\p{L}/u.test(cells[column] ?? '')) &&
      uniq(rows.map((cells) => cells[column])).length > 1,
    min: holdsBounds,
    max: holdsBounds,
  };
  return absent.filter((wanted) => roles.some((role, column) => role === 'ignore' && mayHold[wanted](column)));
}

/** Figures for whole months, or for several districts or states, belong to no one day or mandi that could be asked for. */
export function refuseSummaries(survey: Survey, columns: ColumnRole[]): void {
  if (!columns.includes('date') && survey.headings.some((heading) => PERIOD_HEADING.test(heading))) {
    throw new FileRefusal({ code: 'import_monthly' });
  }
  if (columns.includes('mandi')) return;
  const rows = pricedRows(survey, columns);
  const varies = (role: ColumnRole): boolean =>
    uniq(compact(rows.map((cells) => cells[columns.indexOf(role)]))).length > 1;
  if (varies('state') || varies('district'))
    throw new FileRefusal({ code: 'import_columns_missing', columns: ['mandi'] });
}
