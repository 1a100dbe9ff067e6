import type { Commodity } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';
import type { ListStatus } from './listParts';

import { useState } from 'react';

import { NO_VALUE } from '@tarazu/domain/format';
import { api, json, usePagedQuery } from '../../../api';
import { joinFacts, useT } from '../../../i18n';
import { router } from '../../../state';
import {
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
} from '../../../ui';
import { CATALOGUE_KEY } from '../queries';
import { StatusBadge, StatusChips } from './listParts';

const edit = ({ id }: Commodity): void => router.open('CommodityEditor', { commodityId: id });

export function CommodityListScreen(): ReactElement {
  const t = useT();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<ListStatus>('all');
  const q = useDebounced(text);
  const query = usePagedQuery({
    queryKey: [...CATALOGUE_KEY, 'commodity-list', q, status],
    fetchPage: (cursor, signal) => json(api.commodities.$get({ query: { q, status, cursor } }, { init: { signal } })),
    keepPrevious: true,
  });

  const needsHindi = t('catalogue.commodities.needsHindi');
  const badge = ({ active, needsHindiName }: Commodity): ReactElement => (
    <StatusBadge active={active} lacks={needsHindiName && needsHindi} />
  );

  return (
    <Screen
      width="wide"
      onRefresh={query.refetch}
      floating={
        <FloatingAction label={t('catalogue.commodities.add')} onPress={() => router.open('CommodityEditor')} />
      }
      header={
        <>
          <SearchBox inset label={t('catalogue.searchCommodities')} value={text} onChange={setText} />
          <ChipBar>
            <StatusChips incompleteLabel={needsHindi} value={status} onChange={setStatus} />
          </ChipBar>
        </>
      }
    >
      <PagedView
        query={query}
        empty={<EmptyState icon="search" title={t('states.noMatches')} message={t('catalogue.commodities.empty')} />}
      >
        {(commodities) => (
          <Table
            label={t('catalogue.commodities.title')}
            items={commodities}
            keyOf={({ id }) => id}
            onPressItem={edit}
            columns={[
              { title: t('catalogue.form.name'), flex: 2, render: ({ name }) => name },
              {
                title: t('catalogue.form.nameHi'),
                flex: 2,
                render: (item) => (item.needsHindiName ? NO_VALUE : item.nameHi),
              },
              {
                title: t('catalogue.form.otherNames'),
                flex: 4,
                render: (item) => <Text variant="caption">{item.otherNames.join(', ')}</Text>,
              },
              { title: t('catalogue.form.category'), flex: 2, render: ({ category }) => t(`categories.${category}`) },
              { title: t('catalogue.form.unit'), render: ({ unit }) => t(`units.${unit}`) },
              { title: t('catalogue.note'), flex: 2, render: badge },
            ]}
            renderNarrow={(commodity) => (
              <ListRow
                title={commodity.name}
                subtitle={joinFacts(
                  !commodity.needsHindiName && commodity.nameHi,
                  t(`categories.${commodity.category}`),
                )}
                value={badge(commodity)}
                onPress={() => edit(commodity)}
              />
            )}
          />
        )}
      </PagedView>
    </Screen>
  );
}
