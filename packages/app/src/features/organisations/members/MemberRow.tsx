import type { Member } from '@tarazu/domain/organisations';
import type { ReactElement } from 'react';

import { useT } from '#i18n';
import { removeMember, setMemberRole, useIsOrgAdmin } from '#queries/organisations';
import { useUser } from '#state';
import { Badge, ListRow, MenuButton, Row, Text, useAction } from '#ui';

interface MemberRowProps {
  member: Member;
  onShowTrades: () => void;
}

function MemberMenu({ member: { id, name, orgRole, suspended }, onShowTrades }: MemberRowProps): ReactElement {
  const t = useT();
  // An admin's own standing changes from the organisation's menu, which explains what follows.
  const isOther = useUser().id !== id;
  const promote = useAction({
    ask: () => ({
      title: t('organisations.members.makeAdminQuestion', { name }),
      message: t('organisations.members.makeAdminMessage'),
      confirmLabel: t('organisations.members.makeAdmin'),
    }),
    ...setMemberRole,
  });
  const demote = useAction(setMemberRole);
  const remove = useAction({
    ask: () => ({
      title: t('organisations.members.removeQuestion', { name }),
      message: t('organisations.members.removeMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    }),
    ...removeMember,
  });

  return (
    <MenuButton
      title={name}
      items={[
        { label: t('organisations.members.seeTrades'), icon: 'list', onPress: onShowTrades },
        orgRole === 'member' &&
          !suspended && {
            label: t('organisations.members.makeAdmin'),
            icon: 'shield',
            onPress: () => promote.mutate({ id, orgRole: 'org_admin' }),
          },
        isOther &&
          orgRole === 'org_admin' && {
            label: t('organisations.members.makeMember'),
            icon: 'user',
            onPress: () => demote.mutate({ id, orgRole: 'member' }),
          },
        isOther && {
          label: t('organisations.members.remove'),
          icon: 'user-x',
          danger: true,
          onPress: () => remove.mutate(id),
        },
      ]}
    />
  );
}

export function MemberRow({ member, onShowTrades }: MemberRowProps): ReactElement {
  const t = useT();
  const isAdmin = useIsOrgAdmin();
  const isMe = useUser().id === member.id;
  return (
    <ListRow
      title={isMe ? t('organisations.members.you', { name: member.name }) : member.name}
      subtitle={
        <Row wrap>
          <Text variant="caption">{t(`roles.${member.roleType}`)}</Text>
          {member.orgRole === 'org_admin' && <Badge hue="accent" label={t('staffRoles.admin')} />}
          {member.suspended && <Badge hue="down" label={t('organisations.members.suspended')} />}
        </Row>
      }
      value={member.openTrades > 0 ? t('organisations.members.openTrades', { count: member.openTrades }) : undefined}
      action={isAdmin && <MemberMenu member={member} onShowTrades={onShowTrades} />}
      chevron={false}
      onPress={isAdmin || isMe ? onShowTrades : undefined}
    />
  );
}
