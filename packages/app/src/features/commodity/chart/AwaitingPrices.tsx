import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { refreshPrices } from '#queries/prices';
import { OfflineState, Skeleton, Stack } from '#ui';

/** Holds a chart's place until its prices come. */
export function AwaitingPrices({ unreachable }: { unreachable: boolean[] }): ReactElement {
  const t = useT();
  if (unreachable.includes(true)) return <OfflineState onRetry={refreshPrices} />;
  return (
    <Stack padded accessible role="progressbar" aria-label={t('states.loading')}>
      <Skeleton width="40%" />
      <Skeleton height={236} />
    </Stack>
  );
}
