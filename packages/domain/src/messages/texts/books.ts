import type { Wordings } from '../wording';

export const booksTexts = {} satisfies Wordings;
