import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

/** What FlashList and FlatList have in common. */
export interface VirtualListProps<Item> extends Pick<
  ScrollViewProps,
  'refreshControl' | 'keyboardShouldPersistTaps' | 'testID'
> {
  data: readonly Item[];
  renderItem: (row: { item: Item; index: number }) => ReactElement | null;
  keyExtractor: (item: Item, index: number) => string;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  onEndReached?: () => void;
  onEndReachedThreshold?: number;
}
