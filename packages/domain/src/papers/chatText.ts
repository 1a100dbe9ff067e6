import type { PaperRow } from './paper';
import type { WordedPaper } from './wording';

import { compact } from 'es-toolkit';

import { dotted, factLine, foldRow } from './wording';

/** Nobody reads a longer message, and a chat refuses a much longer one. The PDF has every row. */
const MAX_ROWS = 100;
/** A chat folds away the rest of a message with more rows, so its total is also told at the top. */
const ROWS_IN_VIEW = 5;

function tableLines({ table, rowsLeftOut }: WordedPaper): string[] {
  if (!table) return [];
  const { rows, totals } = table;
  const rowText = ({ cells, note }: PaperRow): string => {
    const { words, figures } = foldRow(table, cells);
    return compact([words, note, dotted(figures.map((figure) => figure.join(' ')))]).join('\n   ');
  };
  return compact([
    rows.length > MAX_ROWS && rowsLeftOut(rows.length - MAX_ROWS),
    ...rows.slice(-MAX_ROWS).map(rowText),
    totals && rowText({ cells: totals }),
  ]);
}

export function chatText(paper: WordedPaper): string {
  const { party, table, total } = paper;
  const paragraphs = [
    [paper.firmName, ...paper.address, dotted(paper.firmFacts)],
    [
      dotted([paper.title, paper.stamp]),
      dotted(paper.references),
      party && factLine([party.label, party.name]),
      ...paper.facts.map(factLine),
      table && table.rows.length > ROWS_IN_VIEW && factLine(total),
    ],
    tableLines(paper),
    [...paper.sums.map(factLine), factLine(total), paper.totalInWords, ...paper.afterTotal.map(factLine)],
    paper.notes,
    paper.payment.map(factLine),
  ];
  return compact(paragraphs.map((lines) => compact(lines).join('\n'))).join('\n\n');
}
