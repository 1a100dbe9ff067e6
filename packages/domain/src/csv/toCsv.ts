import Papa from 'papaparse';

/** Give figures as numbers: only text is guarded against formulas, so −500 stays a number. Paise do not fit. */
export type CsvCell = string | (number & { readonly money?: 'rupees' }) | null | undefined;

// Without it Excel reads the file in the system's old code page and garbles Hindi.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

// Papa Parse's own pattern misses a formula that runs over several lines.
const FORMULA_START = /^[=+\-@\t\r]/;

/** A whole CSV file, headings first, that a spreadsheet opens with users' text as text. */
export function toCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: LINE_END }) + LINE_END;
}
