import { sumBy } from 'es-toolkit';

// Every length is in points, from the top left.
export const MM = 72 / 25.4;

export const INKS = { black: '#000000', grey: '#52525b', hairline: '#c4c4c9', shade: '#f0f0f2' };
export type Ink = keyof typeof INKS;

export interface TextStyle {
  size: number;
  bold?: boolean;
  ink?: Ink;
  align?: 'left' | 'center' | 'right';
}

export interface Pen {
  widthOf(text: string, size: number): number;
  write(text: string, x: number, baseline: number, style: TextStyle): void;
  box(x: number, y: number, width: number, height: number, ink: Ink): void;
  qrCode(text: string, x: number, y: number, side: number): void;
}

/** A measured piece of a paper. No page breaks inside it. */
export interface Block {
  height: number;
  draw(pen: Pen, x: number, y: number): void;
  /** Repeated above it when it is the first on a page. */
  head?: Block;
}

export function gap(height: number): Block {
  return { height, draw() {} };
}

export function rule(width: number, height: number, ink: Ink = 'black'): Block {
  return { height, draw: (pen, x, y) => pen.box(x, y, width, height, ink) };
}

export function qrCode(text: string, side: number): Block {
  return { height: side, draw: (pen, x, y) => pen.qrCode(text, x, y, side) };
}

export function stack(...blocks: Block[]): Block {
  return {
    height: sumBy(blocks, ({ height }) => height),
    draw(pen, x, top) {
      let y = top;
      for (const block of blocks) {
        block.draw(pen, x, y);
        y += block.height;
      }
    },
  };
}

export function sideBySide(...columns: (readonly [left: number, Block])[]): Block {
  return {
    height: Math.max(0, ...columns.map(([, { height }]) => height)),
    draw: (pen, x, y) => columns.forEach(([left, block]) => block.draw(pen, x + left, y)),
  };
}

export function padded(block: Block, space: number): Block {
  return stack(gap(space), block, gap(space));
}

export function shaded(block: Block, width: number): Block {
  return sideBySide([0, rule(width, block.height, 'shade')], [0, block]);
}

/** Deals blocks out to pages that each have this much room. */
export function paginate(blocks: Block[], room: number): Block[] {
  const pages: Block[] = [];
  let page: Block[] = [];
  let used = 0;
  for (const block of blocks) {
    if (used > 0 && used + block.height > room) {
      pages.push(stack(...page));
      page = block.head ? [block.head] : [];
      used = block.head?.height ?? 0;
    }
    page.push(block);
    used += block.height;
  }
  return [...pages, stack(...page)];
}
