/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { Font } from 'fontkit';
import type { ComponentChildren } from 'preact';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { mapValues, sumBy } from 'es-toolkit';

import { printable, SCRIPT_RUN, SYLLABLE } from '@tarazu/domain/papers';
import { FONT_FILES } from '#platform/layout';

const ELLIPSIS = '…';

export interface TextStyle {
  size: number;
  color: string;
  bold?: boolean;
  /** Ends at `x`, where it would otherwise start. */
  alignsRight?: boolean;
  maxWidth?: number;
}

/** Draws text as outlines, so that a picture needs no font on the machine and no one's words reach the SVG as markup. */
export interface Lettering {
  widthOf(text: string, style: TextStyle): number;
  write(text: string, x: number, baseline: number, style: TextStyle): ComponentChildren;
  /** Whatever does not fit is left on the last line, for `write` to cut short. */
  wrap(text: string, maxLines: number, style: TextStyle): string[];
}

export async function loadLettering(folder: string): Promise<Lettering> {
  const { create } = await import('fontkit');
  const fonts = mapValues(FONT_FILES, (file) => create(readFileSync(path.join(folder, file))) as Font);
  const fontOf = ({ bold }: TextStyle): Font => (bold ? fonts.bold : fonts.regular);
  const scaleOf = (style: TextStyle): number => style.size / fontOf(style).unitsPerEm;

  function shape(text: string, style: TextStyle): ReturnType<Font['layout']>[] {
    return Array.from(printable(text).match(SCRIPT_RUN) ?? [], (run) => fontOf(style).layout(run));
  }

  const widthOf: Lettering['widthOf'] = (text, style) =>
    scaleOf(style) * sumBy(shape(text, style), (run) => run.advanceWidth);
  const fits = (text: string, style: TextStyle): boolean =>
    style.maxWidth === undefined || widthOf(text, style) <= style.maxWidth;

  function shorten(text: string, style: TextStyle): string {
    const syllables = Array.from(text.match(SYLLABLE) ?? []);
    let shown = text;
    while (syllables.length > 0 && !fits(shown, style)) {
      const share = Math.max(0, style.maxWidth ?? 0) / widthOf(shown, style);
      syllables.length = Math.floor(syllables.length * share);
      shown = syllables.length > 0 ? syllables.join('') + ELLIPSIS : '';
    }
    return shown;
  }

  return {
    widthOf,

    write(text, x, baseline, style) {
      const scale = scaleOf(style);
      let outline = '';
      let advance = 0;
      for (const { glyphs, positions } of shape(shorten(printable(text), style), style)) {
        for (const [index, { xAdvance, xOffset, yOffset }] of positions.entries()) {
          outline += glyphs[index]?.path.translate(advance + xOffset, yOffset).toSVG();
          advance += xAdvance;
        }
      }
      // An empty attribute is written as HTML has it, which an SVG file may not.
      if (!outline) return null;
      const left = style.alignsRight ? x - advance * scale : x;
      return (
        <path d={outline} fill={style.color} transform={`translate(${left} ${baseline}) scale(${scale} ${-scale})`} />
      );
    },

    wrap(text, maxLines, style) {
      const lines: string[] = [];
      for (const word of printable(text).split(' ')) {
        const longer = lines.length > 0 && `${lines.at(-1)} ${word}`;
        if (longer && (lines.length === maxLines || fits(longer, style))) lines[lines.length - 1] = longer;
        else lines.push(word);
      }
      return lines;
    },
  };
}
