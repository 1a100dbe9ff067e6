import type { FeeSource, FeeTotals } from '@tarazu/domain/books';
import type { CsvCell } from '@tarazu/domain/csv';
import type { Day, DayRange } from '@tarazu/domain/days';
import type { Paper } from '@tarazu/domain/papers';
import type { Words } from '#i18n';

import { groupBy } from 'es-toolkit';

import { feeTotals } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { formatNumber } from '@tarazu/domain/format';
import { toRupees } from '@tarazu/domain/money';
import { stated } from '../shared/facts';
import { formatPaise } from '../shared/words';
import { quantitiesInWords } from './words';

export interface FeeReport {
  /** The name of a charge that is held for others. */
  charge: string;
  range: DayRange;
  /** With one crop the rows are days, and otherwise crops. */
  crop?: FeeSource['commodity'];
  /** Oldest first. */
  lots: FeeSource[];
}

export interface FeeRow extends FeeTotals {
  label: string;
  /** The row's first lot. The total has none. */
  lot?: FeeSource;
}

export function feeRows(
  { t, format, language }: Words,
  { charge, crop, lots }: FeeReport,
): { rows: FeeRow[]; total: FeeRow } {
  const groups = Object.values(groupBy(lots, (lot) => (crop ? lot.date : (lot.commodityId ?? ''))));
  const rows = groups.flatMap((group) => {
    const [[lot], totals] = [group, feeTotals(group, charge)];
    if (!lot || totals.fee === 0) return [];
    const name = lot.commodity ? localName(lot.commodity, language) : t('books.views.entries');
    return { ...totals, lot, label: crop ? format.day(lot.date) : name };
  });
  return { rows, total: { ...feeTotals(lots, charge), label: t('lots.total') } };
}

export function feeColumns(
  words: Words,
  { crop, charge }: FeeReport,
): { title: string; text: (row: FeeRow) => string }[] {
  const { t } = words;
  return [
    { title: t(crop ? 'common.date' : 'lots.crop'), text: ({ label }) => label },
    { title: t('books.lot.bags'), text: ({ bags }) => formatNumber(bags) },
    { title: t('lots.weight'), text: (row) => quantitiesInWords(words, row) },
    { title: t('books.lot.value'), text: ({ value }) => formatPaise(value) },
    { title: charge, text: ({ fee }) => formatPaise(fee) },
  ];
}

export function feePaper(words: Words, report: FeeReport, date: Day): Paper {
  const { t, format, language } = words;
  const [{ rows, total }, columns] = [feeRows(words, report), feeColumns(words, report)];
  const cellsOf = (row: FeeRow): string[] => columns.map(({ text }) => text(row));
  return {
    title: t('lots.fees.paper', { charge: report.charge }),
    date,
    facts: stated([
      [t('periods.title'), format.period(report.range)],
      [t('lots.crop'), report.crop && localName(report.crop, language)],
    ]),
    table: {
      columns: columns.map(({ title }, index) => ({ title, figure: index > 0 })),
      rows: rows.map((row) => ({ cells: cellsOf(row) })),
      totals: cellsOf(total),
    },
    total: { label: t('lots.fees.collected'), amount: total.fee },
  };
}

export function feeTable(words: Words, report: FeeReport): CsvCell[][] {
  const { t } = words;
  const titles = feeColumns(words, report).map(({ title }) => title);
  return [
    [...titles.slice(0, 3), t('books.lot.unit'), ...titles.slice(3)],
    ...feeRows(words, report).rows.map(({ label, bags, quantities: [load], value, fee }) => [
      ...[label, bags, load?.quantity, load && t(`units.${load.unit}`)],
      ...[toRupees(value), toRupees(fee)],
    ]),
  ];
}
