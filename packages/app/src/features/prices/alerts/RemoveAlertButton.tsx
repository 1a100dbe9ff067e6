import type { PriceAlert } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { api, json } from '#api';
import { useT } from '#i18n';
import { IconButton, useAction } from '#ui';
import { PRICE_ALERTS_KEY } from '../queries';

export function RemoveAlertButton({ alert: { id, threshold } }: { alert: PriceAlert }): ReactElement {
  const t = useT();
  const remove = useAction({
    run: () => json(api['price-alerts'][':id'].$delete({ param: { id } })),
    invalidates: [PRICE_ALERTS_KEY],
  });
  return (
    <IconButton
      icon="trash-2"
      tone="muted"
      label={t('prices.alerts.remove', { price: formatRupees(threshold) })}
      disabled={remove.isPending}
      onPress={remove.mutate}
    />
  );
}
