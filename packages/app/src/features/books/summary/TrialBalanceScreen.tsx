import type { Paise } from '@tarazu/domain/money';
import type { ReactElement } from 'react';

import { useMemo, useState } from 'react';
import { compact, groupBy } from 'es-toolkit';

import { balanceTotals, readAccount, trialBalance } from '@tarazu/domain/books';
import { absPaise, sumPaise, toRupees } from '@tarazu/domain/money';
import { useWords } from '#i18n';
import { router, today } from '#state';
import { DayChip, EmptyState, IconButton, List, QueryView, Screen, Text, useShareFile } from '#ui';
import { recordNamesIn } from '../cash/accounts';
import { useBooks, useBooksQuery } from '../hooks';
import { BookLine, LinesHeading, ListTools, TotalsBar } from '../shared/Lines';
import { OnceFetched, useSyncStatus } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { shareTable } from '../sharing/shareTable';
import { readBalances } from '../store/shelf';

const sideOf = (balance: Paise): 'trialBalance.debit' | 'trialBalance.credit' =>
  balance < 0 ? 'trialBalance.credit' : 'trialBalance.debit';

export default function TrialBalanceScreen(): ReactElement {
  const { t, language } = useWords();
  const { overview } = useBooks();
  const [day, setDay] = useState(today());
  const query = useBooksQuery(['balances', day], (pages) => readBalances(pages, day));
  const accounts = useMemo(
    () => trialBalance(query.data ?? {}, language, recordNamesIn(overview)),
    [query.data, language, overview],
  );
  const { toGet: debits, toGive: credits } = balanceTotals(accounts.map(({ balance }) => balance));
  // The parties go last, since there may be thousands of them.
  const { party, ...others } = groupBy(accounts, ({ kind }) => kind);
  const rows = compact([...Object.values(others), party]).flatMap((run) => [{ run }, ...run]);

  const exporting = useShareFile(() =>
    shareTable(`trial-balance-to-${day}`, [
      [t('trialBalance.account'), t('books.entries.type'), t('trialBalance.debit'), t('trialBalance.credit')],
      ...accounts.map(({ name, kind, balance }) => [
        name,
        t(`trialBalance.kinds.${kind}`),
        ...[1, -1].map((sign) => (Math.sign(balance) === sign ? toRupees(absPaise(balance)) : null)),
      ]),
    ]),
  );

  return (
    <Screen
      scroll={false}
      subtitle={useSyncStatus()}
      actions={<IconButton icon="share-2" label={t('books.share.exportCsv')} onPress={exporting.mutate} />}
    >
      <ListTools>
        <Text grow variant="label">
          {t('trialBalance.upTo')}
        </Text>
        <DayChip value={day} onPick={setDay} />
      </ListTools>
      <QueryView query={query}>
        {() => (
          <List
            items={rows}
            keyOf={(row, index) => ('run' in row ? String(index) : row.account)}
            header={
              <TotalsBar
                totals={[
                  { label: t('trialBalance.debit'), paise: debits, tone: 'strong' },
                  { label: t('trialBalance.credit'), paise: credits, tone: 'strong' },
                ]}
              />
            }
            renderItem={(row) => {
              if ('run' in row) {
                const sum = sumPaise(row.run.map(({ balance }) => balance));
                const title = t(`trialBalance.kinds.${row.run[0]?.kind ?? 'party'}`);
                return <LinesHeading title={title} total={`${formatPaise(absPaise(sum))} ${t(sideOf(sum))}`} />;
              }
              const { recordId: partyId = '' } = readAccount(row.account);
              return (
                <BookLine
                  title={row.name}
                  amount={formatPaise(absPaise(row.balance))}
                  footnote={t(sideOf(row.balance))}
                  onPress={overview.parties[partyId] && (() => router.open('Party', { partyId }))}
                />
              );
            }}
            empty={
              <OnceFetched>
                <EmptyState icon="scale" title={t('books.parties.noEntries')} message={t('trialBalance.empty')} />
              </OnceFetched>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
