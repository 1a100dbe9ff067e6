import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { dealAccountOf, isLive } from '@tarazu/domain/trades';
import { ReportOrBlock } from '#features/moderation';
import { useT } from '#i18n';
import { router } from '#state';
import { IconButton, MenuButton } from '#ui';
import { ProposalSheet } from '../fulfilment/Deliveries';
import { WatchStar } from '../watchlist/WatchStar';
import { useTradeAction } from './actions';
import { ShareTradeSheet } from './ShareTradeSheet';
import { useShareTrade } from './useShareTrade';

export function TitleActions({ trade }: { trade: TradeDetail }): ReactElement {
  const t = useT();
  const shareAsText = useShareTrade(trade);
  const [isSharing, setSharing] = useState(false);
  const share = (): void => (trade.myParty === 'owner' && isLive(trade.status) ? setSharing(true) : shareAsText());
  const askToCancel = useTradeAction('askToCancel', trade);
  const [isSettling, setSettling] = useState(false);
  const { myParty, deal } = trade;
  // Once there are trucks, their own section offers to settle or cancel the rest.
  const untouched = trade.status === 'agreed' && deal?.trucks.length === 0 ? dealAccountOf(trade) : null;
  const other = myParty === 'owner' ? deal?.counterparty : trade.owner;

  return (
    <>
      {(trade.watched || (!myParty && isLive(trade.status))) && <WatchStar trade={trade} />}
      {other?.roleType && <ReportOrBlock userId={other.id} userName={other.name} tradeId={trade.id} />}
      {myParty ? (
        <MenuButton
          items={[
            { icon: 'share-2', label: t(deal ? 'trades.deal.share' : 'common.share'), onPress: share },
            myParty === 'owner' && {
              icon: 'copy',
              label: t('trades.detail.duplicate'),
              onPress: () => router.open('NewTrade', { copyOf: trade.id }),
            },
            untouched && { icon: 'scale', label: t('deliveries.settlement.atRate'), onPress: () => setSettling(true) },
            untouched && !deal?.cancelRequestedBy && { ...askToCancel, icon: 'ban', danger: true },
          ]}
        />
      ) : (
        <IconButton icon="share-2" label={t('common.share')} onPress={share} />
      )}
      {isSharing && <ShareTradeSheet trade={trade} onClose={() => setSharing(false)} />}
      {isSettling && untouched && (
        <ProposalSheet trade={trade} account={untouched} onClose={() => setSettling(false)} />
      )}
    </>
  );
}
