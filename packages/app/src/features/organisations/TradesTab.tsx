import type { DealOrigin, MemberDeal } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';
import type { Column } from '#ui';
import type { FilteredTabProps } from './PanelFilters';

import { useState } from 'react';

import { DEAL_ORIGINS } from '@tarazu/domain/organisations';
import { useCommodityName } from '#features/catalogue';
import { useFormat, useT } from '#i18n';
import { useMemberDeals } from '#queries/organisations';
import { router } from '#state';
import {
  Badge,
  Chip,
  ChipBar,
  Divider,
  EmptyState,
  ListRow,
  PagedView,
  Row,
  SideBadge,
  space,
  Table,
  Text,
  TradeStatusBadge,
} from '#ui';
import { PanelFilters } from './PanelFilters';

function openDeal({ tradeId, negotiationId }: MemberDeal): void {
  if (negotiationId) router.open('Negotiation', { negotiationId });
  else router.open('TradeDetail', { tradeId });
}

function DealStatus({ status }: Pick<MemberDeal, 'status'>): ReactElement {
  const t = useT();
  if (status === 'rejected' || status === 'withdrawn') return <Badge label={t(`trades.threadStatus.${status}`)} />;
  return <TradeStatusBadge trade={{ status }} />;
}

function DealTable({ deals }: { deals: MemberDeal[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const commodityName = useCommodityName();

  const goods = ({ side, commodityId }: MemberDeal): ReactElement => (
    <Row>
      <SideBadge side={side} />
      <Text bold>{commodityName(commodityId)}</Text>
    </Row>
  );
  const member = (deal: MemberDeal): string => deal.memberName ?? t('common.deletedUser');
  const day = (deal: MemberDeal): string => format.dayOf(deal.createdAt);
  const quantity = (deal: MemberDeal): string => format.quantity(deal.quantity, deal.unit);
  const price = (deal: MemberDeal): string => format.price(deal.pricePerUnit, deal.unit);
  const status = (deal: MemberDeal): ReactElement => <DealStatus status={deal.status} />;

  const columns: Column<MemberDeal>[] = [
    { title: t('organisations.commodity'), flex: 1.8, render: goods },
    { title: t('organisations.member'), flex: 1.8, render: member },
    { title: t('common.date'), render: day },
    { title: t('organisations.deals.quantity'), align: 'right', render: quantity },
    { title: t('organisations.deals.price'), align: 'right', render: price },
    { title: t('organisations.deals.status'), align: 'right', render: status },
  ];
  const renderNarrow = (deal: MemberDeal): ReactElement => (
    <ListRow
      title={
        <Row justify="space-between" wrap>
          {goods(deal)}
          <Text variant="label">
            {quantity(deal)} · {price(deal)}
          </Text>
        </Row>
      }
      subtitle={
        <Row style={{ paddingTop: space.xs }}>
          <Text variant="caption" grow>
            {member(deal)} · {day(deal)}
          </Text>
          {status(deal)}
        </Row>
      }
      chevron={false}
      onPress={() => openDeal(deal)}
    />
  );
  return (
    <Table
      label={t('organisations.tabs.trades')}
      columns={columns}
      items={deals}
      keyOf={(deal) => deal.negotiationId ?? deal.tradeId}
      renderNarrow={renderNarrow}
      onPressItem={openDeal}
    />
  );
}

export function TradesTab({ filter, onFilter }: FilteredTabProps): ReactElement {
  const t = useT();
  const [origin, setOrigin] = useState<DealOrigin>('posted');
  const query = useMemberDeals({ ...filter, origin });

  return (
    <>
      <ChipBar>
        {DEAL_ORIGINS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`organisations.deals.${value}`)}
            selected={value === origin}
            onPress={() => setOrigin(value)}
          />
        ))}
        <PanelFilters filter={filter} onFilter={onFilter} />
      </ChipBar>
      <Divider />
      <PagedView
        query={query}
        empty={
          <EmptyState
            icon="handshake"
            title={t('organisations.deals.empty')}
            message={t('organisations.deals.emptyHint')}
          />
        }
      >
        {(deals) => <DealTable deals={deals} />}
      </PagedView>
    </>
  );
}
