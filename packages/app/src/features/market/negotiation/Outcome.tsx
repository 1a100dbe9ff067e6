import type { Thread } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { isLive } from '@tarazu/domain/trades';
import { useT } from '../../../i18n';
import { router } from '../../../state';
import { Notice } from '../../../ui';

/** Under the last entry: how the thread stands, when that is anything but waiting for a reply. */
export function Outcome({ thread }: { thread: Thread }): ReactElement | null {
  const t = useT();
  const { status, endedBy, myParty, trade } = thread;
  const openTrade = (): void => router.backTo('TradeDetail', { tradeId: trade.id });

  if (status === 'accepted' && trade.cancelledAt) return <Notice icon="ban" message={t('market.outcome.cancelled')} />;
  if (status === 'accepted') {
    return (
      <Notice
        kind="success"
        title={t('market.outcome.agreed')}
        message={t(trade.status === 'agreed' ? 'market.outcome.agreedHint' : 'market.outcome.completedHint')}
        action={{ label: t('market.outcome.openDeal'), onPress: openTrade }}
      />
    );
  }
  if (!isLive(trade.status) && !endedBy) {
    const findAnother = (): void => router.open('Market', { commodityId: trade.commodityId, view: trade.side });
    return (
      <Notice
        message={t('market.outcome.tradeGone')}
        action={
          myParty === 'counterparty' ? { label: t('market.outcome.findAnother'), onPress: findAnother } : undefined
        }
      />
    );
  }
  if (status !== 'active') {
    const mayRestart = myParty === 'counterparty' && endedBy !== null && isLive(trade.status);
    return (
      <Notice
        message={t(`market.outcome.${status}`)}
        action={mayRestart ? { label: t('market.outcome.startAgain'), onPress: openTrade } : undefined}
      />
    );
  }
  if (!thread.latestOffer?.lapsed) return null;
  return (
    <Notice
      kind="warning"
      message={t('market.outcome.lapsed')}
      action={{ label: t('market.outcome.readTerms'), onPress: openTrade }}
    />
  );
}
