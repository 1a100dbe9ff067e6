import type { Wordings } from '../wording';

export const tradesTexts = {} satisfies Wordings;
