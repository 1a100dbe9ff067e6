import type { Wordings } from '../wording';

export const accountsTexts = {} satisfies Wordings;
