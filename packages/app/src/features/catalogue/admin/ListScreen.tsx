import type { ReactElement, ReactNode } from 'react';
import type { PagedQuery } from '#api';
import type { CatalogueList, CatalogueSearch } from '#queries/catalogue';
import type { Column } from '#ui';
import type { Entry } from './useMerge';

import { useT } from '#i18n';
import {
  Badge,
  Chip,
  ChipBar,
  EmptyState,
  FloatingAction,
  ListRow,
  PagedView,
  Screen,
  SearchBox,
  Table,
  Text,
} from '#ui';

const WORDS = {
  commodities: { search: 'catalogue.searchCommodities', incomplete: 'catalogue.commodities.needsHindi' },
  mandis: { search: 'catalogue.searchMandis', incomplete: 'catalogue.mandis.needsDistrict' },
} as const;

interface ListScreenProps<Item> {
  list: CatalogueList;
  query: PagedQuery<Item>;
  search: CatalogueSearch;
  onSearch: (search: CatalogueSearch) => void;
  filterChip?: ReactNode;
  isIncomplete: (item: Item) => boolean;
  /** Those between the name and the other names. */
  columns: Column<Item>[];
  /** Its row on a phone. */
  describe: (item: Item) => { title: string; subtitle: string };
  actions?: ReactNode;
  onAdd: () => void;
  onEdit: (item: Item) => void;
}

export function ListScreen<Item extends Entry & { active: boolean; otherNames: string[] }>({
  list,
  query,
  search: { q, status },
  onSearch,
  filterChip,
  isIncomplete,
  columns,
  describe,
  actions,
  onAdd,
  onEdit,
}: ListScreenProps<Item>): ReactElement {
  const t = useT();
  const labels = { incomplete: t(WORDS[list].incomplete), inactive: t('catalogue.inactive') };
  const badge = (item: Item): ReactNode => {
    if (!item.active) return <Badge label={labels.inactive} />;
    return isIncomplete(item) ? <Badge label={labels.incomplete} hue="warning" /> : null;
  };

  return (
    <Screen
      width="wide"
      actions={actions}
      onRefresh={query.refetch}
      floating={<FloatingAction label={t(`catalogue.${list}.add`)} onPress={onAdd} />}
      header={
        <>
          <SearchBox inset label={t(WORDS[list].search)} value={q} onChange={(text) => onSearch({ q: text, status })} />
          <ChipBar>
            {filterChip}
            {(['incomplete', 'inactive'] as const).map((value) => (
              <Chip
                key={value}
                label={labels[value]}
                selected={status === value}
                onPress={() => onSearch({ q, status: status === value ? 'all' : value })}
              />
            ))}
          </ChipBar>
        </>
      }
    >
      <PagedView
        query={query}
        empty={<EmptyState icon="search" title={t('states.noMatches')} message={t(`catalogue.${list}.empty`)} />}
      >
        {(items) => (
          <Table
            label={t(`catalogue.${list}.title`)}
            items={items}
            keyOf={({ id }) => id}
            onPressItem={onEdit}
            columns={[
              { title: t('catalogue.form.name'), flex: 3, render: ({ name }) => name },
              ...columns,
              {
                title: t('catalogue.form.otherNames'),
                flex: 3,
                render: ({ otherNames }) => <Text variant="caption">{otherNames.join(', ')}</Text>,
              },
              { title: t('catalogue.note'), flex: 2, render: badge },
            ]}
            renderNarrow={(item) => <ListRow {...describe(item)} value={badge(item)} onPress={() => onEdit(item)} />}
          />
        )}
      </PagedView>
    </Screen>
  );
}
