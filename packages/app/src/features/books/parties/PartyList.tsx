import type { Day } from '@tarazu/domain/days';
import type { ReactElement } from 'react';
import type { PostDated } from '../dues/reading';
import type { Tool } from '../tools/tool';
import type { PartyAccount } from './usePartySearch';

import { memo, useMemo, useState } from 'react';
import { useStore } from '@nanostores/react';
import { isEqual } from 'es-toolkit';
import * as v from 'valibot';

import { absPaise } from '@tarazu/domain/money';
import { joinFacts, useT, useWords } from '#i18n';
import { router, today, userStore } from '#state';
import {
  Button,
  Divider,
  EmptyState,
  IconButton,
  List,
  NoMatches,
  PickerButton,
  Row,
  SearchBox,
  space,
  Stack,
  useIsWide,
} from '#ui';
import { brokerageDueInWords, brokerageDueSum } from '../brokerage/words';
import { readPostDated } from '../dues/reading';
import { useBooks, useBooksQuery } from '../hooks';
import { BalanceTotals, BookLine, DueBadge, ListTools } from '../shared/Lines';
import { OnceFetched, useSyncNow } from '../shared/SyncStatus';
import { formatPaise, standingFigure } from '../shared/words';
import { isOverdue } from '../store/reading';
import { ToolLinks, useToolLinks } from '../tools/ToolLinks';
import { Initial } from './Initial';
import { compareNames, usePartySearch } from './usePartySearch';

const orderSchema = v.picklist(['recent', 'name', 'toGet', 'toGive']);
type Order = v.InferOutput<typeof orderSchema>;

const owedBy = ({ account }: PartyAccount): number => account.balance + account.brokerage.due;

const ORDERS: Record<Order, (a: PartyAccount, b: PartyAccount) => number> = {
  recent: () => 0,
  name: compareNames,
  toGet: (a, b) => owedBy(b) - owedBy(a),
  toGive: (a, b) => owedBy(a) - owedBy(b),
};

const $order = userStore('books.partyOrder', { schema: orderSchema, initial: 'recent' });

interface PartyLineProps extends PartyAccount {
  postDated: PostDated | undefined;
  day: Day;
}

const PartyLine = memo(function PartyLine({ party, account, postDated, day }: PartyLineProps) {
  const words = useWords();
  const { latest, balance } = account;
  const { due } = account.brokerage;
  const { dueSince } = postDated ?? account;
  const ahead =
    !!postDated?.amount && words.t('dues.postDatedAmount', { amount: formatPaise(absPaise(postDated.amount)) });
  return (
    <BookLine
      leading={<Initial name={party.name} />}
      title={party.name}
      detail={joinFacts(
        balance !== 0 && due !== 0 && brokerageDueInWords(words, due),
        party.village,
        ahead || (latest ? words.format.recentDay(latest.date) : words.t('books.parties.noEntries')),
        !isOverdue(dueSince, day) && !party.village && party.phone,
      )}
      {...standingFigure(words, balance || due)}
      {...(balance === 0 && due !== 0 && { footnote: brokerageDueSum(words, due).label })}
      badge={dueSince && isOverdue(dueSince, day) && <DueBadge dueDate={dueSince} />}
      pending={party.pending || account.pending}
      onPress={() => router.open('Party', { partyId: party.id })}
    />
  );
}, isEqual);

function NoParties(): ReactElement {
  const t = useT();
  if (useBooks().role === 'reader') return <EmptyState icon="book-open" title={t('books.parties.noEntries')} />;
  return (
    <EmptyState
      icon="book-open"
      title={t('books.parties.emptyTitle')}
      message={t('books.parties.emptyMessage')}
      action={{ icon: 'user-plus', label: t('books.parties.add'), onPress: () => router.open('PartyForm') }}
    >
      <Button variant="plain" label={t('books.import.title')} onPress={() => router.open('PartyImport')} />
    </EmptyState>
  );
}

export function PartyList({ tools }: { tools: Tool[] }): ReactElement {
  const t = useT();
  const search = usePartySearch();
  const syncNow = useSyncNow();
  const order = useStore($order);
  const [text, setText] = useState('');
  const found = useMemo(() => [...search(text)].sort(ORDERS[order]), [search, text, order]);

  const day = today();
  const all = search('');
  const { data: postDated } = useBooksQuery(['postDated', day], (pages) => readPostDated(pages, day));
  const late = all.filter(({ party, account }) => isOverdue((postDated?.[party.id] ?? account).dueSince, day)).length;
  const mayWrite = useBooks().role !== 'reader';
  const addParty = (): void => router.open('PartyForm', { name: text.trim() || undefined });

  const links = useToolLinks(tools, late);
  // A phone has room for one row of controls, so the search box takes the place of the links when it is asked for.
  const sharesRow = !useIsWide() && links.length > 0;
  const [isSearching, setSearching] = useState(false);
  const stopSearching = (): void => {
    setText('');
    setSearching(false);
  };

  const sorter = (
    <PickerButton
      icon="arrow-up-down"
      title={t('books.parties.sort')}
      options={orderSchema.options.map((value) => ({ value, label: t(`books.parties.orders.${value}`) }))}
      value={order}
      onChange={(chosen) => $order.set(chosen)}
    />
  );
  const header = (
    <>
      <BalanceTotals balances={all.map(({ account }) => account.balance)} />
      {!sharesRow && <ToolLinks links={links} />}
      {sharesRow && !isSearching && !text ? (
        <>
          <Row gap="none" style={{ paddingLeft: space.xs }}>
            <IconButton icon="search" label={t('books.parties.search')} onPress={() => setSearching(true)} />
            {sorter}
            <Stack grow>
              <ToolLinks links={links} />
            </Stack>
          </Row>
          <Divider />
        </>
      ) : (
        <ListTools>
          {sharesRow && <IconButton icon="arrow-left" label={t('common.close')} onPress={stopSearching} />}
          <Stack grow>
            <SearchBox label={t('books.parties.search')} autoFocus={isSearching} value={text} onChange={setText} />
          </Stack>
          {!sharesRow && sorter}
          {mayWrite && <IconButton icon="user-plus" label={t('books.parties.add')} onPress={addParty} />}
        </ListTools>
      )}
    </>
  );

  return (
    <List
      items={found}
      keyOf={({ party }) => party.id}
      renderItem={(item) => <PartyLine {...item} postDated={postDated?.[item.party.id]} day={day} />}
      header={all.length > 0 ? header : <ToolLinks links={links} />}
      empty={
        all.length > 0 ? (
          <NoMatches />
        ) : (
          <OnceFetched>
            <NoParties />
          </OnceFetched>
        )
      }
      onRefresh={syncNow}
    />
  );
}
