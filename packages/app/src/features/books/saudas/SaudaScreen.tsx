import type { Entry, Sauda, SaudaSide } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Shown } from '../store/pages';

import { useState } from 'react';

import { paperNumber, SAUDA_SIDES, saudaKind } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { router } from '#state';
import { Button, IconButton, Notice, Row, Screen, Section } from '#ui';
import { ReceivedSwitch } from '../brokerage/ReceivedSwitch';
import { useBooks, useBooksQuery } from '../hooks';
import { brokerageInWords, saudaFacts } from '../shared/facts';
import { Found } from '../shared/Found';
import { History } from '../shared/History';
import { FactRows } from '../shared/Lines';
import { RecordActions } from '../shared/RecordActions';
import { ShareTextSheet } from '../sharing/ShareTextSheet';
import { saudaNote } from '../sharing/texts';
import { findRecord, readSaudaEntries } from '../store/reading';

interface SaudaDetailProps {
  sauda: Shown<Sauda>;
  brokerages: { side: SaudaSide; entry: Shown<Entry> }[];
}

function SaudaDetail({ sauda, brokerages }: SaudaDetailProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { parties } = useBooks().overview;
  const [sharedWith, setSharedWith] = useState<SaudaSide>();
  const { id, voided } = sauda;

  const actions = (
    <>
      <RecordActions
        texts="books.saudas"
        kind={saudaKind}
        record={sauda}
        onEdit={() => router.open('SaudaForm', { saudaId: id })}
      />
      <IconButton icon="plus" label={t('books.saudas.add')} onPress={() => router.replace('SaudaForm')} />
    </>
  );
  const footer = (
    <Row align="stretch">
      {SAUDA_SIDES.map((side) => (
        <Button
          key={side}
          grow
          compact
          icon="share-2"
          label={t(`books.saudas.${side}Note`)}
          onPress={() => setSharedWith(side)}
        />
      ))}
    </Row>
  );

  return (
    <Screen
      title={t('books.saudas.numbered', { number: paperNumber(sauda) })}
      subtitle={sauda.pending ? t('books.status.pending') : undefined}
      actions={actions}
      footer={footer}
    >
      {voided && <Notice inset kind="warning" icon="ban" message={t('books.entries.isVoid')} />}
      <FactRows facts={saudaFacts(words, parties, { ...sauda, voided: false }, [])} />
      {brokerages.length > 0 && (
        <Section title={t('books.brokerage.title')}>
          {brokerages.map(({ side, entry }) => (
            <ReceivedSwitch
              key={side}
              entry={entry}
              label={`${t(`books.saudas.${side}`)}: ${brokerageInWords(words, sauda, side)}`}
            />
          ))}
        </Section>
      )}
      <History record={sauda} />
      {sharedWith && (
        <ShareTextSheet
          title={t(`books.saudas.${sharedWith}Note`)}
          compose={(wording, user) => saudaNote(wording, user, parties, sauda, sharedWith)}
          onClose={() => setSharedWith(undefined)}
        />
      )}
    </Screen>
  );
}

export default function SaudaScreen({ params: { saudaId } }: ScreenProps<'Sauda'>): ReactElement {
  const query = useBooksQuery(['sauda', saudaId], async (pages): Promise<SaudaDetailProps | null> => {
    const sauda = await findRecord(pages, saudaKind, saudaId);
    return sauda ? { sauda, brokerages: await readSaudaEntries(pages, sauda) } : null;
  });
  return <Found query={query}>{(found) => <SaudaDetail {...found} />}</Found>;
}
