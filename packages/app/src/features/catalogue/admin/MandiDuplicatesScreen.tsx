import type { Mandi } from '@tarazu/domain/catalogue';
import type { State } from '@tarazu/domain/places';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { useT } from '#i18n';
import { useMandiDuplicates } from '#queries/catalogue';
import { Button, ChipBar, Divider, EmptyState, Notice, PagedList, Row, Screen, Stack, Text } from '#ui';
import { StateChip } from '../pickers/places';
import { useFullName, usePlaceName } from '../places';
import { useMerge } from './useMerge';

export default function MandiDuplicatesScreen(): ReactElement {
  const t = useT();
  const placeName = usePlaceName();
  const fullName = useFullName();
  const [state, setState] = useState<State>();
  const merge = useMerge('mandis');
  const query = useMandiDuplicates(state);

  const candidate = (kept: Mandi, duplicate: Mandi): ReactElement => (
    <Row>
      <Stack gap="none" grow>
        <Text>{kept.name}</Text>
        <Text variant="caption">{placeName(kept.state, kept.district)}</Text>
      </Stack>
      <Button
        variant="secondary"
        compact
        label={t('catalogue.duplicates.keep')}
        aria-label={`${t('catalogue.duplicates.keep')}: ${fullName(kept)}`}
        disabled={merge.isPending}
        onPress={() => merge.mutate({ duplicate, kept })}
      />
    </Row>
  );

  return (
    <Screen
      scroll={false}
      header={
        <ChipBar>
          <StateChip value={state} onChange={setState} />
        </ChipBar>
      }
    >
      <PagedList
        query={query}
        keyOf={({ first, second }) => first.id + second.id}
        header={!!query.data?.length && <Notice inset message={t('catalogue.duplicates.intro')} />}
        empty={
          <EmptyState
            icon="circle-check"
            title={t('catalogue.duplicates.emptyTitle')}
            message={t('catalogue.duplicates.empty')}
          />
        }
        renderItem={({ first, second }) => (
          <>
            <Stack padded gap="sm">
              {candidate(first, second)}
              {candidate(second, first)}
            </Stack>
            <Divider />
          </>
        )}
      />
    </Screen>
  );
}
