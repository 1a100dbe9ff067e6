import type { CsvCell } from '@tarazu/domain/csv';

import { CSV_MIME_TYPE, toCsv } from '@tarazu/domain/csv';
import { reportIfFault } from '../../../api';
import { translate } from '../../../i18n';
import { shareFile } from '../../../platform/share';
import { toast } from '../../../ui';
import { today } from '../shared/words';

/** Offers a CSV file through the share sheet. A failure shows in a toast. */
export async function shareTable(subject: string, rows: CsvCell[][] | Promise<CsvCell[][]>): Promise<void> {
  try {
    const outcome = await shareFile({
      name: `tarazu-${subject}-${today()}.csv`,
      mimeType: CSV_MIME_TYPE,
      text: toCsv(await rows),
    });
    if (outcome === 'downloaded') toast.success(translate('books.share.downloaded'));
  } catch (error) {
    reportIfFault(error);
    toast.error(error);
  }
}
