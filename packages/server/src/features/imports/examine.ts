import type { MandiLimit } from '@tarazu/domain/accounts';
import type { ColumnRole, Doubt, FileReading, ImportAnswers } from '@tarazu/domain/imports';
import type { Platform } from '#platform';
import type { Database } from '#platform/db';
import type { Review } from './review/review';
import type { Survey } from './table/survey';

import { eq } from 'drizzle-orm';
import { compact, intersection, pick, pickBy, remove, uniq } from 'es-toolkit';

import { readCatalogue, requireActiveCommodity, requireUsableMandi } from '#features/catalogue';
import { sha256 } from '#platform/hash';
import { importLayouts } from '#schema/imports';
import { findDayText, readDay } from './cells/days';
import { mandisInTitle } from './messages/titles';
import { stateOfDistricts, statesFollow } from './names/addresses';
import { openPriceSheets } from './priceSheets';
import { excerpt, FileRefusal, isReason } from './reasons';
import { isOfRejectedRows } from './review/rejections';
import { reviewSheet } from './review/review';
import { settleLayout } from './table/layout';

export interface Examination {
  answers: ImportAnswers;
  reading: FileReading;
  layoutSignature: string;
  outcome: Review | Doubt;
}

const EXAMPLES_IN_COLUMN = 3;
/** Whether an answer is remembered for the next file of the same layout, or holds for this one alone. */
const REACH: Record<keyof ImportAnswers, 'layout' | 'file'> = {
  columns: 'layout',
  priceUnit: 'layout',
  arrivalsUnit: 'layout',
  commodityId: 'layout',
  mandiId: 'layout',
  state: 'layout',
  sheet: 'file',
  date: 'file',
  dateOrder: 'file',
  period: 'file',
  modalForZero: 'file',
  createMissing: 'file',
  otherGrades: 'file',
  replaceTyped: 'file',
  releaseAll: 'file',
  releasedLines: 'file',
};

/**
 * Columns are applied unasked, and units where the file's own are unclear. A commodity or state is only ever proposed,
 * since a portal gives wheat and mustard the same layout.
 */
function withRemembered(survey: Survey, answers: ImportAnswers, remembered: ImportAnswers): ImportAnswers {
  const withColumns = { ...pick(remembered, ['columns']), ...answers };
  const open = settleLayout(survey, withColumns).doubts.map(({ question }) => question);
  return { ...pick(remembered, intersection(open, ['priceUnit', 'arrivalsUnit'])), ...withColumns };
}

const isAboutState = ({ question }: Doubt): boolean => question === 'state';

function cellsOfColumn({ rows }: Survey, column: number): string[] {
  return compact(rows.map((cells) => cells[column]));
}

function describeColumns(survey: Survey, roles: ColumnRole[]): FileReading['columns'] {
  const headings = survey.headings.length === survey.roles.length ? survey.headings : [];
  return survey.roles.map((_, column) => ({
    heading: excerpt(headings[column] ?? ''),
    role: roles[column] ?? 'ignore',
    examples: cellsOfColumn(survey, column).slice(0, EXAMPLES_IN_COLUMN).map(excerpt),
  }));
}

/** The one that the title names, or the only one that this analyst reports. */
async function likelyMandiId(platform: Platform, { titles }: Survey, limit: MandiLimit): Promise<string | undefined> {
  const catalogue = await readCatalogue(platform);
  const named = uniq(titles.flatMap((title) => mandisInTitle(excerpt(title), catalogue).map(({ id }) => id)));
  return [named, limit].find((ids) => ids?.length === 1)?.[0];
}

/** The one reader behind the console, the API and the command. It stops at the first questions, and writes nothing. */
export async function examineFile(
  platform: Platform,
  path: string,
  answers: ImportAnswers,
  mandiLimit: MandiLimit = null,
): Promise<Examination> {
  if (answers.commodityId) await requireActiveCommodity(platform.db, answers.commodityId);
  const mandi = answers.mandiId ? await requireUsableMandi(platform, answers.mandiId) : undefined;
  const sheets = await openPriceSheets(platform, path);
  const named = sheets.find(({ sheet }) => sheet.name === answers.sheet);
  const chosen = named ?? sheets[0];
  if (!chosen) throw new FileRefusal({ code: 'import_no_rows' });
  const { sheet, survey } = chosen;

  const layoutSignature = sha256(survey.signature);
  const [known] = await platform.db.select().from(importLayouts).where(eq(importLayouts.signature, layoutSignature));
  const remembered = known?.answers ?? {};
  const applied = withRemembered(survey, answers, remembered);
  if (isOfRejectedRows(survey.headings)) applied.otherGrades ??= 'add';
  const { layout, doubts } = settleLayout(survey, applied, remembered.priceUnit);
  if (doubts.some(isAboutState) && statesFollow(await readCatalogue(platform), survey.rows, layout.columns))
    remove(doubts, isAboutState);
  layout.given = { date: answers.date };
  if (mandi && !layout.columns.includes('mandi')) {
    Object.assign(layout.given, { mandi: mandi.name, district: mandi.district, state: mandi.state });
  }
  const sheetNames = sheets.map((each) => each.sheet.name);
  if (sheets.length > 1 && !named) {
    doubts.splice(0, Infinity, {
      question: 'sheet',
      code: 'import_ask_sheet',
      params: { sheets: sheetNames.join(', ') },
    });
  }

  const outcome = doubts[0] ?? (await reviewSheet(platform, sheet, layout, applied, mandiLimit));
  const stateByDistricts = stateOfDistricts(uniq(cellsOfColumn(survey, layout.columns.indexOf('district'))));
  const unalignedHeader = survey.headings.length < survey.roles.length ? survey.headings.join(', ') : '';
  return {
    answers: applied,
    layoutSignature,
    outcome,
    reading: {
      questions: isReason(outcome) ? uniq([outcome, ...doubts].map(({ question }) => question)) : [],
      proposed: {
        ...pick(remembered, ['commodityId', 'priceUnit']),
        period: 'monthly',
        mandiId: (await likelyMandiId(platform, survey, mandiLimit)) ?? remembered.mandiId,
        date: readDay(findDayText(survey.titles.map(excerpt).join('\n')) ?? '')['day-first'],
        state: stateByDistricts ?? remembered.state,
      },
      sheets: sheetNames,
      titles: compact([...survey.titles, unalignedHeader]).map(excerpt),
      columns: describeColumns(survey, layout.columns),
    },
  };
}

export async function rememberLayout(db: Database, { layoutSignature, answers }: Examination): Promise<void> {
  const layout = { signature: layoutSignature, answers: pickBy(answers, (_, name) => REACH[name] === 'layout') };
  await db.insert(importLayouts).values(layout).onConflictDoUpdate({ target: importLayouts.signature, set: layout });
}
