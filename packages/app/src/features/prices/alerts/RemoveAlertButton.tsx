import type { PriceAlert } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { useT } from '#i18n';
import { removePriceAlert } from '#queries/priceAlerts';
import { IconButton, useAction } from '#ui';

export function RemoveAlertButton({ alert: { id, threshold } }: { alert: PriceAlert }): ReactElement {
  const t = useT();
  const remove = useAction(removePriceAlert);
  return (
    <IconButton
      icon="trash-2"
      tone="muted"
      label={t('prices.alerts.remove', { price: formatRupees(threshold) })}
      disabled={remove.isPending}
      onPress={() => remove.mutate(id)}
    />
  );
}
