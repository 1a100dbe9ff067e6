import type { Party } from '@tarazu/domain/books';
import type { DayRange } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { ScreenProps } from '#features';
import type { Account } from '../store/pages';
import type { ShownLine } from '../store/reading';

import { useMemo, useState } from 'react';

import { asOf, brokerageDueOn, partyKind, statementOf, unsettledDues, voiding } from '@tarazu/domain/books';
import { joinFacts, useWords } from '#i18n';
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
  useAction,
  useShareFile,
} from '#ui';
import { accountInWords, brokerageDueSum } from '../brokerage/words';
import { LedgerLine } from '../entries/EntryLines';
import { GaveGot } from '../entries/GaveGot';
import { entriesTool } from '../entries/tool';
import { useBooks, useBooksQuery, useRecord } from '../hooks';
import { interestTool } from '../interest/tool';
import { statementPaper } from '../papers/statementPaper';
import { useStatement } from '../papers/useStatement';
import { Found } from '../shared/Found';
import { DueBadge, ListTools } from '../shared/Lines';
import { SyncNotices, useSyncNow, useSyncStatus } from '../shared/SyncStatus';
import { balanceInWords, formatPaise, STANDING_TONES, standingOf } from '../shared/words';
import { shareTable } from '../sharing/shareTable';
import { ShareTextSheet } from '../sharing/ShareTextSheet';
import { ledgerTable } from '../sharing/tables';
import { reminderText } from '../sharing/texts';
import { NEW_ACCOUNT, OVERVIEW } from '../store/pages';
import { isOverdue, partyOf, readLedger } from '../store/reading';
import { useIsToolOn } from '../tools/tool';
import { Initial } from './Initial';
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
  const mayWrite = role !== 'reader';
  const isOn = useIsToolOn();
  const record = useRecord();
  const day = today();
  const [range, setRange] = useState<DayRange>({});
  const [sheet, setSheet] = useState<'reminder' | 'merge'>();
  const close = (): void => setSheet(undefined);

  const { id: partyId, phone, openingBalance } = party;
  const { balance, brokerage } = account;
  const statementToSend = useStatement(`party:${partyId}`, range, (wording) =>
    statementPaper(wording, party, ledger, range, day),
  );
  const { broughtForward, lines } = useMemo(() => {
    const statement = statementOf(openingBalance, ledger, range);
    return { ...statement, lines: statement.lines.reverse() };
  }, [openingBalance, ledger, range]);
  const { dues, dueDates, balanceToday } = useMemo(() => {
    const unsettled = unsettledDues(balance, ledger, day);
    return {
      dues: unsettled,
      dueDates: new Map(unsettled.map(({ line, dueDate }) => [line.key, dueDate])),
      balanceToday: asOf(day, balance, ledger).balance,
    };
  }, [balance, ledger, day]);
  const dueSince = dues[0]?.dueDate;
  const exporting = useShareFile(() => shareTable('ledger', ledgerTable(words, overview, party, ledger, range)));
  const remove = useAction({
    ask: () => ({
      title: t('books.parties.deleteTitle', { name: party.name }),
      message: t('books.parties.deleteMessage'),
      confirmLabel: t('books.parties.delete'),
      danger: true,
    }),
    run: () => record(voiding(partyKind, party)),
    onSuccess: () => router.back(),
  });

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
          mayWrite &&
            isOn(interestTool) && {
              icon: 'percent',
              label: t('interest.workOut'),
              onPress: () => router.open('InterestForm', { partyId }),
            },
          mayWrite && {
            icon: 'pencil',
            label: t('books.parties.edit'),
            onPress: () => router.open('PartyForm', { partyId }),
          },
          {
            icon: 'file-spreadsheet',
            label: t('books.share.exportCsv'),
            onPress: exporting.mutate,
          },
          role === 'owner' && { icon: 'merge', label: t('books.parties.merge'), onPress: () => setSheet('merge') },
          mayWrite &&
            ledger.length === 0 && { icon: 'trash-2', label: t('books.parties.delete'), onPress: remove.mutate },
        ]}
      />
    </>
  );
  const particulars = joinFacts(party.village, party.address, party.gstin);
  const beside = balance !== 0 && brokerage.due !== 0 ? brokerageDueSum(words, brokerage.due) : undefined;
  const header = (
    <>
      <Stack padded gap="sm" style={{ paddingBottom: 0 }}>
        <Row gap="md">
          <Initial name={party.name} />
          <Stack grow gap="none" align="flex-start">
            <Text variant="title" tone={STANDING_TONES[standingOf(balance || brokerage.due)]} testID="balance">
              {accountInWords(words, account)}
            </Text>
            {balanceToday !== balance && (
              <Text variant="label">{t('dues.today', { balance: balanceInWords(words, balanceToday) })}</Text>
            )}
            {!!particulars && <Text variant="caption">{particulars}</Text>}
            {dueSince && isOverdue(dueSince, day) && <DueBadge dueDate={dueSince} />}
          </Stack>
        </Row>
        <Row align="stretch">
          <Button
            grow
            compact
            variant="secondary"
            icon="share-2"
            label={t('books.parties.statement')}
            onPress={statementToSend.show}
          />
          {(balanceToday > 0 || brokerageDueOn(day, ledger) > 0) && (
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
        <Row grow>
          <PeriodChip range={range} onRangeChange={setRange} />
        </Row>
        {mayWrite && isOn(entriesTool) && (
          <Button
            compact
            variant="secondary"
            icon="plus"
            label={t('books.entries.add')}
            onPress={() => router.open('EntryForm', { partyId })}
          />
        )}
      </ListTools>
      {(brokerage.due !== 0 || brokerage.received !== 0) && (
        <ListRow
          icon="percent"
          title={beside?.label ?? t('books.brokerage.statement')}
          value={beside && formatPaise(beside.amount)}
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
      footer={mayWrite && <GaveGot party={party} />}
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
            message={mayWrite ? t('books.parties.ledgerEmpty') : undefined}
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
      {statementToSend.sheet}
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
    return party && !party.voided
      ? { party, account: accounts[party.id] ?? NEW_ACCOUNT, ledger: await readLedger(pages, party.id) }
      : null;
  });
  return <Found query={query}>{(found) => <Ledger {...found} />}</Found>;
}
