import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '#api';
import type { QueryViewProps } from '../feedback/QueryView';

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '#i18n';
import { VirtualList } from '#platform/list';
import { Button } from '../controls/Button';
import { FLOATING_CLEARANCE } from '../controls/FloatingAction';
import { FetchTrouble } from '../feedback/FetchTrouble';
import { QueryView } from '../feedback/QueryView';
import { usePullToRefresh } from '../layout/usePullToRefresh';
import { space } from '../theme';

interface ListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf: (item: Item, index: number) => string;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** An `EmptyState`. */
  empty?: ReactElement | null;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
  testID?: string;
}

function RowOf<Item>({
  item,
  index,
  renderItem,
}: { item: Item; index: number } & Pick<ListProps<Item>, 'renderItem'>): ReactElement | null {
  return renderItem(item, index);
}

// A list adds rows in batches, and would otherwise draw all the earlier ones again with each batch.
const KeptRow = memo(RowOf) as typeof RowOf;

/**
 * Draws only the rows in view. Put it in a `Screen` with `scroll={false}`.
 * Phones reuse a row's component for other items, so a row must keep no state of its own.
 */
export function List<Item>({
  items,
  renderItem,
  keyOf,
  header,
  footer,
  empty,
  onRefresh,
  ...rest
}: ListProps<Item>): ReactElement {
  return (
    <VirtualList
      {...rest}
      data={items}
      renderItem={({ item, index }) => <KeptRow item={item} index={index} renderItem={renderItem} />}
      keyExtractor={keyOf}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={empty}
      ListFooterComponent={<View style={items.length > 0 && styles.end}>{footer}</View>}
      refreshControl={usePullToRefresh(onRefresh)}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** Asks for the next page at a tap. It shows nothing after the last one. */
export function LoadMore({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const t = useT();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="plain"
      label={t(query.isFetchNextPageError ? 'common.retry' : 'common.loadMore')}
      busy={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
      style={styles.more}
    />
  );
}

/** A `QueryView` with `LoadMore` under it, for pages that are drawn whole, as in a `Table`. */
export function PagedView<Data>(props: QueryViewProps<Data> & { query: UseInfiniteQueryResult<Data> }): ReactElement {
  return (
    <>
      <QueryView {...props} />
      <LoadMore query={props.query} />
    </>
  );
}

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'items' | 'onEndReached' | 'footer'> {
  query: PagedQuery<Item>;
  empty: ReactElement;
}

/** A `List` of a `usePagedQuery`, with all of its states, that loads more as its end comes near. */
export function PagedList<Item>({
  query,
  header,
  empty,
  onRefresh = query.refetch,
  ...rest
}: PagedListProps<Item>): ReactElement {
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  return (
    <List
      {...rest}
      // Rows of the previous filter may stand in while loading, but not for as long as the phone is offline.
      items={query.isPlaceholderData && query.isPaused ? [] : (query.data ?? [])}
      header={
        <>
          <FetchTrouble query={query} onRetry={onRefresh} />
          {header}
        </>
      }
      empty={<QueryView query={query}>{() => empty}</QueryView>}
      footer={<LoadMore query={query} />}
      onRefresh={onRefresh}
      onEndReached={() => canLoadMore && query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create({ end: { paddingBottom: FLOATING_CLEARANCE }, more: { margin: space.sm } });
