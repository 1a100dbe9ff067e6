import type { Contract } from '@tarazu/domain/deliveries';
import type { DealTruck, TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { awaitsAnswerFrom, isConfirmed, isUndecided, sideOf } from '@tarazu/domain/trades';
import { AddToBooksButton } from '#features/books';
import { TruckFacts, TruckSum } from '#features/deliveries';
import { useFormat, useT } from '#i18n';
import { router } from '#state';
import { Button, Divider, Notice, Row, Screen, Stack, Text } from '#ui';
import { DocumentsSection } from '../documents/DocumentsSection';
import { useTradeName } from '../shared/words';
import { ConfirmButton, DisputeButton, isUnderWayForReader, RecordBadge, WithdrawButton } from './Answers';
import { DealScreen } from './DealScreen';

interface TruckProps {
  trade: TradeDetail;
  contract: Contract;
  truck: DealTruck;
}

const lacksFinalWeight = ({ contract, truck }: TruckProps): boolean =>
  contract.finalWeight !== 'loaded' && !truck.receivedQuantity;

function isReadersToWeigh(props: TruckProps): boolean {
  const { myParty, side } = props.trade;
  return lacksFinalWeight(props) && myParty !== null && sideOf(myParty, side) === 'buy';
}

function TruckAnswers(props: TruckProps): ReactElement {
  const t = useT();
  const { trade, contract, truck } = props;
  const isMine = truck.byParty === trade.myParty;
  const mustWeigh = isReadersToWeigh(props);
  const correctsFirst = mustWeigh || truck.status === 'disputed';
  return (
    <Row align="stretch">
      {isMine ? (
        <WithdrawButton record={truck} onDone={() => router.backTo('TradeDetail', { tradeId: trade.id })} />
      ) : (
        <DisputeButton record={truck} />
      )}
      <Button
        grow
        compact
        variant={correctsFirst ? 'primary' : 'secondary'}
        label={t(mustWeigh ? 'deals.trucks.weigh' : 'deals.trucks.correct')}
        onPress={() => router.open('CorrectTruck', { tradeId: trade.id, truckId: truck.id })}
      />
      {!isMine && (
        <ConfirmButton
          record={truck}
          variant={correctsFirst ? 'secondary' : 'primary'}
          question={{
            title: t('deals.trucks.confirmQuestion'),
            message: t('deals.record.final'),
            details: (
              <>
                {lacksFinalWeight(props) && <Notice kind="warning" message={t('deals.trucks.unweighed')} />}
                <TruckSum contract={contract} truck={truck} />
              </>
            ),
            confirmLabel: t('deals.record.confirm'),
          }}
        />
      )}
    </Row>
  );
}

function WhatIsNext(props: TruckProps): ReactElement | null {
  const t = useT();
  const { trade, truck } = props;
  if (truck.objection) return <Notice kind="error" message={truck.objection} />;
  if (truck.status !== 'waiting' || !isUnderWayForReader(trade)) return null;
  if (isReadersToWeigh(props)) return <Notice message={t('deals.trucks.toWeigh')} />;
  return (
    <Notice message={t(awaitsAnswerFrom(trade.myParty, truck) ? 'deals.trucks.toAnswer' : 'deals.trucks.awaited')} />
  );
}

function TruckView(props: TruckProps): ReactElement {
  const format = useFormat();
  const { trade, contract, truck } = props;
  return (
    <Screen
      title={truck.vehicle || undefined}
      subtitle={useTradeName(trade)}
      footer={isUndecided(truck) && isUnderWayForReader(trade) && <TruckAnswers {...props} />}
    >
      <Stack padded>
        <Row>
          <RecordBadge trade={trade} record={truck} />
          <Text variant="caption">{format.moment(truck.statedAt)}</Text>
        </Row>
        <WhatIsNext {...props} />
        <TruckSum contract={contract} truck={truck} />
        {isConfirmed(truck) && <AddToBooksButton trade={trade} />}
      </Stack>
      <Divider />
      <TruckFacts contract={contract} truck={truck} />
      <DocumentsSection trade={trade} truckId={truck.id} />
    </Screen>
  );
}

export default function TruckScreen({ params }: ScreenProps<'Truck'>): ReactElement {
  const t = useT();
  return (
    <DealScreen tradeId={params.tradeId} unavailable={t('deals.trucks.gone')}>
      {(trade, { contract, trucks }) => {
        const truck = trucks.find(({ id }) => id === params.truckId);
        return truck && <TruckView trade={trade} contract={contract} truck={truck} />;
      }}
    </DealScreen>
  );
}
