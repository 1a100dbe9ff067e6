import type { DeviceSession } from '@tarazu/domain/accounts';
import type { ReactElement } from 'react';

import { useQuery } from '@tanstack/react-query';

import { api, invalidate, json } from '#api';
import { addPasskey, PasskeyButton } from '#features/accounts';
import { useFormat, useT } from '#i18n';
import { passkeys } from '#platform/passkeys';
import { Badge, Button, ListRow, QueryView, Screen, Section, SkeletonRows, Stack, toast, useAction } from '#ui';

const PASSKEYS_KEY = ['passkeys'];
const SESSIONS_KEY = ['sessions'];
const PHONES = /Android|iPhone/;

function Passkeys(): ReactElement {
  const t = useT();
  const format = useFormat();
  const query = useQuery({ queryKey: PASSKEYS_KEY, queryFn: () => json(api.me.passkeys.$get()) });
  const remove = useAction({
    ask: () => ({
      title: t('profile.security.removePasskey'),
      message: t('profile.security.removePasskeyMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    }),
    run: (id: string) => api.me.passkeys[':id'].$delete({ param: { id } }),
    invalidates: [PASSKEYS_KEY],
  });

  const add = async (): Promise<void> => {
    await addPasskey();
    toast.success(t('accounts.offer.added'));
    await invalidate(PASSKEYS_KEY);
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
  const { sessions } = api.me;
  const query = useQuery({ queryKey: SESSIONS_KEY, queryFn: () => json(sessions.$get()) });
  const deviceOf = (session: DeviceSession): string => session.deviceName ?? t('profile.security.unknownDevice');
  const question = { message: t('profile.security.signOutMessage'), confirmLabel: t('accounts.signOut'), danger: true };
  const endOne = useAction({
    ask: (session: DeviceSession) => ({
      ...question,
      title: t('profile.security.signOutDevice', { device: deviceOf(session) }),
    }),
    run: ({ id }) => sessions[':id'].$delete({ param: { id } }),
    invalidates: [SESSIONS_KEY],
  });
  const endOthers = useAction({
    ask: () => ({ ...question, title: t('profile.security.signOutOthers') }),
    run: () => sessions.$delete(),
    invalidates: [SESSIONS_KEY],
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

export function SecurityScreen(): ReactElement {
  return (
    <Screen onRefresh={() => invalidate(PASSKEYS_KEY, SESSIONS_KEY)}>
      <Passkeys />
      <Devices />
    </Screen>
  );
}
