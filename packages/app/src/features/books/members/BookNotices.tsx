import type { ReactElement } from 'react';

import { useStore } from '@nanostores/react';

import { useT } from '#i18n';
import { useBookInvitations } from '#queries/bookMembers';
import { router } from '#state';
import { IconButton, Notice } from '#ui';
import { $unsentCounts } from '../session';
import { $knownBooks, useCurrentBook } from './choice';

function useHasSeveralBooks(): boolean {
  const unsent = useStore($unsentCounts);
  return useStore($knownBooks).filter(({ id, members }) => members.length > 0 || unsent[id]).length > 1;
}

/** Someone with several books must always see which one they are in. */
export function useBookTitle(): string | undefined {
  const { name } = useCurrentBook();
  return useHasSeveralBooks() ? name : undefined;
}

export function BookSwitch(): ReactElement | false {
  const t = useT();
  return (
    useHasSeveralBooks() && (
      <IconButton icon="repeat" label={t('members.books.title')} onPress={() => router.open('BookList')} />
    )
  );
}

export function ClosingNotice(): ReactElement | false {
  const t = useT();
  const { closing, role, members } = useCurrentBook();
  const isShared = members.filter((member) => member.role).length > 1;
  return (
    closing &&
    isShared && (
      <Notice inset kind="warning" message={t(role === 'owner' ? 'members.closing.owner' : 'members.closing.member')} />
    )
  );
}

export function BookNotices(): ReactElement {
  const t = useT();
  const [invitation] = useBookInvitations().data ?? [];
  return (
    <>
      <ClosingNotice />
      {invitation && (
        <Notice
          inset
          icon="users"
          message={t('members.invitations.received', { name: invitation.ownerName })}
          action={{ label: t('members.invitations.see'), onPress: () => router.open('BookList') }}
        />
      )}
    </>
  );
}
