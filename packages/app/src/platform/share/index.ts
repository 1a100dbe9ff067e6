import { sharing } from './sharing';

export type { ShareOutcome } from './types';
export const { shareDownload, shareFile, shareText } = sharing;
