import type { SupportPrice } from '@tarazu/domain/prices';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { formatRupees } from '@tarazu/domain/format';
import { useCommodityName } from '#features/catalogue';
import { joinFacts, useFormat, useT } from '#i18n';
import { removeSupportPrice, useSupportPrices } from '#queries/supportPrices';
import { today } from '#state';
import { Button, EmptyState, IconButton, ListRow, PagedList, Screen, Text, useAction } from '#ui';
import { SupportPriceSheet } from './SupportPriceSheet';

export default function SupportPricesScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const commodityName = useCommodityName();
  const [draft, setDraft] = useState<Partial<SupportPrice>>();
  // A season's prices are announced together, so each new one starts from the last one's season.
  const [blank, setBlank] = useState<Partial<SupportPrice>>(() => ({ effectiveFrom: today() }));

  const list = useSupportPrices();
  const nameOf = ({ commodityId, season }: SupportPrice): string => joinFacts(commodityName(commodityId), season);
  const remove = useAction({
    ...removeSupportPrice,
    ask: (msp: SupportPrice) => ({
      title: t('prices.msp.removeTitle'),
      message: nameOf(msp),
      confirmLabel: t('common.remove'),
      danger: true,
    }),
  });

  return (
    <Screen scroll={false} footer={<Button icon="plus" label={t('prices.msp.add')} onPress={() => setDraft(blank)} />}>
      <PagedList
        query={list}
        keyOf={(msp) => msp.id}
        renderItem={(msp) => (
          <ListRow
            title={commodityName(msp.commodityId)}
            subtitle={joinFacts(msp.season, t('prices.msp.from', { day: format.day(msp.effectiveFrom) }))}
            value={<Text bold>{formatRupees(msp.price)}</Text>}
            onPress={() => setDraft(msp)}
            action={
              <IconButton
                icon="trash-2"
                tone="muted"
                label={t('prices.msp.removeNamed', { name: nameOf(msp) })}
                onPress={() => remove.mutate(msp)}
              />
            }
          />
        )}
        empty={<EmptyState icon="shield-check" title={t('prices.msp.emptyTitle')} message={t('prices.msp.hint')} />}
      />
      {draft && (
        <SupportPriceSheet
          draft={draft}
          onSaved={({ season, effectiveFrom }) => setBlank({ season, effectiveFrom })}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Screen>
  );
}
