import type { Trader } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { joinFacts, useT } from '#i18n';
import { router } from '#state';
import { ListRow, Rating } from '#ui';

export function TraderRow({ trader, onBehalfOf }: { trader: Trader; onBehalfOf?: string | null }): ReactElement {
  const t = useT();
  return (
    <ListRow
      icon="user"
      title={trader.name}
      subtitle={joinFacts(
        trader.roleType && t(`roles.${trader.roleType}`),
        onBehalfOf && t('trades.detail.forClient', { name: onBehalfOf }),
      )}
      value={trader.roleType && <Rating of={trader} />}
      onPress={trader.hasProfile ? () => router.open('PublicProfile', { userId: trader.id }) : undefined}
    />
  );
}
