import type { WordedPaper } from '#papers';
import type { Block } from './blocks';
import type { Typesetter } from './typesetter';

export interface Page {
  width: number;
  height: number;
  /** Drawn from the page's corner. */
  content: Block;
}

export type Layout = (paper: WordedPaper, type: Typesetter) => Page[];

/** A user's own line breaks are kept in an address or a note. */
export function typedLines(texts: string[]): string[] {
  return texts.flatMap((text) => text.split('\n'));
}
