import type { Wordings } from '../wording';

export const pricesTexts = {} satisfies Wordings;
