import type { ReactElement } from 'react';
import type { VirtualListProps } from './types';

import { FlashList } from '@shopify/flash-list';

// By default FlashList holds its place as rows arrive above, which would hide the newest row after a refresh.
const FOLLOW_THE_TOP = { disabled: true };

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return <FlashList {...props} maintainVisibleContentPosition={FOLLOW_THE_TOP} />;
}
