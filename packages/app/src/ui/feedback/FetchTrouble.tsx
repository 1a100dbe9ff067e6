import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { isRefused } from '#api';
import { useT } from '#i18n';
import { useIsOnline } from '#state';
import { useDebounced } from '../useDebounced';
import { Notice } from './Notice';

const SLOW_AFTER_MS = 4000;

type Fetching = Pick<UseQueryResult, 'error' | 'isFetching' | 'isRefetchError'> & { refetch: () => unknown };

export function useIsSlow({ isFetching }: Pick<Fetching, 'isFetching'>): boolean {
  return useDebounced(isFetching, isFetching ? SLOW_AFTER_MS : 0) && isFetching;
}

/** Says so when what is on the screen could not be refreshed, or its answer is long in coming. */
export function FetchTrouble({
  query,
  onRetry = query.refetch,
}: {
  query: Fetching;
  onRetry?: () => unknown;
}): ReactElement | null {
  const t = useT();
  const isOnline = useIsOnline();
  if (useIsSlow(query)) return <Notice inset icon="clock" message={t('states.slow')} />;
  if (!isOnline || query.isFetching || !query.isRefetchError || isRefused(query.error)) return null;
  const action = { label: t('common.retry'), onPress: onRetry };
  return <Notice inset kind="warning" message={t('states.notRefreshed')} action={action} />;
}
