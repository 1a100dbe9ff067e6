import type { ListedBook, ReceivedBookInvitation } from '@tarazu/domain/books';
import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';
import { unionBy } from 'es-toolkit';

import { joinFacts, useT } from '#i18n';
import {
  acceptBookInvitation,
  declineBookInvitation,
  refreshBookList,
  useBookInvitations,
  useBookList,
} from '#queries/bookMembers';
import { router } from '#state';
import { Badge, Button, Card, ListRow, QueryView, Row, Screen, Stack, Text, useAction } from '#ui';
import { $unsentCounts } from '../session';
import { $chosenBookId, $knownBooks, useBookId } from './choice';

function openBook(id: string): void {
  $chosenBookId.set(id);
  router.open('Books');
}

function Invitation({ id, name, ownerName, role }: ReceivedBookInvitation): ReactElement {
  const t = useT();
  const decline = useAction(declineBookInvitation);
  const accept = useAction({
    ...acceptBookInvitation,
    onSuccess(book) {
      $knownBooks.set(unionBy($knownBooks.get(), [book], (known) => known.id));
      openBook(book.id);
    },
  });
  return (
    <Card rail="accent">
      <Stack gap="none">
        <Text variant="heading">{name}</Text>
        {name !== ownerName && <Text variant="caption">{t('members.invitations.from', { name: ownerName })}</Text>}
        <Text tone="muted">{t(`members.invitations.as.${role}`)}</Text>
      </Stack>
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('members.invitations.decline')}
          busy={decline.isPending}
          onPress={() => decline.mutate(id)}
        />
        <Button
          grow
          label={t('members.invitations.accept')}
          busy={accept.isPending}
          onPress={() => accept.mutate(id)}
        />
      </Row>
    </Card>
  );
}

function BookRow({
  book: { id, name, role, members },
  isOwn,
}: {
  book: ListedBook;
  isOwn: boolean;
}): ReactElement | null {
  const t = useT();
  const isOpen = useBookId() === id;
  const count = useStore($unsentCounts)[id] ?? 0;
  const isLeft = members.length === 0;
  if (isLeft && !isOpen && count === 0) return null;

  const standing = isOwn ? t('members.books.own') : t(`members.roles.${role}`);
  return (
    <ListRow
      icon={isOwn ? 'book-open' : 'store'}
      title={name}
      subtitle={joinFacts(
        isLeft ? t('members.shutOut.badge') : standing,
        count > 0 && t('books.sync.pending', { count }),
      )}
      value={isOpen && <Badge hue="accent" label={t('members.books.open')} />}
      onPress={() => openBook(id)}
    />
  );
}

export default function BookListScreen(): ReactElement {
  const known = useStore($knownBooks);
  const query = useBookList();
  const { data: invitations = [] } = useBookInvitations();
  return (
    <Screen onRefresh={refreshBookList}>
      {invitations.length > 0 && (
        <Stack padded>
          {invitations.map((invitation) => (
            <Invitation key={invitation.id} {...invitation} />
          ))}
        </Stack>
      )}
      <QueryView query={{ ...query, data: known.length > 0 ? known : query.data }}>
        {(books) => books.map((book, index) => <BookRow key={book.id} book={book} isOwn={index === 0} />)}
      </QueryView>
    </Screen>
  );
}
