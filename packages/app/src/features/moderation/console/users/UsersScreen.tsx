import type { Account, UserGroup } from '@tarazu/domain/moderation';
import type { ReactElement } from 'react';
import type { Column } from '#ui';

import { useState } from 'react';

import { formatContact } from '@tarazu/domain/accounts';
import { USER_GROUPS } from '@tarazu/domain/moderation';
import { ContactSheet } from '#features/accounts';
import { usePlaceName } from '#features/catalogue';
import { useFormat, useT } from '#i18n';
import { appointAnalyst, useAccounts } from '#queries/moderation';
import { router } from '#state';
import {
  EmptyState,
  FloatingAction,
  ListRow,
  PagedView,
  Row,
  Screen,
  SearchBox,
  Segmented,
  Table,
  Text,
  useDebounced,
} from '#ui';
import { StandingBadges } from './StandingBadges';

function openAccount({ id }: Account): void {
  router.open('Account', { userId: id });
}

function AccountTable({ accounts }: { accounts: Account[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  const placeName = usePlaceName();
  const nameOf = ({ name }: Account): string => name ?? t('moderation.console.users.unnamed');
  const contactOf = ({ contact }: Account): string => formatContact(contact ?? '');

  const columns: Column<Account>[] = [
    { title: t('moderation.console.users.name'), flex: 2, render: (account) => <Text bold>{nameOf(account)}</Text> },
    { title: t('moderation.console.users.contact'), flex: 2.2, render: contactOf },
    {
      title: t('moderation.console.users.work'),
      flex: 1.4,
      render: ({ roleType }) => roleType && t(`roles.${roleType}`),
    },
    {
      title: t('moderation.console.users.place'),
      flex: 2,
      render: ({ state, district }) => placeName(state, district),
    },
    { title: t('moderation.console.users.joined'), render: ({ createdAt }) => format.ago(createdAt) },
    {
      title: t('moderation.console.users.standing'),
      flex: 1.4,
      render: (account) => <StandingBadges account={account} />,
    },
  ];
  const renderNarrow = (account: Account): ReactElement => (
    <ListRow
      title={nameOf(account)}
      subtitle={
        <Row wrap>
          <Text variant="caption">{contactOf(account)}</Text>
          <StandingBadges account={account} />
        </Row>
      }
      onPress={() => openAccount(account)}
    />
  );
  return (
    <Table
      label={t('moderation.console.users.title')}
      columns={columns}
      items={accounts}
      keyOf={({ id }) => id}
      renderNarrow={renderNarrow}
      onPressItem={openAccount}
    />
  );
}

export default function UsersScreen(): ReactElement {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [group, setGroup] = useState<UserGroup>('all');
  const [isAppointing, setAppointing] = useState(false);
  const q = useDebounced(typed.trim());
  const query = useAccounts({ q, group });
  const showStaff = (): void => {
    setTyped('');
    setGroup('staff');
  };

  return (
    <Screen
      width="wide"
      header={
        <>
          <SearchBox inset label={t('moderation.console.users.search')} value={typed} onChange={setTyped} />
          <Segmented
            inset
            label={t('moderation.console.users.title')}
            options={USER_GROUPS.map((value) => ({ value, label: t(`moderation.console.users.groups.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        </>
      }
      floating={
        <FloatingAction
          icon="user-plus"
          label={t('moderation.console.users.appoint')}
          onPress={() => setAppointing(true)}
        />
      }
      onRefresh={query.refetch}
    >
      <PagedView
        query={query}
        empty={
          <EmptyState
            icon="search"
            title={t('moderation.console.users.none')}
            message={q && t('moderation.console.users.noneHint')}
          />
        }
      >
        {(accounts) => <AccountTable accounts={accounts} />}
      </PagedView>
      {isAppointing && (
        <ContactSheet
          title={t('moderation.console.users.appoint')}
          hint={t('moderation.console.users.appointHint')}
          submitLabel={t('moderation.console.users.appoint')}
          send={appointAnalyst}
          success={t('moderation.console.users.appointed')}
          onSent={showStaff}
          onClose={() => setAppointing(false)}
        />
      )}
    </Screen>
  );
}
