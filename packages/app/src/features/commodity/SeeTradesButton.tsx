import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { router } from '#state';
import { Button } from '#ui';

export function SeeTradesButton({ commodityId, grow }: { commodityId: string; grow?: boolean }): ReactElement {
  const t = useT();
  return (
    <Button
      grow={grow}
      icon="store"
      label={t('commodity.seeTrades')}
      onPress={() => router.open('Market', { commodityId })}
    />
  );
}
