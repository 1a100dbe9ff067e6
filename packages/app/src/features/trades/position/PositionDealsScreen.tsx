import type { PositionDeal } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { useCommodityName } from '#features/catalogue';
import { joinFacts, useFormat, useT } from '#i18n';
import { refreshPosition, usePosition, usePositionDeals } from '#queries/position';
import { router, useToday } from '#state';
import { Divider, EmptyState, KeyValueRow, ListRow, PagedList, Row, Screen, Section, Stack, Text } from '#ui';
import { Prices, Weights } from './Figures';
import { usePositionQuery } from './filter';
import { AddPhoneDeal, PhoneDealSheet } from './PhoneDealSheet';

function DealRow({ deal, onEdit }: { deal: PositionDeal; onEdit: () => void }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { byPhone, unit, pendingQuantity, deliverBy } = deal;
  const today = useToday();
  const isPending = pendingQuantity > 0;
  const isLate = isPending && deliverBy !== null && deliverBy < today;
  const open = byPhone ? onEdit : () => router.open('TradeDetail', { tradeId: deal.id });
  return (
    <ListRow
      icon={byPhone ? 'phone' : 'handshake'}
      onPress={byPhone && !deal.editable ? undefined : open}
      title={
        <Row>
          <Text bold numberOfLines={1} grow>
            {deal.partyName}
          </Text>
          <Text variant="label" tone={isPending ? 'strong' : 'muted'}>
            {isPending
              ? t('position.pendingOf', { quantity: format.quantity(pendingQuantity, unit) })
              : t('position.finished')}
          </Text>
        </Row>
      }
      subtitle={
        <Text variant="caption" tone={isLate ? 'warning' : undefined}>
          {joinFacts(
            `${format.quantity(deal.quantity, unit)} × ${formatRupees(deal.pricePerUnit)}`,
            isPending && deliverBy
              ? t('position.dueBy', { day: format.recentDay(deliverBy) })
              : format.recentDay(deal.date),
            byPhone && t('position.phone.badge'),
          )}
        </Text>
      }
    />
  );
}

export default function PositionDealsScreen({ params }: ScreenProps<'PositionDeals'>): ReactElement {
  const t = useT();
  const { commodityId } = params;
  const side = params.side === 'sell' ? 'sell' : 'buy';
  const { unit, ...filter } = usePositionQuery(params.scope === 'organisation' ? 'organisation' : 'mine');
  const position = usePosition({ ...filter, unit }).data?.find(
    (row) => row.commodityId === commodityId && row.side === side,
  );
  const deals = usePositionDeals({ ...filter, commodityId, side });
  const [edited, setEdited] = useState<PositionDeal>();

  return (
    <Screen
      scroll={false}
      title={useCommodityName()(commodityId)}
      subtitle={joinFacts(t(`position.sides.${side}`), position && t(`units.${position.unit}`))}
      floating={<AddPhoneDeal start={{ commodityId, side, unit: position?.unit }} />}
    >
      <PagedList
        query={deals}
        keyOf={({ id }) => id}
        renderItem={(deal) => <DealRow deal={deal} onEdit={() => setEdited(deal)} />}
        onRefresh={refreshPosition}
        header={
          position && (
            <>
              <Stack padded>
                <Weights position={position} />
                <Prices position={position} />
              </Stack>
              <Divider />
              <KeyValueRow bold label={t(`position.payable.${side}`)} value={formatRupees(position.payable)} />
              <Section title={t('position.deals')} />
            </>
          )
        }
        empty={<EmptyState icon="handshake" title={t('position.empty')} message={t('position.emptyHint')} />}
      />
      {edited && <PhoneDealSheet deal={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
