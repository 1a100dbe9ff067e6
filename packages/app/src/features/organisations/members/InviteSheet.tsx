import type { ReactElement } from 'react';

import { INVITATION_DAYS } from '@tarazu/domain/organisations';
import { api, invalidate } from '#api';
import { ContactSheet } from '#features/accounts';
import { useT } from '#i18n';
import { toast } from '#ui';
import { ORGANISATION_KEY } from '../queries';

export function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useT();
  const invite = async (contact: string): Promise<void> => {
    await api.organisation.invitations.$post({ json: { contact } });
    await invalidate(ORGANISATION_KEY);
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
