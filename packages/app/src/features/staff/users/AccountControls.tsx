import type { StaffRole } from '@tarazu/domain/accounts';
import type { Account } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';

import { STAFF_ROLES } from '@tarazu/domain/accounts';
import { accountsApi, ME_KEY } from '../../../api';
import { useT } from '../../../i18n';
import { useUser } from '../../../state';
import { Button, confirm, Field, Segmented, Stack, useAction } from '../../../ui';
import { moderationApi } from '../../moderation/api';
import { STAFF_KEY } from '../api';

export function AccountControls({ account }: { account: Account }): ReactElement {
  const t = useT();
  const isMe = useUser().id === account.id;
  const param = { id: account.id };
  const name = account.name ?? account.contact ?? '';
  const setRole = useAction({
    run: (staffRole: StaffRole) => accountsApi.users[':id']['staff-role'].$put({ param, json: { staffRole } }),
    invalidates: [STAFF_KEY, ME_KEY],
  });
  const setSuspended = useAction({
    run: (suspended: boolean) => moderationApi.users[':id'].suspension.$put({ param, json: { suspended } }),
    invalidates: [STAFF_KEY],
  });

  const askToChangeRole = async (role: StaffRole): Promise<void> => {
    if (role === account.staffRole) return;
    const isConfirmed = await confirm({
      title: t(`staff.account.roleQuestions.${role}`, { name }),
      message: t(`staff.account.roleHints.${role}`),
      confirmLabel: t('staff.account.changeRole'),
    });
    if (isConfirmed) setRole.mutate(role);
  };
  const askToSuspend = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('staff.account.suspendQuestion', { name }),
      message: t('staff.account.suspendMessage'),
      confirmLabel: t('staff.account.suspend'),
      danger: true,
    });
    if (isConfirmed) setSuspended.mutate(true);
  };

  return (
    <Stack padded gap="lg">
      <Field label={t('staff.account.role')} hint={t(`staff.account.roleHints.${account.staffRole}`)}>
        <Segmented
          label={t('staff.account.role')}
          options={STAFF_ROLES.map((value) => ({ value, label: t(`staffRoles.${value}`) }))}
          value={account.staffRole}
          disabled={setRole.isPending}
          onChange={askToChangeRole}
        />
      </Field>
      {account.suspended && (
        <Button
          variant="secondary"
          icon="undo-2"
          label={t('staff.account.reinstate')}
          busy={setSuspended.isPending}
          onPress={() => setSuspended.mutate(false)}
        />
      )}
      {!account.suspended && !isMe && (
        <Button
          variant="danger"
          icon="ban"
          label={t('staff.account.suspend')}
          busy={setSuspended.isPending}
          onPress={askToSuspend}
        />
      )}
    </Stack>
  );
}
