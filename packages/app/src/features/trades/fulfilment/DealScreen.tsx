import type { DealAccount, TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { dealAccountOf } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { useTrade } from '#queries/trades';
import { EmptyState, Screen, ScreenFor } from '#ui';

interface DealScreenProps {
  tradeId: string;
  /** Said to someone with no side in the deal, and when `children` has nothing to draw. */
  unavailable: string;
  children: (trade: TradeDetail, account: DealAccount) => ReactElement | false | undefined;
}

export function DealScreen({ tradeId, unavailable, children }: DealScreenProps): ReactElement {
  const t = useT();
  return (
    <ScreenFor query={useTrade(tradeId)}>
      {(trade) => {
        const account = dealAccountOf(trade);
        return (
          (account && children(trade, account)) || (
            <Screen>
              <EmptyState icon="eye-off" title={t('states.unavailableTitle')} message={unavailable} />
            </Screen>
          )
        );
      }}
    </ScreenFor>
  );
}
