import type { ReactElement } from 'react';
import type { Watch } from '#queries/watchlist';

import { askToNotify } from '#features/alerts';
import { useT } from '#i18n';
import { useSetWatched } from '#queries/watchlist';
import { IconButton, toast } from '#ui';

export function WatchStar({ trade }: { trade: Watch }): ReactElement {
  const t = useT();
  const setWatched = useSetWatched(trade.id);
  const toggle = (): Promise<unknown> =>
    setWatched({ id: trade.id, watched: !trade.watched }).then(() => trade.watched || askToNotify(), toast.error);

  return (
    <IconButton
      icon="star"
      role="switch"
      aria-checked={trade.watched}
      label={t('trades.watchlist.watch')}
      filled={trade.watched}
      tone={trade.watched ? 'accent' : 'muted'}
      onPress={toggle}
    />
  );
}
