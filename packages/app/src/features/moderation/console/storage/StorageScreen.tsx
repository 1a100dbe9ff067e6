import type { BackupOutcome, BackupRun, Disk, DiskState, Storage } from '@tarazu/domain/storage';
import type { ReactElement } from 'react';
import type { Hue } from '#ui';

import { dayInIndia, daysBetween } from '@tarazu/domain/days';
import { formatBytes } from '@tarazu/domain/format';
import { outlivesTheDisk } from '@tarazu/domain/storage';
import { joinFacts, useFormat, useT } from '#i18n';
import { isBackingUp, startBackup, useStorage } from '#queries/storage';
import { today } from '#state';
import {
  Badge,
  Button,
  KeyValueRow,
  ListRow,
  Notice,
  ProgressBar,
  Row,
  Screen,
  ScreenFor,
  Section,
  space,
  Stack,
  Stat,
  Text,
  useAction,
} from '#ui';
import { StorageTroubles } from './StorageTroubles';

const DISK_HUES: Record<DiskState, Hue> = { roomy: 'accent', low: 'warning', scarce: 'down', full: 'down' };

const OUTCOME_HUES: Record<BackupOutcome, Hue | undefined> = {
  running: undefined,
  whole: 'up',
  not_copied: 'warning',
  incomplete: 'warning',
  no_room: 'down',
  interrupted: 'down',
  failed: 'down',
};

function LastGoodBackup({ run }: { run: BackupRun | null }): ReactElement {
  const t = useT();
  const format = useFormat();
  const isFresh = run && daysBetween(dayInIndia(new Date(run.startedAt)), today()) <= 1;
  return (
    <Stack style={{ padding: space.lg }}>
      <Stat
        size="large"
        label={t('storage.lastGood')}
        value={run ? format.ago(run.startedAt) : t('storage.noneYet')}
        hint={run && joinFacts(format.moment(run.startedAt), run.sizeBytes && formatBytes(run.sizeBytes))}
        tone={isFresh ? undefined : 'warning'}
      />
    </Stack>
  );
}

function DiskGauge({ disk: { holds, state, freeBytes, totalBytes } }: { disk: Disk }): ReactElement {
  const t = useT();
  const name = t(`storage.disks.${holds}`);
  return (
    <Stack gap="xs">
      <Row>
        <Text grow>{name}</Text>
        <Text variant="caption">
          {t('storage.free', { free: formatBytes(freeBytes), total: formatBytes(totalBytes) })}
        </Text>
      </Row>
      <ProgressBar label={name} value={1 - freeBytes / totalBytes} hue={DISK_HUES[state]} />
    </Stack>
  );
}

function RecentBackups({ runs }: { runs: BackupRun[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Section title={t('storage.recent')}>
      {runs.map(({ id, startedAt, sizeBytes, outcome }) => (
        <ListRow
          key={id}
          title={format.moment(startedAt)}
          subtitle={sizeBytes === null ? undefined : formatBytes(sizeBytes)}
          value={<Badge hue={OUTCOME_HUES[outcome]} label={t(`storage.outcomes.${outcome}`)} />}
        />
      ))}
    </Section>
  );
}

function StorageView({ storage, onRefresh }: { storage: Storage; onRefresh: () => unknown }): ReactElement {
  const t = useT();
  const { place, kept, disks, lastGood, recent } = storage;
  const backUp = useAction({ ...startBackup, success: t('storage.started') });
  const isOn = place !== 'off';

  return (
    <Screen
      onRefresh={onRefresh}
      footer={
        isOn && (
          <Button
            label={t('storage.backUpNow')}
            busy={backUp.isPending || isBackingUp(storage)}
            onPress={() => backUp.mutate()}
          />
        )
      }
    >
      <StorageTroubles />
      <LastGoodBackup run={lastGood} />
      {isOn && (
        <>
          <KeyValueRow label={t('storage.schedule')} value={t('storage.nightly')} />
          <KeyValueRow label={t('storage.kept')} value={t('storage.newest', { number: kept })} />
          <KeyValueRow label={t('storage.place')} value={t(`storage.places.${place}`)} />
        </>
      )}
      {!outlivesTheDisk(place) && (
        <Notice
          inset
          kind="warning"
          title={t(`storage.unsafe.${place}.title`)}
          message={t(`storage.unsafe.${place}.advice`)}
        />
      )}
      <Section title={t('storage.space')} padded>
        {disks.map((disk) => (
          <DiskGauge key={disk.holds} disk={disk} />
        ))}
      </Section>
      {recent.length > 0 && <RecentBackups runs={recent} />}
    </Screen>
  );
}

export default function StorageScreen(): ReactElement {
  const query = useStorage();
  return (
    <ScreenFor query={query}>{(storage) => <StorageView storage={storage} onRefresh={query.refetch} />}</ScreenFor>
  );
}
