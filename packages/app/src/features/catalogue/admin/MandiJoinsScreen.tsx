import type { JoinStatus, MandiJoin } from '@tarazu/domain/catalogue';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { JOIN_STATUSES } from '@tarazu/domain/catalogue';
import { joinFacts, useT } from '#i18n';
import { confirmJoin, takeJoinBack, useMandiJoins } from '#queries/names';
import { Button, Divider, EmptyState, Notice, PagedList, Row, Screen, Segmented, Stack, Text, useAction } from '#ui';
import { usePlaceName } from '../places';

type Address = Pick<MandiJoin, 'name' | 'state' | 'district'>;

/** The names stay as the files spell them, in any language, since their spelling is what is judged. */
function JoinCard({ join }: { join: MandiJoin }): ReactElement {
  const t = useT();
  const placeName = usePlaceName();
  const inFull = ({ name, state, district }: Address): string => joinFacts(name, placeName(state, district));
  const confirm = useAction({ ...confirmJoin, success: t('catalogue.joins.confirmed') });
  const separate = useAction({
    ...takeJoinBack,
    ask: () => ({
      title: t('catalogue.joins.askTitle'),
      message: t('catalogue.joins.ask', { written: inFull(join), mandi: inFull(join.mandi) }),
      confirmLabel: t('catalogue.joins.separate'),
    }),
    success: t('catalogue.joins.separated'),
  });

  const side = (label: string, { name, state, district }: Address): ReactElement => (
    <Stack gap="none" grow>
      <Text variant="caption">{label}</Text>
      <Text>{name}</Text>
      <Text variant="caption">{placeName(state, district)}</Text>
    </Stack>
  );
  const button = (label: string, action: typeof confirm | typeof separate): ReactElement => (
    <Button
      variant="secondary"
      compact
      label={label}
      aria-label={`${label}: ${inFull(join)}`}
      busy={action.isPending}
      onPress={() => action.mutate(join)}
    />
  );

  return (
    <>
      <Stack padded gap="sm">
        <Row align="flex-start">
          {side(t('catalogue.joins.inFile'), join)}
          {side(t('catalogue.joins.joinedTo'), join.mandi)}
        </Row>
        {!!join.districtsApartKm && (
          <Text variant="caption">{t('catalogue.joins.apart', { km: join.districtsApartKm })}</Text>
        )}
        <Row>
          {!join.isConfirmed && button(t('catalogue.joins.confirm'), confirm)}
          {button(t('catalogue.joins.separate'), separate)}
        </Row>
      </Stack>
      <Divider />
    </>
  );
}

export default function MandiJoinsScreen(): ReactElement {
  const t = useT();
  const [status, setStatus] = useState<JoinStatus>('open');
  const query = useMandiJoins(status);

  return (
    <Screen
      scroll={false}
      header={
        <Segmented
          inset
          label={t('catalogue.joins.title')}
          options={JOIN_STATUSES.map((value) => ({ value, label: t(`catalogue.joins.statuses.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        header={!!query.data?.length && <Notice inset message={t('catalogue.joins.intro')} />}
        empty={
          <EmptyState
            icon="circle-check"
            title={t('catalogue.joins.emptyTitle')}
            message={t('catalogue.joins.empty')}
          />
        }
        renderItem={(join) => <JoinCard join={join} />}
      />
    </Screen>
  );
}
