import type { PricePoint } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { undoEntry, useRecentEntries } from '#queries/priceEntries';
import { IconButton, ListRow, Section, Text, useAction } from '#ui';
import { namesOfPrice } from '../naming';

function EntryRow({ point }: { point: PricePoint }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { commodity, variety, mandi } = namesOfPrice(point, t, useLanguage());
  const words = { name: joinFacts(commodity, mandi), price: format.price(point.modalPrice, point.unit) };
  const undo = useAction({
    ...undoEntry,
    ask: () => ({
      title: t('prices.entry.undoTitle'),
      message: t('prices.entry.undoMessage', words),
      confirmLabel: t('prices.entry.undo'),
      danger: true,
    }),
    success: t('prices.entry.undone'),
  });

  return (
    <ListRow
      testID="recent-entry"
      title={joinFacts(commodity, variety)}
      subtitle={joinFacts(mandi, format.recentDay(point.date))}
      value={<Text bold>{words.price}</Text>}
      action={
        <IconButton
          icon="undo-2"
          label={t('prices.entry.undoNamed', words)}
          disabled={undo.isPending}
          onPress={() => undo.mutate(point)}
        />
      }
    />
  );
}

export function RecentEntries(): ReactElement | null {
  const t = useT();
  const entries = useRecentEntries();
  if (entries.length === 0) return null;
  return (
    <Section title={t('prices.entry.recent')}>
      {entries.map((point) => (
        <EntryRow key={point.id} point={point} />
      ))}
    </Section>
  );
}
