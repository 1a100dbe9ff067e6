import type { MandiLimit } from '@tarazu/domain/accounts';
import type { Day } from '@tarazu/domain/days';
import type {
  DateOrder,
  Doubt,
  Findings,
  ImportAnswers,
  ImportReport,
  Reason,
  TableLayout,
} from '@tarazu/domain/imports';
import type { Additions } from '#features/catalogue';
import type { SeriesReader } from '#features/prices';
import type { Platform } from '#platform';
import type { Worksheet } from '#platform/sheets';
import type { OnNote } from '../table/dataRows';
import type { FileSlices } from './fileRows';

import { orderBy } from 'es-toolkit';

import { isRemembered, NAME_KINDS } from '@tarazu/domain/imports';
import { readCatalogue } from '#features/catalogue';
import { todayOn } from '#platform';
import { nameChoices } from '#schema/imports';
import { findDateOrder, looksMonthly, looksSwappedByExcel, readDay } from '../cells/days';
import { NameResolver } from '../names/nameResolver';
import { fault, FileRefusal, isReason } from '../reasons';
import { readDataRows } from '../table/dataRows';
import { createPriceReader } from '../table/writtenPrice';
import { resolveRows } from './fileRows';
import { createNoteCheck } from './notes';
import { PackedPrices } from './packedPrices';
import { listRejectedRows, Rejections } from './rejections';
import { Tally } from './tally';
import { RowJudge } from './verdicts';
import { additionsWithin, createVet } from './vetting';

/** What saving a sheet would do, and all that is needed to do it. */
export interface Review {
  report: ImportReport;
  findings: Findings;
  additions: Additions;
  slices: FileSlices;
  tally: Tally;
  readSeries: SeriesReader;
}

type Gaps = Required<Pick<ImportReport, 'zeroBounds' | 'modalOnly' | 'lostArrivals'>>;

async function packSheet(
  sheet: Worksheet,
  layout: TableLayout,
  onNote: OnNote,
  modalForZero = false,
): Promise<{ packed: PackedPrices; rejections: Rejections; gaps: Gaps }> {
  const readPrice = createPriceReader(layout);
  const packed = new PackedPrices();
  const rejections = new Rejections();
  const gaps: Gaps = { zeroBounds: 0, modalOnly: 0, lostArrivals: 0 };
  for await (const rows of readDataRows(sheet, layout, onNote)) {
    for (const { line, cells } of rows) {
      const price = readPrice(cells);
      if (isReason(price)) {
        rejections.add(line, price);
        continue;
      }
      if (price.hadZeroBound) gaps.zeroBounds++;
      if (price.isModalOnly) gaps.modalOnly++;
      if (price.hasLostArrivals) gaps.lostArrivals++;
      if (price.hadZeroBound && !modalForZero) rejections.add(line, { code: 'row_bound_zero' });
      else packed.add(line, price);
    }
  }
  if (packed.size + rejections.count === 0) throw new FileRefusal({ code: 'import_no_rows' });
  return { packed, rejections, gaps };
}

function readDays(
  sheet: Worksheet,
  packed: PackedPrices,
  today: Day,
  answers: ImportAnswers,
): { dateOrder: DateOrder; days: (Day | Reason)[] } | Doubt {
  const dates = packed.dates.entries.map(({ first, rows }) => ({
    written: first.date,
    readings: readDay(first.date),
    rows,
  }));
  if (sheet.kind === 'workbook' && looksSwappedByExcel(dates)) throw new FileRefusal({ code: 'import_dates_swapped' });
  const dateOrder = answers.dateOrder ?? findDateOrder(dates);
  if (!dateOrder) {
    const proof = dates.find(({ readings }) => readings['month-first'] && !readings['day-first']) ?? dates[0];
    return { question: 'dateOrder', code: 'import_ask_date_order', params: { value: proof?.written ?? '' } };
  }
  if (answers.period === 'monthly') throw new FileRefusal({ code: 'import_monthly' });
  if (!answers.period && looksMonthly(dates.flatMap(({ readings }) => readings[dateOrder] ?? []))) {
    return { question: 'period', code: 'import_ask_period' };
  }
  const days = dates.map(({ readings }): Day | Reason => {
    const day = readings[dateOrder];
    if (!day) return fault('row_date_unreadable', 'date');
    return day > today ? { code: 'price_in_future' } : day;
  });
  return { dateOrder, days };
}

/** Writes nothing. Raises the questions that only reading every row can: what the dates mean, and new grades. */
export async function reviewSheet(
  platform: Platform,
  sheet: Worksheet,
  layout: TableLayout,
  answers: ImportAnswers,
  mandiLimit: MandiLimit,
): Promise<Review | Doubt> {
  const { db } = platform;
  const catalogue = await readCatalogue(platform);
  const checkNote = createNoteCheck(layout, answers, catalogue);
  const { packed, rejections, gaps } = await packSheet(sheet, layout, checkNote, answers.modalForZero);
  const rows = packed.size + rejections.count;
  const dated = readDays(sheet, packed, todayOn(platform), answers);
  if (isReason(dated)) return dated;

  const choices = new Map((await db.select().from(nameChoices)).map((choice) => [choice.key, choice]));
  const resolver = new NameResolver(catalogue, choices, answers);
  const slices = await resolveRows(packed, dated.days, resolver, rejections, await createVet(db, mandiLimit));

  const releasedLines = new Set(answers.releasedLines);
  const isReleased = (line: number): boolean => answers.releaseAll || releasedLines.has(line);
  const tally = new Tally(packed.size, answers);
  const judge = new RowJudge(db, layout.columns.includes('grade'), isReleased);
  for (const slice of slices()) {
    for (const verdict of await judge.judge(slice)) {
      if (verdict.outcome === 'rejected') rejections.add(verdict.row.line, { code: 'row_too_many_quotes' });
      else tally.add(verdict);
    }
  }
  if (tally.leavesGradesOpen) return { question: 'otherGrades', code: 'import_ask_other_grades' };

  const additions = additionsWithin(mandiLimit, resolver.additions);
  const names = orderBy(resolver.findings, [({ kind }) => NAME_KINDS.indexOf(kind), 'rows'], ['asc', 'desc']);
  const listed = { ...tally.listed(), rejected: await listRejectedRows(sheet, layout, rejections.list()) };
  return {
    report: {
      rows,
      ...tally.counts(),
      rejected: rejections.count,
      ...gaps,
      unknownNames: names.filter(({ decision }) => decision === 'none').length,
      rememberedNames: names.filter(isRemembered).length,
      createdCommodities: additions.commodities.length,
      createdMandis: additions.mandis.length,
      ...tally.span,
    },
    findings: { sheet: sheet.name, layout, dateOrder: dated.dateOrder, names, listed, rejections: rejections.list() },
    additions,
    slices,
    tally,
    readSeries: judge.readSeries,
  };
}
