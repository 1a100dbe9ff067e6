export interface WorkbookTask {
  path: string;
  format: 'xls' | 'xlsx';
}

/** How the reading process ends when the fault is the file's. */
export const EXIT_CODES = { unreadable: 65, tooHeavy: 66 };
