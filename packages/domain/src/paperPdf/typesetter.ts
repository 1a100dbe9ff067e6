import type { Block, Pen, TextStyle } from './blocks';

import { printable, SYLLABLE } from '#papers';
import { sideBySide, stack } from './blocks';

/** Tall, to leave room for vowel marks. */
const LINE_HEIGHT = 1.45;
const BASELINE = 1.05;
const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 };

export interface Typesetter {
  widthOf(text: string, size: number): number;
  /** Wraps to the width. */
  text(text: string | null | undefined, width: number, style: TextStyle): Block;
  /** A label, and its figure at the right: beside it if there is room, or else under it. */
  pair(label: string, figure: string, width: number, style: TextStyle): Block;
}

export function createTypesetter(ruler: Pick<Pen, 'widthOf'>): Typesetter {
  function fill(pieces: string[], joint: string, fits: (line: string) => boolean): string[] {
    const lines: string[] = [];
    for (const piece of pieces) {
      const longer = lines.length > 0 && lines.at(-1) + joint + piece;
      if (longer && fits(longer)) lines[lines.length - 1] = longer;
      else lines.push(piece);
    }
    return lines;
  }

  function wrap(text: string, width: number, size: number): string[] {
    const fits = (line: string): boolean => ruler.widthOf(line, size) <= width;
    if (fits(text)) return text ? [text] : [];
    const words = text.split(' ').flatMap((word) => (fits(word) ? word : fill(word.match(SYLLABLE) ?? [], '', fits)));
    return fill(words, ' ', fits);
  }

  const typesetter: Typesetter = {
    widthOf: (text, size) => ruler.widthOf(printable(text), size),

    text(text, width, style) {
      const { size, align = 'left' } = style;
      const lines = wrap(printable(text ?? ''), width, size);
      return {
        height: lines.length * size * LINE_HEIGHT,
        draw: (pen, x, y) =>
          lines.forEach((line, index) => {
            const indent = SHARE_OF_SLACK[align] && SHARE_OF_SLACK[align] * (width - pen.widthOf(line, size));
            pen.write(line, x + indent, y + size * (index * LINE_HEIGHT + BASELINE), style);
          }),
      };
    },

    pair(label, figure, width, style) {
      const room = width - typesetter.widthOf(figure, style.size) - style.size / 2;
      const right = typesetter.text(figure, width, { ...style, align: 'right' });
      return room > Math.min(width / 2, typesetter.widthOf(label, style.size))
        ? sideBySide([0, typesetter.text(label, room, style)], [0, right])
        : stack(typesetter.text(label, width, style), right);
    },
  };
  return typesetter;
}
