import type { Entry, Sauda, SaudaSide } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Shown } from '../store/pages';
import type { DeliveriesProps } from './Deliveries';

import {
  compareByDate,
  goodsValue,
  paperNumber,
  readDeliveries,
  SAUDA_SIDES,
  saudaKind,
  truckKind,
} from '@tarazu/domain/books';
import { joinFacts, useWords } from '#i18n';
import { router } from '#state';
import { IconButton, Notice, Row, Screen, Section } from '#ui';
import { EntryStanding } from '../brokerage/EntryStanding';
import { useBooks, useBooksQuery } from '../hooks';
import { PaperButton } from '../papers/PaperButton';
import { Found } from '../shared/Found';
import { History } from '../shared/History';
import { FactRows } from '../shared/Lines';
import { RecordActions } from '../shared/RecordActions';
import { formatPaise } from '../shared/words';
import { findRecord, readLinked, readSaudaEntries } from '../store/reading';
import { readerOf } from '../store/shelf';
import { Deliveries } from './Deliveries';
import { agreedFacts, brokerageInWords, sideFacts } from './facts';
import { saudaNote } from './papers';

interface SaudaDetailProps extends DeliveriesProps {
  sauda: Shown<Sauda>;
  brokerages: { side: SaudaSide; entry: Shown<Entry> }[];
}

function SaudaDetail({ sauda, brokerages, ...deliveries }: SaudaDetailProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const {
    overview: { parties },
    role,
  } = useBooks();
  const { id, voided } = sauda;

  const actions = (
    <>
      <RecordActions
        texts="books.saudas"
        kind={saudaKind}
        record={sauda}
        onEdit={() => router.open('SaudaForm', { saudaId: id })}
      />
      {role !== 'reader' && (
        <IconButton icon="plus" label={t('books.saudas.add')} onPress={() => router.replace('SaudaForm')} />
      )}
    </>
  );
  const footer = (
    <Row align="stretch">
      {SAUDA_SIDES.map((side) => (
        <PaperButton
          variant="primary"
          key={side}
          grow
          compact
          icon="share-2"
          label={t(`books.saudas.${side}Note`)}
          describe={(wording) => saudaNote(wording, parties, sauda, side)}
        />
      ))}
    </Row>
  );

  return (
    <Screen
      title={t('books.saudas.numbered', { number: paperNumber(sauda) })}
      subtitle={joinFacts(format.day(sauda.date), sauda.pending && t('books.status.pending'))}
      actions={actions}
      footer={footer}
    >
      {voided && <Notice inset kind="warning" icon="ban" message={t('books.entries.isVoid')} />}
      <FactRows
        facts={[
          ...sideFacts(words, parties, sauda),
          ...agreedFacts(words, sauda),
          [t('books.lot.value'), formatPaise(goodsValue(sauda))],
        ]}
      />
      <Deliveries sauda={sauda} {...deliveries} />
      {brokerages.length > 0 && (
        <Section title={t('books.brokerage.title')}>
          {brokerages.map(({ side, entry }) => (
            <EntryStanding
              key={side}
              entry={entry}
              label={`${t(`books.saudas.${side}`)}: ${brokerageInWords(words, sauda, side)}`}
            />
          ))}
        </Section>
      )}
      <History record={sauda} />
    </Screen>
  );
}

export default function SaudaScreen({ params: { saudaId } }: ScreenProps<'Sauda'>): ReactElement {
  const query = useBooksQuery(['sauda', saudaId], async (pages): Promise<SaudaDetailProps | null> => {
    const sauda = await findRecord(pages, saudaKind, saudaId);
    if (!sauda) return null;
    return {
      sauda,
      brokerages: await readSaudaEntries(pages, sauda),
      counted: await readDeliveries(readerOf(pages), saudaId),
      allTrucks: (await readLinked(pages, truckKind, saudaId)).sort(compareByDate),
    };
  });
  return <Found query={query}>{(found) => <SaudaDetail {...found} />}</Found>;
}
