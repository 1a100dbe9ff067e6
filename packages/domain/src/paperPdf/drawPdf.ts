// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- an ambient module cannot be imported
/// <reference path="./pdfkit.d.ts" />
import type { PageSize, WordedPaper } from '#papers';
import type { Pen } from './blocks';
import type { Layout } from './layout';
import type { Run } from './runs';

import { delay, memoize, sumBy } from 'es-toolkit';
import { PDFDocument } from 'pdfkit';
import { toBytes } from 'pdfkit/output';

import { qrOutline } from '#papers';
import { INKS } from './blocks';
import { rollLayout } from './roll';
import { runsOf } from './runs';
import { layOutSheet } from './sheet';
import { createTypesetter } from './typesetter';

const LAYOUTS: Record<PageSize, Layout> = {
  a4: layOutSheet,
  roll80: rollLayout(80, 72, 9.5),
  roll58: rollLayout(58, 48, 8.5),
};

/** Bold is the one font with its outline stroked: a second font would double the download and the wait. */
const BOLD_STROKE = 0.028;

/** `main` must have Latin, Devanagari and ₹. */
type PaperFonts = Record<Run['font'], Uint8Array>;

/** With a list of features, even an empty one, pdfkit shapes a run whole and so puts its words from right to left. */
const SHAPING = { main: {}, urdu: { features: [] } };

function createPen(document: PDFDocument): Pen {
  const measured = memoize((line: string) =>
    runsOf(line).map(({ text, font }) => ({
      text,
      font,
      ems: document.font(font).fontSize(1).widthOfString(text, SHAPING[font]),
    })),
  );
  const outlineOf = memoize(qrOutline);
  return {
    widthOf: (text, size) => size * sumBy(measured(text), ({ ems }) => ems),
    write(line, left, baseline, { size, bold, ink = 'black' }) {
      const runs = measured(line);
      document.fontSize(size).fillColor(INKS[ink]);
      if (bold) document.strokeColor(INKS[ink]).lineWidth(size * BOLD_STROKE);
      let x = left;
      for (const { text, font, ems } of runs) {
        document.font(font).text(text, x, baseline, {
          ...SHAPING[font],
          baseline: 'alphabetic',
          lineBreak: false,
          fill: true,
          stroke: bold,
        });
        x += size * ems;
      }
    },
    box: (x, y, width, height, ink) => void document.rect(x, y, width, height).fill(INKS[ink]),
    qrCode(text, x, y, side) {
      const outline = outlineOf(text);
      document.save().translate(x, y);
      document.scale(side / outline.side).path(outline.path);
      document.fill(INKS.black).restore();
    },
  };
}

/** One PDF, in which each paper starts a page. */
export async function drawPdf(
  title: string,
  papers: WordedPaper[],
  size: PageSize,
  fonts: PaperFonts,
): Promise<Uint8Array<ArrayBuffer>> {
  const document = new PDFDocument({ font: null, autoFirstPage: false, info: { Title: title, Creator: 'Tarazu' } });
  document.registerFont('main', fonts.main).registerFont('urdu', fonts.urdu);
  const bytes = toBytes(document);
  const pen = createPen(document);
  const typesetter = createTypesetter(pen);
  for (const paper of papers) {
    for (const { width, height, content } of LAYOUTS[size](paper, typesetter)) {
      document.addPage({ size: [width, height], margin: 0 });
      content.draw(pen, 0, 0);
      // The screen shares this thread.
      await delay(0);
    }
  }
  document.end();
  return bytes;
}
