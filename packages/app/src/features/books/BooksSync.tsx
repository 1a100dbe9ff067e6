import { useEffect, useRef } from 'react';

import { useLiveEvent, useOnConnect } from '#api';
import { useCommodities } from '#features/catalogue';
import { translate } from '#i18n';
import { onForegroundChange } from '#platform/foreground';
import { refreshBookList, useBookList } from '#queries/bookMembers';
import { useIsOnline, useTabBadge } from '#state';
import { toast } from '#ui';
import { useBooks, useOpenBooks, useWaiting } from './hooks';
import { rememberBooks } from './members/choice';
import { usePdfsAhead } from './papers/usePdfsAhead';
import { openHeldBooks, syncAfterChange, syncOpenBooks } from './session';

/** Syncs at every hint that it may work or be needed, whichever screen is showing. */
export default function BooksSync(): null {
  const { syncing } = useOpenBooks();
  const { queue, role } = useBooks();
  const isOnline = useIsOnline();

  const { data: listed } = useBookList();
  const wasListed = useRef(false);

  useEffect(() => {
    if (!listed) return;
    rememberBooks(listed);
    // The first list was asked for together with the first sync, and so tells it nothing new.
    if (wasListed.current) syncOpenBooks();
    wasListed.current = true;
  }, [listed]);
  useEffect(() => void openHeldBooks().then(syncOpenBooks), [syncing, isOnline]);
  useEffect(() => onForegroundChange((inForeground) => inForeground && syncOpenBooks()), []);
  useOnConnect(syncOpenBooks);
  useLiveEvent('books.changed', syncAfterChange);
  useLiveEvent('books.listChanged', refreshBookList);
  // A sauda written offline needs the list of commodities to be on the device already.
  useCommodities();
  usePdfsAhead();

  const waiting = useWaiting().length;
  const undecided = queue.filter(({ refusal }) => refusal).length + (role === 'owner' ? waiting : 0);
  const announced = useRef(0);
  useTabBadge('Books', undecided);
  useEffect(() => {
    if (undecided > announced.current) toast.info(translate('attention.toast'));
    announced.current = undecided;
  }, [undecided]);
  return null;
}
