import type { Account } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';

import { STAFF_ROLES } from '@tarazu/domain/accounts';
import { useT } from '#i18n';
import { setStaffRole, setSuspension } from '#queries/moderation';
import { useUser } from '#state';
import { Button, Field, Segmented, Stack, useAction } from '#ui';

export function AccountControls({ account }: { account: Account }): ReactElement {
  const t = useT();
  const { id } = account;
  const isMe = useUser().id === id;
  const name = account.name ?? account.contact ?? '';
  const setRole = useAction({
    ask: ({ staffRole: role }) => ({
      title: t(`moderation.console.account.roleQuestions.${role}`, { name }),
      message: t(`moderation.console.account.roleHints.${role}`),
      confirmLabel: t('moderation.console.account.changeRole'),
    }),
    ...setStaffRole,
  });
  const suspend = useAction({
    ask: () => ({
      title: t('moderation.console.account.suspendQuestion', { name }),
      message: t('moderation.console.account.suspendMessage'),
      confirmLabel: t('moderation.console.account.suspend'),
      danger: true,
    }),
    ...setSuspension,
  });
  const reinstate = useAction(setSuspension);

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
          onChange={(role) => role !== account.staffRole && setRole.mutate({ id, staffRole: role })}
        />
      </Field>
      {account.suspended && (
        <Button
          variant="secondary"
          icon="undo-2"
          label={t('moderation.console.account.reinstate')}
          busy={reinstate.isPending}
          onPress={() => reinstate.mutate({ id, suspended: false })}
        />
      )}
      {!account.suspended && !isMe && (
        <Button
          variant="danger"
          icon="ban"
          label={t('moderation.console.account.suspend')}
          busy={suspend.isPending}
          onPress={() => suspend.mutate({ id, suspended: true })}
        />
      )}
    </Stack>
  );
}
