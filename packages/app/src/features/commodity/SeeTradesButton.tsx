import type { ReactElement } from 'react';

import { useT } from '../../i18n';
import { router } from '../../state';
import { Button } from '../../ui';

export function SeeTradesButton({ commodityId }: { commodityId: string }): ReactElement {
  const t = useT();
  return (
    <Button grow icon="store" label={t('commodity.seeTrades')} onPress={() => router.open('Market', { commodityId })} />
  );
}
