import type { Wordings } from '../wording';

export const contentTexts = {} satisfies Wordings;
