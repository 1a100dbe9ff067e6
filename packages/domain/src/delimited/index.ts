import Papa from 'papaparse';

import { Refusal } from '../messages';

export interface TableRow {
  /** Where the row starts in the file, counted from 1. */
  line: number;
  cells: string[];
}

export interface DelimitedReader {
  /** Takes the next piece of text, cut anywhere, and gives the rows that are now complete. */
  push(text: string): TableRow[];
  end(): TableRow[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const LINES_TO_FIND_SEPARATOR = 50;
const MAX_LINE_LENGTH = 100_000;
/** A quote that stays open for longer is a stray one, and must not swallow the rows below it. */
const MAX_LINES_IN_ROW = 10;
// A carriage return at the very end may be the first half of a Windows line end.
const LINE_END = /\r\n|\n|\r(?!$)/;

export function tidyCell(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}

/** The one that cuts the most lines, and of those into the most cells. Title lines cannot mislead it. */
function findSeparator(lines: string[]): string {
  const unquoted = lines.map((line) => line.replace(/"[^"]*"/g, ''));
  const scores = SEPARATORS.map((separator) =>
    unquoted.reduce((score, line) => score + Math.log(line.split(separator).length), 0),
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Nothing where the quotes do not pair up. */
function parseLines(lines: string[], separator: string): string[][] | undefined {
  const paddedQuote = new RegExp(`(^|[${separator}]) +(?=")| +$`, 'gm');
  const text = lines.join('\n').replace(/ {2,}/g, ' ').replace(paddedQuote, '$1');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: separator, newline: '\n' });
  return errors.length === 0 ? data : undefined;
}

/** The first row of these lines, and how many of them it takes. */
function parseFirstRow(lines: string[], separator: string): { cells: string[]; length: number } {
  for (let length = 1; length <= lines.length; length++) {
    const rows = parseLines(lines.slice(0, length), separator);
    if (!rows) continue;
    const cells = rows[0] ?? [];
    // Two stray quotes can pair up across lines. A cell that people wrapped does not hold a row's worth of separators.
    if (cells.some((cell) => cell.includes('\n') && cell.split(separator).length >= Math.max(cells.length, 4))) break;
    return { cells, length };
  }
  return { cells: lines[0]?.split(separator) ?? [], length: 1 };
}

/** Reads text separated by commas, semicolons, tabs or bars, a piece at a time. Blank rows are left out. */
export function createDelimitedReader(): DelimitedReader {
  let unfinished = '';
  let lines: string[] = [];
  let linesRead = 0;
  let separator: string | undefined;

  function takeRows(count: number): TableRow[] {
    separator ??= findSeparator(lines.filter(Boolean).slice(0, LINES_TO_FIND_SEPARATOR));
    const block = parseLines(lines.slice(0, count), separator);
    const rowsByLine = block?.length === count ? block : undefined;
    const rows: TableRow[] = [];
    let index = 0;
    while (index < count) {
      const { cells, length } = rowsByLine
        ? { cells: rowsByLine[index] ?? [], length: 1 }
        : parseFirstRow(lines.slice(index, index + MAX_LINES_IN_ROW), separator);
      const tidied = cells.map(tidyCell);
      if (tidied.some(Boolean)) rows.push({ line: linesRead + index + 1, cells: tidied });
      index += length;
    }
    lines = lines.slice(index);
    linesRead += index;
    return rows;
  }

  return {
    push(text) {
      lines = lines.concat((unfinished + text).split(LINE_END));
      unfinished = lines.pop() ?? '';
      if (unfinished.length > MAX_LINE_LENGTH) {
        throw new Refusal('invalid', 'file_line_too_long', { params: { line: String(linesRead + lines.length + 1) } });
      }
      return lines.length > LINES_TO_FIND_SEPARATOR ? takeRows(lines.length - MAX_LINES_IN_ROW) : [];
    },
    end() {
      if (unfinished) lines.push(unfinished.replace(/\r$/, ''));
      return takeRows(lines.length);
    },
  };
}

export function readDelimited(text: string): TableRow[] {
  const reader = createDelimitedReader();
  return [...reader.push(text), ...reader.end()];
}
