import type { Block, Pen, TextStyle } from './blocks';

import { sideBySide, stack } from './blocks';

/** Tall, to leave room for vowel marks. */
const LINE_HEIGHT = 1.45;
const BASELINE = 1.05;
const SHARE_OF_SLACK = { left: 0, center: 0.5, right: 1 };

const PICTURES = /\p{Emoji_Presentation}|\p{Extended_Pictographic}\ufe0f/gu;
const BREAKING_SPACE = /[^\S\u00a0]+/g;
const OTHER_INDIAN_LETTER = /[\u0980-\u0d7f]/g;
/** A letter with its marks, and with the letters that a halant joins to it. */
const SYLLABLE = /.(?:\u094d.|\p{M})*/gu;

const DEVANAGARI = 0x900;
const SCRIPT_BLOCK = 0x80;
const SHARED_PLACES = 0x70;
const GURMUKHI_TIPPI = '\u0a70';

/** Unicode lays India's scripts out alike, so a Gujarati or Punjabi name can be spelt in the font's Devanagari. */
function inDevanagari(letter: string): string {
  const place = letter.charCodeAt(0) % SCRIPT_BLOCK;
  if (place < SHARED_PLACES) return String.fromCharCode(DEVANAGARI + place);
  return letter === GURMUKHI_TIPPI ? '\u0902' : '';
}

function printable(text: string): string {
  return text.replace(PICTURES, '').replace(OTHER_INDIAN_LETTER, inDevanagari).replace(BREAKING_SPACE, ' ').trim();
}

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
