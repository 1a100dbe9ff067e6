import type { Commodity, CommodityCategory } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { ChipProps, Choices, RecordOption, SheetProps } from './Picker';

import { useMemo } from 'react';
import { useStore } from '@nanostores/react';
import { once, sortBy } from 'es-toolkit';

import { allNames, localName } from '@tarazu/domain/catalogue';
import { createSearch } from '@tarazu/domain/search';
import { useLanguage, useT } from '#i18n';
import { commodityOptions, useCommodities, useCommodity } from '#queries/catalogue';
import { useHome } from '#queries/priceHome';
import { STORED_IDS, userStore } from '#state';
import { CropTile } from '#ui/crops';
import { ChoicesChip, ChoicesSheet } from './Picker';

const MAX_RECENT = 6;
/** After the user's recent picks and own crops come these, for those who would rather tap than type. */
export const MAIN_CROPS = [
  'Wheat',
  'Paddy',
  'Soybean',
  'Chana',
  'Mustard',
  'Cotton',
  'Maize',
  'Tur',
  'Onion',
  'Potato',
];
const CATEGORY_ORDER: CommodityCategory[] = ['grain', 'pulses', 'vegoil_oilseed', 'spices', 'oil_meal', 'other'];

const $recentIds = userStore('recentCommodities', STORED_IDS);

export function useCommodityChoices(value: string | null | undefined, fetchesAhead = true): Choices<Commodity> {
  const t = useT();
  const language = useLanguage();
  const recentIds = useStore($recentIds);
  const { data: commodities } = useCommodities(fetchesAhead);
  const chosen = useCommodity(value);
  const ownCrops = useHome({ enabled: false }).data?.crops;

  const options = useMemo((): Choices<Commodity>['options'] => {
    function searchOver(all: Commodity[]): (text: string) => RecordOption<Commodity>[] {
      const offered = all
        .filter(({ active }) => active)
        .map((record) => ({
          record,
          value: record.id,
          label: localName(record, language),
          picture: <CropTile name={record.name} category={record.category} />,
          hint: t(`categories.${record.category}`),
        }));
      const ordered = sortBy(offered, [
        ({ record }) => -recentIds.indexOf(record.id),
        ({ record }) => Number(!ownCrops?.some(({ commodity }) => commodity.id === record.id)),
        ({ record }) => (MAIN_CROPS.includes(record.name) ? MAIN_CROPS.indexOf(record.name) : MAIN_CROPS.length),
        ({ record }) => CATEGORY_ORDER.indexOf(record.category),
        'label',
      ]);
      return createSearch(ordered, ({ record }) => allNames(record));
    }
    if (!commodities) return commodityOptions((all, text) => searchOver(all)(text));
    const search = once(() => searchOver(commodities));
    return (text) => search()(text);
  }, [commodities, language, ownCrops, recentIds, t]);

  return {
    label: t('catalogue.commodity'),
    allLabel: t('catalogue.allCommodities'),
    searchLabel: t('catalogue.searchCommodities'),
    options,
    valueLabel: chosen && localName(chosen, language),
    remember: ({ id }) => $recentIds.set([...recentIds.filter((recent) => recent !== id), id].slice(-MAX_RECENT)),
  };
}

export function CommoditySheet(props: SheetProps<Commodity>): ReactElement {
  return <ChoicesSheet {...props} choices={useCommodityChoices(props.value)} />;
}

/** The list is several times the size of a page of prices, so a filter that is not set leaves it until it is opened. */
export function CommodityChip({ onChange, ...chip }: ChipProps<string>): ReactElement {
  return (
    <ChoicesChip
      {...chip}
      choices={useCommodityChoices(chip.value, false)}
      onChange={(picked) => onChange(picked?.id)}
    />
  );
}
