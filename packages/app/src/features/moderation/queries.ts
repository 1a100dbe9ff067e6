import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { BlockedUser } from '@tarazu/domain/moderation';
import type { Question } from '#ui';

import { useQuery } from '@tanstack/react-query';

import { api, json } from '#api';
import { useT } from '#i18n';
import { TRADES_KEY } from '#queries/trades';
import { useAction } from '#ui';

const BLOCKS_KEY = ['blocks'];

export function useBlockedUsers({ enabled = true } = {}): UseQueryResult<BlockedUser[]> {
  return useQuery({
    enabled,
    queryKey: BLOCKS_KEY,
    queryFn: async ({ signal }) => (await json(api.blocks.$get(undefined, { init: { signal } }))).items,
  });
}

export function useBlocking(
  change: 'block' | 'unblock',
  ask?: () => Question,
): UseMutationResult<unknown, Error, string> {
  const t = useT();
  const block = api.blocks[':id'];
  return useAction<unknown, string>({
    ask,
    run: (id) => (change === 'block' ? block.$put({ param: { id } }) : block.$delete({ param: { id } })),
    invalidates: [BLOCKS_KEY, TRADES_KEY],
    success: t(change === 'block' ? 'moderation.blocked' : 'moderation.unblocked'),
  });
}
