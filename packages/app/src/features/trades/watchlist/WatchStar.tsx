import type { Trade } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useMutation } from '@tanstack/react-query';
import { cloneDeepWith } from 'es-toolkit';

import { invalidate, queryClient } from '#api';
import { askToNotify } from '#features/alerts';
import { useT } from '#i18n';
import { tradeApi, TRADES_KEY, WATCHLIST_KEY } from '#queries/trades';
import { IconButton, toast } from '#ui';

type Watch = Pick<Trade, 'id' | 'watched'>;

/** Sets the star on every loaded copy of the trade, without making any of them look freshly fetched. */
function showStar({ id, watched }: Watch): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: TRADES_KEY })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const starred: unknown = cloneDeepWith(data, (part) => (part?.id === id ? { ...part, watched } : undefined));
    queryClient.setQueryData(query.queryKey, starred, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

export function WatchStar({ trade }: { trade: Watch }): ReactElement {
  const t = useT();
  const { mutate } = useMutation({
    // Quick taps reach the server in the order in which they were made.
    scope: { id: `watch:${trade.id}` },
    mutationFn: async ({ id, watched }: Watch) => {
      await (watched ? tradeApi.watch.$put({ param: { id } }) : tradeApi.watch.$delete({ param: { id } }));
    },
    onMutate: showStar,
    onSuccess: (_, { watched }) => {
      void invalidate(WATCHLIST_KEY);
      if (watched) void askToNotify();
    },
    onError: (error, { id, watched }) => {
      showStar({ id, watched: !watched });
      toast.error(error);
      void invalidate(TRADES_KEY);
    },
  });

  return (
    <IconButton
      icon="star"
      role="switch"
      aria-checked={trade.watched}
      label={t('trades.watchlist.watch')}
      filled={trade.watched}
      tone={trade.watched ? 'accent' : 'muted'}
      onPress={() => mutate({ id: trade.id, watched: !trade.watched })}
    />
  );
}
