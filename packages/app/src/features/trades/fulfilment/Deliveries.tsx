import type { DealAccount, DealSettlement, TradeDetail } from '@tarazu/domain/trades';
import type { ReactElement } from 'react';

import { useState } from 'react';
import { partition } from 'es-toolkit';

import { fulfilmentOf, pendingQuantity } from '@tarazu/domain/deliveries';
import { isUndecided } from '@tarazu/domain/trades';
import { AddToBooksButton } from '#features/books';
import { RunningAccount, settlementInWords, SettlementRow, SettlementSheet, TruckRow } from '#features/deliveries';
import { useFormat, useT, useWords } from '#i18n';
import { newId } from '#platform/ids';
import { proposeSettlement } from '#queries/dealRecords';
import { router } from '#state';
import { Button, Divider, Notice, Row, Section, Stack } from '#ui';
import { ConfirmButton, DisputeButton, isUnderWayForReader, RecordBadge, WithdrawButton } from './Answers';

const CONFIRMED_TRUCKS_AT_FIRST = 5;

interface AccountProps {
  trade: TradeDetail;
  account: DealAccount;
}

export function ProposalSheet({
  trade,
  account: { contract, trucks },
  onClose,
}: AccountProps & { onClose: () => void }): ReactElement {
  const t = useT();
  return (
    <SettlementSheet
      contract={contract}
      quantity={pendingQuantity(contract, trucks)}
      submitLabel={t('deals.settlement.propose')}
      onSave={(fields) => proposeSettlement(trade.id, newId(), fields)}
      onClose={onClose}
    />
  );
}

function SettlementAnswers({
  trade,
  account,
  settlement,
  onCounter,
}: AccountProps & { settlement: DealSettlement; onCounter: () => void }): ReactElement {
  const t = useT();
  const { what, owed } = settlementInWords(useWords(), account.contract, settlement);
  const isMine = settlement.byParty === trade.myParty;
  return (
    <>
      {isMine ? <WithdrawButton record={settlement} /> : <DisputeButton record={settlement} />}
      <Button grow compact variant="secondary" label={t('deals.settlement.counter')} onPress={onCounter} />
      {!isMine && (
        <ConfirmButton
          record={settlement}
          question={{
            title: t('deals.settlement.confirmQuestion'),
            message: t('deals.record.final'),
            details: <Notice icon="scale" title={what} message={owed} />,
            confirmLabel: t('deals.record.confirm'),
          }}
        />
      )}
    </>
  );
}

/** Those that still need an answer come first, then the newest. */
function Trucks({ trade, account: { contract, trucks } }: AccountProps): ReactElement {
  const t = useT();
  const [showsAll, setShowsAll] = useState(false);
  const [undecided, confirmed] = partition([...trucks].reverse(), isUndecided);
  const shown = [...undecided, ...confirmed.slice(0, showsAll ? undefined : CONFIRMED_TRUCKS_AT_FIRST)];
  return (
    <>
      {shown.map((truck) => (
        <TruckRow
          key={truck.id}
          contract={contract}
          truck={truck}
          badge={<RecordBadge trade={trade} record={truck} />}
          onPress={() => router.open('Truck', { tradeId: trade.id, truckId: truck.id })}
        />
      ))}
      {shown.length < trucks.length && (
        <Button variant="plain" label={t('common.seeAll')} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

/** A deal's running account, trucks and settlement. */
export function Deliveries({ trade, account }: AccountProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const [isProposing, setProposing] = useState(false);
  const { contract, trucks, settlement, fulfilment } = account;
  const mayAct = isUnderWayForReader(trade) && pendingQuantity(contract, trucks) > 0;
  const uncounted = fulfilmentOf(contract, trucks.filter(isUndecided)).loadedQuantity;
  const propose = (): void => setProposing(true);
  return (
    <Section
      title={t('deliveries.title')}
      hint={
        uncounted > 0
          ? t('deals.trucks.onlyConfirmed', { quantity: format.quantity(uncounted, contract.unit) })
          : undefined
      }
      action={
        mayAct && (
          <Button
            compact
            variant="plain"
            icon="plus"
            label={t('deliveries.truck.add')}
            onPress={() => router.open('NewTruck', { tradeId: trade.id })}
          />
        )
      }
    >
      <Stack padded>
        <RunningAccount contract={contract} account={fulfilment} />
        <AddToBooksButton trade={trade} />
      </Stack>
      <Divider />
      <Trucks trade={trade} account={account} />
      {settlement && (
        <SettlementRow
          contract={contract}
          settlement={settlement}
          badge={<RecordBadge trade={trade} record={settlement} />}
        />
      )}
      {mayAct && (
        <Row padded align="stretch">
          {settlement ? (
            <SettlementAnswers trade={trade} account={account} settlement={settlement} onCounter={propose} />
          ) : (
            <Button grow variant="secondary" icon="scale" label={t('deliveries.settlement.start')} onPress={propose} />
          )}
        </Row>
      )}
      {isProposing && <ProposalSheet trade={trade} account={account} onClose={() => setProposing(false)} />}
    </Section>
  );
}
