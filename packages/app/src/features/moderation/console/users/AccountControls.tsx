import type { StaffRole } from '@tarazu/domain/accounts';
import type { Account } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';

import { STAFF_ROLES } from '@tarazu/domain/accounts';
import { api, ME_KEY } from '#api';
import { useT } from '#i18n';
import { useUser } from '#state';
import { Button, Field, Segmented, Stack, useAction } from '#ui';
import { STAFF_KEY } from '../queries';

export function AccountControls({ account }: { account: Account }): ReactElement {
  const t = useT();
  const isMe = useUser().id === account.id;
  const param = { id: account.id };
  const name = account.name ?? account.contact ?? '';
  const setRole = useAction({
    ask: (role: StaffRole) => ({
      title: t(`moderation.console.account.roleQuestions.${role}`, { name }),
      message: t(`moderation.console.account.roleHints.${role}`),
      confirmLabel: t('moderation.console.account.changeRole'),
    }),
    run: (staffRole: StaffRole) => api.users[':id']['staff-role'].$put({ param, json: { staffRole } }),
    invalidates: [STAFF_KEY, ME_KEY],
  });
  const setSuspended = (suspended: boolean): Promise<unknown> =>
    api.users[':id'].suspension.$put({ param, json: { suspended } });
  const suspend = useAction({
    ask: () => ({
      title: t('moderation.console.account.suspendQuestion', { name }),
      message: t('moderation.console.account.suspendMessage'),
      confirmLabel: t('moderation.console.account.suspend'),
      danger: true,
    }),
    run: () => setSuspended(true),
    invalidates: [STAFF_KEY],
  });
  const reinstate = useAction({ run: () => setSuspended(false), invalidates: [STAFF_KEY] });

  return (
    <Stack padded gap="lg">
      <Field
        label={t('moderation.console.account.role')}
        hint={t(`moderation.console.account.roleHints.${account.staffRole}`)}
      >
        <Segmented
          label={t('moderation.console.account.role')}
          options={STAFF_ROLES.map((value) => ({ value, label: t(`staffRoles.${value}`) }))}
          value={account.staffRole}
          disabled={setRole.isPending}
          onChange={(role) => role !== account.staffRole && setRole.mutate(role)}
        />
      </Field>
      {account.suspended && (
        <Button
          variant="secondary"
          icon="undo-2"
          label={t('moderation.console.account.reinstate')}
          busy={reinstate.isPending}
          onPress={reinstate.mutate}
        />
      )}
      {!account.suspended && !isMe && (
        <Button
          variant="danger"
          icon="ban"
          label={t('moderation.console.account.suspend')}
          busy={suspend.isPending}
          onPress={suspend.mutate}
        />
      )}
    </Stack>
  );
}
