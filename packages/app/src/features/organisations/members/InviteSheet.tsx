import type { ReactElement } from 'react';

import { INVITATION_DAYS } from '@tarazu/domain/organisations';
import { perform } from '#api';
import { ContactSheet } from '#features/accounts';
import { useT } from '#i18n';
import { inviteMember } from '#queries/organisations';
import { toast } from '#ui';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const invite = async (contact: string): Promise<void> => {
    await perform(inviteMember, contact);
    toast.success(t('organisations.invitations.sent'));
  };
  return (
    <ContactSheet
      title={t('organisations.invitations.inviteTitle')}
      hint={t('organisations.invitations.contactHint', { days: INVITATION_DAYS })}
      submitLabel={t('organisations.invitations.send')}
      onSubmit={invite}
      onClose={onClose}
    />
  );
}
