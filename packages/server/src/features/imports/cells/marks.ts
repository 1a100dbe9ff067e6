const DITTO_MARKS = /^(〃|"|''|,,|-+ ?do ?-+|ditto)$/i;
const NO_VALUE_MARKS = /^'?(n[./]?[ra]\.?|#n\/a|nil|null|nan|not reported|[-–—]+)$/i;
/** As Excel, Google Sheets and LibreOffice write them, and the hashes of a column that was too narrow. */
const SPREADSHEET_ERRORS = /^(#[a-z][a-z0-9/_]*[!?]|#{2,}|err:\d{3})$/i;
const TOTAL_LABELS = /(^|\s)(totals?|sub-?total|कुल|योग)(\s|:|$)/i;
const AVERAGE_LABELS = /^(average|avg|औसत)(\s|[.:]|$)/i;

/** The cell says "as above". */
export function isDitto(cell: string): boolean {
  return DITTO_MARKS.test(cell);
}

export function isNotReported(cell: string): boolean {
  return NO_VALUE_MARKS.test(cell);
}

export function isAverageLabel(cell: string): boolean {
  return AVERAGE_LABELS.test(cell);
}

export function isTotalLabel(cell: string): boolean {
  return TOTAL_LABELS.test(cell);
}

export function isSpreadsheetError(cell: string): boolean {
  return SPREADSHEET_ERRORS.test(cell);
}

/** The row has one text, in one cell or spread over several. */
export function isNote(cells: string[]): boolean {
  const text = cells.find(Boolean);
  return cells.every((cell) => !cell || cell === text);
}
