import type { PricePoint } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useQuery } from '@tanstack/react-query';

import { api, json } from '#api';
import { joinFacts, useFormat, useLanguage, useT } from '#i18n';
import { IconButton, ListRow, Section, Text, useAction } from '#ui';
import { namesOfPrice } from '../naming';
import { PRICES_KEY } from '../queries';

function EntryRow({ point }: { point: PricePoint }): ReactElement {
  const t = useT();
  const format = useFormat();
  const { commodity, variety, mandi } = namesOfPrice(point, t, useLanguage());
  const words = { name: joinFacts(commodity, mandi), price: format.price(point.modalPrice, point.unit) };
  const undo = useAction({
    ask: () => ({
      title: t('prices.entry.undoTitle'),
      message: t('prices.entry.undoMessage', words),
      confirmLabel: t('prices.entry.undo'),
      danger: true,
    }),
    run: () => json(api['price-entries'][':id'].$delete({ param: { id: String(point.entryId) } })),
    invalidates: [PRICES_KEY],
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
          onPress={undo.mutate}
        />
      }
    />
  );
}

export function RecentEntries(): ReactElement | null {
  const t = useT();
  const { data } = useQuery({
    queryKey: [...PRICES_KEY, 'entries'],
    queryFn: () => json(api['price-entries'].$get()),
  });
  if (!data?.items.length) return null;
  return (
    <Section title={t('prices.entry.recent')}>
      {data.items.map((point) => (
        <EntryRow key={point.id} point={point} />
      ))}
    </Section>
  );
}
