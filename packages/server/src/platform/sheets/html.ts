import type { DelimitedReader, TableRow } from '@tarazu/domain/delimited';

import { Parser } from 'htmlparser2';

import { tidyCell } from '@tarazu/domain/delimited';
import { MAX_IMPORT_COLUMNS } from '@tarazu/domain/imports';
import { Refusal } from '@tarazu/domain/messages';
import { DITTO } from './worksheet';

/** A raised footnote number would otherwise become a figure's last digit. */
const UNSEEN_TAGS = new Set(['script', 'style', 'title', 'sup']);
const MAX_CELL_LENGTH = 10_000;
const MAX_DEPTH = 500;

/** Reads the tables of a web page. Rows are numbered as a spreadsheet shows them, with text above a table as a row. */
export function createHtmlReader(): DelimitedReader {
  const rows: TableRow[] = [];
  /** For each column, how many more rows a cell above it covers. */
  const covered: number[] = [];
  let cells: string[] = [];
  let span = { rows: 1, columns: 1 };
  let text = '';
  let line = 0;
  let depth = 0;
  let unseen = false;

  function passCoveredColumns(): void {
    for (let left = covered[cells.length]; left; left = covered[cells.length]) {
      covered[cells.length] = left - 1;
      cells.push(DITTO);
    }
  }

  function endCell(): void {
    for (let column = 0; column < span.columns && cells.length <= MAX_IMPORT_COLUMNS; column++) {
      passCoveredColumns();
      covered[cells.length] = span.rows - 1;
      cells.push(tidyCell(text));
    }
    text = '';
  }

  function addRow(rowCells: string[]): void {
    line++;
    if (rowCells.some(Boolean)) rows.push({ line, cells: rowCells });
    cells = [];
    text = '';
  }

  const parser = new Parser({
    onopentag(tag, { rowspan, colspan }) {
      if (++depth > MAX_DEPTH) throw new Refusal('unsupported', 'import_format_unknown');
      unseen = UNSEEN_TAGS.has(tag);
      if (tag === 'br') text += ' ';
      if (tag === 'table') covered.length = 0;
      if (tag === 'tr' && text.trim()) addRow([tidyCell(text)]);
      if (tag === 'td' || tag === 'th') {
        const count = (attribute = ''): number => Math.max(1, parseInt(attribute) || 1);
        span = { rows: count(rowspan), columns: count(colspan) };
        text = '';
      }
    },
    ontext(piece) {
      if (!unseen && text.length < MAX_CELL_LENGTH) text += piece;
    },
    onclosetag(tag) {
      depth--;
      unseen = false;
      if (tag === 'td' || tag === 'th') endCell();
      if (tag === 'tr') {
        passCoveredColumns();
        addRow(cells);
      }
    },
  });

  return {
    push(piece) {
      parser.write(piece);
      return rows.splice(0);
    },
    end() {
      parser.end();
      return rows.splice(0);
    },
  };
}
