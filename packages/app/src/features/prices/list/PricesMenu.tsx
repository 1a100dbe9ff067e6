import type { ReactElement } from 'react';

import { isReporter } from '#features';
import { useT } from '#i18n';
import { refreshPrices } from '#queries/prices';
import { router, useUser } from '#state';
import { MenuButton } from '#ui';

export function PricesMenu({ onShare }: { onShare?: () => void }): ReactElement {
  const t = useT();
  const user = useUser();
  return (
    <MenuButton
      items={[
        { icon: 'wheat', label: t('home.title'), hint: t('home.hint'), onPress: () => router.open('MyCrops') },
        {
          icon: 'truck',
          label: t('prices.sell.title'),
          hint: t('prices.sell.hint'),
          onPress: () => router.open('WhereToSell'),
        },
        {
          icon: 'bell-ring',
          label: t('prices.alerts.title'),
          hint: t('prices.alerts.hint'),
          onPress: () => router.open('PriceAlerts'),
        },
        {
          icon: 'git-compare-arrows',
          label: t('prices.compare'),
          hint: t('prices.compareHint'),
          onPress: () => router.open('Compare'),
        },
        !!onShare && { icon: 'share-2', label: t('prices.share.title'), onPress: onShare },
        { icon: 'refresh-cw', label: t('common.refresh'), onPress: refreshPrices },
        isReporter(user) && {
          icon: 'pencil',
          label: t('prices.entry.title'),
          hint: t('prices.entry.hint'),
          onPress: () => router.open('PriceEntry'),
        },
      ]}
    />
  );
}
