import type { Party } from '@tarazu/domain/books';
import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { PeriodProps } from '#ui';
import type { BrokerageLine } from '../store/reading';

import { useState } from 'react';

import { brokerageTotals, isBrokerageDue } from '@tarazu/domain/books';
import { joinFacts, useWords } from '#i18n';
import { Button, confirm, IconButton, List, PeriodChip, Screen, useShareFile } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { Found } from '../shared/Found';
import { ListTools } from '../shared/Lines';
import { formatPaise } from '../shared/words';
import { shareTable } from '../sharing/shareTable';
import { ShareTextSheet } from '../sharing/ShareTextSheet';
import { entriesTable } from '../sharing/tables';
import { brokerageDetails, brokerageText } from '../sharing/texts';
import { OVERVIEW } from '../store/pages';
import { partyOf, readBrokerage } from '../store/reading';
import { BrokerageTotals, NoBrokerage } from './BrokerageTotals';
import { ReceivedSwitch, useMarkReceived } from './ReceivedSwitch';

function Statement({ party, lines, ...dates }: PeriodProps & { party: Party; lines: BrokerageLine[] }): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const { overview } = useBooks();
  const markReceived = useMarkReceived();
  const [isSharing, setSharing] = useState(false);
  const entries = lines.map(({ entry }) => entry);
  const totals = brokerageTotals(party.id, entries);
  const amount = formatPaise(totals.due);

  async function markAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('books.brokerage.markAllTitle', { name: party.name, amount }),
      message: t('books.brokerage.markAllMessage'),
      confirmLabel: t('books.brokerage.markAllConfirm'),
    });
    if (isConfirmed) await markReceived(entries.filter(isBrokerageDue), true);
  }
  const exporting = useShareFile(() => {
    const described = lines.map((line) => ({ ...line.entry, note: brokerageDetails(words, line) }));
    return shareTable('brokerage', entriesTable(words, overview, described));
  });

  return (
    <Screen
      title={party.name}
      subtitle={t('books.brokerage.statement')}
      scroll={false}
      actions={
        <>
          <IconButton icon="file-spreadsheet" label={t('books.share.exportCsv')} onPress={exporting.mutate} />
          <IconButton icon="share-2" label={t('common.share')} onPress={() => setSharing(true)} />
        </>
      }
      footer={
        totals.due > 0 && (
          <Button icon="check-check" label={t('books.brokerage.markAll', { amount })} onPress={markAll} />
        )
      }
    >
      <List
        items={[...lines].reverse()}
        keyOf={({ entry }) => entry.id}
        header={
          <>
            <BrokerageTotals {...totals} />
            <ListTools>
              <PeriodChip {...dates} />
            </ListTools>
          </>
        }
        empty={<NoBrokerage />}
        renderItem={(line) => {
          const { saudaNumber, saudaPaper, date } = line.entry;
          const number = saudaPaper ?? saudaNumber;
          const label = joinFacts(
            formatPaise(line.entry.amount),
            number && t('books.saudas.numbered', { number }),
            format.recentDay(date),
          );
          return <ReceivedSwitch entry={line.entry} label={label} detail={brokerageDetails(words, line)} />;
        }}
      />
      {isSharing && (
        <ShareTextSheet
          title={t('books.brokerage.statement')}
          compose={(wording, user) => brokerageText(wording, user, party, lines, dates.range)}
          onClose={() => setSharing(false)}
        />
      )}
    </Screen>
  );
}

export default function StatementScreen({ params: { partyId } }: ScreenProps<'BrokerageStatement'>): ReactElement {
  const [range, setRange] = useState<DayRange>({});
  const query = useBooksQuery(['brokerage', partyId, range], async (pages) => {
    const party = partyOf((await pages.read(OVERVIEW)).parties, partyId);
    return party ? { party, lines: await readBrokerage(pages, party.id, range) } : null;
  });
  return <Found query={query}>{(found) => <Statement {...found} range={range} onRangeChange={setRange} />}</Found>;
}
