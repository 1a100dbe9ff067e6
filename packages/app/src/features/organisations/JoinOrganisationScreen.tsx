import type { ReactElement } from 'react';

import { formatContact } from '@tarazu/domain/accounts';
import { organisationInputSchema } from '@tarazu/domain/organisations';
import { perform } from '#api';
import { useT } from '#i18n';
import { createOrganisation, refreshMembership, useInvitations } from '#queries/organisations';
import { router, useUser } from '#state';
import { EmptyState, Notice, Screen, Stack, SubmitButton, Text, useForm, useLeaveGuard } from '#ui';
import { InvitationCard } from './InvitationCard';
import { OrganisationFields } from './OrganisationFields';

const enterPanel = (): void => router.replace('CorporatePanel', { tab: 'members' });

function JoinOrCreate(): ReactElement {
  const t = useT();
  const { contact } = useUser();
  const invitations = useInvitations();
  const form = useForm({
    schema: organisationInputSchema,
    defaultValues: { name: '', gstNumber: '' },
    onSubmit: (input) => perform(createOrganisation, input).then(enterPanel),
  });
  useLeaveGuard(form);

  return (
    <Screen padded width="narrow" onRefresh={refreshMembership}>
      {invitations.length > 0 && (
        <Text variant="heading" role="heading" aria-level={2}>
          {t('organisations.invitations.received')}
        </Text>
      )}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} onJoined={enterPanel} />
      ))}
      <Stack gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {t('organisations.create')}
        </Text>
        <Text tone="muted">{t('organisations.createHint')}</Text>
      </Stack>
      <OrganisationFields form={form} />
      <SubmitButton
        form={form}
        variant={invitations.length > 0 ? 'secondary' : 'primary'}
        label={t('organisations.create')}
      />
      <Text variant="caption">{t('organisations.whatIsShared')}</Text>
      {invitations.length === 0 && (
        <Notice message={t('organisations.joinHint', { contact: formatContact(contact ?? '') })} />
      )}
    </Screen>
  );
}

export default function JoinOrganisationScreen(): ReactElement {
  const t = useT();
  if (!useUser().orgId) return <JoinOrCreate />;
  return (
    <Screen>
      <EmptyState
        icon="building-2"
        title={t('organisations.alreadyMember')}
        message={t('organisations.alreadyMemberHint')}
        action={{ label: t('organisations.panel'), onPress: () => router.replace('CorporatePanel') }}
      />
    </Screen>
  );
}
