import type { Sauda, SaudaDeliveries, SaudaSettlement, SaudaTruck } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { Shown } from '../store/pages';

import { useState } from 'react';

import { adding, settlementKind, voiding } from '@tarazu/domain/books';
import { fulfilmentOf } from '@tarazu/domain/deliveries';
import { RunningAccount, SettlementRow, SettlementSheet, TruckRow } from '#features/deliveries';
import { useT } from '#i18n';
import { newId } from '#platform/ids';
import { router } from '#state';
import { Badge, Button, IconButton, Row, Section, Stack, useAction } from '#ui';
import { useBooks, useRecord } from '../hooks';
import { PaperButton } from '../papers/PaperButton';
import { PendingBadge } from '../shared/Lines';
import { deliveryAccountPaper } from './papers';

export interface DeliveriesProps {
  sauda: Sauda;
  counted: SaudaDeliveries;
  /** Void ones too, which can be restored from here. */
  allTrucks: Shown<SaudaTruck>[];
}

export function Deliveries({ sauda, counted, allTrucks }: DeliveriesProps): ReactElement | null {
  const t = useT();
  const record = useRecord();
  const { overview, role } = useBooks();
  const [isSettling, setSettling] = useState(false);
  const undo = useAction({
    ask: () => ({
      title: t('brokerage.settlement.undoTitle'),
      message: t('brokerage.settlement.undoMessage'),
      confirmLabel: t('brokerage.settlement.undo'),
      danger: true,
    }),
    run: (settlement: SaudaSettlement) => record(voiding(settlementKind, settlement)),
  });
  const saudaId = sauda.id;
  const { trucks, settlements } = counted;
  const account = fulfilmentOf(sauda, trucks, settlements);
  const hasBegun = trucks.length + settlements.length > 0;
  const mayWrite = role !== 'reader' && !sauda.voided;
  if (!hasBegun && !mayWrite) return null;

  return (
    <Section
      title={t('deliveries.title')}
      action={
        hasBegun && (
          <PaperButton
            compact
            variant="plain"
            label={t('brokerage.note.account')}
            describe={(words) => deliveryAccountPaper(words, overview.parties, sauda, counted)}
          />
        )
      }
    >
      <Stack padded gap="sm" style={{ paddingTop: 0 }}>
        {hasBegun && <RunningAccount contract={sauda} account={account} />}
        {mayWrite && account.pendingQuantity > 0 && (
          <Row align="stretch">
            <Button
              grow
              compact
              variant="secondary"
              icon="truck"
              label={t('deliveries.truck.add')}
              onPress={() => router.open('SaudaTruckForm', { saudaId })}
            />
            <Button
              grow
              compact
              variant="secondary"
              icon="scale"
              label={t('deliveries.settlement.start')}
              onPress={() => setSettling(true)}
            />
          </Row>
        )}
      </Stack>
      {allTrucks.map((truck) => (
        <TruckRow
          key={truck.id}
          contract={sauda}
          truck={truck}
          badge={truck.voided ? <Badge label={t('books.status.voided')} /> : truck.pending && <PendingBadge />}
          onPress={() => router.open('SaudaTruck', { id: truck.id })}
        />
      ))}
      {settlements.map((settlement) => (
        <SettlementRow
          key={settlement.id}
          contract={sauda}
          settlement={settlement}
          action={
            mayWrite && (
              <IconButton
                icon="undo-2"
                label={t('brokerage.settlement.undo')}
                onPress={() => undo.mutate(settlement)}
              />
            )
          }
        />
      ))}
      {isSettling && (
        <SettlementSheet
          contract={sauda}
          quantity={account.pendingQuantity}
          submitLabel={t('common.save')}
          onSave={(fields) => record(adding(settlementKind, newId(), { ...fields, saudaId }))}
          onClose={() => setSettling(false)}
        />
      )}
    </Section>
  );
}
