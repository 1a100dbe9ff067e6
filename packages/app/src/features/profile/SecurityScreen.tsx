import type { DeviceSession } from '@tarazu/domain/accounts';
import type { ReactElement } from 'react';

import { PasskeyButton } from '#features/accounts';
import { useFormat, useT } from '#i18n';
import { passkeys } from '#platform/passkeys';
import { refreshSecurity, signOutDevice, signOutOtherDevices, useDevices } from '#queries/accounts';
import { addPasskey, removePasskey, usePasskeys } from '#queries/passkeys';
import { Badge, Button, ListRow, QueryView, Screen, Section, SkeletonRows, Stack, toast, useAction } from '#ui';

const PHONES = /Android|iPhone/;

function Passkeys(): ReactElement {
  const t = useT();
  const format = useFormat();
  const query = usePasskeys();
  const remove = useAction({
    ask: () => ({
      title: t('profile.security.removePasskey'),
      message: t('profile.security.removePasskeyMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    }),
    ...removePasskey,
  });

  const add = async (): Promise<void> => {
    await addPasskey();
    toast.success(t('accounts.offer.added'));
  };

  return (
    <Section
      title={t('profile.security.passkeys')}
      hint={t(passkeys.isSupported() ? 'profile.security.passkeysHint' : 'accounts.passkeyFailures.unsupported')}
    >
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {({ items }) =>
          items.map(({ id, deviceName, createdAt, lastUsedAt }) => (
            <ListRow
              key={id}
              icon="key-round"
              title={deviceName ?? t('profile.security.unknownDevice')}
              subtitle={t(lastUsedAt ? 'profile.security.lastUsed' : 'profile.security.added', {
                when: format.moment(lastUsedAt ?? createdAt),
              })}
              action={<Button variant="plain" compact label={t('common.remove')} onPress={() => remove.mutate(id)} />}
            />
          ))
        }
      </QueryView>
      {passkeys.isSupported() && (
        <Stack padded>
          <PasskeyButton variant="secondary" label={t('profile.security.addPasskey')} run={add} />
        </Stack>
      )}
    </Section>
  );
}

function Devices(): ReactElement {
  const t = useT();
  const format = useFormat();
  const query = useDevices();
  const deviceOf = (session: DeviceSession): string => session.deviceName ?? t('profile.security.unknownDevice');
  const question = { message: t('profile.security.signOutMessage'), confirmLabel: t('accounts.signOut'), danger: true };
  const endOne = useAction({
    ask: (session: DeviceSession) => ({
      ...question,
      title: t('profile.security.signOutDevice', { device: deviceOf(session) }),
    }),
    ...signOutDevice,
  });
  const endOthers = useAction({
    ask: () => ({ ...question, title: t('profile.security.signOutOthers') }),
    ...signOutOtherDevices,
  });
  const lastUse = ({ current, createdAt, lastSeenAt }: DeviceSession): string =>
    current || lastSeenAt === createdAt
      ? t('profile.security.signedIn', { when: format.moment(createdAt) })
      : t('profile.security.lastActive', { when: format.dayOf(lastSeenAt) });

  return (
    <Section title={t('profile.security.devices')} hint={t('profile.security.devicesHint')}>
      <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          items.map((session) => (
            <ListRow
              key={session.id}
              icon={PHONES.test(deviceOf(session)) ? 'smartphone' : 'monitor'}
              title={deviceOf(session)}
              subtitle={lastUse(session)}
              value={session.current ? <Badge hue="accent" label={t('profile.security.thisDevice')} /> : undefined}
              action={
                !session.current && (
                  <Button
                    variant="plain"
                    compact
                    label={t('accounts.signOut')}
                    onPress={() => endOne.mutate(session)}
                  />
                )
              }
            />
          ))
        }
      </QueryView>
      {(query.data?.items.length ?? 0) > 2 && (
        <Stack padded>
          <Button variant="danger" label={t('profile.security.signOutOthers')} onPress={endOthers.mutate} />
        </Stack>
      )}
    </Section>
  );
}

export default function SecurityScreen(): ReactElement {
  return (
    <Screen onRefresh={refreshSecurity}>
      <Passkeys />
      <Devices />
    </Screen>
  );
}
