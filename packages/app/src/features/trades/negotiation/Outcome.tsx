import type { Thread } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { isLive } from '@tarazu/domain/trades';
import { useT } from '#i18n';
import { router } from '#state';
import { Notice } from '#ui';

/** Under the last entry: how the thread stands, when that is anything but waiting for a reply. */
export function Outcome({ thread }: { thread: Thread }): ReactElement | null {
  const t = useT();
  const { status, endedBy, myParty, trade } = thread;
  const openTrade = (): void => router.backTo('TradeDetail', { tradeId: trade.id });

  if (status === 'accepted' && trade.cancelledAt) return <Notice icon="ban" message={t('trades.outcome.cancelled')} />;
  if (status === 'accepted') {
    return (
      <Notice
        kind="success"
        title={t('trades.outcome.agreed')}
        message={t(trade.status === 'agreed' ? 'trades.outcome.agreedHint' : 'trades.outcome.completedHint')}
        action={{ label: t('trades.outcome.openDeal'), onPress: openTrade }}
      />
    );
  }
  if (!isLive(trade.status) && !endedBy) {
    const findAnother = (): void => router.open('Market', { commodityId: trade.commodityId, view: trade.side });
    return (
      <Notice
        message={t('trades.outcome.tradeGone')}
        action={
          myParty === 'counterparty' ? { label: t('trades.outcome.findAnother'), onPress: findAnother } : undefined
        }
      />
    );
  }
  if (status !== 'active') {
    const mayRestart = myParty === 'counterparty' && endedBy !== null && isLive(trade.status);
    return (
      <Notice
        message={t(`trades.outcome.${status}`)}
        action={mayRestart ? { label: t('trades.outcome.startAgain'), onPress: openTrade } : undefined}
      />
    );
  }
  if (!thread.latestOffer?.lapsed) return null;
  return (
    <Notice
      kind="warning"
      message={t('trades.outcome.lapsed')}
      action={{ label: t('trades.outcome.readTerms'), onPress: openTrade }}
    />
  );
}
