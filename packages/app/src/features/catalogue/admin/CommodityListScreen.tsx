import type { Commodity } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { CatalogueSearch } from '#queries/catalogue';

import { useState } from 'react';

import { NO_VALUE } from '@tarazu/domain/format';
import { joinFacts, useT } from '#i18n';
import { useCommodityList } from '#queries/catalogue';
import { router } from '#state';
import { useDebounced } from '#ui';
import { ListScreen } from './ListScreen';

export default function CommodityListScreen(): ReactElement {
  const t = useT();
  const [search, setSearch] = useState<CatalogueSearch>({ q: '', status: 'all' });
  const hindiName = (commodity: Commodity): string | null => (commodity.needsHindiName ? null : commodity.nameHi);
  const category = (commodity: Commodity): string => t(`categories.${commodity.category}`);

  return (
    <ListScreen
      list="commodities"
      query={useCommodityList({ ...search, q: useDebounced(search.q) })}
      search={search}
      onSearch={setSearch}
      isIncomplete={({ needsHindiName }) => needsHindiName}
      columns={[
        { title: t('catalogue.form.nameHi'), flex: 2, render: (commodity) => hindiName(commodity) ?? NO_VALUE },
        { title: t('catalogue.form.category'), flex: 2, render: category },
        { title: t('catalogue.form.unit'), render: ({ unit }) => t(`units.${unit}`) },
      ]}
      describe={(commodity) => ({
        title: commodity.name,
        subtitle: joinFacts(hindiName(commodity), category(commodity)),
      })}
      onAdd={() => router.open('CommodityEditor')}
      onEdit={({ id }) => router.open('CommodityEditor', { commodityId: id })}
    />
  );
}
