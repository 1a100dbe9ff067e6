import type { Wordings } from '../wording';

export const catalogueTexts = {} satisfies Wordings;
