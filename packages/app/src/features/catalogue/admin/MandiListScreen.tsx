import type { Mandi } from '@tarazu/domain/catalogue';
import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';
import type { CatalogueSearch } from '#queries/catalogue';

import { useState } from 'react';

import { localName } from '@tarazu/domain/catalogue';
import { isKnownPlace } from '@tarazu/domain/districts';
import { NO_VALUE } from '@tarazu/domain/format';
import { useLanguage, useT } from '#i18n';
import { useMandiList } from '#queries/catalogue';
import { router } from '#state';
import { Button, useDebounced } from '#ui';
import { StateChip } from '../pickers/places';
import { usePlaceName } from '../places';
import { ListScreen } from './ListScreen';

export default function MandiListScreen(): ReactElement {
  const t = useT();
  const language = useLanguage();
  const placeName = usePlaceName();
  const [state, setState] = useState<State>();
  const [search, setSearch] = useState<CatalogueSearch>({ q: '', status: 'all' });
  const place = (mandi: Mandi): string => placeName(mandi.state, mandi.district);

  return (
    <ListScreen
      list="mandis"
      query={useMandiList({ ...search, q: useDebounced(search.q), state })}
      search={search}
      onSearch={setSearch}
      filterChip={<StateChip value={state} onChange={setState} />}
      isIncomplete={(mandi) => !isKnownPlace(mandi.state, mandi.district)}
      columns={[
        { title: t('catalogue.form.nameHi'), flex: 2, render: ({ nameHi }) => nameHi ?? NO_VALUE },
        { title: t('catalogue.place'), flex: 3, render: place },
      ]}
      describe={(mandi) => ({ title: localName(mandi, language), subtitle: place(mandi) })}
      actions={
        <Button
          variant="plain"
          compact
          icon="merge"
          label={t('catalogue.duplicates.open')}
          onPress={() => router.open('MandiDuplicates')}
        />
      }
      onAdd={() => router.open('MandiEditor', { state })}
      onEdit={({ id }) => router.open('MandiEditor', { mandiId: id })}
    />
  );
}
