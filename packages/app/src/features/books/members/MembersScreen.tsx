import type { BookMember, ListedBook } from '@tarazu/domain/books';
import type { ReactElement } from 'react';

import { useState } from 'react';

import { bookNameSchema } from '@tarazu/domain/books';
import { perform } from '#api';
import { useT } from '#i18n';
import { handOverBook, refreshBookList, removeFromBook, renameBook, setBookRole } from '#queries/bookMembers';
import { router, useUser } from '#state';
import {
  Button,
  FormSheet,
  ListRow,
  MenuButton,
  Notice,
  Screen,
  Section,
  Stack,
  Text,
  TextField,
  useAction,
  useForm,
} from '#ui';
import { useOpenBooks } from '../hooks';
import { ClosingNotice } from './BookNotices';
import { useCurrentBook } from './choice';
import { InviteSheet, SentInvitations } from './Invitations';

interface NameSheetProps {
  book: ListedBook;
  /** The member to hand the book to. It then needs a name of its own, in place of its owner's. */
  heir?: BookMember;
  onClose: () => void;
}

function NameSheet({ book: { id, name }, heir, onClose }: NameSheetProps): ReactElement {
  const t = useT();
  const form = useForm({
    schema: bookNameSchema,
    defaultValues: { name },
    async onSubmit(named) {
      await (heir ? perform(handOverBook, { id, userId: heir.id, ...named }) : perform(renameBook, { id, ...named }));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={heir ? t('members.handOverTitle', { name: heir.name ?? '' }) : t('members.name')}
      submitLabel={t(heir ? 'members.handOverConfirm' : 'common.save')}
      onClose={onClose}
    >
      {heir && <Notice kind="warning" message={t('members.handOverMessage', { name: heir.name ?? '' })} />}
      <TextField
        form={form}
        name="name"
        label={t('members.name')}
        hint={t('members.nameHint')}
        autoFocus={!heir}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}

function MemberMenu({
  bookId: id,
  member,
  onHandOver,
}: {
  bookId: string;
  member: BookMember;
  onHandOver: () => void;
}): ReactElement {
  const t = useT();
  const { id: userId, role } = member;
  const name = member.name ?? t('members.formerMember');
  const setRole = useAction(setBookRole);
  const remove = useAction({
    ...removeFromBook,
    ask: () => ({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    }),
  });
  return (
    <MenuButton
      title={name}
      items={[
        role === 'reader'
          ? {
              icon: 'pencil',
              label: t('members.makeMunim'),
              onPress: () => setRole.mutate({ id, userId, role: 'munim' }),
            }
          : {
              icon: 'eye',
              label: t('members.makeReader'),
              onPress: () => setRole.mutate({ id, userId, role: 'reader' }),
            },
        member.name !== null && { icon: 'key-round', label: t('members.handOver'), onPress: onHandOver },
        { icon: 'user-x', label: t('members.remove'), danger: true, onPress: () => remove.mutate({ id, userId }) },
      ]}
    />
  );
}

export default function MembersScreen(): ReactElement {
  const t = useT();
  const book = useCurrentBook();
  const userId = useUser().id;
  const { syncing } = useOpenBooks();
  const [sheet, setSheet] = useState<'invite' | { heir?: BookMember }>();
  const close = (): void => setSheet(undefined);
  const isOwner = book.role === 'owner';
  const leave = useAction({
    ask: () => ({
      title: t('members.leaveTitle', { name: book.name }),
      message: t('members.leaveMessage'),
      confirmLabel: t('members.leave'),
      danger: true,
    }),
    // What is still unsent goes first.
    run: () => syncing.soon().then(() => perform(removeFromBook, { id: book.id, userId })),
    onSuccess: () => router.open('Books'),
  });

  return (
    <Screen
      onRefresh={refreshBookList}
      footer={
        isOwner && (
          <Button icon="user-plus" label={t('members.invitations.invite')} onPress={() => setSheet('invite')} />
        )
      }
    >
      <ClosingNotice />
      {isOwner && book.members.length === 1 && (
        <Stack padded>
          <Text>{t('members.intro')}</Text>
        </Stack>
      )}
      <ListRow
        icon="store"
        title={book.name}
        subtitle={t('members.name')}
        onPress={isOwner ? () => setSheet({}) : undefined}
      />
      <Section title={t('members.people')}>
        {book.members.map((member) => {
          const { id, name, role } = member;
          return (
            role && (
              <ListRow
                key={id}
                icon="user"
                title={id === userId ? t('members.you', { name: name ?? '' }) : (name ?? t('members.formerMember'))}
                subtitle={t(`members.roles.${role}`)}
                action={
                  isOwner &&
                  id !== userId && (
                    <MemberMenu bookId={book.id} member={member} onHandOver={() => setSheet({ heir: member })} />
                  )
                }
              />
            )
          );
        })}
      </Section>
      {isOwner ? (
        <SentInvitations book={book} />
      ) : (
        <ListRow
          icon="log-out"
          tone="down"
          chevron={false}
          title={t('members.leave')}
          disabled={leave.isPending}
          onPress={leave.mutate}
        />
      )}
      {sheet === 'invite' ? (
        <InviteSheet book={book} onClose={close} />
      ) : (
        sheet && <NameSheet book={book} {...sheet} onClose={close} />
      )}
    </Screen>
  );
}
