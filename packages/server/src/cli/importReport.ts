import type { BulkReport, ListedRow } from '@tarazu/domain/imports';

import { compact, uniq } from 'es-toolkit';

import { formatDay, formatNumber, formatRupees } from '@tarazu/domain/format';

const ROWS_SHOWN = 20;
const NAMES_SHOWN = 10;

function describeRow({ line, message, price, text }: ListedRow): string {
  const subject = price ? `${price.commodity.name}, ${price.mandi.name}, ${formatRupees(price.modalPrice)}` : text;
  return `  line ${line}: ${message} (${subject})`;
}

function describeRows(heading: string, rows: ListedRow[], count: number): string[] {
  if (count === 0) return [];
  const rest = count > ROWS_SHOWN ? [`  and ${formatNumber(count - ROWS_SHOWN)} more`] : [];
  return [heading, ...rows.slice(0, ROWS_SHOWN).map(describeRow), ...rest];
}

function describeCounts(counts: Record<string, number>): string {
  return Object.entries(counts)
    .map(([name, count]) => `${formatNumber(count)} ${name}`)
    .join(', ');
}

/** An import's report for a person at the terminal. */
export function describeImport(file: string, report: BulkReport): string {
  const { rows, saved, repeated, held, rejected, replaced, unchanged, unknownNames } = report;
  const days = uniq(compact([report.firstDate, report.lastDate])).map((day) => formatDay(day, 'en'));
  const created = { mandis: report.createdMandis, commodities: report.createdCommodities };
  const overruled = report.repeatedRows.filter(({ code }) => code === 'row_overruled');
  const names = [...report.unmatchedNames.slice(0, NAMES_SHOWN), ...(unknownNames > NAMES_SHOWN ? ['…'] : [])];

  const details = compact([
    report.importId === null && 'This was a dry run: nothing has been saved.',
    saved > 0 && `${days.join(' to ')}: ${describeCounts({ new: report.added, replaced, unchanged })}`,
    created.mandis + created.commodities > 0 && `New in the lists: ${describeCounts(created)}`,
    report.modalOnly && `Rows whose modal stands in for a missing min or max: ${formatNumber(report.modalOnly)}`,
    report.lostArrivals &&
      `Rows whose arrivals are a spreadsheet’s error, and are left out: ${formatNumber(report.lostArrivals)}`,
    report.ignoredColumns.length > 0 && `Columns not used: ${report.ignoredColumns.join(', ')}`,
    ...describeRows('Rejected:', report.rejectedRows, rejected),
    ...describeRows('Held until confirmed in the Staff Console:', report.heldRows, held),
    ...describeRows('Differ from a typed price, which stands without --replace-typed:', report.typedRows, report.typed),
    report.converted > 0 && `Converted from their mandi’s own unit: ${formatNumber(report.converted)}`,
    ...describeRows('Gave way to a later row with other prices:', overruled, overruled.length),
    unknownNames > 0 && `Names not in the lists (${formatNumber(unknownNames)}): ${names.join('; ')}`,
    unknownNames > 0 && 'Map them in the Staff Console, or add them with --create-missing.',
    report.rejectedRows.some(({ code }) => code === 'row_bound_zero') &&
      `--modal-for-zero would accept the rows with a zero min or max (${formatNumber(report.zeroBounds)}).`,
  ]);
  return [`${file}: ${describeCounts({ rows, saved, repeated, held, rejected })}`, ...details].join('\n  ') + '\n';
}
