import type { Thread } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useEffect } from 'react';
import { noop } from 'es-toolkit';

import { quantityOnOffer, sideOf } from '@tarazu/domain/trades';
import { useFollowNegotiation } from '#api';
import { useDistrictName } from '#features/catalogue';
import { ReportOrBlock } from '#features/moderation';
import { joinFacts, useFormat, useT } from '#i18n';
import { markThreadRead, useThread } from '#queries/negotiations';
import { router } from '#state';
import { IconButton, Screen, ScreenFor, ThreadStatusBadge } from '#ui';
import { TradeRow } from '../shared/TradeRow';
import { useIsLookedAt } from '../shared/useIsLookedAt';
import { Answers } from './Answers';
import { Composer } from './Composer';
import { Entries } from './Entries';

function useMarkRead({ id, tradeId, myParty, unread, offers }: Thread): void {
  const isDue = useIsLookedAt() && myParty !== null && unread > 0;
  const position = offers.length;
  useEffect(() => {
    if (isDue) markThreadRead(tradeId, id, position).catch(noop);
  }, [id, tradeId, isDue, position]);
}

function ThreadView({ thread }: { thread: Thread }): ReactElement {
  const t = useT();
  const format = useFormat();
  const districtName = useDistrictName();
  const { trade, myParty } = thread;
  const other = myParty === 'counterparty' ? trade.owner : thread.counterparty;
  const side = sideOf(myParty ?? 'owner', trade.side);
  const agreed = thread.status === 'accepted' ? thread.latestOffer : null;
  const quantity = format.quantity(agreed?.quantity ?? (quantityOnOffer(trade) || trade.quantity), trade.unit);
  const client = (myParty === 'owner' ? trade : thread).onBehalfOf;
  useMarkRead(thread);
  useFollowNegotiation(thread.id);

  return (
    <Screen
      scroll={false}
      title={other.name}
      subtitle={other.roleType ? t(`roles.${other.roleType}`) : undefined}
      actions={
        <>
          {other.hasProfile && (
            <IconButton
              icon="user"
              label={t('trades.profile.title')}
              onPress={() => router.open('PublicProfile', { userId: other.id })}
            />
          )}
          {myParty && other.roleType && <ReportOrBlock userId={other.id} userName={other.name} tradeId={trade.id} />}
        </>
      }
      footer={
        thread.canWrite && (
          <>
            {thread.status === 'active' && <Answers thread={thread} />}
            <Composer thread={thread} />
          </>
        )
      }
    >
      <TradeRow
        trade={trade}
        side={side}
        price={agreed?.price ?? trade.pricePerUnit}
        facts={joinFacts(
          t(`trades.deals.${side}`, { quantity }),
          client && t('trades.detail.forClient', { name: client }),
          districtName(trade.district),
        )}
        priceNote={<ThreadStatusBadge trade={trade} thread={thread} />}
      />
      <Entries thread={thread} />
    </Screen>
  );
}

export default function NegotiationScreen({ params }: ScreenProps<'Negotiation'>): ReactElement {
  return <ScreenFor query={useThread(params.negotiationId)}>{(thread) => <ThreadView thread={thread} />}</ScreenFor>;
}
