import type { ReactElement } from 'react';
import type { IconName } from '#ui';

import { CASH_ID, moneyAccountKey, UNSTATED_ID } from '@tarazu/domain/books';
import { sumPaise, ZERO_PAISE } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import { Button, Divider, ListRow, QueryView, Row, Screen, Stat, Text } from '#ui';
import { useBooks, useBooksQuery } from '../hooks';
import { SyncNotices, useSyncStatus } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { readBalances } from '../store/shelf';
import { moneyAccountIds, moneyAccountName } from './accounts';

const ICONS: Record<string, IconName> = { [CASH_ID]: 'wallet', [UNSTATED_ID]: 'circle-alert' };

export default function AccountsScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const { overview, role } = useBooks();
  const mayWrite = role !== 'reader';
  const day = today();
  const query = useBooksQuery(['balances', day], (pages) => readBalances(pages, day));
  const accounts = moneyAccountIds(overview).map((id) => ({
    id,
    balance: query.data?.[moneyAccountKey(id)] ?? ZERO_PAISE,
  }));
  const total = sumPaise(accounts.filter(({ id }) => id !== UNSTATED_ID).map(({ balance }) => balance));

  return (
    <Screen
      subtitle={useSyncStatus()}
      footer={
        mayWrite && (
          <Button icon="arrow-left-right" label={t('cash.transfer.add')} onPress={() => router.open('TransferForm')} />
        )
      }
    >
      <SyncNotices />
      <QueryView query={query}>
        {() => (
          <>
            <Row padded>
              <Stat grow size="large" label={t('cash.total')} value={formatPaise(total)} />
            </Row>
            <Divider />
            {accounts.map(({ id, balance }) => (
              <ListRow
                key={id}
                icon={ICONS[id] ?? 'landmark'}
                title={moneyAccountName(words, overview, id)}
                subtitle={id === UNSTATED_ID ? t('cash.unstatedHint') : undefined}
                value={
                  <Text bold tone={balance < 0 ? 'down' : undefined}>
                    {formatPaise(balance)}
                  </Text>
                }
                onPress={() => router.open('MoneyAccount', { id })}
              />
            ))}
            {mayWrite && (
              <ListRow
                icon="plus"
                tone="accent"
                title={t('cash.account.add')}
                chevron={false}
                onPress={() => router.open('MoneyAccountForm')}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
