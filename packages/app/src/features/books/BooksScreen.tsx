import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';
import { View } from 'react-native';

import { useT } from '#i18n';
import { router } from '#state';
import { FloatingAction, MenuButton, QueryView, Screen, Segmented, space } from '#ui';
import { EntryList } from './entries/EntryList';
import { useBooks, useBooksQuery } from './hooks';
import { BookNotices, BookSwitch, useBookTitle } from './members/BookNotices';
import { useCurrentBook } from './members/choice';
import { InChosenBook } from './members/ShutOut';
import { PartyList } from './parties/PartyList';
import { SaudaList } from './saudas/SaudaList';
import { SyncNotices, useSyncNow, useSyncStatus } from './shared/SyncStatus';
import { ExportButton } from './sharing/ExportButton';
import { Summary } from './summary/Summary';

const VIEWS = ['parties', 'entries', 'saudas', 'summary'] as const;

/** The skeleton, or the reason why the device's storage could not be read. */
function Opening(): ReactElement {
  return <QueryView query={useBooksQuery(['opening'], async () => true)}>{() => null}</QueryView>;
}

function Book({ params, setParams }: ScreenProps<'Books'>): ReactElement {
  const t = useT();
  const { edition, role } = useBooks();
  const mayWrite = role !== 'reader';
  const syncNow = useSyncNow();
  const usualView = useCurrentBook().ownerRoleType === 'broker' ? 'saudas' : 'parties';
  const view = VIEWS.find((name) => name === params.view) ?? usualView;
  const [range, setRange] = useState<DayRange>({});

  const showEntries = (days: DayRange): void => {
    setRange(days);
    setParams({ view: 'entries' });
  };
  const views = {
    parties: <PartyList />,
    entries: <EntryList range={range} onRangeChange={setRange} />,
    saudas: <SaudaList range={range} onRangeChange={setRange} />,
    summary: <Summary onShowEntries={showEntries} />,
  };

  return (
    <Screen
      title={useBookTitle()}
      subtitle={useSyncStatus()}
      scroll={view === 'summary'}
      actions={
        <>
          <BookSwitch />
          <ExportButton range={view === 'entries' || view === 'saudas' ? range : {}} />
          <MenuButton
            items={[
              mayWrite && { icon: 'user-plus', label: t('books.parties.add'), onPress: () => router.open('PartyForm') },
              mayWrite && { icon: 'upload', label: t('books.import.title'), onPress: () => router.open('PartyImport') },
              { icon: 'clock', label: t('books.overdue.title'), onPress: () => router.open('Overdue') },
              { icon: 'percent', label: t('books.brokerage.title'), onPress: () => router.open('Brokerage') },
              { icon: 'users', label: t('members.title'), onPress: () => router.open('BookMembers') },
              { icon: 'refresh-cw', label: t('books.sync.now'), onPress: syncNow },
            ]}
          />
        </>
      }
      header={
        <View style={{ paddingTop: space.xs }}>
          <Segmented
            inset
            label={t('books.views.label')}
            options={VIEWS.map((value) => ({ value, label: t(`books.views.${value}`) }))}
            value={view}
            onChange={(chosen) => setParams({ view: chosen })}
          />
        </View>
      }
      floating={
        mayWrite &&
        view !== 'summary' && (
          <FloatingAction
            label={t(view === 'saudas' ? 'books.saudas.add' : 'books.entries.add')}
            onPress={() => (view === 'saudas' ? router.open('SaudaForm') : router.open('EntryForm'))}
          />
        )
      }
    >
      <BookNotices />
      <SyncNotices />
      {edition === 0 ? <Opening /> : views[view]}
    </Screen>
  );
}

export default function BooksScreen(props: ScreenProps<'Books'>): ReactElement {
  return (
    <InChosenBook>
      <Book {...props} />
    </InChosenBook>
  );
}
