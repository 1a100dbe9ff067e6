import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';

import { useState } from 'react';
import { View } from 'react-native';

import { useT } from '#i18n';
import { router } from '#state';
import { FloatingAction, MenuButton, QueryView, Screen, Segmented, space } from '#ui';
import { GaveGot } from './entries/GaveGot';
import { entriesTool } from './entries/tool';
import { useBooks, useBooksQuery } from './hooks';
import { BookNotices, BookSwitch, useBookTitle } from './members/BookNotices';
import { useCurrentBook } from './members/choice';
import { InChosenBook } from './members/ShutOut';
import { PartyList } from './parties/PartyList';
import { SyncNotices, useSyncNow, useSyncStatus } from './shared/SyncStatus';
import { ExportButton } from './sharing/ExportButton';
import { TOOLS } from './tools/registry';
import { useIsToolOn } from './tools/tool';

const ALL_DAYS: DayRange = {};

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
  const tools = TOOLS.filter(useIsToolOn());
  // A link may lead to the tab of a tool that is off.
  const tabs = TOOLS.filter((tool) => tool.tab && (tools.includes(tool) || tool.name === params.view));
  const { name: view = 'parties', tab } = tabs.find(({ name }) => name === (params.view ?? usualView)) ?? {};
  const keepsEntries = tools.includes(entriesTool);
  const add = (tab ?? (keepsEntries ? entriesTool.tab : undefined))?.add;
  const [ranges, setRanges] = useState<Record<string, DayRange>>({});
  const range = ranges[view] ?? tab?.usualRange?.() ?? ALL_DAYS;
  const setRange = (days: DayRange, of = view): void => setRanges({ ...ranges, [of]: days });

  const showEntries = (days: DayRange): void => {
    setRange(days, entriesTool.name);
    setParams({ view: entriesTool.name });
  };
  const list = tab ? (
    <tab.List range={range} onRangeChange={setRange} onShowEntries={showEntries} />
  ) : (
    <PartyList tools={tools} />
  );

  return (
    <Screen
      title={useBookTitle()}
      subtitle={useSyncStatus()}
      scroll={view === 'summary'}
      actions={
        <>
          <BookSwitch />
          <ExportButton range={range} />
          <MenuButton
            items={[
              mayWrite && { icon: 'user-plus', label: t('books.parties.add'), onPress: () => router.open('PartyForm') },
              mayWrite && { icon: 'upload', label: t('books.import.title'), onPress: () => router.open('PartyImport') },
              { icon: 'sliders-horizontal', label: t('tools.title'), onPress: () => router.open('BookTools') },
              tools.length > 0 && {
                icon: 'printer',
                label: t('papers.letterhead.title'),
                onPress: () => router.open('Letterhead'),
              },
              { icon: 'users', label: t('members.title'), onPress: () => router.open('BookMembers') },
              { icon: 'refresh-cw', label: t('books.sync.now'), onPress: syncNow },
            ]}
          />
        </>
      }
      header={
        tabs.length > 0 && (
          <View style={{ paddingTop: space.xs }}>
            <Segmented
              inset
              label={t('books.views.label')}
              options={[
                { value: 'parties', label: t('books.views.parties') },
                ...tabs.map(({ name, title }) => ({ value: name, label: t(title) })),
              ]}
              value={view}
              onChange={(chosen) => setParams({ view: chosen })}
            />
          </View>
        )
      }
      footer={mayWrite && !tab && !keepsEntries && <GaveGot />}
      floating={mayWrite && add && <FloatingAction label={t(add.title)} onPress={() => router.open(...add.to)} />}
    >
      <BookNotices />
      <SyncNotices />
      {edition === 0 ? <Opening /> : list}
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
