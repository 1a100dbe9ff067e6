import type { PriceHome } from '@tarazu/domain/prices';
import type { ReactElement, ReactNode } from 'react';

import { useState } from 'react';
import { compact, union, xor } from 'es-toolkit';

import { MAX_HOME_CROPS } from '@tarazu/domain/prices';
import { CommoditySheet, MAIN_CROPS, useCommodities } from '#features/catalogue';
import { useT } from '#i18n';
import { saveHome, useHomeSuggestions } from '#queries/priceHome';
import { Button, QueryView, Screen, SkeletonRows, Stack, Text, toast, useAction } from '#ui';
import { $priceFilters } from '../list/filters';
import { CropGrid } from './CropGrid';
import { MandiChoice } from './MandiChoice';

/** With the tile that finds any other, these make five rows of four. */
const OFFERED_CROPS = 19;

interface HomeFormProps {
  home: PriceHome;
  actions?: ReactNode;
  onDone: () => void;
}

export function HomeForm({ home, actions, onDone }: HomeFormProps): ReactElement {
  const t = useT();
  const commodities = useCommodities();
  const suggestions = useHomeSuggestions();
  const [mandi, setMandi] = useState(home.mandi);
  const [chosenIds, setChosenIds] = useState(home.crops.map(({ commodity }) => commodity.id));
  // A crop stays on the screen once unticked, so that a slip of the thumb can be taken back.
  const [addedIds, setAddedIds] = useState(chosenIds);
  const [isPicking, setPicking] = useState(false);
  const save = useAction({
    ...saveHome,
    onSuccess() {
      $priceFilters.set({});
      onDone();
    },
  });

  function choose(ids: string[]): void {
    if (ids.length > MAX_HOME_CROPS) return toast.info(t('home.tooMany', { count: MAX_HOME_CROPS }));
    setChosenIds(ids);
    setAddedIds(union(addedIds, ids));
  }

  const all = commodities.data ?? [];
  const mainIds = compact(MAIN_CROPS.map((main) => all.find(({ name }) => name === main)?.id));
  const offeredIds = union(union(suggestions.data?.commodityIds ?? [], mainIds).slice(0, OFFERED_CROPS), addedIds);

  return (
    <Screen
      padded
      width="narrow"
      title={t('home.title')}
      actions={actions}
      footer={
        <Button
          label={t('home.save')}
          busy={save.isPending}
          onPress={() => save.mutate({ mandiId: mandi?.id ?? null, commodityIds: chosenIds })}
        />
      }
    >
      {suggestions.isLoading ? (
        <SkeletonRows />
      ) : (
        <QueryView query={commodities}>
          {() => (
            <>
              <Stack gap="xs">
                <Text variant="heading">{t('home.mandi')}</Text>
                <MandiChoice near={suggestions.data?.mandis ?? []} chosen={mandi} onChange={setMandi} />
              </Stack>
              <Stack gap="xs">
                <Text variant="heading">{t('home.crops')}</Text>
                <CropGrid
                  crops={compact(offeredIds.map((offered) => all.find(({ id }) => id === offered)))}
                  chosenIds={chosenIds}
                  onToggle={(id) => choose(xor(chosenIds, [id]))}
                  onMore={() => setPicking(true)}
                />
              </Stack>
            </>
          )}
        </QueryView>
      )}
      <CommoditySheet
        visible={isPicking}
        onPick={({ id }) => choose(union(chosenIds, [id]))}
        onClose={() => setPicking(false)}
      />
    </Screen>
  );
}
