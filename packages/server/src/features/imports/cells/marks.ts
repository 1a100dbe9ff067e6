export const DITTO = '〃';

const DITTO_MARKS = /^(〃|"|''|,,|-+ ?do ?-+|ditto)$/i;
const NO_VALUE_MARKS = /^'?(n[./]?[ra]\.?|#n\/a|nil|null|nan|not reported|[-–—]+)$/i;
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
