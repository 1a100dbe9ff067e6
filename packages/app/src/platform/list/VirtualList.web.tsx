import type { ReactElement } from 'react';
import type { VirtualListProps } from './types';

import { FlatList, InteractionManager } from 'react-native';

// Without a deadline, further rows wait for the browser to be idle, which may never happen.
InteractionManager.setDeadline(16);

// web/index.html has the rule for this attribute.
const WIDE_SCROLLER = { dataSet: { list: true } };

/** Just enough to fill the screen below its header. */
const HEIGHT_FOR_EACH_FIRST_ROW = 80;

/** Not FlashList: in a browser it mounts every row while its screen is hidden. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  // A browser has no pull to refresh, and that control's wrapper would clip the scroller.
  return (
    <FlatList
      {...props}
      {...WIDE_SCROLLER}
      refreshControl={undefined}
      tabIndex={0}
      initialNumToRender={Math.ceil(window.innerHeight / HEIGHT_FOR_EACH_FIRST_ROW)}
      windowSize={5}
    />
  );
}
