import type { Query } from '#api';

import { useQuery } from '@tanstack/react-query';

import { overLink } from '#platform/traffic';

/** A large part of the app, loaded once for all screens. It is tried offline too, since the device may have it. */
export function useLazyCode<Code>(name: string, load: () => Promise<Code>, isNeeded = true): Query<Code> {
  return useQuery({
    queryKey: ['code', name],
    queryFn: () => overLink(load()),
    enabled: isNeeded,
    networkMode: 'always',
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: Infinity,
  });
}
