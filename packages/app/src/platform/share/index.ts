import { sharing } from './sharing';

export type { ServerFile, ShareOutcome } from './types';
export const { shareDownload, shareFile, shareText } = sharing;
