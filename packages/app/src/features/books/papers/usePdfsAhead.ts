import { useEffect } from 'react';

import { $mayMakePdfs } from '#platform/pdf';
import { useCurrentBook } from '../members/choice';
import { useLetterhead } from './useFirm';

/** A farmer is spared the download, until he writes a letterhead or asks for a PDF. */
export function usePdfsAhead(): void {
  const hasLetterhead = !!useLetterhead();
  const prints = useCurrentBook().ownerRoleType !== 'farmer' || hasLetterhead;
  useEffect(() => $mayMakePdfs.set(prints), [prints]);
}
