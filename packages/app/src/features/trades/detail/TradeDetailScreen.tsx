import type { UseQueryResult } from '@tanstack/react-query';
import type { TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { CancelledDealNotice } from '#features/books';
import { useT } from '#i18n';
import { useTrade } from '#queries/trades';
import { useIsOnline } from '#state';
import { AsOf, Screen, ScreenFor, Section } from '#ui';
import { DocumentsSection } from '../documents/DocumentsSection';
import { TraderRow } from '../shared/TraderRow';
import { useTradeName } from '../shared/words';
import { useMarkPriceSeen } from '../watchlist/useMarkPriceSeen';
import { Bids } from './Bids';
import { DealSection } from './DealSection';
import { Headline } from './Headline';
import { mainActionFor } from './MainAction';
import { Parts } from './Parts';
import { Specs } from './Specs';
import { TitleActions } from './TitleActions';

function TradeView({
  trade,
  query,
  opensWith,
}: {
  trade: TradeDetail;
  query: UseQueryResult;
  opensWith?: 'offer';
}): ReactElement {
  const t = useT();
  const isOnline = useIsOnline();
  const { deal } = trade;
  useMarkPriceSeen(trade);
  return (
    <Screen
      title={useTradeName(trade)}
      actions={<TitleActions trade={trade} />}
      footer={mainActionFor(trade, opensWith)}
      onRefresh={query.refetch}
    >
      {!isOnline && <AsOf time={query.dataUpdatedAt} />}
      <Headline trade={trade} />
      {deal && <CancelledDealNotice trade={trade} />}
      {deal ? <DealSection trade={trade} deal={deal} /> : <Bids trade={trade} />}
      <Parts trade={trade} />
      {!deal && (trade.myParty !== 'owner' || trade.byBroker) && (
        <Section title={t('trades.detail.postedBy')}>
          <TraderRow trader={trade.owner} onBehalfOf={trade.onBehalfOf} />
        </Section>
      )}
      <Specs trade={trade} />
      <DocumentsSection trade={trade} />
      {deal && <Bids trade={trade} />}
    </Screen>
  );
}

export default function TradeDetailScreen({ params }: ScreenProps<'TradeDetail'>): ReactElement {
  const query = useTrade(params.tradeId);
  return (
    <ScreenFor query={query}>{(trade) => <TradeView trade={trade} query={query} opensWith={params.sheet} />}</ScreenFor>
  );
}
