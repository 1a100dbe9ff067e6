import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isRefused } from '#api';
import { ErrorState, OfflineState, SkeletonRows } from './States';

export interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isFetching' | 'isPlaceholderData'> & {
    refetch: () => unknown;
  };
  /** Replaces the skeleton rows. */
  skeleton?: ReactNode;
  /** Shown when the data is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/**
 * Draws a query's data, or else why there is none. Old data outlasts a failed refetch,
 * unless the server has answered that it is gone or no longer this user's to see.
 */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  empty,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error, isPaused } = query;
  if (data !== undefined && !isRefused(error) && !(query.isPlaceholderData && isPaused)) {
    return empty !== undefined && Array.isArray(data) && data.length === 0 ? empty : children(data);
  }
  if (isPaused) return <OfflineState />;
  if (error && !query.isFetching) return <ErrorState error={error} onRetry={query.refetch} />;
  return skeleton;
}
