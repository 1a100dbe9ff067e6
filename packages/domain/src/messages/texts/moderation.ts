import type { Wordings } from '../wording';

export const moderationTexts = {} satisfies Wordings;
