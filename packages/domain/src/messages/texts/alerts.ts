import type { Wordings } from '../wording';

export const alertsTexts = {} satisfies Wordings;
