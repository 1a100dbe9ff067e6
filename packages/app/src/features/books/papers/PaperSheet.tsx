import type { Paper } from '@tarazu/domain/papers';
import type { ReactElement } from 'react';
import type { Words } from '#i18n';

import { chatText, wordPaper } from '@tarazu/domain/papers';
import { ShareTextSheet } from '../sharing/ShareTextSheet';
import { useFirm } from './useFirm';

export interface PaperSheetProps {
  title: string;
  /** It is given the words of the paper's language, which need not be the screen's. */
  describe: (words: Words) => Paper | Paper[];
  onClose: () => void;
}

export function PaperSheet({ describe, ...sheet }: PaperSheetProps): ReactElement {
  const firm = useFirm();
  const compose = (words: Words): string =>
    [describe(words)]
      .flat()
      .map((paper) => chatText(wordPaper(paper, firm, words.language)))
      .join('\n\n');
  return <ShareTextSheet {...sheet} compose={compose} />;
}
