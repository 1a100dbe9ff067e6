import type { Wordings } from '../wording';

export const organisationsTexts = {} satisfies Wordings;
