import type { Mandi } from '@tarazu/domain/catalogue';
import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';
import type { ListStatus } from './listParts';

import { useState } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { isKnownPlace } from '@tarazu/domain/districts';
import { NO_VALUE } from '@tarazu/domain/format';
import { api, json, usePagedQuery } from '../../../api';
import { useLanguage, useT } from '../../../i18n';
import { router } from '../../../state';
import {
  Button,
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
import { StateChip } from '../pickers/places';
import { usePlaceName } from '../places';
import { CATALOGUE_KEY } from '../queries';
import { StatusBadge, StatusChips } from './listParts';

const edit = ({ id }: Mandi): void => router.open('MandiEditor', { mandiId: id });

export function MandiListScreen(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const placeName = usePlaceName();
  const [text, setText] = useState('');
  const [state, setState] = useState<State>();
  const [status, setStatus] = useState<ListStatus>('all');
  const filters = { q: useDebounced(text), state, status };
  const query = usePagedQuery({
    queryKey: [...CATALOGUE_KEY, 'mandi-list', filters],
    fetchPage: (cursor, signal) => json(api.mandis.$get({ query: { ...filters, cursor } }, { init: { signal } })),
    keepPrevious: true,
  });

  const needsDistrict = t('catalogue.mandis.needsDistrict');
  const place = (mandi: Mandi): string => placeName(mandi.state, mandi.district);
  const badge = (mandi: Mandi): ReactElement => (
    <StatusBadge active={mandi.active} lacks={!isKnownPlace(mandi.state, mandi.district) && needsDistrict} />
  );

  return (
    <Screen
      width="wide"
      onRefresh={query.refetch}
      actions={
        <Button
          variant="plain"
          compact
          icon="merge"
          label={t('catalogue.duplicates.open')}
          onPress={() => router.open('MandiDuplicates')}
        />
      }
      floating={
        <FloatingAction label={t('catalogue.mandis.add')} onPress={() => router.open('MandiEditor', { state })} />
      }
      header={
        <>
          <SearchBox inset label={t('catalogue.searchMandis')} value={text} onChange={setText} />
          <ChipBar>
            <StateChip value={state} onChange={setState} />
            <StatusChips incompleteLabel={needsDistrict} value={status} onChange={setStatus} />
          </ChipBar>
        </>
      }
    >
      <PagedView
        query={query}
        empty={<EmptyState icon="store" title={t('states.noMatches')} message={t('catalogue.mandis.empty')} />}
      >
        {(mandis) => (
          <Table
            label={t('catalogue.mandis.title')}
            items={mandis}
            keyOf={({ id }) => id}
            onPressItem={edit}
            columns={[
              { title: t('catalogue.form.name'), flex: 3, render: ({ name }) => name },
              { title: t('catalogue.form.nameHi'), flex: 2, render: ({ nameHi }) => nameHi ?? NO_VALUE },
              { title: t('catalogue.place'), flex: 3, render: place },
              {
                title: t('catalogue.form.otherNames'),
                flex: 2,
                render: (item) => <Text variant="caption">{item.otherNames.join(', ')}</Text>,
              },
              { title: t('catalogue.note'), flex: 2, render: badge },
            ]}
            renderNarrow={(mandi) => (
              <ListRow
                title={localName(mandi, language)}
                subtitle={place(mandi)}
                value={badge(mandi)}
                onPress={() => edit(mandi)}
              />
            )}
          />
        )}
      </PagedView>
    </Screen>
  );
}
