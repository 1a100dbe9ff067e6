import type { Entry, Sauda, SaudaSide } from '@tarazu/domain/books';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Shown } from '../store/pages';

import { useState } from 'react';
import { useStore } from '@nanostores/react';

import { SAUDA_SIDES } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { router } from '#state';
import { Button, IconButton, Notice, Row, Screen, Section } from '#ui';
import { ReceivedSwitch } from '../brokerage/ReceivedSwitch';
import { useBooks, useBooksQuery, useOpenBooks } from '../hooks';
import { brokerageInWords, saudaFacts } from '../shared/facts';
import { Found } from '../shared/Found';
import { History } from '../shared/History';
import { FactRows } from '../shared/Lines';
import { RecordActions } from '../shared/RecordActions';
import { ShareTextSheet } from '../sharing/ShareTextSheet';
import { saudaNote } from '../sharing/texts';
import { findSauda, readSaudaEntries } from '../store/reading';

interface SaudaDetailProps {
  sauda: Shown<Sauda>;
  brokerages: { side: SaudaSide; entry: Shown<Entry> }[];
}

function SaudaDetail({ sauda, brokerages }: SaudaDetailProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const {
    overview: { parties },
    queue,
  } = useBooks();
  const isSyncFailing = useStore(useOpenBooks().syncing.$failing);
  const [sharedWith, setSharedWith] = useState<SaudaSide>();
  const { id, number, voided, commodity } = sauda;

  const actions = (
    <>
      <RecordActions
        book="saudas"
        voided={voided}
        voiding={{ kind: 'voidSauda', base: sauda }}
        restoring={{ kind: 'editSauda', base: sauda, fields: sauda, commodity }}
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
      title={t('books.saudas.numbered', { number })}
      subtitle={sauda.pending ? t('books.status.pending') : undefined}
      actions={actions}
      footer={footer}
    >
      {isSyncFailing && queue.some(({ change }) => change.id === id) && (
        <Notice inset message={t('books.saudas.numberMayChange')} />
      )}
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
    const sauda = await findSauda(pages, saudaId);
    return sauda ? { sauda, brokerages: await readSaudaEntries(pages, sauda) } : null;
  });
  return <Found query={query}>{(found) => <SaudaDetail {...found} />}</Found>;
}
