import type { PaperFact, WordedPaper } from '#papers';
import type { Block, TextStyle } from './blocks';
import type { Layout } from './layout';
import type { Typesetter } from './typesetter';

import { dotted, factLine } from '#papers';
import { gap, MM, padded, paginate, qrCode, rule, shaded, sideBySide, stack } from './blocks';
import { tableBlocks } from './sheetTable';

const PAGE = { width: 210 * MM, height: 297 * MM };
const MARGIN = 14 * MM;
const WIDTH = PAGE.width - 2 * MARGIN;
const FOOT = 20;
const ROOM = PAGE.height - 2 * MARGIN - FOOT;

const LABEL_WIDTH = 110;
const SUMS_WIDTH = 300;
const INSET = 6;
const SIGNATURE_WIDTH = 130;
const CODE_SIDE = 30 * MM;

const BODY: TextStyle = { size: 10 };
const SMALL: TextStyle = { size: 8.5, ink: 'grey' };

function opening(paper: WordedPaper, type: Typesetter): Block[] {
  const { party } = paper;
  const valueWidth = WIDTH - LABEL_WIDTH;
  const labelled = (label: string, ...value: Block[]): Block =>
    padded(
      sideBySide([0, type.text(label, LABEL_WIDTH - INSET, { ...BODY, ink: 'grey' })], [LABEL_WIDTH, stack(...value)]),
      1,
    );
  const references = type.text(dotted(paper.references), WIDTH / 2, { ...BODY, align: 'right' });

  return [
    type.text(paper.firmName, WIDTH, { size: 18, bold: true, align: 'center' }),
    ...[...paper.address, dotted(paper.firmFacts)].map((line) => type.text(line, WIDTH, { size: 9, align: 'center' })),
    padded(rule(WIDTH, 1.2), 8),
    sideBySide(
      [0, type.text(dotted([paper.title, paper.stamp]), WIDTH / 2, { size: 14, bold: true })],
      [WIDTH / 2, stack(gap(4), references)],
    ),
    gap(6),
    party
      ? labelled(
          party.label,
          type.text(party.name, valueWidth, { ...BODY, bold: true }),
          type.text(party.details, valueWidth, SMALL),
        )
      : gap(0),
    ...paper.facts.map(([label, value]) => labelled(label, type.text(value, valueWidth, BODY))),
    gap(8),
  ];
}

function onOnePage(blocks: Block[]): Block[] {
  const whole = stack(...blocks);
  return whole.height < ROOM / 2 ? [whole] : blocks;
}

function reckoning(paper: WordedPaper, type: Typesetter): Block[] {
  const line = ([label, figure]: PaperFact, style = BODY): Block =>
    padded(sideBySide([INSET, type.pair(label, figure, SUMS_WIDTH - 2 * INSET, style)]), 1.5);
  const inWords = type.text(paper.totalInWords, SUMS_WIDTH - 2 * INSET, { size: 9 });
  const lines = [
    gap(4),
    ...paper.sums.map((sum) => line(sum)),
    padded(shaded(padded(line(paper.total, { size: 12, bold: true }), 2), SUMS_WIDTH), 3),
    sideBySide([INSET, inWords]),
    ...paper.afterTotal.map((sum) => line(sum)),
  ].map((block) => sideBySide([WIDTH - SUMS_WIDTH, block]));
  return onOnePage(lines);
}

function closing({ upiLink, payment, signatures }: WordedPaper, type: Typesetter): Block {
  const pitch = SIGNATURE_WIDTH + 2 * INSET;
  const places = signatures.map((caption, index) => {
    const under = type.text(caption, SIGNATURE_WIDTH, { ...SMALL, align: 'center' });
    const left = WIDTH - SIGNATURE_WIDTH - (signatures.length - 1 - index) * pitch;
    return [left, stack(gap(50), rule(SIGNATURE_WIDTH, 0.5), gap(2), under)] as const;
  });
  const left = upiLink ? CODE_SIDE : 0;
  const details = payment.map((fact) => type.text(factLine(fact), WIDTH - left - places.length * pitch, { size: 9 }));
  return sideBySide([0, upiLink ? qrCode(upiLink, CODE_SIDE) : gap(0)], [left, stack(gap(6), ...details)], ...places);
}

export const layOutSheet: Layout = (paper, type) => {
  const { table, title, references, party } = paper;
  const bodies = paginate(
    [
      ...opening(paper, type),
      ...(table ? tableBlocks(table, WIDTH, type) : []),
      // Nobody should sign a page that has no total on it.
      ...onOnePage([
        ...reckoning(paper, type),
        gap(8),
        ...paper.notes.map((note) => type.text(note, WIDTH, { size: 9 })),
        stack(padded(rule(WIDTH, 0.5, 'hairline'), 6), closing(paper, type)),
      ]),
    ],
    ROOM,
  );
  return bodies.map((body, index) => {
    const foot = type.pair(
      dotted([title, references[0], party?.name]),
      paper.pageLabel(index + 1, bodies.length),
      WIDTH,
      SMALL,
    );
    const column = stack(gap(MARGIN), body, gap(ROOM - body.height + FOOT / 2), bodies.length > 1 ? foot : gap(0));
    return { ...PAGE, content: sideBySide([MARGIN, column]) };
  });
};
