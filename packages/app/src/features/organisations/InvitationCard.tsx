import type { ReceivedInvitation } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { useFormat, useT } from '#i18n';
import { acceptInvitation, declineInvitation } from '#queries/organisations';
import { Button, Card, Row, Stack, Text, useAction } from '#ui';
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
    ask: () => ({
      title: t('organisations.invitations.joinQuestion', { name }),
      message: t('organisations.whatIsShared'),
      confirmLabel: t('organisations.invitations.join'),
    }),
    ...acceptInvitation,
    onSuccess: onJoined,
  });
  const decline = useAction(declineInvitation);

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
          onPress={() => decline.mutate(id)}
        />
        <Button
          grow
          label={t('organisations.invitations.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate(id)}
        />
      </Row>
    </Card>
  );
}
