import type { SentInvitation } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { formatContact } from '@tarazu/domain/accounts';
import { useFormat, useT } from '#i18n';
import { serverUrl } from '#platform/settings';
import { inviteMember, revokeInvitation } from '#queries/organisations';
import { ListRow, MenuButton, useAction, useShareText } from '#ui';

export function InvitationRow({
  invitation,
  organisationName,
}: {
  invitation: SentInvitation;
  organisationName: string;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const contact = formatContact(invitation.contact);
  const url = `${serverUrl}/app/profile/organisation`;
  const message = t('organisations.invitations.shareText', { name: organisationName, contact, url });
  const share = useShareText();
  const resend = useAction({ ...inviteMember, success: t('organisations.invitations.sent') });
  const revoke = useAction(revokeInvitation);

  return (
    <ListRow
      title={contact}
      subtitle={t('organisations.invitations.until', { day: format.moment(invitation.expiresAt) })}
      action={
        <MenuButton
          title={contact}
          items={[
            { label: t('organisations.invitations.share'), icon: 'share-2', onPress: () => share.mutate(message) },
            { label: t('organisations.invitations.resend'), icon: 'send', onPress: () => resend.mutate(contact) },
            {
              label: t('organisations.invitations.revoke'),
              icon: 'circle-x',
              danger: true,
              onPress: () => revoke.mutate(invitation.id),
            },
          ]}
        />
      }
    />
  );
}
