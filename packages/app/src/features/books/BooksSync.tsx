import { useEffect } from 'react';

import { useLiveEvent, useOnConnect } from '../../api';
import { onForegroundChange } from '../../platform/foreground';
import { useIsOnline, useTabBadge } from '../../state';
import { useBooks, useOpenBooks } from './hooks';

/** Syncs at every hint that it may work or be needed, whichever screen is showing. */
export function BooksSync(): null {
  const { syncing } = useOpenBooks();
  const { queue } = useBooks();
  const isOnline = useIsOnline();

  useEffect(() => void syncing.soon(), [syncing, isOnline]);
  useEffect(() => onForegroundChange((inForeground) => inForeground && syncing.soon()), [syncing]);
  useOnConnect(syncing.soon);
  useLiveEvent('books.changed', ({ changeId }) => {
    if (!queue.some(({ change }) => change.id === changeId)) void syncing.soon();
  });
  useTabBadge('Books', queue.filter(({ refusal }) => refusal).length);
  return null;
}
