import type { AgentLot } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Shown } from '../store/pages';

import { useState } from 'react';

import { awaitsRate, checked, editing, lotKind, paperNumber, soldParts } from '@tarazu/domain/books';
import { localName } from '@tarazu/domain/catalogue';
import { joinFacts, useWords } from '#i18n';
import { router } from '#state';
import { Button, IconButton, ListRow, Notice, Row, Screen, Stack } from '#ui';
import { useBooks, useBooksQuery, useRecord } from '../hooks';
import { PaperButton } from '../papers/PaperButton';
import { stated } from '../shared/facts';
import { Found } from '../shared/Found';
import { History } from '../shared/History';
import { FactRows } from '../shared/Lines';
import { RecordActions } from '../shared/RecordActions';
import { findRecord, partyOf } from '../store/reading';
import { LotSums } from './LotSums';
import { slipPaper } from './papers';
import { SettlementSheet } from './SettlementSheet';
import { useBills } from './useBills';
import { buyerNameOf, partInWords, weighingInWords } from './words';

function LotDetail({ lot }: { lot: Shown<AgentLot> }): ReactElement {
  const words = useWords();
  const { t, format, language } = words;
  const { overview, role } = useBooks();
  const record = useRecord();
  const billing = useBills();
  const [isSettling, setSettling] = useState(false);
  const { id: lotId, date, voided } = lot;
  const farmer = partyOf(overview.parties, lot.farmerId);
  const mayChange = role !== 'reader' && !voided;
  const needsRate = mayChange && awaitsRate(lot);

  const actions = (
    <>
      <RecordActions texts="lots" kind={lotKind} record={lot} onEdit={() => router.open('LotForm', { lotId })} />
      {role !== 'reader' && <IconButton icon="plus" label={t('lots.add')} onPress={() => router.replace('LotForm')} />}
    </>
  );
  const footer = (
    <Row align="stretch">
      {mayChange && soldParts(lot).length > 0 && (
        <Button grow compact variant="secondary" label={t('lots.settle.title')} onPress={() => setSettling(true)} />
      )}
      <PaperButton
        grow
        compact
        variant={needsRate ? 'secondary' : 'primary'}
        label={t('lots.papers.farmerSlip')}
        describe={(wording) => slipPaper(wording, overview, lot)}
      />
      {needsRate && (
        <Button grow compact label={t('lots.addRate')} onPress={() => router.open('LotForm', { lotId, to: 'price' })} />
      )}
    </Row>
  );

  return (
    <Screen
      title={t('lots.numbered', { number: paperNumber(lot) })}
      subtitle={joinFacts(format.day(date), lot.pending && t('books.status.pending'))}
      actions={actions}
      footer={footer}
    >
      {voided && <Notice inset kind="warning" icon="ban" message={t('books.entries.isVoid')} />}
      <ListRow
        icon="user"
        title={farmer?.name}
        subtitle={localName(lot.commodity, language)}
        onPress={() => router.open('Party', { partyId: lot.farmerId })}
      />
      {lot.sales.map(({ buyerId, ...part }, index) => (
        <ListRow
          key={index}
          icon="scale"
          title={partInWords(words, part, lot.unit)}
          subtitle={joinFacts(
            !part.pricePerUnit && t('lots.noRate'),
            buyerNameOf(overview, { buyerId }),
            weighingInWords(words, part),
          )}
          onPress={buyerId ? () => router.open('Party', { partyId: buyerId }) : undefined}
        />
      ))}
      <FactRows
        facts={stated([
          [t('lots.weighedOn'), lot.weighedOn && format.day(lot.weighedOn)],
          [t('lots.form.dueDate'), lot.dueDate && format.day(lot.dueDate)],
          [t('books.entries.note'), lot.note],
        ])}
      />
      <Stack padded>
        <LotSums
          lot={lot}
          farmerName={farmer?.name}
          buyerAction={(buyerId) =>
            !voided && (
              <Button
                compact
                variant="plain"
                icon="printer"
                label={t('lots.papers.daysBill')}
                onPress={() => billing.show({ date, buyerId })}
              />
            )
          }
        />
      </Stack>
      <History record={lot} />
      {billing.sheet}
      {isSettling && (
        <SettlementSheet
          lot={lot}
          farmer={farmer}
          onDone={(settlement) => record(editing(lotKind, lot, checked(lotKind.fields, { ...lot, ...settlement })))}
          onClose={() => setSettling(false)}
        />
      )}
    </Screen>
  );
}

export default function LotScreen({ params: { lotId } }: ScreenProps<'Lot'>): ReactElement {
  const query = useBooksQuery(['lot', lotId], async (pages) => (await findRecord(pages, lotKind, lotId)) ?? null);
  return <Found query={query}>{(lot) => <LotDetail lot={lot} />}</Found>;
}
