import type { CommodityQuery } from '@tarazu/domain/catalogue';
import type { Page } from '@tarazu/domain/input';
import type { ReactElement, ReactNode } from 'react';
import type { Column } from '#ui';
import type { CatalogueList, Entry } from './useMerge';

import { useState } from 'react';

import { usePagedQuery } from '#api';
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
  useDebounced,
} from '#ui';
import { CATALOGUE_KEY } from '../queries';

type Status = CommodityQuery['status'];

const WORDS = {
  commodities: { search: 'catalogue.searchCommodities', incomplete: 'catalogue.commodities.needsHindi' },
  mandis: { search: 'catalogue.searchMandis', incomplete: 'catalogue.mandis.needsDistrict' },
} as const;

interface ListScreenProps<Item> {
  list: CatalogueList;
  fetchPage: (query: { q: string; status: Status; cursor?: string }, signal: AbortSignal) => Promise<Page<Item>>;
  /** A filter that `fetchPage` applies by itself. */
  filter?: { value: string | undefined; chip: ReactNode };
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
  fetchPage,
  filter,
  isIncomplete,
  columns,
  describe,
  actions,
  onAdd,
  onEdit,
}: ListScreenProps<Item>): ReactElement {
  const t = useT();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<Status>('all');
  const q = useDebounced(text);
  const query = usePagedQuery({
    queryKey: [...CATALOGUE_KEY, 'list', list, q, status, filter?.value],
    fetchPage: (cursor, signal) => fetchPage({ q, status, cursor }, signal),
    keepPrevious: true,
  });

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
          <SearchBox inset label={t(WORDS[list].search)} value={text} onChange={setText} />
          <ChipBar>
            {filter?.chip}
            {(['incomplete', 'inactive'] as const).map((value) => (
              <Chip
                key={value}
                label={labels[value]}
                selected={status === value}
                onPress={() => setStatus(status === value ? 'all' : value)}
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
