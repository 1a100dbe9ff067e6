import type { ReactElement, ReactNode } from 'react';

import { useState } from 'react';

import { useT } from '#i18n';
import { Button } from '../controls/Button';

export const BATCH_SIZE = 30;

/** Draws a list that arrived whole a batch at a time, since hundreds of rows at once stall a cheap phone. */
export function InBatches<Item>({
  items,
  children,
}: {
  items: readonly Item[];
  children: (shown: Item[]) => ReactNode;
}): ReactElement {
  const t = useT();
  const [count, setCount] = useState(BATCH_SIZE);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button variant="plain" label={t('common.loadMore')} onPress={() => setCount(count + BATCH_SIZE)} />
      )}
    </>
  );
}
