import type { Wordings } from '../wording';

export const importsTexts = {} satisfies Wordings;
