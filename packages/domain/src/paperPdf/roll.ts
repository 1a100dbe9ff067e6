import type { PaperFact, PaperRow, PaperTable, WordedPaper } from '#papers';
import type { Block, TextStyle } from './blocks';
import type { Layout } from './layout';
import type { Typesetter } from './typesetter';

import { dotted, factLine, foldRow } from '#papers';
import { gap, MM, padded, paginate, qrCode, rule, sideBySide, stack } from './blocks';

// A thermal printer has no grey, so all of this is black.

/** A printer's app draws each page as one picture, which must fit in a phone's memory. */
const LONGEST_PAGE = 1000 * MM;
const END_MARGIN = 4 * MM;
const CODE_SIDE = 36 * MM;

function rollBlocks(paper: WordedPaper, type: Typesetter, width: number, size: number): Block[] {
  const { party, table, upiLink } = paper;
  const text = (words: string | null | undefined, style?: Partial<TextStyle>): Block =>
    type.text(words, width, { size, ...style });
  const pair = ([label, figure]: PaperFact, style?: Partial<TextStyle>): Block =>
    type.pair(label, figure, width, { size, ...style });
  const centred = (words: string): Block => text(words, { size: size - 0.5, align: 'center' });
  const divider = padded(rule(width, 0.7), 3);

  function tableRows(folded: PaperTable): Block[] {
    const result = folded.columns.at(-1);
    const row = ({ cells, note }: PaperRow): Block => {
      const { words, figures } = foldRow(folded, cells);
      const hasResult = result?.figure && cells.at(-1);
      const [[, amount] = ['', '']] = hasResult ? figures.splice(result.running ? -2 : -1, 1) : [];
      const working = dotted(figures.map((figure) => figure.join(' ').replaceAll(' ', '\u00a0')));
      const smallPrint = [note, working].map((line) => text(line, { size: size - 0.5 }));
      return padded(stack(pair([words, amount], { bold: true }), ...smallPrint), 2);
    };
    return [
      divider,
      text(result?.figure && !result.running ? result.title : '', { size: size - 0.5, align: 'right' }),
      ...folded.rows.map(row),
      ...(folded.totals ? [divider, row({ cells: folded.totals })] : []),
    ];
  }

  return [
    text(paper.firmName, { size: size + 3, bold: true, align: 'center' }),
    ...[...paper.address, ...paper.firmFacts].map(centred),
    divider,
    text(dotted([paper.title, paper.stamp]), { size: size + 2, bold: true, align: 'center' }),
    text(dotted(paper.references), { align: 'center' }),
    gap(3),
    text(party && factLine([party.label, party.name]), { bold: true }),
    text(party?.details),
    ...paper.facts.map((fact) => text(factLine(fact))),
    ...(table ? tableRows(table) : []),
    ...(paper.sums.length > 0 ? [divider, ...paper.sums.map((sum) => pair(sum))] : []),
    stack(divider, pair(paper.total, { size: size + 1.5, bold: true }), text(paper.totalInWords)),
    ...paper.afterTotal.map((sum) => pair(sum)),
    divider,
    ...paper.notes.map((note) => text(note)),
    ...(upiLink ? [sideBySide([(width - CODE_SIDE) / 2, qrCode(upiLink, CODE_SIDE)])] : []),
    ...paper.payment.map(factLine).map(centred),
    ...paper.signatures.map((caption) => stack(gap(26), rule(width, 0.5), centred(caption))),
  ];
}

/** Takes the paper's width and the printer's, in millimetres. A page is as long as what it says. */
export function rollLayout(paperWidth: number, printedWidth: number, size: number): Layout {
  return (paper, type) =>
    paginate(rollBlocks(paper, type, printedWidth * MM, size), LONGEST_PAGE).map((body) => {
      const content = sideBySide([((paperWidth - printedWidth) / 2) * MM, padded(body, END_MARGIN)]);
      return { width: paperWidth * MM, height: content.height, content };
    });
}
