import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';

import { joinFacts, useT, useWords } from '#i18n';
import { router, useIsOnline } from '#state';
import { CountBadge, ListRow, Notice, SkeletonRows, toast } from '#ui';
import { useBooks, useOpenBooks, useWaiting } from '../hooks';

/** "2 pending · As of 4:05 pm today" */
export function useSyncStatus(): string {
  const { t, format } = useWords();
  const { queue, asOf } = useBooks();
  const count = queue.filter(({ refusal }) => !refusal).length;
  return joinFacts(
    count > 0 && t('books.sync.pending', { count }),
    asOf && t('states.asOf', { time: format.moment(asOf) }),
  );
}

export function useSyncNow(): () => Promise<void> {
  const t = useT();
  const { syncing } = useOpenBooks();
  return async () => {
    await syncing.soon();
    if (syncing.$failing.get()) toast.info(t('books.sync.failed'));
  };
}

function useIsFetchingFirstCopy(): boolean {
  const isOnline = useIsOnline();
  const isFailing = useStore(useOpenBooks().syncing.$failing);
  return useBooks().asOf === undefined && isOnline && !isFailing;
}

/** Books that are still on their way to a new phone must not be called empty. */
export function OnceFetched({ children }: { children: ReactElement }): ReactElement {
  return useIsFetchingFirstCopy() ? <SkeletonRows /> : children;
}

export function SyncNotices(): ReactElement {
  const t = useT();
  const { queue, unreadable, asOf, overview, edition } = useBooks();
  const undecided = queue.filter(({ refusal }) => refusal).length + useWaiting().length;
  const showsSkeleton = useIsFetchingFirstCopy() && overview.journals.length === 0;
  return (
    <>
      {edition > 0 && asOf === undefined && !showsSkeleton && (
        <Notice inset kind="warning" message={t('books.sync.incomplete')} />
      )}
      {unreadable > 0 && <Notice inset kind="warning" message={t('books.sync.unreadable')} />}
      {undecided > 0 && (
        <ListRow
          icon="triangle-alert"
          tone="warning"
          title={t('attention.title')}
          value={<CountBadge count={undecided} />}
          onPress={() => router.open('BooksAttention')}
        />
      )}
    </>
  );
}
