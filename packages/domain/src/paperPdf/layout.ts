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
