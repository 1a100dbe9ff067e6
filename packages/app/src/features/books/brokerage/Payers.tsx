import type { ReactElement } from 'react';

import { useState } from 'react';

import { balanceTotals } from '@tarazu/domain/books';
import { absPaise, sumPaise } from '@tarazu/domain/money';
import { useT } from '#i18n';
import { router } from '#state';
import { List, NoMatches, SearchBox, Stack } from '#ui';
import { usePartySearch } from '../parties/usePartySearch';
import { BookLine, ListTools } from '../shared/Lines';
import { OnceFetched } from '../shared/SyncStatus';
import { formatPaise, STANDING_TONES, standingOf } from '../shared/words';
import { BrokerageTotals, NoBrokerage } from './BrokerageTotals';

export function Payers(): ReactElement {
  const t = useT();
  const [text, setText] = useState('');
  const payers = usePartySearch()(text)
    .map(({ party, account }) => ({ party, ...account.brokerage }))
    .filter(({ due, received }) => due !== 0 || received !== 0)
    .sort((a, b) => b.due - a.due);

  const header = (
    <>
      <BrokerageTotals
        due={balanceTotals(payers.map(({ due }) => due)).toGet}
        received={sumPaise(payers.map(({ received }) => received))}
      />
      <ListTools>
        <Stack grow>
          <SearchBox label={t('books.parties.search')} value={text} onChange={setText} />
        </Stack>
      </ListTools>
    </>
  );
  return (
    <List
      items={payers}
      keyOf={({ party }) => party.id}
      header={(payers.length > 0 || !!text) && header}
      empty={<OnceFetched>{text ? <NoMatches /> : <NoBrokerage />}</OnceFetched>}
      renderItem={({ party, due, received }) => (
        <BookLine
          title={party.name}
          detail={`${t('books.status.received')} ${formatPaise(received)}`}
          amount={formatPaise(absPaise(due))}
          amountTone={STANDING_TONES[standingOf(due)]}
          footnote={t(due < 0 ? 'brokerage.inAdvance' : 'books.status.due')}
          onPress={() => router.open('BrokerageStatement', { partyId: party.id })}
        />
      )}
    />
  );
}
