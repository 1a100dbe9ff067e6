import type { BlockedUser } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';

import { dayInIndia } from '@tarazu/domain/days';
import { useFormat, useT } from '#i18n';
import { unblockUser, useBlockedUsers } from '#queries/moderation';
import { Button, EmptyState, List, ListRow, QueryView, Screen, useAction } from '#ui';

export default function BlockedUsersScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const query = useBlockedUsers();
  const unblock = useAction({ ...unblockUser, success: t('moderation.unblocked') });

  const renderUser = (user: BlockedUser): ReactElement => {
    const name = user.name ?? t('common.deletedUser');
    return (
      <ListRow
        title={name}
        subtitle={t('moderation.blockedOn', { day: format.day(dayInIndia(new Date(user.blockedAt))) })}
        action={
          <Button
            variant="plain"
            compact
            label={t('moderation.unblock')}
            aria-label={t('moderation.unblockUser', { name })}
            busy={unblock.isPending && unblock.variables === user.id}
            onPress={() => unblock.mutate(user.id)}
          />
        }
      />
    );
  };

  return (
    <Screen scroll={false}>
      <QueryView
        query={query}
        empty={<EmptyState icon="ban" title={t('moderation.nobodyBlocked')} message={t('moderation.howToBlock')} />}
      >
        {(users) => <List items={users} keyOf={({ id }) => id} renderItem={renderUser} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
