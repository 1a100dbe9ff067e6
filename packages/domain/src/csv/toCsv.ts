import Papa from 'papaparse';

/** Give figures as numbers: only text is guarded against formulas, so −500 stays a number. Paise do not fit. */
export type CsvCell = string | (number & { readonly money?: 'rupees' }) | null | undefined;

// Without it Excel reads the file in the system's old code page and garbles Hindi.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

// Papa Parse's own pattern misses a formula that runs over several lines. What `verbatim` writes can do nothing.
const FORMULA_START = /^(?!="[\w ./:,-]+"$)[=+\-@\t\r]/;

const LIKE_A_FIGURE_OR_DATE = /^(?=[\d.]|jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[\w ./:,-]+$/i;
const PLAIN_COUNT = /^[1-9]\d{0,10}$/;

/** For a number on a paper. Left bare, a spreadsheet would show `007` as 7 and `12/3` as a day in March. */
export function verbatim(text: string | null | undefined): string | null | undefined {
  return text && LIKE_A_FIGURE_OR_DATE.test(text) && !PLAIN_COUNT.test(text) ? `="${text}"` : text;
}

/** A whole CSV file, headings first, that a spreadsheet opens with users' text as text. */
export function toCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START, newline: LINE_END }) + LINE_END;
}
