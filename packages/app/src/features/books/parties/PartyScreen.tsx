import type { EntryType, Party } from '@tarazu/domain/books';
import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Account } from '../store/pages';
import type { ShownLine } from '../store/reading';

import { useMemo, useState } from 'react';

import { statementOf, unsettledDues } from '@tarazu/domain/books';
import { useWords } from '#i18n';
import { callPhone } from '#platform/contact';
import { router, today } from '#state';
import {
  Button,
  EmptyState,
  IconButton,
  KeyValueRow,
  List,
  ListRow,
  MenuButton,
  PeriodChip,
  Row,
  Screen,
  Stack,
  Text,
  toast,
  useShareFile,
} from '#ui';
import { LedgerLine } from '../entries/EntryLines';
import { useBooks, useBooksQuery } from '../hooks';
import { Found } from '../shared/Found';
import { DueBadge, ListTools } from '../shared/Lines';
import { SyncNotices, useSyncNow, useSyncStatus } from '../shared/SyncStatus';
import { balanceInWords, formatPaise, STANDING_TONES, standingOf } from '../shared/words';
import { shareTable } from '../sharing/shareTable';
import { ShareTextSheet } from '../sharing/ShareTextSheet';
import { ledgerTable } from '../sharing/tables';
import { reminderText, statementText } from '../sharing/texts';
import { NEW_ACCOUNT, OVERVIEW } from '../store/pages';
import { isOverdue, partyOf, readLedger } from '../store/reading';
import { MergeSheet } from './MergeSheet';

interface LedgerProps {
  party: Party;
  account: Account;
  ledger: ShownLine[];
}

function Ledger({ party, account, ledger }: LedgerProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const { overview, role } = useBooks();
  const [range, setRange] = useState<DayRange>({});
  const [sheet, setSheet] = useState<'statement' | 'reminder' | 'merge'>();
  const close = (): void => setSheet(undefined);

  const { id: partyId, phone, openingBalance } = party;
  const { balance, brokerage, dueSince } = account;
  const { broughtForward, lines } = useMemo(() => {
    const statement = statementOf(openingBalance, ledger, range);
    return { ...statement, lines: statement.lines.reverse() };
  }, [openingBalance, ledger, range]);
  const dueDates = useMemo(
    () => new Map(unsettledDues(balance, ledger).map(({ line, dueDate }) => [line.key, dueDate])),
    [balance, ledger],
  );
  const exporting = useShareFile(() => shareTable('ledger', ledgerTable(words, overview, party, ledger, range)));
  const addEntry = (type?: EntryType) => () => router.open('EntryForm', { partyId, type });

  const actions = (
    <>
      {!!phone && (
        <IconButton
          icon="phone"
          label={t('books.parties.call')}
          onPress={() => callPhone(phone).catch(() => toast.info(phone))}
        />
      )}
      <MenuButton
        items={[
          { icon: 'pencil', label: t('books.parties.edit'), onPress: () => router.open('PartyForm', { partyId }) },
          {
            icon: 'file-spreadsheet',
            label: t('books.share.exportCsv'),
            onPress: exporting.mutate,
          },
          role === 'owner' && { icon: 'merge', label: t('books.parties.merge'), onPress: () => setSheet('merge') },
        ]}
      />
    </>
  );
  const header = (
    <>
      <Stack padded gap="sm" style={{ paddingBottom: 0 }}>
        <Row wrap>
          <Text variant="title" tone={STANDING_TONES[standingOf(balance)]} testID="balance">
            {balanceInWords(words, balance)}
          </Text>
          {dueSince && isOverdue(dueSince, today()) && <DueBadge dueDate={dueSince} />}
        </Row>
        <Row align="stretch">
          <Button
            grow
            compact
            variant="secondary"
            icon="share-2"
            label={t('books.parties.statement')}
            onPress={() => setSheet('statement')}
          />
          {balance > 0 && (
            <Button
              grow
              compact
              variant="secondary"
              icon="bell"
              label={t('books.parties.remind')}
              onPress={() => setSheet('reminder')}
            />
          )}
        </Row>
      </Stack>
      <ListTools>
        <PeriodChip range={range} onRangeChange={setRange} />
      </ListTools>
      {brokerage.due + brokerage.received > 0 && (
        <ListRow
          icon="percent"
          title={t('books.brokerage.due')}
          value={formatPaise(brokerage.due)}
          onPress={() => router.open('BrokerageStatement', { partyId })}
        />
      )}
    </>
  );

  return (
    <Screen
      title={party.name}
      subtitle={useSyncStatus()}
      actions={actions}
      scroll={false}
      footer={
        <Row align="stretch">
          <Button compact variant="secondary" label={t('books.parties.gave')} onPress={addEntry('payment_out')} />
          <Button compact variant="secondary" label={t('books.parties.got')} onPress={addEntry('payment_in')} />
          <Button grow icon="plus" label={t('books.entries.add')} onPress={addEntry()} />
        </Row>
      }
    >
      <SyncNotices />
      <List
        items={lines}
        keyOf={({ key }) => key}
        renderItem={(line) => <LedgerLine line={line} dueDate={dueDates.get(line.key)} />}
        header={header}
        empty={
          <EmptyState
            icon="notebook-pen"
            title={t(ledger.length > 0 ? 'books.entries.emptyTitle' : 'books.parties.noEntries')}
            message={t('books.parties.ledgerEmpty')}
          />
        }
        footer={
          broughtForward !== 0 && (
            <KeyValueRow
              label={t(range.from ? 'books.balance.broughtForward' : 'books.balance.opening')}
              value={balanceInWords(words, broughtForward)}
            />
          )
        }
        onRefresh={useSyncNow()}
      />
      {sheet === 'statement' && (
        <ShareTextSheet
          title={t('books.parties.statement')}
          compose={(wording, user) => statementText(wording, user, { party, ledger }, range, today())}
          onClose={close}
        />
      )}
      {sheet === 'reminder' && (
        <ShareTextSheet
          title={t('books.share.reminder')}
          compose={(wording, user) => reminderText(wording, user, { party, ledger }, today())}
          onClose={close}
        />
      )}
      {sheet === 'merge' && <MergeSheet party={party} account={account} onClose={close} />}
    </Screen>
  );
}

export default function PartyScreen({ params: { partyId } }: ScreenProps<'Party'>): ReactElement {
  const query = useBooksQuery(['party', partyId], async (pages): Promise<LedgerProps | null> => {
    const { parties, accounts } = await pages.read(OVERVIEW);
    const party = partyOf(parties, partyId);
    return party
      ? { party, account: accounts[party.id] ?? NEW_ACCOUNT, ledger: await readLedger(pages, party.id) }
      : null;
  });
  return <Found query={query}>{(found) => <Ledger {...found} />}</Found>;
}
