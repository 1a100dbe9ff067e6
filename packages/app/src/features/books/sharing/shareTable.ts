import type { CsvCell } from '@tarazu/domain/csv';
import type { ShareOutcome } from '#platform/share';

import { CSV_MIME_TYPE, toCsv } from '@tarazu/domain/csv';
import { shareFile } from '#platform/share';
import { today } from '#state';

export function shareTable(subject: string, rows: CsvCell[][]): Promise<ShareOutcome> {
  return shareFile({ name: `tarazu-${subject}-${today()}.csv`, mimeType: CSV_MIME_TYPE, text: toCsv(rows) });
}
