import type { TableRow } from '@tarazu/domain/delimited';
import type { Reason, Rejection, RowFinding, TableLayout } from '@tarazu/domain/imports';
import type { Worksheet } from '#platform/sheets';

import { sortBy } from 'es-toolkit';

import { LANGUAGES } from '@tarazu/domain/format';
import { MAX_LISTED_ROWS } from '@tarazu/domain/imports';
import { translator } from '@tarazu/domain/languages';
import { excerpt } from '../reasons';
import { readDataRows } from '../table/dataRows';

export interface RejectedRow extends TableRow {
  reason: Reason;
}

/** Keeps only the lines: the rows themselves are read from the file again when someone wants them. */
export class Rejections {
  count = 0;
  private readonly byReason = new Map<string, Rejection>();

  add(line: number, reason: Reason): void {
    const key = `${reason.code} ${reason.columns}`;
    const rejection = this.byReason.get(key) ?? { reason, lines: [] };
    this.byReason.set(key, rejection);
    rejection.lines.push(line);
    this.count++;
  }

  list(): Rejection[] {
    return [...this.byReason.values()];
  }
}

/** Whether a file began as another's rejected rows, which it therefore completes. */
export function isOfRejectedRows([first, second]: string[]): boolean {
  return LANGUAGES.map(translator).some(
    (t) => first === t('imports.csvHeadings.line') && second === t('imports.csvHeadings.reason'),
  );
}

/** In the file's order, with each reason now quoting the cell at fault. */
export async function* readRejectedRows(
  sheet: Worksheet,
  layout: TableLayout,
  rejections: Rejection[],
): AsyncGenerator<RejectedRow[]> {
  const reasons = new Map(rejections.flatMap(({ reason, lines }) => lines.map((line) => [line, reason] as const)));
  if (reasons.size === 0) return;
  for await (const rows of readDataRows(sheet, layout)) {
    yield rows.flatMap(({ line, cells }) => {
      const reason = reasons.get(line);
      if (!reason) return [];
      reasons.delete(line);
      const value = cells[layout.columns.findIndex((role) => reason.columns?.includes(role))] ?? '';
      return { line, cells, reason: { ...reason, params: { value: excerpt(value) } } };
    });
    if (reasons.size === 0) return;
  }
}

/** The rarest reasons are chosen first, so that thousands of rows of one unknown mandi cannot crowd out the rest. */
export async function listRejectedRows(
  sheet: Worksheet,
  layout: TableLayout,
  rejections: Rejection[],
): Promise<RowFinding[]> {
  let room = MAX_LISTED_ROWS;
  const chosen = sortBy(rejections, [({ lines }) => lines.length]).map(({ reason, lines }) => {
    const listed = lines.slice(0, room);
    room -= listed.length;
    return { reason, lines: listed };
  });
  const findings: RowFinding[] = [];
  for await (const rows of readRejectedRows(sheet, layout, chosen)) {
    findings.push(...rows.map(({ line, cells, reason }) => ({ line, reason, text: excerpt(cells.join(', ')) })));
  }
  return findings;
}
