import type { DealStage } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { DEAL_STAGES } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { useMyDeals } from '#queries/trades';
import { router, useIsOnline, useUser } from '#state';
import { AsOf, Chip, ChipBar, Divider, EmptyState, PagedList } from '#ui';
import { MyDealRow } from './MyDealRow';

export function MyDeals(): ReactElement {
  const t = useT();
  const isOnline = useIsOnline();
  const { roleType } = useUser();
  const [stage, setStage] = useState<DealStage>('current');
  const deals = useMyDeals(stage);
  return (
    <PagedList
      query={deals}
      keyOf={({ trade }) => trade.id}
      renderItem={(deal) => <MyDealRow deal={deal} />}
      header={
        <>
          <ChipBar>
            {DEAL_STAGES.map((choice) => (
              <Chip
                key={choice}
                role="radio"
                label={t(`trades.deals.${choice}`)}
                selected={choice === stage}
                onPress={() => setStage(choice)}
              />
            ))}
            {roleType !== 'farmer' && (
              <Chip icon="package" label={t('position.title')} onPress={() => router.open('Position')} />
            )}
          </ChipBar>
          {!isOnline && <AsOf time={deals.dataUpdatedAt} />}
          <Divider />
        </>
      }
      empty={
        <EmptyState icon="handshake" title={t(`trades.deals.empty.${stage}`)} message={t('trades.deals.emptyHint')} />
      }
    />
  );
}
