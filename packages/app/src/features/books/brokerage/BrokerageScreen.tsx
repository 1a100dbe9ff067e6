import type { ReactElement } from 'react';

import { useState } from 'react';

import { sumPaise } from '@tarazu/domain/money';
import { useT } from '#i18n';
import { router } from '#state';
import { List, Screen, SearchBox } from '#ui';
import { usePartySearch } from '../parties/usePartySearch';
import { BookLine } from '../shared/Lines';
import { OnceFetched, useSyncStatus } from '../shared/SyncStatus';
import { formatPaise } from '../shared/words';
import { BrokerageTotals, NoBrokerage } from './BrokerageTotals';

export default function BrokerageScreen(): ReactElement {
  const t = useT();
  const [text, setText] = useState('');
  const payers = usePartySearch()(text)
    .map(({ party, account }) => ({ party, ...account.brokerage }))
    .filter(({ due, received }) => due + received > 0)
    .sort((a, b) => b.due - a.due);

  return (
    <Screen
      scroll={false}
      subtitle={useSyncStatus()}
      header={<SearchBox inset label={t('books.parties.search')} value={text} onChange={setText} />}
    >
      <List
        items={payers}
        keyOf={({ party }) => party.id}
        header={
          payers.length > 0 && (
            <BrokerageTotals
              due={sumPaise(payers.map(({ due }) => due))}
              received={sumPaise(payers.map(({ received }) => received))}
            />
          )
        }
        empty={
          <OnceFetched>
            <NoBrokerage />
          </OnceFetched>
        }
        renderItem={({ party, due, received }) => (
          <BookLine
            title={party.name}
            detail={`${t('books.status.received')} ${formatPaise(received)}`}
            amount={formatPaise(due)}
            amountTone={due > 0 ? 'up' : 'muted'}
            footnote={t('books.status.due')}
            onPress={() => router.open('BrokerageStatement', { partyId: party.id })}
          />
        )}
      />
    </Screen>
  );
}
