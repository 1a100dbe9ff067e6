import type { ListedBook, MemberRole, SentBookInvitation } from '@tarazu/domain/books';
import type { ReactElement } from 'react';

import { useWatch } from 'react-hook-form';

import { formatContact } from '@tarazu/domain/accounts';
import { MEMBER_ROLES, newBookInvitationSchema } from '@tarazu/domain/books';
import { dayInIndia } from '@tarazu/domain/days';
import { perform } from '#api';
import { joinFacts, useT, useWords } from '#i18n';
import { serverUrl } from '#platform/settings';
import { inviteToBook, revokeBookInvitation, useSentBookInvitations } from '#queries/bookMembers';
import {
  ChoiceField,
  FormSheet,
  ListRow,
  MenuButton,
  Section,
  TextField,
  toast,
  useAction,
  useForm,
  useShareText,
} from '#ui';

export function InviteSheet({ book: { id }, onClose }: { book: ListedBook; onClose: () => void }): ReactElement {
  const t = useT();
  const form = useForm({
    schema: newBookInvitationSchema,
    defaultValues: { contact: '', role: 'munim' },
    async onSubmit(invitation) {
      await perform(inviteToBook, { id, ...invitation });
      toast.success(t('members.invitations.sent'));
      onClose();
    },
  });
  const role: MemberRole = useWatch({ control: form.control, name: 'role' });
  return (
    <FormSheet
      form={form}
      title={t('members.invitations.invite')}
      submitLabel={t('members.invitations.send')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="contact"
        label={t('members.invitations.contact')}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        inputMode="email"
      />
      <ChoiceField
        form={form}
        name="role"
        label={t('members.invitations.role')}
        hint={t(`members.roleHints.${role}`)}
        options={MEMBER_ROLES.map((value) => ({ value, label: t(`members.roles.${value}`) }))}
      />
    </FormSheet>
  );
}

function InvitationRow({
  book: { id, name },
  invitation,
}: {
  book: ListedBook;
  invitation: SentBookInvitation;
}): ReactElement {
  const { t, format } = useWords();
  const { role, expiresAt } = invitation;
  const contact = formatContact(invitation.contact);
  const message = t('members.invitations.shareText', { name, contact, url: `${serverUrl}/app/books/all` });
  const share = useShareText();
  const resend = useAction({ ...inviteToBook, success: t('members.invitations.sent') });
  const revoke = useAction(revokeBookInvitation);
  return (
    <ListRow
      icon="send"
      title={contact}
      subtitle={joinFacts(
        t(`members.roles.${role}`),
        t('members.invitations.until', { day: format.day(dayInIndia(new Date(expiresAt))) }),
      )}
      action={
        <MenuButton
          title={contact}
          items={[
            { icon: 'share-2', label: t('members.invitations.share'), onPress: () => share.mutate(message) },
            {
              icon: 'send',
              label: t('members.invitations.resend'),
              onPress: () => resend.mutate({ id, contact, role }),
            },
            {
              icon: 'circle-x',
              label: t('members.invitations.revoke'),
              danger: true,
              onPress: () => revoke.mutate({ id, invitationId: invitation.id }),
            },
          ]}
        />
      }
    />
  );
}

export function SentInvitations({ book }: { book: ListedBook }): ReactElement | null {
  const t = useT();
  const { data: invitations = [] } = useSentBookInvitations(book.id);
  if (invitations.length === 0) return null;
  return (
    <Section title={t('members.invitations.waiting')}>
      {invitations.map((invitation) => (
        <InvitationRow key={invitation.id} book={book} invitation={invitation} />
      ))}
    </Section>
  );
}
