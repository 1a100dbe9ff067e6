import type { ReceivedInvitation } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { useFormat, useT } from '../../i18n';
import { Button, Card, confirm, Row, Stack, Text, useAction } from '../../ui';
import { INVITATIONS_KEY, invitationsApi } from './api';
import { describeGstNumber } from './OrganisationFields';

export function InvitationCard({
  invitation,
  onJoined,
}: {
  invitation: ReceivedInvitation;
  onJoined: () => unknown;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const { id, name, gstNumber, expiresAt } = invitation;
  const accept = useAction({
    run: () => invitationsApi[':id'].accept.$post({ param: { id } }),
    invalidates: [INVITATIONS_KEY],
    onSuccess: onJoined,
  });
  const decline = useAction({
    run: () => invitationsApi[':id'].decline.$post({ param: { id } }),
    invalidates: [INVITATIONS_KEY],
  });

  const askToJoin = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('organisations.invitations.joinQuestion', { name }),
      message: t('organisations.whatIsShared'),
      confirmLabel: t('organisations.invitations.join'),
    });
    if (isConfirmed) accept.mutate();
  };

  return (
    <Card rail="accent">
      <Stack gap="none">
        <Text variant="heading">{name}</Text>
        <Text variant="caption">{describeGstNumber(t, gstNumber)}</Text>
        <Text variant="caption">{t('organisations.invitations.until', { day: format.moment(expiresAt) })}</Text>
      </Stack>
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('organisations.invitations.decline')}
          busy={decline.isPending}
          onPress={decline.mutate}
        />
        <Button grow label={t('organisations.invitations.accept')} busy={accept.isPending} onPress={askToJoin} />
      </Row>
    </Card>
  );
}
